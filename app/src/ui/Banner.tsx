import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { radius, space, tones, useTheme, type Tone } from './theme';

const icons: Record<Tone, Glyph> = {
  neutral: Info,
  info: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  tone?: Tone;
  icon?: Glyph;
  title?: string;
  message?: string;
  /** Quiet `Button`s. */
  actions?: ReactNode;
}

/** Something that the user should know here, and what they can do about it. */
export function Banner({
  tone = 'info',
  icon = icons[tone],
  title,
  message,
  actions,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const { ink, wash } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[wash] }]}
    >
      {!large && <Icon icon={icon} color={ink} />}
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="detail">{message}</Text> : null}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.panel },
  words: { flex: 1, gap: 2 },
  // Lines the buttons' words up with the message.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.md,
    marginBottom: -space.sm,
  },
});
