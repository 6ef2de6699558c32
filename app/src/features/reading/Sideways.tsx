import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

interface SidewaysProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls what is too wide for the page. Only then is it a stop for the keyboard. */
export function Sideways({ children, contentStyle }: SidewaysProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={contentWidth > width ? 0 : undefined}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={(contentWidth) => setContentWidth(contentWidth)}
      style={styles.frame}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, maxWidth: '100%' },
  content: { flexGrow: 1 },
});
