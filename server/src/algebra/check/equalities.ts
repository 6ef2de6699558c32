import { unitOf } from '@sqo/domain/answers/units';
import { STOP, flatten } from './flatten';
import { readSide, type Side } from './sides';

/** One equals sign of a step, with what stands on either side. */
export interface Equality {
  /** Null where a step starts with its equals sign. */
  left: Side | null;
  right: Side;
  isApproximate: boolean;
  /** Its left side is the right side of the equality before. */
  isChained: boolean;
  /** What stands between the equality before and this one. */
  lead: string;
  /** A little of what follows it. */
  tail: string;
}

interface Extent {
  start: number;
  end: number;
  /** Words may have hidden a part of it, as in "the rest + 5". */
  isFragment: boolean;
}

const TOKEN = / ?(?:«[^«»]*»|\\[a-zA-Z]+|\\.|\d+(?:(?:[.,]|\{,\})\d+| \d{3}(?![\d/]))*|\.\d+|\S)/gu;
const BOUNDARY =
  /^ ?(?:[¶=≈<>"“”?→←—，。：✓✔✅]|\\(?:[lg]eq?|neq?|equiv|to|rightarrow|in|sim|pmod)$)/;
const SIGN = /^ ?(?:[-+*/^_:]|\\(?:times|cdot|div|pm))$/;
const WORDED_SIGN = /^ ?«(?:of|times|plus|minus|divided by|multiplied by)»$/;
const OPERATES =
  /«(?:half|thirds?|quarters?|twice|double|triple|times|plus|minus|than|choose|mod|root|square|cube|average|mean|reciprocal|opposite|inverse|absolute» «value|digits?|remainder|derivative|integral|percent|divided by|multiplied by)»(?: «of»)?(?: «the»)?$|% «of»(?: «\w+»){1,2}$/i;
const OPENS_CLAUSE = /(?:^|[^»]¶|^¶|,|«(?:so|then|and|since|because|now|that)»¶?)$/i;
const MAX_SIDE_TOKENS = 400;
const MAX_UNIT_WORDS = 7;

const isWord = (token = ''): boolean => token.endsWith('»');
const isNumber = (token = ''): boolean => /^ ?\.?\d/.test(token);
const isSign = (token = ''): boolean => SIGN.test(token);
const nesting = (token = ''): number =>
  Number(/^ ?\\?[([{]$/.test(token)) - Number(/^ ?\\?[)\]}]$/.test(token));
const isOperand = (token = STOP): boolean =>
  !isWord(token) && !isSign(token) && !BOUNDARY.test(token) && token.trim() !== ',';
const startsOperand = (token?: string): boolean => isOperand(token) && nesting(token) >= 0;
const endsOperand = (token?: string): boolean => isOperand(token) && nesting(token) <= 0;

export function* equalitiesIn(step: string): Generator<Equality> {
  const tokens = flatten(step).match(TOKEN) ?? [];
  let last: (Extent & { side: Side }) | undefined;
  for (const [at, token] of tokens.entries()) {
    const isWorded = token.trim() === '«is»' && isNumber(tokens[at - 1]);
    if (!isWorded && !/^ ?[=≈]$/.test(token)) continue;
    const from = edge(tokens, at, -1) + 1;
    // The `k=1` under a sum and the `X=2` of `P(X=2)` claim nothing.
    if (/(?:[_^]\{|[a-zA-Z]\()$/.test(tokens.slice(Math.max(0, from - 2), from).join(''))) continue;
    const skipped = /^ ?(?:¶|«(?:about|approximately|roughly)»)$/.test(tokens[at + 1] ?? '')
      ? 1
      : 0;
    const left = leftExtent(tokens, from, at);
    const right = rightExtent(tokens, at + 1 + skipped, edge(tokens, at + skipped, 1));
    if (isWorded && !statesResult(tokens, left, right)) continue;
    const chain = last?.start === left.start && last.end === left.end ? last.side : null;
    const side = sideOf(tokens, right, 'right');
    yield {
      left: at === 0 ? null : (chain ?? sideOf(tokens, left, 'left')),
      right: side,
      isApproximate: token.includes('≈') || isWord(tokens[at + 1]),
      isChained: chain !== null,
      lead: tokens.slice(last ? last.end - wordsBefore(tokens, last.end) : 0, left.start).join(''),
      tail: tokens.slice(right.end, right.end + 14).join(''),
    };
    last = { ...right, side };
  }
}

/** The first token in that direction that cannot belong to the side. */
function edge(tokens: string[], equals: number, direction: 1 | -1): number {
  let depth = 0;
  for (let at = equals + direction; ; at += direction) {
    const token = tokens[at] ?? STOP;
    depth += direction * nesting(token);
    if (Math.abs(at - equals) > MAX_SIDE_TOKENS) return equals + direction;
    if (depth < 0 || BOUNDARY.test(token) || (depth === 0 && token.trim() === ',')) return at;
  }
}

function wordsBefore(tokens: string[], at: number): number {
  let count = 0;
  while (count <= MAX_UNIT_WORDS && isWord(tokens[at - count - 1])) count++;
  return count;
}

function isWordedSign(tokens: string[], at: number): boolean {
  if (!WORDED_SIGN.test(tokens[at] ?? '') || !startsOperand(tokens[at + 1])) return false;
  const before = tokens.slice(Math.max(0, at - 3), at).join('');
  return tokens[at]?.includes('«of»')
    ? /[%}]$|[/.]\d+\)?$/.test(before)
    : endsOperand(tokens[at - 1]);
}

/** Whether a new expression starts at this token, as at the 5 of "on day 2 he ate 5 + 3". */
function startsAfresh(tokens: string[], at: number): boolean {
  const [before, token, after = ''] = [tokens[at - 1], tokens[at], tokens[at + 1]];
  if (isNumber(before) && isNumber(token))
    return after !== '/' && !/[_^]$|frac$/.test(tokens[at - 2] ?? '');
  const isNegative =
    token === ' -' &&
    !after.startsWith(' ') &&
    !endsOperand(tokens[at - wordsBefore(tokens, at) - 1]);
  return isWord(before) && !isWordedSign(tokens, at - 1) && (isNegative || startsOperand(token));
}

/** `2 hours 30 minutes` and `3 kg (4 + 5)` are one amount, though a word stands in the middle. */
function splitsAmount(tokens: string[], at: number): boolean {
  const unit = unitOf(tokens[at - 1]?.replace(/[«»]/g, '') ?? '');
  return (
    isNumber(tokens[at - 2]) &&
    !/«(?:in|a)»/.test(tokens[at - 1] ?? '') &&
    unit.size !== null &&
    !isWord(tokens[at + nesting(tokens[at])])
  );
}

function leftExtent(tokens: string[], from: number, end: number): Extent {
  let depth = 0;
  for (let start = end - 1; start > from; start--) {
    depth += nesting(tokens[start]);
    if (depth !== 0) continue;
    const words = wordsBefore(tokens, start);
    const beforeWords = start - words > from ? tokens[start - words - 1] : STOP;
    if (startsAfresh(tokens, start)) {
      const lead = tokens.slice(Math.max(from, start - 4), start).join('');
      const isCall = isWord(tokens[start - 1]) && tokens[start] === '(';
      const isLabel = start === end - 1 && isNumber(tokens[start]) && !OPENS_CLAUSE.test(lead);
      const followsSign = isSign(beforeWords) && start - words - 1 > from;
      return {
        start,
        end,
        isFragment:
          followsSign || isCall || isLabel || OPERATES.test(lead) || splitsAmount(tokens, start),
      };
    }
    if (words > 0 && isSign(tokens[start]) && !endsOperand(beforeWords)) {
      return { start: start + 1, end, isFragment: true };
    }
  }
  // The tail of a number with a stray space, as in `1, 000`.
  return { start: from, end, isFragment: /^ ?0\d/.test(tokens[from] ?? '') };
}

function rightExtent(tokens: string[], start: number, to: number): Extent {
  let depth = 0;
  for (let end = start + 1; end < to; end++) {
    depth += nesting(tokens[end - 1]);
    if (depth !== 0) continue;
    if (isSign(tokens[end]) && isWord(tokens[end + 1])) return { start, end, isFragment: true };
    if (tokens[end] === ' (' && !tokens.slice(end, to).join('').includes(')'))
      return { start, end, isFragment: false };
    if ((tokens[end] === ' (' && isWord(tokens[end + 1])) || startsAfresh(tokens, end))
      return { start, end, isFragment: splitsAmount(tokens, end) };
  }
  return { start, end: to, isFragment: false };
}

/** "So 12 times 4 is 48" is an equality; "the last digit of 12 × 4 is 8" is none. */
function statesResult(tokens: string[], left: Extent, right: Extent): boolean {
  const opener = tokens.slice(Math.max(0, left.start - 2), left.start).join('');
  const result = tokens.slice(right.start, right.end).join('');
  return (
    OPENS_CLAUSE.test(opener) &&
    left.end - left.start > 2 &&
    /^ ?-?[\d.,]+(?: «(?!more|less|times)\w+»)?$/.test(result)
  );
}

function sideOf(
  tokens: string[],
  { start, end, isFragment }: Extent,
  which: 'left' | 'right',
): Side {
  const text = (from: number, to: number): string => tokens.slice(from, to).join('').trim();
  const shorter: string[] = [];
  for (let at = start; at < end; at++) {
    // A worded sign may be plain prose.
    if (isWordedSign(tokens, at))
      shorter.push(which === 'left' ? text(at + 1, end) : text(start, at));
  }
  const whole = text(start, end);
  const unbulleted = which === 'left' && whole.startsWith('- ') ? [whole.slice(2)] : [];
  // In "5 m and width = 3" the words after the number are no unit.
  const endsInName =
    /[=≈]/.test(tokens[end] ?? '') &&
    /«(?:and|so|but|with|while|then|where|if)»(?: «[^«»]*»)+$/.test(whole);
  return readSide([...unbulleted, whole, ...shorter.slice(0, 2)], isFragment || endsInName);
}
