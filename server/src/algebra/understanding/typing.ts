const UNKNOWN_BEFORE_MATH = /(solve for ([a-z]))(?= +(?:[(|]|[a-z](?![a-z])|-\d*\2))/i;
const EQUATION_BEFORE_EQUATION = /= ?-?[\d./]+(?= +\d*[a-z](?![a-z])[^\s=,;]* ?=)/gi;
const X_FOR_TIMES = /(?<=[\d)]) x (?=-?[\d(])/gi;
const POWER_IN_WORDS = /(?<=(?<![a-z])[a-z]) (?:(squared)|cubed)\b/gi;
const LOG_IN_WORDS = /\blog base (\d+) of (\d+|[a-z])(?= ?=|[.?]?$)/gi;
const SIGNS: Record<string, string> = {
  plus: '+',
  minus: '-',
  times: '×',
  'divided by': '÷',
  equals: '=',
};
const SIGN_IN_WORDS = new RegExp(
  String.raw`(?<=[\d)]|(?<![a-z])[a-z]) (${Object.keys(SIGNS).join('|')}) (?=-?(?:[\d(]|[a-z](?![a-z])))`,
  'gi',
);
/** Words have no brackets, so "3x + 2 minus x + 1" and "divide 6 by 2 plus 1" have two meanings. */
const GROUPS_TERMS = /[\w)] ?[-+] |[\w)][-+]|\b(?:(?<!divided )by|from|of|and|to)\b/i;

function withSigns(text: string): string {
  if (GROUPS_TERMS.test(text)) return text.replace(/ equals (?=-?\d)/i, ' = ');
  return text.replace(SIGN_IN_WORDS, (_, word: string) => ` ${SIGNS[word.toLowerCase()]} `);
}

/** Supplies the signs and punctuation that typing on a phone leaves out. */
export function asIfPrinted(text: string): string {
  if (/[$\\]/.test(text)) return text;
  // In `2 x (3 + 4)` the x is a times sign, unless it is also used as a letter.
  const withTimes = text.replace(X_FOR_TIMES, ' × ');
  const printed = (/(?<![a-z])x|[<>]|=\s*[^\s?]/i.test(withTimes) ? text : withTimes)
    .replace(POWER_IN_WORDS, (_, squared?: string) => (squared ? '^2' : '^3'))
    .replace(LOG_IN_WORDS, 'log_$1($2)')
    .replace(UNKNOWN_BEFORE_MATH, '$1:')
    .replace(EQUATION_BEFORE_EQUATION, '$&,');
  return withSigns(printed);
}
