import Fraction from 'fraction.js';
import {
  abs,
  bare,
  frac,
  has,
  integerOf,
  is,
  isSum,
  lettersIn,
  mul,
  num,
  pow,
  raised,
  root,
  signed,
  valueOf,
  type Expr,
} from '../math/expr';
import { exactRootOf, factorize, wholeRootIn } from '../math/factors';
import { sizeOf } from '../math/numeric';
import { productOf, ratioOf } from '../math/ratios';
import { besideRoots, productUnder, rootName, rootOf, rootsIn, type Root } from '../math/roots';
import {
  commonFactorOf,
  divided,
  exponentIn,
  fromTerm,
  isOne,
  polynomialOf,
  term,
  toPower,
  type Power,
} from '../math/terms';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import { multiplyNumbers } from './arithmetic';
import { multiplyMonomials } from './monomials';

export const rootOfNumber: Rule = {
  gist: 'take the root',
  hint: 'A root undoes a power. Which number, raised to that power, gives what is under the root?',
  itemised: true,
  apply(node, { parent }) {
    const found = rootOf(node);
    const value = found && valueOf(found.under);
    const result = found && value && exactRootOf(term(value), found.index);
    if (!result) return null;
    const to = fromTerm(result);
    if (parent) return { say: say`Take each root that comes out exactly.`, to };
    return {
      say: say`The ${rootName(found.index)} comes out exactly, because ${formula`${pow(to, num(found.index))}=${value}`}.`,
      to,
    };
  },
};

export const takeOutOfRoot: Rule = {
  gist: 'simplify the root',
  then: [multiplyMonomials],
  apply(node, { task }) {
    const found = rootOf(node);
    const product = found && productUnder(found.under);
    if (!found || !product || product.coefficient.equals(0)) return null;
    const { index } = found;
    const outside = term(
      wholeRootIn(product.coefficient.n, index) * (index % 2 ? product.coefficient.s : 1n),
      product.powers
        .map(({ base, exponent }) => ({ base, exponent: exponent.div(index).floor() }))
        .filter(({ exponent }) => exponent.gt(0)),
    );
    if (isOne(outside)) return null;
    const perfect = toPower(outside, index);
    const rest = divided(product, perfect);
    const left = isOne(rest) ? [] : [root(fromTerm(rest), index)];
    const needsBars = ({ base, exponent }: Power): boolean =>
      index % 2 === 0 &&
      !exponent.divisible(2) &&
      exponentIn(rest, base).divisible(2) &&
      (isSum(base) || lettersIn(base).some((name) => !task.positive.includes(name)));
    const taken = outside.powers.map((power) =>
      needsBars(power) ? { ...power, base: abs(power.base) } : power,
    );
    const kind = ['square', 'cube', 'fourth power', 'fifth power'][index - 2] ?? 'power';
    const why = outside.powers.some(needsBars)
      ? ' An even root is never negative, so absolute value bars are needed.'
      : '';
    return {
      say: left.length
        ? say`Split off the largest perfect ${kind} under the root, and take its root.${why}`
        : say`What is under the root is a perfect ${kind}, and the root undoes it.${why}`,
      hint: `Look for a perfect ${kind} among the factors under the root.`,
      via: [
        left.length
          ? mul(root(fromTerm(perfect), index), ...left)
          : root(pow(fromTerm(outside), num(index)), index),
      ],
      to: mul(fromTerm(term(outside.coefficient, taken)), ...left),
    };
  },
};

export const factorUnderRoot: Rule = {
  gist: 'factor under the root',
  hint: 'A root cannot be taken term by term. Factor what is under it first.',
  apply(node) {
    const found = rootOf(node);
    const factors =
      found && isSum(found.under) && polynomialOf(found.under) && factorize(found.under);
    if (!factors) return null;
    const holdsPower =
      wholeRootIn(factors.coefficient.n, found.index) > 1n ||
      factors.powers.some(({ exponent }) => exponent.gte(found.index));
    return holdsPower
      ? { say: say`Factor what is under the root.`, to: root(fromTerm(factors), found.index) }
      : null;
  },
};

export const rootOfRoot: Rule = {
  gist: 'multiply the indexes',
  hint: 'A root of a root is a single root. What is its index?',
  apply(node) {
    const outer = rootOf(node);
    const inner = outer && rootOf(outer.under);
    if (!outer || !inner) return null;
    return {
      say: say`To take a root of a root, multiply the indexes.`,
      to: root(inner.under, outer.index * inner.index),
    };
  },
};

export const lowerIndex: Rule = {
  gist: 'lower the index',
  hint: 'Write what is under the root as a power. Does its exponent share a factor with the index?',
  apply(node) {
    const found = rootOf(node);
    const product = found && productUnder(found.under);
    if (!found || !product || has(found.under, 'add')) return null;
    for (let shared = found.index - 1; shared > 1; shared--) {
      const base = found.index % shared ? null : exactRootOf(product, shared);
      if (!base) continue;
      return {
        say: say`What is under the root is a power whose exponent, ${shared}, divides the index. Divide both by it.`,
        via: [root(pow(fromTerm(base), num(shared)), found.index)],
        to: root(fromTerm(base), found.index / shared),
      };
    }
    return null;
  },
};

