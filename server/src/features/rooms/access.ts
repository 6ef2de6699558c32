import { notAllowed } from '@sqo/domain/refusals';
import type { Selectable } from 'kysely';
import type { Db, Tx } from '../../db/connection';
import type { Tables } from '../../db/tables';

export type RoomRow = Selectable<Tables['rooms']>;

/**
 * Comes before any change to a room's members or messages, and before any user's lock.
 * Undefined if the room is gone.
 */
export function lockRoom(tx: Tx, roomId: string): Promise<RoomRow | undefined> {
  const room = tx.selectFrom('rooms').selectAll().where('id', '=', roomId);
  return room.forNoKeyUpdate().executeTakeFirst();
}

/** Longest-standing first, so the first is the owner. */
export async function memberIds(db: Db, roomId: string): Promise<string[]> {
  const members = await db
    .selectFrom('roomMembers')
    .select('userId')
    .where('roomId', '=', roomId)
    .orderBy('seniority')
    .execute();
  return members.map((member) => member.userId);
}

export async function requireMember(db: Db, roomId: string, userId: string): Promise<void> {
  await db
    .selectFrom('roomMembers')
    .select('userId')
    .where((where) => where.and({ roomId, userId }))
    .executeTakeFirstOrThrow(() => notAllowed());
}

/** A transaction that holds the room's lock, for the room's owner only. */
export function asOwner<T>(
  db: Db,
  roomId: string,
  userId: string,
  work: (tx: Tx) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await lockRoom(tx, roomId);
    const [ownerId] = await memberIds(tx, roomId);
    if (ownerId !== userId) throw notAllowed();
    return work(tx);
  });
}
