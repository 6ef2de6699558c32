import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { PLUS_BUTTON_ROOM } from './PlusButton';

/** A list of any length, for a screen with `scroll={false}`. */
export function List<Item>(
  props: LegendListProps<Item> & { ref?: Ref<LegendListRef> },
): ReactElement {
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
