import type { Device } from '@sqo/domain/devices';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';

/** The digits that the user has just typed as the current PIN, and which change they belong to. */
export interface OldPin {
  digits: string | undefined;
  pinNumber: number;
}

const SETTLED = {
  none: 'No PIN is set. Anyone with the calculator can ask it for explanations.',
  active: 'The PIN is active. The calculator asks for it before it explains.',
};

interface PinStatusProps {
  device: Device;
  oldPin: OldPin | undefined;
}

/** Which PIN works now, and what will change when the calculator syncs. */
export function PinStatus({ device, oldPin }: PinStatusProps): ReactElement {
  const { pinState, pinNumber } = device;
  if (pinState === 'none' || pinState === 'active') {
    return <Text variant="detail">{SETTLED[pinState]}</Text>;
  }
  const first = pinState === 'pendingSet';
  const digits = oldPin?.pinNumber === pinNumber ? oldPin.digits : undefined;
  const untilThen = !first && digits ? `${digits} works until the calculator syncs. ` : '';
  const outcome = pinState === 'pendingRemove' ? 'the PIN is removed' : 'the new PIN is active';
  return (
    <Banner
      tone="warning"
      icon={RefreshCw}
      title={`Calculator still uses ${first ? 'no PIN' : 'old PIN'} until it syncs`}
      message={`${untilThen}You will be notified when ${outcome}.`}
    />
  );
}
