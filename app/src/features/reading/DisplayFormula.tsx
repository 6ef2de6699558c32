import type { FormulaPiece, TypesetFormula } from '@sqo/domain/formulas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../ui/theme';
import { phrasesOf } from './phrases';
import { PieceDrawing } from './PieceDrawing';
import { Sideways } from './Sideways';

/** A formula that nearly fits is set smaller, down to this share, rather than scrolled. */
const LEAST_SHRINK = 0.8;
/** The height of a fraction's bar above the baseline, in em. */
const AXIS = 0.25;

interface DisplayFormulaProps {
  formula: TypesetFormula;
  em: number;
  color: string;
  room: number;
}

/** A formula on lines of its own. It wraps between its pieces, and scrolls if one is too wide. */
export function DisplayFormula({
  formula,
  em: fullEm,
  color,
  room,
}: DisplayFormulaProps): ReactElement {
  const widest = Math.max(...formula.pieces.map((piece) => piece.width + piece.gapBefore));
  const scrolls = widest * fullEm * LEAST_SHRINK > room;
  const em = scrolls ? fullEm : Math.min(fullEm, room / widest);

  function draw(piece: FormulaPiece, key: number): ReactElement {
    // In boxes that are even about the axis, centred pieces share a baseline.
    const aboveAxis = (piece.height - piece.depth - AXIS) * em;
    const half = Math.max(aboveAxis, (piece.depth + AXIS) * em);
    const box = { width: piece.width * em, height: 2 * half, marginLeft: piece.gapBefore * em };
    return (
      <View key={key} style={box}>
        <PieceDrawing piece={piece} em={em} color={color} top={half - aboveAxis} />
      </View>
    );
  }

  const lines = (
    <View
      accessible
      role="img"
      aria-label={formula.spoken}
      style={[styles.lines, scrolls ? { width: Math.ceil(widest * em) } : styles.centred]}
    >
      {phrasesOf(formula.pieces, room / em).map((phrase, index) => (
        <View key={index} style={styles.phrase}>
          {phrase.map(draw)}
        </View>
      ))}
    </View>
  );
  return scrolls ? <Sideways>{lines}</Sideways> : lines;
}

const styles = StyleSheet.create({
  lines: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: space.sm,
    paddingVertical: space.xs,
  },
  phrase: { flexDirection: 'row', alignItems: 'center' },
  centred: { justifyContent: 'center' },
});
