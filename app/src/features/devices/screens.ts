import type { Screens } from '../../navigation/routes';
import { DeviceScreen } from './DeviceScreen';
import { DevicesScreen } from './DevicesScreen';
import { LinkScreen } from './LinkScreen';

declare module '../../navigation/routes' {
  interface Routes {
    LinkCalculator: undefined;
  }
}

export const deviceScreens: Screens = {
  Devices: DevicesScreen,
  Device: DeviceScreen,
  LinkCalculator: LinkScreen,
};
