import { splitMath } from '../reading/math';
import { best, compareMeanings, worst, type Agreement } from './agreement';
import { isWithinLimits } from './brackets';
import { choicesOf, labelledChoice, type Choice } from './choices';
import { withTypesetMath } from './mathRuns';
import { hasWords, meaningsOf, type Meaning } from './meanings';
import { withDigits } from './numberWords';
import { parseMath, type Expr } from './parse';
import { typedToTex } from './typed';
import { bareAnswer, essenceOf } from './wording';

export type { Agreement };

const ASKS_TO_REWRITE =
  /\b(?:simplif|vereinfach|expand|distribute|factor|evaluate|calcul|compute|berechne|reduce|rationali[sz]e|convert|(?:re)?write|express\b|multiply|divide|add\b|subtract|combine|solve|find (?:the |each )?(?:sum|difference|product|quotient))/i;
const OPPOSITES = [
  ['yes', 'no'],
  ['true', 'false'],
];
const HEDGE = /\b(?:not|no|never|than|least|most|over|under|above|below|or|twice|half)\b|n['’]t/i;
const MAX_SENTENCE_WORDS = 16;

/**
 * Decides by value whether two answers agree. What only a person can judge, such as an essay or
 * a phrase in other words, is unknown.
 */
export function compareAnswers(given: string, expected: string, question?: string): Agreement {
  return comparisonWith(expected, question)(given);
}

/** `compareAnswers` for many answers to one question, which is read only once. */
export function comparisonWith(expected: string, question = ''): (given: string) => Agreement {
  if (!isWithinLimits(expected)) return () => 'unknown';
  const segments = splitMath(withTypesetMath(question));
  const formulas = segments.flatMap((segment) => (segment.kind === 'math' ? [segment.tex] : []));
  const prose = segments.map((segment) => (segment.kind === 'text' ? segment.text : '')).join(' ');
  const letters = formulas.join(' ').replace(/\\text\{[^{}]*\}|\\[a-z]+/gi, '');
  const unknowns = question ? letters.toLowerCase().split('') : null;
  const isExercise = ASKS_TO_REWRITE.test(prose) || prose.trim().split(/\s+/).length < 7;
  const exercise = isExercise && formulas.length === 1 ? shapeOf(formulas.join()) : null;
  const choices = choicesOf(question);
  const right = bareAnswer(expected);
  const known = new Map<string, Meaning[]>();
  const read = (text: string): Meaning[] => {
    known.set(text, known.get(text) ?? meaningsOf(text, unknowns));
    return known.get(text) ?? [];
  };
  const compare: Compare = (a, b) => compareTexts(a, b, read);

  return (given) => {
    const answer = isWithinLimits(given) ? bareAnswer(given) : '';
    if (!answer || !right) return 'unknown';
    if (exercise && shapeOf(answer) === exercise && shapeOf(right) !== exercise) return 'different';
    return compareParts(answer, right, compare) ?? compareChoices(answer, right, choices, compare);
  };
}

type Compare = (given: string, expected: string) => Agreement;
type Read = (text: string) => Meaning[];

/** An expression's build, whatever the order of its terms and factors. */
function shapeOf(text: string): string | null {
  const written = (expr: Expr): string => {
    if (typeof expr !== 'object') return String(expr);
    const operands = expr.slice(1).map(written);
    return `${expr[0]}(${(/Add|Multiply/.test(expr[0]) ? operands.sort() : operands).join()})`;
  };
  // Unbracketed, a power of ten would melt into the number before it.
  const tex = typedToTex(text.replace(/[\s=?.]+$/, '')).replace(/(?<!\d)10\^/g, '(10)^');
  const sides = tex.split('=').map(parseMath);
  return sides.every((side) => side !== null) ? sides.map(written).join('=').toLowerCase() : null;
}

/** Answers to parts (a), (b) of one exercise agree when each part does. */
function compareParts(given: string, expected: string, compare: Compare): Agreement | null {
  const parts = choicesOf(expected);
  if (parts.length === 0) return null;
  const labelled = choicesOf(given).map(({ text }) => text);
  const answers = labelled.length > 0 ? labelled : given.split(/; ?|, /);
  if (answers.length !== parts.length) return 'unknown';
  const alone = (text = ''): string => text.replace(/[,;]$| and$/, '');
  return worst(parts.map(({ text }, at) => compare(alone(answers[at]), alone(text))));
}

function compareChoices(
  given: string,
  expected: string,
  choices: Choice[],
  compare: Compare,
): Agreement {
  const choiceOf = (answer: string): Choice | undefined => {
    const [match, rival] = choices.filter(({ text }) => compare(answer, text) === 'same');
    return (
      (answer.length > 1 || !match ? labelledChoice(answer) : null) ??
      choices.find(({ letter, text }) =>
        [text, `${letter} ${text}`].some((form) => essenceOf(form) === essenceOf(answer)),
      ) ??
      (rival ? undefined : match)
    );
  };
  const [picked, right] = [choiceOf(given), choiceOf(expected)];
  if (!picked || !right) {
    const isLetterAlone = right && !right.text && choices.length === 0;
    const listed = choices.find(({ letter }) => letter === right?.letter)?.text;
    const result = compare(picked?.text || given, right?.text || listed || expected);
    return isLetterAlone ? best([result, 'unknown']) : result;
  }
  if (picked.letter !== right.letter) return 'different';
  const named = picked.text && choiceOf(picked.text);
  return named && choices.includes(named) && named.letter !== picked.letter ? 'unknown' : 'same';
}

function compareTexts(given: string, expected: string, read: Read): Agreement {
  // Phones capitalise as they please, so case counts only in an answer that uses both, as `R - r`.
  const letters = expected.replace(/\\[a-z]+/gi, '');
  const caseCounts =
    !hasWords(expected) &&
    [...letters.matchAll(/[A-Z]/g)].some(([capital]) => letters.includes(capital.toLowerCase()));
  const [a = [], b = []] = [given, expected].map((text) =>
    meaningsIn(caseCounts ? text : text.toLowerCase(), read),
  );
  const results = a.flatMap((one, i) =>
    // Both may be read in another way, but not both at once: `1,2` is not `2,1`.
    b
      .filter((other, j) => i === 0 || j === 0 || other.kind === 'condition')
      .map((other) => compareMeanings(one, other)),
  );
  const essences = [given, expected].map(essenceOf);
  if (essences[0] === essences[1] && !caseCounts) return 'same';
  if (best(results) !== 'unknown') {
    const areSentences = [given, expected].every((text) => read(text).length === 0);
    if (!areSentences) return best(results);
  }
  if (given === expected) return 'same';
  const areOpposite = OPPOSITES.some((pair) => pair.every((word) => essences.includes(word)));
  return areOpposite ? 'different' : 'unknown';
}

/** A short sentence that states one value, such as "She has 12 apples left", stands for it. */
function meaningsIn(text: string, read: Read): Meaning[] {
  const meanings = read(text);
  const words = withDigits(text).split(' ');
  if (meanings.length > 0 || words.length > MAX_SENTENCE_WORDS || HEDGE.test(text)) return meanings;
  const start = words.findIndex(
    (word, at) =>
      /^[a-z]?[^\p{L}\d]*[\d\\]/iu.test(word) ||
      /^[a-z] ?[-+=<>^]/i.test(`${word} ${words[at + 1]}`),
  );
  return start > 0 ? read(words.slice(start).join(' ')) : [];
}
