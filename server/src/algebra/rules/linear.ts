import {
  add,
  has,
  letter,
  mapArgs,
  mentions,
  mul,
  verdict,
  type Expr,
  type Sign,
} from '../math/expr';
import { nonZero } from '../math/factors';
import { sizeOf } from '../math/numeric';
import { hasBar } from '../math/ratios';
import { isLinearIn, isSolved, swapped } from '../math/relations';
import { collected, fromTerm, fromTerms, isOne, negated, termsOf } from '../math/terms';
import { say } from '../math/text';
import type { Rule } from '../rule';
import { isolate, onRelations } from './balance';
import { cleared, leastCommonDenominator, simpleRatiosOf } from './rationalExpressions';

export const swapSides: Rule = {
  gist: 'swap the sides',
  hint: 'Read it from right to left, starting at the letter.',
  apply: onRelations((line, unknown) => {
    if (!isSolved(swapped(line), unknown)) return null;
    const mirror =
      line.sign === '='
        ? ''
        : ' The sign is mirrored, so that it still opens towards the larger side.';
    return {
      say: say`Swap the sides, to put ${letter(unknown)} first.${mirror}`,
      to: swapped(line),
    };
  }),
};

export const isolateUnknown: Rule = {
  gist: 'isolate the unknown',
  then: [
    {
      ...swapSides,
      apply: (node, scene) =>
        node.op === 'relation' && node.sign === '=' ? swapSides.apply(node, scene) : 'leave',
    },
  ],
  apply: onRelations((line, unknown, scene) =>
    isLinearIn(line, unknown) ? isolate(line, letter(unknown), unknown, scene) : null,
  ),
};

export const clearDenominators: Rule = {
  gist: 'clear the fractions',
  hint: 'Get rid of the fractions first. What could you multiply every term by, so that all the denominators cancel?',
  apply: onRelations((line, unknown, { task }) => {
    const [left, right] = line.args.map((side) => simpleRatiosOf(side, task.notation));
    if (!left || !right || isSolved(line, unknown) || isSolved(swapped(line), unknown)) return null;
    const multiple = leastCommonDenominator([...left, ...right]);
    const by = fromTerm(multiple);
    if (isOne(multiple) || (line.sign !== '=' && multiple.powers.length)) return null;
    // With a single fraction of the unknown, undoing one operation at a time is quicker.
    const own = line.args
      .flatMap(termsOf)
      .map(fromTerm)
      .filter((each) => mentions(each, unknown));
    const isQuick = own.length === 1 && isLinearIn(line, unknown) && !has(by, 'letter');
    const bars = [...left, ...right].filter(
      ({ bottom }) => !isOne(termsOf(bottom)[0] ?? multiple),
    ).length;
    const isFormula = line.args.some((side) =>
      termsOf(side).some(({ powers }) =>
        powers.some(({ base }) => !mentions(base, unknown) && has(base, 'letter')),
      ),
    );
    if (
      isQuick &&
      (!own.some((each) => hasBar(each, task.notation)) ||
        (!isFormula && (bars === 1 || left.length + right.length === 2)))
    )
      return null;
    const conditions = nonZero(multiple).filter((each) => !mentions(each, unknown));
    return {
      say: say`Multiply every term on both sides by ${bars > 1 ? say`the least common denominator, ${by},` : say`${by},`} to clear the fraction${bars > 1 ? 's' : ''}.`,
      via: has(by, 'add') ? [] : [mapArgs(line, (side) => mul(by, side))],
      to: mapArgs(line, (_, at) =>
        add(...(at ? right : left).map((ratio) => cleared(ratio, multiple))),
      ),
      effect: multiple.powers.length ? 'may add solutions' : undefined,
      conditions,
    };
  }),
};

const HOLDS: Partial<Record<Sign, (gap: number) => boolean>> = {
  '=': (gap) => gap === 0,
  '<': (gap) => gap < 0,
  '>': (gap) => gap > 0,
  '\\le': (gap) => gap <= 0,
  '\\ge': (gap) => gap >= 0,
};

export const unknownHasGone: Rule = {
  gist: 'see what is left',
  apply: onRelations((line, unknown) => {
    const gapOf = ([left, right]: [Expr, Expr]): Expr =>
      fromTerms(collected([...termsOf(left), ...negated(termsOf(right))]));
    const gap = has(line, 'letter') ? null : sizeOf(gapOf(line.args));
    if (gap === null) return null;
    const x = letter(unknown);
    return HOLDS[line.sign]?.(gap)
      ? {
          say: say`${x} has dropped out, and ${line} is always true. So every number is a solution.`,
          to: verdict('all real numbers'),
        }
      : {
          say: say`${x} has dropped out, and ${line} is false. So no value of ${x} can work.`,
          to: verdict('no solution'),
        };
  }),
};
