import { inFours, typedCode } from '@sqo/domain/codes';
import { dateOn, type Clock } from '../../clock';
import type { Db } from '../../db/connection';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';

interface RefreshRequest {
  reference: string | null;
  email: string;
  usedAt: Date | null;
}

export async function grantRefreshCard({ tx, userId }: Writer, clock: Clock): Promise<void> {
  const title = 'Free shell, keycap and silicone pad refresh';
  await tx
    .insertInto('cards')
    .values({ userId, kind: 'refreshCard', title, createdAt: dateOn(clock) })
    .execute();
}

/** The used refresh cards that the operator has yet to fulfil, oldest first. */
export function listRefreshRequests(db: Db): Promise<RefreshRequest[]> {
  return db
    .selectFrom('cards')
    .innerJoin('users', 'users.id', 'cards.userId')
    .select(['reference', 'email', 'usedAt'])
    .where('reference', 'is not', null)
    .where('fulfilledAt', 'is', null)
    .orderBy('usedAt')
    .execute();
}

/** False if no open request has this reference. */
export async function fulfilRefresh(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  reference: string,
): Promise<boolean> {
  const card = await db
    .selectFrom('cards')
    .select(['id', 'userId'])
    .where('reference', '=', inFours(typedCode('Give a reference.').parse(reference)))
    .where('fulfilledAt', 'is', null)
    .executeTakeFirst();
  if (!card) return false;
  await asUser(db, card.userId, (tx) =>
    tx
      .updateTable('cards')
      .set({ fulfilledAt: dateOn(clock) })
      .where('id', '=', card.id)
      .execute(),
  );
  return true;
}
