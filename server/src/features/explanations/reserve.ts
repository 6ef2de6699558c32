import type { AnswerStyle } from '@sqo/domain/explanations';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { NotNull, Selectable } from 'kysely';
import { dateOn, HOUR, MINUTE } from '../../clock';
import type { Tables } from '../../db/tables';
import type { Services } from '../../services';
import { announce } from '../../sync/bus';
import { asUser, lockUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { ExplanationFailure, FAILURE_MESSAGES } from '../../tutor/failures';
import type { ExplanationProvider } from '../../tutor/provider';
import { notesInUse } from '../courses/notes';
import { storedAnswer } from './answers';
import { askProvider } from './asking';
import { hasPlaceFor, lockQueue, openAttempts, QUEUE_CHANGED } from './queue';
import { openAttemptOf, settle } from './settle';
import type { Inputs } from './tables';
import { requireUnit, takeUnit, type Rules } from './units';

export interface Tap {
  userId: string;
  questionId: string;
  style: AnswerStyle;
}

export interface Begun {
  /** The attempt to wait for. Null if the question has its answer, and is unedited since. */
  attemptId: number | null;
}

type QuestionRow = Selectable<Tables['questions']>;

export function ownQuestion({ tx, userId }: Writer, id: string): Promise<QuestionRow> {
  return tx
    .selectFrom('questions')
    .selectAll()
    .where((where) => where.and({ id, userId }))
    .executeTakeFirstOrThrow(() => notAllowed());
}

async function begunBefore(writer: Writer, { id, revision }: QuestionRow): Promise<Begun | null> {
  const attemptId = await openAttemptOf(writer, id);
  if (attemptId) return { attemptId };
  const answer = await storedAnswer(writer.tx, id);
  return answer?.revision === revision ? { attemptId: null } : null;
}

/** A refunded attempt is free, but it keeps the model from others. */
async function requireFewRefunds(
  { settings, clock }: Rules,
  { tx, userId }: Writer,
): Promise<void> {
  const oldestCounted = await tx
    .selectFrom('attempts')
    .select('settledAt')
    .where('userId', '=', userId)
    .where('settledAt', '>', dateOn(clock, -HOUR))
    .where('stage', '!=', 'explained')
    .orderBy('settledAt', 'desc')
    .offset(settings.FAILED_ATTEMPTS_PER_HOUR - 1)
    .$narrowType<{ settledAt: NotNull }>()
    .executeTakeFirst();
  if (!oldestCounted) return;
  const minutes = Math.ceil((oldestCounted.settledAt.getTime() + HOUR - clock.now()) / MINUTE);
  throw new Refusal(
    'too_many',
    `Too many failed or cancelled attempts. Try again in ${minutes} min.`,
  );
}

async function recordAttempt(
  rules: Rules,
  writer: Writer,
  questionId: string,
  inputs: Inputs,
): Promise<number> {
  const { tx, userId } = writer;
  const unit = await takeUnit(rules, writer);
  const dueAt = dateOn(rules.clock, rules.settings.QUEUE_WAIT_SECONDS * 1000);
  await tx
    .updateTable('questions')
    .set({ status: 'explaining' })
    .where('id', '=', questionId)
    .execute();
  await tx
    .updateTable('attempts')
    .set({ questionId: null })
    .where('questionId', '=', questionId)
    .execute();
  const attempt = await tx
    .insertInto('attempts')
    .values({ ...unit, userId, questionId, inputs, dueAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return attempt.id;
}

/**
 * Starts explaining, unless that is under way or done. The provider is first asked what it can
 * answer at once, with no lock held, since only the rest needs a place in the queue.
 */
export async function reserve(
  services: Services,
  provider: ExplanationProvider,
  { userId, questionId, style }: Tap,
): Promise<Begun> {
  const { db, settings } = services;
  const found = await asUser(db, userId, async (tx): Promise<Begun | Inputs> => {
    const question = await ownQuestion({ tx, userId }, questionId);
    const begun = await begunBefore({ tx, userId }, question);
    if (begun) return begun;
    await requireUnit(services, { tx, userId });
    const { imagePath, typedText, correctedText, revision, courseId } = question;
    return {
      imagePath,
      typedText,
      correctedText,
      revision,
      style,
      notes: await notesInUse(tx, userId, courseId),
    };
  });
  if ('attemptId' in found) return found;
  const outcome = await askProvider(services, found, (request) => provider.answerAtOnce(request));

  return db.transaction().execute(async (tx) => {
    const writer = { tx, userId };
    if (!outcome) await lockQueue(tx);
    await lockUser(tx, userId);
    const begun = await begunBefore(writer, await ownQuestion(writer, questionId));
    if (begun) return begun;
    if (!outcome || outcome instanceof ExplanationFailure)
      await requireFewRefunds(services, writer);
    if (!outcome && !hasPlaceFor(userId, await openAttempts(tx), settings)) {
      throw new Refusal('ai_unavailable', FAILURE_MESSAGES.busy, { reason: 'busy' });
    }
    const attemptId = await recordAttempt(services, writer, questionId, found);
    if (outcome) await settle(services, writer, attemptId, outcome);
    else await announce(tx, QUEUE_CHANGED, { attemptId });
    return { attemptId };
  });
}
