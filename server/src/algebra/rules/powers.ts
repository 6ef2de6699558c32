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
  isImaginary,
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
import { hasBar, productOf, ratioOf } from '../math/ratios';
import {
  divided,
  exponentIn,
  fromTerm,
  isMonomial,
  powerOf,
  term,
  termOf,
  times,
  type Power,
  type Term,
} from '../math/terms';
import { alike, distinct } from '../math/tex';
import { formula, say } from '../math/text';
import { tidy } from '../math/tidy';
import type { Rule } from '../rule';
import { powerOfNumber } from './arithmetic';

/** The factors of a product, through its brackets and without its signs. */
function leavesOf(expr: Expr): Expr[] {
  return expr.op === 'mul' || expr.op === 'neg' ? expr.args.flatMap(leavesOf) : [bare(expr)];
}

export const multiplyMonomials: Rule = {
  gist: 'multiply',
  hint: 'Multiply the numbers together first, and keep the other factors.',
  itemised: true,
  apply(node) {
    const { size } = splitSign(node);
    if (size.op !== 'mul' || size.args.every(isNumber)) return null;
    const leaves = leavesOf(size);
    const others = leaves.filter((leaf) => !isNumber(leaf));
    if (
      others.some(
        (leaf) =>
          leaf.op === 'frac' || !(isMonomial(leaf) || has(leaf, 'letter', 'root', 'constant')),
      )
    )
      return null;
    const powers = others.map(powerOf);
    const bases = distinct(powers.map(({ base }) => base));
    const exponentsOf = (base: Expr): Expr[] =>
      powers.filter((each) => alike(each.base, base)).map(({ exponent }) => num(exponent));
    const repeated = bases.filter((base) => exponentsOf(base).length > 1);
    const isUntidy = size.args.some(
      (factor, at) =>
        factor.op === 'neg' ||
        factor.op === 'mul' ||
        is(factor, 0) ||
        is(factor, 1) ||
        (at > 0 && isNumber(factor)),
    );
    if (repeated.some(isSum) || !(repeated.length || isUntidy)) return null;
    const product = times(termOf(node));
    const to = fromTerm(product);
    if (repeated.every(isImaginary)) return { say: say`Multiply the factors together.`, to };
    const sums = bases.map((base) =>
      repeated.includes(base)
        ? pow(base, add(...exponentsOf(base)))
        : raised(base, exponentIn(product, base)),
    );
    return {
      say: say`Multiply. For powers of the same base, add the exponents.`,
      gist: 'add the exponents',
      hint: 'When powers of the same base are multiplied, what happens to their exponents?',
      via: [signed(product.coefficient.lt(0), productOf(num(product.coefficient.abs()), ...sums))],
      to,
    };
  },
};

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

/** The product and quotient rules, where the base is a number or the exponents hold letters. */
export const sameBase: Rule = {
  gist: 'combine the exponents',
  hint: 'The powers have the same base, so you can work with the exponents alone.',
  apply(node, { settle }) {
    const [first, second] = node.args;
    if (!first || !second || !['mul', 'frac', 'div'].includes(node.op)) return null;
    const base = bare(baseOf(first));
    const exponents = node.args.map(exponentOf);
    const isOurs = isNumber(base) ? !is(base, 0) : exponents.some((each) => has(each, 'letter'));
    if (
      !isOurs ||
      exponents.every((each) => is(each, 1)) ||
      !node.args.every((arg) => alike(baseOf(arg), base))
    )
      return null;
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

/** A term with the powers whose exponents are negative below a fraction bar. */
export function asQuotient({ coefficient, powers }: Term): Expr {
  const side = (whole: bigint, sign: number): Expr => {
    const own = powers.filter(({ exponent }) => exponent.compare(0) === sign);
    return fromTerm(
      times(
        term(
          whole,
          own.map(({ base, exponent }) => ({ base, exponent: exponent.abs() })),
        ),
      ),
    );
  };
  return signed(coefficient.lt(0), over(side(coefficient.n, 1), side(coefficient.d, -1)));
}

export const divideMonomials: Rule = {
  gist: 'cancel',
  hint: 'Take the numbers and each letter separately. What do the numerator and the denominator share?',
  apply(node, { task }) {
    if (node.op !== 'frac' || !node.args.every(isMonomial) || node.args.every(isNumber))
      return null;
    const [top, bottom] = [termOf(node.args[0]), termOf(node.args[1])];
    if (bottom.coefficient.equals(0) || node.args.some((arg) => hasBar(arg, task.notation)))
      return null;
    if (top.coefficient.equals(0))
      return { say: say`The numerator is ${0}, so the fraction is ${0}.`, to: num(0) };
    const shared = bottom.powers.filter(({ base }) => !exponentIn(top, base).equals(0));
    const common = top.coefficient.gcd(bottom.coefficient).mul(bottom.coefficient.s);
    const quotient = divided(top, bottom);
    const to =
      task.notation === 'decimals' && !has(node.args[1], 'letter')
        ? fromTerm(quotient)
        : asQuotient(quotient);
    if (is(node.args[1], 1)) return { say: say`Dividing by ${1} changes nothing.`, to };
    if (!shared.length) {
      return common.equals(1)
        ? null
        : {
            say: say`Reduce: divide the numerator and the denominator by ${common}.`,
            gist: 'reduce',
            to,
          };
    }
    const conditions = nonZero(term(1, bottom.powers));
    if (shared.every(({ base, exponent }) => exponentIn(top, base).equals(exponent))) {
      return {
        say: say`Cancel the common factor ${fromTerm(term(common, shared))}.`,
        to,
        conditions,
      };
    }
    const subtracted = ({ base, exponent }: Power): Expr => {
      const below = exponentIn(bottom, base);
      return below.equals(0) ? raised(base, exponent) : pow(base, minus(num(exponent), num(below)));
    };
    const { n, d, s } = quotient.coefficient;
    const rest = fromTerm(
      term(
        d,
        bottom.powers.filter((power) => !shared.includes(power)),
      ),
    );
    const sinks = top.powers.some(({ base }) => exponentIn(quotient, base).lt(0));
    return {
      say: say`${common.equals(1) ? '' : say`Divide both numbers by ${common}. `}To divide powers of the same base, subtract the exponents.${sinks ? ' A power whose exponent is negative then goes into the denominator.' : ''}`,
      gist: 'subtract the exponents',
      hint: 'When powers of the same base are divided, what happens to their exponents?',
      via: [signed(s < 0n, over(productOf(num(n), ...top.powers.map(subtracted)), rest))],
      to,
      conditions,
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
