/**
 * A complex number with a bound on how far rounding may have moved it. The bound is what tells
 * `0.1 + 0.2 - 0.3`, which is zero, from `10^{-17}`, which is not; no fixed tolerance can.
 */
export interface Value {
  re: number;
  im: number;
  error: number;
}

/** Defined, but too large or too much work to find. */
export const OUT_OF_REACH: Value = { re: 0, im: 0, error: Infinity };

export function size({ re, im }: Value): number {
  return im === 0 ? Math.abs(re) : Math.hypot(re, im);
}

export function value(re: number, im = 0, error = 0): Value {
  const bound = error + Number.EPSILON * (Math.abs(re) + Math.abs(im));
  return Number.isFinite(bound) ? { re, im, error: bound } : OUT_OF_REACH;
}

export function isZero(a: Value): boolean {
  return size(a) <= 2 * a.error;
}

export function isReal(a: Value): boolean {
  return Math.abs(a.im) <= 2 * a.error;
}

export function wholeNumber(a: Value): number | null {
  const whole = Math.round(a.re);
  return a.error < 0.1 && isZero(subtract(a, value(whole))) ? whole : null;
}

/** Null where rounding has left too few digits to tell. */
export function sameValue(a: Value, b: Value): boolean | null {
  const gap = subtract(a, b);
  if (!isZero(gap)) return false;
  return gap.error <= 1e-3 * Math.max(1, size(a)) ? true : null;
}

export function add(a: Value, b: Value): Value {
  return value(a.re + b.re, a.im + b.im, a.error + b.error);
}

export function subtract(a: Value, b: Value): Value {
  return value(a.re - b.re, a.im - b.im, a.error + b.error);
}

export function multiply(a: Value, b: Value): Value {
  const error = size(a) * b.error + size(b) * a.error + a.error * b.error;
  return value(a.re * b.re - a.im * b.im, a.re * b.im + a.im * b.re, error);
}

export function divide(a: Value, b: Value): Value | null {
  if (isZero(b)) return null;
  const length = size(b);
  const error = (a.error + (size(a) / length) * b.error) / (length - b.error);
  if (b.im === 0) return value(a.re / b.re, a.im / b.re, error);
  const { re, im } = multiply(a, value(b.re / length, -b.im / length));
  return value(re / length, im / length, error);
}

export function exp(a: Value): Value {
  const length = Math.exp(a.re);
  if (length === 0) return OUT_OF_REACH;
  return value(length * Math.cos(a.im), length * Math.sin(a.im), length * Math.expm1(a.error));
}

export function ln(a: Value): Value | null {
  if (isZero(a)) return null;
  const angle = Math.atan2(isReal(a) ? 0 : a.im, a.re);
  return value(Math.log(size(a)), angle, a.error / (size(a) - a.error));
}

export function power(base: Value, exponent: Value): Value | null {
  const logarithm = ln(base);
  if (!logarithm) return exponent.re > 0 ? value(0, 0, (3 * base.error) ** exponent.re) : null;
  const principal = exp(multiply(exponent, logarithm));
  if (principal === OUT_OF_REACH || !isReal(base) || !isReal(exponent)) return principal;
  const length = Math.abs(base.re) ** exponent.re;
  if (base.re > 0) return value(length, 0, principal.error);
  // At school an odd root of a negative number is the real one.
  for (const index of [1, 3, 5, 7, 9]) {
    const times = wholeNumber(multiply(exponent, value(index)));
    if (times !== null) return value(times % 2 === 0 ? length : -length, 0, principal.error);
  }
  return principal;
}
