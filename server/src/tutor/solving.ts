import { splitMath } from '@sqo/domain/reading/math';
import type { Algebra } from '../algebra/algebra';
import type { Conversation } from './conversation';
import { ExplanationFailure } from './failures';
import { ANOTHER_HINT, repairFrom, SECTION, type Prompt } from './prompts';
import type { Answer } from './provider';
import { saysNone } from './reading';
import { sectionsOf, type Section, type Sections } from './sections';
import { openingOf, stepsOf } from './steps';

const REPAIRS = 2;
const HINT_PROMPTS = [SECTION.hint, ANOTHER_HINT, ANOTHER_HINT];
/** A result in more words than this is for a person to compare. */
const VALUE_WORDS = 12;

export type Solution = Pick<Answer, 'hint' | 'steps' | 'concise' | 'finalAnswer' | 'checks'>;

interface Lesson {
  conversation: Conversation;
  algebra: Algebra;
  question: string;
}

interface Draft extends Pick<Sections, 'why' | 'hint'> {
  steps: string[];
  answer: string;
}

/** Asked for one section, a model may or may not label it. */
async function askFor(
  conversation: Conversation,
  section: Section,
  prompt: Prompt,
): Promise<string> {
  const sections = sectionsOf(await conversation.ask(prompt));
  const text = sections[section] ?? sections.unlabelled;
  if (!text) throw new ExplanationFailure('empty');
  return text;
}

/** A reply that numbers its steps from the middle replaces only that much of `sound`. */
async function writeDraft(
  conversation: Conversation,
  prompt: Prompt,
  sound: string[] = [],
): Promise<Draft> {
  const reply = await conversation.ask(prompt);
  if (saysNone(reply)) throw new ExplanationFailure('no_question');
  const sections = sectionsOf(reply);
  let written = stepsOf(sections.steps ?? sections.unlabelled ?? '');
  if (!written.steps.length || (!sections.steps && written.first === null)) {
    written = stepsOf(await askFor(conversation, 'steps', SECTION.steps));
  }
  if (!written.steps.length) throw new ExplanationFailure('empty');
  return {
    ...sections,
    steps: [...sound.slice(0, written.first ? written.first - 1 : undefined), ...written.steps],
    answer: sections.answer ?? (await askFor(conversation, 'answer', SECTION.answer)),
  };
}

/** The result alone, as a student's own answer is compared with it. */
export function valueOf(answer: string): string | null {
  const text = answer.replace(/\.$/, '').replace(/^\*\*([^*]*)\*\*$/, '$1');
  const pieces = splitMath(text);
  const [only] = pieces;
  if (pieces.length === 1 && only?.kind === 'math') return only.tex.trim();
  const prose = pieces.map((piece) => (piece.kind === 'text' ? piece.text : '')).join(' ');
  return (prose.match(/\p{L}{3,}/gu)?.length ?? 0) > VALUE_WORDS ? null : text;
}

async function withoutMismatch(
  lesson: Lesson,
  draft: Draft,
  repairsLeft = REPAIRS,
): Promise<Draft & Pick<Answer, 'checks'>> {
  const { conversation, algebra, question } = lesson;
  const { steps, answer } = draft;
  const checks = await algebra.checkSolution({ question, steps, finalAnswer: answer });
  const wrong = [...checks.steps, checks.answer].find(({ verdict }) => verdict === 'mismatch');
  if (!wrong) return { ...draft, checks };
  if (!repairsLeft) throw new ExplanationFailure('mismatch');

  // A wrong answer after steps that all pass may come from any of them.
  const at = checks.steps.indexOf(wrong);
  const sound = steps.slice(0, Math.max(0, at));
  const mistake = `${at < 0 ? 'The answer' : `Step ${at + 1}`} is wrong: ${wrong.detail}`;
  const mended = await writeDraft(conversation, repairFrom(sound.length + 1, mistake), sound);
  return withoutMismatch(lesson, { hint: draft.hint, ...mended }, repairsLeft - 1);
}

async function safeHint(
  { conversation, algebra, question }: Lesson,
  draft: Draft,
): Promise<string> {
  const spoils = (hint: string): Promise<boolean> =>
    algebra.hintSpoils({ question, answer: draft.answer, hint });
  for (const prompt of HINT_PROMPTS) {
    const hint =
      (prompt === SECTION.hint && draft.hint) || (await askFor(conversation, 'hint', prompt));
    if (!(await spoils(hint))) return hint;
  }
  // The first step says how to start too, which is better than losing a sound solution.
  const opening = openingOf(draft.steps[0] ?? '');
  if (opening && !(await spoils(opening))) return opening;
  throw new ExplanationFailure('hint_spoils');
}

/** Has the model solve the question, and asks again for whatever is missing, wrong or spoils. */
export async function solveWithModel(
  lesson: Lesson,
  prompt: Prompt,
  onChecking: () => Promise<void>,
): Promise<Solution> {
  const first = await writeDraft(lesson.conversation, prompt);
  await onChecking();
  const draft = await withoutMismatch(lesson, first);
  const { steps, answer, why, checks } = draft;
  return {
    hint: await safeHint(lesson, draft),
    steps,
    concise: why ? `${answer}\n\n${why}` : answer,
    finalAnswer: valueOf(answer),
    checks,
  };
}
