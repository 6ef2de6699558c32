import { decline } from '../declined';
import { and, casesOf, has, is, isEquation, neg, or, replace, type Expr } from '../math/expr';
import { sizeOf } from '../math/numeric';
import { isLinearIn, isSolved } from '../math/relations';
import { distinct } from '../math/tex';
import { inTurn, say } from '../math/text';
import type { Move, Rule, Scene, Working } from '../rule';
import { onEquations } from './balance';

const MOST_IN_ONE_STEP = 6;

/** The cases that have solutions, each once; numbers from the smallest up. */
export function gathered(cases: Expr[]): Expr {
  const rank = (each: Expr): number =>
    (isEquation(each) && each.args[0].op === 'letter' ? sizeOf(each.args[1]) : null) ??
    Number.MAX_VALUE;
  const open = distinct(cases.flatMap(casesOf)).filter(
    (each) => each.op !== 'verdict' || each.name !== 'no solution',
  );
  return (
    open.find(({ op }) => op === 'verdict') ?? or(...open.toSorted((a, b) => rank(a) - rank(b)))
  );
}

export function solvedAside(start: Expr, unknown: string, { solve }: Scene): Working {
  const working = solve(start, unknown);
  return isSolved(working.end, unknown) ? working : decline('a case that cannot be solved');
}

/** A short routine solution as a single step: what is done, and the line after each operation. */
export function inOneStep(
  opening: Move['say'],
  { steps }: Working,
): Pick<Move, 'say' | 'via' | 'quiet'> {
  return {
    say: say`${opening}: ${inTurn(steps.map(({ gist }) => gist))}.`,
    via: steps.map(({ to }) => to),
    quiet: true,
  };
}

export const splitPlusMinus: Rule = {
  gist: 'take each sign in turn',
  apply: onEquations((line, unknown, { settle }) => {
    if (!has(line, 'plusMinus')) return null;
    const [left, right] = line.args;
    if (has(right, 'letter') && isSolved(line, unknown)) return null;
    const withSign = (sign: (of: Expr) => Expr): Expr =>
      replace(right, (node) => (node.op === 'plusMinus' ? sign(node.args[0]) : null));
    const values = [withSign(neg), withSign((of) => of)];
    const cases = (rights: Expr[]): Expr =>
      or(...rights.map((value): Expr => ({ ...line, args: [left, value] })));
    return {
      say: say`Take the minus sign and the plus sign in turn.`,
      via: [cases(values)],
      to: cases(values.map(settle)),
    };
  }),
};

export const solveEachCase: Rule = {
  gist: 'solve each case',
  hint: 'Solve each part by itself first, and then put the results together.',
  apply(line, scene) {
    const [unknown] = scene.task.unknowns;
    if ((line.op !== 'or' && line.op !== 'and') || !unknown || isSolved(line, unknown))
      return 'leave';
    const joined = (cases: Expr[]): Expr => (line.op === 'or' ? gathered(cases) : and(...cases));
    const cases = line.args.map((start) => ({ start, ...solvedAside(start, unknown, scene) }));
    const to = joined(cases.map(({ end }) => end));
    const effect = cases.flatMap(({ steps }) => steps).find((step) => step.effect)?.effect;
    const conditions = cases.flatMap(({ steps }) => steps.flatMap((step) => step.conditions ?? []));
    if (
      cases.every(
        ({ start, steps }) =>
          isEquation(start) &&
          isLinearIn(start, unknown) &&
          (is(start.args[1], 0) || steps.length < 2),
      )
    ) {
      return { say: say`Solve each of these equations.`, to, conditions };
    }
    const moves = cases.flatMap((working): Move[] => {
      const { start, steps } = working;
      const within = { gist: 'solve each case', to: line, quiet: true, inCase: start };
      if (!steps.length) return [];
      if (steps.length <= MOST_IN_ONE_STEP && !steps.some(({ quiet }) => quiet)) {
        return [{ ...inOneStep(say`Solve ${start}`, working), ...within, effect }];
      }
      return steps.map((step, at) => ({
        ...step,
        say: at ? step.say : say`Take the case ${start}. ${step.say}`,
        via: [...(step.via ?? []), ...(step.quiet ? [] : [step.to])],
        ...within,
        inCase: step.inCase ?? steps[at - 1]?.to ?? start,
      }));
    });
    return [...moves, { say: say`Put the results together.`, to, effect, conditions }];
  },
};
