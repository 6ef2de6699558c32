import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { Channel, Room } from '@sqo/domain/rooms';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnread, shownMessages } from '../../../data/chatViews';
import { useAccount } from '../../../session/contexts';
import { Divider } from '../../../ui/Divider';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { Stack } from '../../../ui/Stack';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../../ui/textScale';
import { radius, space, useTheme } from '../../../ui/theme';
import { useAction } from '../../../ui/useAction';
import { useTablesInFocus } from '../../../session/useTablesInFocus';
import { linesOf } from './lines';
import { MessageLine } from './MessageLine';
import { MessageMenu, type Choice } from './MessageMenu';
import { RoomStart } from './RoomStart';
import { useReading } from './useReading';

/** With more unread messages than this, the room opens at the first of them. */
const A_SCREENFUL = 8;

const CONVERSATION = ['messages', 'blocks'] as const;

export function MessageList({ room, channel }: { room: Room; channel: Channel }): ReactElement {
  const { chat, userId } = useAccount();
  const { colors } = useTheme();
  const list = useRef<LegendListRef>(null);
  const { messages, blocks } = useTablesInFocus(CONVERSATION);
  const shown = useMemo(
    () => shownMessages({ messages, blocks }, room.id),
    [messages, blocks, room.id],
  );
  const [opening] = useState(() => {
    const index = shown.findIndex((message) => isUnread(message, channel.read, userId));
    const isFarUp = index >= 0 && shown.length - index > A_SCREENFUL;
    return { firstUnreadId: shown[index]?.id, index: isFarUp ? index : undefined };
  });
  const lines = useMemo(() => linesOf(shown, opening.firstUnreadId), [shown, opening]);
  const [choice, setChoice] = useState<Choice>();
  const [farFromEnd, setFarFromEnd] = useState(false);
  const earlier = useAction(() => chat.loadEarlier(room.id));
  useReading(channel);

  const last = shown.at(-1);
  const justWritten = last?.number === null && last.id;
  useEffect(() => {
    if (justWritten) void list.current?.scrollToEnd({ animated: false });
  }, [justWritten]);

  return (
    <>
      <Divider />
      <LegendList
        ref={list}
        data={lines}
        keyExtractor={(line) => line.message.id}
        renderItem={({ item }) => <MessageLine {...item} onChoose={setChoice} />}
        ListHeaderComponent={<RoomStart room={room} channel={channel} earlier={earlier} />}
        ListEmptyComponent={channel.hasEarlier ? undefined : NoMessages}
        estimatedItemSize={56}
        recycleItems={false}
        alignItemsAtEnd={lines.length > 0}
        initialScrollAtEnd={opening.index === undefined}
        initialScrollIndex={opening.index}
        maintainScrollAtEnd
        maintainVisibleContentPosition
        keyboardShouldPersistTaps="handled"
        onStartReached={() => earlier.run()}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setFarFromEnd(contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height)
        }
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      {farFromEnd && (
        <View style={[styles.jump, { backgroundColor: colors.raised, borderColor: colors.line }]}>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <IconButton
              icon={ArrowDown}
              label="Latest messages"
              onPress={() => void list.current?.scrollToEnd({ animated: false })}
            />
          </MaxTextScale>
        </View>
      )}
      {choice && <MessageMenu {...choice} onChange={setChoice} />}
    </>
  );
}

function NoMessages(): ReactElement {
  return (
    <Stack padded>
      <EmptyState
        drawing="messages"
        title="No messages yet"
        message="Say hello, or send a photo of the question that you are stuck on."
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: space.md },
  jump: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
