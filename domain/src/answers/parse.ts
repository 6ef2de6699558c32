import { parse, type MathJsonExpression } from '@cortex-js/compute-engine/latex-syntax';
import { isWithinLimits, unwrap } from './brackets';
import { OPERATIONS } from './operations';

/** MathJSON that `evaluate` can work out: numbers, letters and known operations. */
export type Expr = number | string | readonly [string, ...Expr[]];

const STYLING =
  /\\(?:boxed|fbox|math(?:rm|bf|it)|boldsymbol|bm|underline|(?:text)?color\{\w+\})\s*\{/g;
const SIZING = /\\(?:(?:left|right)(?![a-z])\.?|[bB]igg?[lr]?(?![a-z])|(?:display|text)style|!)/g;
const LETTER = /^(?:[a-z]|alpha|beta|theta|phi|lambda|mu|rho|sigma|tau|omega)(?:_[a-z\d]+)?$/i;
const CONSTANTS = ['Pi', 'e', 'i'];
const MAX_TREE_DEPTH = 200;

/** Drops the TeX that changes how math looks but not what it says. */
export function withoutStyling(tex: string): string {
  return unwrap(tex, STYLING)
    .replace(/(\d)(?:,\\!\s*|\\,)(?=\d{3}(?!\d))/g, '$1{,}')
    .replace(SIZING, '')
    .replace(/\\\\|\\[,;: ]|~/g, (space) => (space === '\\\\' ? space : ' '))
    .replace(/\\[dtc](frac|binom)/g, '\\$1')
    .replace(/\\[lr]?vert(?![a-z])/g, '|')
    .trim();
}

/** Null where the TeX is not one expression that has a value once its letters have. */
export function parseMath(tex: string): Expr | null {
  if (!isWithinLimits(tex)) return null;
  const plain = withoutStyling(tex)
    .replace(/(?<![\d.])[1-9]\d{0,2}(?:\{,\}\d{3})+(?!\d)/g, (number) => number.replace(/\D/g, ''))
    .replace(/\{,\}/g, '.')
    .replace(/\\(sin|cos|tan)\^\{-1\}/g, '\\arc$1 ')
    .replace(/([\d.]+)\s*\\%/g, '($1/100)')
    .replace(/\\%/g, '(1/100)')
    // The parser takes `0.5(12)` for a repeating decimal, `P(1+r)` for a probability and `2e-1` for 0.2.
    .replace(/(?:\d*\.\d+|(?<!\\[a-zA-Z]*)[A-Z])(?=\s*\()/g, '{$&}')
    .replace(/(\d\s*)([eE])/g, '$1{$2}');
  const hasNumbersSideBySide = /(?<![_^\d]|\\(?:frac|sqrt|binom)\s*)\d+\s+\d/.test(plain);
  // The parser tries each way of pairing bars, and recurses once for each command or sign.
  const isCostly = plain.split('|').length > 13 || /(?:[-+]\s*|\\[a-z]+\s*){24}/.test(plain);
  if (hasNumbersSideBySide || isCostly) return null;
  const json = parse(plain);
  return json === null ? null : tidy(json, 0);
}

function isCall(json: MathJsonExpression): json is readonly [string, ...MathJsonExpression[]] {
  return Array.isArray(json);
}

function tidy(json: MathJsonExpression, depth: number): Expr | null {
  if (typeof json === 'number') return json;
  if (typeof json === 'string') return json === 'Pi' || LETTER.test(json) ? json : null;
  if (!isCall(json)) return 'num' in json ? numberOf(json.num) : null;
  if (depth > MAX_TREE_DEPTH) return null;
  const [head, ...written] = json;
  const operands: Expr[] = [];
  for (const operand of head === 'Sum' || head === 'Product' ? withBounds(written) : written) {
    const expr = tidy(operand, depth + 1);
    if (expr === null) return null;
    operands.push(expr);
  }
  switch (head) {
    case 'Delimiter':
    case 'List':
    case 'Set':
      return operands.length === 1 ? (operands[0] ?? null) : null;
    case 'InvisibleOperator':
    case 'At':
      return mixedNumber(written) ?? ['Multiply', ...operands];
    case 'Colon':
      return operands.length === 2 ? ['Divide', ...operands] : null;
    case 'Sum':
    case 'Product':
      return operands.length === 4 ? [head, ...operands] : null;
    default:
      return head in OPERATIONS ? [head, ...operands] : null;
  }
}

/** A series becomes `[head, term, index, from, to]`. */
function withBounds([term, bounds]: MathJsonExpression[]): MathJsonExpression[] {
  return term !== undefined && bounds && isCall(bounds) ? [term, ...bounds.slice(1)] : [];
}

function mixedNumber(factors: MathJsonExpression[]): Expr | null {
  const [first, fraction] = factors;
  if (factors.length !== 2 || first === undefined || !fraction || !isCall(fraction)) return null;
  const isNegative = isCall(first) && first[0] === 'Negate';
  const whole = isNegative ? first[1] : first;
  const [head, above, below] = fraction;
  if (head !== 'Divide' || typeof whole !== 'number') return null;
  if (typeof above !== 'number' || typeof below !== 'number' || above >= below) return null;
  const sum: Expr = ['Add', whole, ['Divide', above, below]];
  return isNegative ? ['Negate', sum] : sum;
}

function numberOf(written: string): number | null {
  const number = Number(written.replace(/\((\d+)\)/, (_, cycle: string) => cycle.repeat(20)));
  const hasUnderflowed = number === 0 && /^[^e]*[1-9]/.test(written);
  return Number.isFinite(number) && !hasUnderflowed ? number : null;
}

/** The letters that need a value, in alphabetical order. `e` and `i` have theirs. */
export function lettersOf(...exprs: Expr[]): string[] {
  const letters = exprs.flatMap((expr): string[] => {
    if (typeof expr === 'number') return [];
    if (typeof expr === 'string') return CONSTANTS.includes(expr) ? [] : [expr];
    const [head, ...operands] = expr;
    const index = head === 'Sum' || head === 'Product' ? operands[1] : null;
    return lettersOf(...operands).filter((letter) => letter !== index);
  });
  return [...new Set(letters)].sort();
}
