import {
  add,
  addendsOf,
  bracketed,
  contains,
  has,
  isImaginary,
  isNumber,
  isSum,
  num,
  signed,
  splitSign,
  type Expr,
} from '../math/expr';
import { productOf } from '../math/ratios';
import {
  collected,
  flatTermsOf,
  fromTerm,
  fromTerms,
  likeGroups,
  ordered,
  term,
} from '../math/terms';
import { say } from '../math/text';
import type { Move, Rule } from '../rule';

export const combineLikeTerms: Rule = {
  gist: 'combine like terms',
  hint: 'Look for like terms: those with exactly the same letters and exponents.',
  apply(node) {
    const terms = node.op === 'add' && !node.args.every(isNumber) && flatTermsOf(node);
    if (!terms) return null;
    const result = collected(terms);
    if (result.length === terms.length) return null;
    const groups = likeGroups(ordered(terms));
    const to = fromTerms(result);
    if (groups.length === terms.length)
      return { say: say`Adding ${0} changes nothing.`, gist: 'drop the zero', to };
    const shown = groups.map((group) => {
      const kind = fromTerm(term(1, group[0]?.powers));
      const sum = bracketed(add(...group.map(({ coefficient }) => num(coefficient))));
      return group.length > 1 ? productOf(sum, kind) : fromTerms(group);
    });
    const alikeTerms = fromTerms(groups.filter((group) => group.length > 1).flat());
    if (addendsOf(alikeTerms).every(isNumber)) return { say: say`Combine the plain numbers.`, to };
    return { ...wordsForLike(alikeTerms), via: [add(...shown)], to };
  },
};

/** The same rule before brackets are opened, where it only tidies what they hold. */
export const combineWithinBrackets: Rule = {
  ...combineLikeTerms,
  apply: (node, scene) =>
    ['relation', 'add', 'neg'].includes(scene.parent?.op ?? '')
      ? null
      : combineLikeTerms.apply(node, scene),
};

function wordsForLike(terms: Expr): Omit<Move, 'to'> {
  if (contains(terms, isImaginary)) {
    return {
      say: say`Combine the real parts, and combine the imaginary parts.`,
      gist: 'combine real and imaginary parts',
      hint: 'Keep the real parts and the imaginary parts apart, as you would unlike terms.',
    };
  }
  if (!has(terms, 'root')) return { say: say`Combine like terms by adding their coefficients.` };
  return {
    say: say`Terms with the same root are like terms, so add their coefficients.`,
    gist: 'combine like roots',
    hint: 'Terms with exactly the same root can be combined, just as like terms are.',
  };
}

export const removeBrackets: Rule = {
  gist: 'remove the brackets',
  hint: 'Remove the brackets first. What does the sign in front of each do to the terms inside?',
  apply(node) {
    const isGroup = (each: Expr): boolean =>
      isSum(splitSign(each).size) && !!flatTermsOf(splitSign(each).size);
    const groups = node.op === 'add' || node.op === 'neg' ? addendsOf(node).filter(isGroup) : [];
    if (!groups.length) return null;
    const opened = addendsOf(node).flatMap((each) => {
      if (!groups.includes(each)) return each;
      const outer = splitSign(each);
      return addendsOf(outer.size)
        .map(splitSign)
        .map(({ negative, size }) => signed(negative !== outer.negative, size));
    });
    return {
      say: groups.some(({ op }) => op === 'neg')
        ? say`Remove the brackets. A minus sign in front of a bracket changes the sign of every term inside.`
        : say`Nothing multiplies the brackets, so they can simply be removed.`,
      to: add(...opened),
    };
  },
};

export const orderTerms: Rule = {
  gist: 'put the terms in order',
  apply(line, { parent, steps }) {
    const terms =
      !parent && steps.length > 0 && has(line, 'letter') && !has(line, 'root') && flatTermsOf(line);
    if (!terms || ordered(terms).every((each, at) => each === terms[at])) return null;
    return {
      say: say`Write the terms in the usual order, with the highest power first.`,
      to: fromTerms(ordered(terms)),
    };
  },
};
