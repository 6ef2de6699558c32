import type { Screens } from '../../navigation/routes';

export const wordScreens: Screens = {};
