import {
  bare,
  equation,
  isSum,
  lettersIn,
  mapArgs,
  mentions,
  num,
  over,
  pow,
  relation,
  splitSign,
  verdict,
  type Expr,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { productOf } from '../math/ratios';
import { unknownPartsOf } from '../math/relations';
import { rootName, rootOf } from '../math/roots';
import { divided, fromTerm, termOf, termsOf, toPower } from '../math/terms';
import { say } from '../math/text';
import type { Rule } from '../rule';
import { isolate, onEquations } from './balance';

const MOST_RAISINGS = 2;
const RAISE = 'undo the root';

export const undoRoot: Rule = {
  gist: RAISE,
  hint: 'The unknown is under a root. Which power, taken of both sides, undoes that root?',
  apply: onEquations((line, unknown, scene) => {
    const target = unknownPartsOf(line, unknown).find(({ op }) => op === 'root');
    const raisings = scene.steps.filter(({ rule, effect }) => rule === undoRoot && effect);
    const index = target && rootOf(target)?.index;
    if (!target || !index || raisings.length >= MOST_RAISINGS) return null;
    const rootIn = (side: Expr): Expr | undefined =>
      termOf(side).powers.find(
        ({ base, exponent }) => rootOf(base)?.index === index && exponent.equals(1),
      )?.base;
    // A number in front is squared along with the root, where dividing by it would bring fractions.
    const alone = line.args.find((side) => mentions(rootIn(side) ?? num(1), unknown));
    const staysWhole = line.args
      .flatMap(termsOf)
      .every(({ coefficient }) => !alone || coefficient.divisible(termOf(alone).coefficient));
    const next = staysWhole && isolate(line, (alone && rootIn(alone)) ?? target, unknown, scene);
    if (next)
      return {
        ...next,
        gist: 'isolate the root',
        hint: 'Get a root alone on its side first, so that a power can undo it.',
      };

    const other = line.args.find((side) => side !== alone) ?? line;
    if (index % 2 === 0 && alone?.op === 'root' && (sizeOf(other) ?? 0) < 0) {
      return {
        say: say`A ${rootName(index)} is never negative, so it cannot equal ${other}.`,
        gist: 'compare the signs',
        hint: 'Before you work anything out, ask which signs this root can have.',
        to: verdict('no solution'),
      };
    }
    const power = (side: Expr): Expr => {
      const own = rootIn(side);
      if (own)
        return productOf(
          fromTerm(toPower(divided(termOf(side), termOf(own)), index)),
          bare(own.args[0] ?? own),
        );
      return isSum(splitSign(side).size)
        ? pow(side, num(index))
        : scene.settle(pow(side, num(index)));
    };
    // A formula has no numbers to test, so it states when it holds.
    const isFormula = lettersIn(line).length > 1;
    const warning = index % 2 || isFormula ? '' : ' This can bring in false solutions.';
    const rootValue =
      alone && over(other, fromTerm(divided(termOf(alone), termOf(rootIn(alone) ?? alone))));
    return {
      say: say`${['Square both sides', 'Cube both sides'][index - 2] ?? say`Raise both sides to the power ${index}`}, to undo the root.${warning}`,
      via: [mapArgs(line, (side) => pow(side, num(index)))],
      to: equation(power(line.args[0]), power(line.args[1])),
      effect: 'may add solutions',
      gist: ['square both sides', 'cube both sides'][index - 2] ?? RAISE,
      conditions:
        isFormula && rootValue && index % 2 === 0 ? [relation(rootValue, '\\ge', num(0))] : [],
    };
  }),
};
