import type { ParsedOf } from '@sqo/domain/endpoints';
import { MESSAGE_PAGE, type SentMessage } from '@sqo/domain/messages';
import type { MessagePage, roomEndpoints, RoomNews } from '@sqo/domain/rooms';
import { sql } from 'kysely';
import type { Connection, Db } from '../../db/connection';
import { MESSAGE_FIELDS } from './tables';

type Position = ParsedOf<typeof roomEndpoints.catchUp>['body']['rooms'][number];

/** The roster is a digest and not a counter, so that changing a name needs no room's lock. */
const CHANNELS = `
  select id, code, last_number as number, read_number as read, members,
    md5(code || members::text) as roster
  from room_members mine join rooms on id = room_id, lateral (
    select json_agg(json_build_object(
      'id', user_id, 'name', shown_name(display_name), 'joinedAt', ms(joined_at)
    ) order by seniority) as members
    from room_members join users on users.id = user_id where room_id = rooms.id
  ) everyone
  where mine.user_id = $1`;

/** The latest page of the messages numbered between the bounds, whatever the room's length. */
export async function messagePage(
  db: Db,
  roomId: string,
  { after = 0, before = Number.MAX_SAFE_INTEGER },
): Promise<MessagePage> {
  const { rows } = await sql<SentMessage>`
    select ${sql.raw(MESSAGE_FIELDS)} from messages
    where room_id = ${roomId} and number > ${after} and number < ${before}
    order by number desc limit ${MESSAGE_PAGE + 1}`.execute(db.withoutPlugins());
  return {
    messages: rows.slice(0, MESSAGE_PAGE).reverse(),
    hasEarlier: rows.length > MESSAGE_PAGE,
  };
}

/** Numbers commit in their order, so all up to `number` is there to read, with no snapshot. */
async function changeSince(
  db: Db,
  { id, number }: RoomNews['channel'],
  after: number | undefined,
): Promise<RoomNews['change']> {
  const before = number + 1;
  if (after === undefined || after > number || number - after > MESSAGE_PAGE) {
    return { kind: 'afresh', ...(await messagePage(db, id, { before })) };
  }
  const { messages } = await messagePage(db, id, { after, before });
  const deleted = await db
    .selectFrom('deletedMessages')
    .select('id')
    .where('roomId', '=', id)
    .where('number', '>', after)
    .where('number', '<', before)
    .execute();
  return { kind: 'since', messages, deleted: deleted.map((message) => message.id) };
}

export async function catchUp(
  { db, pool }: Connection,
  userId: string,
  positions: Position[],
): Promise<RoomNews[]> {
  const { rows: channels } = await pool.query<RoomNews['channel']>({
    name: 'room-channels',
    text: CHANNELS,
    values: [userId],
  });
  const news: RoomNews[] = [];
  for (const channel of channels) {
    const known = positions.find((position) => position.id === channel.id);
    if (!known) continue;
    const read = Math.min(known.read ?? 0, channel.number);
    if (read > channel.read) {
      channel.read = read;
      await db
        .updateTable('roomMembers')
        .set({ readNumber: sql`greatest(read_number, ${read})` })
        .where((where) => where.and({ roomId: channel.id, userId }))
        .execute();
    }
    const fields = ['number', 'read', 'roster'] as const;
    if (fields.every((field) => known[field] === channel[field])) continue;
    news.push({ channel, change: await changeSince(db, channel, known.number) });
  }
  return news;
}
