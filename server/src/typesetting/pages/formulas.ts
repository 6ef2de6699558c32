import { Path2D } from '@napi-rs/canvas';
import { type Formula, UNITS_PER_EM } from '@sqo/domain/formulas';
import { createEngine, type OutlinedPiece } from '@sqo/typeset/engine';
import { STROKE_WIDTH } from '@sqo/typeset/outline';
import { blank, type Box, type Frame, row, slices } from './boxes';
import { fontOf } from './fonts';

/** At this much larger, the math face looks the size of the text's. */
const MATH_SCALE = 1.15;
/** A formula that nearly fits is set smaller, down to this share, rather than broken. */
const LEAST_SHRINK = 0.8;
/** A formula within this share of a line is never broken. */
const SHORT = 0.6;
/** Pixels to the em, below which math cannot be read. */
const SMALLEST_EM = 11;
/** In outline units: hairlines would fade on so coarse a screen. */
const THICKENING = 12;
const CLEARANCE = 2;

const engine = createEngine();

export interface FormulaPart {
  box: Box;
  gapAfter: number;
}

/**
 * The parts between which a line may break, none wider than the frame. What is too wide is broken
 * inside, then set smaller, and at last cut into strips. Null where the TeX is invalid.
 */
export function formulaParts(formula: Formula, frame: Frame): FormulaPart[] | null {
  const fullEm = frame.fontSize * MATH_SCALE;
  const whole = engine(formula);
  if (!whole) return null;

  const emToFit = (pieces: OutlinedPiece[]): number =>
    Math.min(fullEm, ...pieces.map((piece) => frame.width / piece.width));
  const shrunkEm = fullEm * LEAST_SHRINK;
  const { pieces } =
    (emToFit(whole.pieces) < shrunkEm && engine(formula, frame.width / shrunkEm)) || whole;
  const lineEm =
    frame.width / pieces.reduce((sum, piece) => sum + piece.gapBefore + piece.width, 0);
  const onOneLine = formula.display && lineEm >= shrunkEm;
  const em = Math.max(SMALLEST_EM, onOneLine ? Math.min(fullEm, lineEm) : emToFit(pieces));

  const parts = pieces.flatMap((piece, index) =>
    slices(pieceBox(piece, em), 'width', frame.width).map((box) => ({
      box,
      gapAfter: (pieces[index + 1]?.gapBefore ?? 0) * em,
      looseness: loosenessBefore(pieces[index + 1]),
    })),
  );
  return heldTogether(parts, onOneLine ? frame.width : SHORT * frame.width, frame);
}

/** A written space, such as \quad, leaves no gap: the piece after it begins blank. */
function loosenessBefore(piece: OutlinedPiece | undefined): number {
  if (!piece) return 0;
  if (piece.gapBefore) return piece.gapBefore;
  const [left] = new Path2D(piece.outline.glyphs).getBounds();
  return left > UNITS_PER_EM / 2 ? Infinity : 0;
}

/** Breaks what is wider than `room` where it is loosest: at a space, else at `=`, else at `+`. */
function heldTogether(
  parts: (FormulaPart & { looseness: number })[],
  room: number,
  frame: Frame,
): FormulaPart[] {
  const box = row(parts.flatMap((part) => [part.box, blank(part.gapAfter)]).slice(0, -1));
  if (box.width <= room + 0.5 || parts.length < 2) {
    return [{ box, gapAfter: parts.at(-1)?.gapAfter ?? 0 }];
  }
  const looseness = parts.slice(0, -1).map((part) => part.looseness);
  const loosest = Math.max(...looseness);
  const starts = [0, ...looseness.flatMap((gap, index) => (gap === loosest ? [index + 1] : []))];
  return starts.flatMap((start, index) =>
    heldTogether(parts.slice(start, starts[index + 1]), frame.width, frame),
  );
}

function pieceBox({ outline, width, height, depth }: OutlinedPiece, em: number): Box {
  const baseline = (height - depth) * em + CLEARANCE;
  const scale = em / UNITS_PER_EM;
  return {
    width: width * em,
    height: height * em + 2 * CLEARANCE,
    baseline,
    draw(canvas, x, y) {
      canvas.save();
      canvas.translate(x, y + baseline);
      for (const label of outline.labels) {
        canvas.font = fontOf(label, label.size * scale);
        const spare = Math.max(0, label.width * scale - canvas.measureText(label.text).width);
        canvas.fillText(
          label.text,
          label.x * scale + spare / 2,
          label.y * scale,
          label.width * scale,
        );
      }
      canvas.scale(scale, scale);
      canvas.lineWidth = THICKENING;
      for (const path of [new Path2D(outline.glyphs), new Path2D(outline.bars)]) {
        canvas.fill(path);
        canvas.stroke(path);
      }
      canvas.lineWidth = STROKE_WIDTH + THICKENING;
      canvas.stroke(new Path2D(outline.strokes));
      canvas.restore();
    },
  };
}
