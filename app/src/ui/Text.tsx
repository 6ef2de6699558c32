import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useFont } from './textScale';
import { useTheme, type ColorName, type TextVariant } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  strong?: boolean;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  strong,
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const font = useFont(variant);
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        font,
        { color: colors[color] },
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
