import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
import { Stack } from './Stack';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { radius, SHADOW, space, useTheme } from './theme';

export interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  onClose: () => void;
}

interface CardProps extends DialogProps {
  actions: ReactNode;
}

/** Open for as long as it is rendered. A tap outside does not close it, so no typing is lost. */
export function Dialog(props: CardProps): ReactElement {
  return (
    <Overlay label={props.title} onClose={props.onClose} onPressOutside={() => Keyboard.dismiss()}>
      <Card {...props} />
    </Overlay>
  );
}

function Card({ title, message, children, actions }: CardProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const padding = useLargeText() ? space.xs : space.edge;
  return (
    <View style={[styles.center, { padding, marginBottom: bottom }]}>
      <View style={[styles.dialog, { backgroundColor: colors.raised, borderColor: colors.line }]}>
        <Scroller contentStyle={styles.content}>
          <Stack gap="sm">
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="detail" color="muted">
                {message}
              </Text>
            ) : null}
          </Stack>
          {children}
          <Stack gap="sm" style={styles.actions}>
            {actions}
          </Stack>
        </Scroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.panel,
    boxShadow: SHADOW,
  },
  content: { gap: space.lg, padding: space.edge, paddingBottom: space.md },
  actions: { marginTop: space.xs },
});
