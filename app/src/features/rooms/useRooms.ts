import type { Message } from '@sqo/domain/messages';
import type { Room } from '@sqo/domain/rooms';
import { useMemo } from 'react';
import { senderName, shownMessages, unreadIn } from '../../data/chatViews';
import { useAccount, useAccountState } from '../../session/contexts';

export interface RoomSummary extends Room {
  last: Message | undefined;
  lastSender: string | undefined;
  unread: number;
  activeAt: number;
}

/** The account's rooms, the most recently active first. */
export function useRooms(): RoomSummary[] {
  const { userId } = useAccount();
  const tables = useAccountState((state) => state.tables);
  return useMemo(
    () =>
      [...tables.rooms.values()]
        .map((room) => {
          const last = shownMessages(tables, room.id).at(-1);
          return {
            ...room,
            last,
            lastSender: last && (last.senderId === userId ? 'You' : senderName(tables, last)),
            unread: unreadIn(tables, room.id, userId),
            activeAt: Math.max(last?.sentAt ?? 0, room.joinedAt),
          };
        })
        .sort((a, b) => b.activeAt - a.activeAt),
    [tables, userId],
  );
}
