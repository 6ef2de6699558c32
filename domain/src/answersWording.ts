import type { Explanation } from './explanations';
import type { Question } from './questions';

/** False once the question's words have changed since it was explained. */
export function answersWording({ asked }: Explanation, question: Question): boolean {
  return asked.typedText === question.typedText && asked.correctedText === question.correctedText;
}
