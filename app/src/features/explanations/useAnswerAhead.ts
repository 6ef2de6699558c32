import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { linesOf } from '@sqo/domain/reading/blocks';
import { splitMath } from '@sqo/domain/reading/math';
import { parseReading } from '@sqo/domain/reading/parse';
import { useAccount } from '../../session/contexts';
import { useTypesetAhead } from '../reading/useFormulas';

/** Typesets what a question's answer opens with, which takes about as long as a tap. */
export function useAnswerAhead(questionId: string): () => void {
  const { store } = useAccount();
  const typesetAhead = useTypesetAhead();
  return () => {
    const explanation = store.getState().tables.explanations.get(questionId);
    if (!explanation) return;
    const { readAs, style } = explanation;
    const [opening = ''] = [explanation[style]].flat();
    typesetAhead([splitMath(withTypesetMath(readAs)), ...linesOf(parseReading(opening))]);
  };
}
