import { lettersOf, parseMath, type Expr } from '@sqo/domain/answers/parse';
import { typedToTex } from '@sqo/domain/answers/typed';
import { plainText } from '@sqo/domain/reading/plainText';

/** What stands on one side of an equals sign. */
export interface Side {
  /** As `flatten` writes it. */
  text: string;
  /** Without its words. */
  math: string;
  /** The words after its numbers, in lower case. */
  units: string[];
  /** The ways to read it, the likeliest first. None where code cannot. */
  readings: Expr[];
  letters: string[];
  /** It may be only a part of the side, so it can confirm an equality but not refute one. */
  isFragment: boolean;
}

const WORDED_SIGNS: Record<string, string> = {
  of: '*',
  times: '*',
  'multiplied by': '*',
  'divided by': '\\div',
  plus: '+',
  minus: '-',
};
/** `f(x)` and `P(2)`, which are unknowns of their own and no products. */
const CALL = /(?<![a-zA-Z\\])([a-zA-Z])(?:_\{?\w\}?|\^\{-1\}|')?\((?!\1\))-?[^-+()]+\)/g;
/** The length `AB`, an angle and a change `\Delta T` are each one unknown. */
const LONG_NAME =
  /(?:m?\\angle ?[A-Z]{1,3}|\\Delta ?[a-zA-Z]|(?<![a-zA-Z\\]|_\{)[A-Z]{2,3})(?![a-zA-Z_(])/g;
const STARTS_CLAUSE =
  /^(?:and|or|so|but|when|where|which|while|with|then|if|only|is|are|as|at|by|for|from|into|to|in (?:the|this|equation)|we|gives?|since|because|et|ou|und|oder|y|o|или|и|或)(?: |$)/;
/** Other names that look like products: `f(x + 1)`, `v2`, the figure `ABCD`. */
const NAMES_SOMETHING =
  /(?<![a-z\\])(?:[fg](?:_\{?\w\}?|\^\{-1\})?\(|[a-df-z]\d|[a-z]\[[a-z]\])|\[\w\]\[|^\\?%|[A-Z]{2}|[A-Z]_\{\d{4,}\}\d|\\(?:phi|sigma|tau|mu)\(/;

export function withoutWords(text: string): string {
  return text
    .replace(/ ?«per ?cent»/g, '%')
    .replace(/«([^«»]*)»(?= ?[\d(\\.])/g, (word, name: string) => WORDED_SIGNS[name] ?? word)
    .replace(/(?<=[\d%)}a-z])(?: ?«[^«»]*»)+/gi, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** As a person types it and as TeX has it: `1/2x` and `2^10` differ between the two. */
export function readingsOf(written: string): Expr[] {
  if (
    !written ||
    /[«…]|dots|cancelto|cancel\{[^{}]*\}[\d^_]|^i$|(?<![a-z])d[a-z]\}\{d/.test(written)
  )
    return [];
  const math = written
    .replace(CALL, (call, name: string) => `${name}_{${numberFor(call)}}`)
    .replace(LONG_NAME, (name) => `S_{${numberFor(name)}}`)
    .replace(/\\pm/g, '+')
    .replace(/\\cancel/g, '')
    .replace(/\^\{\\circ\}|\^\\circ/g, (degrees) =>
      /sin|cos|tan|cot|sec|csc|pi/.test(written) ? degrees : '',
    )
    // Away from powers and logarithms, e is a letter like any other.
    .replace(
      /(?<![a-zA-Z\\]{2}|[\\_{]|\.\d+|\b1)e(?![\^a-z_\d])/g,
      /ln|log/.test(written) ? 'e' : 'e_{0}',
    );
  if (NAMES_SOMETHING.test(math)) return [];
  const tex = typedToTex(math);
  const isAmbiguous = /\/|\\div|(?:[_^]|\\sqrt ?)\d\d|\\frac ?[^{]|\}\w/.test(math);
  const spellings = isAmbiguous ? [tex, math] : [tex];
  return spellings.map(parseMath).filter((expr) => expr !== null);
}

function numberFor(call: string): number {
  return [...call.replace(/\s/g, '')].reduce(
    (hash, sign) => (hash * 31 + sign.charCodeAt(0)) % 999_983,
    0,
  );
}

export function readSide(texts: string[], isFragment = false): Side {
  const [text = ''] = texts;
  const math = withoutWords(text);
  const readings = texts.map(withoutWords).flatMap(readingsOf);
  const units = [...text.toLowerCase().matchAll(/«([^«»]*)»/g)].map(([, word = '']) => word);
  const letters = lettersOf(...readings.slice(0, 1));
  // A typed Greek letter passes for a word, and is dropped with the units.
  return {
    text,
    math,
    units,
    readings,
    letters,
    isFragment: isFragment || /«[Δγ-λν-ω]/.test(text),
  };
}

/** Whether the words after the side may be its unit, and not just the rest of the sentence. */
export function hasUnit({ units }: Side): boolean {
  return units.length > 0 && !STARTS_CLAUSE.test(units.join(' '));
}

/** The `g` of `2.5 g` may be a unit written as a letter. */
export function mayHoldUnit(math: string): boolean {
  return /(?:\.\d+|10\^\{-?\d+\}) [msg]\b|[\d}] [LNJWVKM]\b/.test(math);
}

/** Math in plain text, for a badge or a prompt. */
export function shown(math: string): string {
  const plain = plainText(`\\(${typedToTex(math)}\\)`)
    .replace(/ ?([×·÷]) ?/g, ' $1 ')
    .replace(/·/g, '×');
  return plain.length > 90 ? `${plain.slice(0, 89)}…` : plain;
}

export function shownNumber(number: number): string {
  return String(Number.isSafeInteger(number) ? number : Number(number.toPrecision(9)));
}
