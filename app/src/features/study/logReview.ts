import type { LogEntry } from '@sqo/domain/study';
import type { Account } from '../../data/account';

/** Queues an entry that follows all that this phone knows of the question, even if its clock is slow. */
export function logReview(
  account: Account,
  questionId: string,
  event: LogEntry['event'],
): Promise<void> {
  const { tables, clockOffset } = account.store.getState();
  const earlier = tables.reviewLogs.get(questionId)?.entries ?? [];
  const at = Math.max(
    Math.round(Date.now() + clockOffset),
    tables.explanations.get(questionId)?.createdAt ?? 0,
    ...earlier.map((entry) => entry.at + 1),
  );
  return account.write({ type: 'review.log', args: { questionId, event, at } });
}
