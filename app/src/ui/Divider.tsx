import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from './theme';

/** A hairline. `inset` starts it at the text of an edge-to-edge row. */
export function Divider({ inset }: { inset?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset ? space.edge : 0,
        backgroundColor: colors.line,
      }}
    />
  );
}
