import { notAllowed } from '@sqo/domain/refusals';
import { sql } from 'kysely';
import type { Tx } from '../../db/connection';
import type { Services } from '../../services';
import type { Writer } from '../../sync/push';
import { removeLater } from '../uploads/removal';
import { asOwner, lockRoom, memberIds, requireMember } from './access';
import { deleteMessages } from './deleting';
import { announceChange } from './delivery';

/** The room goes with its last member. The caller holds its lock. */
async function unseat(services: Services, { tx, userId }: Writer, roomId: string): Promise<void> {
  await tx
    .deleteFrom('roomMembers')
    .where((where) => where.and({ roomId, userId }))
    .execute();
  if ((await memberIds(tx, roomId)).length) return announceChange(tx, roomId);
  await tx.deleteFrom('rooms').where('id', '=', roomId).execute();
  await removeLater(services, tx, [`/m/${roomId}`]);
}

export function leaveRoom(services: Services, userId: string, roomId: string): Promise<void> {
  return services.db.transaction().execute(async (tx) => {
    await lockRoom(tx, roomId);
    await requireMember(tx, roomId, userId);
    await unseat(services, { tx, userId }, roomId);
  });
}

export function removeMember(
  services: Services,
  ownerId: string,
  { roomId, memberId: userId }: { roomId: string; memberId: string },
): Promise<void> {
  return asOwner(services.db, roomId, ownerId, async (tx) => {
    if (userId === ownerId) throw notAllowed();
    await requireMember(tx, roomId, userId);
    await tx.insertInto('roomBans').values({ roomId, userId }).execute();
    await unseat(services, { tx, userId }, roomId);
  });
}

/** The rooms that hold anything of the user's, in the order in which to lock them. */
async function roomsTouchedBy(tx: Tx, userId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from rooms where created_by = ${userId}
    union select room_id from room_members where user_id = ${userId}
    union select room_id from room_bans where user_id = ${userId}
    union select room_id from messages where sender_id = ${userId}
    order by id`.execute(tx);
  return rows.map((room) => room.id);
}

/** Locks those rooms, then the user and whoever has blocked them, whose feeds will change too. */
async function lockForDeletion({ tx, userId }: Writer): Promise<string[]> {
  await sql`savepoint unlocked`.execute(tx);
  for (;;) {
    const roomIds = await roomsTouchedBy(tx, userId);
    for (const roomId of roomIds) await lockRoom(tx, roomId);
    await sql`
      select from users
      where id = any(array(select user_id from blocks where blocked_id = ${userId}) || ${userId}::uuid)
      order by id for no key update`.execute(tx);
    const now = await roomsTouchedBy(tx, userId);
    if (now.every((roomId) => roomIds.includes(roomId))) return now;
    // The user joined a room meanwhile. Its lock cannot follow theirs, so start again.
    await sql`rollback to savepoint unlocked`.execute(tx);
  }
}

/** The first step of deleting an account. It takes the user's lock, which `tx` must not yet hold. */
export async function withdrawFromRooms(services: Services, writer: Writer): Promise<void> {
  for (const roomId of await lockForDeletion(writer)) {
    await deleteMessages(services, writer.tx, { roomId, senderId: writer.userId });
    await unseat(services, writer, roomId);
  }
}
