import { add, isSum, neg, signed, splitSign, type Expr } from '../math/expr';
import {
  collected,
  fromTerms,
  polynomialOf,
  scaled,
  term,
  termsOf,
  type Power,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import { distribute, multiplyBrackets, powerOfSum } from './expanding';
import { removeBrackets } from './polynomials';

// Brackets within a sum that is to be factored.

/** Whether it would be a polynomial if each of its brackets were a letter. */
export function holdsBrackets(sum: Expr): boolean {
  const powers = termsOf(sum).flatMap((each) => each.powers);
  const isWhole = ({ base, exponent }: Power): boolean =>
    (base.op === 'letter' || (isSum(base) && !!polynomialOf(base))) &&
    exponent.d === 1n &&
    exponent.gt(0);
  return powers.some(({ base }) => isSum(base)) && powers.every(isWhole);
}

export const joinBrackets: Rule = {
  ...removeBrackets,
  apply: (node, scene) => (isSum(node) ? removeBrackets.apply(node, scene) : null),
};

export const oppositeBrackets: Rule = {
  gist: 'make the brackets match',
  hint: 'Compare the brackets. How is one related to the other?',
  apply(node) {
    const terms = isSum(node) && holdsBrackets(node) ? termsOf(node) : [];
    const [kept, ...others] = terms.flatMap(({ powers }) =>
      powers.map(({ base }) => base).filter(isSum),
    );
    const turned = kept && others.find((each) => !collected([kept, each].flatMap(termsOf)).length);
    if (!turned) return null;
    const matched = ({ coefficient, powers }: Term): Term => {
      const own = powers.find(({ base }) => alike(base, turned));
      const rewritten = term(
        coefficient,
        powers.map((each) => (each === own ? { ...each, base: kept } : each)),
      );
      return scaled(rewritten, own?.exponent.divisible(2) === false ? -1 : 1);
    };
    return {
      say: say`The brackets are opposites, so make them match with ${formula`${turned}=${neg(kept)}`}.`,
      to: fromTerms(terms.map(matched)),
    };
  },
};

/** The last resort: a term of a sum is multiplied out, while a finished product is not. */
export const OPENING_BRACKETS = [powerOfSum, multiplyBrackets, distribute].map((rule): Rule => ({
  ...rule,
  gist: 'multiply out',
  hint: 'The terms share no factor as they stand. Multiply out and collect like terms first.',
  apply(node, scene) {
    if (!isSum(node)) return null;
    const moves = node.args.map((each) => {
      const { negative, size } =
        rule === distribute ? { negative: false, size: each } : splitSign(each);
      const move = rule.apply(size, scene);
      return move && move !== 'leave' && 'to' in move
        ? { ...move, to: signed(negative, move.to) }
        : null;
    });
    const first = moves.find(Boolean);
    return first
      ? { say: first.say, to: add(...node.args.map((each, at) => moves[at]?.to ?? each)) }
      : null;
  },
}));
