import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { lettersOf, type Expr } from '@sqo/domain/answers/parse';
import {
  add,
  divide,
  exp,
  isZero,
  multiply,
  size,
  subtract,
  value,
  wholeNumber,
  type Value,
} from '@sqo/domain/answers/values';

/** Coefficients, the constant first. */
type Polynomial = Value[];
type Quotient = [above: Polynomial, below: Polynomial];

const MAX_DEGREE = 24;
const MAX_ROUNDS = 200;
const ZERO = value(0);
const ONE = value(1);

function sum(a: Polynomial, b: Polynomial): Polynomial {
  const terms = (a.length > b.length ? a : b).map((_, at) => add(a[at] ?? ZERO, b[at] ?? ZERO));
  return terms.slice(0, terms.findLastIndex((term) => !isZero(term)) + 1);
}

function product(a: Polynomial, b: Polynomial): Polynomial {
  const terms: Polynomial = [];
  a.forEach((x, i) =>
    b.forEach((y, j) => (terms[i + j] = add(terms[i + j] ?? ZERO, multiply(x, y)))),
  );
  return terms;
}

function times([a, b]: Quotient, [c, d]: Quotient): Quotient {
  return [product(a, c), product(b, d)];
}

function plus([a, b]: Quotient, [c, d]: Quotient): Quotient {
  return [sum(product(a, d), product(c, b)), product(b, d)];
}

function negated(a: Quotient): Quotient {
  return times(a, [[value(-1)], [ONE]]);
}

function inverse([above, below]: Quotient): Quotient {
  return [below, above];
}

function degreeOf([above, below]: Quotient): number {
  return Math.max(above.length, below.length) - 1;
}

/** The expression as one polynomial in `letter` over another, where it is one. */
export function asQuotient(expr: Expr, letter: string, point: Point): Quotient | null {
  if (expr === letter) return [[ZERO, ONE], [ONE]];
  if (typeof expr !== 'object' || !lettersOf(expr).includes(letter)) {
    const constant = evaluate(expr, point);
    return constant && [sum([constant], []), [ONE]];
  }
  const [head, ...written] = expr;
  const [first, ...others] = written.map((operand) => asQuotient(operand, letter, point));
  if (!first || !others.every((operand) => operand !== null)) return null;
  let result: Quotient | null = null;
  if (head === 'Add') result = others.reduce(plus, first);
  if (head === 'Subtract') result = others.map(negated).reduce(plus, first);
  if (head === 'Negate') result = negated(first);
  if (head === 'Multiply') result = others.reduce(times, first);
  if (head === 'Divide') result = others.map(inverse).reduce(times, first);
  if (head === 'Power' && written[1] !== undefined && !lettersOf(written[1]).includes(letter)) {
    result = raised(first, evaluate(written[1], point));
  }
  return result && degreeOf(result) <= MAX_DEGREE ? result : null;
}

function raised(base: Quotient, exponent: Value | null): Quotient | null {
  const count = exponent && wholeNumber(exponent);
  if (count === null || Math.abs(count) * Math.max(1, degreeOf(base)) > MAX_DEGREE) return null;
  const factors = Array<Quotient>(Math.abs(count)).fill(count < 0 ? inverse(base) : base);
  return factors.reduce(times, [[ONE], [ONE]]);
}

export function valueAt(polynomial: Polynomial, x: Value): Value {
  return polynomial.reduceRight((total, term) => add(multiply(total, x), term), ZERO);
}

/** Every complex root, all at once by the method of Durand and Kerner. */
export function polynomialRoots(polynomial: Polynomial): Value[] {
  const degree = polynomial.length - 1;
  const [constant = ZERO] = polynomial;
  const leading = polynomial[degree] ?? ZERO;
  if (degree < 1) return [];
  if (isZero(constant)) return [ZERO, ...polynomialRoots(polynomial.slice(1))];
  const spread = Math.log(size(constant) / size(leading)) / degree;
  const roots = polynomial.slice(1).map((_, at) => exp(value(spread, 0.4 + (6.2 * at) / degree)));
  for (let round = 0, isMoving = true; isMoving && round < MAX_ROUNDS; round++) {
    isMoving = false;
    for (const [at, root] of roots.entries()) {
      const gaps = roots.map((other, index) => (index === at ? leading : subtract(root, other)));
      const height = valueAt(polynomial, root);
      const { re, im } = subtract(root, divide(height, gaps.reduce(multiply)) ?? ZERO);
      roots[at] = value(re, im);
      isMoving ||= !isZero(height);
    }
  }
  return roots;
}
