import {
  OUT_OF_REACH,
  add,
  divide,
  exp,
  isReal,
  ln,
  multiply,
  power,
  size,
  subtract,
  value,
  wholeNumber,
  type Value,
} from './values';

/** Null where the result is undefined. */
type Operation = (...operands: Value[]) => Value | null;

const ONE = value(1);
const LARGEST_FACTORIAL = 170;

function ofReal(apply: (x: number) => number): (a: Value) => Value | null {
  return (a) => {
    if (!isReal(a) || a.error > 0.1) return OUT_OF_REACH;
    const near = [a.re, a.re - a.error, a.re + a.error].map((x) => apply(x));
    const [result, ...others] = near.filter((y) => !Number.isNaN(y));
    if (result === undefined) return null;
    return value(result, 0, Math.max(a.error, ...others.map((y) => Math.abs(y - result))));
  };
}

function ofWholeNumbers(apply: (...numbers: number[]) => number): Operation {
  return (...operands) => {
    const numbers = operands.map(wholeNumber).filter((number) => number !== null);
    if (numbers.length === 0 || numbers.length < operands.length) return OUT_OF_REACH;
    const result = apply(...numbers);
    return value(result, 0, Number.isSafeInteger(result) ? 0 : Math.abs(result) * 1e-13);
  };
}

function quotient(above: Value | null, below: Value | null): Value | null {
  return below === OUT_OF_REACH ? below : above && below && divide(above, below);
}

function factorial(n: number): number {
  if (n < 0 || n > LARGEST_FACTORIAL) return NaN;
  return n === 0 ? 1 : n * factorial(n - 1);
}

function binomial(n: number, k: number): number {
  const fewer = Math.min(k, n - k);
  if (!(n >= 0 && fewer <= LARGEST_FACTORIAL)) return NaN;
  if (fewer <= 0) return fewer === 0 ? 1 : 0;
  return Math.round((binomial(n - 1, fewer - 1) * n) / fewer);
}

function gcd(a: number, b: number): number {
  return b ? gcd(b, a % b) : Math.abs(a);
}

function rounding(round: (x: number) => number): Operation {
  return (a) => (isReal(a) && a.error < 0.1 ? value(wholeNumber(a) ?? round(a.re)) : OUT_OF_REACH);
}

const sin = ofReal(Math.sin);
const cos = ofReal(Math.cos);

export const OPERATIONS: Record<string, Operation> = {
  Add: (...terms) => terms.reduce(add),
  Subtract: (...terms) => terms.reduce(subtract),
  Negate: (a) => subtract(value(0), a),
  Multiply: (...factors) => factors.reduce(multiply),
  Divide: divide,
  Power: power,
  Sqrt: (a) => power(a, value(0.5)),
  Root: (a, index) => {
    const exponent = divide(ONE, index);
    return exponent && power(a, exponent);
  },
  Abs: (a) => value(size(a), 0, a.error),
  Exp: exp,
  Ln: ln,
  Lb: (a) => quotient(ln(a), value(Math.LN2)),
  Log: (a, base = value(10)) => quotient(ln(a), ln(base)),
  Degrees: (a) => multiply(a, value(Math.PI / 180)),
  Sin: sin,
  Cos: cos,
  Tan: (a) => quotient(sin(a), cos(a)),
  Cot: (a) => quotient(cos(a), sin(a)),
  Sec: (a) => quotient(ONE, cos(a)),
  Csc: (a) => quotient(ONE, sin(a)),
  Arcsin: ofReal(Math.asin),
  Arccos: ofReal(Math.acos),
  Arctan: ofReal(Math.atan),
  Floor: rounding(Math.floor),
  Ceil: rounding(Math.ceil),
  Factorial: ofWholeNumbers(factorial),
  Binomial: ofWholeNumbers(binomial),
  GCD: ofWholeNumbers((...numbers) => numbers.reduce(gcd)),
  LCM: ofWholeNumbers((...numbers) => numbers.reduce((a, b) => Math.abs(a * b) / gcd(a, b))),
};
