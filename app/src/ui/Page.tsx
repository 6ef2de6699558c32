import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Grid } from './Grid';
import { BAR_TEXT_SCALE, MaxTextScale, useLargeText } from './textScale';
import { space, useTheme } from './theme';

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
  /** How far down the graph paper reaches. */
  gridHeight?: number;
  /** The tab bar then keeps clear of the home bar. */
  aboveTabBar?: boolean;
}

/** Owns the safe area, the keyboard and scrolling. Most screens use `Screen` or `TabScreen`. */
export function Page({
  children,
  scroll = true,
  scrollRef,
  header,
  toolbar,
  footer,
  gridHeight,
  aboveTabBar,
}: PageProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottom = aboveTabBar ? 0 : insets.bottom;
  // A fixed footer in large text would leave no room for the content.
  const footerScrolls = useLargeText() && scroll;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors.ground }]}
    >
      {gridHeight !== undefined && (
        <Grid width={width} height={insets.top + gridHeight} fade="downwards" />
      )}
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
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
            {footerScrolls && footer}
          </ScrollView>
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
