import { formulasOf, type Span, type Table } from '@sqo/domain/reading/blocks';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../ui/textScale';
import { space, typeScale, useTheme } from '../../ui/theme';
import { MATH_SCALE } from './mathSize';
import { Passage } from './Passage';
import { Sideways } from './Sideways';
import { type Typeset, useFormulas } from './useFormulas';

/** In em. Text cannot be measured before it is drawn, so a column's width is a generous guess. */
const LETTER_WIDTH = 0.66;
const WRAP_WIDTH = 12;
const WIDE_LETTER = /[\u2e80-\ud7ff]|[mwMW%]/g;

const ALIGN = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export function ReadingTable({ table }: { table: Table }): ReactElement {
  const { colors } = useTheme();
  const em = typeScale.detail.fontSize * useTextScale('detail');
  const typeset = useFormulas(useMemo(() => formulasOf([table]), [table]));
  const columns = table.align.map((side, column) => ({
    width:
      Math.max(...table.rows.map((row) => widthOf(row[column] ?? [], typeset))) * em + 2 * space.sm,
    alignItems: ALIGN[side],
  }));

  return (
    <Sideways contentStyle={styles.table}>
      {table.rows.map((row, index) => (
        <View
          key={index}
          style={[styles.row, { borderColor: index ? colors.line : colors.outline }]}
        >
          {row.map((cell, column) => (
            <View key={column} style={[styles.cell, columns[column]]}>
              <Passage spans={cell} variant="detail" />
            </View>
          ))}
        </View>
      ))}
    </Sideways>
  );
}

function widthOf(cell: readonly Span[], typeset: Typeset): number {
  const pieces = cell
    .flatMap((span) => (span.kind === 'math' && typeset(span)?.pieces) || [])
    .map((piece) => (piece.width + piece.gapBefore) * MATH_SCALE);
  const letters = cell
    .map((span) => (span.kind === 'text' ? span.text : typeset(span) ? '' : span.source))
    .join('')
    .replace(WIDE_LETTER, '..');
  const oneLine = pieces.reduce((sum, width) => sum + width, letters.length * LETTER_WIDTH);
  return Math.max(Math.min(oneLine, WRAP_WIDTH), ...pieces) + LETTER_WIDTH / 2;
}

const styles = StyleSheet.create({
  table: { flexDirection: 'column' },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { flexGrow: 1, justifyContent: 'center', padding: space.sm },
});
