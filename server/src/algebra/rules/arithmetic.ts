import type Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  add,
  bare,
  bracketed,
  contains,
  div,
  equation,
  every,
  factorsOf,
  integerOf,
  is,
  mul,
  neg,
  num,
  replace,
  splitSign,
  valueOf,
  verdict,
  type Expr,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { plainValueOf } from '../math/ratios';
import { decimalTex } from '../math/tex';
import { formula, say, type Text } from '../math/text';
import type { Move, Rule } from '../rule';

/** A power with more digits than this stays a power. */
const MOST_DIGITS = 24;
const ORDER =
  'Follow the order of operations: brackets, then powers, then multiplying and dividing, and last adding and subtracting. Which part comes first here?';
const GROUPED = 'work out the grouped parts';

const total = (values: Fraction[]): Fraction => values.reduce((sum, value) => sum.add(value));
const product = (values: Fraction[]): Fraction => values.reduce((all, value) => all.mul(value));
const hasDecimals = (values: Fraction[]): boolean => values.some(({ d }) => d > 1n);

export const divisionByZero: Rule = {
  gist: 'look at the divisor',
  hint: 'Look at what you are dividing by. Could any number, multiplied by it, undo the division?',
  apply(line, { parent }) {
    const dividesByZero = (node: Expr): boolean =>
      (node.op === 'frac' || node.op === 'div') && is(node.args[1], 0);
    if (parent || !contains(line, dividesByZero)) return null;
    return {
      say: say`This divides by ${0}. Any number times ${0} is ${0}, so such a division has no definite result.`,
      to: verdict('undefined'),
      effect: 'starts afresh',
      last: true,
    };
  },
};

export const doubleSigns: Rule = {
  gist: 'tidy the signs',
  hint: 'A pair of signs stands side by side. Which single sign does the same job?',
  apply(node) {
    const undone = (each: Expr): Expr | null =>
      each.op === 'neg' && each.args[0].op === 'neg' ? each.args[0].args[0] : null;
    const opposite = undone(node);
    if (opposite) return { say: say`The opposite of a negative is positive.`, to: opposite };
    if (node.op !== 'add') return null;
    const later = node.args.slice(1);
    const to = add(
      ...node.args.map((each) => undone(each) ?? (each.op === 'neg' ? bare(each) : each)),
    );
    if (later.some(undone)) return { say: say`Subtracting a negative is the same as adding.`, to };
    if (!later.some((each) => each.op === 'neg' && each.bracketed)) return null;
    return { say: say`Adding a negative is the same as subtracting.`, to };
  },
};

const GROUPS: Partial<Record<Expr['op'], string>> = {
  frac: 'A fraction bar works like brackets, so do the sums above and below it first.',
  root: 'Work out what is under the root.',
  abs: 'Work out what is between the bars.',
};

export const addNumbers: Rule = {
  gist: 'add and subtract',
  itemised: true,
  apply(node, { task, parent }) {
    const values =
      node.op === 'add' && every(node.args.map((arg) => plainValueOf(arg, task.notation)));
    if (!values) return null;
    const to = num(total(values));
    if (!parent) return { to, ...howToAdd(values) };
    if (parent.op === 'relation' || parent.op === 'between') {
      return {
        say: say`Work out the numbers.`,
        to,
        gist: 'add up',
        hint: 'Work out the plain numbers first.',
      };
    }
    if (parent.op === 'pow' && parent.args[1] === node) {
      return { say: say`Work out the exponent.`, to, gist: 'work out the exponent', hint: ORDER };
    }
    const sentence = GROUPS[parent.op] ?? 'Work out what is inside the brackets.';
    return { say: say`${sentence}`, to, gist: GROUPED, hint: ORDER };
  },
};

