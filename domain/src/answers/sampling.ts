import { evaluate, type Point } from './evaluate';
import { lettersOf, type Expr } from './parse';
import { isZero, sameValue } from './values';

export interface Sampling {
  /** Letters stand for positive numbers, as textbooks assume under a root. */
  positive?: boolean;
  /** Letters whose value is fixed. */
  given?: Point;
}

/** Mostly small, to keep powers in range; some large, to get past the bend of `|x - 40|`. */
const SCALES = [2, 2, 1, 3, 2, 3, 0.5, 2, 12, 12, 0.2, 6, 150, 150, 40, 700];
const ENOUGH_POINTS = 3;

/** The same irregular points every time, so that a verdict never changes between runs. */
export function samplePoints(letters: readonly string[], sampling: Sampling = {}): Point[] {
  const free = letters.filter((letter) => sampling.given?.[letter] === undefined);
  let seed = 20_261;
  const random = (): number => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return SCALES.slice(0, free.length > 0 ? undefined : 1).map((scale, index) => {
    const sign = (): number => {
      if (sampling.positive || index % 2 === 0) return 1;
      return index % 4 === 1 || random() < 0.5 ? -1 : 1;
    };
    const entries = free.map((letter) => [letter, sign() * scale * (0.3 + random())] as const);
    return { ...Object.fromEntries(entries), ...sampling.given };
  });
}

/** Whether two expressions are equal wherever both are defined. Null where that can't be told. */
export function sameExpression(a: Expr, b: Expr, sampling: Sampling = {}): boolean | null {
  const points = samplePoints(lettersOf(a, b), sampling);
  for (const among of ['real', 'complex'] as const) {
    let agreements = 0;
    for (const point of points) {
      const first = evaluate(a, point, among);
      const second = first && evaluate(b, point, among);
      const same = first && second && sameValue(first, second);
      if (same === false) return false;
      if (same) agreements++;
    }
    if (agreements >= Math.min(ENOUGH_POINTS, points.length)) return true;
  }
  return null;
}

/** Whether one expression is the other times a constant that is not zero. */
export function areProportional(a: Expr, b: Expr, sampling: Sampling = {}): boolean {
  const [first, ...others] = samplePoints(lettersOf(a, b), sampling)
    .map((point) => evaluate(['Divide', a, b], point))
    .filter((ratio) => ratio !== null);
  if (!first || isZero(first) || others.length < ENOUGH_POINTS) return false;
  return others.every((ratio) => sameValue(first, ratio));
}
