import type { QuestionStatus } from '@sqo/domain/questions';
import { sql, type NotNull } from 'kysely';
import { dateOn } from '../../clock';
import { announce } from '../../sync/bus';
import type { Writer } from '../../sync/push';
import { emit } from '../../sync/sockets';
import { ExplanationFailure } from '../../tutor/failures';
import type { Answer } from '../../tutor/provider';
import { storeAnswer, storedAnswer } from './answers';
import { QUEUE_CHANGED } from './queue';
import { refundUnit, type Rules } from './units';

export type Outcome = Answer | ExplanationFailure;

export async function openAttemptOf(
  { tx, userId }: Writer,
  questionId: string,
): Promise<number | undefined> {
  const attempt = await tx
    .selectFrom('attempts')
    .select('id')
    .where((where) => where.and({ userId, questionId }))
    .where('settledAt', 'is', null)
    .executeTakeFirst();
  return attempt?.id;
}

async function statusAfterCancel({ tx }: Writer, questionId: string): Promise<QuestionStatus> {
  return (await storedAnswer(tx, questionId)) ? 'explained' : 'saved';
}

/**
 * The only way that an attempt ends, under its user's lock: it stores the answer or refunds the
 * unit. It does nothing to one that has ended, so used = open + successful attempts of the period.
 */
export async function settle(
  rules: Rules,
  writer: Writer,
  attemptId: number,
  outcome: Outcome,
): Promise<void> {
  const { tx, userId } = writer;
  const attempt = await tx
    .selectFrom('attempts')
    .selectAll()
    .where('id', '=', attemptId)
    .where('settledAt', 'is', null)
    .$narrowType<{ inputs: NotNull; questionId: NotNull }>()
    .executeTakeFirst();
  if (!attempt) return;
  const { questionId, inputs } = attempt;
  const now = dateOn(rules.clock);

  const failed = outcome instanceof ExplanationFailure;
  if (failed) await refundUnit(rules, writer, attempt);
  else await storeAnswer(writer, { questionId, createdAt: now }, inputs, outcome);

  const failure = failed ? { reason: outcome.reason, message: outcome.message } : null;
  const stage = !failure ? 'explained' : failure.reason === 'cancelled' ? 'cancelled' : 'failed';
  const status = stage === 'cancelled' ? await statusAfterCancel(writer, questionId) : stage;
  await tx
    .updateTable('attempts')
    .set({ stage, failure, settledAt: now, inputs: null })
    .where('id', '=', attemptId)
    .execute();
  await tx
    .updateTable('questions')
    .set({ status, updatedAt: now })
    .where('id', '=', questionId)
    .execute();

  if (attempt.stage !== 'queued') await goToBack(writer);
  await announce(tx, QUEUE_CHANGED, { attemptId });
  if (!failed) await emit(tx, userId, { type: 'explanation_ready', questionId });
}

/** Having had a turn, a user waits behind everyone who came in the meantime. */
async function goToBack({ tx, userId }: Writer): Promise<void> {
  await tx
    .updateTable('attempts')
    .set({ ticket: sql`default` })
    .where('userId', '=', userId)
    .where('settledAt', 'is', null)
    .execute();
}

/** Refunds the question's open attempt, if it has one. Whichever process runs it then aborts it. */
export async function cancelAttempt(
  rules: Rules,
  writer: Writer,
  questionId: string,
): Promise<void> {
  const attemptId = await openAttemptOf(writer, questionId);
  if (attemptId) await settle(rules, writer, attemptId, new ExplanationFailure('cancelled'));
}
