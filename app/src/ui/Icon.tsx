import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from './textScale';
import { useTheme, type ColorName } from './theme';

/** Import each by itself, from `lucide-react-native/icons/NAME`: the whole set is megabytes. */
export type Glyph = LucideIcon;

const MAX_SCALE = 2;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorName;
}

/** A decoration that grows with the text. Whatever holds it carries the label. */
export function Icon({ icon: Shape, size = 20, color = 'muted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return (
    <View aria-hidden>
      <Shape size={Math.round(size * scale)} color={colors[color]} />
    </View>
  );
}
