import type { Message, SentMessage } from '@sqo/domain/messages';
import type { Channel, MessagePage, RoomNews } from '@sqo/domain/rooms';
import { messagesIn } from './chatViews';
import { drop, put, type Contents, type Edit } from './ledger';

/** How many of a room's latest messages stay on the phone once the room is closed. */
export const KEPT_MESSAGES = 300;

const dropMessage = ({ id }: Pick<Message, 'id'>): Edit => drop('messages', id);
const putMessage = (message: SentMessage): Edit => put('messages', message);
const putChannel = (channel: Channel): Edit => put('channels', channel);

export function newsEdits(contents: Contents, { channel, change }: RoomNews): Edit[] {
  if (!contents.rooms.has(channel.id)) return [];
  if (change.kind === 'afresh') {
    return [
      ...messagesIn(contents, channel.id).map(dropMessage),
      ...change.messages.map(putMessage),
      putChannel({ ...channel, hasEarlier: change.hasEarlier }),
    ];
  }
  // While the request was under way, the socket may have brought more, or a restore emptied all.
  const known = contents.channels.get(channel.id);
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
export function liveEdits({ channels }: Contents, message: SentMessage): Edit[] {
  const known = channels.get(message.roomId);
  if (known?.number !== message.number - 1) return [];
  return [putMessage(message), putChannel({ ...known, number: message.number })];
}

/** The number before which the phone has nothing of the room. */
export function startOf(contents: Contents, channel: Channel): number {
  return messagesIn(contents, channel.id)[0]?.number ?? channel.number + 1;
}

export function earlierEdits(
  contents: Contents,
  { roomId, before }: { roomId: string; before: number },
  { messages, hasEarlier }: MessagePage,
): Edit[] {
  const known = contents.channels.get(roomId);
  if (!known || startOf(contents, known) !== before) return [];
  return [...messages.map(putMessage), putChannel({ ...known, hasEarlier })];
}

export function readEdits({ channels }: Contents, roomId: string): Edit[] {
  const known = channels.get(roomId);
  return known && known.read < known.number ? [putChannel({ ...known, read: known.number })] : [];
}

/** Drops all of a room that the account has left, and the oldest messages of a closed one. */
export function pruningEdits(contents: Contents, isOpen: (roomId: string) => boolean): Edit[] {
  return [...contents.channels.values()].flatMap((channel) => {
    const messages = messagesIn(contents, channel.id);
    if (!contents.rooms.has(channel.id)) {
      return [...messages.map(dropMessage), drop('channels', channel.id)];
    }
    const surplus = isOpen(channel.id) ? [] : messages.slice(0, -KEPT_MESSAGES);
    if (!surplus.length) return [];
    return [...surplus.map(dropMessage), putChannel({ ...channel, hasEarlier: true })];
  });
}
