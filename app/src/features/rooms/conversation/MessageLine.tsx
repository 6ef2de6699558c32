import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { entryOf } from '../../../data/outbox';
import { useAccountState } from '../../../session/contexts';
import { dayName } from '../../../ui/dates';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { space, useTheme } from '../../../ui/theme';
import { useNow } from '../../../ui/useNow';
import { FailureBanner } from '../../outbox/FailedWrite';
import { Bubble } from './Bubble';
import type { Line } from './lines';
import type { Choice } from './MessageMenu';

export const MessageLine = memo(function MessageLine({
  message,
  startsDay,
  startsUnread,
  startsRun,
  onChoose,
}: Line & { onChoose: (choice: Choice) => void }): ReactElement {
  const entry = useAccountState((state) => entryOf(state.outbox, message.id));
  return (
    <View style={[styles.line, startsRun && styles.apart, entry?.failure ? styles.failed : null]}>
      {startsDay && <Day time={message.sentAt} />}
      {startsUnread && <Separator label="New messages" color="accent" />}
      <Bubble
        message={message}
        startsRun={startsRun}
        failed={Boolean(entry?.failure)}
        onChoose={() => onChoose({ message, step: 'menu' })}
      />
      {entry && <FailureBanner entry={entry} />}
    </View>
  );
});

function Day({ time }: { time: number }): ReactElement {
  return <Separator label={dayName(time, useNow())} color="muted" />;
}

function Separator({ label, color }: { label: string; color: 'accent' | 'muted' }): ReactElement {
  const { colors } = useTheme();
  const rule = [styles.rule, { backgroundColor: color === 'accent' ? colors.accent : colors.line }];
  return (
    <Row gap="md" style={styles.separator}>
      <View style={rule} />
      <Text role="heading" aria-level={2} variant="caption" color={color} strong center>
        {label}
      </Text>
      <View style={rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.md, paddingTop: 2 },
  apart: { paddingTop: space.md },
  failed: { paddingBottom: space.sm },
  separator: { paddingHorizontal: space.sm, paddingBottom: space.sm },
  rule: { flex: 1, height: StyleSheet.hairlineWidth },
});
