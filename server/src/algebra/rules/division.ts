import {
  add,
  equation,
  frac,
  isSum,
  letter,
  lettersIn,
  minus,
  mul,
  signed,
  type Expr,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import {
  collected,
  commonFactorOf,
  degreeOf,
  divided,
  expanded,
  fromTerm,
  fromTerms,
  negated,
  polynomialOf,
  unsigned,
  type Term,
} from '../math/terms';
import { formula, say } from '../math/text';
import { tidy } from '../math/tidy';
import type { Move, Rule } from '../rule';
import { asQuotient } from './monomials';

export const LONGEST_QUOTIENT = 10;

export function polynomialsIn(line: Expr): [Term[], Term[]] | null {
  if ((line.op !== 'frac' && line.op !== 'div') || !isSum(line.args[0])) return null;
  const [top, bottom] = line.args.map(polynomialOf);
  return top && bottom ? [collected(top), collected(bottom)] : null;
}

export const divideByMonomial: Rule = {
  gist: 'divide each term',
  hint: 'The divisor is a single term, so each term of the numerator can be divided by it separately.',
  apply(line, { parent }) {
    const [terms, [divisor, ...rest]] = (!parent && polynomialsIn(line)) || [[], []];
    if (!divisor || rest.length) return null;
    const parts = terms.map((each) =>
      signed(
        divided(each, divisor).coefficient.lt(0),
        frac(fromTerm(unsigned(each)), fromTerm(unsigned(divisor))),
      ),
    );
    const signs = divisor.coefficient.lt(0)
      ? ' The divisor is negative, so each sign changes.'
      : '';
    return [
      { say: say`Put each term of the numerator over the divisor.${signs}`, to: add(...parts) },
      {
        say: say`Reduce each fraction: divide the numbers, and subtract the exponents.`,
        to: add(...terms.map((each) => asQuotient(divided(each, divisor)))),
        conditions: nonZero(divisor),
        last: true,
      },
    ];
  },
};

export function withRemainder(quotient: Term[], left: Term[], by: Expr): Omit<Move, 'say'> {
  const isNegative = left[0]?.coefficient.lt(0) ?? false;
  const remainder = left.length
    ? [signed(isNegative, frac(fromTerms(isNegative ? negated(left) : left), by))]
    : [];
  return {
    to: add(...quotient.map(fromTerm), ...remainder),
    conditions: left.length ? [] : nonZero(factorize(by)),
    last: true,
  };
}

export const longDivision: Rule = {
  gist: 'use long division',
  hint: 'Use long division. What must the leading term of the divisor be multiplied by, to give the leading term of the dividend?',
  apply(line, { parent, task }) {
    const [dividend, divisor] = (!parent && polynomialsIn(line)) || [[], []];
    const [lead] = divisor;
    const [name] = lettersIn(fromTerms(divisor));
    if (!lead || !name || lead.powers.length !== 1 || lettersIn(line)[0] !== name) return null;
    const excess = (terms: Term[]): number =>
      degreeOf(terms, letter(name)) - degreeOf(divisor, letter(name));
    if (excess(dividend) < 0 || excess(dividend) >= LONGEST_QUOTIENT) return null;

    const by = fromTerms(divisor);
    const quotient: Term[] = [];
    const moves: Move[] = [];
    let left = dividend;
    while (left[0] && excess(left) >= 0 && moves.length < LONGEST_QUOTIENT) {
      const [first, next] = [left[0], divided(left[0], lead)];
      const product = expanded([next], divisor);
      const before = left;
      left = collected([...left, ...negated(product)]);
      quotient.push(next);
      moves.push({
        say: say`Divide the leading terms: ${formula`${frac(fromTerm(first), fromTerm(lead))}=${fromTerm(next)}`}. That is the ${moves.length ? 'next' : 'first'} term of the quotient. Multiply the divisor by it, and subtract.`,
        aside: [
          equation(tidy(mul(fromTerm(next), by)), fromTerms(product)),
          equation(minus(fromTerms(before), fromTerms(product)), fromTerms(left)),
        ],
        to: line,
        quiet: true,
      });
    }
    // A fraction that has a factor to cancel is better reduced than divided.
    const cancels =
      !task.wishes.method &&
      commonFactorOf([factorize(by), factorize(fromTerms(left))]).powers.length > 0;
    if (left.length && (excess(left) >= 0 || cancels)) return null;
    const result: Move = {
      say: left.length
        ? say`What is left, ${fromTerms(left)}, has a lower degree than the divisor, so it is the remainder. Write it over the divisor, after the quotient.`
        : say`Nothing is left, so the division is exact. Put the terms of the quotient together.`,
      method: 'long division',
      ...withRemainder(quotient, left, by),
    };
    return [...moves, result];
  },
};
