import type { Screens } from '../../../navigation/routes';
import { QuestionsScreen } from './QuestionsScreen';

export const questionListScreens: Screens = { Questions: QuestionsScreen };
