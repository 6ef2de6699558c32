import type { Standing } from '@sqo/domain/schedule';
import type { Outcome } from '@sqo/domain/study';
import { dayNumber } from '../../ui/dates';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  unaided: 'Unaided',
  hint: 'After the hint',
  steps: 'After some steps',
  unsolved: 'Not solved',
};

export function nextReview({ retired, dueAt }: Standing, now: number): string {
  if (retired) return 'Retired from review';
  const days = dayNumber(dueAt) - dayNumber(now);
  if (days <= 0) return 'Due for review';
  return `Next review ${days === 1 ? 'tomorrow' : `in ${days} days`}`;
}
