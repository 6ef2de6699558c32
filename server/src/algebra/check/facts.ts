import { gapOf, holds, type Relation } from '@sqo/domain/answers/conditions';
import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { lettersOf, type Expr } from '@sqo/domain/answers/parse';
import { samplePoints } from '@sqo/domain/answers/sampling';
import { asQuotient } from '../verify/polynomials';
import { solutionsOf } from '../verify/solutions';
import { nearestSolution } from '../verify/systems';
import type { Setting } from './arithmetic';
import { hasUnit, mayHoldUnit, type Side } from './sides';
import type { Role } from './wording';

/** An equality as a step presents it. */
export interface Claim extends Setting {
  left: Side;
  right: Side;
  role: Role;
  /** Its left side is the right side of the equality before. */
  isChained?: boolean;
}

/** An equation with letters that the question or a step has stated. */
export interface Fact extends Relation {
  letters: string[];
  /** As written, for messages. */
  math: string;
  /** It is approximate, partly read, periodic or in units that may change, so no later line is held to it. */
  isLoose: boolean;
  role: Role;
  /** The lines before it left no other possibility, so it is not one case of several. */
  isForced?: boolean;
  /** The line that it is one case of. */
  parent?: Fact;
}

/** How many starting points a search takes before a line is called wrong. */
export const THOROUGH = 14;
const MAX_FACTS = 8;
const MAX_LETTERS = 10;

export function factOf(claim: Claim): Fact | null {
  const [[left], [right]] = [claim.left.readings, claim.right.readings];
  if (left === undefined || right === undefined) return null;
  const relation: Relation = { left, sign: '=', right };
  const letters = lettersOf(left, right);
  const math = `${claim.left.math} = ${claim.right.math}`;
  const mayChange = isAssignment(relation) && hasUnit(claim.right);
  const isLoose =
    claim.isApproximate ||
    claim.left.isFragment ||
    claim.right.isFragment ||
    mayChange ||
    mayHoldUnit(math) ||
    /sin|cos|tan|cot|sec|csc|floor|ceil|\bi\b|\di|%/.test(math);
  return letters.length > 0 ? { ...relation, letters, math, isLoose, role: claim.role } : null;
}

/** Null for anything but a polynomial equation in one letter. */
export function degreeOf(relation: Relation): number | null {
  const gap = gapOf(relation);
  const [letter = '', ...others] = lettersOf(gap);
  const [above, below] = (others.length === 0 && asQuotient(gap, letter, {})) || [];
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

export function shareSide(a: Fact, b: Fact): boolean {
  return a.math.split(' = ').some((side) => b.math.split(' = ').includes(side));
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

/** Leaves out each fact with a letter of its own, which can be met whatever the others are. */
export function binding(letters: string[], facts: Fact[]): Fact[] {
  const uses = [...letters, ...facts.flatMap((fact) => fact.letters)];
  const kept = facts.filter((fact) =>
    fact.letters.every((letter) => uses.indexOf(letter) < uses.lastIndexOf(letter)),
  );
  return kept.length < facts.length ? binding(letters, kept) : facts;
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
  // From a random start, the search seldom finds its way into a formula such as `P(1 + r)^t`.
  const assigned = Object.fromEntries(
    facts.flatMap(({ left, right }) => {
      const amount = typeof left === 'string' && evaluate(right);
      return amount ? [[left, amount] as const] : [];
    }),
  );
  return [...starts.slice(0, tries - 2), ...starts.slice(-3, -1)]
    .map((start) => nearestSolution(gaps, bound, { ...start, ...assigned }))
    .filter((point) => point !== null)
    .filter((point) => facts.every((fact) => holdsAt(fact, point)));
}

/** All the roots of an equation in one letter, or some points on each branch of its curve. */
export function rootsOf(line: Fact): Point[] {
  return line.letters.length === 1
    ? solutionsOf([[line]], {}, 'complex')
    : [...solutionsOf([[line]], {}, 'real'), ...pointsWhere([line], [], THOROUGH)];
}

/** How many of the points differ in these letters. Few means that the facts pin them down. */
export function variety(points: Point[], letters: string[]): number {
  const place = (point: Point): string =>
    letters.map((letter) => ((evaluate(letter, point)?.re ?? 0) + 1e-5).toFixed(3)).join();
  return new Set(points.map(place)).size;
}
