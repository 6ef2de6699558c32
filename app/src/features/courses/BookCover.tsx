import type { CourseColor } from '@sqo/domain/courses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

/** An exercise book in the course's colour. */
export function BookCover({ color }: { color: CourseColor }): ReactElement {
  const cover = useTheme().courseColors[color];
  return (
    <View aria-hidden>
      <Svg width={44} height={52}>
        <Rect width={40} height={52} rx={4} fill={cover} />
        <Path d="M4 0h2v52H4a4 4 0 0 1-4-4V4a4 4 0 0 1 4-4Z" fill="#000000" fillOpacity={0.2} />
        <Rect x={12} y={10} width={22} height={14} rx={2} fill="#FFFFFF" />
        <Path d="M16 15h14M16 19h9" stroke={cover} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
