import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from './textScale';
import { radius, space, tones, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface PanelProps {
  children: ReactNode;
  tone?: Tone;
  /** Makes the whole panel one button, so it must hold no other. */
  onPress?: () => void;
}

/** For a thing that stands alone: an answer, a calculator, a coupon. */
export function Panel({ children, tone = 'neutral', onPress }: PanelProps): ReactElement {
  const { colors } = useTheme();
  const padding = usePanelPadding();
  const style = [styles.panel, { padding, backgroundColor: colors[tones[tone].wash] }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable feedback="fade" onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  );
}

export function usePanelPadding(): number {
  return useLargeText() ? space.md : space.lg;
}

const styles = StyleSheet.create({
  panel: { gap: space.md, borderRadius: radius.panel },
});
