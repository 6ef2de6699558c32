import type { Room } from '@sqo/domain/rooms';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MaxTextScale } from '../../ui/textScale';
import { useAction } from '../../ui/useAction';

/** Any larger, and six wide letters would break in two on a small phone. */
const CODE_SCALE = 1.15;

interface CodePanelProps {
  room: Room;
  code: string;
  /** A further quiet `Button`. */
  children?: ReactNode;
}

export function CodePanel({ room, code, children }: CodePanelProps): ReactElement {
  const { sharing } = usePlatform();
  const share = useAction(() =>
    sharing.shareText(`Join “${room.name}” in Study Question Organizer with the code ${code}`),
  );
  return (
    <Panel>
      <Stack gap="xs" align="center">
        <Text variant="caption" color="muted" strong>
          Room code
        </Text>
        <MaxTextScale value={CODE_SCALE}>
          <Text variant="title" selectable style={styles.code}>
            {code}
          </Text>
        </MaxTextScale>
        <Text variant="caption" color="muted" center>
          Anyone who joins with it can read all earlier messages.
        </Text>
        <Row wrap justify="center" gap="xs">
          <Button label="Share code" variant="quiet" icon={Share} onPress={share.run} />
          {children}
        </Row>
        <ErrorText message={share.error} />
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4 },
});
