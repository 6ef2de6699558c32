import { holds } from '@sqo/domain/answers/conditions';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { compareConditions, solutionsOf } from '../verify/solutions';
import {
  bearingOn,
  degreeOf,
  factOf,
  holdsAt,
  isAssignment,
  pointsWhere,
  sharesLetter,
  type Claim,
  type Fact,
} from './facts';
import { DOUBTFUL, type Finding } from './findings';
import { objectionTo } from './objections';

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
    const points = known.length > 0 ? pointsWhere(known, fact.letters) : [];
    const agreeing = points.filter((point) => holdsAt(fact, point)).length;
    const isImplied = agreeing > 0 && agreeing === points.length;
    const picksRoot = agreeing > 0 && (degreeOf(fact) ?? 1) === 1;
    const source = earlier.slice(0, isImplied ? 1 : undefined).find((line) => leadsTo(line, fact));
    const [last] = this.lines;
    if (source?.isLoose) fact.isLoose = true;
    this.lines.unshift(fact);
    if (!isImplied) this.adopt(fact, known);

    if (claim.role === 'given' || earlier.some(({ math }) => math === fact.math)) return null;
    if (source || isImplied || picksRoot)
      return { kind: source && source === last ? 'follows' : 'consequence' };
    return objectionTo(claim, fact, { last, earlier, known, points });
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
    this.standing = [...this.standing.filter((one) => !dropped.includes(one)), fact];
  }
}

/** Roots of a polynomial are found at once; any others take a scan for each letter. */
function effortOf({ math, letters }: Fact): number {
  if (/\\(?:sum|prod)/.test(math)) return Infinity;
  const needsScan = /sqrt|log|ln|sin|cos|tan|abs|\||\^[{(]?-?(?:\d*[a-z\\./])/i.test(math);
  return math.length * (letters.length > 1 ? 4 * letters.length : 1) * (needsScan ? 25 : 1);
}

/** Squaring may add solutions and a factor has only some, but factoring keeps them all. */
function leadsTo(line: Fact, fact: Fact): boolean {
  const change = compareConditions([[line]], [[fact]], {});
  if (change !== 'wider' && change !== 'narrower') return change === 'same';
  if (degreeOf(line) !== null && degreeOf(line) === degreeOf(fact)) return false;
  const [fewer, more] = change === 'wider' ? [line, fact] : [fact, line];
  return solutionsOf([[fewer]], {}, 'complex').some((root) => holds([[more]], root, 'complex'));
}
