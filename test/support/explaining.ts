import { explanationEndpoints, type AnswerStyle } from '@sqo/domain/explanations';
import type { Refusal } from '@sqo/domain/refusals';
import type { TestUser } from './user';

export function explain(user: TestUser, id: string, style: AnswerStyle = 'steps') {
  const input = { params: { id }, body: { style } };
  return user.call(explanationEndpoints.explain, input, { timeoutMs: 3_600_000 });
}

/** Explains, and tells how it ended: `explained`, or the refusal's finest code. */
export function outcomeOf(user: TestUser, id: string): Promise<string> {
  return explain(user, id).then(
    () => 'explained',
    ({ body }: Refusal) => body.reason ?? body.error,
  );
}

export function cancel(user: TestUser, id: string) {
  return user.call(explanationEndpoints.cancel, { params: { id } });
}

/** What the user's phone would show of one question. */
export async function stateOf(user: TestUser, id: string) {
  const { questions, attempts, explanations, users } = await user.fetchAll();
  return {
    question: questions.get(id),
    status: questions.get(id)?.status,
    attempt: attempts.get(id),
    explanation: explanations.get(id),
    used: users.get(user.userId)?.aiAllowanceUsed,
    total: users.get(user.userId)?.aiAllowanceTotal,
  };
}
