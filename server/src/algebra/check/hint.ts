import { choicesOf, labelledChoice } from '@sqo/domain/answers/choices';
import { compareAnswers, comparisonWith } from '@sqo/domain/answers/compare';
import { listedParts } from '@sqo/domain/answers/conditions';
import { hasWords, meaningsOf } from '@sqo/domain/answers/meanings';
import { bareAnswer } from '@sqo/domain/answers/wording';
import { plainText } from '@sqo/domain/reading/plainText';
import { formulasIn, numbersIn, wordsIn, type Mention } from './mentions';

export interface Hinted {
  question: string;
  answer: string;
  hint: string;
}

const MAX_TEXT_LENGTH = 4000;
const MAX_RESULTS = 8;
const MAX_FORMULAS = 60;

/** Whether a hint holds the final answer, or one of its roots or parts, in any form. */
export function hintSpoils({ question, answer, hint }: Hinted): boolean {
  // What is too long to search cannot be vouched for.
  if (hint.length > MAX_TEXT_LENGTH) return true;
  const asked = question.slice(0, MAX_TEXT_LENGTH);
  const whole = bareAnswer(answer.slice(0, MAX_TEXT_LENGTH));
  const choices = choicesOf(asked);
  const parts = choicesOf(whole).map(({ text }) => text.replace(/[,;]$/, ''));
  const choice =
    choices.find(({ letter }) => compareAnswers(`(${letter})`, whole, asked) === 'same') ??
    labelledChoice(whole);
  if (choice && namesLetter(hint, choice.letter)) return true;
  const rivals = choices.filter((other) => choice && other !== choice).map(({ text }) => text);
  const answers = parts.length > 0 ? parts : [choice?.text || whole];
  return answers.some(
    (one) =>
      holdsPhrase(hint, one, rivals.length > 0 ? '' : asked, rivals) ||
      resultsOf(one, asked).some((result) =>
        holdsValue(hint, result, choice ? withoutChoices(asked) : asked),
      ),
  );
}

function withoutChoices(question: string): string {
  return question.replace(/\s\(?[Aa][).:]\s[^]*$/, '');
}

function namesLetter(hint: string, letter: string): boolean {
  const capital = letter.toUpperCase();
  return new RegExp(
    String.raw`(?<!\w)\(${capital}\)|\b(?:[Oo]ption|[Cc]hoice|[Aa]nswer(?: is)?|[Pp]ick|[Cc]hoose|[Ii]t['’]s):? \W{0,3}(?:${capital}\b|${letter}(?![\w ]))|\b${capital} is (?:the )?(?:correct|right)`,
  ).test(hint);
}

/** Naming all the options, or repeating the question's own words, gives nothing away. */
function holdsPhrase(hint: string, answer: string, question: string, rivals: string[]): boolean {
  if (!hasWords(answer) || /^\W*\d/.test(answer)) return false;
  const has = (text: string, phrase: string): boolean => wordsIn(text).includes(wordsIn(phrase));
  if (/^(?:yes|no|true|false)$/i.test(answer))
    return new RegExp(`(?:^|\\bis )${answer}[,.!]`, 'i').test(hint);
  if (has(hint, `answer is ${answer}`)) return true;
  const namesRivals = rivals.length > 0 && rivals.every((rival) => has(hint, rival));
  return has(hint, answer) && !has(question, answer) && !namesRivals;
}

/** The answer, each of its roots, and what a sentence states that the question did not. */
function resultsOf(answer: string, question: string): string[] {
  const [meaning] = meaningsOf(answer, null);
  if (meaning) {
    const roots = meaning.kind === 'values' ? meaning.solutions.flat().map(({ tex }) => tex) : [];
    const members = roots.flatMap((tex) => listedParts(tex.replace(/^\((.*,.*)\)$/, '$1')).flat());
    return [...new Set([answer, ...members])].slice(0, MAX_RESULTS);
  }
  const given = numbersIn(question).map(({ text }) => text);
  const stated = numbersIn(answer).filter(
    ({ text, isOperand }) => !isOperand && !given.includes(text),
  );
  const lastSides = formulasIn(answer).map((sides) => sides.at(-1) ?? '');
  return [...lastSides.slice(-2), ...stated.slice(-2).map(({ text }) => text)];
}

function holdsValue(hint: string, result: string, question: string): boolean {
  const compare = comparisonWith(result);
  const compact = (math: string): string => plainText(`\\(${math}\\)`).replace(/[\s·×]/g, '');
  const quoted = formulasIn(question).flat().map(compact);
  const isAnswer = (math: string): boolean =>
    compare(math) === 'same' && (isNumber(math) || !quoted.includes(compact(math)));
  const formulas = formulasIn(hint).flat().slice(0, MAX_FORMULAS);
  if (formulas.some((tex) => !isNumber(tex) && !isSetUp(tex, result) && isAnswer(tex))) return true;

  const mentionsIn = (text: string): Mention[] =>
    numbersIn(text).filter(
      ({ text: number, after: [unit], isLabel }) =>
        !isLabel &&
        (isAnswer(number) || (unit && unit.length < 12 && isAnswer(`${number} ${unit}`))),
    );
  const [given, stated] = [mentionsIn(question), mentionsIn(hint)];
  // A hint may quote a number and then state it as the answer too, with the same noun.
  const wordsToMatch = stated.length > given.length ? 2 : 1;
  return stated.some((mention) => !given.some((source) => quotes(mention, source, wordsToMatch)));
}

function isNumber(math: string): boolean {
  return /^-?[\d.,{}]+(?:\\?%)?$/.test(math);
}

/** "Work out 12 × 4" leaves the working to the student, though its value is the answer. */
function isSetUp(tex: string, result: string): boolean {
  const calculates = /[\d)}%] ?(?:[-+*(^]|\\times|\\cdot|\\div)/.test(tex);
  const isWhole = /^\W*\d+(?: \D*)?$/.test(result.replace(/^\w ?= ?/, ''));
  return (
    (calculates || (isWhole && /frac|sqrt/.test(tex))) &&
    /^(?:\w ?=)?[^a-z\\]*[\d.]+(?:[ %]\D*)?$/i.test(result)
  );
}

function quotes(mention: Mention, source: Mention, wordsToMatch: number): boolean {
  const hasSameLead = mention.before !== '' && mention.before === source.before;
  if (mention.isResult) return source.isResult && hasSameLead;
  const [a, b] = [mention, source].map(({ after }) => after.slice(0, wordsToMatch).join());
  const isTerm =
    source.isOperand &&
    !/^(?:try|is|be|it|s|at|to)$/.test(mention.before) &&
    mention.after[0] !== 'is';
  return isTerm || mention.isOperand || hasSameLead || (a !== '' && a === b);
}
