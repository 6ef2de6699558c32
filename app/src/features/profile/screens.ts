import type { Screens } from '../../navigation/routes';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens: Screens = { Profile: ProfileScreen };
