import type { Photo } from '../../platform';

declare module '../../navigation/routes' {
  interface Routes {
    /** With no `courseId`, the question is filed where the last one was. */
    Review: { photo: Photo; courseId?: string | null };
    TypeQuestion: { courseId?: string };
  }
}

export const CAPTURE_ROUTES: readonly string[] = ['Capture', 'Review', 'TypeQuestion'];
