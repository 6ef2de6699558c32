import type { Screens } from '../../navigation/routes';

export const studyScreens: Screens = {};
