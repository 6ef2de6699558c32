import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Grid } from './Grid';
import { useLargeText } from './textScale';
import { useTheme } from './theme';

const WIDTH = 224;
const HEIGHT = 160;

const dot = (x: number, y: number, r = 3.5): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** From the back: pencil guides, washed shapes, ink lines and solid points. */
type Layers = Partial<Record<'guide' | 'shape' | 'line' | 'point', string>>;

const drawings = {
  parabola: {
    guide: 'M40 112H184m-6-4 6 4-6 4M80 144V16m-4 6 4-6 4 6',
    shape: 'M92.4 112Q112 144 131.6 112Z',
    line: 'M64 32Q112 224 160 32',
    point: dot(92.4, 112) + dot(131.6, 112),
  },
  setSquare: {
    guide: 'M40 128H192M144 32a48 48 0 0 1 40 48',
    shape: 'M64 24V128H168ZM84 72V108H120Z',
    line: 'M64 48h7M64 64h7M64 80h7M64 96h7M64 112h7',
  },
  messages: {
    guide: 'M152 64h16a8 8 0 0 1 8 8v40a8 8 0 0 1-8 8v14l-16-14h-40a8 8 0 0 1-8-8v-12',
    shape:
      'M56 32h80a8 8 0 0 1 8 8v44a8 8 0 0 1-8 8H80l-18 16V92h-6a8 8 0 0 1-8-8V40a8 8 0 0 1 8-8Z',
    line: 'M66 54l14 16m0-16L66 70M90 58h14M90 66h14M114 56a7 7 0 1 1 10 6q-3 1.5-3 4',
    point: dot(121, 73, 1.6),
  },
  calculator: {
    guide:
      'M158 46a14 14 0 0 1 0 20M168 38a26 26 0 0 1 0 36M66 46a14 14 0 0 0 0 20M56 38a26 26 0 0 0 0 36',
    shape:
      'M88 24h48a8 8 0 0 1 8 8v96a8 8 0 0 1-8 8H88a8 8 0 0 1-8-8V32a8 8 0 0 1 8-8ZM90 36V72h44V36Z',
    line: 'M96 58q8-22 16-4t16-4',
    point: [88, 104, 120].flatMap((y) => [96, 112, 128].map((x) => dot(x, y, 3))).join(''),
  },
  ticket: {
    shape:
      'M56 48H168a8 8 0 0 1 8 8V70a10 10 0 0 0 0 20v14a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8V90a10 10 0 0 0 0-20V56a8 8 0 0 1 8-8Z',
    line: 'M144 57v5m0 9v5m0 8v5m0 9v5M88 80h24M100 68v24',
  },
  pencil: {
    guide: 'M40 128H184',
    shape: 'M112 120l6-26 54-54a6 6 0 0 1 8 0l12 12a6 6 0 0 1 0 8l-54 54Z',
    line: 'M118 94l20 20M164 48l20 20M44 116c10-28 22-28 18-8s10 10 16 0 8 14 22 12',
  },
  magnifier: {
    guide: 'M40 48H64M40 72H60M40 96H64M160 48h24M160 72h24',
    shape: dot(108, 72, 36),
    line: 'M134 98l32 32M98 62l20 20m0-20L98 82',
  },
  tick: {
    guide: 'M40 80H60M164 80h20M112 16V28M112 132v12',
    shape: dot(112, 80, 42),
    line: 'M93 81l13 13 26-28',
  },
  gap: {
    guide: 'M40 80H184M112 20v8m0 8v8m0 8v8m0 8v8m0 8v8m0 8v8m0 8v8m0 8v8',
    line: 'M48 88Q104 88 104 140M120 20Q120 72 176 72',
  },
} satisfies Record<string, Layers>;
export type DrawingName = keyof typeof drawings;

/** On a short screen or in large text, a picture would push the words out of sight. */
export function useRoomForPicture(): boolean {
  const { height } = useWindowDimensions();
  return !useLargeText() && height >= 4 * HEIGHT;
}

/** A line drawing on a patch of graph paper. */
export function Drawing({ name }: { name: DrawingName }): ReactElement {
  const { colors } = useTheme();
  const { guide, shape, line, point }: Layers = drawings[name];
  return (
    <View aria-hidden style={{ width: WIDTH, height: HEIGHT }}>
      <Grid width={WIDTH} height={HEIGHT} fade="outwards" />
      <View>
        <Svg width={WIDTH} height={HEIGHT}>
          <G
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            {guide && <Path d={guide} stroke={colors.outline} strokeWidth={1.5} />}
            {shape && <Path d={shape} fill={colors.accentWash} fillRule="evenodd" />}
            {line && <Path d={line} />}
            {point && <Path d={point} fill={colors.accent} stroke="none" />}
          </G>
        </Svg>
      </View>
    </View>
  );
}
