import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { shortened } from './shortened';
import { Text } from './Text';
import { radius, space, TARGET, useTheme } from './theme';
import { Touchable, type Repeating } from './Touchable';

/** Of the choice that a `menu` shows, so that a long name leaves room for the chips beside it. */
const CHOICE_LENGTH = 24;

interface ChipProps extends Repeating {
  label: string;
  onPress: () => void;
  /** A `button` acts, a `menu` opens choices, and a `checkbox` or `radio` is itself the choice. */
  kind?: 'button' | 'menu' | 'checkbox' | 'radio';
  selected?: boolean;
  /** An `Icon` or a `Swatch`. */
  leading?: ReactNode;
  /** What a screen reader says, where the label is a symbol. */
  spoken?: string;
}

export function Chip({
  label,
  onPress,
  kind = 'button',
  selected = false,
  leading,
  spoken,
  repeats,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const checkable = kind === 'checkbox' || kind === 'radio';
  const ink = selected ? 'accent' : 'ink';
  return (
    <Touchable
      role={checkable ? kind : 'button'}
      aria-checked={checkable ? selected : undefined}
      aria-label={spoken}
      repeats={repeats}
      onPress={() => onPress()}
      feedback="fade"
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.accentWash, borderColor: colors.accent }
            : { backgroundColor: colors.ground, borderColor: colors.line },
          kind === 'button' && !selected && { backgroundColor: colors.surface },
        ]}
      >
        {leading}
        <Text variant="detail" color={ink}>
          {kind === 'menu' ? shortened(label, CHOICE_LENGTH) : label}
        </Text>
        {checkable && selected && <Icon icon={Check} size={16} color={ink} />}
        {kind === 'menu' && <Icon icon={ChevronDown} size={16} color={selected ? ink : 'muted'} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TARGET,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
