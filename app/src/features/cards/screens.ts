import type { Screens } from '../../navigation/routes';
import { CardsScreen } from './CardsScreen';

export const cardScreens: Screens = { Cards: CardsScreen };
