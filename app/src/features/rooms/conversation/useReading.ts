import { useIsFocused } from '@react-navigation/native';
import type { Channel } from '@sqo/domain/rooms';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../../../session/contexts';

/** Counts the room as read while it is in sight. */
export function useReading({ id, number }: Channel): void {
  const { chat } = useAccount();
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const markRead = (): void => {
      if (AppState.currentState === 'active') chat.markRead(id);
    };
    markRead();
    const listener = AppState.addEventListener('change', markRead);
    return () => listener.remove();
  }, [chat, id, number, focused]);
}
