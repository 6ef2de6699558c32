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
  letter,
  mentions,
  nodesOf,
  replace,
  splitSign,
  type Expr,
} from './math/expr';
import { hasBar } from './math/ratios';
import { isSolved } from './math/relations';
import { flatTermsOf, polynomialOf, termOf } from './math/terms';
import { tex } from './math/tex';
import type { Rule, Working } from './rule';
import { round } from './rules/decimals';
import { findExcludedValues, noteExcludedValues } from './rules/excludedValues';
import { distribute } from './rules/expanding';
import { isIrreducible } from './rules/factoring';
import { describeSolutions } from './rules/inequalities';
import { asPercent } from './rules/percentages';
import { isFractionalPower, isWantedPower, powerAsRoot } from './rules/powerForms';
import { lowerIndex } from './rules/radicals';
import { isScientific } from './rules/scientific';
import type { Task } from './task';

/** Whether the rules reached what was asked for, and did not merely run out. */
export function isFinished(task: Task, working: Working): boolean {
  const { goal, wishes, unknowns, start } = task;
  const { steps, end } = working;
  if (!steps.some(({ hint }) => hint) || !meetsWishes(task, working)) return false;
  if (wishes.excluded === 'only' || wishes.form === 'power') return true;
  const last = steps.at(-1);
  if (last?.rule === powerAsRoot || last?.method?.endsWith('division')) return true;
  switch (goal) {
    case 'factor':
      return termOf(end).powers.every(
        ({ base }) => polynomialOf(base) && (wishes.commonFactorOnly || isIrreducible(base)),
      );
    case 'solve':
      return end.op !== 'and' && unknowns.every((unknown) => isSolved(end, unknown));
    case 'simplify':
    case 'divide':
      return isSimplest(end) && (!wishes.expanded || (!has(start, 'log') && !!flatTermsOf(end)));
    default:
      return true;
  }
}

function meetsWishes(task: Task, { steps, end }: Working): boolean {
  const { goal, wishes, complex, unknowns, start } = task;
  const { method, numbers, positiveLetters, graph, places, form, excluded, template } = wishes;
  const used = (rule: Rule): boolean => steps.some((step) => step.rule === rule);
  if (method && !steps.some((step) => step.method === method)) return false;
  if (numbers && (goal !== 'solve' || complex !== (numbers === 'complex'))) return false;
  if (excluded && !used(findExcludedValues) && !used(noteExcludedValues)) return false;
  if (wishes.identity && goal === 'solve' && !steps.some(({ gist }) => gist === distribute.gist))
    return false;
  if (wishes.identity && !has(start, 'letter', 'root', 'constant')) return false;
  const values = casesOf(end).map((each) => (each.op === 'relation' ? each.args[1] : each));
  if (template && !values.every((each) => fitsTemplate(each, template, start))) return false;
  // The square root of x is not the fourth root of x² for a negative x.
  if (positiveLetters === false && (used(lowerIndex) || contains(start, isFractionalPower)))
    return false;
  if (positiveLetters && unknowns.length) return false;
  if (end.op === 'verdict') return true;
  if ((graph || form === 'interval') && !used(describeSolutions)) return false;
  if (places !== undefined)
    return (
      used(round) && (form ? form === 'decimal' || form === 'percent' : start.op !== 'percent')
    );

  const results = values.map((each) => splitSign(each).size);
  switch (form) {
    case 'scientific':
      return isScientific(end);
    case 'ordered pair':
      return goal === 'system';
    case 'power':
      return isWantedPower(end, task);
    case 'radical':
      return !contains(end, isFractionalPower);
    case 'fraction':
      return !results.some(isSum);
    case 'percent':
      return used(asPercent);
    case 'decimal':
    case 'mixed number':
      return results.every((each) =>
        results.length > 1 ? integerOf(each) !== null : isNumber(each) || each.op === 'mixed',
      );
    default:
      return true;
  }
}

/** Whether whole numbers in place of the template's own letters can give the result. */
function fitsTemplate(end: Expr, template: Expr, start: Expr): boolean {
  const blanked = replace(template, (node) =>
    node.op === 'letter' && !mentions(start, node.name) ? letter('#') : null,
  );
  const source = tex(blanked)
    .replace(/[\\^{}()[\]|.]/g, '\\$&')
    .replace(/[-+]/g, '[-+]')
    .replaceAll('#', '-?\\d*');
  return new RegExp(`^${source}$`).test(tex(end));
}

function isSimplest(end: Expr): boolean {
  const { size } = splitSign(end);
  if (
    isScientific(end) ||
    (size.op === 'pow' && size.args.every((arg) => (integerOf(arg) ?? 0) > 0))
  )
    return true;
  const logs = nodesOf(end).filter(({ op }) => op === 'log');
  const isUnexpanded = (term: Expr): boolean => factorsOf(splitSign(term).size).some(isSum);
  return logs.length < 2 && !addendsOf(end).some(isUnexpanded) && !contains(end, isLeftUndone);
}

function isLeftUndone(node: Expr): boolean {
  switch (node.op) {
    case 'div':
      return true;
    case 'abs':
      return !has(node, 'letter') || !polynomialOf(node.args[0]) || !isIrreducible(node.args[0]);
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
