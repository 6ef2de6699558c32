import {
  add,
  addendsOf,
  bare,
  bracketed,
  contains,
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
  splitSign,
  type Expr,
} from '../math/expr';
import { formula, listed, say, type Text } from '../math/text';
import { tidy } from '../math/tidy';
import { scientificOf } from '../rules/scientific';
import type { Wishes } from '../task';
import {
  EXCLUDED,
  FIND,
  GIVEN,
  RELATIONS,
  THE,
  withOperands,
  wording,
  type Match,
  type Request,
  type Wording,
} from './wording';

const KIND =
  '(?:algebraic|numerical|rational|radical|complex|exponential|polynomial|quadratic|mixed|indicated|improper) ';
const THING = `${THE}(?:(?:${KIND})*(?:expressions?|fractions?|polynomials?|binomials?|trinomials?|monomials?|quadratics?|radicals?|surds?|square roots?|numbers?|decimals?|integers?|logarithms?|products?|quotients?|powers?) )?(?:below |it )?`;
const FULLY = '(?:(?:fully|completely) )?';
const VERB = [
  'simplify|evaluate|calculate|compute|work out|solve|find|determine|what is|how much is|reduce|condense',
  'add|subtract|multiply|divide|expand(?:ed)?|multiply out|distribute|(?:(?:use|using) (?:the )?)?foil(?: method)?(?: to)?|combine|write|express|rewrite|convert|change|round',
  '(?:combine|collect|by combining|by collecting) (?:the )?like terms',
  '(?:expand|remove|multiply out) (?:the )?(?:brackets|parentheses)',
  'rationali[sz](?:e|ing)(?: (?:the|each) denominators?(?: of| in)?)?',
  '(?:use|using) the distributive (?:property|law)(?: to)?|(?:use|using) the order of operations(?: to)?',
  '(?:use|using) the binomial theorem(?: to)?',
  '(?:express|write) as a (?:trinomial|polynomial)',
  '(?:perform|do) the (?:indicated )?operations?',
  `(?:${FIND}|evaluate )(?:the |each )?(?:exact )?(?:value|sum(?: or difference)?|difference|product(?: or quotient)?|quotient|result|answer)(?: of)?`,
].join('|');
const ORDERS = `(?:(?:and |or |then )*${FULLY}(?:${VERB}) ${FULLY}${THING})*`;
/** The patterns and methods that the rules take by themselves wherever they apply. */
const PATTERN =
  '(?:by grouping |(?:by|using) the ac method |the (?:sum|difference) of (?:two )?(?:squares|cubes) |the perfect square trinomial )?';
const FACTOR = `${FULLY}factor(?:ed|i[sz]ed?)? ${FULLY}(?<common>(?:out )?the (?:gcf|hcf|(?:greatest |highest )?common factor) (?:from |(?:out )?of |in )?)?${THING}${FULLY}${PATTERN}`;
const VALUES = '(?:(?:using|for|with) the (?:given )?values? (?:given )?)?';

export const isPercent = (expr: Expr): boolean => expr.op === 'percent';

/** A calculator takes `80 + 15%` for 92, and a textbook for 80.15. */
function addsBarePercent(node: Expr): boolean {
  const terms = addendsOf(node).map((each) => splitSign(each).size);
  return terms.some(isPercent) && !terms.every(isPercent);
}

function verbFor(start: Expr, { form, places }: Wishes): string {
  const { size } = splitSign(start);
  const isOneNumber =
    size.op === 'mixed' ||
    (['number', 'percent', 'frac'].includes(size.op) && size.args.every(isNumber)) ||
    !!scientificOf(start);
  if (isOneNumber && (form || places !== undefined || size.op !== 'frac')) return 'Write';
  return isOneNumber || has(start, 'letter', 'root') ? 'Simplify' : 'Work out';
}

