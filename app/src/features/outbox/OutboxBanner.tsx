import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { Stack } from '../../ui/Stack';
import { RestoredBanner } from './RestoredBanner';

/** Whatever in the outbox needs a decision, or nothing. `padded` is for the head of a `List`. */
export function OutboxBanner({ padded }: { padded?: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const failed = useAccountState((state) => state.outbox.filter((entry) => entry.failure).length);
  const lacking = useAccountState((state) => state.lacking);
  if (failed + lacking === 0) return null;
  return (
    <Stack padded={padded}>
      <RestoredBanner />
      {failed > 0 && (
        <Banner
          tone="danger"
          title={`${counted(failed, 'change')} could not be sent`}
          actions={
            <Button label="See why" variant="quiet" onPress={() => navigation.navigate('Outbox')} />
          }
        />
      )}
    </Stack>
  );
}
