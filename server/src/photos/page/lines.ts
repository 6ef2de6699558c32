import type { Size } from '../pixels';
import { type Blob, longSide } from './blobs';
import { quantile, sample } from './filters';
import { A_SENTENCE } from './glyphs';

export interface Lines {
  /** Whether the glyphs plainly run in lines, unlike a figure's labels or a picture's details. */
  inLines: boolean;
  sideways: boolean;
  /** How far the lines are turned clockwise from level, or from plumb if sideways, in radians. */
  tilt: number;
}

type Scorer = (angle: number) => number;

const DEGREE = Math.PI / 180;
const NO_LINES = { inLines: false, sideways: false, tilt: 0 };

/** Scores a direction by how sharply the ink, seen along it, bunches into lines. */
function lineScorer(points: number[], picture: Size): Scorer {
  const xs = Float32Array.from(points, (point) => point % picture.width);
  const ys = Float32Array.from(points, (point) => Math.floor(point / picture.width));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const reach = Math.max(...xs) - left + Math.max(...ys) - top + 2;
  const rows = new Int32Array(2 * reach + 2);
  return (angle) => {
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    rows.fill(0);
    for (let i = 0; i < xs.length; i++) {
      const row = Math.floor(
        reach + 0.5 + ((ys[i] ?? 0) - top) * cos - ((xs[i] ?? 0) - left) * sin,
      );
      rows[row] = (rows[row] ?? 0) + 1;
    }
    let score = 0;
    for (let row = 2; row < rows.length; row++) {
      const ink = (rows[row - 2] ?? 0) + 2 * (rows[row - 1] ?? 0) + (rows[row] ?? 0);
      score += ink * ink;
    }
    return score;
  };
}

/** Scores each square by itself, so that labels far apart don't line up by chance. */
function nearbyLineScorer(points: number[], picture: Size, side: number): Scorer {
  const squares: number[][] = [];
  const columns = Math.ceil(picture.width / side);
  for (const point of points) {
    const row = Math.floor(point / picture.width / side);
    (squares[row * columns + Math.floor((point % picture.width) / side)] ??= []).push(point);
  }
  const scorers = squares.map((square) => lineScorer(square, picture));
  return (angle) => scorers.reduce((sum, score) => sum + score(angle), 0);
}

function bestAround(centre: number, step: number, steps: number, score: Scorer): number {
  const angles = Array.from({ length: 2 * steps + 1 }, (_, i) => centre + (i - steps) * step);
  const scores = angles.map(score);
  return angles[scores.indexOf(Math.max(...scores))] ?? centre;
}

export function linesOf(glyphs: Blob[], picture: Size): Lines {
  if (glyphs.length < A_SENTENCE / 3) return NO_LINES;
  const points = sample(glyphs, 2000).flatMap((glyph) =>
    sample(glyph.points, Math.ceil(4000 / glyphs.length)),
  );
  const nearby = nearbyLineScorer(points, picture, 20 * quantile(glyphs.map(longSide), 0.5));
  const roughly = bestAround(46 * DEGREE, 2 * DEGREE, 45, nearby);
  const angle = bestAround(roughly, DEGREE / 8, 12, lineScorer(points, picture));

  // A few glyphs, as in x² + y³, can line up along a slant by chance.
  const needed = glyphs.length < A_SENTENCE ? 2.2 : 1.7;
  const askew = Math.max(nearby(angle - 15 * DEGREE), nearby(angle + 15 * DEGREE));
  if (nearby(angle) < needed * askew) return NO_LINES;

  const sideways = angle > 45 * DEGREE;
  const tilt = sideways ? angle - 90 * DEGREE : angle;
  return { inLines: true, sideways, tilt: Math.abs(tilt) > 0.3 * DEGREE ? tilt : 0 };
}
