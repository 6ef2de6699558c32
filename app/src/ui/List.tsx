import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { PLUS_BUTTON_ROOM } from './PlusButton';
import { SCROLL_TAB_INDEX } from './Scroller';
import { Stack } from './Stack';

/** Of the screen's height. A list does not stretch its empty state, which would cling to the top. */
const EMPTY_SHARE = 0.55;

type ListProps<Item> = LegendListProps<Item> & {
  ref?: Ref<LegendListRef>;
  ListEmptyComponent?: ReactElement;
};

/** A list of any length, for a screen with `scroll={false}`. */
export function List<Item>({ ListEmptyComponent: empty, ...props }: ListProps<Item>): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <LegendList
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_TAB_INDEX}
      recycleItems={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        empty && (
          <Stack padded style={{ minHeight: height * EMPTY_SHARE }}>
            {empty}
          </Stack>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: PLUS_BUTTON_ROOM },
});
