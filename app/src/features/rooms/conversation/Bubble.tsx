import type { Message } from '@sqo/domain/messages';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { senderName } from '../../../data/chatViews';
import { useAccount, useAccountState } from '../../../session/contexts';
import { timeOfDay } from '../../../ui/dates';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { useLargeText } from '../../../ui/textScale';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { EverydayText } from '../../questions/EverydayText';
import { MessagePhoto } from './MessagePhoto';

const PHOTO_WIDTH = 264;

const MARKS = {
  Sent: { icon: Check, color: 'accent' },
  Sending: { icon: Clock, color: 'muted' },
  'Not sent': { icon: CircleAlert, color: 'danger' },
} as const;

interface BubbleProps {
  message: Message;
  startsRun: boolean;
  failed: boolean;
  onChoose: () => void;
}

export function Bubble({ message, startsRun, failed, onChoose }: BubbleProps): ReactElement {
  const { text, imagePath, imageAspect, number, sentAt } = message;
  const { colors } = useTheme();
  const large = useLargeText();
  const own = message.senderId === useAccount().userId;
  const name = useAccountState((state) => senderName(state.tables, message));
  const progress = failed ? 'Not sent' : number === null ? 'Sending' : 'Sent';
  return (
    <View style={own ? styles.own : styles.other}>
      {startsRun && !own && (
        <Text variant="caption" color="muted" strong style={!large && styles.name}>
          {name}
        </Text>
      )}
      <View
        style={[
          styles.bubble,
          own ? styles.ownCorner : styles.otherCorner,
          { backgroundColor: own ? colors.accentWash : colors.surface },
          { maxWidth: large ? '96%' : '84%' },
          imagePath !== null && styles.pictured,
        ]}
      >
        {imagePath !== null && (
          <MessagePhoto
            imagePath={imagePath}
            aspect={imageAspect ?? 1}
            label={own ? 'Your photo' : `Photo from ${name}`}
            onLongPress={onChoose}
          />
        )}
        <Touchable
          accessibilityHint={own ? 'Lets you delete it' : `Lets you report it, or block ${name}`}
          onPress={onChoose}
          onLongPress={onChoose}
          style={styles.words}
        >
          {text !== null && <EverydayText text={text} />}
          <Row gap="xs" style={styles.stamp}>
            <Text variant="caption" color="muted">
              {timeOfDay(sentAt)}
            </Text>
            {own && (
              <View accessible role="img" aria-label={progress}>
                <Icon {...MARKS[progress]} size={14} />
              </View>
            )}
          </Row>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
  other: { alignItems: 'flex-start' },
  name: { paddingLeft: space.md, marginBottom: 2 },
  bubble: { overflow: 'hidden', borderRadius: radius.panel },
  ownCorner: { borderTopRightRadius: radius.cell },
  otherCorner: { borderTopLeftRadius: radius.cell },
  pictured: { width: PHOTO_WIDTH },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  stamp: { marginLeft: 'auto', marginBottom: 1 },
});
