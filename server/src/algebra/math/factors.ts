import { ComputeEngine, factor } from '@cortex-js/compute-engine';
import type { MathJsonExpression } from '@cortex-js/compute-engine/latex-syntax';
import { bigPrimeFactors } from '@cortex-js/compute-engine/numerics';
import Fraction from 'fraction.js';
import { LRUCache } from 'lru-cache';
import { decline } from '../declined';
import { isSum, letter, lettersIn, num, relation, type Expr } from './expr';
import {
  coefficientOf,
  collected,
  commonFactorOf,
  degreeOf,
  divided,
  expanded,
  fromTerms,
  negated,
  polynomialOf,
  scaled,
  term,
  termOf,
  termsOf,
  times,
  toPower,
  type Term,
} from './terms';
import { tex } from './tex';

const LARGEST_FACTORED = 10n ** 24n;
const HIGHEST_DEGREE = 12;

const engine = new ComputeEngine();
// The rules ask about the same denominators at every step.
const known = new LRUCache<string, Term>({ max: 500 });

export function primeFactorsOf(whole: bigint): [prime: bigint, count: number][] {
  if (whole > LARGEST_FACTORED) decline('a number too large to factor');
  return whole < 2n ? [] : [...bigPrimeFactors(whole)];
}

/** The largest whole number whose `index`-th power divides this one. */
export function wholeRootIn(whole: bigint, index: number): bigint {
  return primeFactorsOf(whole).reduce(
    (product, [prime, count]) => product * prime ** BigInt(Math.floor(count / index)),
    1n,
  );
}

/** The term whose `index`-th power this one is, if there is one. */
export function exactRootOf({ coefficient, powers }: Term, index: number): Term | null {
  const size = new Fraction(wholeRootIn(coefficient.n, index), wholeRootIn(coefficient.d, index));
  const result = term(
    size.mul(coefficient.compare(0)),
    powers.map(({ base, exponent }) => ({ base, exponent: exponent.div(index) })),
  );
  const isWhole = result.powers.every(({ exponent }) => exponent.d === 1n);
  return isWhole && result.coefficient.pow(index).equals(coefficient) ? result : null;
}

/** The greatest common factor, with the sign of the first term, and what is left. */
export function withoutCommonFactor(terms: Term[]): { common: Term; rest: Term[] } {
  const common = scaled(commonFactorOf(terms), terms[0]?.coefficient.s ?? 1);
  return { common, rest: terms.map((each) => divided(each, common)) };
}

/** Factors over the rationals. Equal brackets come out written alike, so that they can cancel. */
export function factorize(expr: Expr): Term {
  const { coefficient, powers } = termOf(expr);
  const parts = powers.map((power) =>
    isSum(power.base) && power.exponent.d === 1n && power.exponent.abs().lte(99)
      ? toPower(factorSum(power.base), power.exponent.valueOf())
      : term(1, [power]),
  );
  return times(term(coefficient), ...parts);
}

function factorSum(sum: Expr): Term {
  const terms = collected(termsOf(sum));
  if (terms.length < 2) return terms[0] ?? term(0);
  const { common, rest } = withoutCommonFactor(terms);
  const bracket = fromTerms(rest);
  const key = tex(bracket);
  const factors = known.get(key) ?? irreducibleFactorsOf(bracket);
  known.set(key, factors);
  return times(common, factors);
}

function irreducibleFactorsOf(bracket: Expr): Term {
  const terms = polynomialOf(bracket) ?? [];
  const degree = Math.max(
    ...terms.map(({ powers }) => powers.reduce((sum, { exponent }) => sum + exponent.valueOf(), 0)),
  );
  if (degree < 2) return termOf(bracket);
  if (degree > HIGHEST_DEGREE) decline('a degree too high to factor');

  // The engine gives some letters a meaning of their own, so it gets them under neutral names.
  const letters = lettersIn(bracket);
  const written = terms.map(({ coefficient, powers }): MathJsonExpression => [
    'Multiply',
    { num: coefficient.toFraction() },
    ...powers.map(({ base, exponent }): MathJsonExpression => [
      'Power',
      `z_${letters.indexOf(tex(base))}`,
      exponent.valueOf(),
    ]),
  ]);

  function sumIn(json: unknown): Term[] {
    if (typeof json === 'number') return [term(json)];
    if (typeof json === 'string') return [termOf(letter(letters[Number(json.slice(2))] ?? json))];
    const [head, ...operands] = Array.isArray(json) ? (json as unknown[]) : [];
    const parts = operands.map(sumIn);
    if (head === 'Rational') return [term(new Fraction(Number(operands[0]), Number(operands[1])))];
    if (head === 'Add') return parts.flat();
    if (head === 'Negate') return negated(parts.flat());
    if (head === 'Multiply') return parts.reduce(expanded);
    if (head === 'Power')
      return sumIn(operands[0]).map((base) => toPower(base, Number(operands[1])));
    return decline('a factor with very large coefficients');
  }

  function productIn(json: unknown): Term {
    const [head, ...operands] = Array.isArray(json) ? (json as unknown[]) : [];
    if (head === 'Power') return toPower(productIn(operands[0]), Number(operands[1]));
    if (head !== 'Add') return times(...operands.map(productIn));
    return termOf(fromTerms(withoutCommonFactor(collected(sumIn(json))).rest));
  }

  return productIn(factor(engine.box(['Add', ...written])).json);
}

/** What must hold for a product not to be zero, such as `x ≠ 2`. */
export function nonZero({ powers }: Term): Expr[] {
  return powers.flatMap(({ base }) => {
    const [name, ...others] = lettersIn(base);
    if (!name) return [];
    const x = letter(name);
    const terms = (others.length ? null : polynomialOf(base)) ?? [];
    const [c, b, a] = [
      coefficientOf(terms, x, 0),
      coefficientOf(terms, x, 1),
      coefficientOf(terms, x, 2),
    ];
    if (degreeOf(terms, x) === 1) return relation(x, '\\ne', num(c.neg().div(b)));
    if (degreeOf(terms, x) === 2 && b.mul(b).lt(a.mul(c).mul(4))) return [];
    return relation(base, '\\ne', num(0));
  });
}
