import { holds } from '@sqo/domain/answers/conditions';
import type { Point } from '@sqo/domain/answers/evaluate';
import { lettersOf } from '@sqo/domain/answers/parse';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { compareConditions, solutionsOf } from '../verify/solutions';
import {
  bearingOn,
  binding,
  degreeOf,
  factOf,
  holdsAt,
  isAssignment,
  pointsWhere,
  shareSide,
  sharesLetter,
  variety,
  type Claim,
  type Fact,
} from './facts';
import { DOUBTFUL, type Finding } from './findings';
import { brokenIdentity, objectionTo } from './objections';

const LOOK_BACK = 8;
/** About half a second of searching for roots. Equations past it stay unchecked. */
const MAX_EFFORT = 250_000;

export function isIdentity({ left, right }: Pick<Claim, 'left' | 'right'>): boolean {
  return left.readings.some((a) =>
    right.readings.some((b) => sameExpression(a, b, { positive: true })),
  );
}

/** Follows the equations of one solution, and judges each against those before it. */
export class Derivation {
  /** Every equation so far, the latest first, those of abandoned cases too. */
  private readonly lines: Fact[] = [];
  /** Equations that hold together now. */
  private standing: Fact[] = [];
  private hasParts = false;
  private effortLeft = MAX_EFFORT;

  judge(claim: Claim): Finding | null {
    if (isIdentity(claim))
      return claim.left.math === claim.right.math ? null : { kind: 'identity' };
    const fact = factOf(claim);
    if (!fact) return null;
    const earlier = this.lines
      .filter(({ letters }) => letters.join() === fact.letters.join())
      .slice(0, LOOK_BACK);
    const known = bearingOn(fact.letters, this.standing);
    const effort = [fact, ...earlier].reduce(
      (sum, line) => sum + effortOf(line) + effortOf(fact),
      0,
    );
    if (effort > this.effortLeft) return this.loseTrack();
    this.effortLeft -= effort;
    const bounds = binding(fact.letters, known);
    const points = bounds.length > 0 ? pointsWhere(bounds, fact.letters) : [];
    const agreeing = isMetByChance(fact, bounds, earlier)
      ? []
      : points.filter((at) => holdsAt(fact, at));
    const isImplied = agreeing.length > 0 && agreeing.length === points.length;
    const picksRoot = agreeing.length > 0 && mayPickRoot(fact, points);
    const source = earlier.slice(0, isImplied ? 1 : undefined).find((line) => leadsTo(line, fact));
    const [last] = this.lines;
    if (source?.isLoose) fact.isLoose = true;
    if (source && degreeOf(fact) === 1)
      fact.parent = degreeOf(source) === 1 ? source.parent : source;
    fact.isForced = isImplied && !earlier.some(({ parent }) => parent);
    this.lines.unshift(fact);
    if (!isImplied) this.adopt(fact, known);

    if (claim.role === 'given' || earlier.some(({ math }) => math === fact.math)) return null;
    // A wrong factoring may well keep one root of the right one.
    const factorsAfterTrial = /\) ?\(/.test(claim.right.math) && bounds.some(isAssignment);
    const isRewriting = factorsAfterTrial || (claim.isChained && !isImplied);
    if ((source || isImplied || picksRoot) && !(isRewriting && brokenIdentity(claim, fact)))
      return { kind: source && source === last ? 'follows' : 'consequence' };
    return objectionTo(claim, fact, {
      last,
      earlier,
      known: bounds,
      points,
      hasParts: this.hasParts,
    });
  }

  /** Later lines may follow from one that was skipped, so none is held to those before it. */
  private loseTrack(): Finding {
    this.lines.length = 0;
    this.standing = [];
    return DOUBTFUL;
  }

  /** A fact that contradicts older ones replaces them: first their values, then all of them. */
  private adopt(fact: Fact, known: Fact[]): void {
    const rivals = [
      known.filter((one) => isAssignment(one) && sharesLetter(one, fact.letters)),
      known.filter((one) => one.letters.length === 1),
    ].filter((some) => some.length > 0);
    const fits = (dropped: Fact[]): boolean =>
      dropped.length === known.length ||
      pointsWhere([...known.filter((one) => !dropped.includes(one)), fact], [], 3).length > 0;
    const dropped = [[], ...rivals].find(fits) ?? known;
    this.hasParts ||= fact.role === 'given' && dropped.length > 0;
    this.standing = [...this.standing.filter((one) => !dropped.includes(one)), fact];
  }
}

/** Once `x = 1` has been tried, every factoring with `x - 1` in it holds, right or wrong. */
function isMetByChance(fact: Fact, known: Fact[], earlier: Fact[]): boolean {
  const givesValue = [fact.left, fact.right].some((side) => side && lettersOf(side).length === 0);
  const isRewritten = (degreeOf(fact) ?? 0) > 1 || earlier.some((line) => shareSide(line, fact));
  const keepsKnownLetter = known.some(
    (one) => isAssignment(one) && sharesLetter(one, fact.letters),
  );
  return !givesValue && isRewritten && keepsKnownLetter;
}

function mayPickRoot(fact: Fact, points: Point[]): boolean {
  return fact.letters.length > 1 ? variety(points, fact.letters) <= 4 : (degreeOf(fact) ?? 1) === 1;
}

/** Roots of a polynomial of low degree are found at once; any others take a scan for each letter. */
function effortOf({ math, letters }: Fact): number {
  if (/\\(?:sum|prod)/.test(math)) return Infinity;
  const needsScan = /sqrt|log|ln|sin|cos|tan|abs|\||\^[{(]?-?(?:\d*[a-z\\./])/i.test(math);
  const weight = needsScan || /\^\{?(?:[6-9]|\d\d)/.test(math) ? 25 : 1;
  return math.length * (letters.length > 1 ? 4 * letters.length : 1) * weight;
}

/** Squaring may add solutions and a factor has only some, but factoring keeps them all. */
function leadsTo(line: Fact, fact: Fact): boolean {
  const change = compareConditions([[line]], [[fact]], {});
  if (change !== 'wider' && change !== 'narrower') return change === 'same';
  if (degreeOf(line) !== null && degreeOf(line) === degreeOf(fact)) return false;
  const [fewer, more] = change === 'wider' ? [line, fact] : [fact, line];
  return solutionsOf([[fewer]], {}, 'complex').some((root) => holds([[more]], root, 'complex'));
}
