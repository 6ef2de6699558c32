import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { solutionsOf } from '../verify/solutions';
import { judgeArithmetic, type Outcome } from './arithmetic';
import {
  degreeOf,
  holdsAt,
  isAssignment,
  isNearMiss,
  pointsWhere,
  sharesLetter,
  variety,
  type Claim,
  type Fact,
} from './facts';
import type { Finding } from './findings';
import { shown, shownNumber, type Side } from './sides';

/** What came before an equation. */
interface Background {
  last: Fact | undefined;
  /** Equations in the very same letters, the latest first. */
  earlier: Fact[];
  /** Equations that still hold and bear on its letters, and some points that satisfy them. */
  known: Fact[];
  points: Point[];
}

interface Conflict {
  detail: string;
  /** Where the equation should have held. */
  points: Point[];
  against: Fact[];
}

/** How many starting points a search takes before a line is called wrong. */
const THOROUGH = 14;

/** An equation that follows from nothing is a slip only where it cannot be a new premise. */
export function objectionTo(claim: Claim, fact: Fact, background: Background): Finding {
  const conflict =
    brokenIdentity(claim, fact) ??
    brokenStep(claim, fact, background) ??
    contradiction(claim, fact, background);
  const { earlier, known, points } = background;
  if (!conflict) {
    const isOpen = known.every(isAssignment) || variety(points, fact.letters) > 2;
    const isNew = isAssignment(fact) ? isOpen || claim.role === 'supposed' : earlier.length === 0;
    return { kind: isNew ? 'premise' : 'doubtful' };
  }
  const outcomes = [...conflict.points, ...earlier.flatMap(rootsOf)].map((point) =>
    outcomeAt(claim, point),
  );
  if (outcomes.includes('right') && isAssignment(fact)) return { kind: 'consequence' };
  const isExcused =
    outcomes.some((outcome) => outcome === 'right' || outcome === 'doubtful') ||
    [claim.left, claim.right].some(isUncertain) ||
    conflict.against.some(({ isLoose }) => isLoose);
  return isExcused ? { kind: 'doubtful' } : { kind: 'wrong', detail: conflict.detail };
}

function rootsOf(line: Fact): Point[] {
  return line.letters.length === 1
    ? solutionsOf([[line]], {}, 'complex')
    : pointsWhere([line], [], THOROUGH);
}

function brokenIdentity(claim: Claim, fact: Fact): Conflict | null {
  const { left, right, role, isApproximate } = claim;
  if (isApproximate) return null;
  const points = pointsWhere([], fact.letters);
  const areExpressions = [left, right].every(
    ({ letters, readings }) => letters.length > 0 && typeof readings[0] !== 'string',
  );
  // `3x + 2 = 3x + 5` is an equation with no solution: neither side was worked out from the other.
  const [a, b] = [left, right].map(({ math }) => math.replace(/[-+\d.\s]+/g, '#'));
  if (role !== 'rewritten' && !(areExpressions && a !== b && isNearMiss(fact, points))) return null;
  return {
    detail: `${shown(left.math)} is not equal to ${shown(right.math)}`,
    points: points.slice(0, 1),
    against: [],
  };
}

function brokenStep(claim: Claim, fact: Fact, background: Background): Conflict | null {
  const source = claim.role !== 'supposed' && intendedSource(claim, fact, background);
  if (!source) return null;
  const detail = `${shown(fact.math)} does not follow from ${shown(source.math)}`;
  return { detail, points: rootsOf(source), against: [source] };
}

/** The earlier line that an equation was plainly meant to follow from. */
function intendedSource({ role }: Claim, fact: Fact, background: Background): Fact | undefined {
  const { last, earlier, known } = background;
  const [previous, parent] = earlier;
  if (!previous) return undefined;
  // "x - 2 = 0 or x + 3 = 0" lists two cases, where "2x = 10, or x = 5" says one thing twice.
  const hasOneRoot = earlier.length > 1 && earlier.every((line) => degreeOf(line) === 1);
  const goesOn =
    (isAssignment(fact) || hasOneRoot) && !isAssignment(previous) && !shareSide(previous, fact);
  const isSibling =
    role === 'listed' ? !goesOn : role === 'alternative' && shareSide(previous, fact);
  if (fact.letters.length > 1) {
    if (isSibling || role === 'stated') return undefined;
    const isAtHand = (line: Fact): boolean =>
      line === last || (known.includes(line) && !shareSide(line, fact));
    return earlier.find((line) => isAtHand(line) && isNearMiss(fact, rootsOf(line)));
  }
  if (isSibling) {
    const listsRoots = isAssignment(fact) && parent && variety(rootsOf(parent), fact.letters) > 1;
    return listsRoots ? parent : undefined;
  }
  return !isAssignment(previous) && rootsOf(previous).length > 0 ? previous : undefined;
}

function shareSide(a: Fact, b: Fact): boolean {
  return a.math.split(' = ').some((side) => b.math.split(' = ').includes(side));
}

/** An equation drawn from a system that the system's solutions do not satisfy. */
function contradiction(claim: Claim, fact: Fact, { known, points }: Background): Conflict | null {
  if (claim.role !== 'derived' || points.length < 4 || mayReuseLetters(fact, known)) return null;
  const isDetermined = known.length >= new Set(known.flatMap(({ letters }) => letters)).size;
  const isPinned = isDetermined && variety(points, fact.letters) <= 2;
  if (!isPinned && !isNearMiss(fact, points)) return null;
  // A root that the first search missed may be the very one that the equation is about.
  if (pointsWhere(known, fact.letters, THOROUGH).some((point) => holdsAt(fact, point))) return null;
  const others = known.slice(-3).map(({ math }) => shown(math));
  const detail = `${shown(fact.math)} does not agree with ${others.join(' and ')}`;
  return { detail, points, against: known };
}

/** Letters serve again in the next case, the next problem, or a formula applied a second time. */
function mayReuseLetters(fact: Fact, known: Fact[]): boolean {
  const defined = [fact, ...known]
    .map(({ left }) => left)
    .filter((left) => typeof left === 'string' && left !== 'y');
  return (
    [fact, ...known].every(({ letters }) => letters.length === 1) ||
    new Set(defined).size < defined.length ||
    (isAssignment(fact) &&
      known.some((one) => isAssignment(one) && sharesLetter(one, fact.letters))) ||
    known.some(({ math }) => /(?<![a-z\d])[a-z]\(\w+\)/i.test(math))
  );
}

function isUncertain({ isFragment, math, readings: [first, ...others] }: Side): boolean {
  const mayHoldUnit = /(?:\.\d+|10\^\{-?\d+\}) [msg]\b|[\d}] [LNJWVKM]\b/.test(math);
  const isAmbiguous = others.some((other) => first !== undefined && !sameExpression(first, other));
  return isFragment || mayHoldUnit || isAmbiguous;
}

/** Judges the equation at a point as arithmetic, where it may hold a rounded number or a unit. */
function outcomeAt(claim: Claim, point: Point): Outcome | null {
  const substituted = (side: Side): Side => {
    const amount = evaluate(side.readings[0] ?? 0, point, 'real')?.re;
    if (side.letters.length === 0 || amount === undefined) return side;
    const math = `${shownNumber(amount)}+0`;
    return { ...side, text: math, math, readings: [Number(amount.toPrecision(8))] };
  };
  const mayBeRounded =
    claim.isApproximate || /\d[.,]\d|[«%]/.test(claim.left.text + claim.right.text);
  return mayBeRounded
    ? judgeArithmetic(substituted(claim.left), substituted(claim.right), claim)
    : null;
}
