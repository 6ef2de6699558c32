import { follow } from './loop';
import { has, lettersIn, type Expr } from './math/expr';
import { isSolved } from './math/relations';
import { planFor, SIMPLIFYING, SOLVING } from './plans';
import type { Scene, Working } from './rule';
import { isWantedPower } from './rules/powerForms';
import { isScientific } from './rules/scientific';
import type { Task } from './task';

/** What a rule may do on the side, where the wishes of the question don't apply. */
export function settingOf(task: Task): Pick<Scene, 'task' | 'settle' | 'solve'> {
  const aside = { ...task, wishes: {}, given: new Map() };
  return {
    task,
    settle: (expr) => follow(SIMPLIFYING, expr, settingOf({ ...aside, goal: 'simplify' })).end,
    solve(start, unknown) {
      const part: Task = { ...aside, goal: 'solve', unknowns: [unknown] };
      return follow(SOLVING, start, settingOf(part), (line) => isDone(part, line));
    },
  };
}

/** Whether the line is the answer, though rules could still rewrite it. */
function isDone(task: Task, line: Expr): boolean {
  const { goal, wishes, given } = task;
  const [unknown] = task.unknowns;
  if (isWantedPower(line, task)) return true;
  if (wishes.form === 'scientific') return isScientific(line);
  const isFormula =
    line.op === 'relation' &&
    has(line.args[1], 'letter') &&
    !lettersIn(line).some((name) => given.has(name));
  return goal === 'solve' && isFormula && !!unknown && isSolved(line, unknown);
}

export function work(task: Task): Working {
  return follow(planFor(task), task.start, settingOf(task), (line) => isDone(task, line));
}
