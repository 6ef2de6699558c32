import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SHADOW, space, useTheme } from './theme';
import { Touchable } from './Touchable';

const SIZE = 60;

/** The room that a list leaves at its end, so that the button covers no row. */
export const PLUS_BUTTON_ROOM = SIZE + 2 * space.edge;

interface PlusButtonProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
}

/** Floats over the lower right corner of a list. Put it after the list. */
export function PlusButton({ label, onPress }: PlusButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      feedback="fade"
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Plus size={28} strokeWidth={2.4} color={colors.onAccent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.edge,
    bottom: space.edge,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    borderRadius: SIZE / 2,
    boxShadow: SHADOW,
  },
});
