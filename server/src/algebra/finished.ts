import {
  addendsOf,
  casesOf,
  contains,
  factorsOf,
  has,
  integerOf,
  isImaginary,
  isNumber,
  isSum,
  nodesOf,
  splitSign,
  type Expr,
} from './math/expr';
import { hasBar } from './math/ratios';
import { isSolved } from './math/relations';
import { flatTermsOf, polynomialOf, termOf } from './math/terms';
import type { Working } from './rule';
import { isIrreducible } from './rules/factoring';
import { isScientific } from './rules/scientific';
import type { Task, Wishes } from './task';

/** Whether the rules reached what was asked for, and did not merely run out. */
export function isFinished(task: Task, { steps, end }: Working): boolean {
  const { goal, wishes, unknowns } = task;
  if (!steps.length || !steps.some(({ hint }) => hint)) return false;
  if (wishes.method && !steps.some(({ method }) => method === wishes.method)) return false;
  if (end.op === 'verdict') return goal !== 'factor';
  const isRestated = steps.some(({ answer }) => answer);
  if (wishes.places !== undefined)
    return (
      isRestated &&
      (goal === 'solve' || !unknowns.length) &&
      (wishes.form ?? 'decimal') === 'decimal'
    );
  if (!hasForm(end, wishes, isRestated)) return false;
  switch (goal) {
    case 'factor':
      return termOf(end).powers.every(
        ({ base }) => polynomialOf(base) && (wishes.commonFactorOnly || isIrreducible(base)),
      );
    case 'solve':
      return end.op !== 'and' && unknowns.every((unknown) => isSolved(end, unknown));
    case 'simplify':
    case 'divide':
      return isSimplest(end) && !(wishes.expanded && (has(task.start, 'log') || !flatTermsOf(end)));
    default:
      return true;
  }
}

function hasForm(end: Expr, { form, graph }: Wishes, isRestated: boolean): boolean {
  const isInequality = contains(
    end,
    (node) => node.op === 'between' || (node.op === 'relation' && node.sign !== '='),
  );
  if (graph && !isInequality) return false;
  const results = casesOf(end).map(
    (each) => splitSign(each.op === 'relation' ? each.args[1] : each).size,
  );
  switch (form) {
    case 'scientific':
      return isScientific(end);
    case 'interval':
      return isInequality && isRestated;
    case 'percent':
      return results.every(({ op }) => op === 'percent');
    case 'decimal':
    case 'mixed number':
      return results.every((each) =>
        results.length > 1 ? integerOf(each) !== null : isNumber(each) || each.op === 'mixed',
      );
    default:
      return true;
  }
}

function isSimplest(end: Expr): boolean {
  const { size } = splitSign(end);
  if (
    isScientific(end) ||
    (size.op === 'pow' && size.args.every((arg) => (integerOf(arg) ?? 0) > 0))
  )
    return true;
  const logs = nodesOf(end).filter(({ op }) => op === 'log');
  return logs.length < 2 && !contains(end, isLeftUndone);
}

function isLeftUndone(node: Expr): boolean {
  switch (node.op) {
    case 'div':
      return true;
    case 'abs':
      return !has(node, 'letter');
    case 'frac':
      return (
        node.args.some((arg) => hasBar(arg, 'decimals')) ||
        contains(node.args[1], (each) => each.op === 'root' || isImaginary(each))
      );
    case 'root': {
      const [under] = node.args;
      return (
        has(under, 'root', 'frac', 'log') ||
        (has(under, 'letter') ? isSum(under) && !isIrreducible(under) : under.op !== 'number')
      );
    }
    case 'pow':
      return (
        has(node, 'log', 'root') ||
        (node.args[0].op !== 'constant' && !has(node.args[0], 'letter')) ||
        has(node.args[1], 'constant') ||
        isImaginary(node.args[0])
      );
    case 'mul':
      return (
        factorsOf(node).filter((factor) => factor.op === 'pow' && has(factor.args[1], 'letter'))
          .length > 1
      );
    default:
      return node.op === 'add' && addendsOf(node).some(isSum);
  }
}
