import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PLUS_BUTTON_ROOM } from './PlusButton';

/** A list of any length, for a screen with `scroll={false}`. */
export function List<Item>(props: LegendListProps<Item>): ReactElement {
  return (
    <LegendList
      keyboardShouldPersistTaps="handled"
      recycleItems={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: PLUS_BUTTON_ROOM },
});
