import type { Screens } from '../../navigation/routes';
import { RetiredScreen } from './RetiredScreen';
import { StudyScreen } from './StudyScreen';
import { TryFirstScreen } from './TryFirstScreen';

declare module '../../navigation/routes' {
  interface Routes {
    TryFirst: { id: string };
    Retired: { courseId?: string };
  }
}

export const studyScreens: Screens = {
  Study: StudyScreen,
  TryFirst: TryFirstScreen,
  Retired: RetiredScreen,
};
