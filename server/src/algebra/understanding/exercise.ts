import { decline } from '../declined';
import { withoutLayout } from './layout';
import { asIfPrinted } from './typing';

/** An exercise is far shorter and flatter than this. */
const LONGEST_QUESTION = 700;
const DEEPEST_BRACKETS = 12;

const TYPESET_AXIS = /(?:\$|\\\() ?([xy]) ?(?:\$|\\\))(?=[- ]intercept|- and |-value)/g;
const SPACED_DECIMALS = /(?<=\d\.\d{3}(?: \d{3})*) (?=\d{1,3}(?![\d/]|\.\d))/g;
const BARE_OVERLINE = /(?<=\\overline) ?(\d)/g;
const SHORT_PRECISION = /(?<=\bto \d) ?(?:(d\.? ?p)|s\.? ?f|sig\.? figs?)\b/gi;
const AMONG_REALS = /\b[a-z] ?(?:\\in|∈) ?(?:\\mathbb ?\{R\}|ℝ|R\b)/g;

/** What would parse as math, but most likely means something else. */
const LOOK_ALIKES: [what: string, RegExp][] = [
  ['bullets that could be minus signs', /^ *[-*] .*\n\s*[-*] /m],
  ['two exercises side by side', /[\d)] {2,}[\d(]|(?<![a-z])([b-z]) +\1(?![a-z])/i],
  ['a label amid the math', /^[^$\\]*[\d)] +\(?[b-h]\) +\w/],
  ['a date', /\d\/\d+\/\d/],
  ['an exponent that may go on, as in 2^2x', /^[^$\\]*(?:\d|\be)\^-?[\d.]+[a-z][^$\\]*$/i],
  [
    'a root that may go on, as in √x+5',
    /(?:√|(?<!\\)sqrt) ?(?:[\d.]+[a-hj-z](?!qrt)|[a-z](?:\^?[\d²])?[-+]\d)/i,
  ],
  ['a pattern that goes on', /\.\s?\.|…/],
  ['a number in the margin', /[\w)] +(?:\(\d\d?\)|\[\d\d?\])[ .]*$|^\(\d+\) +[\w-]/m],
  ['the greatest-integer function', /(?<!\\sqrt ?|\\)\[ *(?:[a-z]|-?\d*\.\d+) *\]/i],
];
const UNIT =
  /\\mathrm\s*\{\s*~|(?:\\[,; ]|~)\s*\\mathrm|\d\s*\\mathrm\s*\{(?:[kcm]?[mgl]|s|ft|in|lb|oz|min|hr?)\}/i;
/** Scanned books set the letters of a formula upright, as they do units. */
const NAMES_A_LETTER = /\bfor \W*(?:\\mathrm\{)?[a-z]\b/i;

export const nestingOf = (char: string): number =>
  Number('([{'.includes(char)) - Number(')]}'.includes(char));

/** The exercise alone, with its shorthand spelled out. Declines what only looks like one. */
export function exerciseIn(question: string): string {
  if (question.length > LONGEST_QUESTION) decline('too long');
  let depth = 0;
  if ([...question].some((char) => (depth += nestingOf(char)) > DEEPEST_BRACKETS))
    decline('too deep');

  const plain = withoutLayout(question)
    .replace(TYPESET_AXIS, '$1')
    .replace(BARE_OVERLINE, '{$1}')
    .replace(SPACED_DECIMALS, '')
    .replace(SHORT_PRECISION, (_, places?: string) =>
      places ? ' decimal places' : ' significant figures',
    )
    .replace(AMONG_REALS, (written) =>
      written.includes('\\') ? '\\text{ in the reals }' : 'in the reals',
    );
  const text = asIfPrinted(plain);
  const [, from, to] = /^(\d+)[-–](\d+)$/.exec(question.trim()) ?? [];
  if (Number(from) < Number(to)) decline('a range of exercises');
  for (const [what, pattern] of LOOK_ALIKES) if (pattern.test(text)) decline(what);
  if (UNIT.test(text) && !NAMES_A_LETTER.test(text)) decline('a unit');
  return text;
}
