import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { radius, space, useTheme, type ColorName } from './theme';
import { Touchable, type Repeating } from './Touchable';

interface IconButtonProps extends Repeating {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** On the accent, for a main action such as Send. */
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  filled,
  disabled,
  repeats,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const ink = filled ? 'onAccent' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={() => onPress()}
      feedback={filled ? 'fade' : 'tint'}
      style={[
        styles.button,
        filled && { backgroundColor: disabled ? colors.pressed : colors.accent },
      ]}
    >
      <Icon icon={icon} size={22} color={disabled ? 'outline' : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', padding: space.sm, borderRadius: radius.control },
});