function howToAdd(values: Fraction[]): Omit<Move, 'to'> {
  const [a, b, ...rest] = values;
  const hint = 'Picture a number line: adding moves you to the right, and subtracting to the left.';
  if (!a || !b || rest.length) {
    const running = (done: number): Expr =>
      add(...[total(values.slice(0, done)), ...values.slice(done)].map(num));
    const via = rest.length <= 3 ? rest.map((_, at) => running(at + 2)) : [];
    return { say: say`Add and subtract from left to right.`, via, hint };
  }
  if (a.lt(0) && b.lt(0)) {
    return {
      say: say`Both numbers are negative, so add their sizes and keep the minus sign.`,
      gist: 'add the sizes',
      hint,
    };
  }
  if (a.lt(0) || a.add(b).lt(0)) {
    const [small, large] = a.abs().lt(b.abs()) ? [a, b] : [b, a];
    const sentence = a.add(b).equals(0)
      ? say`The two numbers are opposites, so they cancel.`
      : say`The signs differ, so subtract the sizes, ${formula`${large.abs()}-${small.abs()}`}, and keep the sign of ${large}, which is further from zero.`;
    return { say: sentence, gist: 'subtract the sizes', hint };
  }
  const verb = b.lt(0) ? 'subtract' : 'add';
  if (!hasDecimals(values))
    return {
      say: b.lt(0) ? say`Subtract ${b.abs()} from ${a}.` : say`Add ${a} and ${b}.`,
      gist: verb,
      hint,
    };
  return {
    say: say`Line up the decimal points, and ${verb} place by place.`,
    gist: `${verb} place by place`,
    hint: 'Write the numbers under each other, with their decimal points lined up.',
  };
}

function signRule(verb: string | Text, values: Fraction[]): Text {
  const negatives = values.filter((value) => value.lt(0)).length;
  if (!negatives || values.some((value) => value.equals(0))) return say`${verb}.`;
  const result = negatives % 2 ? 'negative' : 'positive';
  if (values.length > 2) {
    return say`${verb}. With an ${negatives % 2 ? 'odd' : 'even'} number of minus signs, the result is ${result}.`;
  }
  return say`${verb}. The signs ${negatives % 2 ? 'differ' : 'are the same'}, so the result is ${result}.`;
}

const SIGN_FIRST =
  'Settle the sign of the result first, and then work with the sizes of the numbers.';

export const multiplyNumbers: Rule = {
  gist: 'multiply',
  itemised: true,
  apply(node, { task, parent }) {
    const { negative, size } = splitSign(node);
    const sizes =
      size.op === 'mul' && every(factorsOf(size).map((arg) => plainValueOf(arg, task.notation)));
    if (!sizes) return null;
    // In 10 - 2·3 the minus is a subtraction that waits its turn.
    const subtracted = parent?.op === 'add' && parent.args[0] !== node;
    if (negative && subtracted && sizes.every((value) => value.gte(0))) return null;
    const values = sizes.map((value, at) => (negative && at === 0 ? value.neg() : value));
    const to = num(product(values));
    if (!parent && hasDecimals(values)) {
      const placesOf = (value: Fraction): number =>
        decimalTex(value.abs()).split('.')[1]?.length ?? 0;
      const wholes = values.map((value) => value.abs().mul(10n ** BigInt(placesOf(value))));
      const places = values.reduce((count, value) => count + placesOf(value), 0);
      return {
        say: signRule(
          `Multiply as if the numbers were whole, then count off ${places} decimal place${places > 1 ? 's' : ''}, as many as the factors have together`,
          values,
        ),
        aside: [equation(mul(...wholes.map(num)), num(product(wholes)))],
        gist: 'multiply as whole numbers and count the decimal places',
        hint: 'Leave out the decimal points and multiply. Then count how many decimal places the factors have together.',
        to,
      };
    }
    return { say: signRule('Multiply', values), to, hint: parent ? ORDER : SIGN_FIRST };
  },
};

