import { has, is, isSum, splitSign, type Expr } from '../math/expr';
import { tex } from '../math/tex';

const KINDS =
  'algebraic|numerical|arithmetic|variable|rational|radical|complex|compound|fractional|imaginary|exponential|logarithmic|linear|cubic|mixed|improper|signed|whole|special|perfect|pair of|two';
const THINGS =
  'expression|fraction|(?:poly|mo|bi|tri)nomial|quadratic|radical|(?:square |cube )?root|absolute value|number|decimal|percent|integer|logarithm|log|sum|difference(?! quotient)|product|quotient|power|square|cube|(?<=pair of )conjugate|(?<!write )term|bracket|problem|question|calculation';

/** Words that only say what kind of expression follows. */
export const NOUNS = `(?:(?:(?:${KINDS}) )*(?:${THINGS}) (?:or )?){0,3}`;

const VERB = [
  // "Find the whole number" or "identify the terms" would ask for a part of the expression.
  `find(?! (?:(?:${KINDS}) )*(?:number|integer|fraction|decimal|percent|term|bracket|\\w+nomial|quadratic|radical) )`,
  'simplify|evaluate|solve|reduce|condense|write|round|add|subtract|multiply|divide',
  'expand|expanded|simplified|distribute|foil|combine|^square|^cube',
  '(?:by )?(?:combine (?:like|similar) (?:term|radical)|(?:expand|remove) bracket)|without bracket',
  '(?:by )?rationalize(?: denominator(?: of| in)?)?',
  '(?:perform|do|carry out)(?: (?:operation|addition|subtraction|multiplication|division|calculation|or))+',
  '(?:find|evaluate) (?:(?:absolute )?value|sum|difference|product|quotient|answer) (?:of|to)',
  'find quotient and remainder|(?<=(?:multiply|expand) <E> )out',
  '(?:find |write )?(?:simplest|simplified|expanded) form of|in expanded form',
  '(?<=divide polynomial )by (?:mo|bi)nomial',
].join('|');

/** The ways of saying "work this out", any number of them in a row. */
export const ORDERS = `(?:(?:and |or |(?<=[a-z] )to (?=simplify|find))?(?:${VERB}) ${NOUNS})*`;

const isPowerOfSum = (exponent: number) => (math: Expr) =>
  math.op === 'pow' && isSum(math.args[0]) && is(math.args[1], exponent);

const OPERATIONS: [RegExp, (math: Expr) => boolean][] = [
  [/multipl|divi|product|quotient/, (math) => has(math, 'mul', 'div', 'frac', 'pow')],
  [/add|subtract|sum|difference/, (math) => has(math, 'add')],
  [/expand/, (math) => has(math, 'add')],
  [/root/, (math) => has(math, 'root')],
  [/find (?:\w+ )?root/, (math) => splitSign(math).size.op === 'root'],
  [/find log/, (math) => math.op === 'log'],
  [/absolute/, (math) => has(math, 'abs')],
  [/(?:find|evaluate) absolute value (?!expression)/, (math) => math.op === 'abs'],
  [/decimal/, (math) => tex(math).includes('.')],
  [/mixed/, (math) => has(math, 'mixed')],
  [/fraction/, (math) => has(math, 'frac')],
  [/log/, (math) => has(math, 'log')],
  [/percent/, (math) => has(math, 'percent')],
  [/square (?!root)/, isPowerOfSum(2)],
  [/cube (?!root)/, isPowerOfSum(3)],
];

/** An operation that the words name and the math lacks is still to be done: "square root: 4/9". */
export function describes(orders: string, math: Expr): boolean {
  const named = orders.replace(
    /(?:(?:add|subtract|sum|difference|multipl|divi|product|quotient)\w* (?:or )?){2,}/g,
    (list) => (list.includes(' or ') ? '' : list),
  );
  return OPERATIONS.every(([name, isWritten]) => !name.test(named) || isWritten(math));
}
