import { add, equation, letter, lettersIn, mul, num } from '../math/expr';
import {
  coefficientOf,
  collected,
  degreeOf,
  fromTerms,
  scaled,
  term,
  termOf,
  times,
  toPower,
  ZERO,
} from '../math/terms';
import { tex } from '../math/tex';
import { formulaBelow, listed, say } from '../math/text';
import type { Rule } from '../rule';
import { LONGEST_QUOTIENT, polynomialsIn, withRemainder } from './division';

export const syntheticDivision: Rule = {
  gist: 'use synthetic division',
  hint: 'Start from the value that makes the divisor zero, and from the coefficients of the dividend, with a place for every power.',
  apply(line, { task }) {
    const isAsked = task.wishes.method === 'synthetic division';
    const [dividend, divisor] = (isAsked && polynomialsIn(line)) || [[], []];
    const [name, another] = lettersIn(line);
    if (!name || another || divisor.length !== 2) return 'leave';
    const x = letter(name);
    const degree = degreeOf(dividend, x);
    const fits = degreeOf(divisor, x) === 1 && coefficientOf(divisor, x, 1).equals(1);
    if (!fits || degree < 1 || degree > LONGEST_QUOTIENT) return 'leave';

    const zero = coefficientOf(divisor, x, 0).neg();
    let sum = ZERO;
    const columns = Array.from({ length: degree + 1 }, (_, at) => {
      const [top, before] = [coefficientOf(dividend, x, degree - at), sum];
      sum = top.add(before.mul(zero));
      return { top, before, carried: before.mul(zero), sum };
    });
    const row = (key: 'top' | 'carried' | 'sum', from = 0): string =>
      columns
        .slice(from)
        .map((column) => tex(num(column[key]), task.notation))
        .join(' & ');
    const table = formulaBelow`\begin{array}{r|${'r'.repeat(columns.length)}}${zero} & ${row('top')} \\ & & ${row('carried', 1)} \\ \hline & ${row('sum')}\end{array}`;
    const gaps = dividend.length <= degree ? say`, with ${0} for each missing power` : '';
    const quotient = columns
      .slice(0, -1)
      .map((column, at) => scaled(times(toPower(termOf(x), degree - 1 - at)), column.sum));
    return [
      {
        say: say`The divisor is ${0} at ${equation(x, num(zero))}, so work with ${zero}. List the coefficients of the dividend${gaps}: ${listed(columns.map(({ top }) => top))}.`,
        to: line,
        quiet: true,
      },
      {
        say: say`Bring the first coefficient down. Multiply it by ${zero} and add the next coefficient, then do the same with each result.${table}`,
        aside: columns
          .slice(1)
          .map((each) =>
            equation(add(mul(num(each.before), num(zero)), num(each.top)), num(each.sum)),
          ),
        to: line,
        quiet: true,
      },
      {
        say: say`The bottom row ends on the remainder, ${sum}. Before it stand the coefficients of the quotient, whose degree is one lower than the dividend's.`,
        method: 'synthetic division',
        ...withRemainder(collected(quotient), collected([term(sum)]), fromTerms(divisor)),
      },
    ];
  },
};
