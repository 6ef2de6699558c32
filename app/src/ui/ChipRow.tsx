import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLargeText } from './textScale';
import { space, TARGET } from './theme';

interface ChipRowProps {
  /** What a screen reader calls the group. */
  label: string;
  /** Shows every chip on as many lines as it takes, in place of one line that scrolls. */
  wrap?: boolean;
  /** Sets them close together, like keys. */
  dense?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, dense, children }: ChipRowProps): ReactElement {
  const wraps = useLargeText() || wrap;
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.chips, wraps && styles.wrap, dense && styles.dense]}
    >
      {children}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', minHeight: TARGET, columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  dense: { columnGap: space.xs },
  edgeToEdge: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.edge },
  inset: { paddingHorizontal: space.edge },
});
