import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { usePanelPadding } from '../../ui/Panel';
import { useTheme } from '../../ui/theme';

const NOTCH = 8;

/** The line across a panel where a ticket tears. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ marginHorizontal: -usePanelPadding(), marginVertical: -NOTCH / 2 }}>
      <Svg width="100%" height={2 * NOTCH}>
        <Line x2="100%" y1={NOTCH} y2={NOTCH} stroke={colors.outline} strokeDasharray="3 5" />
        <Circle cy={NOTCH} r={NOTCH} fill={colors.ground} />
        <Circle cx="100%" cy={NOTCH} r={NOTCH} fill={colors.ground} />
      </Svg>
    </View>
  );
}
