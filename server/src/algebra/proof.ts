import { attempt } from '@sqo/domain/answers/evaluate';
import { parseMath } from '@sqo/domain/answers/parse';
import { decline } from './declined';
import { has, num, substitute, type Expr } from './math/expr';
import { ONE, ZERO } from './math/terms';
import { tex } from './math/tex';
import { unmistakableTex } from './math/unmistakable';
import type { Move, Working } from './rule';
import { coefficientsOfLine } from './rules/slopes';
import type { LineQuestion, Point, Task } from './task';
import { compareLines, satisfies } from './verify/lines';
import type { Change } from './verify/solutions';
import { settingOf } from './work';

const ALLOWED: Partial<Record<NonNullable<Move['effect']>, Change>> = {
  'may add solutions': 'wider',
  'drops solutions': 'narrower',
};

/**
 * Declines unless each line follows from the one before, and the last answers the question.
 * The lines are compared as the TeX that the student will see, by code that shares nothing with
 * the rules.
 */
export function prove(task: Task, { steps, end }: Working): void {
  const assume = { positive: task.positive.length > 0, complex: task.complex };
  const written = (line: Expr): string =>
    unmistakableTex(substitute(line, task.given), task.notation);

  function expectToFollow(before: Expr, after: Expr, allowed?: Change): void {
    const [was, is] = [written(before), written(after)];
    const change = was === is ? 'same' : compareLines(was, is, assume);
    if (change !== 'same' && change !== allowed) decline(`${is} after ${was} is ${change}`);
  }

  if (end.op === 'verdict' && end.name === 'undefined') {
    const lines = [task.start, ...steps.slice(0, -1).map(({ to }) => to)];
    if (!lines.map(written).every(isUndefined)) decline('not undefined for certain');
    return;
  }

  let line = task.start;
  for (const { to, via = [], aside = [], quiet, inCase, effect } of steps) {
    const allowed = effect && ALLOWED[effect];
    const from = effect === 'starts afresh' ? to : (inCase ?? line);
    for (const each of via) {
      expectToFollow(from, each, quiet && task.goal === 'system' ? 'wider' : allowed);
    }
    for (const { sign, args } of aside) if (sign === '=') expectToFollow(...args);
    if (effect !== 'starts afresh') expectToFollow(line, to, allowed);
    line = to;
  }

  if (!task.line) {
    // A formula holds under the conditions that it states, such as a divisor not being zero.
    const isFormula = task.goal === 'solve' && end.op === 'relation' && has(end.args[1], 'letter');
    expectToFollow(task.start, end, isFormula ? 'wider' : undefined);
  } else if (!isTheLine(task, task.line, end)) decline('a line that misses its points');
}

function isUndefined(expression: string): boolean {
  const parsed = parseMath(expression);
  return parsed !== null && attempt(parsed, {}, 'complex') === null;
}

/** Whether the equation passes through the given point and one step along the wanted direction. */
function isTheLine(
  task: Task,
  { wanted, points, slope, kinship }: LineQuestion,
  end: Expr,
): boolean {
  const [first] = points;
  if (wanted !== 'equation' || !first) return true;
  const further = (run: Point['x'], rise: Point['y']): Point[] => [
    first,
    { x: first.x.add(run), y: first.y.add(rise) },
  ];
  let expected = slope === null ? further(ZERO, ONE) : slope ? further(ONE, slope) : points;
  if (kinship) {
    const { a, b } = coefficientsOfLine(task.start, settingOf(task));
    expected = kinship === 'perpendicular' ? further(a, b) : further(b, a.neg());
  }
  return expected.every(({ x, y }) => satisfies(tex(end), { x: tex(num(x)), y: tex(num(y)) }));
}
