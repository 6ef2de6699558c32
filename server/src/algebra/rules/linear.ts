import {
  add,
  addendsOf,
  bracketed,
  every,
  has,
  is,
  isEquation,
  isSum,
  letter,
  lettersIn,
  mapArgs,
  mentions,
  mul,
  verdict,
  type Expr,
  type Sign,
} from '../math/expr';
import { nonZero } from '../math/factors';
import { sizeOf } from '../math/numeric';
import { hasBar } from '../math/ratios';
import { isLinearIn, isSolved, swapped } from '../math/relations';
import { collected, fromTerm, fromTerms, isOne, negated, termsOf } from '../math/terms';
import type { Notation } from '../math/tex';
import { say } from '../math/text';
import type { Rule } from '../rule';
import { isolate, onEquations, onRelations, sidesOf } from './balance';
import { cleared, leastCommonDenominator, simpleRatiosOf } from './rationalExpressions';

export const swapSides: Rule = {
  gist: 'swap the sides',
  hint: 'Read it from right to left, starting at the letter.',
  apply: onRelations((line, unknown) => {
    if (!isSolved(swapped(line), unknown)) return null;
    const mirror =
      line.sign === '='
        ? ''
        : ' The sign is mirrored, so that it still opens towards the larger side.';
    return {
      say: say`Swap the sides, to put ${letter(unknown)} first.${mirror}`,
      to: swapped(line),
    };
  }),
};

const swapEquation: Rule = {
  ...swapSides,
  apply: (node, scene) => (isEquation(node) ? swapSides.apply(node, scene) : 'leave'),
};

export const isolateUnknown: Rule = {
  gist: 'isolate the unknown',
  then: [swapEquation],
  apply: onRelations((line, unknown, scene) =>
    isLinearIn(line, unknown) ? isolate(line, letter(unknown), unknown, scene) : null,
  ),
};

/** In `(a + b)x = c` the bracket is divided by, and not opened. */
export const divideByBracket: Rule = {
  ...isolateUnknown,
  apply: onEquations((line, unknown, scene) => {
    const [side, other] = line.args.filter((each) => mentions(each, unknown));
    const isProduct = side && !other && !isSum(side) && has(side, 'add');
    return isProduct && isLinearIn(line, unknown)
      ? isolate(line, letter(unknown), unknown, scene)
      : null;
  }),
};

/** `x + 1/2 = 3/4`, `x/4 - 1 = 2` and `2/3 x = 1/5` are quicker to undo one operation at a time. */
function needsNoClearing(line: Expr, unknown: string, notation: Notation): boolean {
  const terms = line.args.flatMap(addendsOf);
  const [own, another] = terms.filter((each) => mentions(each, unknown));
  if (!own || another || !isLinearIn(line, unknown)) return false;
  const fractions = terms.filter((each) => hasBar(each, notation));
  if (!fractions.includes(own)) return true;
  return lettersIn(line).length === 1 && (fractions.length === 1 || terms.length === 2);
}

export const clearDenominators: Rule = {
  gist: 'clear the fractions',
  hint: 'Get rid of the fractions first. What could you multiply every term by, so that all the denominators cancel?',
  apply(line, { task }) {
    const [unknown] = task.unknowns;
    if (!unknown || (line.op !== 'relation' && line.op !== 'between')) return 'leave';
    const sides = every(line.args.map((side) => simpleRatiosOf(side, task.notation)));
    if (!sides || needsNoClearing(line, unknown, task.notation)) return 'leave';
    const multiple = leastCommonDenominator(sides.flat());
    if (isOne(multiple) || (!isEquation(line) && multiple.powers.length)) return 'leave';
    const by = fromTerm(multiple);
    const isSingle = sides.flat().filter(({ bottom }) => !is(bottom, 1)).length === 1;
    return {
      say: isSingle
        ? say`Multiply ${sidesOf(line)} by ${by}, to clear the fraction.`
        : say`Multiply every term on ${sidesOf(line)} by the least common denominator, ${by}, to clear the fractions.`,
      via: has(by, 'add')
        ? []
        : [
            mapArgs(line, (side) =>
              mul(by, side.op === 'letter' || side.op === 'mul' ? bracketed(side) : side),
            ),
          ],
      to: mapArgs(line, (_, at) =>
        add(...(sides[at] ?? []).map((ratio) => cleared(ratio, multiple))),
      ),
      effect: multiple.powers.length ? 'may add solutions' : undefined,
      conditions: nonZero(multiple).filter((each) => !mentions(each, unknown)),
    };
  },
};

const HOLDS: Partial<Record<Sign, (gap: number) => boolean>> = {
  '=': (gap) => gap === 0,
  '<': (gap) => gap < 0,
  '>': (gap) => gap > 0,
  '\\le': (gap) => gap <= 0,
  '\\ge': (gap) => gap >= 0,
};

export const unknownHasGone: Rule = {
  gist: 'see what is left',
  apply: onRelations((line, unknown) => {
    const gapOf = ([left, right]: [Expr, Expr]): Expr =>
      fromTerms(collected([...termsOf(left), ...negated(termsOf(right))]));
    const gap = has(line, 'letter') ? null : sizeOf(gapOf(line.args));
    if (gap === null) return null;
    const x = letter(unknown);
    return HOLDS[line.sign]?.(gap)
      ? {
          say: say`${x} has dropped out, and ${line} is always true. So every number is a solution.`,
          to: verdict('all real numbers'),
        }
      : {
          say: say`${x} has dropped out, and ${line} is false. So no value of ${x} can work.`,
          to: verdict('no solution'),
        };
  }),
};
