import { compareAnswers } from '@sqo/domain/answers/compare';
import type { Check } from '@sqo/domain/explanations';
import type { Algebra } from '../algebra/algebra';
import type { Answer } from './provider';

function checked(detail: string): Check {
  return { verdict: 'checked', detail };
}

/** Algebra's own worked solution, if it understands the whole question. */
export async function exactAnswer(algebra: Algebra, question: string): Promise<Answer | null> {
  const solution = question ? await algebra.solve(question) : null;
  if (!solution) return null;
  const checks = {
    steps: solution.steps.map(() => checked('Calculated exactly, with no AI.')),
    answer: checked('Calculated exactly, and tested against the question.'),
  };
  return { ...solution, checks, writtenBy: 'algebra', model: 'algebra', working: [], caveats: [] };
}

export function withCaveat(answer: Answer, caveat: Answer['caveats'][number]): Answer {
  return { ...answer, caveats: [...answer.caveats, caveat] };
}

/**
 * Only a model can follow course notes, so with notes it writes even what algebra has solved.
 * Its answer is then shown only if the two agree.
 */
export async function bestAnswer(
  exact: Answer | null,
  notes: string[],
  write: () => Promise<Answer>,
): Promise<Answer> {
  if (!exact) return write();
  if (!notes.length) return exact;
  const written = await write().catch(() => null);
  const agrees =
    written?.writtenBy === 'model' &&
    compareAnswers(written.finalAnswer ?? '', exact.finalAnswer ?? '', exact.readAs) === 'same';
  if (!agrees) return withCaveat(exact, 'notes_not_applied');
  const answer = checked('Agrees with the exact solution.');
  return { ...written, checks: { ...written.checks, answer } };
}
