import Fraction from 'fraction.js';
import {
  add,
  bare,
  every,
  has,
  isSum,
  log,
  mul,
  num,
  over,
  pow,
  raised,
  valueOf,
  type Expr,
} from '../math/expr';
import { primeFactorsOf } from '../math/factors';
import { rootOf } from '../math/roots';
import { fromTerm, ONE, termsOf, ZERO, type Term } from '../math/terms';
import { alike } from '../math/tex';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';

/** A positive number as a power of the smallest base above 1 that can give it: 1/8 is 2 to the -3. */
export function asPower(value: Fraction): { base: Fraction; exponent: Fraction } | null {
  if (value.lte(0) || value.equals(1)) return null;
  const large = value.gt(1) ? value : value.inverse();
  const [top, bottom] = [primeFactorsOf(large.n), primeFactorsOf(large.d)];
  const exponent = [...top, ...bottom].reduce((gcd, [, count]) => gcd.gcd(count), ZERO);
  const part = (factors: typeof top): bigint =>
    factors.reduce(
      (product, [prime, count]) => product * prime ** (BigInt(count) / exponent.n),
      1n,
    );
  return {
    base: new Fraction(part(top), part(bottom)),
    exponent: value.gt(1) ? exponent : exponent.neg(),
  };
}

/** The rational exponent that turns `base` into `of`, if there is one. */
export function exactLog(of: Expr, base: Expr): Fraction | null {
  const [value, baseValue] = [valueOf(of), valueOf(base)];
  const unit = baseValue && asPower(baseValue);
  if (!unit && base.op !== 'constant') return null;
  if (alike(of, base)) return ONE;
  if (value?.equals(1)) return ZERO;
  const found = rootOf(of);
  if (found) return exactLog(found.under, base)?.div(found.index) ?? null;
  if (of.op === 'pow') {
    const exponent = valueOf(of.args[1]);
    return (exponent && exactLog(of.args[0], base)?.mul(exponent)) ?? null;
  }
  if (of.op === 'mul' || of.op === 'frac') {
    const parts = every(of.args.map((arg) => exactLog(arg, base)));
    return parts?.reduce((a, b) => (of.op === 'mul' ? a.add(b) : a.sub(b))) ?? null;
  }
  const power = value && asPower(value);
  return power && unit?.base.equals(power.base) ? power.exponent.div(unit.exponent) : null;
}

export const logOfNumber: Rule = {
  gist: 'read the logarithm as an exponent',
  hint: 'A logarithm is an exponent: to what power must the base be raised to give this number?',
  apply(node) {
    if (node.op !== 'log') return null;
    const [of, base] = node.args;
    const exponent = exactLog(of, base);
    if (!exponent) return null;
    const power = pow(base, num(exponent));
    return {
      say: say`${node} asks which power of ${base} gives ${bare(of)}. The exponent is ${exponent}${alike(power, of) ? '' : say`, because ${formula`${power}=${bare(of)}`}`}.`,
      to: num(exponent),
    };
  },
};

export const powerOfLog: Rule = {
  gist: 'let the power undo the logarithm',
  hint: 'Compare the base of the power with the base of the logarithm.',
  apply(node) {
    if (node.op !== 'pow' || node.args[1].op !== 'log') return null;
    const [of, base] = node.args[1].args;
    if (!alike(base, node.args[0]) || !valueOf(of)?.gt(0)) return null;
    return {
      say: say`${node.args[1]} is the exponent that turns ${base} into ${of}, so the power and the logarithm undo each other.`,
      to: of,
    };
  },
};

/** A term that is a number times one logarithm. */
function logIn({ powers: [only, ...rest] }: Term): [of: Expr, base: Expr] | null {
  return only?.base.op === 'log' && only.exponent.equals(1) && !rest.length ? only.base.args : null;
}

export const combineLogs: Rule = {
  gist: 'combine the logarithms',
  hint: 'The logarithms have the same base, so the laws of logarithms can turn them into a single logarithm.',
  apply(node, { task }) {
    if (!isSum(node) || !has(node, 'log')) return null;
    const terms = termsOf(node);
    const logs = terms.flatMap((each) => {
      const [of, base] = logIn(each) ?? [];
      return of && base && (task.goal === 'simplify' || has(of, 'letter'))
        ? { of, base, each }
        : [];
    });
    const base = logs[0]?.base;
    if (!base || logs.length < 2 || !logs.every((each) => alike(each.base, base))) return null;
    const side = (sign: bigint): Expr =>
      mul(
        ...logs
          .filter(({ each }) => each.coefficient.s === sign)
          .map(({ of, each }) => raised(bare(of), each.coefficient.abs())),
      );
    const laws = [
      logs.some(({ each }) => !each.coefficient.abs().equals(1)) &&
        'a number in front becomes an exponent',
      logs.filter(({ each }) => each.coefficient.gt(0)).length > 1 &&
        'a sum becomes the logarithm of a product',
      logs.some(({ each }) => each.coefficient.lt(0)) &&
        'a difference becomes the logarithm of a quotient',
    ];
    const others = terms.filter((other) => !logs.some(({ each }) => each === other));
    return {
      say: say`Combine the logarithms: ${laws.filter(Boolean).join(', and ')}.`,
      to: add(log(over(side(1n), side(-1n)), base), ...others.map(fromTerm)),
      effect: 'may add solutions',
    };
  },
};
