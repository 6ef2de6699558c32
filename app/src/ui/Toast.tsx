import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './Text';
import { MaxTextScale } from './textScale';
import { radius, space, useTheme } from './theme';

const SHOWN_MS = 3000;
const ABOVE_BARS = 92;

const useToast = create<{ message?: string }>(() => ({}));

/** Confirms in passing that something worked. A failure needs a place where it stays. */
export function toast(message: string): void {
  useToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Where toasts appear. The app renders it once, over its screens. */
export function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const current = useToast();
  useEffect(() => {
    if (current.message === undefined) return;
    const timer = setTimeout(() => useToast.setState({ message: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);
  if (current.message === undefined) return null;
  return (
    <View style={[styles.place, { bottom: bottom + ABOVE_BARS }]}>
      <View role="status" style={[styles.toast, { backgroundColor: colors.ink }]}>
        <MaxTextScale value={2}>
          <Text variant="label" color="ground" center>
            {current.message}
          </Text>
        </MaxTextScale>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.edge,
    right: space.edge,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
