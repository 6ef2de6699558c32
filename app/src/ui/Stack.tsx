import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left in a `Row` or a screen. */
  grow?: boolean;
  /** Keeps clear of the screen's edges, for use in and around a `List`. */
  padded?: boolean;
}

/** Things one below the other. */
export function Stack({
  gap = 'md',
  align,
  grow,
  padded,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align },
        grow && styles.grow,
        padded && styles.padded,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: space.edge, paddingVertical: space.sm },
});
