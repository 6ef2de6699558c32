import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OnceFetched } from '../outbox/OnceFetched';

/** In place of a screen whose room this phone does not have. */
export function MissingRoom(): ReactElement {
  return (
    <Screen title="Room">
      <OnceFetched what="rooms">
        <EmptyState
          drawing="gap"
          title="You are no longer in this room"
          message="Go back to see your other rooms."
        />
      </OnceFetched>
    </Screen>
  );
}
