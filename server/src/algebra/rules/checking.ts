import { decline } from '../declined';
import {
  contains,
  equation,
  has,
  letter,
  nodesOf,
  relation,
  substitute,
  type Expr,
  type Relation,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { rootsOf } from '../math/relations';
import { rootOf } from '../math/roots';
import { alike, tex } from '../math/tex';
import { listed, say, type Text } from '../math/text';
import { unmistakableTex } from '../math/unmistakable';
import type { Move, Rule, Scene } from '../rule';
import { satisfies } from '../verify/lines';
import { gathered } from './cases';
import { approximately } from './decimals';

export const CHECK = 'check';

/** Each side that holds a letter, with the values put in, and what it comes to. */
export function sidesAt(
  line: Expr,
  values: ReadonlyMap<string, Expr>,
  { settle }: Scene,
): Relation[] {
  const isPlain = ![...values.values()].some(
    (value) => has(value, 'log') || (has(line, 'log', 'root') && has(value, 'root', 'constant')),
  );
  return line.args
    .filter((side) => has(side, 'letter'))
    .flatMap((side) => {
      const filled = substitute(side, values);
      // `2 log 6` and `log 36` would not be seen to agree.
      const isExact = isPlain && !has(settle(filled), 'log');
      const value = isExact ? settle(filled) : approximately(filled);
      const sign =
        isExact || Math.abs((sizeOf(filled) ?? 0) - (sizeOf(value) ?? 1)) < 1e-12
          ? '='
          : '\\approx';
      return alike(filled, value) ? [] : relation(filled, sign, value);
    });
}

function whyUndefined(filled: Expr): string | null {
  const some = (test: (node: Expr) => boolean): boolean => nodesOf(filled).some(test);
  const size = (expr: Expr): number => sizeOf(expr) ?? NaN;
  if (
    some(
      (node) => (node.op === 'frac' || node.op === 'div') && Math.abs(size(node.args[1])) < 1e-12,
    )
  ) {
    return 'it makes a denominator zero';
  }
  if (some((node) => node.op === 'log' && size(node.args[0]) <= 0)) {
    return 'it asks for the logarithm of a number that is not positive';
  }
  if (some((node) => node.op === 'log' && (size(node.args[1]) <= 0 || size(node.args[1]) === 1))) {
    return 'it gives the logarithm a base that is not allowed';
  }
  const isImaginary = (node: Expr): boolean => {
    const found = rootOf(node);
    return !!found && found.index % 2 === 0 && size(found.under) < 0;
  };
  return contains(filled, isImaginary) ? 'it puts a negative number under an even root' : null;
}

export const checkSolutions: Rule = {
  gist: CHECK,
  apply(line, scene) {
    const { task, steps } = scene;
    const [unknown] = task.unknowns;
    const roots =
      unknown &&
      steps.length &&
      !steps.some(({ gist }) => gist === CHECK) &&
      rootsOf(line, unknown);
    if (!roots) return 'leave';
    const original = substitute(task.start, task.given);
    const at = (value: Expr): Map<string, Expr> => new Map([[unknown, value]]);
    const named = (value: Expr): Expr => equation(letter(unknown), value);
    const works = (value: Expr): boolean =>
      satisfies(unmistakableTex(original), { [unknown]: tex(value) }) ??
      decline('a solution that cannot be checked');

    let kept = roots;
    const rejections = roots
      .filter((value) => !works(value))
      .map((value): Move => {
        const reason = whyUndefined(substitute(original, at(value)));
        kept = kept.filter((each) => each !== value);
        const values = (): Text =>
          listed(
            original.args.map(
              (side) =>
                sidesAt(equation(side, value), at(value), scene)[0]?.args[1] ??
                substitute(side, at(value)),
            ),
          );
        return {
          say: say`Test ${named(value)} in the original equation: ${reason ?? say`the sides come to ${values()}, which differ`}. So it is not a solution, and is rejected.`,
          aside: reason ? [] : sidesAt(original, at(value), scene),
          to: gathered(kept.map(named)),
          quiet: kept.length > 0,
          effect: 'drops solutions',
        };
      });
    if (!kept.length) return rejections;
    const confirmation: Move = {
      say: say`Check by putting ${listed(kept.map(named))} into the original equation. Both sides agree${kept.length > 1 ? ' each time' : ''}.`,
      aside: kept.flatMap((value) => sidesAt(original, at(value), scene)),
      to: gathered(kept.map(named)),
      quiet: true,
    };
    return [...rejections, confirmation];
  },
};
