import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewInstance,
  type ViewInstance,
  type ViewProps,
} from 'react-native';

/** Room below the field in use, for its suggestions or its error. */
const CLEARANCE = 64;

/** In a browser, a keyboard can scroll only what it can focus. */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;

interface ScrollerProps {
  ref?: Ref<ScrollViewInstance>;
  contentStyle: ViewProps['style'];
  onScrolled?: (offset: number) => void;
  children: ReactNode;
}

/** Scrolls its content, and brings the field in use back into view when the keyboard opens. */
export function Scroller({ ref, contentStyle, onScrolled, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const shown = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scroller.current as ScrollViewInstance, []);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !content.current?.contains(field)) return;
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + CLEARANCE - shown.current.height;
        if (y > shown.current.offset) scroller.current?.scrollTo({ y });
      });
    });
    return () => listener.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={SCROLL_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={32}
      contentContainerStyle={styles.grow}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        shown.current.offset = nativeEvent.contentOffset.y;
        onScrolled?.(nativeEvent.contentOffset.y);
      }}
    >
      <View ref={content} style={[styles.grow, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
