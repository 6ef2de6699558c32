import type { AnswerStyle } from '@sqo/domain/explanations';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import { createTurns } from '../../http/turns';
import type { Services } from '../../services';
import type { ExplanationProvider } from '../../tutor/provider';
import { createAlarm, type Alarm } from './alarm';
import { storedAnswer, type Sections } from './answers';
import { QUEUE_CHANGED } from './queue';
import { reserve } from './reserve';

/** Explains one of the user's questions and waits for the answer. Rejects with a `Refusal`. */
export type Explain = (userId: string, questionId: string, style: AnswerStyle) => Promise<Sections>;

/** In case news from another process is lost. */
const LOOK_AGAIN_MS = 3000;

export function createExplain(
  services: Services,
  provider: ExplanationProvider,
  stopped: AbortSignal,
): Explain {
  const { db, bus } = services;
  /** One user's taps take turns, so that a burst of them cannot hold up everyone's algebra. */
  const inTurn = createTurns(1);
  const waiting = new Map<Alarm, number>();
  stopped.addEventListener('abort', () => waiting.forEach((_, alarm) => alarm.ring()));
  bus.on(QUEUE_CHANGED, ({ attemptId }) => {
    for (const [alarm, awaited] of waiting) if (awaited === attemptId) alarm.ring();
  });

  async function hasSucceeded(attemptId: number): Promise<boolean> {
    const { stage, failure } = await db
      .selectFrom('attempts')
      .select(['stage', 'failure'])
      .where('id', '=', attemptId)
      .executeTakeFirstOrThrow(() => notAllowed());
    if (failure) throw new Refusal('ai_unavailable', failure.message, failure);
    return stage === 'explained';
  }

  async function success(attemptId: number): Promise<void> {
    const alarm = createAlarm();
    waiting.set(alarm, attemptId);
    try {
      while (!(await hasSucceeded(attemptId))) {
        if (stopped.aborted) {
          throw new Refusal(
            'unreachable',
            'The server is restarting. Your question keeps its place.',
          );
        }
        await alarm.sleep(LOOK_AGAIN_MS);
      }
    } finally {
      waiting.delete(alarm);
    }
  }

  return async (userId, questionId, style) => {
    const { attemptId } = await inTurn(userId, () =>
      reserve(services, provider, { userId, questionId, style }),
    );
    if (attemptId) await success(attemptId);
    const answer = await storedAnswer(db, questionId);
    if (!answer) throw notAllowed();
    return answer;
  };
}
