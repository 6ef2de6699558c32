import { splitOutside } from '@sqo/domain/answers/brackets';
import { evaluate } from '@sqo/domain/answers/evaluate';
import type { Expr } from '@sqo/domain/answers/parse';
import { unitOf } from '@sqo/domain/answers/units';
import { isReal, sameValue, size, subtract, type Value } from '@sqo/domain/answers/values';
import { roundingOf } from './rounding';
import { readingsOf, withoutWords, type Side } from './sides';

/** `doubtful` work may be right on a reading that code cannot confirm. */
export type Outcome = 'right' | 'wrong' | 'doubtful';

export interface Setting {
  isApproximate: boolean;
  /** The question and the step, which may speak of remainders, clocks or other bases. */
  context: string;
}

const SCALES: Record<string, number> = {
  dozen: 12,
  hundred: 100,
  thousand: 1e3,
  million: 1e6,
  billion: 1e9,
};
/** Calendar, clock, foot and pound; then km/h, calorie, torr, kilopascal and electronvolt. */
const CONVERSIONS = [7, 12, 16, 24, 52, 60, 365, 3600, 3.6, 4.184, 760, 101.325, 6.242e18];
const SUBSTANCE = /«(?:[A-Z][a-z]?_?\d*){2,}»|«[A-Z][a-z]?_?\d/;
const OTHER_ARITHMETIC =
  /\bbase[- ]?(?:\$?\d|two|five|eight)|binary|hexadecimal|octal|boolean|\bxor\b|\d_\{?\d/i;
const DEFINES_STAR = /\b[a-z] ?\* ?[a-z]\$? ?(?:=|as|is|to)/i;

export function valuesOf(readings: Expr[]): Value[] {
  return readings.map((expr) => evaluate(expr)).filter((found) => found !== null);
}

/** Judges an equality of two sides without letters. Null where there is nothing to compute. */
export function judgeArithmetic(left: Side, right: Side, setting: Setting): Outcome | null {
  const [[a], [b]] = [valuesOf(left.readings), valuesOf(right.readings)];
  if (!a || !b) return null;
  if (sameValue(a, b)) return 'right';
  const pairs = fairValues(left).flatMap((x) => fairValues(right).map((y) => [x, y] as const));
  if (pairs.some(([x, y]) => sameValue(x, y))) return 'right';
  const outcomes = pairs.map(([x, y]) => roundingOf(x, y, left, right, setting.isApproximate));
  if (outcomes.includes('right')) return 'right';
  const isExcused =
    outcomes.includes('doubtful') ||
    mayConvertUnits(a, b, left, right) ||
    (left.math.includes('%') && Math.abs(size(b) / size(a) - 100) < 1e-6 && size(b) <= 100) ||
    mayWrapAround(a, b, setting.context) ||
    OTHER_ARITHMETIC.test(setting.context) ||
    (left.math.includes('*') && DEFINES_STAR.test(setting.context)) ||
    [left, right].every(({ text }) => SUBSTANCE.test(text)) ||
    /\d:\d/.test(left.math + right.math);
  return isExcused ? 'doubtful' : 'wrong';
}

/** People write `2 + 3 = 5 × 2 = 10` and mean "and then times 2". */
export function carriesOn(left: Side, right: Side, setting: Setting): boolean {
  const { parts } = splitOutside(right.math, /(?<=[\d%)}] ?)(?:[-+*/]|\\times|\\cdot|\\div| \()/g);
  const [first = ''] = parts;
  const start = { ...right, text: first, math: first, readings: readingsOf(first) };
  return parts.length > 1 && judgeArithmetic(left, start, setting) === 'right';
}

