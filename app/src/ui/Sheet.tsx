import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { BAR_TEXT_SCALE, MaxTextScale } from './textScale';
import { radius, space, useTheme } from './theme';

/** Closes the sheet, and then acts. */
type CloseThen = (act: () => void) => void;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode | ((closeThen: CloseThen) => ReactNode);
}

/** Stands on the bottom edge, for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [afterDismiss, setAfterDismiss] = useState<() => void>();

  const closeThen: CloseThen = (act) => {
    const finish = (): void => {
      onClose();
      act();
    };
    // iOS presents no dialog or picker while another is still on its way out.
    if (Platform.OS === 'ios') setAfterDismiss(() => finish);
    else finish();
  };

  return (
    <Overlay
      label={title}
      visible={!afterDismiss}
      onDismiss={afterDismiss}
      onClose={onClose}
      onPressOutside={onClose}
    >
      <View style={styles.bottom}>
        <View style={[styles.sheet, { backgroundColor: colors.raised, paddingBottom: bottom }]}>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <View style={styles.header}>
              <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
            </View>
          </MaxTextScale>
          <Scroller contentStyle={styles.content}>
            {typeof children === 'function' ? children(closeThen) : children}
          </Scroller>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bottom: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: space.xxl,
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.edge,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: {
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
});
