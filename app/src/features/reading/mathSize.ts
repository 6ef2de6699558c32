import type { FormulaPiece } from '@sqo/domain/formulas';

/** The math face has a lower x-height than the system's. This much larger, they look alike. */
export const MATH_SCALE = 1.1;

/** How far below the middle of its line a system face has its baseline, in em. */
const BASELINE_DROP = 0.35;

export function roomBelowBaseline(lineHeight: number, fontSize: number): number {
  return lineHeight / 2 - BASELINE_DROP * fontSize;
}

/** The height of a line that holds the piece on its baseline, in the text's em. */
export function lineFor({ height, depth }: FormulaPiece, scale = MATH_SCALE): number {
  return 2 * Math.max((height - depth) * scale - BASELINE_DROP, depth * scale + BASELINE_DROP);
}
