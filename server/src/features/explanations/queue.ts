import { sql, type Selectable } from 'kysely';
import type { Db, Tx } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { Settings } from '../../settings';
import type { Topic } from '../../sync/bus';

/** An attempt joined the queue, or was settled. */
export const QUEUE_CHANGED: Topic<{ attemptId: number }> = { name: 'queue_changed' };

/** It takes this many users to fill the queue. */
const SHARES = 3;

const COLUMNS = ['id', 'userId', 'stage', 'ticket', 'position', 'dueAt'] as const;
export type OpenAttempt = Pick<Selectable<Tables['attempts']>, (typeof COLUMNS)[number]>;
export type AttemptKey = Pick<OpenAttempt, 'id' | 'userId'>;
type Place = Pick<OpenAttempt, 'userId' | 'stage' | 'ticket'>;

/** Held while a place or a slot is given out, by whichever process. It comes before a user's lock. */
export async function lockQueue(tx: Tx): Promise<void> {
  await sql`select pg_advisory_xact_lock('attempts'::regclass::oid::bigint)`.execute(tx);
}

/** Oldest first. */
export function openAttempts(db: Db): Promise<OpenAttempt[]> {
  return db
    .selectFrom('attempts')
    .select(COLUMNS)
    .where('settledAt', 'is', null)
    .orderBy('id')
    .execute();
}

/** The waiting attempts in the order that they will start: one of each user's, then one more, and so on. */
export function inTurn<T extends Place>(open: readonly T[]): T[] {
  const counts = new Map<string, number>();
  return open
    .map((attempt) => {
      const round = counts.get(attempt.userId) ?? 0;
      counts.set(attempt.userId, round + 1);
      return { attempt, round };
    })
    .filter(({ attempt }) => attempt.stage === 'queued')
    .sort((a, b) => a.round - b.round || a.attempt.ticket - b.attempt.ticket)
    .map(({ attempt }) => attempt);
}

export function hasPlaceFor(
  userId: string,
  open: readonly Place[],
  { MODEL_SLOTS, QUEUE_LENGTH }: Settings,
): boolean {
  const own = open.filter((attempt) => attempt.userId === userId);
  return (
    open.length - MODEL_SLOTS < QUEUE_LENGTH && own.length - MODEL_SLOTS < QUEUE_LENGTH / SHARES
  );
}
