import { splitOutside } from '@sqo/domain/answers/brackets';
import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { withDigits } from '@sqo/domain/answers/numberWords';
import { withoutStyling } from '@sqo/domain/answers/parse';
import { withPlainSymbols } from '@sqo/domain/answers/symbols';
import { splitMath } from '@sqo/domain/reading/math';
import { plainText } from '@sqo/domain/reading/plainText';

/** A number in a text, with its surroundings. */
export interface Mention {
  text: string;
  /** The word or currency sign before it; after an equals sign, the left side too. */
  before: string;
  /** Up to two words after it, in the singular. */
  after: string[];
  /** It is given as an outcome: "= 7", "you get 7". */
  isResult: boolean;
  /** Something is done with it: "divide by 7", "7x", "7 + 2". */
  isOperand: boolean;
  /** It counts nothing in the question: "step 2", "x^2", "one side". */
  isLabel: boolean;
}

const NUMBER =
  /(?<![\d.])(?:(?<![\w)] ?)-|(?<=[a-z]{2} )-)?(?:(?:\d+ )?\d+\/\d+|\d+(?:[.,]\d+| \d{3}\b)*|\.\d+)(?: ?%| percent)?/gi;
const RESULT =
  /(?:[=≈]|\b(?:answer|result|solution|total|[b-z]) (?:is|be)|\bequals?(?: to)?|\b(?:get|gives|leaves)) ?[$€£]?$/i;
const IDIOM =
  /\b(?:(?:the|this|that|which|each|no|any|other|a \w+) one|one(?= (?:of|side|step|more|way|another|thing|by|at|is|that|\w+ at a)\b)|by one|two(?= (?:numbers|sides|steps|terms|equations|factors|fractions|parts|cases|things|ways)\b)|(?:the|these|those) two)\b/gi;
/** The zero that one side of an equation is brought to. The bar marks its place. */
const ZERO_SIDE =
  /(?:[\d)^]\w? ?=|\w\w (?:equals?|equal to)|(?:factors?|sides?) to) ?\||\|[ -]product/;
const MAX_MENTIONS = 60;

export function numbersIn(markdown: string): Mention[] {
  const text = withDigits(withPlainSymbols(plainText(markdown)).replace(IDIOM, 'some'))
    .replace(/\\approx/g, '≈')
    .replace(/\\(?:times|cdot|div) ?/g, '*')
    .replace(/ +/g, ' ')
    .toLowerCase();
  return [...text.matchAll(NUMBER)].slice(0, MAX_MENTIONS).map(({ 0: number, index }) => {
    const behind = text.slice(Math.max(0, index - 30), index);
    const ahead = text.slice(index + number.length, index + number.length + 30);
    const goesOn = /^(?:[a-z]\b|\(| ?[+*/^]| ?- ?[\d(]| - )/.test(ahead);
    return {
      text: number,
      before: /(?:[$€£]|\S+ ?=|\p{L}+)(?= ?$)/u.exec(behind)?.[0].replace(' ', '') ?? '',
      after: (/^[ -]?\p{L}+(?: \p{L}+)?/u.exec(ahead)?.[0].match(/\p{L}+/gu) ?? []).map((word) =>
        word.replace(/(?<=..)s$/, ''),
      ),
      isResult: RESULT.test(behind) && !goesOn,
      isOperand:
        goesOn ||
        /(?:[-+*/]|\b(?:by|add|adding|subtract|subtracting)|\\sqrt ?\(?) ?[$€£]?$/.test(behind),
      isLabel:
        (number === '0' && ZERO_SIDE.test(`${behind}|${ahead}`)) ||
        /(?:\b(?:step|part|hint|equation) |[_^][{(]?|[a-z])$/.test(behind) ||
        /^(?:st|nd|rd|th)\b/.test(ahead),
    };
  });
}

/** Each formula of a text, typed or in TeX, followed by its sides. */
export function formulasIn(markdown: string): string[][] {
  return splitMath(withTypesetMath(markdown.replace(/(?<![\w)])\*\*|\*\*(?![\w(])/g, '')))
    .flatMap((segment) => (segment.kind === 'math' ? withoutStyling(segment.tex) : []))
    .slice(0, MAX_MENTIONS)
    .map((tex) =>
      [...new Set([tex, ...splitOutside(tex.replace(/[.,]$/, ''), /=|\\approx/g).parts])].slice(
        0,
        MAX_MENTIONS,
      ),
    );
}

/** The words of a text without case, accents, articles and plural endings, each between spaces. */
export function wordsIn(markdown: string): string {
  const plain = plainText(markdown)
    .normalize('NFKD')
    .replace(/[\p{M}_]/gu, '')
    .toLowerCase();
  const words = plain.match(/\p{Script=Han}|[\p{L}\d]+?(?=s?(?![\p{L}\d]))|[\p{L}\d]+/gu) ?? [];
  return ` ${words.filter((word) => !/^(?:the|an?|s)$/.test(word)).join(' ')} `;
}
