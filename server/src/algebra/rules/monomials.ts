import {
  add,
  bare,
  has,
  is,
  isImaginary,
  isNumber,
  isSum,
  minus,
  num,
  over,
  pow,
  raised,
  signed,
  splitSign,
  type Expr,
} from '../math/expr';
import { nonZero } from '../math/factors';
import { hasBar, productOf } from '../math/ratios';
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
import { say } from '../math/text';
import type { Rule } from '../rule';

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
