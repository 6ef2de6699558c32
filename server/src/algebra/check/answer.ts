import { lettersIn, type Condition } from '@sqo/domain/answers/conditions';
import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { meaningsOf, type Meaning } from '@sqo/domain/answers/meanings';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { bareAnswer } from '@sqo/domain/answers/wording';
import type { Check } from '@sqo/domain/explanations';
import { compareConditions, solutionsOf } from '../verify/solutions';
import { judgeArithmetic } from './arithmetic';
import { loneExpression, type Exercise, type Solving } from './exercise';
import { UNCHECKED } from './findings';
import { shown, type Side } from './sides';

const MAX_SOLUTIONS = 12;

/** Only an answer that can be held against the question itself is ever called checked. */
export function checkAnswer(exercise: Exercise, finalAnswer: string, question: string): Check {
  const answer = bareAnswer(finalAnswer);
  if (exercise.kind === 'rewrite') return checkRewriting(exercise.expression, answer, question);
  const checks = meaningsOf(answer, lettersIn(exercise.condition)).map((meaning) =>
    checkSolutions(exercise, meaning, answer),
  );
  return checks.find(({ verdict }) => verdict === 'checked') ?? checks[0] ?? UNCHECKED;
}

function checkRewriting(asked: Side, answer: string, context: string): Check {
  const result = loneExpression(
    `\\(${answer.replace(/^.*=|,? (?:for |where )?[a-z] ?\\neq?\b.*/g, '')}\\)`,
  );
  if (!result || !result.letters.every((letter) => asked.letters.includes(letter)))
    return UNCHECKED;
  const equal = asked.readings.flatMap((a) =>
    result.readings.map((b) => sameExpression(a, b, { positive: true })),
  );
  const outcome = judgeArithmetic(asked, result, { isApproximate: false, context });
  if (equal.includes(true) || outcome === 'right')
    return { verdict: 'checked', detail: 'Equal to the expression in the question' };
  if (equal.includes(null) || outcome === 'doubtful') return UNCHECKED;
  return {
    verdict: 'mismatch',
    detail: `${shown(asked.math)} is not equal to ${shown(result.math)}`,
  };
}

function checkSolutions(exercise: Solving, meaning: Meaning, answer: string): Check {
  const { condition: asked, math, wantsAll } = exercise;
  const letters = lettersIn(asked);
  const stated = conditionOf(meaning, letters);
  if (!stated || !lettersIn(stated).every((letter) => letters.includes(letter))) return UNCHECKED;
  const change = compareConditions(asked, stated, {});
  const isPeriodic = /sin|cos|tan|cot|sec|csc/.test(math);
  const givesSomeRoots =
    change === 'narrower' && stated.length > 0 && (!wantsAll || isPeriodic || letters.length > 1);
  const givesSomeLetters =
    change === 'wider' && meaning.kind === 'values' && lettersIn(stated).length < letters.length;
  if (change === 'same' || givesSomeRoots || givesSomeLetters) {
    const detail =
      meaning.kind === 'values'
        ? 'Substituted into the question'
        : 'Has the same solutions as the question';
    return { verdict: 'checked', detail };
  }
  if (change === 'unknown' || isPeriodic) return UNCHECKED;
  if (change === 'narrower')
    return {
      verdict: 'mismatch',
      detail: `${shown(math)} has a solution that the answer leaves out`,
    };
  if (isRounded(stated, solutionsOf(asked, {}, 'complex'), answer)) return UNCHECKED;
  return { verdict: 'mismatch', detail: `The answer does not satisfy ${shown(math)}` };
}

function conditionOf(meaning: Meaning, letters: string[]): Condition | null {
  if (meaning.kind === 'condition') return meaning.condition;
  const isComplete = meaning.solutions.every(
    (one) => one.length === letters.length || one.every(({ name }) => name),
  );
  if (!isComplete || meaning.solutions.length > MAX_SOLUTIONS) return null;
  return meaning.solutions.map((quantities) =>
    quantities.map(({ expr, name }, at) => ({
      left: name?.replace(/_\{\d\}$/, '') ?? letters[at] ?? '',
      sign: '=',
      right: expr,
    })),
  );
}

/** Whether each solution stated is a true one to the decimal places that the answer gives. */
function isRounded(stated: Condition, roots: Point[], answer: string): boolean {
  const places = [...answer.matchAll(/[.,](\d+)/g)].map(([, decimals = '']) => decimals.length);
  const isNear = (letter: string, a: Point, b: Point): boolean =>
    Math.abs((evaluate(letter, a)?.re ?? NaN) - (evaluate(letter, b)?.re ?? NaN)) <
    10 ** -Math.min(...places);
  return (
    places.length > 0 &&
    (stated.flat().some(({ sign }) => sign !== '=') ||
      solutionsOf(stated, {}, 'complex').every((point) =>
        roots.some((root) => lettersIn(stated).every((letter) => isNear(letter, point, root))),
      ))
  );
}
