import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { radius, space, useTheme, type ColorName } from './theme';
import { Touchable, type Repeating } from './Touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

const looks: Record<Variant, { ink: ColorName; fill?: ColorName }> = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentWash' },
  quiet: { ink: 'accent' },
  danger: { ink: 'danger', fill: 'dangerWash' },
};

interface ButtonProps extends Repeating {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: Glyph;
  /** Lighter words after the label, such as "9 of 10 left". */
  detail?: string;
  busy?: boolean;
  /** A string is the reason, such as "Offline", and takes the place of `detail`. */
  disabled?: boolean | string;
  /** Takes its share of a `Row`. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  detail,
  busy = false,
  disabled = false,
  grow,
  repeats,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const { fill } = looks[variant];
  const ink = disabled ? 'muted' : looks[variant].ink;
  const note = disabled && disabled !== true ? disabled : detail;
  return (
    <Touchable
      aria-label={note ? `${label}, ${note}` : label}
      aria-busy={busy}
      disabled={busy || Boolean(disabled)}
      repeats={repeats}
      onPress={() => onPress()}
      feedback={fill ? 'fade' : 'tint'}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[disabled ? 'pressed' : fill] }],
        large && styles.narrow,
        grow && styles.grow,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && !large && icon && <Icon icon={icon} color={ink} />}
      <Text variant={fill ? 'body' : 'label'} color={ink} strong center>
        {label}
      </Text>
      {note ? (
        <Text variant="detail" color={ink} center>
          {note}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  filled: { paddingHorizontal: space.lg, paddingVertical: space.md },
  narrow: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
});
