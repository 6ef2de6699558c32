import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { TARGET, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch. Its words can be tapped too. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="md" stacks>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Row>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor="#FFFFFF"
          style={styles.switch}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  switch: { ...Platform.select({ web: { height: 26 } }) },
  words: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: TARGET },
});
