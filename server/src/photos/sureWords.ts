/** Tesseract finds words in anything. This keeps those that are fit to show in a list. */

interface Word {
  text: string;
  /** Out of 100. */
  confidence: number;
}

export interface Reading {
  text: string;
  /** Whether most of the page was read, as print is and handwriting seldom is. */
  isFluent: boolean;
}

const SURE = 80;
const LIKELY = 60;
/** A word or a number with its punctuation. Among sure words it is mostly right, whatever its score. */
const ORDINARY = /^[("“$]?(\p{L}[\p{Ll}'’-]+|\d[\d.,:/]*%?)[)"”.,:;?!]*$/u;
const GAP = '…';
const FORMULA = /^(?=.*\d).*[=+<>(]/;

function lettersIn(words: Word[]): number {
  return words.reduce((sum, { text }) => sum + (text.match(/[\p{L}\d]/gu)?.length ?? 0), 0);
}

function sureOf(words: Word[]): Word[] {
  return words.filter(({ confidence }) => confidence >= SURE);
}

function isReadable(line: Word[]): boolean {
  return lettersIn(sureOf(line)) > Math.max(2, lettersIn(line) / 4);
}

function joined(parts: string[], separator: string): string {
  return parts
    .filter(Boolean)
    .filter((part, i, kept) => part !== GAP || kept[i - 1] !== GAP)
    .join(separator);
}

/** Marks what it leaves out, or the rest of a formula would pass for all of it. */
function textOf(line: Word[]): string {
  if (!isReadable(line)) return FORMULA.test(line.map(({ text }) => text).join('')) ? GAP : '';
  const isKept = ({ text, confidence }: Word): boolean =>
    confidence >= LIKELY || ORDINARY.test(text);
  return joined(
    line.map((word) => (isKept(word) ? word.text : GAP)),
    ' ',
  );
}

export function readingOf(lines: Word[][]): Reading {
  const readable = lines.filter(isReadable);
  const sure = sureOf(readable.flat());
  // A well-read sentence is print, however much noise an illustration beside it makes.
  const hasSentence = lettersIn(sure) > Math.max(40, 0.7 * lettersIn(readable.flat()));
  if (hasSentence || lettersIn(sure) > 0.4 * lettersIn(lines.flat())) {
    return { text: joined(lines.map(textOf), '\n'), isFluent: true };
  }
  const words = sure
    .map(({ text }) => text)
    .filter((text) => ORDINARY.test(text) && /\p{L}{4}/u.test(text));
  return { text: words.join(' '), isFluent: false };
}
