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
import { useAccountState } from '../../session/contexts';

/** One pass over the account serves the due count and every course's chart. */
const latest = new WeakMap<StudyTables['questions'], StudyTables & { schedule: Standing[] }>();

function sharedSchedule({ questions, explanations, reviewLogs }: StudyTables): Standing[] {
  const known = latest.get(questions);
  if (known?.explanations === explanations && known.reviewLogs === reviewLogs)
    return known.schedule;
  const tables = { questions, explanations, reviewLogs };
  const schedule = scheduleOf(tables);
  latest.set(questions, { ...tables, schedule });
  return schedule;
}

/** Of one course, or of the whole account. */
export function useSchedule(courseId?: string): Standing[] {
  const schedule = useAccountState((state) => sharedSchedule(state.tables));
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
