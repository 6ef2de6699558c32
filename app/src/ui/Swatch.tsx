import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from './textScale';
import { useTheme, type CourseColorName } from './theme';

interface SwatchProps {
  /** A grey cell without one, for "No course". */
  color?: CourseColorName;
  size?: number;
}

/** A course's colour, like a filled cell of the grid. */
export function Swatch({ color, size = 12 }: SwatchProps): ReactElement {
  const { colors, courseColors } = useTheme();
  const side = size * Math.min(useTextScale(), 2);
  return (
    <View
      style={[
        { width: side, height: side, borderRadius: side / 4 },
        color
          ? { backgroundColor: courseColors[color] }
          : { backgroundColor: colors.outline, opacity: 0.45 },
      ]}
    />
  );
}