function simplifying(written: Expr, wishes: Wishes, orders = ''): Request | null {
  const start = bare(written);
  const lacksOperation =
    /multiply|divide|product|quotient/.test(orders) && !has(start, 'mul', 'div', 'frac', 'pow');
  const lacksPlaces = orders.includes('round') && wishes.places === undefined;
  if (lacksOperation || lacksPlaces || contains(start, addsBarePercent)) return null;
  if (/expand|distribut|multiply out|as a \w+nomial/.test(orders)) {
    return {
      goal: 'simplify',
      start,
      reading: say`Expand ${start}`,
      wishes: { ...wishes, expanded: true },
    };
  }
  const divides =
    /divide|quotient/.test(orders) || (start.op === 'div' && !orders.includes('simplify'));
  const verb = divides && has(start, 'letter') ? 'Divide' : verbFor(start, wishes);
  // A lone `50%` or `2 1/2` is somebody's answer, not a question.
  if (verb === 'Write' && !orders && !Object.keys(wishes).length) return null;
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

function excluding({ one, wishes }: Match): Request {
  const start = bare(one('math'));
  const reading = say`Find the excluded values of ${start}`;
  return { goal: 'simplify', start, reading, wishes: { ...wishes, excluded: 'only' } };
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

export const whenText = (given: ReadonlyMap<string, Expr>): Text =>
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

type Operation = (a: Expr, b: Expr) => Expr | null;

/** Words have no brackets, so "3 times 4 + 2" could mean two things. */
function ofNumbers(build: Operation): Operation {
  return (a, b) => ([a, b].map(tidy).every(isNumber) ? build(a, b) : null);
}

/** An operation that is put in words, such as "subtract a from b". */
function inWords(source: string, build: Operation): Wording {
  return wording(
    `(?:${FIND}|evaluate )?${withOperands(source)}(?:and simplify )?`,
    ({ all, wishes }) => {
      const [a, b = a] = [...all('a'), ...all('b')].map((each) =>
        each.op === 'add' || each.op === 'neg' ? bracketed(each) : each,
      );
      const start = a && b && build(a, b);
      return start ? simplifying(start, wishes) : null;
    },
  );
}

export const EXPRESSION_WORDINGS = [
  wording(
    `(?<before>${ORDERS})(?<math><E> )(?<after>${ORDERS})${FULLY}`,
    ({ one, words, wishes }) => simplifying(one('math'), wishes, `${words.before}${words.after}`),
  ),
  wording(`${FACTOR}(?<math><E> )${FULLY}${PATTERN}`, factoring),
  wording(`(?<math><E> )${FACTOR}`, factoring),
  wording(`${FIND}(?:the |each )square (?<math><E> )`, ({ one, wishes }) => {
    const start = one('math');
    return start.op === 'pow' && is(start.args[1], 2) ? simplifying(start, wishes) : null;
  }),
  wording(
    `${ORDERS}${VALUES}(?<math><E> )${VALUES}(?:${GIVEN})?(?<values>${RELATIONS})`,
    substituting,
  ),
  wording(`(?:${GIVEN})?(?<values>${RELATIONS})(?=[a-z])${ORDERS}(?<math><E> )`, substituting),
  wording(`(?:${GIVEN})?(?:the function )?(?<rule><F> )${ORDERS}(?<value><V> )`, applying),
  wording(`${EXCLUDED}(?:(?:of|for|in) ${THING})?(?<math><E> )`, excluding),
  wording(`${FIND}(?:the|all) values? for which ${THING}is undefined (?<math><E> )`, excluding),
  inWords('(?:add|the sum of) a (?:and|to) b ', add),
  inWords('subtract b from a ', minus),
  inWords('(?:multiply|the product of) a (?:and|by) b ', mul),
  inWords('(?:divide|the quotient of) a (?:and|by) b ', div),
  inWords('the quotient and (?:the )?remainder when a is divided by b ', div),
  inWords('a divided by b ', ofNumbers(div)),
  inWords('a times b ', ofNumbers(mul)),
  inWords(
    '(?:the )?square root of a ',
    ofNumbers((a) => root(bare(a))),
  ),
  inWords(
    '(?:the )?cube root of a ',
    ofNumbers((a) => root(bare(a), 3)),
  ),
  inWords(
    'the square of a ',
    ofNumbers((a) => pow(a, num(2))),
  ),
];
