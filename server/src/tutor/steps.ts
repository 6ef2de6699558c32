import { splitMath } from '@sqo/domain/reading/math';

const NUMBERED =
  /^ ?(?:#+ *)?(?<bold>\*\*)?(?:(?:step|[ée]tape|pass?o|schritt) (?<named>\d+) ?[.:)–-]?|(?<bare>\d{1,2})(?:[.)](?=\s|\*\*|$)|、))(?<closed>\*\*)?:?(?<rest>.*)/i;
const PART_TITLE = /^[#* ]*(?:part )?\(?[a-h]\)[*: ]*$/i;
const OPENS_WITH_MATH = /^(?:\$|\\\[|\\\(|\\begin)/;
const SENTENCE_END = /(?<=[.:?!]\**)\s|(?<=[。：？])/;

export interface Steps {
  steps: string[];
  /** The number that the model gave the first, if it numbered them. */
  first: number | null;
}

function numberOf(line: string): { number: number; rest: string } | null {
  const { bold, named, bare, closed, rest = '' } = NUMBERED.exec(line)?.groups ?? {};
  if (!named && !bare) return null;
  const stillBold = Boolean(bold) !== Boolean(closed) ? '**' : '';
  return { number: Number(named ?? bare), rest: stillBold + rest.trim() };
}

export function startsWorking(line: string): boolean {
  return NUMBERED.test(line) || PART_TITLE.test(line);
}

/** Each paragraph or bullet, together with the math that follows it. */
function paragraphsOf(text: string): string[] {
  const steps: string[] = [];
  for (const paragraph of text.split(/\n\s*\n|\n(?=[-*•] \p{L}{2})/u)) {
    const before = OPENS_WITH_MATH.test(paragraph) ? steps.splice(-1) : [];
    steps.push([...before, paragraph.replace(/^[-*•] (?=\p{L}{2})/u, '')].join('\n\n').trim());
  }
  return steps.filter(Boolean);
}

/** Splits a model's working into steps, without their numbers. No other text is dropped. */
export function stepsOf(text: string): Steps {
  const steps: string[][] = [];
  let lead: string[] = [];
  let first: number | null = null;
  let last = 0;
  for (const line of text.split('\n')) {
    const start = numberOf(line);
    if (start && (first === null || start.number === last + 1 || start.number === 1)) {
      first ??= start.number;
      last = start.number;
      steps.push([lead.join('\n').trim(), '', start.rest]);
      lead = [];
    } else if (first === null || lead.length > 0 || PART_TITLE.test(line)) lead.push(line);
    // Without its number, a step's indented lines would read as code.
    else steps.at(-1)?.push(line.replace(/^ {1,4}/, ''));
  }
  if (first === null) return { steps: paragraphsOf(text), first };
  return { steps: [...steps, lead].map((lines) => lines.join('\n').trim()).filter(Boolean), first };
}

/** A step's first sentence, up to the math that it leads to. Null if it opens with no words. */
export function openingOf(step: string): string | null {
  let opening = '';
  let hasWords = false;
  for (const piece of splitMath(step)) {
    if (piece.kind === 'math') {
      if (piece.display) break;
      opening += piece.source;
      continue;
    }
    const [sentence = '', ...more] = piece.text.split(SENTENCE_END);
    opening += sentence;
    hasWords ||= /\p{L}{3}/u.test(sentence);
    if (more.length) break;
  }
  return hasWords ? opening.trim().replace(/ ?[:：](\**)$/, '.$1') : null;
}