function fairValues({ text, math, readings }: Side): Value[] {
  const inBaseUnits = text.replace(
    /([\d.,]+) ?«([^«»]*)»/g,
    (amount, number: string, word: string) => {
      const factor = SCALES[word] ?? unitOf(word).size;
      return factor ? `(${number}*${factor.toFixed(12)})` : amount;
    },
  );
  const spellings = new Set([
    withoutWords(inBaseUnits),
    // A percent sign may be a mere unit, but not where it scales a product.
    /\*|times|cdot/.test(math) ? math.replace(/(?<=\b100 ?)\\?%/, '') : math.replace(/\\?%/g, ''),
    math.replace(/^([^%]+?) ?\\?%$/, '($1)/100'),
    math.replace(/!$/, ''),
    math.replace(/\^\{\\circ\}|\^\\circ/g, '*\\pi/180'),
    math.replace(/\\pm/g, '-'),
    math.replace(/^(.+?) ?([-+]) ?([\d.]+\\?%)$/, '($1)(1$2$3)'),
    math.replace(/(?<=\b[1-9]\d{0,2}|\.\d{3})\.(?=\d{3}\b)|(?<=\d)(?:,|\{,\})(?=\d)/g, (mark) =>
      mark === '.' ? '' : '.',
    ),
    math.replace(/(\d) ?(?=\\frac)/g, '$1*'),
    math.replace(/(\d+)(?:-(\d\/\d)| \((\d\/\d)\))/g, '($1+$2$3)'),
    math.replace(
      /[\d.]+ ?(?:\\times|\\cdot|\*) ?10\^(?:\{[^{}]*\}|\(-?\d+\)|-?\d+)|[\d.]+e-?\d+/g,
      '($&)',
    ),
    math.replace(/(?<!\d)(\d+)\/(\d+)\/(\d+)\/(\d+)/g, '$1/$2*$4/$3'),
    math.replace(/\/ ?(\d+\/\d+)/g, '/($1)'),
  ]);
  spellings.delete(math);
  const all = [...readings, ...[...spellings].flatMap(readingsOf)];
  return valuesOf([
    ...all,
    ...all.filter((expr) => /sin|cos|tan|log/i.test(String(expr))).map(byOtherConvention),
  ]);
}

/** Angles in degrees without their sign, and `log` for the natural logarithm. */
function byOtherConvention(expr: Expr): Expr {
  if (typeof expr !== 'object') return expr;
  const [head] = expr;
  const operands = expr.slice(1).map(byOtherConvention);
  if (/^(?:Sin|Cos|Tan)$/.test(head)) return [head, ['Degrees', ...operands]];
  if (head.startsWith('Arc')) return ['Divide', [head, ...operands], ['Degrees', 1]];
  return [head === 'Log' && operands.length === 1 ? 'Ln' : head, ...operands];
}

function mayConvertUnits(a: Value, b: Value, left: Side, right: Side): boolean {
  const [result] = right.units;
  const words = [...left.units, ...right.units.slice(0, 2)].join(' ');
  if (
    /quarters?|dimes?|nickels?|[ap]\.?m\b|clock|dozen|pairs?\b/.test(words) &&
    new Set([...left.units, result]).size > 2
  )
    return true;
  if (left.units.length === 0 && result === undefined) return false;
  if (left.units.length > 0 && left.units.every((unit) => unit === result)) return false;
  const ratio = Math.max(size(a) / size(b), size(b) / size(a));
  const isMeasured = words
    .split(/[ /]/)
    .some(
      (word) => word in SCALES || unitOf(word).size !== null || /^[kmnμc]\w{1,2}$|\\/.test(word),
    );
  const factors = [10 ** Math.max(2, Math.round(Math.log10(ratio))), ...CONVERSIONS];
  const isKelvin = Math.abs(size(subtract(a, b)) - 273) < 0.5;
  return isKelvin || (isMeasured && factors.some((factor) => Math.abs(ratio / factor - 1) < 0.005));
}

/** Remainders, last digits, clocks and angles all start again after a full turn. */
function mayWrapAround(a: Value, b: Value, context: string): boolean {
  const turns = [...context.matchAll(/(?:mod(?:ulo)?|[ZF]\}?_)[\s${(\\]{0,4}(\d+)/g)].map(([, n]) =>
    Number(n),
  );
  if (/(?:units?|ones|last) digit/i.test(context)) turns.push(10);
  if (/clock|\d ?[ap]\.?m\b/i.test(context)) turns.push(12);
  const gap = subtract(a, b);
  return isReal(gap) && turns.some((turn) => gap.re % turn === 0);
}
