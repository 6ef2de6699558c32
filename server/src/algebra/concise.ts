import { casesOf, contains, has, isEquation, isImaginary, valueOf, type Expr } from './math/expr';
import { sizeOf } from './math/numeric';
import { alike } from './math/tex';
import { formula, inTurn, listed, say, type Text } from './math/text';
import type { Step, Working } from './rule';
import { CHECK } from './rules/checking';
import { approximately } from './rules/decimals';
import { mixedNumber } from './rules/fractions';
import type { Task } from './task';

const MOST_GISTS = 4;

/** The way in one sentence, and the answer with its conditions in another. */
export function concise(
  task: Task,
  { steps, end }: Working,
  conditions: Expr[],
  restated?: string,
): string {
  const way = inTurn(gistsOf(steps, task))(task.notation).replace(/^./, (first) =>
    first.toUpperCase(),
  );
  const answer = restated ? say`Answer: ${formula`${restated}`}` : answerText(task, end);
  const proviso =
    conditions.length && end.op !== 'verdict' ? say`, where ${listed(conditions)}` : '';
  return `${way}.\n\n${say`${answer}${proviso}`(task.notation)}.`;
}

/** Every operation if they are few, and otherwise the main ideas. */
function gistsOf(steps: Step[], { notation }: Task): string[] {
  const once = (gists: Step['gist'][]): string[] => [
    ...new Set(gists.map((gist) => say`${gist}`(notation))),
  ];
  const work = steps.filter(({ gist, hint }) => hint && gist !== CHECK);
  const ending = steps.some(({ effect }) => effect === 'drops solutions')
    ? ['reject what fails the check']
    : [];
  const operations = once(work.map(({ gist }) => gist));
  if (operations.length <= MOST_GISTS || work.every(({ rule }) => rule === work[0]?.rule))
    return [...operations, ...ending];
  const ideas = once(work.filter(({ rule }) => !rule.routine).map(({ rule }) => rule.gist));
  const tidying = work.at(-1)?.rule.routine
    ? [ideas.length ? 'simplify' : 'follow the order of operations']
    : [];
  return [...ideas, ...tidying, ...ending];
}

function answerText(task: Task, end: Expr): Text {
  const real = task.wishes.numbers === 'real' ? 'real ' : '';
  if (end.op === 'verdict') {
    const sentences = {
      'no solution': `There is no ${real}solution`,
      'all real numbers': 'Every real number is a solution',
      undefined: 'The result is undefined',
    };
    return say`${sentences[end.name]}`;
  }
  if (task.goal === 'factor' && alike(end, task.start))
    return say`${end} is prime: it does not factor`;
  if (end.op === 'and') return say`Answer: ${listed(end.args)}`;
  const cases = casesOf(end);
  if (task.goal === 'solve' && cases.every((each) => contains(each, isImaginary))) {
    return say`There is no real solution. The complex solutions are ${listed(cases)}`;
  }
  return say`Answer: ${listed(
    cases.map((each) => withFamiliarForm(each, task)),
    ' or ',
  )}`;
}

/** An irrational solution is also given roughly, and mixed numbers are answered in kind. */
function withFamiliarForm(result: Expr, { start }: Task): Text {
  const value = valueOf(result);
  const mixed = value && has(start, 'mixed') && start.op !== 'mixed' && mixedNumber(value);
  if (mixed) return formula`${result}=${mixed}`;
  const exact = isEquation(result) && has(result, 'root', 'log', 'constant') && result.args[1];
  const size = Math.abs((exact && sizeOf(exact)) || 0);
  return exact && size > 0.01 && size < 1e6
    ? formula`${result} \approx ${approximately(exact)}`
    : say`${result}`;
}
