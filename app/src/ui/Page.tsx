import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './Divider';
import { Grid } from './Grid';
import { Scroller } from './Scroller';
import { BAR_TEXT_SCALE, MaxTextScale, useLargeText } from './textScale';
import { space, useTheme } from './theme';

const GRID_HEIGHT = 84;

export interface PageContent {
  children: ReactNode;
  /** False when the content is a `List`, which scrolls by itself and runs edge to edge. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  /** Stays under the header: a search field, filter chips, a status line. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action, or a composer. */
  footer?: ReactNode;
}

interface PageProps extends PageContent {
  header?: ReactNode;
  /** A tab has graph paper behind its header, and the tab bar below it. */
  tab?: boolean;
}

/** Owns the safe area, the keyboard and scrolling. Most screens use `Screen` or `TabScreen`. */
export function Page({
  children,
  scroll = true,
  scrollRef,
  header,
  toolbar,
  footer,
  tab,
}: PageProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [scrolled, setScrolled] = useState(false);
  const bottom = tab ? 0 : insets.bottom;
  // A fixed footer in large text would leave no room for the content.
  const footerScrolls = useLargeText() && scroll;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      {tab && <Grid width={width} height={insets.top + GRID_HEIGHT} fade="downwards" />}
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <MaxTextScale value={BAR_TEXT_SCALE}>
          {header}
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </MaxTextScale>
        {scroll && <Divider hidden={!scrolled} />}
        {scroll ? (
          <Scroller
            contentStyle={styles.content}
            ref={scrollRef}
            onScrolled={(offset) => setScrolled(offset > 0)}
          >
            {children}
            {footerScrolls && footer}
          </Scroller>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !footerScrolls ? (
          <View style={[styles.footer, { borderColor: colors.line }]}>
            <MaxTextScale value={BAR_TEXT_SCALE}>{footer}</MaxTextScale>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: { gap: space.xs, paddingHorizontal: space.edge, paddingBottom: space.xs },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: space.md,
    paddingBottom: space.xl,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
