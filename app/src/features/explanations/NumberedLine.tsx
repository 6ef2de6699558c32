import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { radius, space, tones, useTheme, type Tone } from '../../ui/theme';

interface NumberedLineProps {
  noun: 'Step' | 'Line';
  number: number;
  tone: Tone;
  children: ReactNode;
}

/** One line of a solution, with its number in the margin or, in large text, above it. */
export function NumberedLine({ noun, number, tone, children }: NumberedLineProps): ReactElement {
  const { colors } = useTheme();
  const large = useLargeText();
  const { ink, wash } = tones[tone];
  const name = `${noun} ${number}`;
  return (
    <Row role="listitem" aria-label={name} stacks align="stretch" gap={large ? 'xs' : 'md'}>
      {large ? (
        <Text variant="label" color={ink}>
          {name}
        </Text>
      ) : (
        <View style={styles.margin}>
          <View style={[styles.number, { backgroundColor: colors[wash] }]}>
            <Text variant="caption" color={ink} strong center>
              {number}
            </Text>
          </View>
          <View style={[styles.rule, { backgroundColor: colors.line }]} />
        </View>
      )}
      <Stack gap="sm" style={[styles.content, !large && styles.beside]}>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  margin: { alignItems: 'center' },
  number: { minWidth: 26, padding: space.xs, borderRadius: radius.control },
  rule: { flexGrow: 1, width: 1, marginVertical: space.xs },
  content: { paddingBottom: space.edge },
  beside: { flex: 1 },
});
