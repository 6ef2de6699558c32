import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { Divider } from './Divider';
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
  // Not state, which would draw the list again just as it starts to move.
  const [scrolled] = useState(() => createStore(() => false));
  return (
    <>
      <TopEdge scrolled={scrolled} />
      <LegendList
        onScroll={({ nativeEvent }) => scrolled.setState(nativeEvent.contentOffset.y > 0)}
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
    </>
  );
}

function TopEdge({ scrolled }: { scrolled: StoreApi<boolean> }): ReactElement {
  return <Divider hidden={!useStore(scrolled)} />;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: PLUS_BUTTON_ROOM },
});
