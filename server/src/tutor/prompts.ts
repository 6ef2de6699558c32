import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ExplanationRequest } from './provider';
import type { Sampling } from './runner';

/** One thing to ask of the model. Tokens are what a student waits for, so each is capped. */
export interface Prompt {
  /** Texts, and a JPEG. What never changes comes first, since runners cache a common prefix. */
  parts: (string | Buffer | null)[];
  sampling: Sampling;
  maxTokens: number;
  stop?: string[];
}

const COPYING: Sampling = { temperature: 0, top_p: 1, presence_penalty: 0 };
/** As the default model's makers advise. */
export const WRITING: Sampling = { temperature: 0.7, top_p: 0.8, presence_penalty: 1.5 };

export const SYSTEM = `You tutor school students in any subject. Put math in $...$. When told to solve, write in the question's language, under these English labels:
STEPS:
1. A short sentence, then its math or fact. One idea a step, few steps, every part.
ANSWER: only the result of each part
WHY: the method in one sentence
HINT: one sentence on how to start, with no result`;

const READ = `Copy the photo's question exactly, with its parts and choices. Don't solve it. If a student's own attempt is there, copy it last, after WORK:
If there is no question or formula, reply NONE. If there are separate exercises and the student names none, reply SEVERAL.`;

const READING = { sampling: COPYING, maxTokens: 800, stop: ['\nSTEPS:'] };

const EMPHASIS: Record<AnswerStyle, string> = {
  hint: 'The hint matters most: name the key idea.',
  steps: 'The steps matter most: say why each works.',
  concise: 'Be as brief as you can.',
};

function writing(maxTokens: number, ...parts: Prompt['parts']): Prompt {
  return { parts, maxTokens, sampling: WRITING };
}

export function read(jpeg: Buffer, typedText: string | null): Prompt {
  return {
    parts: [READ, jpeg, typedText && `The student typed: ${typedText}\nCopy only from the photo.`],
    ...READING,
  };
}

export const READ_AGAIN: Prompt = { parts: ['Copy only the question, exactly.'], ...READING };

/** `unseen` is the question and its photo, unless the conversation holds them already. */
export function solve({ style, notes }: ExplanationRequest, unseen: Prompt['parts']): Prompt {
  const guidance = notes.length
    ? `Follow these course notes where they apply:\n"""\n${notes.join('\n\n')}\n"""`
    : null;
  return writing(1024, ...unseen, guidance, `Solve it, in its language. ${EMPHASIS[style]}`);
}

export const SECTION = {
  steps: writing(800, 'Write only the steps: numbered, short, and at most eight.'),
  answer: writing(200, 'Write only the final result.'),
  hint: writing(150, 'Write only the hint: one sentence on how to start, with no result.'),
};

export const ANOTHER_HINT = writing(
  150,
  'That hint gives the result away. Write another, naming only the method, with no numbers.',
);

export function repairFrom(step: number, mistake: string): Prompt {
  return writing(
    1024,
    `${mistake}\nWrite STEPS again, corrected, starting at number ${step}. Then ANSWER and WHY. Don't mention the mistake.`,
  );
}
