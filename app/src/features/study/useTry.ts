import type { Agreement } from '@sqo/domain/answers/compare';
import { judgeTry } from '@sqo/domain/answers/judge';
import type { Explanation } from '@sqo/domain/explanations';
import { tryText, type Outcome } from '@sqo/domain/study';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { useAction } from '../../ui/useAction';
import { useSchemaForm } from '../../ui/useSchemaForm';

const tryForm = z.object({ answer: tryText });

export interface Try {
  /** The answer shows from `comparing` on, which only the student starts. */
  stage: 'trying' | 'comparing' | 'finished';
  control: Control<z.infer<typeof tryForm>>;
  typed: string;
  /** What code made of the text that is in the field now. */
  verdict: Agreement | undefined;
  /** How many pieces of help were taken: the hint, and then one step after another. */
  help: number;
  outcome: Outcome | undefined;
  error: string | undefined;
  check: () => void;
  /** Missing once only the last step is left, since that gives the answer away. */
  takeHelp: (() => void) | undefined;
  compare: () => void;
  mark: (solved: boolean) => void;
}

/** One go at a question. It finishes only once `save` has kept its outcome. */
export function useTry(explanation: Explanation, save?: (outcome: Outcome) => Promise<void>): Try {
  const [help, setHelp] = useState(0);
  const [checks, setChecks] = useState<{ typed: string; verdict: Agreement }[]>([]);
  const [comparing, setComparing] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();

  async function finish(solved: boolean, lastTyped: string): Promise<void> {
    // Being told that an earlier try was wrong is as good as a hint, above all among four choices.
    const retried = checks.some((past) => past.verdict === 'different' && past.typed !== lastTyped);
    const needed = help > 1 ? 'steps' : help === 1 || retried ? 'hint' : 'unaided';
    const result = solved ? needed : 'unsolved';
    await save?.(result);
    setOutcome(result);
  }

  const form = useSchemaForm(tryForm, { answer: '' }, async ({ answer }, { getValues }) => {
    Keyboard.dismiss();
    const verdict = judgeTry(answer, explanation);
    setChecks([...checks, { typed: getValues('answer'), verdict }]);
    if (verdict === 'same') await finish(true, getValues('answer'));
  });
  const typed = useWatch({ control: form.control, name: 'answer' });
  const marking = useAction((solved: boolean) => finish(solved, typed));

  return {
    stage: outcome ? 'finished' : comparing ? 'comparing' : 'trying',
    control: form.control,
    typed,
    verdict: checks.find((past) => past.typed === typed)?.verdict,
    help,
    outcome,
    error: comparing ? marking.error : form.error,
    check: form.submit,
    takeHelp: help < Math.max(1, explanation.steps.length) ? () => setHelp(help + 1) : undefined,
    compare: () => setComparing(true),
    mark: marking.run,
  };
}
