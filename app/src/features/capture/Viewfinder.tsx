import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { Grid } from '../../ui/Grid';
import { useTheme } from '../../ui/theme';

const SIZE = { width: 272, height: 208 };

/** An exercise on graph paper, framed by a camera's corners. */
export function Viewfinder(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={SIZE}>
      <Grid {...SIZE} fade="outwards" />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...SIZE}>
          <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
            <Path
              d="M64 32H192M64 44H160M64 164H208M64 176H144"
              stroke={colors.outline}
              strokeWidth={1.5}
            />
            <Rect
              x={40}
              y={72}
              width={192}
              height={64}
              rx={4}
              fill={colors.accentWash}
              stroke="none"
            />
            <Path
              d="M32 84V72a8 8 0 0 1 8-8H52M220 64h12a8 8 0 0 1 8 8V84M240 124v12a8 8 0 0 1-8 8H220M52 144H40a8 8 0 0 1-8-8V124"
              strokeWidth={3}
            />
            <Path
              d="M68 98l16 18m0-18-16 18M90 90a4 4 0 1 1 7 3l-7 6h9M108 106h16m-8-8v16M134 96l6-4v24M156 102h16m-16 8h16M185 99a8 8 0 1 1 16 0a8 8 0 1 1-16 0m16 0q1 17-13 17"
              strokeWidth={2.5}
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}
