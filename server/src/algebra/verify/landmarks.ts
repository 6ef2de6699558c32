import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { lettersOf, type Expr } from '@sqo/domain/answers/parse';
import { isReal, isZero, size, value, type Value } from '@sqo/domain/answers/values';
import { asQuotient, polynomialRoots, valueAt } from './polynomials';

type Curve = (x: number) => Value | null;

const MAX_LANDMARKS = 12;
const MAX_NESTING = 3;
const SMOOTH = ['Add', 'Subtract', 'Negate', 'Multiply'];

function powers(from: number, ratio: number, count: number): number[] {
  const sizes = Array.from({ length: count }, (_, at) => from * ratio ** at);
  return sizes.flatMap((x) => [x, -x]);
}

const GRID = [0, ...powers(1e-9, 9.7, 8), ...powers(0.05, 1.17, 50), ...powers(150, 3.1, 22)];
const NEARBY = [0, ...powers(1e-9, 31, 7)];

/**
 * The values of `letter` at which the expression may be zero, change its sign or stop being
 * defined. For a quotient of polynomials these are all, complex ones too; for anything else, those
 * that a scan of the real line finds.
 */
export function landmarksOf(expr: Expr, letter: string, point: Point, nesting = 0): Value[] {
  if (nesting > MAX_NESTING || !lettersOf(expr).includes(letter)) return [];
  const quotient = asQuotient(expr, letter, point);
  if (quotient) {
    return quotient.flatMap((polynomial) =>
      polynomialRoots(polynomial).flatMap((root) =>
        withError(root, (x) => valueAt(polynomial, value(x, root.im))),
      ),
    );
  }
  const edges = innerParts(expr)
    .slice(0, MAX_LANDMARKS)
    .flatMap((part) => landmarksOf(part, letter, point, nesting + 1))
    .filter(isReal)
    .slice(0, MAX_LANDMARKS);
  const curve: Curve = (x) => evaluate(expr, { ...point, [letter]: x }, 'real');
  const grid = new Set([...GRID, ...edges.flatMap(({ re }) => NEARBY.map((step) => re + step))]);
  return [...edges, ...scan(curve, [...grid]).flatMap((x) => withError(value(x), curve))];
}

/** What stands in a denominator, under a root, in a logarithm or between bars. */
function innerParts(expr: Expr): Expr[] {
  if (typeof expr !== 'object') return [];
  const [head, ...operands] = expr;
  return SMOOTH.includes(head) ? operands.flatMap(innerParts) : operands;
}

function scan(curve: Curve, grid: number[]): number[] {
  const samples = grid.sort((a, b) => a - b).map((x) => ({ x, y: curve(x)?.re ?? NaN }));
  const searches = samples.flatMap(({ x, y }, at) => {
    const before = samples[at - 1];
    const after = samples[at + 1];
    if (!before || !after) return [];
    if (y * after.y < 0) return { x, find: () => crossing(curve, x, after.x) };
    const isDip = 1.001 * Math.abs(y) < Math.min(Math.abs(before.y), Math.abs(after.y));
    const touches = isDip && (y === 0 || before.y * y > 0);
    return touches ? { x, find: () => (y === 0 ? x : lowest(curve, before.x, after.x)) } : [];
  });
  return searches
    .sort((a, b) => Math.abs(a.x) - Math.abs(b.x))
    .slice(0, MAX_LANDMARKS)
    .flatMap(({ find }) => find());
}

function crossing(curve: Curve, from: number, to: number): number {
  const signAt = (x: number): number => Math.sign(curve(x)?.re ?? NaN);
  const start = signAt(from);
  for (let round = 0; round < 56; round++) {
    const middle = (from + to) / 2;
    if (signAt(middle) === start) from = middle;
    else to = middle;
  }
  return to;
}

/** Between two samples of one sign, a dip may touch zero or cross it twice. */
function lowest(curve: Curve, start: number, end: number): number[] {
  const side = Math.sign(curve(start)?.re ?? 1);
  const height = (x: number): number => side * (curve(x)?.re ?? NaN);
  let [from, to] = [start, end];
  for (let round = 0; round < 90; round++) {
    const third = (to - from) / 3;
    if (height(from + third) < height(to - third)) to -= third;
    else from += third;
  }
  return height(to) < 0 ? [crossing(curve, start, to), crossing(curve, to, end)] : [to];
}

/**
 * A root is known only as far as rounding lets the curve leave zero: a double one to half the
 * digits. Where it never does, as `1 + 2^x - 1` far to the left, there is no root to report.
 */
function withError(root: Value, curve: Curve): Value[] {
  const scale = size(root) || 1;
  for (let error = 1e-13 * scale; error < 0.02 * scale; error *= 4) {
    const heights = [curve(root.re - error), curve(root.re + error)];
    if (heights.some((height) => height && isZero(height))) continue;
    return [value(root.re, Math.abs(root.im) <= 2 * error ? 0 : root.im, error)];
  }
  return [];
}
