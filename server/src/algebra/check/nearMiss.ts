import { gapOf } from '@sqo/domain/answers/conditions';
import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import type { Expr } from '@sqo/domain/answers/parse';
import { isReal, isZero, value, type Value } from '@sqo/domain/answers/values';
import { landmarksOf } from '../verify/landmarks';
import { holdsAt, variety, type Fact } from './facts';

const OPEN = '?';
const MAX_NUMBERS = 16;
const ENOUGH_POINTS = 4;
const EXPONENTS = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((exponent) => value(exponent));

/**
 * Whether changing one number would make the equation hold at all these points. A new premise is
 * all but never so close to a consequence of the old ones, so this is a slip.
 */
export function isNearMiss(fact: Fact, points: Point[]): boolean {
  const missed = points.filter((point) => !holdsAt(fact, point));
  const areEnough = (some: Point[]): boolean => variety(some, fact.letters) >= ENOUGH_POINTS;
  const mends = (gap: Expr, number: Value): boolean => {
    const fits = (point: Point): boolean => {
      const rest = evaluate(gap, { ...point, [OPEN]: number });
      return rest !== null && isZero(rest);
    };
    // A square root has only one branch of the curve.
    return fact.math.includes('sqrt') ? areEnough(missed.filter(fits)) : points.every(fits);
  };
  return (
    areEnough(missed) &&
    withOneNumberOpen(gapOf(fact))
      .slice(0, MAX_NUMBERS)
      .some((gap) => numbersToTry(gap, missed).some((number) => mends(gap, number)))
  );
}

/** Whether two equations are written alike but for one number. */
export function differInOneNumber(a: Fact, b: Fact): boolean {
  const [first = [], second = []] = [a, b].map(({ math }) =>
    math.replace(/[ {}]/g, '').split(/([\d.]+)/),
  );
  const changed = first.flatMap((part, at) => (part === second[at] ? [] : at));
  return first.length === second.length && changed.length === 1 && (changed[0] ?? 0) % 2 === 1;
}

function numbersToTry(gap: Expr, points: Point[]): Value[] {
  if (hasOpenExponent(gap)) return EXPONENTS;
  // A zero that wipes out a term makes any equation fit, but one side may well be zero.
  const isWholeSide = typeof gap === 'object' && gap.includes(OPEN);
  return points
    .slice(0, 2)
    .flatMap((point) => landmarksOf(gap, OPEN, point))
    .filter((number) => isReal(number) && (isWholeSide || !isZero(number)));
}

function hasOpenExponent(expr: Expr): boolean {
  if (typeof expr !== 'object') return false;
  return (expr[0] === 'Power' && expr[2] === OPEN) || expr.some(hasOpenExponent);
}

function withOneNumberOpen(expr: Expr): Expr[] {
  if (typeof expr !== 'object') return typeof expr === 'number' ? [OPEN] : [];
  const [head, ...operands] = expr;
  return operands.flatMap((operand, at) =>
    withOneNumberOpen(operand)
      .slice(0, MAX_NUMBERS)
      .map((open): Expr => [head, ...operands.with(at, open)]),
  );
}
