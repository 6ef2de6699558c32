import { explanationEndpoints, type AnswerStyle, type Attempt } from '@sqo/domain/explanations';
import type { Account } from '../../data/account';

/**
 * Progress, the answer and an attempt's failure all arrive by sync, so this request may be cut at
 * no cost. It rejects with what sync cannot tell, such as a full queue.
 */
export async function requestExplanation(
  { api, store, sync }: Account,
  id: string,
  style: AnswerStyle,
): Promise<void> {
  const attempt = (): Attempt | undefined => store.getState().tables.attempts.get(id);
  // The server reads the question and its course's notes, and either may still be queued here.
  await sync.deliver(id);
  const earlier = attempt();
  const [request] = await Promise.allSettled([
    api.call(explanationEndpoints.explain, { params: { id }, body: { style } }),
  ]);
  await sync.now();
  if (request.status === 'rejected' && attempt() === earlier) throw request.reason;
}
