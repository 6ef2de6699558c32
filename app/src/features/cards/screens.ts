import type { Screens } from '../../navigation/routes';

export const cardScreens: Screens = {};
