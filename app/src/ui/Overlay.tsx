import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield } from './TapShield';
import { MaxTextScale } from './textScale';
import { useTheme } from './theme';

interface OverlayProps extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  /** Android's back button, or Escape. */
  onClose: () => void;
  onPressOutside?: () => void;
  children: ReactNode;
}

/** The dimmed layer under a dialog, a sheet or a photo. It is open for as long as it is rendered. */
export function Overlay({
  label,
  onClose,
  onPressOutside,
  children,
  visible = true,
  onDismiss,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  // It waits with its screen while a notification has opened another.
  const focused = useIsFocused();
  const [openedInFocus] = useState(focused);
  return (
    <Modal
      visible={visible && (focused || !openedInFocus)}
      onDismiss={onDismiss}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPressOutside}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onClose} style={[styles.layer, { marginTop: top }]}>
          {/* It may have been opened from a bar, whose limit does not apply here. */}
          <MaxTextScale value={Infinity}>{children}</MaxTextScale>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
