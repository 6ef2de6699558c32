import { z } from 'zod';
import type { Endpoint } from './endpoints';
import { id, time, typedText } from './fields';
import { patchRow, writeRule, type Collection, type WriteOf } from './writes';

export const QUESTION_TEXT_LENGTH = 4000;
export const QUESTIONS_PER_ACCOUNT = 50_000;

export type QuestionStatus = 'saved' | 'explaining' | 'explained' | 'failed';
export type QuestionSource = 'phone' | 'calculator';

export interface Question {
  id: string;
  courseId: string | null;
  imagePath: string | null;
  typedText: string | null;
  /** The photo's words by text recognition: good for search, never solved unconfirmed. */
  recognisedText: string | null;
  /** The photo's question as the model last read it. */
  readAs: string | null;
  /** The photo's question in the student's own corrected words, which replace reading it. */
  correctedText: string | null;
  source: QuestionSource;
  deviceId: string | null;
  status: QuestionStatus;
  /** Rises with each edit. An answer to an earlier revision can be asked for again. */
  revision: number;
  /** When it was captured. */
  createdAt: number;
  updatedAt: number;
}

export function questionImagePath(userId: string, questionId: string): string {
  return `/q/${userId}/${questionId}.jpg`;
}

export const NEEDS_CONTENT = 'A question needs a photo or some text.';

/** Blank text is no text. */
export const questionText = typedText(QUESTION_TEXT_LENGTH)
  .transform((text) => text || null)
  .nullable();

interface Tables {
  questions: Map<string, Question>;
}

export const questionWrites = {
  'question.create': writeRule({
    args: z
      .object({
        id,
        courseId: id.nullable(),
        typedText: questionText,
        hasPhoto: z.boolean().describe('Uploaded beforehand, under the same id.'),
        createdAt: time,
      })
      .refine((args) => args.hasPhoto || args.typedText, {
        error: NEEDS_CONTENT,
        path: ['typedText'],
      }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'New question', text: args.typedText }),
    photo: (args, userId) =>
      args.hasPhoto ? { id: args.id, path: questionImagePath(userId, args.id) } : null,
    apply({ hasPhoto, ...args }, { questions }: Tables, userId) {
      if (questions.has(args.id)) return;
      questions.set(args.id, {
        ...args,
        imagePath: hasPhoto ? questionImagePath(userId, args.id) : null,
        recognisedText: null,
        readAs: null,
        correctedText: null,
        source: 'phone',
        deviceId: null,
        status: 'saved',
        revision: 0,
        updatedAt: args.createdAt,
      });
    },
  }),
  'question.edit': writeRule({
    args: z.object({
      id,
      courseId: id.nullable().optional(),
      typedText: questionText.optional(),
      correctedText: questionText.optional(),
    }),
    lane: (args) => args.id,
    describe: (args) => ({ title: 'Question change', text: args.correctedText ?? args.typedText }),
    apply: (args, { questions }: Tables) =>
      patchRow(questions, { ...args, revision: (questions.get(args.id)?.revision ?? 0) + 1 }),
  }),
  'question.delete': writeRule({
    args: z.object({ id }),
    lane: (args) => args.id,
    describe: () => ({ title: 'Deleted question' }),
    deletes: true,
    apply: (args, { questions }: Tables) => void questions.delete(args.id),
  }),
};

type QuestionWrite = WriteOf<typeof questionWrites>;

const questions: Collection<Question, QuestionWrite> = {
  imagePath: (question) => question.imagePath,
  resend(mine, theirs) {
    const { id, courseId, typedText, correctedText, createdAt } = mine;
    const edit = {
      type: 'question.edit',
      args: { id, courseId, typedText, correctedText },
    } as const;
    if (theirs)
      return mine.revision > theirs.revision && mine.updatedAt > theirs.updatedAt ? [edit] : [];
    const args = { id, courseId, typedText, createdAt, hasPhoto: mine.imagePath !== null };
    return [{ type: 'question.create', args }, ...(correctedText ? [edit] : [])];
  },
};

export const questionCollections = { questions };

export const questionPhoto = {
  method: 'GET',
  path: '/q/:userId/:file',
  summary: "A question's photo (`{id}.jpg`) or thumbnail (`{id}_thumb.jpg`)",
  access: 'session',
  params: z.object({
    userId: id,
    file: z.templateLiteral([z.uuid(), z.enum(['.jpg', '_thumb.jpg'])]),
  }),
  reply: 'image/jpeg',
} as const satisfies Endpoint;
