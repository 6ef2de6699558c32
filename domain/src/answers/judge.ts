import type { Explanation } from '../explanations';
import { compareAnswers, type Agreement } from './compare';

const IMAGINARY = /(?<![\\a-z])i(?![a-z])/;

/** A student's try. Whether the real roots alone will do depends on the course, so that is unknown. */
export function judgeTry(
  given: string,
  { finalAnswer, readAs }: Pick<Explanation, 'finalAnswer' | 'readAs'>,
): Agreement {
  if (!finalAnswer) return 'unknown';
  const verdict = compareAnswers(given, finalAnswer, readAs);
  if (verdict !== 'different' || !IMAGINARY.test(finalAnswer)) return verdict;
  const realRoots = finalAnswer.split(',').filter((root) => !IMAGINARY.test(root));
  const withinReals = compareAnswers(given, realRoots.join() || 'no solution', readAs);
  return withinReals === 'same' ? 'unknown' : verdict;
}
