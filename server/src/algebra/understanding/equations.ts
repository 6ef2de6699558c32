import {
  and,
  bare,
  equation,
  isEquation,
  letter,
  lettersIn,
  num,
  or,
  substitute,
  type Expr,
} from '../math/expr';
import { isSolved, swapped } from '../math/relations';
import { listed, say } from '../math/text';
import { valuesIn, whenText } from './expressions';
import { FIND, GIVEN, RELATIONS, THE, wording, type Match, type Request } from './wording';

const KIND =
  '(?:linear|quadratic|cubic|polynomial|rational|radical|absolute value|exponential|logarithmic|literal|simultaneous|compound|double|(?:one|two|multi) step) ';
const NOUN = `(?:${KIND})*(?:equations?|inequality|inequalities|proportions?|formula|quadratic) `;
const THING = `${THE}(?:(?:linear )?(?:systems?|pair) (?:of )?)?(?:${NOUN})?(?:below |it )?`;
const LETTERS = '<L> (?:(?:and )?<L> )*';
const IN_TERMS = `(?:in terms of ${LETTERS})?`;
const SUCH_THAT =
  '(?:if|when|in|from|given|given that|where|such that|so that|for which|that (?:satisfy|satisfies|solves?)|which satisf(?:y|ies)|satisfying) ';

/** The ways of saying "solve". Each may name the unknown, and may come before or after the math. */
const ORDER = [
  `solve ${THING}(?:algebraically |simultaneously )?`,
  `for (?:(?:all values of )?${LETTERS}|(?:both|all three) variables |the (?:unknown|(?:indicated |specified |given )?variable) )${IN_TERMS}(?:(?:in|if|when) ${THING})?`,
  `${FIND}(?:all |the )*(?:possible )?(?:(?:values?|numbers?) (?:of |for )?)?${LETTERS}${IN_TERMS}(?:${SUCH_THAT}${THING})?`,
  `${FIND}(?:all |the )*(?:solutions?|roots?|solution set|answer) (?:(?:of|to|for) ${THING})?`,
  `(?:for )?(?:what|which) values? of <L> (?:is|does|satisfies|satisfy|solves) ${THING}`,
  '<L> = $',
  `(?:rearrange|transpose) ${THING}`,
  `(?:to )?make <L> the subject (?:(?:of|in) ${THING})?`,
  `(?:isolate|express|write) <L> ${IN_TERMS}(?:${SUCH_THAT}${THING})?`,
].join('|');
const ORDERS = `(?:(?:and |then )*(?:${ORDER}))*`;

/** The letters that the question asks for, without those after "in terms of". */
function namedIn({ words, outline }: Match, present: string[]): string[] {
  const orders = `${words.before}${words.after}`.replace(/in terms of (?:(?:and )?L\d+ )+/g, '');
  const names = orders
    .split(' ')
    .flatMap((mark) => lettersIn(outline.formulas.get(mark) ?? num(0)));
  const asWritten = (name: string): string =>
    present.includes(name)
      ? name
      : (present.find((each) => each.toLowerCase() === name.toLowerCase()) ?? name);
  return [...new Set(names.map(asWritten))].sort();
}

function single(start: Expr, named: string[], given = new Map<string, Expr>()): Request | null {
  const letters = lettersIn(substitute(start, given));
  const [unknown, another] = named.length ? named : letters;
  if (!unknown || another || !letters.includes(unknown)) return null;
  // `x = 2/4` and `5 = x` are somebody's answer, not a question.
  const isAnswer =
    start.op === 'relation' && [start, swapped(start)].some((each) => isSolved(each, unknown));
  if (isAnswer && !named.length) return null;
  const asked = letters.length > 1 || given.size ? say` for ${letter(unknown)}` : '';
  const reading = say`Solve ${start}${asked}${given.size ? whenText(given) : ''}`;
  return { goal: 'solve', start, unknowns: [unknown], given, reading };
}

function system(equations: Expr[], named: string[]): Request | null {
  const unknowns = lettersIn(and(...equations));
  const isWhole = equations.length === unknowns.length && unknowns.length <= 3;
  // Equations that share no letter are separate exercises.
  const isLinked = equations.every((each) =>
    equations.some(
      (other) => other !== each && lettersIn(other).some((name) => lettersIn(each).includes(name)),
    ),
  );
  if (!isWhole || !isLinked || (named.length && named.join() !== unknowns.join())) return null;
  return {
    goal: 'system',
    start: and(...equations),
    unknowns,
    reading: say`Solve the system ${listed(equations)}`,
  };
}

function solving(match: Match): Request | null {
  const relations = [...match.all('math'), ...match.all('values')].map(bare);
  const letters = lettersIn(and(...relations));
  const named = namedIn(match, letters);
  const [first, second] = relations;
  if (!first || !second) return first ? single(first, named) : null;
  if (!relations.some(isEquation)) {
    const [, joint] = /^Q\d+ (and|or) Q\d+ $/.exec(match.words.math ?? '') ?? [];
    return joint && letters.length === 1 && relations.length === 2
      ? single((joint === 'or' ? or : and)(first, second), named)
      : null;
  }
  if (!relations.every(isEquation) || match.words.math?.includes('or')) return null;
  if (named.length !== 1) return system(relations, named);
  const isValue = (each: Expr): boolean =>
    letters.some((name) => !named.includes(name) && isSolved(each, name)) &&
    lettersIn(each).length === 1;
  const [[main, another], given] = [
    relations.filter((each) => !isValue(each)),
    valuesIn(relations.filter(isValue)),
  ];
  const isUsed = main && given && [...given.keys()].every((name) => lettersIn(main).includes(name));
  return isUsed && !another ? single(main, named, given) : null;
}

export const EQUATION_WORDINGS = [
  wording(
    `(?<before>${ORDERS})(?:(?:if|given|given that|suppose|suppose that) (?=(?:<Q> |and )+[a-z]))?(?<math><Q> (?:(?:and |or )?<Q> )*)(?<after>${ORDERS})(?:(?:${GIVEN})?(?<values>${RELATIONS}))?`,
    solving,
  ),
  wording(
    `${FIND}the (?:point of intersection|intersection(?: point)?) of (?:the lines )?(?<math><Q> and <Q> )`,
    ({ all }) => (all('math').every(isEquation) ? system(all('math'), ['x', 'y']) : null),
  ),
  wording(
    `${FIND}(?:all |the )*(?:roots|zeros|zeroes) of (?:the (?:polynomial|quadratic|function) )?(?<math><EF> )`,
    ({ one }) => single(equation(bare(one('math')), num(0)), []),
  ),
];
