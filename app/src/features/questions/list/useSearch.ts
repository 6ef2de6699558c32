import type { Note } from '@sqo/domain/courses';
import type { Question } from '@sqo/domain/questions';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { createSearch, type Filters } from '../../../data/search';
import { useTablesInFocus } from '../../../session/useTablesInFocus';

interface Searching {
  query: string;
  setQuery: (query: string) => void;
  filters: Filters;
  setFilters: (filters: Filters) => void;
  /** Whether a query or a filter is in force. */
  narrowed: boolean;
  /** More questions may yet be found. */
  unfinished: boolean;
  questions: readonly Question[];
  /** The questions, and after them the notes that match. */
  found: (Question | Note)[];
}

const SEARCHED = ['questions', 'explanations', 'courses', 'notes'] as const;

export function useSearch(): Searching {
  const tables = useTablesInFocus(SEARCHED);
  const [search, setSearch] = useState(createSearch);
  useEffect(() => void search.prepare(tables), [search, tables]);

  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  if (filters.courseId && !tables.courses.has(filters.courseId))
    setFilters({ ...filters, courseId: undefined });

  const sought = useDeferredValue(query.trim());
  const results = useMemo(() => {
    const questions = search.questions(tables, sought, filters);
    const found = [...questions, ...search.notes(tables, sought, filters)];
    return { questions, found, unfinished: sought !== '' && !search.isPrepared() };
  }, [search, tables, sought, filters]);
  useEffect(() => {
    // As a new object, the same search is asked again.
    if (results.unfinished) void search.prepare(tables).then(() => setSearch({ ...search }));
  }, [search, tables, results.unfinished]);

  const narrowed = sought !== '' || Object.values(filters).some((value) => value !== undefined);
  return { query, setQuery, filters, setFilters, narrowed, ...results };
}
