import type { Screens } from '../../navigation/routes';
import { CaptureScreen } from './CaptureScreen';
import { ReviewScreen } from './ReviewScreen';
import { TypeQuestionScreen } from './TypeQuestionScreen';

export const captureScreens: Screens = {
  Capture: CaptureScreen,
  Review: ReviewScreen,
  TypeQuestion: TypeQuestionScreen,
};
