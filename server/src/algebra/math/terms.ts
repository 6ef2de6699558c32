import Fraction from 'fraction.js';
import {
  add,
  addendsOf,
  bare,
  contains,
  frac,
  has,
  is,
  isImaginary,
  mul,
  num,
  raised,
  signed,
  valueOf,
  type Expr,
} from './expr';
import { tex } from './tex';

export interface Power {
  base: Expr;
  exponent: Fraction;
}

/** A number times powers. A base may be anything: a letter, a root, a whole bracket. */
export interface Term {
  coefficient: Fraction;
  powers: Power[];
}

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);

export function term(coefficient: Fraction | number | bigint, powers: Power[] = []): Term {
  return { coefficient: new Fraction(coefficient), powers };
}

export function powerOf(expr: Expr): Power {
  const exponent = expr.op === 'pow' && valueOf(expr.args[1]);
  return exponent ? { base: bare(expr.args[0]), exponent } : { base: bare(expr), exponent: ONE };
}

export function termOf(expr: Expr): Term {
  if (expr.op === 'number') return term(expr.value);
  if (expr.op === 'neg') return scaled(termOf(expr.args[0]), -1);
  if (expr.op === 'mul') return merged(expr.args.map(termOf));
  if (expr.op === 'frac') {
    const divisor = valueOf(expr.args[1]);
    if (divisor && !divisor.equals(0)) return scaled(termOf(expr.args[0]), divisor.inverse());
  }
  return term(1, [powerOf(expr)]);
}

export const termsOf = (expr: Expr): Term[] => (is(expr, 0) ? [] : addendsOf(expr).map(termOf));

export function scaled({ coefficient, powers }: Term, by: Fraction | number | bigint): Term {
  return term(coefficient.mul(by), powers);
}
export const unsigned = (of: Term): Term => scaled(of, of.coefficient.s);
export const negated = (terms: Term[]): Term[] => terms.map((each) => scaled(each, -1));

function merged(terms: Term[]): Term {
  const powers = new Map<string, Power>();
  for (const { base, exponent } of terms.flatMap((each) => each.powers)) {
    const key = tex(base);
    powers.set(key, { base, exponent: exponent.add(powers.get(key)?.exponent ?? 0) });
  }
  return term(
    terms.reduce((product, each) => product.mul(each.coefficient), ONE),
    [...powers.values()].filter(({ exponent }) => !exponent.equals(0)),
  );
}

/** The product, with its letters in alphabetical order. */
export function times(...terms: Term[]): Term {
  const { coefficient, powers } = merged(terms);
  const name = ({ base }: Power): string => (base.op === 'letter' ? base.name : '~');
  return term(
    coefficient,
    powers.toSorted((a, b) => Number(name(a) > name(b)) - Number(name(a) < name(b))),
  );
}

/** A term to a whole power, which may be negative. */
export function toPower({ coefficient, powers }: Term, n: number): Term {
  return term(
    coefficient.pow(n),
    powers.map(({ base, exponent }) => ({ base, exponent: exponent.mul(n) })),
  );
}
export const divided = (top: Term, bottom: Term): Term => merged([top, toPower(bottom, -1)]);

export function exponentIn({ powers }: Term, base: Expr): Fraction {
  const key = tex(base);
  return powers.find((power) => tex(power.base) === key)?.exponent ?? ZERO;
}

function combined(
  terms: Term[],
  coefficient: Fraction,
  pick: (a: Fraction, b: Fraction) => Fraction,
): Term {
  const bases = new Map(terms.flatMap((each) => each.powers).map(({ base }) => [tex(base), base]));
  const powers = [...bases.values()].map((base) => ({
    base,
    exponent: terms.map((each) => exponentIn(each, base)).reduce(pick),
  }));
  return times(term(coefficient, powers));
}

export function commonFactorOf(terms: Term[]): Term {
  const coefficient = terms.reduce((gcd, each) => gcd.gcd(each.coefficient), ZERO);
  return combined(terms, coefficient, (a, b) => (a.lt(b) ? a : b));
}

export function commonMultipleOf(terms: Term[]): Term {
  const coefficient = terms.reduce((lcm, each) => lcm.lcm(each.coefficient), ONE);
  return combined(terms, coefficient, (a, b) => (a.gt(b) ? a : b));
}

