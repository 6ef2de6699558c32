import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './textScale';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface SegmentedProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  /** A `choice` sets something, and is boxed. `tabs` switch what is below, and are underlined. */
  kind?: 'choice' | 'tabs';
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  kind = 'choice',
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const { colors } = useTheme();
  const stacked = useLargeText() && options.some((option) => option.label.length > 1);
  const tabs = kind === 'tabs';
  // An underline marks nothing once the options stand in a column.
  const underlined = tabs && !stacked;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        !stacked && styles.row,
        underlined
          ? [styles.rule, { borderColor: colors.line }]
          : [styles.track, { backgroundColor: colors.surface }],
      ]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': selected }
              : { role: 'radio', 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              underlined ? styles.underlined : styles.boxed,
              { borderColor: selected ? colors.accent : 'transparent' },
              selected && !underlined && { backgroundColor: colors.accentWash },
            ]}
          >
            <Text variant="label" color={selected ? 'accent' : 'muted'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  track: { borderRadius: radius.control },
  rule: { borderBottomWidth: 1 },
  option: { flexGrow: 1, flexShrink: 1, padding: space.sm },
  boxed: { borderWidth: 1, borderRadius: radius.control },
  underlined: { borderBottomWidth: 2, marginBottom: -1 },
});
