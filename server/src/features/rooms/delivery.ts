import type { SentMessage } from '@sqo/domain/messages';
import { sql } from 'kysely';
import type { Tx } from '../../db/connection';
import { createTurns } from '../../http/turns';
import type { Services } from '../../services';
import type { Topic } from '../../sync/bus';
import { memberIds } from './access';
import { MESSAGE_FIELDS } from './tables';

interface News {
  roomId: string;
  /** Left out for any change but a new message. */
  messageId?: string;
}

/** Announced by the database's `post_message` and `announce_room`. */
const ROOM: Topic<News> = { name: 'room' };

const MESSAGE_AND_MEMBERS = `select ${MESSAGE_FIELDS},
  array(select user_id from room_members where room_id = messages.room_id) as members
  from messages where id = $1`;

/** Has the phones of the room's members catch up, once `tx` commits. */
export async function announceChange(tx: Tx, roomId: string): Promise<void> {
  await sql`select announce_room(${roomId})`.execute(tx);
}

/** Passes each room's news, in order, to the sockets of whoever is a member at that moment. */
export function deliverNews({ bus, db, pool, sockets }: Services): () => void {
  const inTurn = createTurns(1);

  async function deliver({ roomId, messageId }: News): Promise<void> {
    if (!messageId) {
      return sockets.send(await memberIds(db, roomId), { type: 'room_changed', roomId });
    }
    const { rows } = await pool.query<SentMessage & { members: string[] }>({
      name: 'room-message',
      text: MESSAGE_AND_MEMBERS,
      values: [messageId],
    });
    for (const { members, ...message } of rows) {
      sockets.send(members, { type: 'room_message', roomId, message });
    }
  }

  return bus.on(ROOM, (news) => inTurn(news.roomId, () => deliver(news)));
}
