import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Lets a few `ListRow`s run edge to edge in a scrolling screen, a sheet or a dialog. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.rows}>{children}</View>;
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.edge },
});
