import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountState } from '../../session/contexts';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Count } from '../../ui/Count';
import { dayName, dayNumber, timeOfDay } from '../../ui/dates';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { useNow } from '../../ui/useNow';
import { EverydayText } from '../questions/EverydayText';
import type { RoomSummary } from './useRooms';

const PREVIEW_LENGTH = 56;

export function RoomRow({ room }: { room: RoomSummary }): ReactElement {
  const { id, name, last, lastSender, unread } = room;
  const navigation = useNavigation();
  const large = useLargeText();
  const now = useNow();
  const failed = useAccountState(({ outbox }) =>
    outbox.some((entry) => entry.lane === id && entry.failure),
  );
  const when = (time: number): string =>
    dayNumber(time) === dayNumber(now) ? timeOfDay(time) : dayName(time, now);
  return (
    <ListRow
      kind="button"
      leading={!large && <Avatar of={name} />}
      onPress={() => navigation.navigate('Room', { id })}
    >
      <Row stacks justify="space-between" align="baseline">
        <Text strong>{name}</Text>
        {last && (
          <Text variant="caption" color={unread ? 'accent' : 'muted'} style={styles.time}>
            {when(last.sentAt)}
          </Text>
        )}
      </Row>
      <Row stacks align="flex-start">
        <Stack grow>
          <EverydayText
            text={last ? `${lastSender}: ${last.text ?? 'Photo'}` : 'No messages yet'}
            maxLength={PREVIEW_LENGTH}
            variant="detail"
            color={unread ? 'ink' : 'muted'}
          />
        </Stack>
        {failed && <Badge label="Not sent" tone="danger" />}
        {unread > 0 && (
          <View accessible role="img" aria-label={`${unread} unread`} style={styles.count}>
            <Count value={unread} />
          </View>
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { flexShrink: 0 },
  count: { alignSelf: 'flex-start' },
});
