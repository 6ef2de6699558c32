import { decline } from '../declined';
import { asIfPrinted, SMALL_TALK } from './typing';

/** An exercise is far shorter and flatter than this. */
const LONGEST_QUESTION = 700;
const DEEPEST_BRACKETS = 12;

const LABELS = [
  String.raw`(?:question|problem|exercise|example|try it|practice|q|no|ex)\.? ?#?\d+(?:\.\d+)*[a-z]?[.):]?\s`,
  String.raw`(?:question|problem|exercise|example|directions|instructions|q|(?:part|section|task) \w|task|warm[- ]up|do now|your turn|try it|practice|review|homework|bonus|challenge):`,
  String.raw`\d\d?(?: +(?=solve|simplify|expand|factor|work out|make|find|write|evaluate|calculate|\([a-h]\) )|\.? ?\([a-h]\)\s+(?=[a-z]{4}|\$))`,
  String.raw`\d\d?(?:\.\d\d?){1,2} (?=solve|simplify|expand|factor|calculate|determine)`,
  String.raw`#\d+[.):]?\s`,
  String.raw`\d{1,3}[a-z]?(?:\.?\)|\.\s)`,
  String.raw`\(?(?:[a-h]|i{1,3}|iv|vi{0,3})\)\s|[a-h](?:\.\s| (?=\$))|[ⓐ-ⓩ①-⑳]`,
  String.raw`\(\d{1,3}\)\s(?=[a-z]{4}|\$|\\[([])`,
];
const NUMBERING = String.raw`(?:(?:${LABELS.join('|')})\s*){1,3}(?![-+]\s|[*/=^<>\s])`;
/** An exercise's number comes first, or on a worksheet after the instruction. */
const LABEL = new RegExp(
  String.raw`^((?:\$+|\\[([])\s*(?:\\text(?:bf)? ?\{ ?|(?=\S+ *\\q?quad)))?${NUMBERING}`,
  'i',
);
const LABEL_AFTER_INSTRUCTION = new RegExp(
  String.raw`^((?:[^(=<>+*/^]|\\\([a-z]\\\)|\b[a-z] ?= ?-?\d)*?(?:[a-z]{3} *\n|(?:[a-z]{2}|\$|\\\)| [a-z])[.:]\s(?!\(\w\) *\())\s*)${NUMBERING}`,
  'i',
);
/** In `a) 2x = 8 b) 3y = 9` the second label would pass for a factor. */
const TWO_PARTS =
  /(?:^|[:.\n]|[a-z]{3} )\s*\(?(?:[a-g]|i+)[).]\s[^]*[\w)$,;](?<!for|find)\s+\(?(?:[b-h]|ii+)[).]\s+\S/i;
const EMPHASIS =
  /(?<![\w)])(?:\*\*(?=\S)([^*\n]+)\*\*|\*([a-z]{4}[a-z .:]*)\*)(?![\w(])|^\\textbf\{([^{}]*)\}/gim;
/** A bullet is told from a minus sign by the word or the math delimiter that follows it. */
const LINE_MARKER = /^ *(?:#+ |• ?|[-*>] +(?=\$|\\\(|[A-Z][a-z]{3,}[ :]))/gm;
const BLANK = /(?<== ?\$? ?)(?:(?:\\?_){2,}|\\square|\\boxed\{ ?\}|[□☐])/g;
const MARKS =
  /[([](?:total (?:for question \d+ is )?)?\d+ (?:marks?|points?|pts?)[)\]]|(?<=[\w$).])(?:\s+\[\d\]|\s*\n\(\d\))\s*$/gi;
/** An exam paper's line to write on, which may name what it wants: `x = .......` */
const ANSWER_LINE =
  /^ *(?:answer:? *)?(?:(?:\$|\\\()?([a-z])\$? ?= ?(?:\$|\\\))? *)?(?:\\?[._…]){5,} *$|^(?:answer|solution): *$/gim;
const EQUATION_NUMBER =
  /(?:[ \t.…-]*[ \t.…]|\\q?quad ?)\(([123]|i{1,3})\)(?=[ \t]*(?:\$+|\\[)\]]|\\\\.*|\\end.*)?[ \t]*$)|\\tag\{([123])\}/gm;
const TYPESET_AXIS = /(?:\$|\\\() ?([xy]) ?(?:\$|\\\))(?=[- ]intercept|- and |-value)/g;
const OPTIONAL_PLURAL = /(?<=[a-z]{4})(?<!sqrt)\(s\)/g;
/** TeX gives `\log_5 125` a base of one digit, while `5 125` could be taken for thousands. */
const BARE_SUBSCRIPT = /_(\d) (?=\d)/g;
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

/** The exercise without what a page puts around it: its number, its marks, bold type. */
export function exerciseIn(question: string): string {
  if (question.length > LONGEST_QUESTION) decline('too long');
  let depth = 0;
  if ([...question].some((char) => (depth += nestingOf(char)) > DEEPEST_BRACKETS))
    decline('too deep');
  if (TWO_PARTS.test(question)) decline('two exercises');

  const plain = question
    .replace(/\r/g, '')
    .replace(EMPHASIS, '$1$2$3')
    .replace(LINE_MARKER, '')
    .replace(MARKS, '')
    .replace(TYPESET_AXIS, '$1')
    .replace(OPTIONAL_PLURAL, 's')
    .replace(SMALL_TALK, '')
    .replace(BARE_OVERLINE, '{$1}')
    .replace(BARE_SUBSCRIPT, '_{$1} ')
    .replace(SHORT_PRECISION, (_, places?: string) =>
      places ? ' decimal places' : ' significant figures',
    )
    .replace(AMONG_REALS, (written) =>
      written.includes('\\') ? '\\text{ in the reals }' : 'in the reals',
    )
    .replace(ANSWER_LINE, (_, wanted?: string) => (wanted ? `find ${wanted}` : ''))
    .replace(BLANK, '?')
    .trim()
    .replace(LABEL, '$1')
    .replace(LABEL_AFTER_INSTRUCTION, '$1');
  const text = asIfPrinted(withoutEquationNumbers(plain));
  const [, from, to] = /^(\d+)[-–](\d+)$/.exec(question.trim()) ?? [];
  if (Number(from) < Number(to)) decline('a range of exercises');
  for (const [what, pattern] of LOOK_ALIKES) if (pattern.test(text)) decline(what);
  if (UNIT.test(text) && !NAMES_A_LETTER.test(text)) decline('a unit');
  return text;
}

function withoutEquationNumbers(text: string): string {
  const numbers = [...text.matchAll(EQUATION_NUMBER)].map(([, number, tag]) => number ?? tag);
  return /^(1,2(,3)?|i,ii(,iii)?)$/.test(numbers.join()) ? text.replace(EQUATION_NUMBER, '') : text;
}
