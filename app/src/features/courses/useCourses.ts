import type { Course } from '@sqo/domain/courses';
import { useMemo } from 'react';
import { useAccountState } from '../../session/contexts';

export const NO_COURSE = 'No course';

const alphabet = new Intl.Collator();

/** By the alphabet. */
export function useCourses(): Course[] {
  const courses = useAccountState((state) => state.tables.courses);
  return useMemo(
    () => [...courses.values()].sort((a, b) => alphabet.compare(a.name, b.name)),
    [courses],
  );
}

export function useCourse(id: string | null): Course | undefined {
  return useAccountState((state) => (id ? state.tables.courses.get(id) : undefined));
}
