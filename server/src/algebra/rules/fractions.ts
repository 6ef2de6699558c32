import Fraction from 'fraction.js';
import {
  add,
  bare,
  div,
  every,
  factorsOf,
  frac,
  has,
  is,
  mul,
  num,
  over,
  signed,
  splitSign,
  valueOf,
  type Expr,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { hasBar, plainValueOf, ratioOf } from '../math/ratios';
import type { Notation } from '../math/tex';
import { say } from '../math/text';
import type { Move, Rule } from '../rule';

/** A fraction of numbers as it is written, perhaps not in lowest terms. The top has the sign. */
interface Written {
  top: Fraction;
  bottom: Fraction;
}

function writtenFraction(expr: Expr): Written | null {
  const { negative, size } = splitSign(expr);
  const sign = negative ? -1 : 1;
  if (size.op === 'number') {
    return { top: new Fraction(size.value.n).mul(sign), bottom: new Fraction(size.value.d) };
  }
  const [top, bottom] = size.op === 'frac' ? size.args.map(valueOf) : [];
  if (top?.d !== 1n || bottom?.d !== 1n || bottom.equals(0)) return null;
  return { top: top.mul(sign).mul(bottom.s), bottom: bottom.abs() };
}

function fractionsAmong(parts: Expr[], notation: Notation): Written[] | null {
  return parts.some((part) => hasBar(part, notation)) ? every(parts.map(writtenFraction)) : null;
}

export const mixedNumbers: Rule = {
  gist: 'change to improper fractions',
  hint: 'Mixed numbers are easier to work with as improper fractions.',
  itemised: true,
  apply(node) {
    if (node.op !== 'mixed') return null;
    const [whole, part] = [valueOf(node.args[0]), writtenFraction(node.args[1])];
    if (!whole || !part) return null;
    return {
      say: say`To write a mixed number as an improper fraction, multiply the whole number by the denominator and add the numerator.`,
      to: frac(num(whole.mul(part.bottom).add(part.top)), num(part.bottom)),
    };
  },
};

export const addFractions: Rule = {
  gist: 'combine the numerators',
  hint: 'The denominators are the same, so the pieces are the same size. What happens to the numerators?',
  apply(node, { task }) {
    const parts = node.op === 'add' && fractionsAmong(node.args, task.notation);
    if (!parts) return null;
    const common = parts.map(({ bottom }) => bottom).reduce((a, b) => a.lcm(b));
    const areAlike = parts.every(({ bottom }) => bottom.equals(common));
    if (!areAlike && parts.some(({ top, bottom }) => bottom.gt(1) && top.divisible(bottom)))
      return null;
    const tops = parts.map(({ top, bottom }) => top.mul(common).div(bottom));
    const combine: Move = {
      say: say`The denominators are the same, so combine the numerators and keep the denominator.`,
      via: [frac(add(...tops.map(num)), num(common))],
      to: frac(num(tops.reduce((sum, top) => sum.add(top))), num(common)),
    };
    if (areAlike) return combine;
    const widened = parts.map(({ top, bottom }) => {
      const by = (value: Fraction): Expr =>
        bottom.equals(common) ? num(value) : mul(num(value), num(common.div(bottom)));
      return signed(top.lt(0), frac(by(top.abs()), by(bottom)));
    });
    const rewrite: Move = {
      say: say`Only fractions with the same denominator can be combined. Rewrite each over the least common denominator, ${common}.`,
      gist: 'find a common denominator',
      hint: 'Fractions can only be added or subtracted when their denominators match. Look for the least common denominator.',
      via: [add(...widened)],
      to: add(...tops.map((top) => signed(top.lt(0), frac(num(top.abs()), num(common))))),
    };
    return [rewrite, combine];
  },
};

export const multiplyFractions: Rule = {
  gist: 'multiply across',
  hint: 'Multiply straight across: numerator by numerator, and denominator by denominator.',
  apply(node, { task }) {
    const { negative, size } = splitSign(node);
    const parts = size.op === 'mul' && fractionsAmong(factorsOf(size), task.notation);
    if (!parts) return null;
    const negatives = parts.filter(({ top }) => top.lt(0)).length + Number(negative);
    const [tops, bottoms] = [parts.map(({ top }) => top.abs()), parts.map(({ bottom }) => bottom)];
    const product = (values: Fraction[]): Expr => num(values.reduce((a, b) => a.mul(b)));
    const withSign = (result: Expr): Expr => signed(negatives % 2 === 1, result);
    return {
      say: say`Multiply the numerators, and multiply the denominators.${negatives > 1 ? ' Two minus signs make a plus.' : ''}`,
      via: [withSign(frac(mul(...tops.map(num)), mul(...bottoms.map(num))))],
      to: withSign(frac(product(tops), product(bottoms))),
    };
  },
};

export const reduceFraction: Rule = {
  gist: 'reduce the fraction',
  hint: 'Look for the greatest number that divides both the numerator and the denominator.',
  apply(node, { task }) {
    if (node.op !== 'frac') return null;
    const [top, bottom] = node.args.map((arg) => plainValueOf(arg, task.notation));
    if (!top || !bottom || bottom.equals(0)) return null;
    const [common, value] = [top.gcd(bottom), top.div(bottom)];
    const to = num(value);
    if (common.equals(1)) return { say: say`A negative divided by a negative is positive.`, to };
    const part = (of: Fraction): Expr => div(num(of.abs()), num(common));
    return {
      say: say`Reduce: divide the numerator and the denominator by their greatest common factor, ${common}.`,
      via: [signed(value.lt(0), frac(part(top), part(bottom)))],
      to,
    };
  },
};

export const multiplyByReciprocal: Rule = {
  gist: 'multiply by the reciprocal',
  hint: 'Dividing is the same as multiplying by the reciprocal. Which part do you turn upside down?',
  apply(node, { task }) {
    if (node.op !== 'div' && node.op !== 'frac') return null;
    const [left, right] = [
      ratioOf(node.args[0], task.notation),
      ratioOf(node.args[1], task.notation),
    ];
    const parts = [left.top, left.bottom, right.top, right.bottom];
    if (
      (is(left.bottom, 1) && is(right.bottom, 1)) ||
      parts.some((part) => hasBar(part, task.notation))
    )
      return null;
    const reciprocal = signed(right.negative, over(right.bottom, right.top));
    return {
      say: has(reciprocal, 'add')
        ? say`To divide, multiply by the reciprocal: turn the divisor upside down.`
        : say`Dividing by ${bare(node.args[1])} is the same as multiplying by its reciprocal, ${reciprocal}.`,
      to: mul(bare(node.args[0]), reciprocal),
      conditions: nonZero(factorize(right.bottom)),
    };
  },
};

export const divisionAsFraction: Rule = {
  gist: 'write the division as a fraction',
  hint: 'Write the division as a fraction, and look for what the numerator and the denominator share.',
  apply(node) {
    if (node.op !== 'div') return null;
    return {
      say: say`Write the division as a fraction.`,
      to: frac(bare(node.args[0]), bare(node.args[1])),
    };
  },
};

/** An improper fraction as a mixed number; null for any other number. */
export function mixedNumber({ n, d, s }: Fraction): Expr | null {
  if (d === 1n || n < d) return null;
  return signed(s < 0n, { op: 'mixed', args: [num(n / d), num(new Fraction(n % d, d))] });
}

export const asMixedNumber: Rule = {
  gist: 'write it as a mixed number',
  hint: 'How many whole times does the denominator go into the numerator, and what is left over?',
  apply(node, { task, parent }) {
    const isResult = !parent || parent.op === 'relation';
    const value = task.wishes.form === 'mixed number' && isResult && valueOf(node);
    const to = value && mixedNumber(value);
    if (!to) return null;
    return {
      say: say`Divide ${value.n} by ${value.d}. The quotient, ${value.n / value.d}, is the whole part, and the remainder, ${value.n % value.d}, is the new numerator.`,
      to,
      last: true,
    };
  },
};
