import { z } from 'zod';
import { id, time, typedText } from './fields';
import { writeRule, type Collection, type WriteOf } from './writes';

export const TRY_LENGTH = 2000;
export const REVIEWS_PER_QUESTION = 1000;
export const REVIEWS_PER_ACCOUNT = 200_000;

export const tryText = typedText(TRY_LENGTH, 'Type your answer first.');

/** The help that a review needed, from least to most. */
export const OUTCOMES = ['unaided', 'hint', 'steps', 'unsolved'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const logEntry = z.object({ event: z.enum([...OUTCOMES, 'retired', 'returned']), at: time });
export type LogEntry = z.infer<typeof logEntry>;

/** A set that only grows, so two phones' logs merge into the same one in any order. */
export interface ReviewLog {
  /** The question's id. */
  id: string;
  /** By time, and then by the event's name. */
  entries: LogEntry[];
}

function holds(log: ReviewLog | undefined, { event, at }: LogEntry): boolean {
  return log?.entries.some((entry) => entry.at === at && entry.event === event) ?? false;
}

const TITLES: Partial<Record<LogEntry['event'], string>> = {
  retired: 'Retired question',
  returned: 'Question brought back',
};

export const studyWrites = {
  'review.log': writeRule({
    args: logEntry.extend({ questionId: id }),
    lane: (args) => args.questionId,
    describe: (args) => ({ title: TITLES[args.event] ?? 'Reviewed question' }),
    apply({ questionId, ...entry }, { reviewLogs }: { reviewLogs: Map<string, ReviewLog> }) {
      const log = reviewLogs.get(questionId);
      if (holds(log, entry)) return;
      const entries = [...(log?.entries ?? []), entry];
      entries.sort((a, b) => a.at - b.at || (a.event < b.event ? -1 : 1));
      reviewLogs.set(questionId, { id: questionId, entries });
    },
  }),
};

const reviewLogs: Collection<ReviewLog, WriteOf<typeof studyWrites>> = {
  resend: (mine, theirs) =>
    mine.entries
      .filter((entry) => !holds(theirs, entry))
      .map((entry) => ({ type: 'review.log', args: { ...entry, questionId: mine.id } })),
};

export const studyCollections = { reviewLogs };
