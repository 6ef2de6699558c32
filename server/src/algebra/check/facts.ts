import { gapOf, holds, type Relation } from '@sqo/domain/answers/conditions';
import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { lettersOf, type Expr } from '@sqo/domain/answers/parse';
import { samplePoints } from '@sqo/domain/answers/sampling';
import { isReal, isZero } from '@sqo/domain/answers/values';
import { landmarksOf } from '../verify/landmarks';
import { asQuotient } from '../verify/polynomials';
import { solutionsOf } from '../verify/solutions';
import { nearestSolution } from '../verify/systems';
import type { Setting } from './arithmetic';
import type { Side } from './sides';
import type { Role } from './wording';

/** An equality as a step presents it. */
export interface Claim extends Setting {
  left: Side;
  right: Side;
  role: Role;
}

/** An equation with letters that the question or a step has stated. */
export interface Fact extends Relation {
  letters: string[];
  /** As written, for messages. */
  math: string;
  /** It is approximate, partly read, periodic or in units that may change, so no later line is held to it. */
  isLoose: boolean;
}

const MAX_FACTS = 8;
const MAX_LETTERS = 10;
const MAX_NUMBERS = 16;

export function factOf(claim: Claim): Fact | null {
  const [[left], [right]] = [claim.left.readings, claim.right.readings];
  if (left === undefined || right === undefined) return null;
  const relation: Relation = { left, sign: '=', right };
  const letters = lettersOf(left, right);
  const math = `${claim.left.math} = ${claim.right.math}`;
  const mayChange = isAssignment(relation) && claim.right.units.length > 0;
  const isLoose =
    claim.isApproximate ||
    claim.left.isFragment ||
    claim.right.isFragment ||
    mayChange ||
    /sin|cos|tan|cot|sec|csc|floor|ceil|\bi\b|\di|%/.test(math);
  return letters.length > 0 ? { ...relation, letters, math, isLoose } : null;
}

/** Null for anything but a polynomial equation in one letter. */
export function degreeOf(fact: Fact): number | null {
  const [letter = '', ...others] = fact.letters;
  const [above, below] = (others.length === 0 && asQuotient(gapOf(fact), letter, {})) || [];
  return above && below?.length === 1 ? above.length - 1 : null;
}

/** `x = 3`, with nothing left to solve. */
export function isAssignment({ left, right }: Relation): boolean {
  const assigns = (letter: Expr, amount: Expr): boolean =>
    typeof letter === 'string' && lettersOf(amount).length === 0;
  return assigns(left, right) || assigns(right, left);
}

export function sharesLetter(fact: Fact, letters: readonly string[]): boolean {
  return fact.letters.some((letter) => letters.includes(letter));
}

export function holdsAt(fact: Fact, point: Point): boolean {
  return holds([[fact]], point, 'real') === true;
}

/** The latest facts that bear on these letters, directly or through other letters. */
export function bearingOn(letters: string[], facts: Fact[]): Fact[] {
  const found = facts.filter((fact) => sharesLetter(fact, letters)).slice(-MAX_FACTS);
  const wider = [...new Set([...letters, ...found.flatMap((fact) => fact.letters)])];
  return wider.length > letters.length ? bearingOn(wider, facts) : found;
}

/** Some real points at which all the facts hold, with a value for each of `letters` too. */
export function pointsWhere(facts: Fact[], letters: string[], tries = 6): Point[] {
  const gaps = facts.map(gapOf);
  const bound = lettersOf(...gaps);
  if (bound.length > MAX_LETTERS) return [];
  const starts = samplePoints([...new Set([...bound, ...letters])]);
  if (bound.length === 1) {
    const roots = solutionsOf([facts], {}, 'real').slice(0, starts.length);
    const spread = starts.slice(0, roots.length && Math.max(tries, roots.length));
    return spread.map((start, at) => ({ ...start, ...roots[at % roots.length] }));
  }
  return [...starts.slice(0, tries - 2), ...starts.slice(-3, -1)]
    .map((start) => nearestSolution(gaps, bound, start))
    .filter((point) => point !== null)
    .filter((point) => facts.every((fact) => holdsAt(fact, point)));
}

/** How many of the points differ in these letters. Few means that the facts pin them down. */
export function variety(points: Point[], letters: string[]): number {
  const place = (point: Point): string =>
    letters.map((letter) => ((evaluate(letter, point)?.re ?? 0) + 1e-5).toFixed(3)).join();
  return new Set(points.map(place)).size;
}

/**
 * Whether changing one number would make the equation hold at all these points. A new premise is
 * all but never so close to a consequence of the old ones, so this is a slip.
 */
export function isNearMiss(fact: Fact, points: Point[]): boolean {
  const [first, ...others] = points;
  if (!first || variety(points, fact.letters) < 4) return false;
  return withOneNumberOpen(gapOf(fact))
    .slice(0, MAX_NUMBERS)
    .some((gap) =>
      landmarksOf(gap, '?', first)
        .filter((number) => isReal(number) && (!isZero(number) || isWholeSide(gap)))
        .some((number) =>
          [first, ...others].every((point) => {
            const rest = evaluate(gap, { ...point, '?': number });
            return rest && isZero(rest);
          }),
        ),
    );
}

/** A zero that wipes out a term makes any equation fit, but one side may well be zero. */
function isWholeSide(gap: Expr): boolean {
  return typeof gap === 'object' && gap.includes('?');
}

function withOneNumberOpen(expr: Expr): Expr[] {
  if (typeof expr !== 'object') return typeof expr === 'number' ? ['?'] : [];
  const [head, ...operands] = expr;
  return operands.flatMap((operand, at) =>
    withOneNumberOpen(operand)
      .slice(0, MAX_NUMBERS)
      .map((open): Expr => [head, ...operands.with(at, open)]),
  );
}
