import { isWithinLimits } from '@sqo/domain/answers/brackets';
import type { Check } from '@sqo/domain/explanations';
import { checkAnswer } from './answer';
import { exerciseOf } from './exercise';
import { UNCHECKED, checkOf } from './findings';
import { Working } from './working';

export interface Solution {
  question: string;
  /** Markdown with TeX, or a student's plain lines. */
  steps: readonly string[];
  finalAnswer?: string;
}

export interface SolutionChecks {
  steps: Check[];
  answer: Check;
}

const MAX_STEP_LENGTH = 10_000;

/** A step is a mismatch only where no fair reading of it is right. */
export function checkSolution({ question, steps, finalAnswer }: Solution): SolutionChecks {
  const asked = question.length > MAX_STEP_LENGTH ? '' : question;
  const exercise = exerciseOf(asked);
  const working = new Working(asked, exercise);
  const canCheckAnswer = exercise && finalAnswer && isWithinLimits(finalAnswer);
  return {
    steps: steps.map((step, at) =>
      step.length > MAX_STEP_LENGTH
        ? UNCHECKED
        : checkOf(working.findingsOf(step, at === steps.length - 1)),
    ),
    answer: canCheckAnswer ? checkAnswer(exercise, finalAnswer, asked) : UNCHECKED,
  };
}
