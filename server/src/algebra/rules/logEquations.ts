import {
  bare,
  equation,
  every,
  mentions,
  nodesOf,
  num,
  pow,
  raised,
  relation,
  type Expr,
} from '../math/expr';
import { unknownPartsOf } from '../math/relations';
import { fromTerm, termOf, termsOf } from '../math/terms';
import { alike, distinct } from '../math/tex';
import { formula, listed, say } from '../math/text';
import type { Rule } from '../rule';
import { facing, isolate, onEquations, takeAway } from './balance';
import { hasBegun } from './substitution';

export const logConditions: Rule = {
  gist: 'note what must be positive',
  apply: onEquations((line, unknown, { steps }) => {
    const inside = hasBegun(steps)
      ? []
      : nodesOf(line).flatMap((node) => (node.op === 'log' ? node.args : []));
    const conditions = distinct(inside.filter((each) => mentions(each, unknown))).map((each) =>
      relation(bare(each), '>', num(0)),
    );
    if (!conditions.length) return null;
    return {
      say: say`Logarithms need positive numbers, so note first that ${listed(conditions)}.`,
      to: line,
      quiet: true,
    };
  }),
};

/** A side that is one logarithm, with any number in front moved into it as an exponent. */
function singleLog(side: Expr): { of: Expr; base: Expr } | null {
  const {
    coefficient,
    powers: [only, ...rest],
  } = termOf(side);
  if (only?.base.op !== 'log' || !only.exponent.equals(1) || rest.length) return null;
  return { of: raised(bare(only.base.args[0]), coefficient), base: only.base.args[1] };
}

export const equalLogs: Rule = {
  gist: 'drop the logarithms',
  hint: 'If logarithms with the same base are equal, what must be true of what is inside them?',
  apply: onEquations((line) => {
    const [left, right] = line.args.map(singleLog);
    if (!left || !right || !alike(left.base, right.base)) return null;
    const moved = line.args.every(({ op }) => op === 'log')
      ? ''
      : 'A number in front of a logarithm becomes an exponent inside it. ';
    return {
      say: say`${moved}Logarithms with the same base are equal only when what is inside them is equal.`,
      to: equation(left.of, right.of),
      effect: 'may add solutions',
    };
  }),
};

export const gatherLogs: Rule = {
  gist: 'gather the logarithms',
  hint: 'Gather the logarithms on the same side, where they can be combined.',
  apply: onEquations((line, unknown) => {
    const bases = every(
      unknownPartsOf(line, unknown).map((part) => (part.op === 'log' ? part.args[1] : null)),
    );
    const onRight = termsOf(line.args[1]).filter((each) => mentions(fromTerm(each), unknown));
    if (!bases || bases.length < 2 || distinct(bases).length > 1 || !onRight.length) return null;
    return takeAway(line, onRight, say`to gather the logarithms on one side`);
  }),
};

export const undoLogarithm: Rule = {
  gist: 'write it as a power',
  hint: 'A logarithm is an exponent. Rewrite the equation as a statement about a power.',
  apply: onEquations((line, unknown, scene) => {
    const [target, another] = unknownPartsOf(line, unknown);
    if (target?.op !== 'log' || another) return null;
    const [of, base] = target.args;
    return (
      isolate(line, target, unknown, scene) ?? {
        say: say`Rewrite the logarithm as a power: ${formula`\log_B A=C`} means ${formula`A=B^C`}.`,
        to: equation(bare(of), pow(base, facing(line, target).args[1])),
        effect: 'may add solutions',
      }
    );
  }),
};
