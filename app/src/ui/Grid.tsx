import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from './theme';

const CELL = 16;

interface GridProps {
  width: number;
  height: number;
  fade: 'downwards' | 'outwards';
}

/** Graph paper behind the top left corner of its parent. */
export function Grid({ width, height, fade }: GridProps): ReactElement {
  const { colors, dark } = useTheme();
  const id = useId();
  const stops = [
    <Stop key="full" offset={0.3} stopColor={colors.line} stopOpacity={dark ? 0.6 : 0.8} />,
    <Stop key="gone" offset={1} stopColor={colors.line} stopOpacity={0} />,
  ];
  const lines = [
    ...rulings(width).map((x) => `M${x} 0V${height}`),
    ...rulings(height).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width={width} height={height}>
        <Defs>
          {fade === 'downwards' ? (
            <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
              {stops}
            </LinearGradient>
          ) : (
            <RadialGradient id={id}>{stops}</RadialGradient>
          )}
        </Defs>
        <Path d={lines.join('')} fill="none" stroke={`url(#${id})`} />
      </Svg>
    </View>
  );
}

function rulings(length: number): number[] {
  return Array.from({ length: Math.floor(length / CELL) }, (_, index) => (index + 1) * CELL - 0.5);
}

const styles = StyleSheet.create({
  grid: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