export const isOne = ({ coefficient, powers }: Term): boolean =>
  coefficient.equals(1) && !powers.length;

/** Like terms have the same kind. */
export function kindOf({ powers }: Term): string {
  return powers
    .map(({ base, exponent }) => `${tex(base)}^${exponent.toFraction()}`)
    .sort()
    .join(' ');
}

export function likeGroups(terms: Term[]): Term[][] {
  const groups = new Map<string, Term[]>();
  for (const each of terms) groups.set(kindOf(each), [...(groups.get(kindOf(each)) ?? []), each]);
  return [...groups.values()];
}

/** Highest powers first; then plain numbers, roots, and multiples of i. */
export function ordered(terms: Term[]): Term[] {
  const letters = commonMultipleOf(terms.map((each) => term(1, each.powers)))
    .powers.map(({ base }) => base)
    .filter((base) => base.op === 'letter');
  const lateness = ({ powers }: Term): number =>
    powers.reduce(
      (sum, { base }) => sum + (isImaginary(base) ? 9 : has(base, 'letter') ? -1 : 1),
      0,
    );
  return terms.toSorted((a, b) => {
    const byDegree = letters.map((each) => exponentIn(b, each).compare(exponentIn(a, each)));
    return byDegree.find(Boolean) ?? lateness(a) - lateness(b);
  });
}

export function collected(terms: Term[]): Term[] {
  return likeGroups(ordered(terms))
    .map((group) => group.reduce((a, b) => term(a.coefficient.add(b.coefficient), a.powers)))
    .filter(({ coefficient }) => !coefficient.equals(0));
}

export function expanded(left: Term[], right: Term[]): Term[] {
  return left.flatMap((a) => right.map((b) => times(a, b)));
}

function placeOf({ base }: Power): number {
  if (isImaginary(base)) return 2.5;
  return ['number', 'constant', 'letter', 'pow', 'add', 'abs', 'root', 'log'].indexOf(base.op);
}

export function fromTerm({ coefficient, powers }: Term): Expr {
  if (coefficient.equals(0) || !powers.length) return num(coefficient);
  const factors = powers
    .toSorted((a, b) => placeOf(a) - placeOf(b))
    .map(({ base, exponent }) => raised(base, exponent));
  const led = (size: Fraction): Expr => mul(...(size.equals(1) ? [] : [num(size)]), ...factors);
  const size = coefficient.abs();
  // Books print 3/4 x with the fraction in front, but a root above the bar.
  const aboveBar = size.d > 1n && factors.some((each) => contains(each, ({ op }) => op === 'root'));
  return signed(coefficient.lt(0), aboveBar ? frac(led(size.mul(size.d)), num(size.d)) : led(size));
}

export const fromTerms = (terms: Term[]): Expr => add(...terms.map(fromTerm));

/** Whether it is one term with no bracket to open and no fraction or power to work out. */
export function isMonomial(expr: Expr): boolean {
  if (expr.op === 'neg' || expr.op === 'mul') return expr.args.every(isMonomial);
  if (expr.op === 'frac') return isMonomial(expr.args[0]) && expr.args[1].op === 'number';
  if (expr.op !== 'pow')
    return ['number', 'letter', 'constant', 'root', 'log', 'abs'].includes(expr.op);
  return ['letter', 'constant'].includes(expr.args[0].op) || has(expr.args[1], 'letter');
}

/** The terms of a sum of monomials; null for anything else. */
export function flatTermsOf(expr: Expr): Term[] | null {
  return addendsOf(expr).every(isMonomial) ? termsOf(expr) : null;
}

/** The terms of a polynomial with rational coefficients; null for anything else. */
export function polynomialOf(expr: Expr): Term[] | null {
  const isWhole = ({ base, exponent }: Power): boolean =>
    base.op === 'letter' && exponent.d === 1n && exponent.gt(0);
  const terms = flatTermsOf(expr);
  return terms?.every(({ powers }) => powers.every(isWhole)) ? terms : null;
}

export function degreeOf(terms: Term[], base: Expr): number {
  return Math.max(0, ...terms.map((each) => exponentIn(each, base).valueOf()));
}

export function coefficientOf(terms: Term[], base: Expr, degree: number): Fraction {
  return terms
    .filter((each) => exponentIn(each, base).equals(degree))
    .reduce((sum, each) => sum.add(each.coefficient), ZERO);
}
