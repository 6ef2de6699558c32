import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, useTheme } from './theme';

interface LoadingProps {
  /** What is being waited for. */
  label: string;
  /** One line among other things, in place of the middle of the free room. */
  inline?: boolean;
}

export function Loading({ label, inline }: LoadingProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={inline ? styles.inline : styles.centered}>
      <ActivityIndicator aria-hidden color={colors.accent} size={inline ? 'small' : 'large'} />
      <Text variant="detail" color="muted" center={!inline}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.edge,
  },
});
