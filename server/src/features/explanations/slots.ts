import type { Updateable } from 'kysely';
import { dateOn } from '../../clock';
import type { Db, Tx } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { Services } from '../../services';
import { lockUser } from '../../sync/ownership';
import type { Progress } from '../../tutor/provider';
import { inTurn, lockQueue, openAttempts, type AttemptKey } from './queue';
import type { Inputs } from './tables';

/** A process that has not renewed its hold on a slot for this long is taken for dead. */
export const LEASE_MS = 30_000;

export interface Started extends AttemptKey {
  inputs: Inputs;
}

/** False if the attempt has ended. */
async function updateIfOpen(
  tx: Tx,
  { id, userId }: AttemptKey,
  changes: Updateable<Tables['attempts']>,
): Promise<boolean> {
  await lockUser(tx, userId);
  const { numUpdatedRows } = await tx
    .updateTable('attempts')
    .set(changes)
    .where('id', '=', id)
    .where('settledAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Gives a free slot to the attempt whose turn it is. Slots are counted over all processes. */
export function takeSlot({ db, settings, clock }: Services): Promise<Started | null> {
  return db.transaction().execute(async (tx) => {
    await lockQueue(tx);
    const open = await openAttempts(tx);
    const waiting = inTurn(open);
    const [next] = waiting;
    if (!next || open.length - waiting.length >= settings.MODEL_SLOTS) return null;
    const { inputs } =
      (await tx
        .selectFrom('attempts')
        .select('inputs')
        .where('id', '=', next.id)
        .executeTakeFirst()) ?? {};
    if (!inputs) return null;
    const stage = inputs.imagePath && !inputs.correctedText ? 'reading' : 'solving';
    const isOpen = await updateIfOpen(tx, next, { stage, dueAt: dateOn(clock, LEASE_MS) });
    return isOpen ? { ...next, inputs } : null;
  });
}

export async function keepSlot({ db, clock }: Services, attemptId: number): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ dueAt: dateOn(clock, LEASE_MS) })
    .where('id', '=', attemptId)
    .execute();
}

export async function publishPositions(db: Db): Promise<void> {
  for (const [at, attempt] of inTurn(await openAttempts(db)).entries()) {
    if (attempt.position === at + 1) continue;
    await db.transaction().execute((tx) => updateIfOpen(tx, attempt, { position: at + 1 }));
  }
}

export function publishProgress(
  db: Db,
  attempt: AttemptKey,
  { stage, readAs }: Progress,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const isOpen = await updateIfOpen(tx, attempt, { stage, hasRead: readAs !== null });
    if (!isOpen || readAs === null) return;
    const questionId = tx.selectFrom('attempts').select('questionId').where('id', '=', attempt.id);
    await tx.updateTable('questions').set({ readAs }).where('id', '=', questionId).execute();
  });
}
