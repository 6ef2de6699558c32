import {
  casesOf,
  contains,
  has,
  isEquation,
  isImaginary,
  splitSign,
  valueOf,
  type Expr,
} from './math/expr';
import { sizeOf } from './math/numeric';
import { alike, tex } from './math/tex';
import { capitalised, displayed, inTurn, listed, say } from './math/text';
import type { Step, Working } from './rule';
import { CHECK } from './rules/checking';
import { approximately } from './rules/decimals';
import { mixedNumber } from './rules/fractions';
import type { Task } from './task';

const MOST_GISTS = 4;

/** The way in one sentence, then the answer and its conditions. */
export function concise(
  task: Task,
  { steps, end }: Working,
  conditions: Expr[],
  restated?: string,
): string {
  const { notation } = task;
  const way = capitalised(inTurn(gistsOf(steps, task)))(notation);
  const opening = `${way}. ${remarkOn(end, task)}`.trim();
  if (end.op === 'verdict') return opening;
  const results = restated ? [restated] : casesOf(end).map((each) => withFamiliarForm(each, task));
  return [
    opening,
    ...results.map((result, at) => displayed(at ? `\\text{or } ${result}` : result)),
    ...(conditions.length ? [say`This needs ${listed(conditions)}.`(notation)] : []),
  ].join('\n');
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

function remarkOn(end: Expr, { goal, start, wishes }: Task): string {
  if (end.op === 'verdict') {
    return {
      'no solution': `There is no ${wishes.numbers === 'real' ? 'real ' : ''}solution.`,
      'all real numbers': 'Every real number is a solution.',
      undefined: 'The result is undefined.',
    }[end.name];
  }
  if (goal === 'factor' && alike(end, start)) return 'There is none, so the polynomial is prime.';
  const isComplex = goal === 'solve' && casesOf(end).every((each) => contains(each, isImaginary));
  return isComplex ? 'There is no real solution. The complex solutions are:' : '';
}

/** An irrational solution is also given roughly, and mixed numbers are answered in kind. */
function withFamiliarForm(result: Expr, { start, notation }: Task): string {
  const [written, value] = [tex(result, notation), valueOf(result)];
  const mixed =
    value && has(start, 'mixed') && splitSign(start).size.op !== 'mixed' && mixedNumber(value);
  if (mixed) return `${written}=${tex(mixed)}`;
  const exact = isEquation(result) && has(result, 'root', 'log', 'constant') && result.args[1];
  const size = Math.abs((exact && sizeOf(exact)) || 0);
  return exact && size > 0.01 && size < 1e6
    ? `${written} \\approx ${tex(approximately(exact))}`
    : written;
}
