import { decline } from '../declined';
import { relation, valueOf, type Expr } from '../math/expr';
import { parseTex } from '../math/parse';
import { tidy } from '../math/tidy';
import type { Point } from '../task';
import { piecesOf } from './pieces';

/**
 * A question as plain lower-case words, with a mark for each formula: `solve for L1 . Q3`.
 * E is an expression, L a lone letter, Q an equation or inequality, N a condition such as `x ≠ 2`
 * and P a point. F is the rule of a function, V an input of that function and O an output.
 */
export interface Outline {
  text: string;
  formulas: Map<string, Expr>;
  points: Map<string, Point>;
  /** The name and the letter of the one function that the question defines. */
  fn?: { name: string; letter: string };
}

/** Formulas that only name a form. */
const FORM_NAMES: [RegExp, string][] = [
  [/^a\+(bi|ib)$/, 'rectangular'],
  [/^y=mx\+[bc]$/, 'slope intercept'],
  [/^y-y_\{1\}=m\(x-x_\{1\}\)$/, 'point slope'],
  [/^ax\+by\+c=0$/i, 'general'],
  [/^ax\+by=c$/i, 'standard'],
];
/** `f(x)` and `P(3)` are functions; `x(x+1)` and `P(1+rt)` are products. */
const LOOKS_LIKE_FUNCTION =
  /(?<![a-z\\])[fg](?:\^\{-1\})?\(|(?<!\\[a-z]*)[a-z]\(-?(?:[a-z]|[\d.]+)\)/i;
const FUNCTION_NAME =
  /(?<![a-z\\])(?:max|min|mod|det|arg|re|im|lim|int|sum|avg|sqr|lg|c?tg|sen|gcf|hcf|lcm)(?![a-z])/i;
const SENTENCE_END = /(?<!\bperp)[.?:](?![a-z])|\((?=[A-Z][a-z]+ )|\n\s*(?=$|[A-Z])/;
const DERIVATIVE = /\\frac\{d(?:\^\{\d\})?[a-z]?\}\{d(?:[a-z]|\}[a-z])/;

export function outlineOf(question: string): Outline {
  const pieces = piecesOf(question);
  const [fn] = pieces.flatMap((piece) => ('tex' in piece && definitionIn(piece.tex)) || []);
  const outline: Outline = { text: '', formulas: new Map(), points: new Map(), fn };
  let text = '';
  for (const [at, piece] of pieces.entries()) {
    if ('words' in piece) text += plainWords(piece.words);
    else {
      const tight = piece.tex.replace(/\s/g, '');
      const form =
        /\b(form|in|as)\s*$/.test(text) && FORM_NAMES.find(([pattern]) => pattern.test(tight));
      // A template's signs stand for either sign anyway.
      const tex = /\bform\s*$/.test(text) ? piece.tex.replace('\\pm', '+') : piece.tex;
      text += ` ${form ? form[1] : markFor(tex, at, outline)} `;
    }
  }
  return {
    ...outline,
    text: text
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^(\. ?)+|( \.)+$|(?<= \.)( \.)+/g, '')
      .replace(/(?<=[ELV]\d+) =$/, ''),
  };
}

function definitionIn(tex: string): Outline['fn'] {
  const [, name, letter, rule] = /^([a-z]) ?\(([a-z])\) ?=(.+)$/i.exec(tex) ?? [];
  const usesLetter = letter && rule?.replace(/\\[a-z]+/gi, '').includes(letter);
  return name && usesLetter ? { name, letter } : undefined;
}

function plainWords(prose: string): string {
  return prose.split(SENTENCE_END).map(plainSentence).join(' . ');
}

function plainSentence(prose: string): string {
  return prose
    .toLowerCase()
    .replace(/&/g, ' and ')
    .replace(/(?<=[a-z]{3})\/(?=[a-z]{3})/g, ' or ')
    .replace(/what['’]?s\b/g, 'what is')
    .replace(/(?<=[a-z])[-!]|[.,:;?()"“”]|(?<![a-z])['‘]|['’](?![a-z])/g, ' ');
}

function markFor(source: string, at: number, outline: Outline): string {
  const tex = source.replace(/\\left|\\right/g, '');
  const tight = tex.replace(/\s/g, '');
  const keep = (kind: string, expr: Expr): string => {
    outline.formulas.set(kind + at, expr);
    return kind + at;
  };

  const [, name, x, y] =
    /^(?:([A-Z](?:_\{\d\})?)=?)?\(([^,]+),([^,]+)\)$/.exec(tight.replace('{,}', ',')) ?? [];
  if (/^\(x,y(,z)?\)$/.test(tight)) return 'ordered pair';
  if (x && y) {
    const coordinate = (part: string): Point['x'] =>
      valueOf(tidy(parseTex(part))) ?? decline('a point that is not two numbers');
    outline.points.set(`P${at}`, { x: coordinate(x), y: coordinate(y) });
    return `${name ? keep('L', parseTex(name)) : ''} P${at}`;
  }
  const [, called, input, result] = /^([a-z]) ?\(([^()]+)\)(?: ?=(.+))?$/i.exec(tex) ?? [];
  if (input && outline.fn && called === outline.fn.name) {
    if (!result) return keep('V', parseTex(input));
    if (input === outline.fn.letter && !LOOKS_LIKE_FUNCTION.test(result))
      return keep(definitionIn(tex) ? 'F' : 'O', parseTex(result));
  }
  const [, unequal, value] = /^([a-z]) ?\\neq?(?![a-z])(.+)$/i.exec(tex) ?? [];
  if (unequal && value) return keep('N', relation(parseTex(unequal), '\\ne', parseTex(value)));
  if (
    LOOKS_LIKE_FUNCTION.test(tex.replace(/ (?=\()/g, '')) ||
    FUNCTION_NAME.test(tex) ||
    DERIVATIVE.test(tight)
  )
    decline('a function');

  const expr = parseTex(tex);
  return keep(
    expr.op === 'letter' ? 'L' : expr.op === 'relation' || expr.op === 'between' ? 'Q' : 'E',
    expr,
  );
}
