import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { describeEntry, photoOf, type OutboxEntry } from '../../data/outbox';
import { useAccount } from '../../session/contexts';
import { usePicture } from '../../session/usePicture';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { FailureBanner } from './FailedWrite';

/** Shows all that was typed, so that it can be copied before it is discarded. */
export function OutboxRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const photo = photoOf(entry, useAccount().userId);
  const uri = usePicture(photo?.path ?? null, 'thumbnail');
  const { title, text } = describeEntry(entry);
  return (
    <ListRow>
      <Stack>
        <Row gap="md" stacks>
          {photo && <Thumbnail uri={uri ?? undefined} icon={ImageIcon} />}
          <Stack gap="xs" grow>
            <Text strong>{title}</Text>
            {text ? (
              <Text variant="detail" color="muted" selectable>
                {text}
              </Text>
            ) : null}
          </Stack>
          {!entry.failure && <Badge label="Waiting" />}
        </Row>
        <FailureBanner entry={entry} />
      </Stack>
    </ListRow>
  );
}
