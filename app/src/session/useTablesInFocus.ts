import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { AccountState, ShownTables } from '../data/state';
import { useAccount } from './contexts';

/**
 * Follows these tables, but rests while another screen covers this one: a list that changed there
 * would slow the screen in use. `names` must keep its identity.
 */
export function useTablesInFocus<Name extends keyof ShownTables>(
  names: readonly Name[],
): Pick<ShownTables, Name> {
  const { store } = useAccount();
  const [shown, setShown] = useState(() => store.getState().tables);
  useFocusEffect(
    useCallback(() => {
      function follow({ tables }: AccountState): void {
        setShown((last) => (names.every((name) => last[name] === tables[name]) ? last : tables));
      }
      follow(store.getState());
      return store.subscribe(follow);
    }, [store, names]),
  );
  return shown;
}
