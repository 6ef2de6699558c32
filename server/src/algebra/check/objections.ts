import type { Point } from '@sqo/domain/answers/evaluate';
import { isRoundedAt, isUncertain, isVariantOf, outcomeAt } from './excuses';
import {
  THOROUGH,
  holdsAt,
  isAssignment,
  pointsWhere,
  rootsOf,
  sharesLetter,
  variety,
  type Claim,
  type Fact,
} from './facts';
import type { Finding } from './findings';
import { isNearMiss } from './nearMiss';
import { shown } from './sides';
import { intendedSource } from './sources';

/** What came before an equation. */
interface Background {
  last: Fact | undefined;
  /** Equations in the very same letters, the latest first. */
  earlier: Fact[];
  /** Equations that still hold and bear on its letters, and some points that satisfy them. */
  known: Fact[];
  points: Point[];
  /** The question's equations cannot all hold, so they belong to separate problems. */
  hasParts: boolean;
}

interface Conflict {
  detail: string;
  /** Where the equation should have held. */
  points: Point[];
  against: Fact[];
}

/** An equation that follows from nothing is a slip only where it cannot be a new premise. */
export function objectionTo(claim: Claim, fact: Fact, background: Background): Finding {
  const conflict =
    brokenIdentity(claim, fact) ?? brokenStep(fact, background) ?? contradiction(fact, background);
  const { earlier, known, points } = background;
  if (!conflict) {
    const isOpen = known.every(isAssignment) || variety(points, fact.letters) > 2;
    const isNew = isAssignment(fact) ? isOpen || claim.role === 'supposed' : earlier.length === 0;
    return { kind: isNew ? 'premise' : 'doubtful' };
  }
  const outcomes = [...conflict.points, ...earlier.flatMap(rootsOf)].map((point) =>
    outcomeAt(point, claim),
  );
  if (outcomes.includes('right') && isAssignment(fact)) return { kind: 'consequence' };
  const isExcused =
    outcomes.some((outcome) => outcome === 'right' || outcome === 'doubtful') ||
    conflict.points.some((point) => isRoundedAt(point, fact, claim.context)) ||
    [claim.left, claim.right].some(isUncertain) ||
    conflict.against.some((line) => line.isLoose || isVariantOf(line, fact, claim.context));
  return isExcused ? { kind: 'doubtful' } : { kind: 'wrong', detail: conflict.detail };
}

export function brokenIdentity(claim: Claim, fact: Fact): Conflict | null {
  const { left, right, role, isApproximate } = claim;
  if (isApproximate) return null;
  const points = pointsWhere([], fact.letters);
  const areExpressions = [left, right].every(
    ({ letters, readings }) => letters.length > 0 && typeof readings[0] !== 'string',
  );
  // `3x + 2 = 3x + 5` is an equation with no solution: neither side was worked out from the other.
  const [a, b] = [left, right].map(({ math }) => math.replace(/[-+\d.\s]+/g, '#'));
  const mayBeWorkedOut = areExpressions && (a !== b || claim.isChained);
  if (role !== 'rewritten' && !(mayBeWorkedOut && isNearMiss(fact, points))) return null;
  return {
    detail: `${shown(left.math)} is not equal to ${shown(right.math)}`,
    points: points.slice(0, 1),
    against: [],
  };
}

function brokenStep(fact: Fact, { earlier, last }: Background): Conflict | null {
  const source = intendedSource(fact, earlier, last);
  if (!source) return null;
  const detail = `${shown(fact.math)} does not follow from ${shown(source.math)}`;
  return { detail, points: rootsOf(source), against: [source] };
}

/** An equation drawn from a system that the system's solutions do not satisfy. */
function contradiction(fact: Fact, background: Background): Conflict | null {
  const { known, points, hasParts } = background;
  const isDrawn =
    fact.role === 'derived' ||
    (fact.role !== 'supposed' && known.every(({ role }) => role === 'given'));
  if (!isDrawn || hasParts || points.length < 4 || mayReuseLetters(fact, background)) return null;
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
function mayReuseLetters(fact: Fact, { earlier, known }: Background): boolean {
  const isFirstUse = earlier.length === 0 && known.filter((one) => !isAssignment(one)).length === 1;
  const defined = [fact, ...known]
    .map(({ left }) => left)
    .filter((left) => typeof left === 'string' && left !== 'y');
  return (
    [fact, ...known].every(({ letters }) => letters.length === 1) ||
    (new Set(defined).size < defined.length && !isFirstUse) ||
    (isAssignment(fact) &&
      known.some((one) => isAssignment(one) && sharesLetter(one, fact.letters))) ||
    known.some(({ math }) => /(?<![a-z\d])[a-z]\(\w+\)/i.test(math))
  );
}
