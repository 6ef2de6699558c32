import { splitMath } from '../reading/math';
import { unwrap } from './brackets';
import { withoutStyling } from './parse';
import { withPlainSymbols } from './symbols';

const LEAD_IN =
  /^(?:(?:so|thus|therefore),? )?(?:the )?(?:final |correct )?(?:answer|result|solution|root)s?(?: is| are|(?=:)):?\s*/i;

/** An answer on one line, without delimiters, bold marks, "The answer is" and the full stop. */
export function bareAnswer(answer: string): string {
  const undelimited = splitMath(answer)
    .map((segment) => (segment.kind === 'math' ? segment.tex : segment.text))
    .join('');
  const spaced = withoutStyling(undelimited).replace(/\\text\{\s*(or|and)\s*\}|\\q?quad/g, ' $1 ');
  return withPlainSymbols(unwrap(spaced, /\\(?:text(?:bf|it|rm)?|mbox|ce)\s*\{/g))
    .replace(/(^|\s)\*\*(.+?)\*\*/g, '$1$2')
    .replace(/[`\s]+/g, ' ')
    .trim()
    .replace(LEAD_IN, '')
    .replace(/\s?[.。]$/, '');
}

/** What is left of a phrase without its case, accents, articles, spaces and punctuation. */
export function essenceOf(phrase: string): string {
  return phrase
    .normalize('NFD')
    .toLowerCase()
    .replace(/^(?:the|an?) (?=\p{L}{2})/u, '')
    .replace(/(\d) (?=\d)/g, '$1~')
    .replace(/_\{(\w+)\}|\^\{?(\d?[-+])\}?$/g, '$1$2')
    .replace(/[\u0300-\u036f\s_'’"“”]|(?<=\p{L}{2})[.,;](?!\d)|(?<=\p{L}{2})-(?=\p{L}{3})/gu, '');
}
