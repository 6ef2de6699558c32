import { bare, equation, every, has, isEquation, letter, lettersIn, type Expr } from '../math/expr';
import { listed, say, type Text } from '../math/text';
import { tidy } from '../math/tidy';
import { describes, NOUNS, ORDERS } from './orders';
import { GIVEN, RELATIONS, wording, type Match, type Request } from './wording';

const VALUES = `(?:${GIVEN}value (?:(?:of|for) variable )?)?`;

/** `x = 3, y = -2` as values for letters, each given once. */
export function valuesIn(relations: Expr[]): Map<string, Expr> | null {
  const pairs = every(
    relations.map((each) => {
      const [name, value] = isEquation(each) ? each.args : [];
      return name?.op === 'letter' && value && !has(value, 'letter')
        ? ([name.name, tidy(value)] as const)
        : null;
    }),
  );
  const values = new Map(pairs);
  return values.size === relations.length ? values : null;
}

export const whenText = (given: ReadonlyMap<string, Expr>): Text =>
  say` when ${listed([...given].map(([name, value]) => equation(letter(name), value)))}`;

function substituting({ one, all, words: { before = '', after = '' } }: Match): Request | null {
  const [start, given] = [bare(one('math')), valuesIn(all('values'))];
  const letters = lettersIn(start);
  if (!given || !letters.length || !letters.every((name) => given.has(name))) return null;
  if (!describes(before + after, start)) return null;
  return { goal: 'simplify', start, given, reading: say`Evaluate ${start}${whenText(given)}` };
}

export const SUBSTITUTION_WORDINGS = [
  `(?<before>${ORDERS})${VALUES}(?<math><E> )${VALUES}(?:${GIVEN})?(?<values>${RELATIONS})`,
  `(?:${GIVEN})?(?<values>${RELATIONS})(?=[a-z])(?<after>${ORDERS})(?<math><E> )`,
  `(?<before>${ORDERS})${GIVEN}(?<values>${RELATIONS})(?<math><E> )`,
  `(?:substitute|plug(?: in)?) (?<values>${RELATIONS})(?:in|into) (?<before>${NOUNS})(?<math><E> )(?<after>${ORDERS})`,
].map((source) => wording(source, substituting));
