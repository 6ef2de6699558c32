import { CODE_ALPHABET } from '@sqo/domain/codes';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import { ROOM_CODE_LENGTH, ROOM_MEMBERS, ROOMS_PER_ACCOUNT } from '@sqo/domain/rooms';
import pg from 'pg';
import { dateOn } from '../../clock';
import type { Limit } from '../../http/limits';
import { newCode } from '../../http/secrets';
import { signedOut } from '../../http/sessions';
import type { Services } from '../../services';
import { asUser, lockUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { asOwner, lockRoom, memberIds, type RoomRow } from './access';
import { announceChange } from './delivery';

/** By account, not by address: a whole class may join from behind one. */
const WRONG_CODES: Limit = { of: 'wrong room codes', max: 10, minutes: 10 };

function roomNotFound(): Refusal {
  return new Refusal('not_found', 'Room not found', { field: 'code' });
}

/** Draws codes until `use` stores one that no other room has. */
async function withNewCode<T>(use: (code: string) => Promise<T>): Promise<T> {
  try {
    return await use(newCode(CODE_ALPHABET, ROOM_CODE_LENGTH));
  } catch (error) {
    const taken = error instanceof pg.DatabaseError && error.constraint === 'rooms_code_key';
    if (!taken) throw error;
    return withNewCode(use);
  }
}

async function seat({ clock }: Services, { tx, userId }: Writer, room: RoomRow): Promise<void> {
  const seats = tx.selectFrom('roomMembers').select('roomId').where('userId', '=', userId);
  if ((await seats.execute()).length >= ROOMS_PER_ACCOUNT) {
    throw new Refusal('over_limit', `You can be in ${ROOMS_PER_ACCOUNT} rooms. Leave one first.`);
  }
  await tx
    .insertInto('roomMembers')
    .values({ roomId: room.id, userId, joinedAt: dateOn(clock), readNumber: room.lastNumber })
    .execute();
}

export function createRoom(
  services: Services,
  userId: string,
  { id, name }: { id: string; name: string },
): Promise<RoomRow> {
  return withNewCode((code) =>
    asUser(services.db, userId, async (tx) => {
      const byId = tx.selectFrom('rooms').selectAll().where('id', '=', id);
      const existing = await byId.executeTakeFirst();
      if (existing && (await memberIds(tx, id))[0] !== userId) throw notAllowed();
      if (existing) return existing;
      const room = await tx
        .insertInto('rooms')
        .values({ id, name, code, createdBy: userId, createdAt: dateOn(services.clock) })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(() => notAllowed());
      await seat(services, { tx, userId }, room);
      return room;
    }),
  );
}

/** Returns the room's id. Joining a room again changes nothing. */
export async function joinRoom(services: Services, userId: string, code: string): Promise<string> {
  const { db, limits } = services;
  const { id: roomId } = await limits.guess(WRONG_CODES, userId, () =>
    db
      .selectFrom('rooms')
      .select('id')
      .where('code', '=', code)
      .executeTakeFirstOrThrow(() => roomNotFound()),
  );
  await db.transaction().execute(async (tx) => {
    const room = await lockRoom(tx, roomId);
    if (room?.code !== code) throw roomNotFound();
    const members = await memberIds(tx, roomId);
    if (members.includes(userId)) return;
    const ban = tx
      .selectFrom('roomBans')
      .select('userId')
      .where((where) => where.and({ roomId, userId }));
    if (await ban.executeTakeFirst()) {
      throw new Refusal('not_allowed', 'You were removed from this room, and cannot rejoin it.');
    }
    if (members.length >= ROOM_MEMBERS) {
      throw new Refusal('over_limit', `This room is full. A room holds ${ROOM_MEMBERS} members.`);
    }
    if (!(await lockUser(tx, userId))) throw signedOut();
    await seat(services, { tx, userId }, room);
    await announceChange(tx, roomId);
  });
  return roomId;
}

export function changeCode({ db }: Services, userId: string, roomId: string): Promise<string> {
  return withNewCode((code) =>
    asOwner(db, roomId, userId, async (tx) => {
      await tx.updateTable('rooms').set({ code }).where('id', '=', roomId).execute();
      await announceChange(tx, roomId);
      return code;
    }),
  );
}
