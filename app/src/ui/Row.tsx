import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useLargeText } from './textScale';
import { space, type Space } from './theme';

interface RowProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Continues on the next line when it is full. */
  wrap?: boolean;
  /** Becomes a column when the text is large. */
  stacks?: boolean;
}

/** Things side by side. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  stacks,
  style,
  ...props
}: RowProps): ReactElement {
  const stacked = useLargeText() && stacks;
  return (
    <View
      {...props}
      style={[
        styles.base,
        { gap: space[gap] },
        !stacked && { flexDirection: 'row', alignItems: align, justifyContent: justify },
        !stacked && wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
});
