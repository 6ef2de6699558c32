import { bareAnswer } from './wording';

export interface Choice {
  /** In lower case. */
  letter: string;
  text: string;
}

const MARK = /(?:^|\s|\{)(?:[(（]([A-Ja-j])[)）]\}?|([A-Ja-j])\)|([A-J])[.:．、])/g;
const LABELLED = /^(?:(?:option|choice|letter) )?(?:\(([a-j])\)|([a-j])(?:[.:)]|$))[\s.:]*(.*)$/i;

/** The options of a multiple-choice question, lettered from A. */
export function choicesOf(question: string): Choice[] {
  let marks: { letter: string; start: number; end: number }[] = [];
  for (const match of question.matchAll(MARK)) {
    const letter = match.slice(1).join('').toLowerCase();
    if (letter === 'a' && marks.length < 3) marks = [];
    if (letter !== 'abcdefghij'[marks.length]) continue;
    marks.push({ letter, start: match.index, end: match.index + match[0].length });
  }
  if (marks.length < 2) return [];
  return marks.map(({ letter, end }, at) => ({
    letter,
    text: bareAnswer(question.slice(end, marks[at + 1]?.start)),
  }));
}

/** Reads "B", "b)" and "(B) alkanes". Answers to parts (a) and (b) are no choice. */
export function labelledChoice(answer: string): Choice | null {
  const [, bracketed, plain, text = ''] = LABELLED.exec(answer) ?? [];
  const letter = (bracketed ?? plain)?.toLowerCase();
  return letter && !/(?:^|\s)\(?[b-j]\)/i.test(text) ? { letter, text } : null;
}
