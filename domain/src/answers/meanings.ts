import { splitOutside } from './brackets';
import {
  conditionInWords,
  listedParts,
  parseCondition,
  parseTuple,
  type Condition,
} from './conditions';
import { evaluate } from './evaluate';
import { withDigits } from './numberWords';
import { lettersOf, parseMath, type Expr } from './parse';
import { MATH_NAMES, typedToTex } from './typed';
import { unitOf, type Unit } from './units';

/** `3`, `x = 3`, `3 kg` or `3%`. */
export interface Quantity {
  expr: Expr;
  tex: string;
  name?: string;
  unit?: Unit;
}

export type Meaning =
  /** Solutions in any order, each one quantity or, for a point or a system, several. */
  | { kind: 'values'; solutions: Quantity[][] }
  /** An inequality, an interval, an equation that is not solved, or "no solution". */
  | { kind: 'condition'; condition: Condition };

const NOT_WORDS = new RegExp(
  String.raw`\\(?:begin|end)\{\w+\}|\\[a-z]+|\b(?:${MATH_NAMES}|or|and|inf|infinity)(?![a-z]{2})|sqrt`,
  'gi',
);
const WORD =
  /[a-z]{2}[aeiou]|[aeiouy][a-z][a-z]{2}|[a-z][aeiou][a-z]|\b(?:is|no|to|of)\b|[a-df-wyz]\d|[^ -~]/i;
const NAME = /^(?:[a-z]|\\[a-z]+)(?:_\{\w+\})?'?(?:\([a-z]\))?$/i;
const WITH_UNIT =
  /^(.*?(?:[\d})]|pi)) ?((?![a-z]\^\{?\d+\}? ?[a-z])[\p{L}¢][\p{L} ./-]*(?:\^?\{?[23]\}?)?)$/iu;
const CHANGES_VALUE =
  /^(?:squared|cubed|factorial|times|dozen|k|bn)\b|^(?:[mb]ill(?:ion|iard|[oó]n|e\b)|mil\b|tausend)|[百千万亿]|\b(?:or|not|than)\b|(?<!mon)ths?$/i;

export function hasWords(text: string): boolean {
  return WORD.test(text.replace(NOT_WORDS, ' '));
}

/**
 * The fair ways to read an answer, the likeliest first: `1,5` is a decimal or two roots.
 * `unknowns` are the question's letters, which are never taken for units.
 */
export function meaningsOf(answer: string, unknowns: string[] | null): Meaning[] {
  const inWords = conditionInWords(answer);
  if (inWords) return [{ kind: 'condition', condition: inWords }];
  const text = withDigits(answer)
    .replace(/^(?:=|~|\\approx|about|approx(?:imately|\.)?)\s*/i, '')
    .replace(/\\?[$€£¥] ?([\d.,]+)$/, '$1 dollars')
    .replace(/\\?[$€£¥]/g, '')
    .replace(/ ?per ?cent\b/gi, '%')
    .replace(/ ?\^\{?\\circ\}? ?([CF])$/i, (_, scale: string) =>
      /c/i.test(scale) ? ' celsius' : ' fahrenheit',
    )
    .replace(/^([^a-z]*|.*= ?[\d.]+)\^\{?\\circ\}?$/i, '$1 degrees')
    .replace(/(?<=\.\d{0,6})(\d{1,6}?)\1+(?:\.{2,}|…)$/, '\\overline{$1}')
    .replace(/(?<=.) \([a-z]{4}[a-z ]*\)$|,(?: for| where)? [a-z] ?\\neq?(?![a-z]).*/i, '')
    .replace(/(?<![\\a-z])[a-z]{3,}/gi, (word) =>
      isProductOf(unknowns, word) ? [...word].join(' ') : word,
    )
    .replace(/^([a-z] ?(?:=|\\in) ?)?\\?\{(?!.*[|:])(.*?)\\?\}$/i, '$2')
    .trim();
  const [, amount = '', words = ''] = WITH_UNIT.exec(text) ?? [];
  const measured = isUnit(words, text, unknowns)
    ? readings(amount.split(` ${words}`).join(''), unitOf(words))
    : [];
  return [...measured, ...readings(text)];
}

function isProductOf(unknowns: string[] | null, word: string): boolean {
  const letters = word.toLowerCase().match(/\p{L}/gu) ?? [];
  return (
    word.replace(NOT_WORDS, '') === word && letters.every((letter) => unknowns?.includes(letter))
  );
}

