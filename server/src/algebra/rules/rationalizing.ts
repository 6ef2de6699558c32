import Fraction from 'fraction.js';
import {
  addendsOf,
  bracketed,
  contains,
  frac,
  has,
  isImaginary,
  mul,
  num,
  pow,
  root,
  signed,
  type Expr,
} from '../math/expr';
import { primeFactorsOf } from '../math/factors';
import { productOf } from '../math/ratios';
import { productUnder, rootOf, rootsIn } from '../math/roots';
import {
  flatTermsOf,
  fromTerm,
  fromTerms,
  isMonomial,
  scaled,
  term,
  unsigned,
} from '../math/terms';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';

export const rationalize: Rule = {
  gist: 'rationalize the denominator',
  hint: 'What could you multiply the numerator and the denominator by, so that the root in the denominator comes out exactly?',
  apply(node, { settle }) {
    if (node.op !== 'frac' || !isMonomial(node.args[1])) return null;
    const [top, bottom] = node.args;
    const [found] = rootsIn(bottom);
    const product = found && productUnder(found.under);
    if (!found || !product || product.coefficient.lte(0)) return null;
    const { index } = found;
    const lack = (count: number): number => (index - (count % index)) % index;
    const missing = term(
      primeFactorsOf(product.coefficient.n).reduce(
        (all, [prime, count]) => all * prime ** BigInt(lack(count)),
        1n,
      ),
      product.powers.map(({ base, exponent }) => ({
        base,
        exponent: new Fraction(lack(exponent.valueOf())),
      })),
    );
    const by = root(fromTerm(missing), index);
    return {
      say: say`To clear the root from the denominator, multiply the numerator and the denominator by ${by}.`,
      via: [frac(mul(top, by), mul(bottom, by))],
      to: frac(productOf(top, by), settle(mul(bottom, by))),
    };
  },
};

export const multiplyByConjugate: Rule = {
  gist: 'multiply by the conjugate',
  hint: 'Use the conjugate of the denominator: the same terms, with the opposite sign between them.',
  apply(node, { settle }) {
    if (node.op !== 'frac' || addendsOf(node.args[1]).length !== 2) return null;
    const [top, bottom] = node.args;
    const isAwkward = (each: Expr): boolean => each.op === 'root' || isImaginary(each);
    const [a, b] = flatTermsOf(bottom) ?? [];
    if (
      !a ||
      !b ||
      !contains(bottom, isAwkward) ||
      contains(bottom, (each) => (rootOf(each)?.index ?? 2) > 2)
    )
      return null;
    const conjugate = bracketed(fromTerms([a, scaled(b, -1)]));
    const above = productOf(top, conjugate);
    const squares = [a, b].map((each) => pow(fromTerm(unsigned(each)), num(2)));
    const difference = (parts: Expr[]): Expr =>
      frac(above, { op: 'add', args: parts.map((part, at) => signed(at > 0, part)) });
    return [
      {
        say: say`Multiply the numerator and the denominator by the conjugate of the denominator, ${conjugate}.`,
        to: frac(above, mul(bracketed(bottom), conjugate)),
      },
      {
        say: say`The denominator is now a difference of squares, which leaves no ${has(bottom, 'root') ? 'root' : formula`i`} in it.`,
        via: [difference(squares), difference(squares.map(settle))],
        to: frac(above, settle(mul(bottom, conjugate))),
      },
    ];
  },
};
