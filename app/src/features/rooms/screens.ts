import type { Screens } from '../../navigation/routes';

export const roomScreens: Screens = {};
