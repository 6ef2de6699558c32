import type { Explanation } from '@sqo/domain/explanations';
import type { Question } from '@sqo/domain/questions';
import {
  canPractise,
  scheduleOf,
  standingOf,
  type Standing,
  type StudyTables,
} from '@sqo/domain/schedule';
import { useMemo } from 'react';
import type { AccountStore } from '../../data/state';
import { Table } from '../../data/table';
import { useAccount, useAccountState } from '../../session/contexts';

const STUDIED = ['questions', 'explanations', 'reviewLogs'] as const;

/** One schedule serves the due count and every course's chart, and is redone only where it changes. */
const latest = new WeakMap<AccountStore, { tables: StudyTables; schedule: Standing[] }>();

function sharedSchedule(store: AccountStore, tables: StudyTables): Standing[] {
  const known = latest.get(store) ?? { tables, schedule: scheduleOf(tables) };
  const changed = new Set(
    STUDIED.flatMap((name) => Table.differences<unknown>(known.tables[name], tables[name])),
  );
  const schedule = changed.size
    ? known.schedule.filter(({ id }) => !changed.has(id)).concat(scheduleOf(tables, changed))
    : known.schedule;
  latest.set(store, { tables, schedule });
  return schedule;
}

/** Of one course, or of the whole account. */
export function useSchedule(courseId?: string): Standing[] {
  const { store } = useAccount();
  const schedule = useAccountState((state) => sharedSchedule(store, state.tables));
  return useMemo(
    () => (courseId ? schedule.filter((standing) => standing.courseId === courseId) : schedule),
    [schedule, courseId],
  );
}

export interface Exercise {
  question: Question;
  explanation: Explanation;
  standing: Standing;
}

/** Null unless the question has an answer to practise against. */
export function useExercise(id: string): Exercise | null {
  const question = useAccountState((state) => state.tables.questions.get(id));
  const explanation = useAccountState((state) => state.tables.explanations.get(id));
  const log = useAccountState((state) => state.tables.reviewLogs.get(id));
  if (!question || !explanation || !canPractise(question, explanation)) return null;
  return { question, explanation, standing: standingOf(question, explanation, log) };
}
