import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TARGET } from './theme';

const DOUBLE_TAP_MS = 350;

const useShield = create<{ spot?: { left: number; top: number } }>(() => ({}));

/**
 * Covers the spot of a tap for a moment. The second half of a double tap would press whatever the
 * first one brought there: Explain in the place of Save, or the next row's Delete.
 */
export function shieldSpot({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
  // A press by keyboard or screen reader has no spot.
  if (!pageX && !pageY) return;
  useShield.setState({ spot: { left: pageX - TARGET / 2, top: pageY - TARGET / 2 } });
}

/** Goes last in the app, and last in each layer over it. */
export function TapShield(): ReactElement | null {
  const { spot } = useShield();

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useShield.setState({ spot: undefined }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={shieldSpot}
        style={[styles.shield, spot]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: TARGET, height: TARGET },
});
