const CHAT = [
  'hi|hey|hello|ok|okay|so|please|pl[sz]|(?:quick|math|homework) (?:question|help|problem)',
  String.raw`(?:i|u|i['’]?m|i am)(?= [a-z]{2})|you|we|me|someone|anyone`,
  '(?<=how )(?:can|could|would|should)|(?:can|could|would)(?= (?:you|u|someone|anyone) )',
  String.raw`(?:(?:don['’]?t|do not|can['’]?t) )(?:get|know|understand|figure out)|not sure|stuck(?: on)?`,
  '(?:the )?(?:steps(?: for)?|answer for)|(?:my|the) (?:homework|book|question|problem) (?:says|is)|need|want|have|trying|help|how(?= (?:do|to|can|could|would|should|you|u) )|(?<=[a-z] )(?:do|to|with)|explain|(?:show|tell|teach|walk) me(?: through)?',
].join('|');
/** What comes before the question proper. Its "i" and "u" would pass for letters. */
export const SMALL_TALK = new RegExp(String.raw`^\s*(?:(?:${CHAT})[,:!.?]*\s+)+`, 'i');

const UNKNOWN_BEFORE_MATH = /(solve for ([a-z]))(?= +(?:[(|]|[a-z](?![a-z])|-\d*\2))/i;
const EQUATION_BEFORE_EQUATION = /= ?-?[\d./]+(?= +\d*[a-z](?![a-z])[^\s=,;]* ?=)/gi;
const POINT_BEFORE_POINT = /,[-\d./ ]+\)(?= *\([-\d./ ]+,)/g;
const X_FOR_TIMES = /(?<=[\d)]) x (?=-?[\d(])/gi;
/** Not the end of a sum, as in "x + 1 squared", which could be raised as a whole. */
const FIRST_OPERAND = String.raw`(?<=(?<![-+*/×÷^\w.]|(?:[-+*/×÷]|plus|minus|times|by) )(?:[a-z]|[\d.]+))`;
const POWER_IN_WORDS = new RegExp(
  String.raw`(?:(?<=(?<![a-z])[a-z])|${FIRST_OPERAND}) (?:(squared)|cubed)\b`,
  'gi',
);
const TO_THE_POWER = new RegExp(
  String.raw`${FIRST_OPERAND} to the power(?: of)? (-?\d+)(?= ?=|[.?]*$)`,
  'gi',
);
const VALUE_IN_WORDS = /(?<=(?:when|if|where|and) [a-z]) is (?=-?[\d./]+(?:[,?]| and |$))/gi;
const ROOT_IN_WORDS = /(?<=^|simplify |what is )root (\d+)$/i;
const BY_ITSELF = /\bget ([a-z]) (?:by itself|alone|on its own)/i;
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
    .replace(TO_THE_POWER, '^$1')
    .replace(VALUE_IN_WORDS, '=')
    .replace(ROOT_IN_WORDS, 'sqrt($1)')
    .replace(POINT_BEFORE_POINT, '$&,')
    .replace(BY_ITSELF, 'isolate $1:')
    .replace(LOG_IN_WORDS, 'log_$1($2)')
    .replace(UNKNOWN_BEFORE_MATH, '$1:')
    .replace(EQUATION_BEFORE_EQUATION, '$&,');
  return withSigns(printed);
}