export const divideNumbers: Rule = {
  gist: 'divide',
  itemised: true,
  apply(node, { task, parent }) {
    if (node.op !== 'div' && node.op !== 'frac') return null;
    const [top, bottom] = node.args.map((arg) => plainValueOf(arg, task.notation));
    if (!top || !bottom || bottom.equals(0)) return null;
    const to = num(top.div(bottom));
    if (!plainValueOf(to, task.notation)) return null;
    if (bottom.d === 1n)
      return {
        say: signRule(parent ? 'Divide' : say`Divide ${top} by ${bottom}`, [top, bottom]),
        to,
        hint: parent
          ? ORDER
          : 'Division undoes multiplication: what must the divisor be multiplied by?',
      };
    let shift = 10n;
    while (shift % bottom.d) shift *= 10n;
    return {
      say: say`Multiply both numbers by ${shift}, so that the divisor is whole, and divide.`,
      hint: 'Move the decimal point the same number of places in both numbers, until the divisor is whole.',
      via: [div(num(top.mul(shift)), num(bottom.mul(shift)))],
      to,
    };
  },
};

/** The same rule for the terms in a bracket, which is finished before anything outside it. */
export function withinBrackets(rule: Rule): Rule {
  return {
    ...rule,
    apply(node, scene) {
      if (node.op !== 'add' || !node.bracketed) return null;
      for (const { size } of node.args.map(splitSign)) {
        const move = rule.apply(size, { ...scene, parent: node });
        if (!move || move === 'leave' || Array.isArray(move)) continue;
        return {
          say: say`Inside the brackets, ${rule.gist} first: ${equation(bare(size), move.to)}.`,
          gist: GROUPED,
          hint: ORDER,
          to: replace(node, (part) => (part === size ? move.to : null)),
        };
      }
      return null;
    },
    itemised: false,
  };
}

function isWorkable(base: Fraction, exponent: number): boolean {
  return Math.abs(exponent) * Math.log10(Number(base.n > base.d ? base.n : base.d)) <= MOST_DIGITS;
}

export const powerOfNumber: Rule = {
  gist: 'work out the powers',
  itemised: true,
  apply(node, { parent }) {
    if (node.op !== 'pow') return null;
    const [base, exponent] = [valueOf(node.args[0]), integerOf(node.args[1])];
    if (!base || exponent === null) return null;
    if (base.equals(0) && exponent <= 0) decline('zero to a power that is not positive');
    if (exponent < 1 || !Number.isSafeInteger(exponent) || !isWorkable(base, exponent)) return null;
    const to = num(base.pow(exponent));
    if (parent?.op === 'neg' && base.gt(0) && exponent % 2 === 0) {
      return {
        say: say`Work out the power. A minus sign in front of it is not part of its base.`,
        hint: 'Powers come before minus signs. What exactly is the base here?',
        to,
      };
    }
    if (parent) return { say: say`Work out the power.`, to, hint: ORDER };
    const factor = base.lt(0) ? bracketed(num(base)) : num(base);
    return {
      say: say`The exponent says how many times ${base} is used as a factor.`,
      hint: 'A power is repeated multiplication. Write out its factors.',
      via: exponent <= 6 ? [mul(...Array.from({ length: exponent }, () => factor))] : [],
      to,
    };
  },
};

export const absoluteValue: Rule = {
  gist: 'take the absolute value',
  hint: 'The bars ask how far a number is from the origin of the number line.',
  itemised: true,
  apply(node) {
    if (node.op !== 'abs') return null;
    const [inside] = node.args;
    const size = sizeOf(inside);
    if (size === null) return null;
    const opposite = inside.op === 'neg' ? inside.args[0] : neg(inside);
    return {
      say: say`An absolute value is a distance from zero, so it is never negative.`,
      to: size < 0 ? opposite : inside,
    };
  },
};

/** The same rule, for where nothing is left to do between the bars. */
export const absoluteValueOfNumber: Rule = {
  ...absoluteValue,
  apply: (node, scene) =>
    node.op === 'abs' && valueOf(node.args[0]) ? absoluteValue.apply(node, scene) : null,
};
