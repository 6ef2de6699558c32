import { gapOf, holds, lettersIn, type Condition } from './conditions';
import { evaluate } from './evaluate';
import type { Meaning, Quantity } from './meanings';
import type { Expr } from './parse';
import { areProportional, sameExpression } from './sampling';

export type Agreement = 'same' | 'different' | 'unknown';

const MAX_SOLUTIONS = 24;
const ENOUGH_DIGITS = 3;

export function best(results: Agreement[]): Agreement {
  if (results.includes('same')) return 'same';
  return results.includes('unknown') || results.length === 0 ? 'unknown' : 'different';
}

export function worst(results: Agreement[]): Agreement {
  if (results.includes('different')) return 'different';
  return results.includes('unknown') ? 'unknown' : 'same';
}

function agreementOf(same: boolean | null): Agreement {
  if (same === null) return 'unknown';
  return same ? 'same' : 'different';
}

export function compareMeanings(a: Meaning, b: Meaning): Agreement {
  if (a.kind === 'condition' && b.kind === 'condition') {
    return compareSolved(a.condition, b.condition);
  }
  if (a.kind === 'condition' || b.kind === 'condition') return 'different';
  if ([a.solutions, b.solutions].flat().length > 2 * MAX_SOLUTIONS) return 'unknown';
  const table = a.solutions.map((one) => b.solutions.map((other) => compareSolutions(one, other)));
  const columns = b.solutions.map((_, at) => table.flatMap((row) => row[at] ?? []));
  return worst([...table, ...columns].map(best));
}

function compareSolutions(a: Quantity[], b: Quantity[]): Agreement {
  if (a.length !== b.length) return 'different';
  const byName = (quantities: Quantity[]): Quantity[] =>
    [...quantities].sort(({ name: x = '' }, { name: y = '' }) => Number(x > y) - Number(x < y));
  const others = byName(b);
  return worst(
    byName(a).map((one, at) => {
      const other = others[at] ?? one;
      const isRenamed = one.name && other.name && one.name.charAt(0) !== other.name.charAt(0);
      // In a word problem, a student may have called the unknown by another letter.
      const names = a.length > 1 ? 'different' : 'unknown';
      return worst([compareQuantities(one, other), isRenamed ? names : 'same']);
    }),
  );
}

function compareQuantities(a: Quantity, b: Quantity): Agreement {
  if (a.unit?.size && b.unit?.size && (a.unit.size !== b.unit.size || !measureAlike(a, b))) {
    const inBase = ({ expr, unit }: Quantity): Expr => ['Multiply', expr, unit?.size ?? 1];
    return agreementOf(measureAlike(a, b) && sameExpression(inBase(a), inBase(b)));
  }
  const amounts = best([
    agreementOf(sameExpression(a.expr, b.expr)),
    // The answer expected settles whether `1,648` has a decimal comma.
    agreementOf(a.tex !== b.tex && a.tex.replace('{,}', '.') === b.tex),
    compareLoosely(a, b),
    compareLoosely(b, a),
  ]);
  // "5 apples" and "5 pommes" agree, but "5 north" and "5 south" do not.
  return a.unit && b.unit && !measureAlike(a, b) ? worst([amounts, 'unknown']) : amounts;
}

function measureAlike(a: Quantity, b: Quantity): boolean {
  return a.unit?.measures === b.unit?.measures;
}

/** Whether `short` is `full` without its percent sign, or rounded. */
function compareLoosely(short: Quantity, full: Quantity): Agreement {
  if (full.tex.endsWith('%') && !short.tex.endsWith('%')) {
    return agreementOf(sameExpression(['Divide', short.expr, 100], full.expr));
  }
  const [, whole, decimals] = /^-?(\d*)(?:\.|\{,\}(?!\d{3}))(\d+)$/.exec(short.tex) ?? [];
  const [rounded, exact] = [short, full].map(({ expr }) => evaluate(expr, {}, 'real')?.re);
  if (!decimals || rounded === undefined || exact === undefined) return 'different';
  // In much of Europe, `2.500` is two and a half thousand.
  if (decimals.length === 3 && Number(whole) > 0 && Number(`${whole}${decimals}`) === exact)
    return 'unknown';
  const digits = `${whole}${decimals}`.replace(/^0+/, '').length;
  if (digits < 2 || Number(exact.toFixed(Math.min(decimals.length, 20))) !== rounded) {
    return 'different';
  }
  // A decimal that ends could have been given in full; whether it had to be, only a person knows.
  const ends = Number(exact.toPrecision(8)) === Number(exact.toPrecision(14));
  return digits >= ENOUGH_DIGITS && !ends ? 'same' : 'unknown';
}

/** Compares inequalities that are solved for their letter, and equations of one line or curve. */
function compareSolved(a: Condition, b: Condition): Agreement {
  const letters = lettersIn(a, b);
  if (lettersIn(a).length > 1 || lettersIn(b).length > 1) return compareCurves(a, b);
  const sides = [a, b].flat(2).flatMap(({ left, right }) => [left, right]);
  const ends = sides.filter((side) => !letters.some((letter) => letter === side));
  const places = ends.flatMap((end) => evaluate(end, {}, 'real')?.re ?? []);
  if (places.length < ends.length) return compareCurves(a, b);
  if (
    ![a, b].some((one) =>
      one.flat().every(({ sign, left, right }) => sign !== '=' || left === right),
    )
  ) {
    return 'different';
  }
  const probes = [
    0.37,
    ...places.flatMap((x) => [x - 1, x + 1, ...places.map((y) => (x + y) / 2)]),
  ];
  return agreementOf(
    probes.every((x) => {
      const point = Object.fromEntries(letters.map((letter) => [letter, x]));
      return holds(a, point, 'real') === holds(b, point, 'real');
    }),
  );
}

function compareCurves(a: Condition, b: Condition): Agreement {
  const [one, other, ...more] = [a, b].flat(2);
  if (!one || !other || lettersIn(a).length === 0) return 'different';
  const isSolved = ({ left, right }: typeof one): boolean =>
    [left, right].some((side) => typeof side === 'string');
  const solved = [one, other, ...more].filter(isSolved).length;
  // `2x = 8` is on the way to `x = 4`, and not yet the answer.
  if (solved > 0 && lettersIn(a, b).length === 1) return 'different';
  if (more.length > 0) return solved > 0 ? 'different' : 'unknown';
  if (!areProportional(gapOf(one), gapOf(other))) {
    return solved > 0 && lettersIn(a, b).length > 2 ? 'different' : agreementOf(solved < 2 && null);
  }
  const point = Object.fromEntries(lettersIn(a, b).map((letter, at) => [letter, 1.37 + at]));
  const includesEdge = ({ sign }: typeof one): boolean => '=≤≥'.includes(sign);
  const isAlike =
    includesEdge(one) === includesEdge(other) && (one.sign === '=') === (other.sign === '=');
  return agreementOf(isAlike && holds(a, point, 'real') === holds(b, point, 'real'));
}
