import { latestNoteFirst, type Note } from '@sqo/domain/courses';
import type { Explanation } from '@sqo/domain/explanations';
import type { Question, QuestionSource, QuestionStatus } from '@sqo/domain/questions';
import { searchTerms, searchText } from './searchText';
import type { ShownTables } from './state';

type Searched = Pick<ShownTables, 'questions' | 'explanations' | 'courses' | 'notes'>;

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
  questions(tables: Searched, query: string, filters?: Filters): Question[];
  /** None without a query, or with a filter that only questions can pass. */
  notes(tables: Searched, query: string, filters?: Filters): Note[];
  /** Prepares text in short slices, so that the first keystroke need not. Returns a way to stop. */
  prepare(tables: Searched, onReady?: () => void): () => void;
}

interface Entry {
  question: Question;
  explanation: Explanation | undefined;
  text: string | undefined;
}

const SLICE_MS = 5;

export function newestFirst(a: Question, b: Question): number {
  return b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);
}

export function createSearch(): Search {
  let entries: Entry[] = [];
  let indexed: Searched | undefined;
  const prepared = new WeakMap<object, string>();

  function entriesOf(tables: Searched): Entry[] {
    const { questions, explanations } = tables;
    if (questions === indexed?.questions && explanations === indexed.explanations) return entries;
    // Starting from the last order leaves the sort almost nothing to do.
    entries = entries.filter(
      ({ question, explanation }) =>
        questions.get(question.id) === question && explanations.get(question.id) === explanation,
    );
    const kept = new Set(entries.map((entry) => entry.question));
    questions.forEach((question, id) => {
      if (!kept.has(question))
        entries.push({ question, explanation: explanations.get(id), text: undefined });
    });
    indexed = tables;
    return entries.sort((a, b) => newestFirst(a.question, b.question));
  }

  function textOfRow(row: object, source: string): string {
    const text = prepared.get(row) ?? searchText(source);
    prepared.set(row, text);
    return text;
  }

  return {
    questions(tables, query, { courseId, status, source, hasExplanation } = {}) {
      let found = entriesOf(tables);
      if (courseId !== undefined)
        found = found.filter((entry) => entry.question.courseId === courseId);
      if (status) found = found.filter((entry) => entry.question.status === status);
      if (source) found = found.filter((entry) => entry.question.source === source);
      if (hasExplanation) found = found.filter((entry) => entry.explanation);
      for (const term of searchTerms(query)) {
        const named = new Set<string | null>();
        for (const course of tables.courses.values()) {
          if (textOfRow(course, course.name).includes(term)) named.add(course.id);
        }
        found = found.filter(
          (entry) =>
            named.has(entry.question.courseId) || (entry.text ??= textOf(entry)).includes(term),
        );
      }
      return found.map((entry) => entry.question);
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
      const waiting = entriesOf(tables).filter((entry) => entry.text === undefined);
      const notes = [...tables.notes.values()];
      let timer = setTimeout(slice, 0);
      function slice(): void {
        for (const end = Date.now() + SLICE_MS; Date.now() < end;) {
          const [entry, note] = [waiting.pop(), notes.pop()];
          if (entry) entry.text ??= textOf(entry);
          if (note) textOfRow(note, note.text);
          if (!entry && !note) return onReady?.();
        }
        timer = setTimeout(slice, 0);
      }
      return () => clearTimeout(timer);
    },
  };
}

function textOf({ question, explanation }: Entry): string {
  const { typedText, correctedText, readAs, recognisedText } = question;
  // A sample answer is not about its question.
  const answer =
    explanation && explanation.writtenBy !== 'sample'
      ? [explanation.hint, ...explanation.steps, explanation.concise]
      : [];
  return searchText([typedText, correctedText, readAs, recognisedText, ...answer].join('\n'));
}
