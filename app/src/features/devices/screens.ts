import type { Screens } from '../../navigation/routes';

export const deviceScreens: Screens = {};
