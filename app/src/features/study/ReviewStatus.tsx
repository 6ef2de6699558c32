import Archive from 'lucide-react-native/icons/archive';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { useServerTime } from '../../session/useServerTime';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { useAction } from '../../ui/useAction';
import { SmallPrint } from '../explanations/SmallPrint';
import { nextReview } from './labels';
import { logReview } from './logReview';
import { useExercise } from './useSchedule';

/** When a question is next due, and the way to retire it or bring it back. */
export function ReviewStatus({ id }: { id: string }): ReactElement | null {
  const account = useAccount();
  const now = useServerTime();
  const standing = useExercise(id)?.standing;
  const toggle = useAction(() =>
    logReview(account, id, standing?.retired ? 'returned' : 'retired'),
  );
  if (!standing) return null;
  return (
    <Stack gap="xs">
      <Row justify="space-between" wrap>
        <SmallPrint icon={standing.retired ? Archive : Repeat} text={nextReview(standing, now)} />
        <Button
          label={standing.retired ? 'Bring back' : 'Retire'}
          variant="quiet"
          onPress={toggle.run}
        />
      </Row>
      <ErrorText message={toggle.error} />
    </Stack>
  );
}
