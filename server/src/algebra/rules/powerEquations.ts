import {
  equation,
  frac,
  has,
  is,
  mentions,
  num,
  plusMinus,
  raised,
  root,
  verdict,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { unknownPartsOf } from '../math/relations';
import { rootName } from '../math/roots';
import { powerOf, termsOf } from '../math/terms';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import { facing, isolate, onEquations } from './balance';
import { splitPlusMinus } from './cases';

export const takeRoots: Rule = {
  gist: 'take the root of both sides',
  hint: 'The power stands alone, so undo it with a root. Could more than a single number have that power?',
  then: [splitPlusMinus],
  apply: onEquations((line, unknown, scene) => {
    const { task, settle, steps } = scene;
    const [power, ...others] = unknownPartsOf(line, unknown);
    const { method = 'square roots' } = task.wishes;
    const isAllowed = method === 'square roots' || steps.some((step) => step.method === method);
    if (!power || others.length || !isAllowed) return null;
    const { base, exponent } = powerOf(power);
    if (exponent.equals(1) || exponent.n > 12n || exponent.d > 12n) return null;
    const index = Number(exponent.n);
    // A higher root would lose the complex solutions, which factoring finds.
    if (index > 2 && task.complex && line.args.flatMap(termsOf).length > 1) return null;
    const next = isolate(line, power, unknown, scene);
    if (next) return next;

    const [, value] = facing(line, power).args;
    if (mentions(value, unknown)) return null;
    if (exponent.lt(0)) {
      if (is(value, 0)) return null;
      return {
        say: say`Take the reciprocal of both sides, which makes the exponent positive.`,
        gist: 'take reciprocals',
        hint: 'A negative exponent means a reciprocal. Take the reciprocal of both sides first.',
        to: equation(raised(base, exponent.neg()), settle(frac(num(1), value))),
      };
    }
    if (exponent.d > 1n) {
      return {
        say: say`In a fractional exponent, the denominator is the index of a root and the numerator is a power.`,
        gist: 'write the power as a root',
        hint: 'Write the fractional exponent as a root and a power, and undo them in turn.',
        to: equation(raised(root(base, Number(exponent.d)), index), value),
      };
    }
    if (is(value, 0))
      return {
        say: say`A power is ${0} only when its base is ${0}.`,
        to: equation(base, num(0)),
        method,
      };
    const name = rootName(index);
    const written = root(value, index);
    const simplest = has(value, 'letter') ? written : settle(written);
    if (index % 2) {
      return {
        say: say`Take the ${name} of both sides. Only one real number has this power.`,
        via: [equation(base, written)],
        to: equation(base, simplest),
      };
    }
    const isNegative = (sizeOf(value) ?? 0) < 0;
    if (isNegative && !task.complex) {
      return {
        say: say`An even power of a real number is never negative, so there is no real solution.`,
        to: verdict('no solution'),
        method,
      };
    }
    return {
      say: isNegative
        ? say`No real number has a negative square, so there is no real solution. The complex ones come from ${formula`i=\sqrt{-1}`}.`
        : say`Take the ${name} of both sides. A number and its opposite have the same ${index === 2 ? 'square' : 'even power'}, so both signs count.`,
      via: [equation(base, plusMinus(written))],
      to: equation(base, plusMinus(simplest)),
      method,
    };
  }),
};
