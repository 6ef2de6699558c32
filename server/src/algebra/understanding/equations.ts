import {
  and,
  bare,
  equation,
  has,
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
import { valuesIn, whenText } from './substitutions';
import { GIVEN, LETTERS, RELATIONS, wording, type Match, type Request } from './wording';

/** Words that only say what kind of formula follows. */
const THING =
  '(?:(?:linear|quadratic|cubic|polynomial|rational|radical|absolute value|exponential|logarithmic|literal|simultaneous|compound|double|(?:one|two|multi) ?step|(?:system|pair)(?: of(?: two| three)?)?|equation|inequality|proportion|formula|problem|in (?:one|two|three) variable|with (?:fraction|decimal) coefficient|with variable (?:and constant )?on both side) )*';
const IN_TERMS = `(?:in term of (?:${LETTERS}|other variable ))?`;
const SATISFIES = `(?:satisfy|satisfying|solve|make|will make) ${THING}(?:true )?`;
const SUCH_THAT = `(?:(?:if|in|from|for|using) |(?:that )?${SATISFIES})?${THING}`;
const UNKNOWN = `(?:(?:value|number) (?:of |for )?)?(?:(?:variable )?${LETTERS}|(?:three )?variable )${IN_TERMS}`;

/** The ways of saying "solve". Each may name the unknown, and may come before or after the math. */
const ORDER = [
  `(?:(?:simplify|expand) and )?solve ${THING}`,
  `(?:for|(?:to )?find|(?:to )?isolate) ${UNKNOWN}${SUCH_THAT}`,
  `find (?:solution|root|answer|(?:value|number)(?! of| for)) (?:(?:of|to|for) ${THING})?`,
  `(?:for )?(?:what|which) value of <L> (?:(?:is|does) (?:solution (?:of|to) )?${THING}|${SATISFIES})`,
  `(?:find|for) (?:ordered (?:pair|triple) )+${SUCH_THAT}(?=<Q> (?:and )?<Q>)`,
  '(?:<L>|answer|solution) $',
  `what (?:does|would) <L> (?:equal|be) ${SUCH_THAT}`,
  `change subject (?:of ${THING})?|(?<=change subject .*)to <L> `,
  '(?<=(?:make|value of <L>) .*<Q> )(?:is )?true ',
  `(?:rearrange|transpose|consider|using(?=.* find)) ${THING}`,
  `(?:to )?make <L> subject (?:(?:of|in) ${THING})?`,
  `write <L> (?=in term)${IN_TERMS}${SUCH_THAT}`,
].join('|');
const ORDERS = `(?:(?:and )?(?:${ORDER}))*`;

/** The letters that the question asks for, without those after "in terms of". */
function namedIn({ words, outline }: Match, present: string[]): string[] {
  const orders = `${words.before}${words.after}`.replace(/in term of (?:(?:and )?L\d+ )+/g, '');
  const names = orders
    .split(' ')
    .flatMap((mark) => lettersIn(outline.formulas.get(mark) ?? num(0)));
  const asWritten = (name: string): string =>
    present.includes(name)
      ? name
      : (present.find((each) => each.toLowerCase() === name.toLowerCase()) ?? name);
  return [...new Set(names.map(asWritten))].sort();
}

export function single(
  start: Expr,
  named: string[],
  given = new Map<string, Expr>(),
): Request | null {
  const letters = lettersIn(substitute(start, given));
  const [unknown, another] = named.length ? named : letters;
  if (!unknown || another || !letters.includes(unknown)) return null;
  // `x = 2/4` and `5 = x` are somebody's answer, not a question.
  const isAnswer =
    start.op === 'relation' && [start, swapped(start)].some((each) => isSolved(each, unknown));
  if (isAnswer && !named.length && !has(start, 'log')) return null;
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
    `(?<before>${ORDERS})(?:(?:if |in |for )?${THING}(?=(?:<Q> |and )+[a-zL]))?(?<math><Q> (?:(?:and |or )?<Q> )*)(?<after>${ORDERS})(?:(?:${GIVEN})?(?<values>${RELATIONS}))?`,
    solving,
  ),
  wording(
    'find (?=.*(?:intersect|meet|cross))(?:coordinate of )?(?:(?:point|of|intersection|if|two|line) )+(?<math><Q> (?:and )?<Q> )(?:intersect |meet |cross )?',
    ({ all }) => (all('math').every(isEquation) ? system(all('math'), ['x', 'y']) : null),
  ),
  wording(
    '(?:find )?(?:(?:root|zero) of|zero) (?:(?:polynomial|quadratic|cubic|linear|function) )*(?<math><EF> )',
    ({ one }) => {
      const request = has(one('math'), 'add') && single(equation(bare(one('math')), num(0)), []);
      const setUp = {
        say: say`A zero is a value at which the expression comes to ${0}, so set it equal to ${0}.`,
        gist: 'set it equal to zero',
        hint: 'What does the expression come to at one of its zeros? Write that as an equation.',
      };
      return request ? { ...request, setUp } : null;
    },
  ),
];
