import {
  add,
  bare,
  bracketed,
  div,
  equation,
  every,
  has,
  is,
  isEquation,
  isNumber,
  letter,
  lettersIn,
  minus,
  mul,
  num,
  pow,
  root,
  type Expr,
} from '../math/expr';
import { formula, listed, say } from '../math/text';
import { tidy } from '../math/tidy';
import { FIND, GIVEN, RELATIONS, THE, wording, type Match, type Request } from './wording';

const KIND =
  '(?:algebraic|numerical|rational|radical|complex|exponential|polynomial|quadratic|mixed|indicated|improper) ';
const THING = `${THE}(?:(?:${KIND})*(?:expressions?|fractions?|polynomials?|binomials?|trinomials?|monomials?|quadratics?|radicals?|surds?|square roots?|numbers?|decimals?|integers?|logarithms?|products?|quotients?|powers?) )?(?:below )?`;
const FULLY = '(?:(?:fully|completely) )?';
const VERB = [
  'simplify|evaluate|calculate|compute|work out|solve|find|determine|what is|how much is|reduce|condense',
  'add|subtract|multiply|divide|expand|multiply out|distribute|foil|combine|write|express|rewrite|convert|change|round',
  '(?:combine|collect|by combining|by collecting) (?:the )?like terms',
  '(?:expand|remove|multiply out) (?:the )?(?:brackets|parentheses)',
  'rationali[sz](?:e|ing)(?: (?:the|each) denominators?(?: of| in)?)?',
  '(?:use|using) the distributive (?:property|law)(?: to)?|(?:use|using) the order of operations(?: to)?',
  '(?:perform|do) the (?:indicated )?operations?',
  `(?:${FIND}|evaluate )(?:the |each )?(?:exact )?(?:value|sum|difference|product|quotient|result)(?: of)?`,
].join('|');
const ORDERS = `(?:(?:and |or |then )*${FULLY}(?:${VERB}) ${FULLY}${THING})*`;
const FACTOR = `${FULLY}factor(?:i[sz]e)? ${FULLY}(?<common>(?:out )?the (?:gcf|hcf|(?:greatest |highest )?common factor) (?:from |of |in )?)?${THING}${FULLY}(?:by grouping )?`;
const VALUES = '(?:(?:using|for|with) the (?:given )?values? (?:given )?)?';

function simplifying(written: Expr, orders = ''): Request | null {
  const start = bare(written);
  if (orders.includes('expand') && has(start, 'log')) return null;
  const divides =
    /divide|quotient/.test(orders) || (start.op === 'div' && !orders.includes('simplify'));
  const verb = !has(start, 'letter', 'root') ? 'Work out' : divides ? 'Divide' : 'Simplify';
  return { goal: divides ? 'divide' : 'simplify', start, reading: say`${verb} ${start}` };
}

function factoring({ one, words, wishes }: Match): Request | null {
  const start = bare(one('math'));
  if (!has(start, 'letter')) return null;
  const commonFactorOnly = !!words.common;
  const reading = commonFactorOnly
    ? say`Take the greatest common factor out of ${start}`
    : say`Factor ${start}`;
  return { goal: 'factor', start, reading, wishes: { ...wishes, commonFactorOnly } };
}

/** `x = 3, y = -2` as values for letters, each given once. */
export function valuesIn(relations: Expr[]): Map<string, Expr> | null {
  const pairs = every(
    relations.map((each) => {
      const [name, value] = isEquation(each) ? each.args : [];
      return name?.op === 'letter' && value && !has(value, 'letter')
        ? ([name.name, tidy(value)] as const)
        : null;
    }),
  );
  const values = new Map(pairs);
  return values.size === relations.length ? values : null;
}

export const whenText = (given: ReadonlyMap<string, Expr>): ReturnType<typeof say> =>
  say` when ${listed([...given].map(([name, value]) => equation(letter(name), value)))}`;

function substituting({ one, all }: Match): Request | null {
  const [start, given] = [bare(one('math')), valuesIn(all('values'))];
  const letters = lettersIn(start);
  if (!given || !letters.length || !letters.every((name) => given.has(name))) return null;
  return { goal: 'simplify', start, given, reading: say`Evaluate ${start}${whenText(given)}` };
}

function applying({ one, outline: { fn } }: Match): Request | null {
  const [start, value] = [one('rule'), tidy(one('value'))];
  if (
    !fn ||
    has(value, 'letter') ||
    has(start, 'relation') ||
    lettersIn(start).join() !== fn.letter
  )
    return null;
  const reading = say`Find ${formula`${fn.name}\left(${value}\right)`} for ${formula`${fn.name}(${fn.letter})=${start}`}`;
  return { goal: 'simplify', start, given: new Map([[fn.letter, value]]), reading };
}

