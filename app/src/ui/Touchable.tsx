import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TARGET, useTheme } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  /** How a press shows: `tint` for what has no fill of its own, `fade` for what has. */
  feedback?: 'tint' | 'fade';
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ feedback = 'tint', style, ...props }: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const whenPressed = feedback === 'fade' ? styles.faded : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && whenPressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  faded: { opacity: 0.7 },
});
