import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

/** The counter appears once this share of the limit is used. */
const NEAR_LIMIT = 0.8;

export interface FieldProps extends Omit<InputProps, 'invalid'> {
  label: string;
  /** Only a screen reader gets the label, as in a composer. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Counts characters against this limit. It cuts nothing off, so pasted text is never lost. */
  limit?: number;
  /** Hides what is typed, with a button that reveals it. */
  secret?: boolean;
  /** Right below the box: suggestions, or math keys. */
  strip?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  limit,
  secret,
  strip,
  ...input
}: FieldProps): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const length = input.value?.length ?? 0;
  const secrecy: InputProps = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? EyeOff : Eye}
        label={revealed ? 'Hide characters' : 'Show characters'}
        color="muted"
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...(secret && secrecy)}
        {...input}
      />
      {strip}
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
      {limit !== undefined && length >= limit * NEAR_LIMIT && (
        <Text variant="caption" color={length > limit ? 'danger' : 'muted'} style={styles.counter}>
          {length} of {limit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  counter: { textAlign: 'right' },
});
