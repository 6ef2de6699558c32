import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing, useRoomForPicture, type DrawingName } from './Drawing';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { space } from './theme';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  /** What to do next. */
  message: string;
  /** `Button`s. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactElement {
  const large = useLargeText();
  const pictured = useRoomForPicture();
  return (
    <View style={styles.empty}>
      {pictured && <Drawing name={drawing} />}
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      <Text variant="detail" color="muted" center style={!large && styles.narrow}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
  },
  narrow: { maxWidth: 280 },
  actions: { gap: space.sm, maxWidth: '100%', marginTop: space.md },
});
