import type { Screens } from '../../navigation/routes';

export const courseScreens: Screens = {};