function isUnit(words: string, text: string, unknowns: string[] | null): boolean {
  if (!words || unitOf(words).size === null) return hasWords(words) && !CHANGES_VALUE.test(words);
  if (unknowns) return !isProductOf(unknowns, words);
  return /\p{L}.*\p{L}/u.test(words) || text.endsWith(` ${words}`) || /^m\^/.test(words);
}

function readings(text: string, unit?: Unit): Meaning[] {
  if (hasWords(text)) return [];
  const spellings = [
    text
      .replace(/^(\d\d?):([0-5]\d)$/, '($1; $2)')
      .replace(/\b\d{1,3}(?:(?:\.\d{3})+,\d{1,2}|(?:\.\d{3}){2,})\b/g, (european) =>
        european.replace(/\./g, ''),
      ),
    text.replace(/,(?![}0])|,(?=0(?!\d))/g, ', '),
    text.replace(/^([-\d./]+), ([-\d./]+)$/, '($1; $2)'),
  ];
  const texs = spellings.flatMap((typed) =>
    [false, true].map((wideDenominators) => typedToTex(typed, { wideDenominators })),
  );
  return [...new Set(texs)].flatMap((tex): Meaning[] => {
    const solutions = solutionsOf(tex, unit);
    const conditions = [parseCondition(tex), parseIntervals(tex)].filter((one) => one !== null);
    return [
      ...(solutions ? [{ kind: 'values', solutions } as const] : []),
      ...conditions.map((condition) => ({ kind: 'condition', condition }) as const),
    ];
  });
}

function solutionsOf(tex: string, unit: Unit | undefined): Quantity[][] | null {
  const solutions: Quantity[][] = [];
  for (const parts of listedParts(tex)) {
    const listed = parts.map((part) => quantitiesOf(part, unit));
    if (listed.length === 0 || !listed.every((quantities) => quantities !== null)) return null;
    // `x_1 = 2, x_2 = 3` numbers two roots.
    const names = listed.flat().map(({ name }) => name?.replace(/_\{\d\}$/, ''));
    const isSystem = names.every((name, at) => name && names.indexOf(name) === at);
    solutions.push(...(isSystem ? [listed.flat()] : listed));
  }
  return solutions;
}

function quantitiesOf(part: string, unit: Unit | undefined): Quantity[] | null {
  const sides = splitOutside(part, /=|\\approx/g).parts;
  if (sides.length === 2 && !NAME.test(sides[0] ?? '') && NAME.test(sides[1] ?? ''))
    sides.reverse();
  const label = sides.length > 1 ? (sides[0] ?? '') : '';
  const names = label.replace(/^\((.*)\)$/, '$1').split(/, ?/);
  const isNamed = names.every((name) => NAME.test(name));
  // Of `1/3 ≈ 0.33` the first form is the exact one.
  const [tex = '', ...otherForms] = sides.slice(isNamed ? 1 : 0);
  const single = parseMath(tex);
  const exprs = single === null ? parseTuple(tex) : [single];
  if (!exprs) return null;
  const letters = lettersOf(...exprs);
  if (letters.includes(label) || (otherForms.length > 0 && letters.length > 0)) return null;
  return exprs.map((expr, at) => ({ expr, tex, unit, name: isNamed ? names[at] : undefined }));
}

/** Reads `(-\infty, 2] \cup (3, 5)` as inequalities. */
function parseIntervals(tex: string): Condition | null {
  const union = tex.replace(/^[a-z]\s*\\in\b|\\left|\\right/gi, '').split(/\\cup|(?<=[)\]]) ?u ?/i);
  const inequalities = union.map((interval) => {
    const [, opener, from, to, closer] = /^\s*([([])(.+),(.+)([)\]])\s*$/.exec(interval) ?? [];
    if (!from || !to) return '';
    const length = parseMath(`(${to})-(${from})`);
    if (length !== null && (evaluate(length)?.re ?? 0) <= 0) return '';
    const lower = from.includes('\\infty') ? '' : `${from} ${opener === '(' ? '<' : '\\le'}`;
    const upper = to.includes('\\infty') ? '' : `${closer === ')' ? '<' : '\\le'} ${to}`;
    return lower || upper ? `${lower} x ${upper}` : 'x = x';
  });
  return inequalities.includes('') ? null : parseCondition(inequalities.join(' \\lor '));
}
