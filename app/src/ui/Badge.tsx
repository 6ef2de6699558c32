import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { space, tones, useTheme, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A state in a word or two: "Explained", "Offline", "Expired". */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const { ink, wash } = tones[tone];
  // See-through, so that it also shows on a panel.
  const backgroundColor = tone === 'neutral' ? colors.pressed : colors[wash];
  return (
    <View style={styles.snug}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && !large && <Icon icon={icon} size={13} color={ink} />}
        <Text variant="caption" color={ink} strong>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  snug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
