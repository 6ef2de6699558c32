import type { Feature } from '../../feature';
import type { Services } from '../../services';
import { courseFeed, courseHandlers } from './courses';
import { noteFeed, noteHandlers } from './notes';

export function courses({ clock }: Pick<Services, 'clock'>): Feature {
  return {
    writes: { ...courseHandlers(clock), ...noteHandlers(clock) },
    feeds: { courses: courseFeed, notes: noteFeed },
  };
}
