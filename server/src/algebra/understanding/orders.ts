import { has, is, isSum, type Expr } from '../math/expr';

/** Words that only say what kind of expression follows. */
export const NOUNS =
  '(?:(?:(?:algebraic|numerical|rational|radical|complex|imaginary|exponential|logarithmic|linear|mixed|improper|special|pair of) )*(?:expression|fraction|(?:poly|mo|bi|tri)nomial|quadratic|radical|(?:square |cube )root|absolute value|number|decimal|percent|integer|logarithm|sum|difference|product|quotient|power|square|cube|(?<=pair of )conjugate|problem) (?:or (?=difference|quotient))?){0,2}';

const VERB = [
  'simplify|evaluate|solve|find|reduce|condense|write|round|add|subtract|multiply|divide',
  'expand|expanded|distribute|foil|combine|square|cube',
  '(?:by )?(?:combine (?:like|similar) term|(?:expand|remove) bracket)|without bracket',
  '(?:by )?rationalize(?: denominator(?: of| in)?)?',
  'in expanded form',
  '(?:perform|do|carry out) (?:operation|addition|subtraction|multiplication|division)',
  '(?:find|evaluate) (?:(?:absolute )?value|sum|difference|product|quotient(?: and remainder)?|answer)(?: of| to)?',
  '(?:find )?(?:simplest|simplified|expanded) form of',
  '(?<=divide polynomial )by (?:mo|bi)nomial',
].join('|');

/** The ways of saying "work this out", any number of them in a row. */
export const ORDERS = `(?:(?:and |or )?(?:${VERB}) ${NOUNS})*`;

const isPowerOfSum = (exponent: number) => (math: Expr) =>
  math.op === 'pow' && isSum(math.args[0]) && is(math.args[1], exponent);

const OPERATIONS: [RegExp, (math: Expr) => boolean][] = [
  [/multipl|divi|product|quotient/, (math) => has(math, 'mul', 'div', 'frac', 'pow')],
  [/add|subtract|sum|difference/, (math) => has(math, 'add')],
  [/expand/, (math) => has(math, 'add')],
  [/root/, (math) => has(math, 'root')],
  [/absolute/, (math) => has(math, 'abs')],
  [/(?:find|evaluate) absolute value (?!expression)/, (math) => math.op === 'abs'],
  [/logarithm/, (math) => has(math, 'log')],
  [/percent/, (math) => has(math, 'percent')],
  [/square (?!root)/, isPowerOfSum(2)],
  [/cube (?!root)/, isPowerOfSum(3)],
];

/** An operation that the words name and the math lacks is still to be done: "square root: 4/9". */
export function describes(orders: string, math: Expr): boolean {
  return OPERATIONS.every(([name, isWritten]) => !name.test(orders) || isWritten(math));
}
