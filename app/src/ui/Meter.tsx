import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme, type Tone } from './theme';

const MAX_CELLS = 20;

interface MeterProps {
  /** What a screen reader says. Show the figure in words nearby. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
}

/** A share of a whole: cells to count where there are few, and otherwise a bar. */
export function Meter({ label, value, max, tone = 'info' }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const filled = Math.max(0, Math.min(value, max));
  const parts =
    max <= MAX_CELLS && Number.isInteger(filled)
      ? Array.from({ length: max }, (_, index) => ({ share: 1, on: index < filled }))
      : [
          { share: (100 * filled) / max, on: true },
          { share: (100 * (max - filled)) / max, on: false },
        ].filter(({ share }) => share > 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={max > 0 ? Math.round((100 * filled) / max) : 0}
      style={styles.meter}
    >
      {parts.map(({ share, on }, index) => (
        <View
          key={index}
          style={[
            styles.part,
            { flex: share, backgroundColor: colors[on ? tones[tone].ink : 'line'] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  part: { height: 10, borderRadius: radius.cell },
});
