import type { Message } from '@sqo/domain/messages';
import type { ShownTables } from './state';

type ByRoom = Map<string, Message[]>;

/** A table is replaced whenever it changes, so it is sorted once however many ask. */
const sorted = new WeakMap<ShownTables['messages'], ByRoom>();

function sortByRoom(messages: ShownTables['messages']): ByRoom {
  const placeOf = (message: Message): number => message.number ?? Number.MAX_SAFE_INTEGER;
  const rooms: ByRoom = new Map();
  for (const message of messages.values()) {
    const room = rooms.get(message.roomId);
    if (room) room.push(message);
    else rooms.set(message.roomId, [message]);
  }
  for (const room of rooms.values()) room.sort((a, b) => placeOf(a) - placeOf(b));
  sorted.set(messages, rooms);
  return rooms;
}

/** In the room's order, and then the unsent ones in the order of the outbox. */
export function messagesIn(
  { messages }: Pick<ShownTables, 'messages'>,
  roomId: string,
): readonly Message[] {
  return (sorted.get(messages) ?? sortByRoom(messages)).get(roomId) ?? [];
}

/** Like `messagesIn`, without those of blocked people. */
export function shownMessages(
  tables: Pick<ShownTables, 'messages' | 'blocks'>,
  roomId: string,
): Message[] {
  return messagesIn(tables, roomId).filter((message) => !tables.blocks.has(message.senderId));
}

export function isUnread(message: Message, read: number, userId: string): boolean {
  return message.senderId !== userId && (message.number ?? 0) > read;
}

export function unreadIn(tables: ShownTables, roomId: string, userId: string): number {
  const channel = tables.channels.get(roomId);
  if (!channel || channel.read >= channel.number) return 0;
  return shownMessages(tables, roomId).filter((message) => isUnread(message, channel.read, userId))
    .length;
}

/** A member's present name. Somebody who has left keeps the one that they wrote under. */
export function senderName({ channels }: Pick<ShownTables, 'channels'>, message: Message): string {
  const members = channels.get(message.roomId)?.members;
  return members?.find((member) => member.id === message.senderId)?.name ?? message.senderName;
}
