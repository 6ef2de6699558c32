import type { NavigationContainerRef } from '@react-navigation/native';
import { excerpt } from '@sqo/domain/reading/excerpt';
import { splitMath } from '@sqo/domain/reading/math';
import { plainSpans } from '@sqo/domain/reading/plainText';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { RouteList } from '../../navigation/routes';
import { useAccount, usePlatform } from '../../session/contexts';

const QUOTED_LENGTH = 120;

/** Tells of each new message, but for the user's own, a blocked person's and the open room's. */
export function useRoomNotices(navigation: NavigationContainerRef<RouteList>): void {
  const { notifications } = usePlatform();
  const { onEvent, store, userId } = useAccount();
  useEffect(
    () =>
      onEvent((event) => {
        if (event.type !== 'room_message') return;
        const { roomId, senderId, senderName, text } = event.message;
        const { rooms, blocks } = store.getState().tables;
        const room = rooms.get(roomId);
        if (!room || senderId === userId || blocks.has(senderId)) return;
        const route = navigation.getCurrentRoute();
        const isOpen = route?.name === 'Room' && route.params.id === roomId;
        if (isOpen && AppState.currentState === 'active') return;
        const words = text ? plainSpans(excerpt(splitMath(text), QUOTED_LENGTH)) : 'Photo';
        void notifications.show({
          title: room.name,
          body: `${senderName}: ${words}`,
          target: { kind: 'room', id: roomId },
        });
      }),
    [navigation, notifications, onEvent, store, userId],
  );
}
