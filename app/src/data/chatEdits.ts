import type { Message, SentMessage } from '@sqo/domain/messages';
import type { Channel, MessagePage, RoomNews } from '@sqo/domain/rooms';
import type { Tables } from '@sqo/domain/sync';
import { messagesIn } from './chatViews';
import { drop, put, type Edit } from './ledger';

/** How many of a room's latest messages stay on the phone once the room is closed. */
export const KEPT_MESSAGES = 300;

const dropMessage = ({ id }: Pick<Message, 'id'>): Edit => drop('messages', id);
const putMessage = (message: SentMessage): Edit => put('messages', message);
const putChannel = (channel: Channel): Edit => put('channels', channel);

export function newsEdits(tables: Tables, { channel, change }: RoomNews): Edit[] {
  if (!tables.rooms.has(channel.id)) return [];
  if (change.kind === 'afresh') {
    return [
      ...messagesIn(tables, channel.id).map(dropMessage),
      ...change.messages.map(putMessage),
      putChannel({ ...channel, hasEarlier: change.hasEarlier }),
    ];
  }
  // While the request was under way, the socket may have brought more, or a restore emptied all.
  const known = tables.channels.get(channel.id);
  if (!known) return [];
  return [
    ...change.messages.map(putMessage),
    ...change.deleted.map((id) => dropMessage({ id })),
    putChannel({
      ...known,
      ...channel,
      number: Math.max(known.number, channel.number),
      read: Math.max(known.read, channel.read),
    }),
  ];
}

/** Takes a message from the socket only if it is the very next, so the phone never has a gap. */
export function liveEdits({ channels }: Tables, message: SentMessage): Edit[] {
  const known = channels.get(message.roomId);
  if (known?.number !== message.number - 1) return [];
  return [putMessage(message), putChannel({ ...known, number: message.number })];
}

/** The number before which the phone has nothing of the room. */
export function startOf(tables: Tables, channel: Channel): number {
  return messagesIn(tables, channel.id)[0]?.number ?? channel.number + 1;
}

export function earlierEdits(
  tables: Tables,
  { roomId, before }: { roomId: string; before: number },
  { messages, hasEarlier }: MessagePage,
): Edit[] {
  const known = tables.channels.get(roomId);
  if (!known || startOf(tables, known) !== before) return [];
  return [...messages.map(putMessage), putChannel({ ...known, hasEarlier })];
}

export function readEdits({ channels }: Tables, roomId: string): Edit[] {
  const known = channels.get(roomId);
  return known && known.read < known.number ? [putChannel({ ...known, read: known.number })] : [];
}

/** Drops all of a room that the account has left, and the oldest messages of a closed one. */
export function pruningEdits(tables: Tables, isOpen: (roomId: string) => boolean): Edit[] {
  return [...tables.channels.values()].flatMap((channel) => {
    const messages = messagesIn(tables, channel.id);
    if (!tables.rooms.has(channel.id)) {
      return [...messages.map(dropMessage), drop('channels', channel.id)];
    }
    const surplus = isOpen(channel.id) ? [] : messages.slice(0, -KEPT_MESSAGES);
    if (!surplus.length) return [];
    return [...surplus.map(dropMessage), putChannel({ ...channel, hasEarlier: true })];
  });
}
