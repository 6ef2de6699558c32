import type { ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { EmptyState } from '../../ui/EmptyState';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';

/** In place of a screen whose question this phone does not have. */
export function MissingQuestion(): ReactElement {
  const fetched = useAccountState((state) => state.fetched);
  return (
    <Screen title="Question">
      {fetched ? (
        <EmptyState
          drawing="gap"
          title="This question was deleted"
          message="Go back to see your other questions."
        />
      ) : (
        <Loading label="Fetching your questions…" />
      )}
    </Screen>
  );
}
