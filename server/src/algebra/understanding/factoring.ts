import { bare, has } from '../math/expr';
import { say } from '../math/text';
import { NOUNS } from './orders';
import { wording, type Match, type Request } from './wording';

/** "Linear factors" with no count may be meant to include complex ones. */
const FACTORS = '(?:(?:two|three) (?:linear )?)?(?:binomial|factor)';
const VERB = [
  'factor|factored|factoring|find (?:factor|factored form|factoring) of',
  `(?:(?:write|factor) ${NOUNS})?(?:in factored form|as product(?: of ${FACTORS})?|into ${FACTORS}|over integer)`,
].join('|');
const COMMON = '(?:out |using |by (?:(?:factoring|taking) out )?)?gcf (?:from |(?:out )?of |in )?';
const PATTERN = '(?:sum|difference|sum or difference) of (?:two )?(?:square|cube) ';
const OR_PRIME =
  '(?:(?:or|if) (?:(?:find|write|say|so|that|is|if|not factorable|cannot be factored(?: using integer)?|prime|(?:poly|tri)nomial|expression) )+(?<=prime .*|factorable .*|say so ))?';
const ORDER = `(?:${VERB}) ${NOUNS}(?<common>${COMMON})?(?:${PATTERN})?${NOUNS}${OR_PRIME}`;

function factoring({ one, words, wishes, outline }: Match): Request | null {
  const start = bare(one('math'));
  if (!has(start, 'letter') || !has(start, 'add')) return null;
  const commonFactorOnly = !!words.common && !/fully|completely/.test(outline.text);
  const reading = commonFactorOnly
    ? say`Take the greatest common factor out of ${start}`
    : say`Factor ${start}`;
  return { goal: 'factor', start, reading, wishes: { ...wishes, commonFactorOnly } };
}

export const FACTORING_WORDINGS = [
  wording(`${ORDER}(?<math><E> )${OR_PRIME}`, factoring),
  wording(`(?:write |factor )?(?<math><E> )${ORDER}`, factoring),
];
