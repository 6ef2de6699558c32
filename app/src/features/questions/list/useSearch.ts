import type { Note } from '@sqo/domain/courses';
import type { Question } from '@sqo/domain/questions';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { createSearch, type Filters } from '../../../data/search';
import { useAccountState } from '../../../session/contexts';

interface Searching {
  query: string;
  setQuery: (query: string) => void;
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** Whether a query or a filter is in force. */
  narrowed: boolean;
  questions: Question[];
  /** The questions, and after them the notes that match. */
  found: (Question | Note)[];
}

export function useSearch(): Searching {
  const tables = useAccountState(
    useShallow(({ tables: { questions, explanations, courses, notes } }) => ({
      questions,
      explanations,
      courses,
      notes,
    })),
  );
  const [search] = useState(createSearch);
  useEffect(() => search.prepare(tables), [search, tables]);

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  if (filters.courseId && !tables.courses.has(filters.courseId))
    setFilters({ ...filters, courseId: undefined });

  const sought = useDeferredValue(query.trim());
  const results = useMemo(() => {
    const questions = search.questions(tables, sought, filters);
    return { questions, found: [...questions, ...search.notes(tables, sought, filters)] };
  }, [search, tables, sought, filters]);

  const narrowed = sought !== '' || Object.values(filters).some((value) => value !== undefined);
  return { query, setQuery, filters, setFilters, narrowed, ...results };
}
