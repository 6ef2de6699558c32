import type { Screens } from '../../navigation/routes';

export const questionScreens: Screens = {};
