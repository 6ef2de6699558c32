import {
  add,
  bare,
  baseOf,
  bracketed,
  exponentOf,
  factorsOf,
  frac,
  has,
  integerOf,
  is,
  isNumber,
  isSum,
  minus,
  mul,
  num,
  over,
  pow,
  raised,
  signed,
  splitSign,
  valueOf,
  type Expr,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { productOf, ratioOf } from '../math/ratios';
import { powerOf, term } from '../math/terms';
import { alike } from '../math/tex';
import { formula, say } from '../math/text';
import { tidy } from '../math/tidy';
import type { Rule } from '../rule';
import { powerOfNumber } from './arithmetic';
import { multiplyMonomials } from './monomials';

export const plainExponents: Rule = {
  gist: 'use the zero exponent',
  hint: 'Look at the exponents first. Is there a power whose value you know without working?',
  itemised: true,
  then: [multiplyMonomials],
  apply(node, { settle }) {
    if (node.op !== 'pow') return null;
    const [base, exponent] = node.args;
    if (is(exponent, 1))
      return {
        say: say`An exponent of ${1} changes nothing.`,
        gist: 'drop the exponent',
        to: base,
      };
    const value = is(exponent, 0) && settle(base);
    if (!value || is(value, 0) || value.op === 'verdict') return null;
    const { top, bottom } = ratioOf(value, 'fractions');
    return {
      say: say`Anything other than zero, raised to the power ${0}, is ${1}.`,
      to: num(1),
      conditions: nonZero(factorize(mul(top, bottom))),
    };
  },
};

/** The product and quotient rules, for a number as the base, letters in the exponents, or a result that is to stay a power. */
export const sameBase: Rule = {
  gist: 'combine the exponents',
  hint: 'The powers have the same base, so you can work with the exponents alone.',
  apply(node, { settle, task }) {
    const [first, second] = node.args;
    if (!first || !second || !['mul', 'frac', 'div'].includes(node.op)) return null;
    const base = bare(baseOf(first));
    const exponents = node.args.map(exponentOf);
    const isOurs =
      task.wishes.form === 'power' ||
      exponents.some((each) => (isNumber(base) ? !is(each, 1) : has(each, 'letter')));
    if (!isOurs || is(base, 0) || !node.args.every((arg) => alike(baseOf(arg), base))) return null;
    const exponent =
      node.op === 'mul'
        ? add(...exponents.map(bracketed))
        : minus(exponentOf(first), exponentOf(second));
    return {
      say:
        node.op === 'mul'
          ? say`To multiply powers of the same base, add the exponents.`
          : say`To divide powers of the same base, subtract the exponents.`,
      via: [pow(base, exponent)],
      to: pow(base, settle(exponent)),
    };
  },
};

export const powerOfPower: Rule = {
  gist: 'multiply the exponents',
  hint: 'When a power is raised to another power, what happens to the exponents?',
  apply(node, { settle }) {
    if (node.op !== 'pow' || node.args[0].op !== 'pow') return null;
    const [base, inner] = node.args[0].args;
    if (integerOf(node.args[1]) === null && (base.op === 'neg' || isSum(base))) return null;
    const exponent = mul(inner, node.args[1]);
    return {
      say: say`To raise a power to a power, multiply the exponents.`,
      via: [pow(base, exponent)],
      to: is(settle(exponent), 1) ? base : pow(base, settle(exponent)),
    };
  },
};

export const powerOfProduct: Rule = {
  gist: 'raise each factor to the power',
  hint: 'An exponent outside a bracket belongs to every factor inside it.',
  then: [powerOfPower, powerOfNumber],
  apply(node) {
    if (node.op !== 'pow' || !isNumber(node.args[1])) return null;
    const [base, exponent] = node.args;
    const { negative, size } = splitSign(base);
    if (!has(size, 'letter', 'root', 'constant') || (size.op !== 'mul' && !negative)) return null;
    const [first = size, ...rest] = factorsOf(size);
    const leading = negative && !isNumber(first) ? [num(-1), first] : [signed(negative, first)];
    return {
      say: say`Raise each factor in the bracket to the power. For a power of a power, multiply the exponents.`,
      to: mul(...[...leading, ...rest].map((factor) => pow(factor, exponent))),
    };
  },
};

export const powerOfQuotient: Rule = {
  gist: 'raise the numerator and the denominator to the power',
  hint: 'An exponent outside a fraction belongs to both its numerator and its denominator.',
  apply(node, { task, parent }) {
    if (node.op !== 'pow') return null;
    const exponent = valueOf(node.args[1]);
    const { negative, top, bottom } = ratioOf(node.args[0], task.notation);
    if (!exponent || is(bottom, 1) || splitSign(node.args[0]).size.op === 'mul') return null;
    if (exponent.lt(0)) {
      return {
        say: say`A negative exponent means the reciprocal: turn the fraction over and make the exponent positive.`,
        gist: 'turn the fraction over',
        hint: 'A negative exponent asks for the reciprocal of the base.',
        to: raised(signed(negative, over(bottom, top)), exponent.neg()),
        conditions: nonZero(factorize(bottom)),
      };
    }
    if (parent && isNumber(node.args[0])) return null;
    return {
      say: say`Raise the numerator and the denominator to the power.`,
      to: frac(pow(signed(negative, top), node.args[1]), pow(bottom, node.args[1])),
    };
  },
};

export const negativeExponents: Rule = {
  gist: 'make the exponents positive',
  hint: 'A negative exponent does not make a number negative: it asks for a reciprocal.',
  apply(node, { task }) {
    if (node.op !== 'pow' && node.op !== 'mul' && node.op !== 'frac') return null;
    const { negative, top, bottom } = ratioOf(node, task.notation);
    const moves = (factor: Expr): boolean =>
      powerOf(factor).exponent.lt(0) && !is(baseOf(factor), 0);
    const [above, below] = [factorsOf(tidy(top)), factorsOf(tidy(bottom))];
    if (![...above, ...below].some(moves)) return null;
    const side = (own: Expr[], opposite: Expr[]): Expr =>
      productOf(
        ...own.filter((factor) => !moves(factor)),
        ...opposite
          .filter(moves)
          .map(powerOf)
          .map(({ base, exponent }) => raised(base, exponent.neg())),
      );
    return {
      say: say`A negative exponent means a reciprocal, ${formula`A^{-n}=\frac{1}{A^n}`}. The power crosses the fraction bar, and its exponent becomes positive.`,
      conditions: nonZero(term(1, [...above, ...below].filter(moves).map(powerOf))),
      to: signed(negative, over(side(above, below), side(below, above))),
    };
  },
};
