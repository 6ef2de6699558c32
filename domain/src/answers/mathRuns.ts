import { splitMath } from '../reading/math';
import { isWithinLimits } from './brackets';
import { withPlainSymbols } from './symbols';
import { MATH_NAMES, typedToTex } from './typed';
import { unitOf } from './units';

type Kind = 'number' | 'letter' | 'function' | 'sign' | 'suffix' | '(' | ')' | '|' | ',' | 'prose';

interface Token {
  kind: Kind;
  start: number;
  end: number;
}

const LOOKS_LIKE_MATH = [
  '`[^`\\n]*`',
  String.raw`(?:https?://|www\.)\S+`,
  String.raw`[$€£¥]\d[\d,.]*`,
  String.raw`\d{4}-\d\d-\d\d|\d\d?/\d\d?/\d{4}`,
  String.raw`\b(?:pages?|pp?\.|problems?|questions|exercises|chapters?|ages|from|years) \d+[-–]\d+`,
  String.raw`\b(?:1[5-9]|20)\d\d[-–](?:1[5-9]|20)\d\d\b(?!\s*[-+*/=])`,
  String.raw`°[CF]\b`,
  String.raw`\b(?:m/s|w/o|n/a|i/o|b/c)\b`,
  String.raw`(?<=\d)(?:st|nd|rd|th|[ap]m|[kcm]m|[km]g|ml|oz|lbs?|ft|min|mph|hrs?|-(?!(?:${MATH_NAMES})\b)[a-z]{3,})\b`,
].join('|');
const TOKEN = new RegExp(
  String.raw`(${LOOKS_LIKE_MATH})|\d+(?:[.,]\d+)*|(?<!\w)\.\d+|[a-zà-öø-ÿ]+(?:['’][a-z]+)?|[^ \t\u00a0\u3000]`,
  'gi',
);
const NAME = new RegExp(MATH_NAMES, 'gi');
const KINDS: [RegExp, Kind][] = [
  [/^\.?\d/, 'number'],
  [/^(?:[a-z]|\\?(?:pi|theta)|\\(?:alpha|beta|infty))$/i, 'letter'],
  [new RegExp(String.raw`^(?:${MATH_NAMES})$|^\\sqrt`, 'i'), 'function'],
  [/^(?:[-+*/^_=<>]|\\(?:times|cdot|div|pm|le|ge|ne|approx))$/, 'sign'],
  [/^[_^]\{|^[!%]$/, 'suffix'],
  [/^[([{]$/, '('],
  [/^[)\]}]$/, ')'],
  [/^\|$/, '|'],
  [/^,$/, ','],
];
const SHORT_WORD = /^(?:is|if|of|or|to|in|it|so|as|at|be|by|on|my|no|et|ou|de|si|es)$/i;
/** A sign between two operands, a power, a function, a pair or an absolute value. */
const WORTH_TYPESETTING = new RegExp(
  String.raw`[^-+([\s]\s*[-+*/^_=<>]|\\[a-z]|(?:${MATH_NAMES}).|\dpi|\(.+,.+\)|\|.+\||[\w)]\(|\d[xyz]\b|\d x \d`,
  'i',
);
const MEASURE = /^((?:[A-Z] ?= ?)?[\d.,]+) ([a-z]{1,2})\^\{?([23])\}?$/;

/** Marks the math in a typed sentence with `\(..\)`. Prose, prices and TeX stay as they are. */
export function withTypesetMath(text: string): string {
  return splitMath(text)
    .map((segment) => (segment.kind === 'math' ? segment.source : withRunsMarked(segment.text)))
    .join('');
}

function withRunsMarked(prose: string): string {
  let marked = '';
  let taken = 0;
  for (const run of runsOf(prose)) {
    const start = run[0]?.start ?? 0;
    const typed = prose.slice(start, run[run.length - 1]?.end ?? 0);
    if (!isWithinLimits(typed) || !WORTH_TYPESETTING.test(withPlainSymbols(typed))) continue;
    marked += `${prose.slice(taken, start)}\\(${measureTex(typed, prose) ?? typedToTex(typed)}\\)`;
    taken = start + typed.length;
  }
  return marked + prose.slice(taken);
}

/** An area or a volume with its unit upright, unless the sentence also uses `m` as a letter. */
function measureTex(typed: string, prose: string): string | null {
  const [, size, unit = '', power] = MEASURE.exec(withPlainSymbols(typed)) ?? [];
  if (!size || unitOf(unit).measures !== 'length') return null;
  if (unit === 'm' && /(?<!\d |[a-z'’])m(?![a-z])/.test(prose)) return null;
  return `${typedToTex(size)}\\text{ ${unit}}^{${power}}`;
}

function tokensOf(prose: string): Token[] {
  return [...prose.matchAll(TOKEN)].map(({ 0: written, 1: lookAlike, index: start }) => {
    const end = start + written.length;
    if (lookAlike) return { kind: 'prose', start, end };
    const plain = withPlainSymbols(written).trim();
    const kind = KINDS.find(([pattern]) => pattern.test(plain))?.[1];
    return { kind: kind ?? (isProduct(prose, start, end) ? 'letter' : 'prose'), start, end };
  });
}

/** Whether a few letters are a product, like the `mx` of `y = mx + b`, and not a word. */
function isProduct(prose: string, start: number, end: number): boolean {
  const word = prose.slice(start, end);
  const letters = word.replace(NAME, '');
  if (!/^[a-z]{0,3}$/i.test(letters) || /^cost|^logs/i.test(word)) return false;
  const before = withPlainSymbols(prose.slice(Math.max(0, start - 3), start));
  const after = withPlainSymbols(prose.slice(end, end + 3));
  if (/(?:[\d}^+*=<>]|[\d)}][-/(]|=-)$/.test(before)) return true;
  if (/^(?:[\^+*=<>]|[-/](?:[\d(]|[a-z][=+^]))/.test(after)) return true;
  const nearby = prose.slice(Math.max(0, start - 20), end + 20);
  const isTerm = /[+=] $/.test(before) || (/- $/.test(before) && /^(?: [-+=]|$)/.test(after));
  const isFactor =
    /\d\/\d $/.test(prose.slice(Math.max(0, start - 4), start)) &&
    word.length === 2 &&
    !SHORT_WORD.test(word) &&
    unitOf(word).size === null;
  if (nearby.includes('=') && ((isTerm && word.length === 2) || isFactor)) return true;
  const isBesideSign = /[-+*/=] $/.test(before) || /^ [-+*/=]/.test(after);
  return isBesideSign && !SHORT_WORD.test(word) && !/^(?=.*[aeiou])(?!ab)[A-Za-z]{3}/.test(letters);
}

function runsOf(prose: string): Token[][] {
  const tokens = tokensOf(prose);
  const enclosed = keepMatchedBrackets(tokens);
  const runs: Token[][] = [[]];
  for (const [at, token] of tokens.entries()) {
    const isProse = token.kind === 'prose' || (token.kind === ',' && !enclosed[at]);
    if (isProse || (!enclosed[at] && startsAfresh(prose, tokens[at - 1], token))) runs.push([]);
    if (!isProse) runs[runs.length - 1]?.push(token);
  }
  for (const run of runs) {
    while (/sign|function/.test(run[run.length - 1]?.kind ?? '')) run.pop();
    const first = run.findIndex(
      ({ kind, start }) => !/sign|suffix/.test(kind) || /[-−–－±]/.test(prose.charAt(start)),
    );
    run.splice(0, first < 0 ? run.length : first);
  }
  return runs.filter((run) => run.length > 0);
}

/** Turns brackets that are unpaired or hold words into prose, and says which tokens the rest hold. */
function keepMatchedBrackets(tokens: Token[]): boolean[] {
  let open: Token[] = [];
  for (const token of tokens) {
    const opener = token.kind === ')' ? open.pop() : undefined;
    if (token.kind === 'prose') open = [];
    if (token.kind === '(') open.push(token);
    if (opener) opener.kind = '(';
    else if (token.kind === '(' || token.kind === ')') token.kind = 'prose';
  }
  let depth = 0;
  return tokens.map(({ kind }) => {
    const isEnclosed = depth > 0;
    depth += Number(kind === '(') - Number(kind === ')');
    return isEnclosed;
  });
}

/** Two operands with only a space between belong together in `2 1/2`, but not in `(a) 2x = 4`. */
function startsAfresh(prose: string, before: Token | undefined, token: Token): boolean {
  if (!before || before.end === token.start) return false;
  if (!/number|letter|suffix|\)/.test(before.kind)) return false;
  if (!/number|letter|function|\(/.test(token.kind)) return false;
  const behind = prose.slice(Math.max(0, before.end - 6), before.end);
  const ahead = prose.slice(token.start, token.start + 12);
  if (/(?:^|\s)\(\w{1,2}\)$|(?:^|[a-z] )[aAI]$/.test(behind)) return true;
  if (token.kind !== 'number') return /^[aAI] [a-z]{2}/.test(ahead);
  const continuesNumber = before.kind === 'number' && /^(?:\d+\/\d|[¼-¾⅐-⅞]|\d00\b)/.test(ahead);
  return !continuesNumber && !/\d x$/.test(behind);
}
