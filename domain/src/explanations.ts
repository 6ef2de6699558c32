import { z } from 'zod';
import type { Endpoint } from './endpoints';
import { done } from './endpoints';
import { id } from './fields';
import type { Question } from './questions';
import type { Collection } from './writes';

export const answerStyle = z.enum(['hint', 'steps', 'concise']);
export type AnswerStyle = z.infer<typeof answerStyle>;

export type Verdict = 'checked' | 'mismatch' | 'unchecked';

export interface Check {
  verdict: Verdict;
  /** Exactly what code checked, or what disagrees. */
  detail: string | null;
}

/** A question's current answer. Its texts are markdown with TeX. */
export interface Explanation {
  /** The question's id. */
  id: string;
  style: AnswerStyle;
  /** The question's texts when it was explained. */
  asked: Pick<Question, 'typedText' | 'correctedText'>;
  /** The question as it was understood. */
  readAs: string;
  hint: string;
  steps: string[];
  concise: string;
  /** The result alone, to compare a student's answer with. Null if it is not a value. */
  finalAnswer: string | null;
  writtenBy: 'algebra' | 'model' | 'sample';
  model: string;
  checks: { steps: Check[]; answer: Check };
  /** The student's own lines in the photo. */
  working: { line: string; check: Check }[];
  /** The course notes that guided it. */
  notes: { id: string; excerpt: string }[];
  caveats: ('photo_not_read' | 'notes_not_applied')[];
  /** The question's `revision` that it answers. */
  revision: number;
  createdAt: number;
}

/** A question's latest attempt, while it is open or after it has failed. */
export interface Attempt {
  /** The question's id. */
  id: string;
  stage: 'queued' | 'reading' | 'solving' | 'checking' | 'failed';
  /** While queued: 1 is next. */
  position: number | null;
  readAs: string | null;
  failure: { reason: string; message: string } | null;
}

export const explanationCollections = {
  explanations: {} as Collection<Explanation>,
  attempts: {} as Collection<Attempt>,
};

export interface ExplanationEvent {
  type: 'explanation_ready';
  questionId: string;
}

export const explanationEndpoints = {
  explain: {
    method: 'POST',
    path: '/questions/:id/explain',
    summary: 'Spends one unit of the allowance and waits for the answer',
    access: 'session',
    params: z.object({ id }),
    body: z.object({ style: answerStyle }),
    reply: z.object({ hint: z.string(), steps: z.array(z.string()), concise: z.string() }),
  },
  cancel: {
    method: 'DELETE',
    path: '/questions/:id/explain',
    summary: 'Cancels the open attempt and refunds its unit',
    access: 'session',
    params: z.object({ id }),
    reply: done,
  },
} as const satisfies Record<string, Endpoint>;
