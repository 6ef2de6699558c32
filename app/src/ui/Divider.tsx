import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from './theme';

/** A hairline. `inset` starts it at the text of an edge-to-edge row, and `hidden` keeps its room. */
export function Divider({ inset, hidden }: { inset?: boolean; hidden?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height: StyleSheet.hairlineWidth,
        marginLeft: inset ? space.edge : 0,
        backgroundColor: hidden ? 'transparent' : colors.line,
      }}
    />
  );
}
