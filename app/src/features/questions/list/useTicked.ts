import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface Ticking {
  /** Undefined unless several questions are being chosen. */
  ticked: ReadonlySet<string> | undefined;
  setTicked: (ids: ReadonlySet<string> | undefined) => void;
  toggle: (id: string) => void;
}

/** Android's back button ends the choosing. */
export function useTicked(): Ticking {
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const choosing = ticked !== undefined;

  const toggle = useCallback((id: string) => {
    setTicked((ids) => {
      const next = new Set(ids);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!choosing || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setTicked(undefined);
        return true;
      });
      return () => listener.remove();
    }, [choosing]),
  );

  return { ticked, setTicked, toggle };
}
