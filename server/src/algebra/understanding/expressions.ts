import {
  add,
  addendsOf,
  bare,
  bracketed,
  contains,
  div,
  has,
  isNumber,
  minus,
  mul,
  num,
  pow,
  root,
  splitSign,
  type Expr,
} from '../math/expr';
import { say } from '../math/text';
import { tidy } from '../math/tidy';
import { isFractionalPower } from '../rules/powerForms';
import { scientificOf } from '../rules/scientific';
import type { Wishes } from '../task';
import { describes, NOUNS, ORDERS } from './orders';
import { EXCLUDED, withOperands, wording, type Match, type Request, type Wording } from './wording';

export const isPercent = (expr: Expr): boolean => expr.op === 'percent';

/** A calculator takes `80 + 15%` for 92, and a textbook for 80.15. */
function addsBarePercent(node: Expr): boolean {
  const terms = addendsOf(node).map((each) => splitSign(each).size);
  return terms.some(isPercent) && !terms.every(isPercent);
}

function verbFor(start: Expr, { form, places, template }: Wishes): string {
  const { size } = splitSign(start);
  const isOneNumber =
    size.op === 'mixed' ||
    (['number', 'percent', 'frac'].includes(size.op) && size.args.every(isNumber)) ||
    !!scientificOf(start);
  if (isOneNumber && (form || places !== undefined || size.op !== 'frac')) return 'Write';
  if (form === 'power' || form === 'radical' || template) return 'Write';
  return isOneNumber || has(start, 'letter', 'root') ? 'Simplify' : 'Work out';
}

/** "Write it in radical form, then simplify" asks for two results. */
function goesBeyondForm(start: Expr, { form }: Wishes, orders: string): boolean {
  if (form === 'power') return /write .*(?:evaluate|find)/.test(orders);
  return (
    form === 'radical' && isFractionalPower(tidy(start)) && /simplify|evaluate|find/.test(orders)
  );
}

function simplifying(written: Expr, wishes: Wishes, orders = ''): Request | null {
  const start = bare(written);
  const lacksPlaces = orders.includes('round') && wishes.places === undefined;
  if (!describes(orders, start) || lacksPlaces || contains(start, addsBarePercent)) return null;
  if (goesBeyondForm(start, wishes, orders)) return null;
  if (/expand|distribute/.test(orders)) {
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

function excluding({ one, wishes }: Match): Request {
  const start = bare(one('math'));
  const reading = say`Find the excluded values of ${start}`;
  return { goal: 'simplify', start, reading, wishes: { ...wishes, excluded: 'only' } };
}

type Operation = (a: Expr, b: Expr) => Expr | null;

/** Words have no brackets, so "3 times 4 + 2" could mean two things. */
function ofNumbers(build: Operation): Operation {
  return (a, b) => ([a, b].map(tidy).every(isNumber) ? build(a, b) : null);
}

const asOperand = (each: Expr): Expr =>
  each.op === 'add' || each.op === 'neg' ? bracketed(each) : each;

/** An operation that is put in words, such as "subtract a from b". */
function inWords(source: string, build: Operation): Wording {
  return wording(
    `(?:find (?:answer if )?|evaluate |write |simplify )?${withOperands(source)}(?:(?:and )?(?:simplify|simplified|(?<=divide .*)find quotient and remainder) )?`,
    ({ all, wishes }) => {
      const [a, b = a] = [...all('a'), ...all('b')].map(asOperand);
      const start = a && b && build(a, b);
      return start ? simplifying(start, wishes) : null;
    },
  );
}

export const EXPRESSION_WORDINGS = [
  wording(`(?<before>${ORDERS})(?<math><E> )(?<after>${ORDERS})`, ({ one, words, wishes }) =>
    simplifying(one('math'), wishes, `${words.before}${words.after}`),
  ),
  wording(`${EXCLUDED}(?:(?:of|for|in) ${NOUNS})?(?<math><E> )`, excluding),
  wording(
    `(?=.*undefined)(?:find|for what|for which) value (?:of (?:<L>|variable) )?(?:if|is|that make) ${NOUNS}(?:(?:is )?undefined )?(?<math><E> )(?:(?:is )?undefined )?`,
    excluding,
  ),
  wording(`(?:add|find sum of) ${NOUNS}(?<terms><E> (?:(?:and )?<E> ){2,})`, ({ all, wishes }) =>
    simplifying(add(...all('terms').map(asOperand)), wishes),
  ),
  inWords('(?:add|sum of) a (?:and|to) b ', add),
  inWords('subtract b from a ', minus),
  inWords('b (?:is )?subtracted from a ', minus),
  inWords('from a subtract b ', minus),
  inWords('(?:multiply|product of) a (?:and|by) b ', mul),
  inWords(`(?:divide|quotient of) ${NOUNS}a (?:and|by) ${NOUNS}b `, div),
  inWords('(?:quotient and remainder if |(?<=answer if ))a is divided by b ', div),
  inWords('a divided by b ', ofNumbers(div)),
  inWords('a multiplied by b ', ofNumbers(mul)),
  inWords(
    'square root of a ',
    ofNumbers((a) => root(bare(a))),
  ),
  inWords(
    'cube root of a ',
    ofNumbers((a) => root(bare(a), 3)),
  ),
  inWords(
    'square of a ',
    ofNumbers((a) => pow(a, num(2))),
  ),
];
