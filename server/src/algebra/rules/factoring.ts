import type Fraction from 'fraction.js';
import {
  add,
  bare,
  bracketed,
  equation,
  has,
  isSum,
  letter,
  lettersIn,
  minus,
  mul,
  num,
  pow,
  signed,
  substitute,
  type Expr,
} from '../math/expr';
import { exactRootOf, factorize, withoutCommonFactor } from '../math/factors';
import {
  coefficientOf,
  degreeOf,
  divided,
  flatTermsOf,
  fromTerm,
  fromTerms,
  isOne,
  kindOf,
  ordered,
  polynomialOf,
  scaled,
  term,
  termOf,
  termsOf,
  times,
  toPower,
  unsigned,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { formula, formulaBelow, say } from '../math/text';
import type { Move, Rule, Scene } from '../rule';
import { holdsBrackets } from './factoringBrackets';
import { multiplyMonomials } from './monomials';

const bracket = (...terms: Term[]): Expr => bracketed(fromTerms(terms));
const signOf = (each: Term): string => (each.coefficient.lt(0) ? '-' : '+');

export function isIrreducible(sum: Expr): boolean {
  const { coefficient, powers } = factorize(sum);
  return (
    coefficient.abs().equals(1) &&
    powers.length === 1 &&
    powers.every(({ exponent }) => exponent.equals(1))
  );
}

/**
 * Offers a rule the terms of each polynomial that may still factor, highest power first. A bracket
 * counts as a letter, so that `(a + b)² - 3(a + b) + 2` is a trinomial.
 */
function onPolynomials(
  apply: (terms: Term[], scene: Scene, asWritten: Term[]) => Move | Move[] | null,
): Rule['apply'] {
  return (node, scene) => {
    if (!isSum(node)) return null;
    const terms = termsOf(node);
    if (holdsBrackets(node)) return apply(terms, scene, terms) ?? 'leave';
    if (!polynomialOf(node)) return 'leave';
    return isIrreducible(node) ? null : apply(ordered(terms), scene, terms);
  };
}

export const commonFactor: Rule = {
  gist: 'take out the common factor',
  hint: 'Start with the greatest common factor: what divides every term?',
  then: [multiplyMonomials],
  apply(node) {
    if (!isSum(node)) return null;
    const terms = termsOf(node);
    const { common, rest } = withoutCommonFactor(terms.length === 3 ? ordered(terms) : terms);
    if (isOne(common)) return 'leave';
    const to = fromTerm(times(common, termOf(bracket(...rest))));
    if (isOne(unsigned(common)))
      return { say: say`Take out ${-1}, so that the leading term is positive.`, to };
    return {
      say: say`Every term has the factor ${fromTerm(common)}. Take it out in front of a bracket.`,
      via: flatTermsOf(node)
        ? [
            add(
              ...rest.map((each) =>
                signed(
                  times(common, each).coefficient.lt(0),
                  mul(fromTerm(unsigned(common)), bracketed(fromTerm(unsigned(each)))),
                ),
              ),
            ),
          ]
        : [],
      to,
    };
  },
};

export const differenceOfSquares: Rule = {
  gist: 'factor the difference of squares',
  hint: 'Both terms are perfect squares, and they are subtracted. Which pattern is that?',
  apply(node, { parent }) {
    if (!isSum(node)) return null;
    const [first, second, ...rest] = termsOf(node).toSorted((a, b) =>
      b.coefficient.compare(a.coefficient),
    );
    const [a, b] = [first && exactRootOf(first, 2), second && exactRootOf(scaled(second, -1), 2)];
    if (!a || !b || rest.length) return 'leave';
    return {
      say: say`${parent?.op === 'mul' ? say`The factor ${bare(node)}` : 'This'} is a difference of two squares, so use ${formula`A^2-B^2=(A-B)(A+B)`}.`,
      via: [minus(pow(fromTerm(a), num(2)), pow(fromTerm(b), num(2)))],
      to: mul(bracket(a, scaled(b, -1)), bracket(a, b)),
    };
  },
};

export const cubes: Rule = {
  gist: 'factor the cubes',
  hint: 'Both terms are perfect cubes. There is a pattern for their sum, and another for their difference.',
  apply: onPolynomials((terms) => {
    const [a, b] = terms.map((each) => exactRootOf(each, 3));
    if (!a || !b || terms.length > 2) return null;
    const [same, other] = [signOf(b), signOf(scaled(b, -1))];
    return {
      say: say`This is a ${same === '+' ? 'sum' : 'difference'} of two cubes, so use this pattern.${formulaBelow`A^3${same}B^3`}${formulaBelow`=(A${same}B)(A^2${other}AB+B^2)`}`,
      via: [
        add(pow(fromTerm(a), num(3)), signed(same === '-', pow(fromTerm(unsigned(b)), num(3)))),
      ],
      to: mul(bracket(a, b), bracket(toPower(a, 2), scaled(times(a, b), -1), toPower(b, 2))),
    };
  }),
};

export const perfectSquare: Rule = {
  gist: 'factor the perfect square',
  hint: 'The first and last terms are perfect squares. How is the middle term related to their roots?',
  apply: onPolynomials(([first, middle, last, ...rest]) => {
    const [a, b] = [first && exactRootOf(first, 2), last && exactRootOf(last, 2)];
    if (
      !a ||
      !b ||
      !middle ||
      rest.length ||
      !isOne(divided(unsigned(middle), times(term(2), a, b)))
    )
      return null;
    const sign = signOf(middle);
    return {
      say: say`The outer terms are the squares of ${fromTerm(a)} and ${fromTerm(b)}, and ${fromTerm(unsigned(middle))} is twice their product. So use ${formula`A^2${sign}2AB+B^2=(A${sign}B)^2`}.`,
      to: pow(bracket(a, scaled(b, middle.coefficient.s)), num(2)),
    };
  }),
};

/** The two rational numbers with this sum and this product, if there are any. */
export function pairWith(sum: Fraction, product: Fraction): [Fraction, Fraction] | null {
  const gap = exactRootOf(term(sum.mul(sum).sub(product.mul(4))), 2)?.coefficient;
  return gap ? [sum.add(gap).div(2), sum.sub(gap).div(2)] : null;
}

function inPairs(terms: Term[], opening = 'Group the terms in pairs'): Move[] | null {
  const [left, right] = [
    withoutCommonFactor(terms.slice(0, 2)),
    withoutCommonFactor(terms.slice(2)),
  ];
  const shared = bracket(...left.rest);
  if (!alike(shared, bracket(...right.rest))) return null;
  const part = ({ common }: typeof left): Expr =>
    signed(common.coefficient.lt(0), mul(fromTerm(unsigned(common)), shared));
  return [
    {
      say: say`${opening}, and take the common factor out of each pair.`,
      via: [add(bracket(...terms.slice(0, 2)), bracket(...terms.slice(2)))],
      to: add(part(left), part(right)),
      gist: 'factor by grouping',
    },
    {
      say: say`Both parts now have the factor ${shared}. Take it out.`,
      to: mul(shared, bracket(left.common, right.common)),
      gist: 'factor by grouping',
    },
  ];
}

export const trinomial: Rule = {
  gist: 'factor',
  hint: 'To factor it, look for a pair of numbers whose product is the number in the last term and whose sum is the middle coefficient.',
  apply: onPolynomials(([first, middle, last, ...rest], { task }) => {
    if (!first || !middle || !last || rest.length) return null;
    const [u, v] = [exactRootOf(term(1, first.powers), 2), exactRootOf(term(1, last.powers), 2)];
    const product = first.coefficient.mul(last.coefficient);
    const pair = pairWith(middle.coefficient, product);
    if (!u || !v || !pair || kindOf(times(u, v)) !== kindOf(middle)) return null;
    const [p, q] = pair;
    const whole = u.powers.find(({ base }) => isSum(base))?.base;
    const opening = whole ? say`Treat ${whole} as a single letter, and` : 'To factor,';
    if (first.coefficient.equals(1)) {
      return {
        say: say`${opening} find two numbers whose product is ${product} and whose sum is ${middle.coefficient}. They are ${p} and ${q}.`,
        gist:
          task.goal === 'factor'
            ? say`find two numbers with product ${product} and sum ${middle.coefficient}`
            : 'factor',
        to: mul(bracket(u, scaled(v, p)), bracket(u, scaled(v, q))),
      };
    }
    const split = [first, term(p, middle.powers), term(q, middle.powers), last];
    const outer = equation(mul(num(first.coefficient), num(last.coefficient)), num(product));
    const splitting: Move = {
      say: say`${opening} find two numbers whose product is ${outer} and whose sum is ${middle.coefficient}. They are ${p} and ${q}. Use them to split the middle term.`,
      gist: 'split the middle term',
      hint: 'To factor it, multiply the first and last coefficients, and look for a pair of numbers with that product whose sum is the middle coefficient.',
      to: fromTerms(split),
    };
    const pairs = inPairs(split);
    return pairs && [splitting, ...pairs];
  }),
};

export const grouping: Rule = {
  gist: 'factor by grouping',
  hint: 'Group the terms in pairs, and look for a common factor in each pair.',
  apply: onPolynomials(([a, b, c, d, ...rest], _, asWritten) => {
    if (!a || !b || !c || !d || rest.length) return null;
    const opening = 'Reorder the terms into pairs that share a factor';
    return inPairs(asWritten) ?? inPairs([a, b, c, d], opening) ?? inPairs([a, c, b, d], opening);
  }),
};

export const squareWithin: Rule = {
  gist: 'find the perfect square',
  hint: 'Some of the terms make a perfect square. Which are they?',
  apply: onPolynomials((terms) => {
    for (const spare of terms.length === 4 ? terms : []) {
      const square = factorize(fromTerms(terms.filter((each) => each !== spare)));
      if (!exactRootOf(scaled(times(square, spare), -1), 2) || !exactRootOf(unsigned(spare), 2))
        continue;
      return {
        say: say`Three of the terms make a perfect square.`,
        to: fromTerms(spare.coefficient.gt(0) ? [spare, square] : [square, spare]),
      };
    }
    return null;
  }),
};

export const factorTheorem: Rule = {
  gist: 'use the factor theorem',
  hint: 'Try the factors of the constant term. A value that makes the polynomial vanish gives you a factor.',
  apply: onPolynomials((terms, { settle }) => {
    const polynomial = fromTerms(terms);
    const [name, ...others] = lettersIn(polynomial);
    if (!name || others.length || !polynomialOf(polynomial)) return null;
    const x = letter(name);
    const factors = factorize(polynomial);
    const linear = factors.powers
      .map(({ base }) => base)
      .find((base) => has(base, 'add') && degreeOf(termsOf(base), x) === 1);
    if (!linear) return null;
    const zero = num(
      coefficientOf(termsOf(linear), x, 0)
        .neg()
        .div(coefficientOf(termsOf(linear), x, 1)),
    );
    return {
      say: say`Try factors of the constant term, over factors of the leading coefficient. The polynomial is ${0} at ${equation(x, zero)}, so ${linear} is a factor. Divide by it to find the other.`,
      aside: [equation(substitute(polynomial, new Map([[name, zero]])), num(0))],
      to: mul(bracketed(linear), bracketed(settle(fromTerm(divided(factors, termOf(linear)))))),
    };
  }),
};

export const prime: Rule = {
  gist: 'look for a pair of numbers',
  hint: 'Multiply the first and last coefficients. Does any pair of numbers with that product add up to the middle coefficient?',
  apply(line, { parent, steps }) {
    const [first, ...rest] = ordered((!parent && !steps.length && polynomialOf(line)) || []);
    const [last, middle, another] = rest.toReversed();
    const between = first && last && exactRootOf(term(1, times(first, last).powers), 2);
    if (!between || another || !exactRootOf(term(1, first.powers), 2) || !isIrreducible(line))
      return null;
    if (middle && kindOf(middle) !== kindOf(between)) return null;
    return {
      say: say`The terms have no common factor, and no two integers have the product ${first.coefficient.mul(last.coefficient)} and the sum ${middle?.coefficient ?? 0}. So the polynomial is prime: it does not factor over the integers.`,
      to: line,
      last: true,
    };
  },
};
