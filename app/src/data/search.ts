import { latestNoteFirst, type Note } from '@sqo/domain/courses';
import type { Explanation } from '@sqo/domain/explanations';
import type { Question, QuestionSource, QuestionStatus } from '@sqo/domain/questions';
import { searchTerms, searchText } from './searchText';
import type { ShownTables } from './state';
import { Table } from './table';

export type Searched = Pick<ShownTables, 'questions' | 'explanations' | 'courses' | 'notes'>;

/** Whatever is undefined lets every question through. */
export interface Filters {
  /** Null is "No course". */
  courseId?: string | null;
  status?: QuestionStatus;
  source?: QuestionSource;
  hasExplanation?: true;
}

/** A scan of prepared text. It keeps that text for as long as a record stays the same. */
export interface Search {
  /** Newest first: those with each word of the query in their text, answer or course name. */
  questions(tables: Searched, query: string, filters?: Filters): readonly Question[];
  /** None without a query, or with a filter that only questions can pass. */
  notes(tables: Searched, query: string, filters?: Filters): Note[];
  /** Prepares text in short slices, so that the first keystroke need not. Returns a way to stop. */
  prepare(tables: Searched, onReady?: () => void): () => void;
}

const SLICE_MS = 5;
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

export function createSearch(): Search {
  let indexed: Pick<Searched, 'questions' | 'explanations'> = {
    questions: new Map(),
    explanations: new Map(),
  };
  let listed: Question[] = [];
  let unprepared: string[] = [];
  const texts = new Map<string, string>();
  const prepared = new WeakMap<object, string>();
  let last: { courses: Searched['courses']; terms: string[]; found: Question[] } | undefined;

  /** Does work only for the questions that differ from last time. */
  function follow({ questions, explanations }: Searched): void {
    const changed = Table.differences(indexed.questions, questions);
    if (changed.length > MOST_MOVES) listed = [...questions.values()].sort(newestFirst);
    else if (changed.length) {
      listed = listed.slice();
      for (const id of changed) {
        const [before, now] = [indexed.questions.get(id), questions.get(id)];
        if (before) listed.splice(placeOf(before, listed), 1);
        if (now) listed.splice(placeOf(now, listed), 0, now);
      }
    }
    const stale = changed.concat(Table.differences(indexed.explanations, explanations));
    indexed = { questions, explanations };
    if (!stale.length) return;
    if (texts.size) for (const id of stale) texts.delete(id);
    unprepared = unprepared.concat(stale);
    last = undefined;
  }

  function prepareQuestion(question: Question): string {
    const text = textOf(question, indexed.explanations.get(question.id));
    texts.set(question.id, text);
    return text;
  }

  function textOfRow(row: object, source: string): string {
    const text = prepared.get(row) ?? searchText(source);
    prepared.set(row, text);
    return text;
  }

  function matching(terms: string[], courses: Searched['courses']): Question[] {
    // Typing on can only narrow what the last keystroke found.
    const start =
      last?.courses === courses &&
      last.terms.every((earlier) => terms.some((term) => term.includes(earlier)))
        ? last
        : undefined;
    let found = start?.found ?? listed;
    for (const term of terms.filter((term) => !start?.terms.includes(term))) {
      const named = new Set<string | null>();
      for (const course of courses.values()) {
        if (textOfRow(course, course.name).includes(term)) named.add(course.id);
      }
      found = found.filter(
        (question) =>
          named.has(question.courseId) ||
          (texts.get(question.id) ?? prepareQuestion(question)).includes(term),
      );
    }
    last = { courses, terms, found };
    return found;
  }

  return {
    questions(tables, query, { courseId, status, source, hasExplanation } = {}) {
      follow(tables);
      let found = matching(searchTerms(query), tables.courses);
      if (courseId !== undefined)
        found = found.filter((question) => question.courseId === courseId);
      if (status) found = found.filter((question) => question.status === status);
      if (source) found = found.filter((question) => question.source === source);
      if (hasExplanation) found = found.filter(({ id }) => tables.explanations.has(id));
      return found;
    },

    notes({ notes }, query, { courseId, status, source, hasExplanation } = {}) {
      const terms = searchTerms(query);
      if (!terms.length || status || source || hasExplanation) return [];
      return [...notes.values()]
        .filter((note) => courseId === undefined || note.courseId === courseId)
        .filter((note) => terms.every((term) => textOfRow(note, note.text).includes(term)))
        .sort(latestNoteFirst);
    },

    prepare(tables, onReady) {
      follow(tables);
      const notes = [...tables.notes.values()];
      let timer = setTimeout(slice, 0);
      function slice(): void {
        for (const end = Date.now() + SLICE_MS; Date.now() < end;) {
          const [id, note] = [unprepared.pop(), notes.pop()];
          const question = id && !texts.has(id) && indexed.questions.get(id);
          if (question) prepareQuestion(question);
          if (note) textOfRow(note, note.text);
          if (!id && !note) return onReady?.();
        }
        timer = setTimeout(slice, 0);
      }
      return () => clearTimeout(timer);
    },
  };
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
