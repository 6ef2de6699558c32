import {
  add,
  addendsOf,
  bare,
  bracketed,
  contains,
  has,
  integerOf,
  isImaginary,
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
import {
  expanded,
  flatTermsOf,
  fromTerm,
  fromTerms,
  isMonomial,
  scaled,
  term,
  termOf,
  termsOf,
  times,
  toPower,
  unsigned,
} from '../math/terms';
import { alike } from '../math/tex';
import { formula, say } from '../math/text';
import type { Move, Rule, Scene } from '../rule';

const MOST_PRODUCTS = 24;
const HIGHEST_POWER = 12;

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
        via: [
          within(minus(pow(fromTerm(same), num(2)), pow(fromTerm(unsigned(opposite)), num(2)))),
        ],
        to: within(fromTerms([toPower(same, 2), scaled(toPower(opposite, 2), -1)])),
      };
    }
    return {
      say: say`Multiply each term of the first bracket by each term of the second.`,
      via: [
        within(
          add(
            ...left.map((each) =>
              signed(each.coefficient.lt(0), mul(fromTerm(unsigned(each)), second)),
            ),
          ),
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
      exponent === 1 && (n === 2 || of.op !== 'letter') ? bracketed(of) : raised(of, exponent);
    const shown = row.map((count, k) => {
      const factors = [part(fromTerm(a), n - k), part(fromTerm(unsigned(b)), k)].filter(
        (_, side) => (side ? k : n - k),
      );
      const product = mul(...(count > 1 ? [num(count)] : []), ...factors);
      return isDifference && k % 2 ? neg(product) : product;
    });
    return {
      say:
        n === 2
          ? say`Square the bracket with ${formula`(A${sign}B)^2=A^2${sign}2AB+B^2`}.`
          : say`Use the binomial theorem. The coefficients ${formula`${row.join(', ')}`} come from Pascal's triangle; the powers of the first term fall as those of the second rise.`,
      gist: n === 2 ? 'square the bracket' : 'use the binomial theorem',
      via: [add(...shown)],
      to: fromTerms(row.map((count, k) => times(term(count), toPower(a, n - k), toPower(b, k)))),
    };
  }),
};
