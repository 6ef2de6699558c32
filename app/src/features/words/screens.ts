import type { Screens } from '../../navigation/routes';
import { WordsScreen } from './WordsScreen';

export const wordScreens: Screens = { Words: WordsScreen };
