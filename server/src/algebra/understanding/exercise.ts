import { decline } from '../declined';

/** An exercise is far shorter and flatter than this. */
const LONGEST_QUESTION = 700;
const DEEPEST_BRACKETS = 12;

const LABELS = [
  String.raw`(?:question|problem|exercise|example|try it|q|no)\.? ?#?\d+(?:\.\d+)*[a-z]?[.):]?\s`,
  String.raw`(?:question|problem|exercise|directions|instructions):`,
  String.raw`\d\d? (?=solve|simplify|expand|factor|work out|make)`,
  String.raw`#\d+[.):]?\s`,
  String.raw`\d{1,3}[a-z]?(?:\)|\.\s)`,
  String.raw`\(?[a-h]\)\s|[a-h]\.\s`,
  String.raw`\(\d{1,3}\)\s(?=[a-z]{4}|\$|\\[([])`,
];
const NUMBERING = String.raw`(?:(?:${LABELS.join('|')})\s*){1,2}(?![-+]\s|[*/=^<>\s])`;
/** An exercise's number comes first, or on a worksheet below the instruction. */
const LABEL = new RegExp(String.raw`^${NUMBERING}`, 'i');
const LABEL_BELOW_INSTRUCTION = new RegExp(
  String.raw`^([^(=<>+*/^]*(?:[a-z]{3}|[.:]) *\n\s*)${NUMBERING}`,
  'i',
);
const BOLD_OR_HEADING = /(?<![\w)])\*\*(?=\S)([^*\n]+)\*\*(?![\w(])|^#+ /gm;
const MARKS =
  /[([](?:total (?:for question \d+ is )?)?\d+ (?:marks?|points?|pts?)[)\]]|(?<=[\w$).])(?:\s+\[\d\]|\s*\n\(\d\))\s*$/gi;
/** An exam paper's line to write on, which may name what it wants: `x = .......` */
const ANSWER_LINE = /^ *(?:(?:\$|\\\()?([a-z])\$? ?= ?(?:\$|\\\))? *)?[._…]{5,} *$/gim;
const EQUATION_NUMBER = /(?:[ \t]+|\\q?quad ?)\(([123])\)(?=[ \t]*(?:\$+|\\[)\]]|\\\\)?[ \t]*$)/gm;
const TYPESET_AXIS = /(?:\$|\\\() ?([xy]) ?(?:\$|\\\))(?=[- ]intercept|- and )/g;
const OPTIONAL_PLURAL = /(?<=solution|value|answer|root)\(s\)/g;
/** Taken off early, since its "i" and "u" would pass for letters. */
const OPENING_REQUEST =
  /^\s*(?:(?:hi|hey|hello|i need help(?: with)?|how (?:do|can|would) i|(?:can|could) u|(?:explain|show me)(?= how))[,:!]? +)+/i;
const UNKNOWN_BEFORE_MATH = /(solve for ([a-z]))(?= +(?:[(|]|[a-z](?![a-z])|-\d*\2))/i;
const EQUATION_BEFORE_EQUATION = /= ?-?[\d./]+(?= +\d*[a-z](?![a-z])[^\s=,;]* ?=)/gi;
const X_FOR_TIMES = /(?<=[\d)]) x (?=-?[\d(])/gi;
const POWER_IN_WORDS = /(?<=(?<![a-z])[a-z]) (?:(squared)|cubed)\b/gi;
const LOG_IN_WORDS = /\blog base (\d+) of (\d+|[a-z])(?= ?=|[.?]?$)/gi;

/** What would parse as math, but most likely means something else. */
const LOOK_ALIKES: [what: string, RegExp][] = [
  ['bullets that could be minus signs', /^ *[-*] .*\n\s*[-*] /m],
  ['two exercises side by side', /[\d)] {2,}[\d(]|(?<![a-z])([b-z]) +\1(?![a-z])/i],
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

  const plain = question
    .replace(/\r/g, '')
    .replace(BOLD_OR_HEADING, '$1')
    .replace(MARKS, '')
    .replace(TYPESET_AXIS, '$1')
    .replace(OPTIONAL_PLURAL, 's')
    .replace(OPENING_REQUEST, '')
    .replace(ANSWER_LINE, (_, wanted?: string) => (wanted ? `find ${wanted}` : ''))
    .trim()
    .replace(LABEL, '')
    .replace(LABEL_BELOW_INSTRUCTION, '$1');
  const text = asIfPrinted(withoutEquationNumbers(plain));
  const [, from, to] = /^(\d+)[-–](\d+)$/.exec(question.trim()) ?? [];
  if (Number(from) < Number(to)) decline('a range of exercises');
  for (const [what, pattern] of LOOK_ALIKES) if (pattern.test(text)) decline(what);
  if (UNIT.test(text) && !NAMES_A_LETTER.test(text)) decline('a unit');
  return text;
}

function withoutEquationNumbers(text: string): string {
  const numbers = [...text.matchAll(EQUATION_NUMBER)].map(([, number]) => number).join('');
  return numbers === '12' || numbers === '123' ? text.replace(EQUATION_NUMBER, '') : text;
}

/** Supplies the punctuation that typing on a phone leaves out. */
function asIfPrinted(text: string): string {
  if (/[$\\]/.test(text)) return text;
  // In `2 x (3 + 4)` the x is a times sign, unless it is also used as a letter.
  const withTimes = text.replace(X_FOR_TIMES, ' × ');
  return (/(?<![a-z])x|[<>]|=\s*[^\s?]/i.test(withTimes) ? text : withTimes)
    .replace(POWER_IN_WORDS, (_, squared?: string) => (squared ? '^2' : '^3'))
    .replace(LOG_IN_WORDS, 'log_$1($2)')
    .replace(UNKNOWN_BEFORE_MATH, '$1:')
    .replace(EQUATION_BEFORE_EQUATION, '$&,');
}
