import { withCommas } from '@sqo/domain/fields';
import type { Standing } from '@sqo/domain/schedule';
import type { Outcome } from '@sqo/domain/study';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { radius, space, useTheme, type ColorName } from '../../ui/theme';
import { OUTCOME_LABELS } from './labels';

/** The less help, the more ink, so that the bar reads without its colours too. */
const BANDS: readonly { outcome: Outcome | null; color: ColorName; opacity: number }[] = [
  { outcome: 'unaided', color: 'accent', opacity: 1 },
  { outcome: 'hint', color: 'accent', opacity: 0.68 },
  { outcome: 'steps', color: 'accent', opacity: 0.4 },
  { outcome: 'unsolved', color: 'dangerWash', opacity: 1 },
  { outcome: null, color: 'ground', opacity: 1 },
];

interface Band {
  label: string;
  count: number;
  look: ViewStyle;
}

interface ChartProps {
  standings: readonly Standing[];
}

function useBands(standings: readonly Standing[]): Band[] {
  const { colors } = useTheme();
  return BANDS.map(({ outcome, color, opacity }) => {
    const count = standings.filter(({ latest }) => latest === outcome).length;
    const name = outcome ? OUTCOME_LABELS[outcome].toLowerCase() : 'not reviewed';
    const look = {
      opacity,
      backgroundColor: colors[color],
      borderWidth: color === 'accent' ? 0 : 1,
      borderColor: outcome ? colors.danger : colors.outline,
    };
    return { label: `${withCommas(count)} ${name}`, count, look };
  }).filter(({ count }) => count > 0);
}

/** Questions by the help that their latest review needed, as one bar. */
export function ProgressBar({ standings }: ChartProps): ReactElement {
  const bands = useBands(standings);
  const spoken = `Progress: ${bands.map(({ label }) => label).join(', ')}`;
  return (
    <View accessible role="img" aria-label={spoken} style={styles.bar}>
      {bands.map(({ label, count, look }) => (
        <View key={label} style={[styles.cell, look, { flexGrow: count }]} />
      ))}
    </View>
  );
}

/** The bar, with its figures in words. */
export function ProgressChart({ standings }: ChartProps): ReactElement {
  const bands = useBands(standings);
  const unaided = standings.filter(({ latest }) => latest === 'unaided').length;
  return (
    <Stack gap="sm">
      <Text variant="label">
        {`${withCommas(unaided)} of ${withCommas(standings.length)} solved unaided`}
      </Text>
      <ProgressBar standings={standings} />
      <View aria-hidden style={styles.legend}>
        {bands.map(({ label, look }) => (
          <Row key={label}>
            <View style={[styles.cell, look]} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, marginVertical: space.xs },
  cell: { width: 10, height: 10, borderRadius: radius.cell },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs },
});
