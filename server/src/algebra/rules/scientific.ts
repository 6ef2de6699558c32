import Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  add,
  bare,
  bracketed,
  every,
  frac,
  integerOf,
  is,
  isNumber,
  mul,
  neg,
  nodesOf,
  num,
  over,
  pow,
  signed,
  splitSign,
  valueOf,
  type Expr,
} from '../math/expr';
import { productOf } from '../math/ratios';
import { ONE } from '../math/terms';
import { terminates } from '../math/tex';
import { say, type Text } from '../math/text';
import type { Move, Rule } from '../rule';
import { decimal } from './decimals';

const MOST_PLACES_MOVED = 24;

interface Scientific {
  front: Fraction;
  exponent: number;
}

const tenTo = (exponent: number): Expr => pow(num(10), num(exponent));
const written = ({ front, exponent }: Scientific): Expr =>
  signed(front.lt(0), mul(decimal(front.abs()), tenTo(exponent)));

function exponentOfTen(expr: Expr): number | null {
  return expr.op === 'pow' && is(expr.args[0], 10) ? integerOf(expr.args[1]) : null;
}

/** A number times a power of ten. */
export function scientificOf(expr: Expr): Scientific | null {
  const { negative, size } = splitSign(expr);
  const [first, second, ...rest] = size.op === 'mul' ? size.args : [];
  const [front, exponent] = [first && valueOf(first), second && exponentOfTen(second)];
  if (!front || typeof exponent !== 'number' || rest.length) return null;
  return { front: negative ? front.neg() : front, exponent };
}

export function isScientific(expr: Expr): boolean {
  const size = scientificOf(expr)?.front.abs();
  return !!size && size.gte(1) && size.lt(10);
}

function moving(places: number): Text {
  const count = Math.abs(places);
  return say`${count} place${count === 1 ? '' : 's'} to the ${places < 0 ? 'left' : 'right'}`;
}

/** A product, quotient or power as its plain numbers and its powers of ten. */
function parted(expr: Expr): { numbers: Expr; tens: Expr; exponent: number } | null {
  const exponent = exponentOfTen(expr);
  if (exponent !== null) return { numbers: num(1), tens: bare(expr), exponent };
  if (isNumber(expr)) return { numbers: bare(expr), tens: num(1), exponent: 0 };
  const parts = every(expr.args.map(parted)) ?? [];
  const [a, b] = parts;
  if (a && expr.op === 'neg') return { ...a, numbers: neg(a.numbers) };
  if (!a || !b) return null;
  if (expr.op === 'frac' || expr.op === 'div') {
    return {
      numbers: frac(a.numbers, b.numbers),
      tens: over(a.tens, b.tens),
      exponent: a.exponent - b.exponent,
    };
  }
  const power = expr.op === 'pow' && integerOf(expr.args[1]);
  if (power)
    return {
      numbers: pow(a.numbers, num(power)),
      tens: pow(a.tens, num(power)),
      exponent: a.exponent * power,
    };
  if (expr.op !== 'mul') return null;
  return {
    numbers: productOf(...parts.map(({ numbers }) => numbers)),
    tens: productOf(...parts.map(({ tens }) => tens)),
    exponent: parts.reduce((sum, part) => sum + part.exponent, 0),
  };
}

export const multiplyScientific: Rule = {
  gist: 'work out the numbers and the powers of ten apart',
  hint: 'Deal with the numbers in front and the powers of ten separately.',
  apply(node, { task, settle }) {
    if (task.wishes.form !== 'scientific' || scientificOf(node) || exponentOfTen(node) !== null)
      return null;
    const parts = nodesOf(node).some((each) => exponentOfTen(each) !== null) && parted(node);
    const front = parts && valueOf(settle(parts.numbers));
    if (!parts || !front) return null;
    if (!terminates(front)) decline('a quotient that would have to be rounded');
    const how = { pow: 'multiply', frac: 'subtract' }[parts.tens.op as string] ?? 'add';
    return [
      {
        say: say`Group the numbers together, and the powers of ten together.`,
        to: mul(bracketed(parts.numbers), bracketed(parts.tens)),
      },
      {
        say: say`Work out the numbers. For the powers of ten, ${how} the exponents.`,
        to: written({ front, exponent: parts.exponent }),
      },
    ];
  },
};

export const addScientific: Rule = {
  gist: 'add the numbers in front',
  hint: 'The numbers in front can only be combined when the powers of ten are the same.',
  apply(node, { task }) {
    const parts =
      task.wishes.form === 'scientific' && node.op === 'add' && every(node.args.map(scientificOf));
    if (!parts) return null;
    const exponent = Math.max(...parts.map((part) => part.exponent));
    const fronts = parts.map((part) => shifted(part.front, part.exponent - exponent));
    const combine: Move = {
      say: say`The powers of ten are the same, so combine the numbers in front.`,
      via: [mul(add(...fronts.map(decimal)), tenTo(exponent))],
      to: written({ front: fronts.reduce((a, b) => a.add(b)), exponent }),
    };
    if (parts.every((part) => part.exponent === exponent)) return combine;
    const to = add(...fronts.map((front) => written({ front, exponent })));
    return [
      {
        say: say`Write every number with the same power of ten, ${tenTo(exponent)}.`,
        gist: 'match the powers of ten',
        to,
      },
      combine,
    ];
  },
};

function shifted(value: Fraction, places: number): Fraction {
  if (Math.abs(places) > MOST_PLACES_MOVED) decline('too many zeros to write out');
  return value.mul(new Fraction(10).pow(places));
}

export const asScientific: Rule = {
  gist: 'move the decimal point',
  hint: 'Move the decimal point until a single non-zero digit stands before it, and count the places.',
  apply(line, { task, parent }) {
    if (task.wishes.form !== 'scientific' || parent) return null;
    const alone = exponentOfTen(line);
    const { front, exponent } = scientificOf(line) ?? {
      front: alone === null ? valueOf(line) : ONE,
      exponent: alone ?? 0,
    };
    if (!front || front.equals(0) || !terminates(front)) return null;
    let places = 0;
    while (shifted(front, places).abs().gte(10)) places--;
    while (shifted(front, places).abs().lt(1)) places++;
    return {
      say: places
        ? say`The number in front must be at least ${1} and less than ${10}. Move the decimal point ${moving(places)}, and make up for that by multiplying by ${tenTo(-places)}.`
        : say`The number in front is already at least ${1} and less than ${10}, so the decimal point stays.`,
      to: written({ front: shifted(front, places), exponent: exponent - places }),
    };
  },
};

export const fromScientific: Rule = {
  gist: 'move the decimal point',
  hint: 'The exponent tells you how far the decimal point moves, and its sign tells you which way.',
  apply(line, { task, parent }) {
    const number = !parent && task.notation === 'decimals' && scientificOf(line);
    if (!number || !number.exponent || !terminates(number.front)) return null;
    return {
      say: say`Multiplying by ${tenTo(number.exponent)} moves the decimal point ${moving(number.exponent)}. Fill any empty places with zeros.`,
      to: num(shifted(number.front, number.exponent)),
    };
  },
};
