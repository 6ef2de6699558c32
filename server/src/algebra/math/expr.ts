import Fraction from 'fraction.js';

export type Sign = '=' | '<' | '>' | '\\le' | '\\ge' | '\\ne' | '\\approx';
type Verdict = 'no solution' | 'all real numbers' | 'undefined';

/**
 * Math as it stands on the board, which an engine's canonical form would lose: `2 + 3` is not `5`.
 * A number is never negative, and `a - b` is the sum of `a` and `neg(b)`.
 */
export type Expr = { bracketed?: boolean } & (
  | { op: 'number'; value: Fraction; written?: string; args: [] }
  | { op: 'letter' | 'constant'; name: string; args: [] }
  | { op: 'verdict'; name: Verdict; args: [] }
  | { op: 'neg' | 'plusMinus' | 'abs' | 'percent'; args: [Expr] }
  | { op: 'frac' | 'div' | 'pow' | 'root' | 'log' | 'mixed'; args: [Expr, Expr] }
  | { op: 'add' | 'mul' | 'or' | 'and'; args: Expr[] }
  | { op: 'relation'; sign: Sign; args: [Expr, Expr] }
  | { op: 'between'; signs: [Sign, Sign]; args: [Expr, Expr, Expr] }
);
export type Relation = Extract<Expr, { op: 'relation' }>;
type Equation = Relation & { sign: '=' };

export const letter = (name: string): Expr => ({ op: 'letter', name, args: [] });
export const constant = (name: string): Expr => ({ op: 'constant', name, args: [] });
export const verdict = (name: Verdict): Expr => ({ op: 'verdict', name, args: [] });
export const neg = (of: Expr): Expr => ({ op: 'neg', args: [of] });
export const plusMinus = (of: Expr): Expr => ({ op: 'plusMinus', args: [of] });
export const abs = (of: Expr): Expr => ({ op: 'abs', args: [of] });
export const frac = (top: Expr, bottom: Expr): Expr => ({ op: 'frac', args: [top, bottom] });
export const div = (left: Expr, right: Expr): Expr => ({ op: 'div', args: [left, right] });
export const pow = (base: Expr, exponent: Expr): Expr => ({ op: 'pow', args: [base, exponent] });
export const root = (of: Expr, index = 2): Expr => ({ op: 'root', args: [of, num(index)] });
export const log = (of: Expr, base: Expr): Expr => ({ op: 'log', args: [of, base] });
export const bracketed = (expr: Expr): Expr => ({ ...expr, bracketed: true });
export const bare = (expr: Expr): Expr => ({ ...expr, bracketed: false });
export const signed = (negative: boolean, expr: Expr): Expr => (negative ? neg(expr) : expr);

export function num(from: Fraction | number | bigint): Expr {
  const value = new Fraction(from);
  return signed(value.lt(0), { op: 'number', value: value.abs(), args: [] });
}

function list(op: 'add' | 'mul' | 'or' | 'and', args: Expr[], empty: Expr): Expr {
  return args.length > 1 ? { op, args } : (args[0] ?? empty);
}
export const add = (...terms: Expr[]): Expr => list('add', terms, num(0));
export const mul = (...factors: Expr[]): Expr => list('mul', factors, num(1));
export const or = (...cases: Expr[]): Expr => list('or', cases, verdict('no solution'));
export const and = (...parts: Expr[]): Expr => list('and', parts, verdict('all real numbers'));
export const minus = (left: Expr, right: Expr): Expr => add(left, neg(right));

export function relation(left: Expr, sign: Sign, right: Expr): Relation {
  return { op: 'relation', sign, args: [left, right] };
}
export const equation = (left: Expr, right: Expr): Relation => relation(left, '=', right);

/** A fraction or a power, without the bar or the exponent where that would be 1. */
export const over = (top: Expr, bottom: Expr): Expr => (is(bottom, 1) ? top : frac(top, bottom));
export function raised(base: Expr, exponent: Fraction | number): Expr {
  return new Fraction(exponent).equals(1) ? base : pow(base, num(exponent));
}

/** The value of a plain signed number; null for anything that has still to be worked out. */
export function valueOf(expr: Expr): Fraction | null {
  const { negative, size } = splitSign(expr);
  if (size.op !== 'number') return null;
  return negative ? size.value.neg() : size.value;
}

export function integerOf(expr: Expr): number | null {
  const value = valueOf(expr);
  return value?.d === 1n ? value.valueOf() : null;
}

export const is = (expr: Expr, value: number): boolean => valueOf(expr)?.equals(value) ?? false;
export const isNumber = (expr: Expr): boolean => valueOf(expr) !== null;
export const isSum = (expr: Expr): boolean => expr.op === 'add';
export const isImaginary = (expr: Expr): boolean => expr.op === 'constant' && expr.name === 'i';
export const isEquation = (expr: Expr): expr is Equation =>
  expr.op === 'relation' && expr.sign === '=';

export function splitSign(expr: Expr): { negative: boolean; size: Expr } {
  return expr.op === 'neg'
    ? { negative: true, size: expr.args[0] }
    : { negative: false, size: expr };
}

export const addendsOf = (expr: Expr): Expr[] => (expr.op === 'add' ? expr.args : [expr]);
export const openAddendsOf = (expr: Expr): Expr[] => (expr.bracketed ? [expr] : addendsOf(expr));
export const factorsOf = (expr: Expr): Expr[] => (expr.op === 'mul' ? expr.args : [expr]);
export const baseOf = (expr: Expr): Expr => (expr.op === 'pow' ? expr.args[0] : expr);
export const exponentOf = (expr: Expr): Expr => (expr.op === 'pow' ? expr.args[1] : num(1));
export const casesOf = (expr: Expr): Expr[] => (expr.op === 'or' ? expr.args : [expr]);
export const nodesOf = (expr: Expr): Expr[] => [expr, ...expr.args.flatMap(nodesOf)];

export function contains(expr: Expr, test: (node: Expr) => boolean): boolean {
  return test(expr) || expr.args.some((arg) => contains(arg, test));
}
export const has = (expr: Expr, ...ops: Expr['op'][]): boolean =>
  contains(expr, (node) => ops.includes(node.op));
export const mentions = (expr: Expr, name: string): boolean =>
  contains(expr, (node) => node.op === 'letter' && node.name === name);

export function lettersIn(expr: Expr): string[] {
  const names = nodesOf(expr).flatMap((node) => (node.op === 'letter' ? [node.name] : []));
  return [...new Set(names)].sort();
}

export function mapArgs<E extends Expr>(expr: E, change: (arg: Expr, index: number) => Expr): E {
  return expr.args.length ? { ...expr, args: expr.args.map(change) } : expr;
}

/** Replaces the outermost nodes for which `change` gives something. */
export function replace(expr: Expr, change: (node: Expr) => Expr | null | undefined): Expr {
  return change(expr) ?? mapArgs(expr, (arg) => replace(arg, change));
}

/** Puts values in for letters, in brackets wherever a product or a sign needs them. */
export function substitute(expr: Expr, values: ReadonlyMap<string, Expr>): Expr {
  return replace(expr, (node) => {
    const value = node.op === 'letter' ? values.get(node.name) : undefined;
    return value && bracketed(value);
  });
}

export function withConstant(expr: Expr, name: string): Expr {
  return replace(expr, (node) =>
    node.op === 'letter' && node.name === name ? { ...node, op: 'constant' } : null,
  );
}

/** All of the items, or null if one is missing. */
export function every<T>(items: (T | null | undefined)[]): T[] | null {
  const present = items.filter((item) => item !== null && item !== undefined);
  return present.length === items.length ? present : null;
}
