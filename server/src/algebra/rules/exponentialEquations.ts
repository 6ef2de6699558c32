import {
  add,
  bare,
  bracketed,
  constant,
  equation,
  every,
  has,
  log,
  mapArgs,
  mentions,
  minus,
  mul,
  nodesOf,
  num,
  pow,
  valueOf,
  verdict,
  type Expr,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { productOf } from '../math/ratios';
import { unknownPartsOf } from '../math/relations';
import { alike } from '../math/tex';
import { say } from '../math/text';
import { tidy } from '../math/tidy';
import type { Move, Rule } from '../rule';
import { facing, isolate, onEquations } from './balance';
import { asPower, exactLog } from './logarithms';

const E = constant('e');

function isExponential(expr: Expr, unknown: string): boolean {
  if (expr.op !== 'pow' || !mentions(expr.args[1], unknown)) return false;
  const base = sizeOf(expr.args[0]) ?? 0;
  return base > 0 && base !== 1;
}

/** A product or quotient with each factor as a power of `base`, and the exponent of the whole. */
function inBase(expr: Expr, base: Expr): { written: Expr; exponent: Expr } | null {
  const power = (exponent: Expr): ReturnType<typeof inBase> => ({
    written: pow(base, exponent),
    exponent,
  });
  const exact = has(expr, 'letter') ? null : exactLog(expr, base);
  if (exact) return power(num(exact));
  if (expr.op === 'pow') {
    const inner = inBase(expr.args[0], base);
    const outer = expr.args[1].args.length ? bracketed(expr.args[1]) : expr.args[1];
    return inner && power(bare(productOf(inner.exponent, outer)));
  }
  const parts =
    (expr.op === 'mul' || expr.op === 'frac') && every(expr.args.map((arg) => inBase(arg, base)));
  if (!parts) return null;
  const exponents = parts.map(({ exponent }) => exponent);
  return {
    written: mapArgs(expr, (arg, at) => parts[at]?.written ?? arg),
    exponent: exponents.reduce((a, b) => (expr.op === 'mul' ? add(a, b) : minus(a, b))),
  };
}

export const commonBase: Rule = {
  gist: 'set the exponents equal',
  hint: 'Both sides are powers of the same base. What does that say about their exponents?',
  apply: onEquations((line, unknown, { task }) => {
    if (task.wishes.method === 'logarithms') return null;
    const own = nodesOf(line).find((node) => isExponential(node, unknown))?.args[0];
    const value =
      own &&
      nodesOf(own)
        .map(valueOf)
        .find((each) => each && !each.equals(1));
    const base = value ? num(asPower(value)?.base ?? value) : own;
    const [left, right] = base ? line.args.map((side) => inBase(side, base)) : [];
    if (!base || !left || !right) return null;
    const changesBase = nodesOf(line).some(
      (node) => node.op === 'pow' && !alike(node.args[0], base),
    );
    const moves: Move[] = [
      {
        say: say`Write every number as a power of ${base}.${changesBase ? ' For a power of a power, multiply the exponents.' : ''}`,
        gist: 'write both sides with one base',
        hint: 'Can both sides be written as powers of the same base?',
        to: equation(left.written, right.written),
      },
      {
        say: say`Make each side a single power: exponents add in a product, and subtract in a quotient.`,
        gist: 'combine the powers',
        hint: 'Use the laws of exponents to make each side a single power of the same base.',
        to: equation(pow(base, left.exponent), pow(base, right.exponent)),
      },
      {
        say: say`Powers of the same base are equal only when their exponents are.`,
        to: equation(left.exponent, right.exponent),
        method: 'a common base',
      },
    ];
    return moves.filter(({ to }, at) => !alike(tidy(to), tidy(moves[at - 1]?.to ?? line)));
  }),
};

export const takeLogarithms: Rule = {
  gist: 'take logarithms',
  hint: 'The unknown is in an exponent. A logarithm brings it down.',
  apply: onEquations((line, unknown, scene) => {
    const parts = unknownPartsOf(line, unknown);
    const [power] = parts;
    if (power?.op !== 'pow' || !parts.every((part) => isExponential(part, unknown))) return null;
    if (parts.length > 1) {
      const lowered = (side: Expr): Expr =>
        side.op === 'pow' ? mul(side.args[1], log(side.args[0], E)) : side;
      if (!line.args.every((side) => isExponential(side, unknown))) return null;
      return {
        say: say`Take the natural logarithm of both sides, which brings each exponent down in front.`,
        to: mapArgs(line, lowered),
        method: 'logarithms',
      };
    }
    const next = isolate(line, power, unknown, scene);
    if (next) return next;
    const [[base, exponent], [, value]] = [power.args, facing(line, power).args];
    if ((sizeOf(value) ?? 1) <= 0) {
      return {
        say: say`A power of ${base} is always positive, so it cannot equal ${value}.`,
        gist: 'compare the signs',
        hint: 'Which signs can a power of a positive number have?',
        to: verdict('no solution'),
      };
    }
    return {
      say: say`Take the ${alike(base, E) ? 'natural logarithm' : say`logarithm to the base ${base}`} of both sides. It undoes the power of ${base}, and leaves the exponent.`,
      to: equation(bare(exponent), log(value, base)),
      method: 'logarithms',
    };
  }),
};
