import { lettersOf } from '@sqo/domain/answers/parse';
import { degreeOf, isAssignment, rootsOf, shareSide, variety, type Fact } from './facts';
import { isNearMiss } from './nearMiss';

const PRODUCT_OF_LETTERS = /^(?:[a-z ]|_\{?\d\}?|\\times|\\cdot)+ = /i;
/** `f'(x) = 0` poses a new equation, whatever came before. */
const POSED = /^\w'*\(\w\) = /;

/**
 * The line that an equation was plainly meant to follow from. `earlier` holds those in the same
 * letters, the latest first, and `last` is the line just before, in any letters.
 */
export function intendedSource(fact: Fact, earlier: Fact[], last?: Fact): Fact | undefined {
  const [previous, before] = earlier;
  if (!previous || fact.role === 'supposed') return undefined;
  // Where there is only one possibility, "k = 9 × 8, or k = 72" cannot offer two.
  const restates = fact.role === 'alternative' && previous === last && previous.isForced;
  if (!restates && isSibling(fact, previous, earlier)) {
    // A list that starts with a value that is no root is no list of roots.
    if (fact.letters.length > 1 || (previous.role === 'listed' && !before?.parent))
      return undefined;
    const parent = (previous === last && previous.parent) || (isAssignment(fact) && before);
    return parent && variety(rootsOf(parent), fact.letters) > 1 ? parent : undefined;
  }
  if (fact.letters.length > 1) {
    // `P × Q` may take a new value, as a single letter may.
    const isValue = PRODUCT_OF_LETTERS.test(fact.math) && lettersOf(fact.right).length === 0;
    const isAtHand = (line: Fact): boolean => (line === last && !isValue) || !shareSide(line, fact);
    return earlier.find((line) => isAtHand(line) && isNearMiss(fact, rootsOf(line)));
  }
  const goesOn = (restates || !isAssignment(previous)) && !startsAnew(fact, previous);
  return goesOn && rootsOf(previous).length > 0 ? previous : undefined;
}

/** "x - 2 = 0 or x + 3 = 0" lists two cases, where "2x = 10, or x = 5" says one thing twice. */
function isSibling(fact: Fact, previous: Fact, earlier: Fact[]): boolean {
  if (fact.role !== 'listed') return fact.role === 'alternative' && shareSide(previous, fact);
  const hasOneRoot = earlier.length > 1 && earlier.every((line) => degreeOf(line) === 1);
  return !(isAssignment(fact) || hasOneRoot) || isAssignment(previous) || shareSide(previous, fact);
}

/** Working makes an equation shorter, so a longer one is new unless the words say that it follows. */
function startsAnew(fact: Fact, previous: Fact): boolean {
  const [now = 0, before = 0] = [fact, previous].map(({ math }) => math.match(/[\d.]+/g)?.length);
  const grows = fact.role === 'stated' && !isAssignment(fact) && now > before + 1;
  return grows || POSED.test(fact.math);
}
