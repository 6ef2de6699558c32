import type Fraction from 'fraction.js';
import { decline } from '../declined';
import { isEquation, lettersIn, mentions, num, valueOf, type Expr } from '../math/expr';
import { ZERO } from '../math/terms';
import { listed, say } from '../math/text';
import { tidy } from '../math/tidy';
import { pointText } from '../rules/lines';
import type { LineQuestion, Point } from '../task';
import { FIND, phrase, THE, wording, type Match, type Request } from './wording';

const SLOPE = '(?:slope|gradient) ';
const LINE = '(?:(?:the|a|each) (?:straight |given )?line )';
const LINK = '(?:(?:and|that|which|is|has|having|with|whose|given|an?|the) )*';
const FACTS = {
  points: `(?:(?:passes|passing|goes|going) )?(?:through|contains|containing|between|joining) (?:the |each )?(?:(?:two |given |pair of )*points? )?<P> (?:(?:and )?<P> )?|points? <P> (?:(?:and )?<P> )?`,
  slope: `${SLOPE}(?:of |is |= )?<EQ> `,
  intercept: 'y intercept (?:of |is |at |= )?<EQP> ',
  kin: `(?:parallel|perpendicular) to ${LINE}?<Q> `,
};
const PREAMBLE =
  '(?:through the given points? (?:with the given slope )?|given the slope and (?:the )?y intercept |described )?';
const DESCRIPTION = `${PREAMBLE}(?<facts>(?:${LINK}(?:${Object.values(FACTS).join('|')}))+)`;
const OF_EQUATION = `(?:of|for) ${THE}(?:(?:line|equation|graph of|line with equation) )?(?<math><Q> )`;

/** A number, or `m = 3` where the number has a customary letter. */
function numberIn(expr: Expr, name: string): Fraction {
  const value =
    isEquation(expr) && expr.args[0].op === 'letter' && mentions(expr, name) ? expr.args[1] : expr;
  return valueOf(tidy(value)) ?? decline('not a number');
}

function lineIn(expr: Expr): Expr {
  const isLine = isEquation(expr) && lettersIn(expr).every((name) => name === 'x' || name === 'y');
  return isLine ? expr : decline('not a line in x and y');
}

function described(
  wanted: 'slope' | 'equation',
  { words, outline, wishes }: Match,
): Request | null {
  const marksOf = (fact: keyof typeof FACTS): string[] =>
    (words.facts?.match(phrase(FACTS[fact], 'g')) ?? []).flatMap(
      (found) => found.match(/[A-Z]\d+/g) ?? [],
    );
  const formulasOf = (fact: keyof typeof FACTS): Expr[] =>
    marksOf(fact).flatMap((mark) => outline.formulas.get(mark) ?? []);
  const pointsOf = (fact: keyof typeof FACTS): Point[] =>
    marksOf(fact).flatMap((mark) => outline.points.get(mark) ?? []);
  const crossings = [
    ...pointsOf('intercept'),
    ...formulasOf('intercept').map((each) => ({ x: ZERO, y: numberIn(each, 'b') })),
  ];
  const points = [...pointsOf('points'), ...crossings];
  const [slopes, kin] = [
    formulasOf('slope').map((each) => numberIn(each, 'm')),
    formulasOf('kin').map(lineIn),
  ];
  const directions = slopes.length + kin.length;
  const isDetermined =
    wanted === 'slope'
      ? !slopes.length && points.length === (kin.length ? 0 : 2)
      : points.length + directions === 2;
  if (!isDetermined || directions > 1 || crossings.some(({ x }) => !x.equals(0))) return null;

  const [[slope], [other]] = [slopes, kin];
  const kinship = other && (words.facts?.includes('parallel') ? 'parallel' : 'perpendicular');
  const through = points.length ? say` through ${listed(points.map(pointText))}` : '';
  const direction = slope
    ? say` with slope ${slope}`
    : other && kinship
      ? say` ${kinship} to ${other}`
      : '';
  const lineForm = words.form
    ? words.form.startsWith('point')
      ? 'point-slope'
      : words.form.startsWith('slope')
        ? 'slope-intercept'
        : 'standard'
    : wishes.lineForm;
  return {
    goal: 'line',
    start: other ?? num(0),
    line: { wanted, points, slope, kinship },
    wishes: { ...wishes, lineForm },
    reading: say`Find the ${wanted} of the line${through}${direction}`,
  };
}

function ofEquation(wanted: LineQuestion['wanted']): (match: Match) => Request {
  return ({ one }) => {
    const start = lineIn(one('math'));
    const reading =
      wanted === 'equation' ? say`Rewrite ${start}` : say`Find the ${wanted} of ${start}`;
    return { goal: 'line', start, line: { wanted, points: [], kinship: 'same' }, reading };
  };
}

export const LINE_WORDINGS = [
  wording(`(?:${FIND})?(?:the )?${SLOPE}${OF_EQUATION}`, ofEquation('slope')),
  wording(`(?:${FIND})?(?:the )?x intercept ${OF_EQUATION}`, ofEquation('x-intercept')),
  wording(`(?:${FIND})?(?:the )?y intercept ${OF_EQUATION}`, ofEquation('y-intercept')),
  wording(
    `(?:${FIND})?(?:the )?${SLOPE}and (?:the )?y intercept ${OF_EQUATION}`,
    ofEquation('slope and intercept'),
  ),
  wording(
    `(?:${FIND})?(?:the )?(?:x (?:intercept )?and (?:the )?y )?(?:intercepts|(?<=y )intercept) ${OF_EQUATION}`,
    ofEquation('intercepts'),
  ),
  wording(
    `(?:write|rewrite|put|express|convert) ${THE}(?:equation |line )?(?<math><Q> )`,
    (match) =>
      match.wishes.lineForm && match.wishes.lineForm !== 'point-slope'
        ? ofEquation('equation')(match)
        : null,
  ),
  wording(`(?:${FIND})?(?:the )?${SLOPE}(?:of )?(?:${LINE}|line )?${DESCRIPTION}`, (match) =>
    described('slope', match),
  ),
  wording(
    `(?:${FIND}|write )?(?:the |an? )?(?:(?<form>slope intercept|point slope|standard) form (?:of |for )?(?:the |an )?)?equation (?:of |for )?(?:${LINE}|line )?${DESCRIPTION}(?:write the equation )?`,
    (match) => described('equation', match),
  ),
  wording(`(?:${FIND})?(?:${LINE}|line )${DESCRIPTION}`, (match) => described('equation', match)),
];
