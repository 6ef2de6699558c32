import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useTheme, type ColorName, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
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
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
