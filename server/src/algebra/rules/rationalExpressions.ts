import {
  add,
  addendsOf,
  bare,
  bracketed,
  factorsOf,
  frac,
  has,
  is,
  isNumber,
  isSum,
  mapArgs,
  mul,
  over,
  signed,
  splitSign,
  type Expr,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { hasBar, ratioOf, type Ratio } from '../math/ratios';
import {
  commonFactorOf,
  commonMultipleOf,
  divided,
  flatTermsOf,
  fromTerm,
  fromTerms,
  isMonomial,
  isOne,
  negated,
  ordered,
  scaled,
  termOf,
  times,
  type Term,
} from '../math/terms';
import { alike, tex, type Notation } from '../math/tex';
import { say } from '../math/text';
import type { Move, Rule } from '../rule';

/** The terms of a sum as fractions, unless one of them has a fraction within it. */
export function simpleRatiosOf(sum: Expr, notation: Notation): Ratio[] | null {
  const ratios = addendsOf(sum).map((each) => ratioOf(each, notation));
  return ratios.some(({ top, bottom }) => hasBar(top, notation) || hasBar(bottom, notation))
    ? null
    : ratios;
}

export function leastCommonDenominator(ratios: Ratio[]): Term {
  return commonMultipleOf(ratios.map(({ bottom }) => factorize(bottom)));
}

/** A fraction times a multiple of its denominator: its numerator times the factors that are left. */
export function cleared({ negative, top, bottom }: Ratio, multiple: Term): Expr {
  const product = fromTerm(
    times(termOf(signed(negative, bracketed(top))), divided(multiple, factorize(bottom))),
  );
  return isSum(product) ? bracketed(product) : product;
}

/** Whether factoring shows anything new, the order of the factors aside. */
function revealsFactors(expr: Expr): boolean {
  const brackets = ({ powers }: Term): string =>
    powers
      .map(({ base }) => tex(base))
      .sort()
      .join();
  return brackets(termOf(expr)) !== brackets(factorize(expr));
}

export const multiplyRationals: Rule = {
  gist: 'multiply across',
  hint: 'Write the product as a single fraction, and factor before you multiply anything out.',
  apply(node, { task }) {
    if (node.op !== 'mul' || !node.args.some((factor) => splitSign(factor).size.op === 'frac'))
      return null;
    const [ratio] = simpleRatiosOf(node, task.notation) ?? [];
    if (!ratio) return null;
    const bracketsLast = (product: Expr): Expr =>
      mul(...factorsOf(product).toSorted((a, b) => Number(isSum(a)) - Number(isSum(b))));
    return {
      say: say`Multiply the numerators, and multiply the denominators.${has(node, 'add') ? ' Leave them as products, since factors may cancel.' : ''}`,
      to: signed(ratio.negative, frac(bracketsLast(ratio.top), bracketsLast(ratio.bottom))),
    };
  },
};

export const clearSmallFractions: Rule = {
  gist: 'clear the small fractions',
  hint: 'Find the least common denominator of all the small fractions, and multiply above and below the main bar by it.',
  apply(node, { task }) {
    if (
      node.op !== 'frac' ||
      !has(node, 'letter', 'root') ||
      !node.args.some((arg) => hasBar(arg, task.notation))
    )
      return null;
    const [above, below] = node.args.map((arg) => simpleRatiosOf(arg, task.notation));
    if (!above || !below) return null;
    const multiple = leastCommonDenominator([...above, ...below]);
    const side = (ratios: Ratio[]): Expr => add(...ratios.map((ratio) => cleared(ratio, multiple)));
    return {
      say: say`The least common denominator of the small fractions is ${fromTerm(multiple)}. Multiply every term above and below the main bar by it.`,
      via: [mapArgs(node, (arg) => mul(fromTerm(multiple), bracketed(arg)))],
      to: frac(side(above), side(below)),
      conditions: nonZero(multiple),
    };
  },
};

export const addRationals: Rule = {
  gist: 'combine over a common denominator',
  hint: 'The denominators are the same, so the numerators can go over a single bar.',
  apply(node, { task }) {
    const ratios = node.op === 'add' && !flatTermsOf(node) && simpleRatiosOf(node, task.notation);
    const isFraction = (each: Expr): boolean =>
      splitSign(each).size.op === 'frac' &&
      !isMonomial(each) &&
      has(each, 'letter', 'root', 'constant');
    if (
      !ratios ||
      !node.args.some(isFraction) ||
      ratios.some(({ bottom }) => has(bottom, 'root', 'constant'))
    )
      return null;
    const combine = (tops: Expr[], bottom: Expr): Move => ({
      say: say`The denominators are the same, so write the numerators over one bar.`,
      gist: 'combine the numerators',
      to: frac(add(...tops), bottom),
    });
    const bottoms = ratios.map(({ bottom }) => bottom);
    const [first = node] = bottoms;
    if (bottoms.every((bottom) => alike(bottom, first))) {
      return combine(
        ratios.map(({ negative, top }) => signed(negative, bare(top))),
        first,
      );
    }
    const multiple = leastCommonDenominator(ratios);
    const common = fromTerm(multiple);
    const tops = ratios.map((ratio) => bare(cleared(ratio, multiple)));
    const factor: Move = {
      say: say`Factor the denominators, to see what they have in common.`,
      gist: 'factor the denominators',
      hint: 'You need the least common denominator. Factor each denominator to find it.',
      to: add(
        ...ratios.map(({ negative, top, bottom }) =>
          signed(negative, over(top, fromTerm(factorize(bottom)))),
        ),
      ),
    };
    const rewrite: Move = {
      say: say`The least common denominator is ${common}. Multiply each numerator and denominator by the factors that this denominator lacks.`,
      gist: 'find a common denominator',
      hint: 'Fractions can only be added or subtracted over a common denominator. Which factors must it have?',
      to: add(
        ...tops.map(splitSign).map(({ negative, size }) => signed(negative, frac(size, common))),
      ),
    };
    return [...(bottoms.some(revealsFactors) ? [factor] : []), rewrite, combine(tops, common)];
  },
};

export const reduceEveryTerm: Rule = {
  gist: 'reduce',
  hint: 'Is there a number that divides the denominator and every term of the numerator?',
  apply(node) {
    const { negative, size } = splitSign(node);
    if (size.op !== 'frac' || !isSum(size.args[0]) || !isNumber(size.args[1])) return null;
    const [terms, bottom] = [flatTermsOf(size.args[0]), termOf(size.args[1])];
    if (!terms || (negative && !terms.some(({ coefficient }) => coefficient.lt(0)))) return null;
    const common = commonFactorOf([...terms, bottom]);
    const reduced = (tops: Term[]): Expr =>
      over(fromTerms(tops.map((each) => divided(each, common))), fromTerm(divided(bottom, common)));
    if (negative) {
      const turned = ordered(negated(terms)).toSorted((a, b) =>
        Number(b.coefficient.s - a.coefficient.s),
      );
      return isOne(common)
        ? {
            say: say`Take the minus sign into the numerator, where it changes the sign of every term.`,
            gist: 'tidy the signs',
            to: reduced(turned),
          }
        : null;
    }
    if (is(size.args[1], 1))
      return { say: say`Dividing by ${1} changes nothing.`, to: size.args[0] };
    return isOne(common)
      ? null
      : {
          say: say`Divide the denominator and every term of the numerator by ${fromTerm(common)}.`,
          to: reduced(terms),
        };
  },
};

export const cancelFactors: Rule = {
  gist: 'cancel',
  hint: 'Only factors can cancel, never single terms. Which factors do the numerator and the denominator share?',
  apply(node) {
    if (node.op !== 'frac' || !has(node.args[1], 'letter', 'add') || !has(node, 'add')) return null;
    const brackets = termOf(mul(...node.args)).powers.map(({ base }) => base);
    if (!brackets.every(flatTermsOf)) return null;
    const [top, bottom] = [factorize(node.args[0]), factorize(node.args[1])];
    if (bottom.coefficient.equals(0)) return null;
    const conditions = nonZero(bottom);
    if (top.coefficient.equals(0))
      return {
        say: say`The numerator is ${0}, so the fraction is ${0}.`,
        to: fromTerm(top),
        conditions,
      };
    const common = commonFactorOf([top, bottom]);
    if (isOne(common)) return null;
    const divisor = scaled(common, bottom.coefficient.s);
    const cancel: Move = {
      say: say`Cancel ${fromTerm(common)}, which is a factor of both the numerator and the denominator.`,
      to: over(fromTerm(divided(top, divisor)), fromTerm(divided(bottom, divisor))),
      conditions,
    };
    if (!node.args.some(revealsFactors)) return cancel;
    const factor: Move = {
      say: say`Only factors can cancel, so factor the numerator and the denominator as far as they go.`,
      gist: 'factor',
      hint: 'Only factors can cancel, never single terms. Factor the numerator and the denominator first.',
      to: frac(fromTerm(top), fromTerm(bottom)),
    };
    return [factor, cancel];
  },
};

/** The same rule before a numerator with roots is multiplied out, which would hide its factors. */
export const cancelBesideRoots: Rule = {
  ...cancelFactors,
  apply: (node, scene) => (has(node, 'root') ? cancelFactors.apply(node, scene) : 'leave'),
};
