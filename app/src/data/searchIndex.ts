import type { Explanation } from '@sqo/domain/explanations';
import type { Question } from '@sqo/domain/questions';
import { searchText } from './searchText';
import type { ShownTables } from './state';
import { Table } from './table';

type Indexed = Pick<ShownTables, 'questions' | 'explanations'>;

/** The questions of two tables, newest first, and at the same places their text once it is prepared. */
export interface SearchIndex extends Indexed {
  listed: readonly Question[];
  texts: (string | undefined)[];
}

export const EMPTY_INDEX: SearchIndex = {
  questions: new Map(),
  explanations: new Map(),
  listed: [],
  texts: [],
};

/** Past this many changes, sorting afresh is quicker than moving each question to its place. */
const MOST_MOVES = 20;

export function newestFirst(a: Question, b: Question): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

function placeOf(question: Question, listed: readonly Question[]): number {
  let [low, high] = [0, listed.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (newestFirst(listed[middle] as Question, question) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Redoes only the questions that differ. With none, it returns the same index. */
export function updatedIndex(
  index: SearchIndex,
  { questions, explanations }: Indexed,
): SearchIndex {
  const changed = Table.differences(index.questions, questions).concat(
    // The first list needs no answer, and so need not wait for them to be parsed.
    index.listed.length ? Table.differences(index.explanations, explanations) : [],
  );
  if (!changed.length) return index;

  if (changed.length > MOST_MOVES) {
    const kept = new Map(index.listed.map(({ id }, place) => [id, index.texts[place]]));
    for (const id of changed) kept.delete(id);
    const listed = [...questions.values()].sort(newestFirst);
    return { questions, explanations, listed, texts: listed.map(({ id }) => kept.get(id)) };
  }

  const [listed, texts] = [index.listed.slice(), index.texts.slice()];
  for (const id of new Set(changed)) {
    const [before, now] = [index.questions.get(id), questions.get(id)];
    if (before) {
      const place = placeOf(before, listed);
      listed.splice(place, 1);
      texts.splice(place, 1);
    }
    if (now) {
      const place = placeOf(now, listed);
      listed.splice(place, 0, now);
      texts.splice(place, 0, undefined);
    }
  }
  return { questions, explanations, listed, texts };
}

/** Prepares up to `count` more, newest first. Returns whether any is left. */
export function prepareTexts({ listed, texts, explanations }: SearchIndex, count: number): boolean {
  let place = texts.indexOf(undefined);
  for (let done = 0; done < count && place >= 0; done++) {
    const question = listed[place] as Question;
    texts[place] = textOf(question, explanations.get(question.id));
    place = texts.indexOf(undefined, place);
  }
  return place >= 0;
}

function textOf(question: Question, explanation: Explanation | undefined): string {
  const { typedText, correctedText, readAs, recognisedText } = question;
  // A sample answer is not about its question.
  const answer =
    explanation && explanation.writtenBy !== 'sample'
      ? [explanation.hint, ...explanation.steps, explanation.concise]
      : [];
  return searchText([typedText, correctedText, readAs, recognisedText, ...answer].join('\n'));
}
