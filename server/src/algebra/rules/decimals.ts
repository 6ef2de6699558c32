import Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  casesOf,
  div,
  frac,
  isEquation,
  mul,
  num,
  signed,
  splitSign,
  valueOf,
  type Expr,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { decimalTex, terminates, tex } from '../math/tex';
import { formula, listed, say } from '../math/text';
import type { Rule } from '../rule';
import type { Wishes } from '../task';

/** Beyond this a repeating block is too long to write out. */
const LARGEST_REPEATING_DENOMINATOR = 999n;
/** What floating point can round for certain. */
const SURE_DIGITS = 1e12;

export function decimal(value: Fraction): Expr {
  if (!terminates(value) && value.d > LARGEST_REPEATING_DENOMINATOR) decline('a very long decimal');
  const size = value.abs();
  return signed(value.lt(0), { op: 'number', value: size, written: decimalTex(size), args: [] });
}

export const decimalAsFraction: Rule = {
  gist: 'write the decimal as a fraction',
  hint: 'The place value of the last digit tells you the denominator: tenths, hundredths, thousandths.',
  itemised: true,
  apply(node, { task, parent }) {
    if (node.op !== 'number' || !node.written || task.notation === 'decimals') return null;
    const [, fixed = '', repeating] = /\.(\d*)(?:\\overline\{(\d+)\})?/.exec(node.written) ?? [];
    const shift = 10n ** BigInt(fixed.length);
    const over = (bottom: bigint): Expr => frac(num(node.value.mul(bottom)), num(bottom));
    if (!repeating) {
      return {
        say: say`Write ${parent ? 'each' : 'the'} decimal as a fraction, by the place value of its last digit.`,
        to: over(shift),
      };
    }
    const longer = shift * 10n ** BigInt(repeating.length);
    const difference = formula`${longer}N-${shift === 1n ? '' : shift}N`;
    return {
      say: say`Let ${formula`N=${node}`}. In ${difference} the repeating digits cancel, which leaves ${formula`${longer - shift}N=${node.value.mul(longer - shift)}`}.`,
      hint: 'Multiply by a power of ten that shifts the digits by a whole repeating block, then subtract so that the endless tails cancel.',
      to: over(longer - shift),
    };
  },
};

export const asDecimal: Rule = {
  gist: 'divide to get a decimal',
  hint: 'A fraction is a division: divide the numerator by the denominator.',
  apply(node, { task, parent }) {
    const value = valueOf(node);
    const isResult = !parent || parent.op === 'relation';
    if (task.wishes.form !== 'decimal' || !isResult || !value || value.d === 1n) return null;
    if (task.notation === 'decimals' && terminates(value)) return null;
    return {
      say: say`To write a fraction as a decimal, divide its numerator by its denominator.${terminates(value) ? '' : ' The bar marks the digits that repeat for ever.'}`,
      via: [div(num(value.n * value.s), num(value.d))],
      to: decimal(value),
      last: true,
    };
  },
};

function roundedTex(expr: Expr, places: number): string {
  const { negative, size } = splitSign(expr);
  const exact = valueOf(size)?.round(places).valueOf();
  const value = exact === undefined ? sizeOf(expr) : exact * (negative ? -1 : 1);
  if (value === null || Math.abs(value) * 10 ** places > SURE_DIGITS) decline('nothing to round');
  return value.toFixed(places).replace(/^-(?=[0.]*$)/, '');
}

function toFigures(expr: Expr, figures: number): string {
  const size = Math.abs(sizeOf(expr) || decline('nothing to round'));
  const roundedLike = (value: number): string => {
    const places = figures - 1 - Math.floor(Math.log10(value));
    return places >= 0
      ? roundedTex(expr, places)
      : roundedTex(frac(expr, num(10n ** BigInt(-places))), 0) + '0'.repeat(-places);
  };
  // Rounding 9.995 gains a digit in front, and so loses a place.
  return roundedLike(Math.abs(Number(roundedLike(size))));
}

export function precisionInWords({ places, significant }: Wishes): string {
  const unit = significant ? 'significant figure' : 'decimal place';
  return places ? `${places} ${unit}${places > 1 ? 's' : ''}` : 'the nearest whole number';
}

export const round: Rule = {
  gist: 'round',
  hint: 'Find the place that you are rounding to, and look at the digit just after it.',
  apply(line, { task, parent, settle }) {
    const { places, significant } = task.wishes;
    if (places === undefined || parent || line.op === 'verdict') return null;
    const isPercent = task.wishes.form === 'percent';
    const results = casesOf(line).map((each) => {
      const [name, value] = isEquation(each) ? each.args : [null, each];
      const size = isPercent ? settle(mul(num(100), value)) : value;
      const digits = (significant ? toFigures : roundedTex)(size, places);
      return { name, value, rounded: isPercent ? `${digits}\\%` : digits };
    });
    const shown = results.map(({ value, rounded }) => formula`${value} \approx ${rounded}`);
    const opening = isPercent ? say`Multiply by ${100} for a percent, and round` : 'Round';
    return {
      say: say`${opening} to ${precisionInWords(task.wishes)}, going up if the next digit is ${5} or more: ${listed(shown)}.`,
      to: line,
      quiet: true,
      answer: results
        .map(({ name, rounded }) => (name ? `${tex(name)} \\approx ${rounded}` : rounded))
        .join(', '),
      last: true,
    };
  },
};

/** A real constant to three decimal places. */
export function approximately(expr: Expr): Expr {
  return decimal(new Fraction(roundedTex(expr, 3)));
}
