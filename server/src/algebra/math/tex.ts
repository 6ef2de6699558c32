import type Fraction from 'fraction.js';
import { baseOf, factorsOf, is, isEquation, type Expr } from './expr';

/** How a number that is not whole is written. */
export type Notation = 'fractions' | 'decimals';

const MOST_PLACES = 40;

export function terminates(value: Fraction): boolean {
  return 10n ** BigInt(MOST_PLACES) % value.d === 0n;
}

export function decimalTex(value: Fraction): string {
  return value.toString(MOST_PLACES).replace(/\((\d+)\)/, '\\overline{$1}');
}

// Rules compare math by its TeX, and so ask for the same node many times. Nodes never change.
const known = { fractions: new WeakMap<Expr, string>(), decimals: new WeakMap<Expr, string>() };

export function tex(expr: Expr, notation: Notation = 'fractions'): string {
  const written = known[notation].get(expr) ?? write(expr, notation);
  known[notation].set(expr, written);
  return written;
}

function write(expr: Expr, notation: Notation): string {
  const plain = (arg: Expr): string => tex(arg, notation);
  const guarded = (arg: Expr, ...ops: Expr['op'][]): string =>
    ops.includes(arg.op) ? inBrackets(plain(arg)) : plain(arg);
  switch (expr.op) {
    case 'number':
      return expr.written ?? numberTex(expr.value, notation);
    case 'letter':
    case 'constant':
      return expr.name;
    case 'verdict':
      return `\\text{${expr.name}}`;
    case 'neg':
      return `-${guarded(expr.args[0], 'add', 'neg')}`;
    case 'plusMinus':
      return `\\pm ${guarded(expr.args[0], 'add', 'neg')}`;
    case 'abs':
      return `\\left|${plain(expr.args[0])}\\right|`;
    case 'percent':
      return `${plain(expr.args[0])}\\%`;
    case 'mixed':
      return expr.args.map((part) => tex(part)).join('');
    case 'frac':
      return `\\frac{${plain(expr.args[0])}}{${plain(expr.args[1])}}`;
    case 'div':
      return `${guarded(expr.args[0], 'add')} \\div ${guarded(expr.args[1], 'add', 'mul', 'neg', 'div')}`;
    case 'pow': {
      const base = plain(expr.args[0]);
      const standsAlone = isSingle(expr.args[0], base) || expr.args[0].op === 'abs';
      return `${standsAlone ? base : inBrackets(base)}^{${plain(expr.args[1])}}`;
    }
    case 'root':
      return `\\sqrt${is(expr.args[1], 2) ? '' : `[${plain(expr.args[1])}]`}{${plain(expr.args[0])}}`;
    case 'log': {
      const [of, base] = expr.args;
      const name = plain(base) === 'e' ? '\\ln' : is(base, 10) ? '\\log' : `\\log_{${plain(base)}}`;
      return isSingle(of, plain(of)) ? `${name} ${plain(of)}` : name + inBrackets(plain(of));
    }
    case 'add':
      return expr.args.map((term, index) => addendTex(term, plain(term), index === 0)).join('');
    case 'mul':
      return productTex(expr.args, notation);
    case 'relation':
      return expr.args.map(plain).join(signTex(expr.sign));
    case 'between':
      return expr.args.map((part, at) => plain(part) + signTex(expr.signs[at] ?? '')).join('');
    case 'or':
      return expr.args.map(plain).join(' \\text{ or } ');
    case 'and':
      return expr.args.every(isEquation)
        ? `\\begin{cases}${expr.args.map(plain).join(' \\\\ ')}\\end{cases}`
        : expr.args.map(plain).join(' \\text{ and } ');
  }
}

/** Whether two pieces of math are written alike. */
export const alike = (a: Expr, b: Expr): boolean => tex(a) === tex(b);

export function distinct(exprs: Expr[]): Expr[] {
  return [...new Map(exprs.map((expr) => [tex(expr), expr])).values()];
}

function numberTex(value: Fraction, notation: Notation): string {
  if (value.d === 1n) return `${value.n}`;
  if (notation === 'decimals' && terminates(value)) return decimalTex(value);
  return `\\frac{${value.n}}{${value.d}}`;
}

const signTex = (sign: string): string => (sign.startsWith('\\') ? ` ${sign} ` : sign);

function inBrackets(inner: string): string {
  return /\\frac|\\sqrt|\^|\(/.test(inner) ? `\\left(${inner}\\right)` : `(${inner})`;
}

function isSingle(expr: Expr, written: string): boolean {
  return expr.op === 'letter' || expr.op === 'constant' || /^[\d.]+$/.test(written);
}

function addendTex(term: Expr, written: string, first: boolean): string {
  const plus = first ? '' : '+';
  if (term.op === 'add') return plus + inBrackets(written);
  if (term.op === 'plusMinus') return ` ${written}`;
  if (!written.startsWith('-')) return plus + written;
  return first || (term.op === 'neg' && !term.bracketed) ? written : plus + inBrackets(written);
}

function productTex(factors: Expr[], notation: Notation): string {
  let written = '';
  // A letter that comes round again starts a new factor: `xy \cdot x^2`, never `xyx^2`.
  let seen = new Set<string>();
  for (const [index, factor] of factors.entries()) {
    const [inner, base, before] = [tex(factor, notation), tex(baseOf(factor)), factors[index - 1]];
    const needsBrackets =
      ['add', 'neg', 'plusMinus', 'div'].includes(factor.op) ||
      (factorsOf(factor).at(-1)?.op === 'log' && index < factors.length - 1);
    // `x(y)` would look like a function, so a dot takes the place of such brackets.
    const afterLetter = /[a-z]$/i.test(written);
    const wrapped = needsBrackets || (factor.bracketed && !afterLetter);
    const runsOn =
      factor.bracketed || before?.op === 'root' || /^(\d|\\frac)/.test(inner) || seen.has(base);
    if (before && !wrapped && runsOn) {
      const scientific = before.op === 'number' && factor.op === 'pow' && base === '10';
      written += scientific ? ' \\times ' : ' \\cdot ';
      seen = new Set();
    } else if (/\\[a-z]+$/i.test(written)) written += ' ';
    seen.add(base);
    written += wrapped ? inBrackets(inner) : inner;
  }
  return written;
}
