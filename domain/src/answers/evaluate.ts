import { OPERATIONS } from './operations';
import type { Expr } from './parse';
import { OUT_OF_REACH, add, isReal, multiply, value, wholeNumber, type Value } from './values';

/** A value for each letter. */
export type Point = Readonly<Record<string, Value | number>>;

/** Among the real numbers, the square root or logarithm of a negative number is undefined. */
export type Numbers = 'real' | 'complex';

const CONSTANTS: Point = { Pi: Math.PI, e: Math.E, i: value(0, 1) };
const MAX_SERIES_TERMS = 1000;

/** Null where the expression is undefined, lacks a letter's value, or is out of reach. */
export function evaluate(expr: Expr, point: Point = {}, among: Numbers = 'complex'): Value | null {
  const result = attempt(expr, point, among);
  return result === OUT_OF_REACH ? null : result;
}

/** As `evaluate`, but tells undefined (null) from `OUT_OF_REACH`. */
export function attempt(whole: Expr, start: Point, among: Numbers): Value | null {
  let termsLeft = MAX_SERIES_TERMS;

  function visit(expr: Expr | undefined, point: Point): Value | null {
    if (expr === undefined) return OUT_OF_REACH;
    if (typeof expr !== 'object') {
      const known = typeof expr === 'number' ? expr : (point[expr] ?? CONSTANTS[expr]);
      return typeof known === 'number' ? value(known) : (known ?? OUT_OF_REACH);
    }
    if (expr[0] === 'Sum' || expr[0] === 'Product') return series(expr, point);
    const operands: Value[] = [];
    for (let index = 1; index < expr.length; index++) {
      const operand = visit(expr[index], point);
      if (operand === null || operand === OUT_OF_REACH) return operand;
      operands.push(operand);
    }
    const operation = OPERATIONS[expr[0]];
    if (!operation || operands.length < Math.max(1, operation.length)) return OUT_OF_REACH;
    const result = operation(...operands);
    return result && among === 'real' && !isReal(result) ? null : result;
  }

  function series([head, term, index, ...bounds]: readonly Expr[], point: Point): Value | null {
    const [from, to] = bounds.map((bound) => wholeNumber(visit(bound, point) ?? OUT_OF_REACH));
    if (typeof index !== 'string' || typeof from !== 'number' || typeof to !== 'number') {
      return OUT_OF_REACH;
    }
    termsLeft -= Math.abs(to - from) + 1;
    let total = value(head === 'Sum' ? 0 : 1);
    for (let at = from; at <= to && termsLeft >= 0; at++) {
      const next = visit(term, { ...point, [index]: at });
      if (!next) return null;
      total = head === 'Sum' ? add(total, next) : multiply(total, next);
    }
    return termsLeft < 0 ? OUT_OF_REACH : total;
  }

  return visit(whole, start);
}
