import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { shieldSpot } from './TapShield';
import { TARGET, useTheme } from './theme';

export interface Repeating {
  /** Quick taps all count, as on a key. Otherwise a double tap is one tap. */
  repeats?: boolean;
}

interface TouchableProps extends Omit<PressableProps, 'style'>, Repeating {
  style?: ViewProps['style'];
  /** How a press shows: `tint` for what has no fill of its own, `fade` for what has. */
  feedback?: 'tint' | 'fade';
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({
  feedback = 'tint',
  repeats,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const whenPressed = feedback === 'fade' ? styles.faded : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (!repeats) shieldSpot(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && whenPressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  faded: { opacity: 0.7 },
});
