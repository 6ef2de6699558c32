import type Fraction from 'fraction.js';
import { bare, is, mul, num, valueOf, type Expr } from './expr';
import { terminates, type Notation } from './tex';

export interface Ratio {
  negative: boolean;
  top: Expr;
  bottom: Expr;
}

/** The value of a number that is written without a fraction bar. */
export function plainValueOf(expr: Expr, notation: Notation): Fraction | null {
  const value = valueOf(expr);
  return value && (value.d === 1n || (notation === 'decimals' && terminates(value))) ? value : null;
}

export function productOf(...factors: Expr[]): Expr {
  return mul(...factors.filter((factor) => !is(factor, 1)));
}

/** One term as a numerator and a denominator, which is 1 where it has no bar. */
export function ratioOf(expr: Expr, notation: Notation): Ratio {
  if (expr.op === 'frac') return { negative: false, top: expr.args[0], bottom: expr.args[1] };
  if (expr.op === 'number' && !plainValueOf(expr, notation)) {
    return { negative: false, top: num(expr.value.n), bottom: num(expr.value.d) };
  }
  if (expr.op !== 'neg' && expr.op !== 'mul')
    return { negative: false, top: bare(expr), bottom: num(1) };
  const parts = expr.args.map((arg) => ratioOf(arg, notation));
  return {
    negative: parts.reduce((negative, part) => negative !== part.negative, expr.op === 'neg'),
    top: productOf(...parts.map(({ top }) => top)),
    bottom: productOf(...parts.map(({ bottom }) => bottom)),
  };
}

/** Whether a fraction bar stands in it, exponents and what is under roots aside. */
export function hasBar(expr: Expr, notation: Notation): boolean {
  if (expr.op === 'number') return !plainValueOf(expr, notation);
  if (expr.op === 'pow') return hasBar(expr.args[0], notation);
  if (['root', 'log', 'abs'].includes(expr.op)) return false;
  return expr.op === 'frac' || expr.op === 'div' || expr.args.some((arg) => hasBar(arg, notation));
}
