import type { Screens } from '../../navigation/routes';
import { CourseScreen } from './CourseScreen';
import { CoursesScreen } from './CoursesScreen';
import { NoteScreen } from './NoteScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** A new note without an `id`. */
    Note: { courseId: string; id?: string };
  }
}

export const courseScreens: Screens = {
  Courses: CoursesScreen,
  Course: CourseScreen,
  Note: NoteScreen,
};
