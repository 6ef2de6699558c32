import { latestNoteFirst, type Note } from '@sqo/domain/courses';
import type { Question, QuestionSource, QuestionStatus } from '@sqo/domain/questions';
import { EMPTY_INDEX, prepareTexts, updatedIndex, type SearchIndex } from './searchIndex';
import { searchTerms, searchText } from './searchText';
import { inSlices } from './slices';
import type { ShownTables } from './state';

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
  /**
   * Until then, which is just after a start or a large sync, a query passes over the questions whose
   * text is yet to be prepared. Ask again after `prepare`.
   */
  isPrepared(): boolean;
  /** None without a query, or with a filter that only questions can pass. */
  notes(tables: Searched, query: string, filters?: Filters): Note[];
  /** Prepares text in short slices. A later call takes over. */
  prepare(tables: Searched): Promise<void>;
}

/** The places in an index that have all these terms. */
interface Matches {
  index: SearchIndex;
  courses: Searched['courses'];
  terms: string[];
  places: number[];
}

/** A keystroke has time for so many. */
const PREPARED_AT_ONCE = 100;

export function createSearch(): Search {
  let index = EMPTY_INDEX;
  let last: Matches | undefined;
  let preparing: Searched | undefined;
  const prepared = new WeakMap<object, string>();
  const isPrepared = (): boolean => !index.texts.includes(undefined);

  function textOfRow(row: object, source: string): string {
    const text = prepared.get(row) ?? searchText(source);
    prepared.set(row, text);
    return text;
  }

  function matching(terms: string[], courses: Searched['courses']): readonly Question[] {
    const { listed, texts } = index;
    if (!terms.length) return listed;
    prepareTexts(index, PREPARED_AT_ONCE);
    // Typing on can only narrow what the last keystroke found.
    const start =
      last?.index === index &&
      last.courses === courses &&
      last.terms.every((earlier) => terms.some((term) => term.includes(earlier)))
        ? last
        : undefined;
    let places = start?.places ?? listed.map((_, place) => place);
    for (const term of terms.filter((term) => !start?.terms.includes(term))) {
      const named = new Set<Filters['courseId']>();
      for (const course of courses.values()) {
        if (textOfRow(course, course.name).includes(term)) named.add(course.id);
      }
      places = places.filter(
        (place) =>
          (named.size > 0 && named.has(listed[place]?.courseId)) || texts[place]?.includes(term),
      );
    }
    last = isPrepared() ? { index, courses, terms, places } : undefined;
    return places.map((place) => listed[place] as Question);
  }

  return {
    questions(tables, query, { courseId, status, source, hasExplanation } = {}) {
      index = updatedIndex(index, tables);
      let found = matching(searchTerms(query), tables.courses);
      if (courseId !== undefined)
        found = found.filter((question) => question.courseId === courseId);
      if (status) found = found.filter((question) => question.status === status);
      if (source) found = found.filter((question) => question.source === source);
      if (hasExplanation) found = found.filter(({ id }) => tables.explanations.has(id));
      return found;
    },

    isPrepared,

    notes({ notes }, query, { courseId, status, source, hasExplanation } = {}) {
      const terms = searchTerms(query);
      if (!terms.length || status || source || hasExplanation) return [];
      return [...notes.values()]
        .filter((note) => courseId === undefined || note.courseId === courseId)
        .filter((note) => terms.every((term) => textOfRow(note, note.text).includes(term)))
        .sort(latestNoteFirst);
    },

    async prepare(tables) {
      index = updatedIndex(index, tables);
      preparing = tables;
      const notes = tables.notes.values();
      await inSlices(() => {
        if (preparing !== tables) return false;
        const hasMore = prepareTexts(index, 10);
        const { value: note } = notes.next();
        if (note) textOfRow(note, note.text);
        return hasMore || note !== undefined;
      });
    },
  };
}
