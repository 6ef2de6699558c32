import { gapOf, holds, lettersIn, type Condition } from '@sqo/domain/answers/conditions';
import { evaluate, type Numbers, type Point } from '@sqo/domain/answers/evaluate';
import { lettersOf, type Expr } from '@sqo/domain/answers/parse';
import { areProportional, samplePoints, type Sampling } from '@sqo/domain/answers/sampling';
import { isReal, isZero, subtract, type Value } from '@sqo/domain/answers/values';
import { landmarksOf } from './landmarks';
import { nearestSolution } from './systems';

/** How a line's solutions stand to those of the line before: `wider` keeps them all and adds some. */
export type Change = 'same' | 'wider' | 'narrower' | 'different' | 'unknown';

export interface Search extends Sampling {
  /** Counts complex solutions. By default, only where a line holds a complex number. */
  complex?: boolean;
}

const MAX_LETTERS = 8;
const SLICES = 4;

export function compareConditions(before: Condition, after: Condition, search: Search): Change {
  if (isRescaled(before, after, search)) return 'same';
  const relations = [before, after].flat(2);
  const isComplex = search.complex ?? relations.map(gapOf).some(holdsComplexNumber);
  const found = tally(before, after, search, isComplex ? 'complex' : 'real');
  if (found.kept + found.lost + found.gained === 0) {
    if (found.neither === 0 || found.undecided > 0) return 'unknown';
    // `x² = -4` does not follow from `x² = -1`, though no real number tells them apart.
    const beyond = tally(before, after, search, 'complex');
    return beyond.lost > 0 && beyond.gained > 0 ? 'different' : 'same';
  }
  if (found.lost > 0) return found.gained > 0 ? 'different' : 'narrower';
  return found.gained > 0 ? 'wider' : 'same';
}

/** Some points that satisfy a condition: all of them where it has one letter and they are few. */
export function solutionsOf(condition: Condition, sampling: Sampling, among: Numbers): Point[] {
  return candidates(condition, sampling, among).filter((point) => holds(condition, point, among));
}

/** Most steps do the same to both sides, which needs no search for roots. */
function isRescaled(before: Condition, after: Condition, sampling: Sampling): boolean {
  const [a, b] = [before.flat(), after.flat()].map(([only, ...others]) =>
    only?.sign === '=' && others.length === 0 ? gapOf(only) : null,
  );
  return !!a && !!b && isAlwaysDefined(a) && isAlwaysDefined(b) && areProportional(a, b, sampling);
}

function isAlwaysDefined(expr: Expr): boolean {
  if (typeof expr !== 'object' || lettersOf(expr).length === 0) return true;
  const [head, ...operands] = expr;
  const isByWholeNumber = ['Divide', 'Power'].includes(head) && Number.isInteger(operands[1]);
  const isPlain = isByWholeNumber || ['Add', 'Subtract', 'Negate', 'Multiply'].includes(head);
  return isPlain && operands.every(isAlwaysDefined);
}

function holdsComplexNumber(expr: Expr): boolean {
  const constant = evaluate(expr);
  if (constant) return !isReal(constant);
  return typeof expr === 'object' && expr.slice(1).some(holdsComplexNumber);
}

type Tally = Record<'kept' | 'lost' | 'gained' | 'neither' | 'undecided', number>;

function tally(before: Condition, after: Condition, sampling: Sampling, among: Numbers): Tally {
  const found: Tally = { kept: 0, lost: 0, gained: 0, neither: 0, undecided: 0 };
  for (const point of candidates([...before, ...after], sampling, among)) {
    const was = holds(before, point, among);
    const is = holds(after, point, among);
    if (was === null || is === null) found.undecided++;
    else if (was) found[is ? 'kept' : 'lost']++;
    else found[is ? 'gained' : 'neither']++;
  }
  return found;
}

/** The points at which the truth of these relations may change, and some between them. */
function candidates(alternatives: Condition, sampling: Sampling, among: Numbers): Point[] {
  const letters = lettersIn(alternatives).filter(
    (letter) => sampling.given?.[letter] === undefined,
  );
  if (letters.length > MAX_LETTERS) return [];
  const starts = samplePoints(letters, sampling);
  const systems = alternatives.map((all) => all.filter(({ sign }) => sign === '=').map(gapOf));
  const found =
    letters.length > 1 && systems.some((gaps) => gaps.length > 1)
      ? systems.flatMap((gaps) => starts.map((at) => nearestSolution(gaps, letters, at) ?? at))
      : letters.flatMap((letter) =>
          starts
            .slice(0, letters.length > 1 ? SLICES : 1)
            .flatMap((start) => along(letter, alternatives.flat().map(gapOf), start, among)),
        );
  const isAllowed = (point: Point): boolean =>
    !sampling.positive || letters.every((letter) => (evaluate(letter, point)?.re ?? 0) >= 0);
  return [...starts.slice(0, 1), ...found].filter(isAllowed);
}

function along(letter: string, gaps: Expr[], start: Point, among: Numbers): Point[] {
  const landmarks = gaps.flatMap((gap) => landmarksOf(gap, letter, start));
  const real = landmarks.filter(isReal).sort((a, b) => a.re - b.re);
  const places = [...(among === 'real' ? real : landmarks), ...between(real)];
  return places.map((place) => ({ ...start, [letter]: place }));
}

function between(sorted: Value[]): number[] {
  return sorted.flatMap((landmark, at) => {
    const next = sorted[at + 1];
    const reach = 1.37 + Math.abs(landmark.re) / 8;
    const first = at === 0 ? [landmark.re - reach] : [];
    if (!next) return [...first, landmark.re + reach];
    return isZero(subtract(next, landmark))
      ? first
      : [...first, 0.43 * landmark.re + 0.57 * next.re];
  });
}
