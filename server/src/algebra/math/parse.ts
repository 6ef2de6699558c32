import { LatexSyntax } from '@cortex-js/compute-engine/latex-syntax';
import Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  abs,
  add,
  bracketed,
  constant,
  contains,
  div,
  frac,
  has,
  integerOf,
  letter,
  log,
  mul,
  neg,
  nodesOf,
  num,
  openAddendsOf,
  pow,
  relation,
  root,
  signed,
  splitSign,
  withConstant,
  type Expr,
  type Relation,
  type Sign,
} from './expr';
import { isBelow } from './relations';
import { tex } from './tex';
import { DIVIDED_BY, plainTex } from './tokens';

const syntax = new LatexSyntax();
const HIGHEST_INDEX = 30;
const MOST_PARTS = 140;
const SIGNS: Record<string, Sign> = {
  Equal: '=',
  Less: '<',
  Greater: '>',
  LessEqual: '\\le',
  GreaterEqual: '\\ge',
};

/** Reads an expression, equation or inequality as it is written. Declines any other TeX. */
export function parseTex(source: string): Expr {
  const { text, letters } = plainTex(source);

  function read(json: unknown): Expr {
    if (typeof json === 'number') return numeral(String(json));
    if (typeof json === 'string') {
      const name = letters.get(json) ?? decline(`the symbol ${json}`);
      return name === '\\pi' ? constant(name) : letter(name);
    }
    if (!Array.isArray(json)) {
      return json && typeof json === 'object' && 'num' in json
        ? numeral(String(json.num))
        : decline('TeX that does not parse');
    }
    const [head, ...operands] = json as unknown[];
    return head === 'Multiply' ? leftToRight(operands) : build(String(head), operands.map(read));
  }

  function leftToRight(operands: unknown[]): Expr {
    let factors: Expr[] = [];
    operands.forEach((operand, index) => {
      if (operand === DIVIDED_BY) return;
      const divides = operands[index - 1] === DIVIDED_BY;
      factors = divides ? [div(mul(...factors), read(operand))] : [...factors, read(operand)];
    });
    return product(factors);
  }

  const expr = read(syntax.parse(text));
  if (nodesOf(expr).length > MOST_PARTS) decline('too large');
  return contains(expr, isNatural) ? withConstant(expr, 'e') : expr;
}

/** `e` is a letter like any other, except beside `\ln` or under an exponent that holds a letter. */
function isNatural(node: Expr): boolean {
  if (node.op === 'log') return tex(node.args[1]) === 'e';
  return node.op === 'pow' && tex(node.args[0]) === 'e' && has(node.args[1], 'letter');
}

function numeral(digits: string): Expr {
  if (digits.startsWith('-')) return bracketed(neg(numeral(digits.slice(1))));
  if (!/^\d+(\.\d*(\(\d+\))?)?$/.test(digits)) decline(`the number ${digits}`);
  const value = new Fraction(digits);
  if (value.d === 1n && !digits.includes('(')) return num(value);
  return { op: 'number', value, written: digits.replace(/\((\d+)\)/, '\\overline{$1}'), args: [] };
}

function build(head: string, args: Expr[]): Expr {
  const [first = decline(`an empty ${head}`), second, third] = args;
  if (head === 'Add') return add(...args.flatMap(openAddendsOf));
  if (head === 'InvisibleOperator') return sideBySide(args);
  const sign = SIGNS[head];
  if (sign && second && third && args.length === 3) {
    return between(relation(first, sign, second), sign, third);
  }
  if (third) decline(`a long ${head}`);
  if (!second) return unary(head, first);
  return sign ? relation(first, sign, second) : binary(head, first, second);
}

function unary(head: string, of: Expr): Expr {
  if (head === 'Delimiter') return bracketed(of);
  if (head === 'Negate') return neg(of);
  if (head === 'Sqrt') return root(of);
  if (head === 'Abs') return abs(of);
  if (head === 'Log') return logarithm(of, num(10));
  if (head === 'Lb') return logarithm(of, num(2));
  if (head === 'Ln') return logarithm(of, constant('e'));
  if (head === 'Factorial' && of.op === 'number') return { op: 'percent', args: [of] };
  return decline(head);
}

function binary(head: string, left: Expr, right: Expr): Expr {
  if (head === 'Subtract') return add(...openAddendsOf(left), neg(right));
  if (head === 'Divide') return frac(left, right);
  if (head === 'Power') return pow(left, right);
  if (head === 'Log') return logarithm(left, right);
  const index = integerOf(right) ?? 0;
  if (head === 'Root' && index >= 2 && index <= HIGHEST_INDEX) return root(left, index);
  if (head === 'And' && left.op === 'relation' && right.op === 'relation') {
    return between(left, right.sign, right.args[1]);
  }
  return decline(head);
}

function between(first: Relation, sign: Sign, last: Expr): Expr {
  const signs: [Sign, Sign] = [first.sign, sign];
  if (signs.includes('=') || isBelow(sign) !== isBelow(first.sign)) decline('a chain of relations');
  return { op: 'between', signs, args: [...first.args, last] };
}

function logarithm(of: Expr, base: Expr): Expr {
  const runsOn = of.op === 'mul' && of.args.some((factor) => factor.op === 'log');
  return runsOn ? decline('a logarithm whose end is unclear') : log(of, base);
}

/** The parser hangs a leading minus on the first factor; on the board it belongs to the product. */
function product([first = num(1), ...rest]: Expr[]): Expr {
  if (first.op === 'neg' && !first.bracketed && rest.length) {
    return neg(product([first.args[0], ...rest]));
  }
  return mul(
    ...[first, ...rest].flatMap((each) =>
      each.op === 'mul' && !each.bracketed ? each.args : [each],
    ),
  );
}

/** Factors with no sign between them, where a whole number and a fraction are a mixed number. */
function sideBySide(factors: Expr[]): Expr {
  const isLoose = (each?: Expr): boolean =>
    !!each && !each.bracketed && !splitSign(each).size.args.length;
  if (
    factors.some((each, at) => each.op === 'number' && isLoose(each) && isLoose(factors[at - 1]))
  ) {
    decline('a number straight after a number or a letter');
  }
  const [first, second, ...rest] = factors;
  if (!first || first.bracketed || second?.op !== 'frac' || second.bracketed)
    return product(factors);
  const { negative, size } = splitSign(first);
  const [whole, top, bottom] = [size, ...second.args].map(integerOf);
  if (size.bracketed || !whole || !top || !bottom) return product(factors);
  if (top < 0 || top >= bottom) decline(`${tex(second)} as part of a mixed number`);
  return product([signed(negative, { op: 'mixed', args: [size, second] }), ...rest]);
}
