import type { FormulaPiece } from '@sqo/domain/formulas';

/** In em. TeX leaves 4/18 before an operator, and more before a relation. */
const OPERATOR_GAP = 4.5 / 18;

type BreakRule = (piece: FormulaPiece) => boolean;

/** Best first: before a relation, before an operator outside brackets, and then anywhere. */
const BREAKS: BreakRule[] = [
  (piece) => !piece.inBrackets && piece.gapBefore > OPERATOR_GAP,
  (piece) => !piece.inBrackets,
  () => true,
];

/** In em, without the gap before the first. */
export function widthOf(pieces: FormulaPiece[]): number {
  return pieces.reduce((sum, piece, index) => sum + piece.width + (index && piece.gapBefore), 0);
}

/** In em, on a line that it begins. */
export function roomFor(phrase: FormulaPiece[]): number {
  return widthOf(phrase) + (phrase[0]?.gapBefore ?? 0);
}

/** The runs of pieces that stay on one line. A poorer break is used only to fit `room`, in em. */
export function phrasesOf(
  pieces: FormulaPiece[],
  room = Infinity,
  [breaksBefore, ...poorer] = BREAKS,
): FormulaPiece[][] {
  if (!breaksBefore) return [pieces];
  const phrases: FormulaPiece[][] = [];
  for (const piece of pieces) {
    const last = phrases.at(-1);
    if (last && !breaksBefore(piece)) last.push(piece);
    else phrases.push([piece]);
  }
  return phrases.flatMap((phrase) =>
    roomFor(phrase) <= room ? [phrase] : phrasesOf(phrase, room, poorer),
  );
}
