import { Rating, type Grade } from 'ts-fsrs';
import { FSRS6_DEFAULT_WEIGHTS, FSRS6Model } from 'ts-fsrs/models/fsrs-6';
import { answersWording } from './answersWording';
import type { Explanation } from './explanations';
import type { Question } from './questions';
import type { Outcome, ReviewLog } from './study';

const DAY = 86_400_000;
const RETENTION = 0.9;
const LONGEST_WAIT_DAYS = 180;

const GRADES: Record<Outcome, Grade> = {
  unaided: Rating.Easy,
  hint: Rating.Good,
  steps: Rating.Hard,
  unsolved: Rating.Again,
};

// With no short-term memory, solving a question twice in an evening does not put it off for longer.
const fsrs = FSRS6Model.create({
  config: { weights: [...FSRS6_DEFAULT_WEIGHTS], enableShortTerm: false, numRelearningSteps: 0 },
});

/** What a log comes to. */
interface History {
  retired: boolean;
  latest: Outcome | null;
  reviewedAt: number;
  waitDays: number;
}

function replay({ entries }: Pick<ReviewLog, 'entries'>): History {
  const history: History = { retired: false, latest: null, reviewedAt: -1, waitDays: 0 };
  let memoryState: ReturnType<typeof fsrs.step> | null = null;
  for (const { event, at } of entries) {
    if (event === 'retired' || event === 'returned') {
      history.retired = event === 'retired';
      continue;
    }
    const elapsedDays: number = memoryState ? Math.round((at - history.reviewedAt) / DAY) : 0;
    memoryState = fsrs.step({ memoryState, rating: GRADES[event], elapsedDays });
    history.latest = event;
    history.reviewedAt = at;
  }
  if (memoryState) {
    const longest = history.latest === 'unsolved' ? 1 : LONGEST_WAIT_DAYS;
    history.waitDays = Math.min(fsrs.nextInterval(memoryState, RETENTION), longest);
  }
  return history;
}

const NO_HISTORY = replay({ entries: [] });
/** A log that changes is replaced, so each is replayed once. */
const histories = new WeakMap<ReviewLog, History>();

function historyOf(log: ReviewLog): History {
  let history = histories.get(log);
  if (!history) histories.set(log, (history = replay(log)));
  return history;
}

/** Where one question stands in review. */
export interface Standing {
  id: string;
  courseId: string | null;
  retired: boolean;
  /** Null until its present answer has been reviewed. */
  latest: Outcome | null;
  /** It is due for the whole of the calendar day that holds this moment, and after it. */
  dueAt: number;
}

export interface StudyTables {
  questions: ReadonlyMap<string, Question>;
  explanations: ReadonlyMap<string, Explanation>;
  reviewLogs: ReadonlyMap<string, ReviewLog>;
}

/** A sample is about another question, and so is an answer to words that have since changed. */
export function canPractise(question: Question, explanation: Explanation): boolean {
  return explanation.writtenBy !== 'sample' && answersWording(explanation, question);
}

/** A question is first due on the day after it was explained, or explained again. */
export function standingOf(
  { id, courseId }: Question,
  explanation: Explanation,
  log: ReviewLog | undefined,
): Standing {
  const { retired, latest, reviewedAt, waitDays } = log ? historyOf(log) : NO_HISTORY;
  return reviewedAt < explanation.createdAt
    ? { id, courseId, retired, latest: null, dueAt: explanation.createdAt + DAY }
    : { id, courseId, retired, latest, dueAt: reviewedAt + waitDays * DAY };
}

/** Every question that can be practised, retired ones too. `ids` limits it to those. */
export function scheduleOf(
  { questions, explanations, reviewLogs }: StudyTables,
  ids: Iterable<string> = explanations.keys(),
): Standing[] {
  const schedule: Standing[] = [];
  for (const id of ids) {
    const question = questions.get(id);
    const explanation = explanations.get(id);
    if (question && explanation && canPractise(question, explanation))
      schedule.push(standingOf(question, explanation, reviewLogs.get(id)));
  }
  return schedule;
}

/** Those that are due by the end of this day on the phone's calendar. */
export function dueOn(schedule: readonly Standing[], now: number): Standing[] {
  const midnight = new Date(now).setHours(24, 0, 0, 0);
  return schedule.filter(({ retired, dueAt }) => !retired && dueAt < midnight);
}

/** The order of reviewing: the longest overdue first, and none that is retired. */
export function inTurn(schedule: readonly Standing[]): Standing[] {
  return schedule.filter(({ retired }) => !retired).sort((a, b) => a.dueAt - b.dueAt);
}
