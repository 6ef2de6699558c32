import { randomUUID } from 'node:crypto';
import { sendMessage } from '@sqo/app/data/chatActions';
import { messagesIn } from '@sqo/app/data/chatViews';
import { messageImagePath, type SentMessage } from '@sqo/domain/messages';
import { roomEndpoints } from '@sqo/domain/rooms';
import type { Db } from '@sqo/server/db/connection';
import { sql } from 'kysely';
import type { TestPhone } from './phone';
import type { TestUser } from './user';

export interface TestRoom {
  id: string;
  code: string;
}

export function joinRoom(user: TestUser, code: string) {
  return user.call(roomEndpoints.join, { body: { code } });
}

export function leaveRoom(user: TestUser, room: TestRoom) {
  return user.call(roomEndpoints.leave, { params: { roomId: room.id } });
}

/** The first creates it, and the others join in their order. */
export async function roomOf([owner, ...others]: TestUser[], name = 'Algebra'): Promise<TestRoom> {
  const room = await owner!.call(roomEndpoints.create, { body: { id: randomUUID(), name } });
  for (const user of others) await joinRoom(user, room.code);
  return room;
}

export async function named(user: TestUser, displayName: string): Promise<TestUser> {
  await user.write({ type: 'profile.edit', args: { displayName } });
  return user;
}

/** Sends a message straight to the API, and returns its id. */
export async function say(user: TestUser, room: TestRoom, text: string, photo?: Buffer) {
  const id = randomUUID();
  if (photo) await user.upload(id, photo);
  const args = { id, roomId: room.id, text, hasPhoto: Boolean(photo), sentAt: Date.now() };
  await user.write({ type: 'message.send', args });
  return id;
}

/** Queues a message as the composer does. */
export async function sayOn(phone: TestPhone, room: TestRoom, text: string, photo?: Buffer) {
  const id = randomUUID();
  if (photo) {
    phone.host.storage.temporary.set(id, photo);
    await phone.account.photos.keep(messageImagePath(room.id, id), id);
  }
  await sendMessage(phone.account, room.id, text, photo && { id, aspect: 1 });
}

/** Every message of the room, by paging back. */
export async function historyOf(user: TestUser, room: TestRoom): Promise<SentMessage[]> {
  const messages: SentMessage[] = [];
  for (let more = true; more;) {
    const query = { before: messages[0]?.number };
    const page = await user.call(roomEndpoints.history, { params: { roomId: room.id }, query });
    messages.unshift(...page.messages);
    more = page.hasEarlier;
  }
  return messages;
}

/** What a phone that has nothing of the room is given. Undefined for a non-member. */
export async function openRoom(user: TestUser, { id }: TestRoom) {
  return (await user.call(roomEndpoints.catchUp, { body: { rooms: [{ id }] } })).rooms[0];
}

export function textsOn(phone: TestPhone, room: TestRoom): (string | null)[] {
  return messagesIn(phone.state.tables, room.id).map((message) => message.text);
}

/** Adds "Message N" under each next number N, straight in the database and with no event. */
export async function fillRoom(db: Db, room: TestRoom, sender: TestUser, count: number) {
  await sql`
    with room as (
      update rooms set last_number = last_number + ${count} where id = ${room.id} returning *
    )
    insert into messages (id, room_id, number, sender_id, sender_name, text, sent_at)
    select gen_random_uuid(), id, n, ${sender.userId}, 'Sender', 'Message ' || n, now()
    from room, generate_series(last_number - ${count} + 1, last_number) n`.execute(db);
}
