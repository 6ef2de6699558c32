import type { Formula } from '../formulas';
import { bareTexAround } from './bareTex';
import { isDollarMath } from './dollars';

export interface Prose {
  kind: 'text';
  text: string;
}

export interface MathSpan extends Formula {
  kind: 'math';
  /** As it was written, delimiters included. It is shown where the TeX is invalid. */
  source: string;
}

export type Segment = Prose | MathSpan;

interface Found extends Formula {
  start: number;
  end: number;
}

const ENVIRONMENT =
  '(?:align(?:ed)?(?:at)?|flalign|gather(?:ed)?|equation|eqnarray|multline|split|array|tabular|[dr]?cases|(?:[pbBvV]|small)?matrix)\\*?';
const FENCE = '^[ \\t]*(`{3,}(?=[^`\\n]*$)|~{3,})';
const LANDMARK = `${FENCE}|\`+|\\$\\$?|\\\\begin\\{(${ENVIRONMENT})\\}|\\\\[a-zA-Z]+|\\\\.|[_^]\\{`;
const CLOSERS: Record<string, string> = { '\\(': '\\)', '\\[': '\\]', $$: '$$', $: '$' };

/**
 * Parts a text into prose and math. Prices, code and math that is never closed are prose.
 * Each `text` and `source`, joined, gives the text back.
 */
export function splitMath(text: string): Segment[] {
  const segments: Segment[] = [];
  let taken = 0;
  for (const { start, end, tex, display } of findMath(text)) {
    if (start > taken) segments.push({ kind: 'text', text: text.slice(taken, start) });
    segments.push({ kind: 'math', tex, display, source: text.slice(start, end) });
    taken = end;
  }
  if (taken < text.length) segments.push({ kind: 'text', text: text.slice(taken) });
  return segments;
}

function findMath(text: string): Found[] {
  const found: Found[] = [];
  const landmarks = new RegExp(LANDMARK, 'gm');
  const next = forwardSearch(text);
  let unclosedUntil = 0;

  for (let match; (match = landmarks.exec(text));) {
    const [mark, fence, environment] = match;
    const start = match.index;
    const inside = start + mark.length;
    const closer = environment ? `\\end{${environment}}` : CLOSERS[mark];
    let math: Found | undefined;

    if (fence) {
      landmarks.lastIndex = next('\n', next(fence, inside));
    } else if (mark.startsWith('`')) {
      const close = next(mark, inside);
      if (close < next('\n', inside)) landmarks.lastIndex = close + mark.length;
    } else if (closer) {
      const close = environment ? environmentEnd(next, mark, closer, inside) : next(closer, inside);
      const end = close + closer.length;
      if (close < text.length && encloses(text, next, mark, inside, close)) {
        const tex = environment ? text.slice(start, end) : trimTex(text.slice(inside, close));
        math = { start, end, tex, display: mark !== '$' && mark !== '\\(' };
      } else if (mark !== '$' || /[a-z\\]/i.test(text.charAt(inside))) {
        unclosedUntil = next(mark === '$' || mark === '\\(' ? '\n' : '\n\n', inside);
      }
    } else if (start >= unclosedUntil) {
      const bare = bareTexAround(text, start, found.at(-1)?.end ?? 0);
      if (bare) math = { ...bare, tex: text.slice(bare.start, bare.end), display: false };
    }

    if (math) {
      found.push(math);
      landmarks.lastIndex = math.end;
    }
  }
  return found;
}

/** Whether a closer belongs to this opener, and not to a later formula. */
function encloses(
  text: string,
  next: Search,
  opener: string,
  inside: number,
  close: number,
): boolean {
  if (opener.startsWith('\\begin')) return true;
  if (next(opener, inside) < close) return false;
  const body = text.slice(inside, close);
  if (!body.trim()) return false;
  if (opener === '$') return isDollarMath(text.charAt(inside - 2), body, text.charAt(close + 1));
  return !/\n\n(?:#|\*\*|[A-Z][a-z]+,? [a-z]{2})/.test(body);
}

const MAX_NESTED_ENVIRONMENTS = 16;

function environmentEnd(next: Search, opener: string, closer: string, inside: number): number {
  let close = next(closer, inside);
  let nested = next(opener, inside);
  for (let count = 0; nested < close; count++) {
    if (count === MAX_NESTED_ENVIRONMENTS) return Infinity;
    close = next(closer, close + 1);
    nested = next(opener, nested + 1);
  }
  return close;
}

/** A closing `\ ` is a space, and would be an error without it. */
function trimTex(tex: string): string {
  return tex.trim().replace(/(^|[^\\])\\$/, '$1\\ ');
}

/** Where a mark next stands unescaped, or the text's length. */
type Search = (mark: string, from: number) => number;

/** Remembers each answer, so that a thousand openers do not each search to the end. */
function forwardSearch(text: string): Search {
  const known = new Map<string, { from: number; at: number }>();
  return (mark, from) => {
    const last = known.get(mark);
    if (last && last.from <= from && from <= last.at) return last.at;
    let at = text.indexOf(mark, from);
    while (at >= 0 && /^[$\\]/.test(mark) && isEscaped(text, at)) at = text.indexOf(mark, at + 1);
    if (at < 0) at = text.length;
    known.set(mark, { from, at });
    return at;
  };
}

function isEscaped(text: string, at: number): boolean {
  let backslashes = 0;
  while (text[at - backslashes - 1] === '\\') backslashes++;
  return backslashes % 2 === 1;
}
