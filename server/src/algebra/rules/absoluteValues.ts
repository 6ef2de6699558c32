import {
  bare,
  equation,
  has,
  is,
  neg,
  num,
  or,
  relation,
  verdict,
  type Expr,
  type Sign,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { isBelow, isStrict, reversed, unknownPartsOf } from '../math/relations';
import { say } from '../math/text';
import type { Move, Rule } from '../rule';
import { facing, isolate, onRelations } from './balance';

const NEVER_NEGATIVE = 'An absolute value is never negative';

export const splitAbsoluteValue: Rule = {
  gist: 'split into cases',
  hint: 'An absolute value is a distance from the origin, which can be measured in either direction.',
  apply: onRelations((line, unknown, scene) => {
    const target = unknownPartsOf(line, unknown).find(({ op }) => op === 'abs');
    if (target?.op !== 'abs') return null;
    const next = isolate(line, target, unknown, scene);
    if (next)
      return {
        ...next,
        hint: 'Get the absolute value alone on its side first. Only then split into cases.',
      };
    const { sign, args } = facing(line, target);
    const [inside, value] = [bare(target.args[0]), args[1]];
    return sign === '=' ? equalTo(inside, value) : comparedWith(inside, sign, value);
  }),
};

function equalTo(inside: Expr, value: Expr): Move | null {
  const either = (size: Expr): Expr => or(equation(inside, size), equation(inside, neg(size)));
  if (value.op === 'abs') {
    return {
      say: say`Two numbers have the same absolute value when they are equal or opposite.`,
      to: either(bare(value.args[0])),
    };
  }
  if (has(value, 'abs')) return null;
  if (is(value, 0))
    return {
      say: say`Only ${0} has the absolute value ${0}.`,
      gist: 'drop the bars',
      to: equation(inside, num(0)),
    };
  const size = sizeOf(value);
  if (size === null) {
    return {
      say: say`What is between the bars equals the other side or its opposite. This can bring in false solutions.`,
      to: either(value),
      effect: 'may add solutions',
    };
  }
  if (size < 0)
    return {
      say: say`${NEVER_NEGATIVE}, so it cannot equal ${value}.`,
      gist: 'compare the signs',
      to: verdict('no solution'),
    };
  return {
    say: say`Two numbers have the absolute value ${value}, namely ${value} and ${neg(value)}. So there are two cases.`,
    to: either(value),
  };
}

function comparedWith(inside: Expr, sign: Sign, value: Expr): Move | null {
  const size = sizeOf(value);
  if (size === null) return null;
  if (size < 0 || (size === 0 && isBelow(sign) === isStrict(sign))) {
    return {
      say: say`${NEVER_NEGATIVE}, so this is ${isBelow(sign) ? 'never' : 'always'} true.`,
      gist: 'compare the signs',
      to: verdict(isBelow(sign) ? 'no solution' : 'all real numbers'),
    };
  }
  if (!isBelow(sign)) {
    return {
      say: say`${inside} lies ${isStrict(sign) ? 'more than' : 'at least'} ${value} away from zero, in one direction or the other.`,
      to: or(
        relation(inside, reversed(sign), size ? neg(value) : value),
        relation(inside, sign, value),
      ),
    };
  }
  if (size === 0)
    return {
      say: say`${NEVER_NEGATIVE}, so it must be exactly ${0}.`,
      gist: 'drop the bars',
      to: equation(inside, value),
    };
  return {
    say: say`${inside} lies within ${value} of zero, so it is between ${neg(value)} and ${value}.`,
    gist: 'write it as a double inequality',
    to: { op: 'between', signs: [sign, sign], args: [neg(value), inside, value] },
  };
}
