import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import type { Expr } from '@sqo/domain/answers/parse';
import { isZero, value } from '@sqo/domain/answers/values';

const MAX_ROUNDS = 40;
const SETTLING_ROUNDS = 2;
const PRECISION = 1e-9;

function dot(a: number[], b: number[]): number {
  return a.reduce((total, x, at) => total + x * (b[at] ?? 0), 0);
}

function moved(from: number[], along: number[], by: number): number[] {
  return from.map((x, at) => x + by * (along[at] ?? 0));
}

/**
 * Walks from a point to a nearby real one where every gap is zero, by Newton's method. The result
 * is only a candidate: a system with no solution ends somewhere too.
 */
export function nearestSolution(gaps: Expr[], letters: string[], start: Point): Point | null {
  const pointAt = (place: number[], precision = 0): Point => {
    const point = { ...start };
    place.forEach((x, at) => (point[letters[at] ?? ''] = value(x, 0, precision * Math.abs(x))));
    return point;
  };
  const heights = gaps.map(
    (gap) => (at: number[]) => evaluate(gap, pointAt(at), 'real')?.re ?? NaN,
  );
  let place = letters.map((letter) => evaluate(letter, start)?.re ?? 0);
  for (let round = 0, settled = 0; settled < SETTLING_ROUNDS; round++) {
    const step = shortestStep(heights, place);
    place = moved(place, step, 1);
    if (round === MAX_ROUNDS || !place.every(Number.isFinite)) return null;
    if (Math.hypot(...step) < PRECISION * (1 + Math.hypot(...place))) settled++;
  }
  // Rounding leaves a trace where the solution is zero, but a wavelength can really be that small.
  const cleaned = pointAt(
    place.map((x) => (Math.abs(x) < PRECISION ? 0 : x)),
    PRECISION,
  );
  const isSolved = gaps.map((gap) => evaluate(gap, cleaned)).every((rest) => rest && isZero(rest));
  return isSolved ? cleaned : pointAt(place, PRECISION);
}

/** Meets one linearised equation after another, each time moving so as to keep those before. */
function shortestStep(heights: ((place: number[]) => number)[], place: number[]): number[] {
  const taken: number[][] = [];
  let step = place.map(() => 0);
  for (const height of heights) {
    const slope = place.map((x, at) => {
      const nudge = 1e-4 * (1 + Math.abs(x));
      return (height(place.with(at, x + nudge)) - height(place.with(at, x - nudge))) / (2 * nudge);
    });
    const free = taken.reduce(
      (rest, way) => moved(rest, way, -dot(rest, way) / dot(way, way)),
      slope,
    );
    if (Math.hypot(...free) <= 1e-7 * Math.max(Math.hypot(...slope), 0.01)) continue;
    step = moved(step, free, -(height(place) + dot(slope, step)) / dot(slope, free));
    taken.push(free);
  }
  return step;
}
