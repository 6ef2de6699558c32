import { splitMath } from '@sqo/domain/reading/math';
import { plainText } from '@sqo/domain/reading/plainText';
import type { Conversation } from './conversation';
import { ExplanationFailure } from './failures';
import { read, READ_AGAIN } from './prompts';
import { withoutFence } from './sections';

export interface Reading {
  /** Null if the photo holds none, as with a figure whose question is typed. */
  question: string | null;
  /** The student's own lines. */
  working: string[];
}

const WORK_LABEL = /(?:^|(?<=[.?$] ))[#* ]*(?:(?:STUDENT )?WORK|Student(?:'s)? [Ww]ork)\**:\**/m;
const QUESTION_LABEL = /^[#* ]*question\**:\**/i;
/** A model that runs ahead must not put its answer into "Read as", which rows show. */
const SOLUTION = /^[#* ]*(?:STEPS\**:[^]*|ANSWER\**:.*\n?)/gm;
const NONE = /^\W*(?:NONE\b(?! [A-Z])|[Nn]one\W*$)/;
const SEVERAL = /^\W*(?:SEVERAL\b(?! [A-Z])|[Ss]everal\W*$)|\n\W*SEVERAL\W*$/;
const NAMES_AN_EXERCISE =
  /^(?:(?:please|solve|do|answer|explain|only|just) )*(?:(?:exercise|ex|question|q|problem|number|no|nr|item|task)\.? ?)?#? ?\d{1,3}[.)]?(?:,? please)?$/i;

/** The model's reply to being asked to copy the photo. */
export function readingOf(reply: string): Reading {
  if (SEVERAL.test(reply)) throw new ExplanationFailure('several_exercises');
  const [copied = '', ...work] = withoutFence(reply).split(WORK_LABEL);
  const question = copied.replace(QUESTION_LABEL, '').replace(SOLUTION, '').trim();
  return {
    question: question && !saysNone(question) ? question : null,
    working: splitMath(work.join('\n'))
      .map((piece) => (piece.kind === 'math' ? piece.source.replaceAll('\n', ' ') : piece.text))
      .join('')
      .split('\n')
      .map((line) => line.trim())
      .filter((line) => line && !saysNone(line)),
  };
}

export async function readPhoto(
  conversation: Conversation,
  jpeg: Buffer,
  typedText: string | null,
): Promise<Reading> {
  const reply = await conversation.ask(read(jpeg, typedText));
  const onlySolved = !reply.replace(SOLUTION, '').trim();
  return readingOf(onlySolved ? await conversation.ask(READ_AGAIN) : reply);
}

export function saysNone(reply: string): boolean {
  return NONE.test(reply);
}

/** Whether `part` is some whole lines of `text`, or one of its formulas, however each is typed. */
function repeats(text: string, part: string): boolean {
  const bare = (markdown: string): string =>
    `\n${plainText(markdown).toLowerCase()}\n`.replace(/ |[.?]+(?=\n)/g, '');
  const formulas = splitMath(text).flatMap((piece) => (piece.kind === 'math' ? piece.source : []));
  return [text, ...formulas].some((piece) => bare(piece).includes(bare(part)));
}

/** What the photo says and what was typed, as one question that says nothing twice. */
export function wholeQuestion(inPhoto: string | null, typed: string | null): string {
  if (!typed || NAMES_AN_EXERCISE.test(typed)) return inPhoto ?? '';
  if (!inPhoto) return typed;
  if (repeats(inPhoto, typed)) return inPhoto;
  return repeats(typed, inPhoto) ? typed : `${inPhoto}\n\n${typed}`;
}
