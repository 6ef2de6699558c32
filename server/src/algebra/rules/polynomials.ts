import {
  add,
  addendsOf,
  bare,
  bracketed,
  contains,
  has,
  integerOf,
  isImaginary,
  isNumber,
  isSum,
  minus,
  mul,
  neg,
  num,
  pow,
  raised,
  signed,
  splitSign,
  type Expr,
} from '../math/expr';
import { productOf } from '../math/ratios';
import {
  collected,
  expanded,
  flatTermsOf,
  fromTerm,
  fromTerms,
  isMonomial,
  likeGroups,
  ordered,
  scaled,
  term,
  termOf,
  termsOf,
  times,
  toPower,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { formula, say } from '../math/text';
import type { Move, Rule, Scene } from '../rule';

const MOST_PRODUCTS = 24;
const HIGHEST_POWER = 8;

/** A product above or below a bar is left in factors, which may yet cancel. */
function staysFactored(node: Expr, { parent }: Scene): boolean {
  const hasRoots = contains(node, (each) => each.op === 'root' || isImaginary(each));
  const isQuotient = parent?.op === 'frac' || parent?.op === 'div';
  return parent?.op === 'root' || (isQuotient && has(parent.args[1], 'letter') && !hasRoots);
}

/** Offers a rule each product or power that is ready to be multiplied out. */
function expanding(apply: (node: Expr) => Move | null): Rule['apply'] {
  return (node, scene) => {
    if (!has(node, 'letter', 'root', 'constant', 'log')) return null;
    return staysFactored(node, scene) && !isSum(node) ? 'leave' : apply(node);
  };
}

const sizeOf = (each: Term): Expr => fromTerm(scaled(each, each.coefficient.s));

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

export const distribute: Rule = {
  gist: 'distribute',
  hint: 'Use the distributive property: the factor outside a bracket multiplies every term inside it.',
  apply: expanding((node) => {
    const { negative, size } = splitSign(node);
    const [bracket, ...more] = size.op === 'mul' ? size.args.filter(isSum) : [];
    const others = size.args.filter((factor) => factor !== bracket);
    if (!bracket || more.length || !others.every(isMonomial) || !flatTermsOf(bracket)) return null;
    const outside = signed(negative, mul(...others.map(bare)));
    const shown = addendsOf(bracket).map((each) =>
      signed(negative, mul(...others.map(bare), bracketed(each))),
    );
    return {
      say: say`Distribute: multiply each term inside the bracket by the factor outside it.`,
      via: [add(...shown)],
      to: fromTerms(expanded([termOf(outside)], termsOf(bracket))),
    };
  }),
};

export const multiplyBrackets: Rule = {
  gist: 'multiply out the brackets',
  hint: 'Every term of the first bracket has to multiply every term of the second.',
  apply: expanding((node) => {
    const [first, second] = node.op === 'mul' ? node.args.filter(isSum) : [];
    const [left, right] = [first && flatTermsOf(first), second && flatTermsOf(second)];
    if (!first || !second || !left || !right || left.length * right.length > MOST_PRODUCTS)
      return null;
    const [at, later] = [
      node.args.findIndex(isSum),
      node.args.findLastIndex((each) => each === second),
    ];
    const within = (result: Expr): Expr =>
      mul(
        ...node.args.flatMap((each, index) =>
          index === later ? [] : index === at ? result : each,
        ),
      );
    const products = expanded(left, right);
    const same = left.find((a) => right.some((b) => alike(fromTerm(a), fromTerm(b))));
    const opposite = left.find((a) =>
      right.some((b) => alike(fromTerm(a), fromTerm(scaled(b, -1)))),
    );
    if (products.length === 4 && same && opposite) {
      return {
        say: say`The brackets differ only in a sign, so use ${formula`(A+B)(A-B)=A^2-B^2`}.`,
        gist: 'use the difference of squares',
        hint: 'Compare the brackets: they differ only in a sign. Which special product is that?',
        via: [within(minus(pow(fromTerm(same), num(2)), pow(sizeOf(opposite), num(2))))],
        to: within(fromTerms([toPower(same, 2), scaled(toPower(opposite, 2), -1)])),
      };
    }
    return {
      say: say`Multiply each term of the first bracket by each term of the second.`,
      via: [
        within(
          add(...left.map((each) => signed(each.coefficient.lt(0), mul(sizeOf(each), second)))),
        ),
      ],
      to: within(fromTerms(products)),
    };
  }),
};

function binomialCoefficients(n: number): number[] {
  const above = n ? binomialCoefficients(n - 1) : [];
  return [...above.map((value, at) => value + (above[at - 1] ?? 0)), 1];
}

export const powerOfSum: Rule = {
  gist: 'expand the power',
  hint: 'The whole bracket is multiplied by itself. Raising each term separately would miss the mixed terms.',
  apply: expanding((node) => {
    if (node.op !== 'pow' || !isSum(node.args[0])) return null;
    const [[a, b, ...rest], n] = [flatTermsOf(node.args[0]) ?? [], integerOf(node.args[1]) ?? 0];
    if (!a || !b || n < 2 || n > (rest.length ? 3 : HIGHEST_POWER)) return null;
    if (rest.length) {
      const copies = Array.from({ length: n }, () => bracketed(node.args[0]));
      return { say: say`Write the power as a product.`, to: mul(...copies) };
    }
    const isDifference = b.coefficient.lt(0);
    const sign = isDifference ? '-' : '+';
    const row = binomialCoefficients(n);
    const part = (of: Expr, exponent: number): Expr =>
      exponent > 1 ? raised(of, exponent) : exponent ? bracketed(of) : num(1);
    const shown = row.map((count, k) => {
      const factors = [part(fromTerm(a), n - k), part(sizeOf(b), k)].filter((_, side) =>
        side ? k : n - k,
      );
      const product = mul(...(count > 1 ? [num(count)] : []), ...factors);
      return isDifference && k % 2 ? neg(product) : product;
    });
    return {
      say:
        n === 2
          ? say`Square the bracket with ${formula`(A${sign}B)^2=A^2${sign}2AB+B^2`}.`
          : say`Use the binomial theorem. The coefficients ${formula`${row.join(', ')}`} come from Pascal's triangle; the powers of the first term fall as those of the second rise.`,
      via: [add(...shown)],
      to: fromTerms(row.map((count, k) => times(term(count), toPower(a, n - k), toPower(b, k)))),
    };
  }),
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