/** An operation that is put in words, such as "subtract a from b". */
function inWords(
  source: string,
  build: (a: Expr, b: Expr) => Expr | null,
): ReturnType<typeof wording> {
  return wording(
    `(?:${FIND}|evaluate )?${source.replace(/\b([ab]) /g, '(?<$1><E>) ')}(?:and simplify )?`,
    ({ all }) => {
      const [a, b = a] = [...all('a'), ...all('b')].map((each) =>
        each.op === 'add' || each.op === 'neg' ? bracketed(each) : each,
      );
      const start = a && b && build(a, b);
      return start ? simplifying(start) : null;
    },
  );
}

const isPercent = (expr: Expr): boolean => expr.op === 'percent';
const isShare = (expr: Expr): boolean =>
  isPercent(expr) || (expr.op === 'frac' && expr.args.every(isNumber));

function percentOf(
  source: string,
  build: (a: Expr, b: Expr) => Partial<Request> | null,
): ReturnType<typeof wording> {
  return wording(source.replace(/\b([ab]) /g, '(?<$1><E>) '), ({ one, wishes }) => {
    const [a, b] = [one('a'), one('b')];
    const { start, reading, wishes: own } = (!has(add(a, b), 'letter') && build(a, b)) || {};
    return start && reading
      ? { goal: 'simplify', start, reading, wishes: { ...wishes, ...own } }
      : null;
  });
}

const whatPercent = (a: Expr, b: Expr): Partial<Request> | null =>
  isNumber(a) && isNumber(b)
    ? { start: div(a, b), reading: say`Write ${a} out of ${b}`, wishes: { form: 'percent' } }
    : null;
const ofWhat = (a: Expr, b: Expr): Partial<Request> | null =>
  isNumber(a) && isPercent(b)
    ? { start: div(a, b), reading: say`${a} is ${b} of which number? That is ${div(a, b)}` }
    : null;

export const EXPRESSION_WORDINGS = [
  wording(`(?<before>${ORDERS})(?<math><E> )(?<after>${ORDERS})${FULLY}`, ({ one, words }) =>
    simplifying(one('math'), `${words.before}${words.after}`),
  ),
  wording(`${FACTOR}(?<math><E> )${FULLY}(?:by grouping )?`, factoring),
  wording(`(?<math><E> )${FACTOR}`, factoring),
  wording(`${FIND}(?:the |each )square (?<math><E> )`, ({ one }) => {
    const start = one('math');
    return start.op === 'pow' && is(start.args[1], 2) ? simplifying(start) : null;
  }),
  wording(
    `${ORDERS}${VALUES}(?<math><E> )${VALUES}(?:${GIVEN})?(?<values>${RELATIONS})`,
    substituting,
  ),
  wording(`(?:${GIVEN})?(?<values>${RELATIONS})(?=[a-z])${ORDERS}(?<math><E> )`, substituting),
  wording(`(?:${GIVEN})?(?:the function )?(?<rule><F> )${ORDERS}(?<value><V> )`, applying),
  inWords('(?:add|the sum of) a (?:and|to) b ', add),
  inWords('subtract b from a ', minus),
  inWords('(?:multiply|the product of) a (?:and|by) b ', mul),
  inWords('(?:divide|the quotient of) a (?:and|by) b ', div),
  inWords('a divided by b ', div),
  inWords('a times b ', mul),
  inWords('(?:the )?square root of a ', (a) => (isNumber(a) ? root(bare(a)) : null)),
  inWords('(?:the )?cube root of a ', (a) => (isNumber(a) ? root(bare(a), 3) : null)),
  inWords('the square of a ', (a) => pow(a, num(2))),
  percentOf(`(?:${FIND}|evaluate )?a of b `, (a, b) =>
    isShare(a) && !has(b, 'add')
      ? { start: mul(a, b), reading: say`Find ${a} of ${b}, which is ${mul(a, b)}` }
      : null,
  ),
  percentOf('a is what (?:percent|percentage|%) of b ', whatPercent),
  percentOf('what (?:percent|percentage|%) of b is a ', whatPercent),
  percentOf('a is b of (?:what|what number|which number) ', ofWhat),
  percentOf('b of (?:what|what number|which number) is a ', ofWhat),
  percentOf('increase a by b ', (a, b) =>
    isNumber(a) && isPercent(b)
      ? {
          start: add(a, mul(b, a)),
          reading: say`Increase ${a} by ${b}, which is ${add(a, mul(b, a))}`,
        }
      : null,
  ),
  percentOf('(?:decrease|reduce) a by b ', (a, b) =>
    isNumber(a) && isPercent(b)
      ? {
          start: minus(a, mul(b, a)),
          reading: say`Decrease ${a} by ${b}, which is ${minus(a, mul(b, a))}`,
        }
      : null,
  ),
];
