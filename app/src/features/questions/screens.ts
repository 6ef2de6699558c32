import type { Screens } from '../../navigation/routes';
import { EditQuestionScreen } from './editor/EditQuestionScreen';
import { QuestionsScreen } from './list/QuestionsScreen';
import { QuestionScreen } from './QuestionScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `reading` corrects what was read in the photo. With no photo, both edit the typed text. */
    EditQuestion: { id: string; part: 'typed' | 'reading' };
  }
}

export const questionScreens: Screens = {
  Questions: QuestionsScreen,
  Question: QuestionScreen,
  EditQuestion: EditQuestionScreen,
};
