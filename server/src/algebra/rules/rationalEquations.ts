import {
  bracketed,
  equation,
  has,
  is,
  isEquation,
  lettersIn,
  mentions,
  mul,
  signed,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { productOf } from '../math/ratios';
import { commonFactorOf } from '../math/terms';
import { say } from '../math/text';
import type { Rule } from '../rule';
import { onEquations } from './balance';
import { simpleRatiosOf } from './rationalExpressions';

export const crossMultiply: Rule = {
  gist: 'cross-multiply',
  hint: 'A fraction equals a fraction, so you can cross-multiply.',
  apply: onEquations((line, unknown, { task }) => {
    const [[left, ...moreLeft] = [], [right, ...moreRight] = []] = line.args.map(
      (side) => simpleRatiosOf(side, task.notation) ?? [],
    );
    if (
      !left ||
      !right ||
      moreLeft.length ||
      moreRight.length ||
      !isEquation(line) ||
      !has(line, 'frac')
    )
      return null;
    if (is(left.bottom, 1) || is(right.bottom, 1)) return null;
    const bottoms = [factorize(left.bottom), factorize(right.bottom)];
    // Denominators that share a factor are better cleared by their least common multiple.
    if (commonFactorOf(bottoms).powers.length) return null;
    const across = (own: typeof left, other: typeof left): ReturnType<typeof mul> =>
      signed(
        own.negative,
        productOf(other.bottom, own.top.op === 'neg' ? bracketed(own.top) : own.top),
      );
    return {
      say: say`Cross-multiply: each numerator times the other denominator.`,
      to: equation(across(left, right), across(right, left)),
      effect: lettersIn(mul(left.bottom, right.bottom)).length ? 'may add solutions' : undefined,
      conditions: bottoms.flatMap(nonZero).filter((each) => !mentions(each, unknown)),
    };
  }),
};
