import type Fraction from 'fraction.js';
import {
  add,
  bracketed,
  equation,
  frac,
  is,
  isSum,
  letter,
  lettersIn,
  mapArgs,
  mentions,
  minus,
  mul,
  neg,
  num,
  or,
  plusMinus,
  pow,
  root,
  verdict,
  type Expr,
  type Relation,
} from '../math/expr';
import {
  coefficientOf,
  collected,
  commonFactorOf,
  degreeOf,
  fromTerms,
  negated,
  polynomialOf,
  scaled,
  term,
  termOf,
  termsOf,
  toPower,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { formula, formulaBelow, say } from '../math/text';
import type { Move, Rule, Scene } from '../rule';
import { onEquations, takeAway } from './balance';
import { isIrreducible } from './factoring';

/** The left side minus the right, if that is a polynomial in the unknown alone of degree 2 or more. */
function polynomialIn(line: Relation, unknown: string): Term[] | null {
  const [left, right] = line.args.map(polynomialOf);
  if (
    !left ||
    !right ||
    lettersIn(line).length > 1 ||
    degreeOf([...left, ...right], letter(unknown)) < 2
  )
    return null;
  return collected([...left, ...negated(right)]);
}

function coefficientsIn(line: Relation, unknown: string): [Fraction, Fraction, Fraction] | null {
  const [terms, x] = [polynomialIn(line, unknown), letter(unknown)];
  if (!terms || degreeOf(terms, x) !== 2) return null;
  return [coefficientOf(terms, x, 2), coefficientOf(terms, x, 1), coefficientOf(terms, x, 0)];
}

export const mayFactor = ({ task }: Scene): boolean =>
  (task.wishes.method ?? 'factoring') === 'factoring';

export const standardForm: Rule = {
  gist: 'bring every term to one side',
  routine: true,
  hint: 'Start by bringing every term to the same side, with the highest power first.',
  apply: onEquations((line, unknown) => {
    const terms = polynomialIn(line, unknown);
    if (!terms) return null;
    const x = letter(unknown);
    if (degreeOf(terms, x) < 2) {
      const high = termsOf(line.args[1]).filter((each) => degreeOf([each], x) > 1);
      return {
        ...takeAway(line, high, say`since it appears on both`),
        hint: 'The same power appears on both sides. Take it away from both.',
      };
    }
    const sign = terms[0]?.coefficient.s ?? 1n;
    if (!is(line.args[1], 0)) {
      return {
        say: say`Bring every term to one side, changing its sign as it crosses, so that the other side is ${0}.`,
        to: equation(fromTerms(terms.map((each) => scaled(each, sign))), num(0)),
      };
    }
    const common = commonFactorOf(terms).coefficient.mul(sign);
    if (common.equals(1)) return null;
    const [verb, by] = common.n === 1n ? ['Multiply', common.inverse()] : ['Divide', common];
    return {
      say: say`${verb} both sides by ${by}, to make the coefficients easier to work with.`,
      gist: say`${verb.toLowerCase()} by ${by}`,
      hint: 'Make the coefficients simpler first, by multiplying or dividing both sides by the same number.',
      to: equation(fromTerms(terms.map((each) => scaled(each, common.inverse()))), num(0)),
    };
  }),
};

/** A factoring rule, for the left side of an equation that has 0 on the right. */
export function factoringTheLeft(rule: Rule): Rule {
  return {
    ...rule,
    apply(node, scene) {
      const { parent, task } = scene;
      if (!parent)
        return node.op === 'relation' &&
          node.sign === '=' &&
          is(node.args[1], 0) &&
          mayFactor(scene)
          ? null
          : 'leave';
      const terms = isSum(node) && polynomialOf(node);
      const isWorthIt =
        terms && degreeOf(terms, letter(task.unknowns[0] ?? '')) > 1 && !isIrreducible(node);
      return (isWorthIt && rule.apply(node, scene)) || 'leave';
    },
  };
}

export const zeroProduct: Rule = {
  gist: 'set each factor to zero',
  hint: 'A product can only vanish when a factor of it does.',
  apply: onEquations(({ args: [left, right] }, unknown, scene) => {
    const { powers, coefficient } = termOf(is(left, 0) ? right : left);
    const isProduct =
      powers.length > 1 || powers.some(({ base, exponent }) => isSum(base) && exponent.gt(1));
    const isPlain = powers.every(
      ({ base, exponent }) => mentions(base, unknown) && exponent.gt(0) && !!polynomialOf(base),
    );
    if (
      !(is(left, 0) || is(right, 0)) ||
      !isProduct ||
      !isPlain ||
      coefficient.equals(0) ||
      !mayFactor(scene)
    )
      return null;
    return {
      say:
        powers.length > 1
          ? say`A product is ${0} only when one of its factors is ${0}.`
          : say`A power is ${0} only when its base is ${0}.`,
      to: or(...powers.map(({ base }) => equation(base, num(0)))),
      method: 'factoring',
    };
  }),
};

export const quadraticFormula: Rule = {
  gist: 'use the quadratic formula',
  hint: 'Use the quadratic formula. Start by reading off the coefficients, with their signs.',
  apply: onEquations((line, unknown, { task, settle }) => {
    const coefficients = is(line.args[1], 0) && coefficientsIn(line, unknown);
    if (!coefficients) return null;
    const [a, b, c] = coefficients;
    const discriminant = b.mul(b).sub(a.mul(c).mul(4));
    const [A, B, C] = [bracketed(num(a)), bracketed(num(b)), bracketed(num(c))];
    const solution = (spread: Expr): Expr =>
      equation(
        letter(unknown),
        frac(add(...(b.equals(0) ? [] : [num(b.neg())]), plusMinus(spread)), num(a.mul(2))),
      );
    const hasNone = discriminant.lt(0) && !task.complex;
    const count = discriminant.gt(0)
      ? 'It is positive, so there are two real solutions.'
      : discriminant.equals(0)
        ? 'It is zero, so there is exactly one solution.'
        : `It is negative, so there is no real solution.${task.complex ? ' There are two complex ones.' : ''}`;
    const moves: Move[] = [
      {
        say: say`Compare with ${formula`a${letter(unknown)}^2+b${letter(unknown)}+c=0`}: here ${formula`a=${a}`}, ${formula`b=${b}`} and ${formula`c=${c}`}.`,
        to: line,
        quiet: true,
      },
      {
        say: say`Work out the discriminant, ${formula`b^2-4ac`}. ${count}`,
        aside: [equation(minus(pow(B, num(2)), mul(num(4), A, C)), num(discriminant))],
        to: hasNone ? verdict('no solution') : line,
        quiet: true,
        method: 'the quadratic formula',
      },
    ];
    if (hasNone) return moves;
    const [spread, simpler] = [root(num(discriminant)), settle(root(num(discriminant)))];
    moves.push({
      say: say`Put the values into the quadratic formula.${formulaBelow`${letter(unknown)}=\frac{-b\pm\sqrt{b^2-4ac}}{2a}`}`,
      via: [equation(letter(unknown), frac(add(neg(B), plusMinus(spread)), mul(num(2), A)))],
      to: solution(spread),
    });
    if (discriminant.equals(0)) {
      return [
        ...moves,
        {
          say: say`The root is ${0}, so both signs give the same value.`,
          to: equation(letter(unknown), num(b.neg().div(a.mul(2)))),
        },
      ];
    }
    if (alike(spread, simpler)) return moves;
    return [
      ...moves,
      {
        say: discriminant.lt(0)
          ? say`Simplify the root, with ${formula`i=\sqrt{-1}`}.`
          : say`Simplify the root.`,
        to: solution(simpler),
      },
    ];
  }),
};

export const completeTheSquare: Rule = {
  gist: 'complete the square',
  hint: 'Halve the coefficient of the middle term and square it. Adding that to both sides makes a perfect square.',
  apply: onEquations((line, unknown, { task }) => {
    const coefficients =
      task.wishes.method === 'completing the square' && coefficientsIn(line, unknown);
    if (!coefficients || coefficients[1].equals(0)) return null;
    const [a, b, c] = coefficients;
    const x = termOf(letter(unknown));
    const arranged = (by: Fraction | number): Relation =>
      equation(
        fromTerms([scaled(toPower(x, 2), a.div(by)), scaled(x, b.div(by))]),
        num(c.neg().div(by)),
      );
    const half = b.div(a).div(2);
    const square = half.mul(half);
    const arrange: Move = {
      say: say`Bring the terms with ${letter(unknown)} to the left, and the plain number to the right.`,
      hint: 'Get the terms with the unknown on the left and the plain number on the right. Then ask what would make the left a perfect square.',
      to: arranged(1),
    };
    const divide: Move = {
      say: say`Divide both sides by ${a}, so that the square has the coefficient ${1}.`,
      hint: 'Before you complete the square, divide by the leading coefficient.',
      to: arranged(a),
    };
    return [
      ...(alike(line, arrange.to) ? [] : [arrange]),
      ...(a.equals(1) ? [] : [divide]),
      {
        say: say`Half of ${b.div(a)} is ${half}, and its square is ${square}. Add that to both sides, to complete the square.`,
        to: mapArgs(arranged(a), (side) => add(side, num(square))),
      },
      {
        say: say`The left side is now a perfect square.`,
        to: equation(pow(fromTerms([x, term(half)]), num(2)), num(square.sub(c.div(a)))),
        method: 'completing the square',
      },
    ];
  }),
};
