import type { TypesetFormula } from '@sqo/domain/formulas';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { phrasesOf, widthOf } from './phrases';
import { PieceDrawing } from './PieceDrawing';

/** iOS stands an inline view this far above the foot of its line, and not on the baseline. */
const IOS_INLINE_FOOT = 3;
/** In points. A formula within this width is never broken. */
const SHORT = 150;

interface InlineFormulaProps {
  formula: TypesetFormula;
  em: number;
  color: string;
  room: number;
  /** From the sentence's baseline to the foot of its line. */
  roomBelow: number;
}

/**
 * Goes inside a Text, which may break its line between the boxes. Each box stands on the baseline,
 * and its drawing hangs below.
 */
export function InlineFormula({
  formula: { pieces, spoken },
  em,
  color,
  room,
  roomBelow,
}: InlineFormulaProps): ReactElement[] {
  const top = Platform.OS === 'ios' ? IOS_INLINE_FOOT - roomBelow : 0;
  // A phone reads the label of the whole sentence instead.
  const label = Platform.OS === 'web' && spoken && ({ role: 'img', 'aria-label': spoken } as const);

  const boxes =
    widthOf(pieces) * em <= Math.min(SHORT, room) ? [pieces] : phrasesOf(pieces, room / em);

  return boxes.map((box, index) => {
    const width = (widthOf(box) + (boxes[index + 1]?.[0]?.gapBefore ?? 0)) * em;
    const height = Math.max(...box.map((piece) => piece.height - piece.depth)) * em;
    return (
      <View
        key={index}
        style={{ width, height }}
        {...(label && !index ? label : { 'aria-hidden': true })}
      >
        {box.map((piece, place) => (
          <PieceDrawing
            key={place}
            piece={piece}
            em={em}
            color={color}
            left={(widthOf(box.slice(0, place + 1)) - piece.width) * em}
            top={top + height - (piece.height - piece.depth) * em}
          />
        ))}
      </View>
    );
  });
}
