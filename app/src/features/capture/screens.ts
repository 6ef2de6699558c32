import type { Screens } from '../../navigation/routes';

export const captureScreens: Screens = {};
