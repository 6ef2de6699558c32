import { useMemo, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { OutboxRow } from './OutboxRow';
import { RestoredBanner } from './RestoredBanner';
import { SyncLine } from './SyncLine';

export function OutboxScreen(): ReactElement {
  const outbox = useAccountState((state) => state.outbox);
  const restored = useAccountState((state) => state.lacking > 0);
  const failedFirst = useMemo(
    () => [...outbox.filter((entry) => entry.failure), ...outbox.filter((entry) => !entry.failure)],
    [outbox],
  );
  const settled = outbox.length === 0 && !restored;
  return (
    <Screen title="Unsent changes" toolbar={<SyncLine />} scroll={settled}>
      {settled ? (
        <EmptyState
          drawing="tick"
          title="Everything is synced"
          message="What you save offline waits here, and is sent when you are back online."
        />
      ) : (
        <List
          data={failedFirst}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item }) => <OutboxRow entry={item} />}
          ListHeaderComponent={
            restored ? (
              <Stack padded>
                <RestoredBanner />
              </Stack>
            ) : null
          }
        />
      )}
    </Screen>
  );
}
