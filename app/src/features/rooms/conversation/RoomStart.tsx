import type { Channel, Room } from '@sqo/domain/rooms';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountState } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { Stack } from '../../../ui/Stack';
import { space } from '../../../ui/theme';
import type { Action } from '../../../ui/useAction';
import { CodePanel } from '../CodePanel';

interface RoomStartProps {
  room: Room;
  channel: Channel;
  earlier: Action<[]>;
}

/** Above the oldest message: the way to earlier ones or, at the very start, the invitation. */
export function RoomStart({ room, channel, earlier }: RoomStartProps): ReactElement {
  const online = useAccountState((state) => state.online);
  return (
    <Stack padded style={styles.start}>
      {channel.hasEarlier ? (
        <>
          <Button
            label="Earlier messages"
            variant="quiet"
            busy={earlier.busy}
            disabled={!online && 'Offline'}
            onPress={earlier.run}
          />
          {online && <ErrorText message={earlier.error} />}
        </>
      ) : (
        <CodePanel room={room} code={channel.code} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  start: { paddingTop: space.lg },
});