/** Roots brought to one index: what then stands under each, and that index. */
function withCommonIndex(roots: Root[]): { unders: Expr[]; index: number; changed: boolean } {
  const index = roots.reduce((lcm, each) => lcm.lcm(each.index), new Fraction(1)).valueOf();
  return {
    unders: roots.map((each) => raised(bare(each.under), index / each.index)),
    index,
    changed: roots.some((each) => each.index !== index),
  };
}

const isReal = ({ under, index }: Root): boolean => index % 2 === 1 || (sizeOf(under) ?? 0) >= 0;
const UNLIKE_INDEXES =
  'The roots have different indexes. Rewrite them with a common index, as you would fractions with a common denominator.';

export const multiplyRoots: Rule = {
  gist: 'multiply under one root',
  hint: 'Roots with the same index can be multiplied under a single root.',
  then: [multiplyNumbers, multiplyMonomials],
  apply(node) {
    const roots = rootsIn(node);
    if (roots.length < 2 || !roots.every(isReal)) return null;
    const { unders, index, changed } = withCommonIndex(roots);
    const to = mul(...besideRoots(node), root(mul(...unders), index));
    if (!changed) return { say: say`Roots with the same index multiply under one root.`, to };
    return {
      say: say`Give the roots the common index ${index}, raising what is under each to match. Then multiply under one root.`,
      hint: UNLIKE_INDEXES,
      via: [mul(...besideRoots(node), ...unders.map((under) => root(under, index)))],
      to,
    };
  },
};

export const divideRoots: Rule = {
  gist: 'divide under one root',
  hint: 'A quotient of roots with the same index is the root of the quotient, which you can reduce.',
  apply(node) {
    if (node.op !== 'frac') return null;
    const [above = [], below = []] = node.args.map(rootsIn);
    const roots = [...above, ...below];
    if (above.length !== 1 || below.length !== 1 || !roots.every(isReal)) return null;
    const { unders, index, changed } = withCommonIndex(roots);
    const [top, bottom] = unders;
    if (!top || !bottom || isOne(commonFactorOf(roots.map(({ under }) => factorize(under)))))
      return null;
    const [before, beneath] = [
      productOf(...besideRoots(node.args[0])),
      productOf(...besideRoots(node.args[1])),
    ];
    const joined = productOf(before, root(frac(top, bottom), index));
    const to = is(beneath, 1) ? joined : frac(joined, beneath);
    if (!changed)
      return {
        say: say`The roots have the same index, so divide under one root, where the fraction can be reduced.`,
        to,
      };
    return {
      say: say`Give the roots the common index ${index}, raising what is under each to match. Then divide under one root.`,
      hint: UNLIKE_INDEXES,
      to,
    };
  },
};

export const rootOfFraction: Rule = {
  gist: 'split the root',
  hint: 'The root of a fraction is the root of its numerator over the root of its denominator.',
  apply(node) {
    const found = rootOf(node);
    if (!found) return null;
    const { negative, top, bottom } = ratioOf(found.under, 'fractions');
    if (is(bottom, 1)) return null;
    return {
      say: say`Take the root of the numerator and of the denominator separately.`,
      to: frac(root(signed(negative, top), found.index), root(bottom, found.index)),
    };
  },
};

export const powerOfRoot: Rule = {
  gist: 'let the power undo the root',
  hint: 'A power and a root with the same number undo each other.',
  itemised: true,
  then: [multiplyNumbers, multiplyMonomials],
  apply(node) {
    if (node.op !== 'pow') return null;
    const [found, exponent] = [rootOf(node.args[0]), integerOf(node.args[1]) ?? 0];
    if (!found || exponent < 2) return null;
    if (exponent % found.index === 0) {
      return {
        say: say`The power undoes the root.`,
        to: raised(bare(found.under), exponent / found.index),
      };
    }
    return {
      say: say`Move the power under the root.`,
      gist: 'move the power under the root',
      to: root(pow(found.under, num(exponent)), found.index),
    };
  },
};

export const fractionalExponent: Rule = {
  gist: 'write the power as a root',
  hint: 'In a fractional exponent, the denominator is a root and the numerator is a power.',
  apply(node) {
    if (node.op !== 'pow') return null;
    const [base, exponent] = node.args.map(valueOf);
    if (!base || !exponent || exponent.d === 1n || exponent.d > 12n || exponent.lt(0)) return null;
    return {
      say: say`In a fractional exponent, the denominator is the index of a root and the numerator is a power.`,
      to: raised(root(num(base), Number(exponent.d)), Number(exponent.n)),
    };
  },
};
