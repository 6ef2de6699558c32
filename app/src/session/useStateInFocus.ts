import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { AccountState } from '../data/state';
import { useAccount } from './contexts';

/**
 * Like `useAccountState`, but it rests while another screen covers this one. A list that changed
 * there would slow the screen in use; in a browser its rows have no height, so it would draw them
 * all. `select` must keep its identity, and gather the parts in an object.
 */
export function useStateInFocus<T>(select: (state: AccountState) => T): T {
  const { store } = useAccount();
  const [selected, setSelected] = useState(() => select(store.getState()));
  useFocusEffect(
    useCallback(() => {
      function follow(state: AccountState): void {
        const next = select(state);
        setSelected((last) => (shallow(last, next) ? last : next));
      }
      follow(store.getState());
      return store.subscribe(follow);
    }, [store, select]),
  );
  return selected;
}
