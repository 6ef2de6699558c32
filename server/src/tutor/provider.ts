import type { AnswerStyle, Explanation } from '@sqo/domain/explanations';

export interface ExplanationRequest {
  /** The stored photo, as a JPEG. */
  image: Buffer | null;
  typedText: string | null;
  /** The photo's question in the student's own words, which replace reading it. */
  correctedText: string | null;
  style: AnswerStyle;
  /** The texts of the course notes in use, newest first. */
  notes: string[];
}

export type Answer = Omit<
  Explanation,
  'id' | 'asked' | 'style' | 'notes' | 'revision' | 'createdAt'
>;

export interface Progress {
  stage: 'reading' | 'solving' | 'checking';
  /** What the model read in the photo, once it has. */
  readAs: string | null;
}

export interface Watcher {
  /** Aborts on a cancel and at the deadline. The provider must then stop at once. */
  signal: AbortSignal;
  onProgress(progress: Progress): Promise<void>;
}

/** Writes explanations. Either method throws an `ExplanationFailure` when it has a reason to give. */
export interface ExplanationProvider {
  /** The answer if it needs no model, and so no place in the queue. Otherwise null. */
  answerAtOnce(request: ExplanationRequest): Promise<Answer | null>;
  /** Called once one of the model's slots is free. */
  explain(request: ExplanationRequest, watcher: Watcher): Promise<Answer>;
}
