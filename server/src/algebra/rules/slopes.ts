import type Fraction from 'fraction.js';
import { decline } from '../declined';
import { equation, frac, isEquation, letter, minus, num, type Expr } from '../math/expr';
import {
  coefficientOf,
  collected,
  fromTerms,
  scaled,
  term,
  termOf,
  ZERO,
  type Term,
} from '../math/terms';
import { formula, say, type Text } from '../math/text';
import type { Move, Scene } from '../rule';
import type { LineQuestion, Point } from '../task';
import { inOneStep, solvedAside } from './cases';
import { linearTermsOf } from './systemMethods';

export const [X, Y] = [letter('x'), letter('y')];
const M = letter('m');

export const sum = (...terms: Term[]): Expr => fromTerms(collected(terms));
export const slopeIntercept = (m: Fraction, b: Fraction): Expr =>
  equation(Y, sum(scaled(termOf(X), m), term(b)));

/** The numbers of `ax + by + c = 0`. */
export function coefficientsOfLine(
  line: Expr,
  scene: Pick<Scene, 'settle'>,
): Record<'a' | 'b' | 'c', Fraction> {
  const terms = isEquation(line) ? linearTermsOf(line, scene) : [];
  const [a, b] = [coefficientOf(terms, X, 1), coefficientOf(terms, Y, 1)];
  if (a.equals(0) && b.equals(0)) decline('not a line');
  return { a, b, c: terms.find(({ powers }) => !powers.length)?.coefficient ?? ZERO };
}

/** How the slope was found, and what it is: null for a vertical line. */
interface Slope {
  moves: Move[];
  m: Fraction | null;
}

function slopeBetween(p: Point, q: Point, line: Expr): Slope {
  const [rise, run] = [q.y.sub(p.y), q.x.sub(p.x)];
  const words = {
    gist: 'find the slope',
    hint: 'The slope is the rise over the run: the change in height divided by the change across.',
  };
  if (run.equals(0)) {
    if (rise.equals(0)) decline('the same point twice');
    const sentence = say`Both points have ${equation(X, num(p.x))}, so the run is ${0}. The line is vertical, and its slope is undefined.`;
    return { m: null, moves: [{ ...words, say: sentence, to: line, quiet: true }] };
  }
  const move: Move = {
    ...words,
    gist: 'divide the rise by the run',
    say: say`The slope is the rise over the run, ${formula`m=\frac{y_2-y_1}{x_2-x_1}`}.`,
    via: [
      frac(minus(num(q.y), num(p.y)), minus(num(q.x), num(p.x))),
      frac(num(rise), num(run)),
    ].map((each) => equation(M, each)),
    to: equation(M, num(rise.div(run))),
    effect: 'starts afresh',
  };
  return { m: rise.div(run), moves: [move] };
}

function slopeOfEquation(line: Expr, kinship: LineQuestion['kinship'], scene: Scene): Slope {
  const isOther = kinship === 'parallel' || kinship === 'perpendicular';
  const { a, b, c } = coefficientsOfLine(line, scene);
  const words = {
    gist: say`write the line as ${formula`y=mx+b`}`,
    hint: isOther
      ? `Find the slope of the given line first. How are the slopes of ${kinship} lines related?`
      : say`In the form ${formula`y=mx+b`}, the slope and the intercept can be read off.`,
  };
  if (b.equals(0)) {
    return {
      m: null,
      moves: [
        {
          ...words,
          say: say`${line} has no ${Y}, so it is a vertical line, whose slope is undefined.`,
          to: line,
          quiet: true,
        },
      ],
    };
  }
  const [m, intercept] = [a.neg().div(b), c.neg().div(b)];
  const working = solvedAside(line, 'y', scene);
  const to = slopeIntercept(m, intercept);
  const solving = working.steps.length
    ? [{ ...words, ...inOneStep(say`Solve ${line} for ${Y}`, working), to: working.end }]
    : [];
  const found = isOther
    ? say`the given line has the slope ${m}`
    : say`the slope is ${m}, and the ${Y}-intercept is ${intercept}`;
  const reading = say`Compare with ${formula`y=mx+b`}: ${found}.`;
  return { m, moves: [...solving, { ...words, gist: 'read off the slope', say: reading, to }] };
}

export function slopeOf(
  { points: [p, q], slope, kinship }: LineQuestion,
  line: Expr,
  scene: Scene,
): Slope {
  if (slope !== undefined) return { moves: [], m: slope };
  if (p && q) return slopeBetween(p, q, line);
  const { moves, m } = slopeOfEquation(line, kinship, scene);
  const remark = (sentence: Text): Move[] => [
    ...moves,
    { say: sentence, gist: `take the ${kinship} slope`, to: moves.at(-1)?.to ?? line, quiet: true },
  ];
  if (kinship === 'parallel')
    return {
      m,
      moves: remark(
        m
          ? say`Parallel lines have the same slope, so ${equation(M, num(m))}.`
          : say`A line parallel to it is vertical too.`,
      ),
    };
  if (kinship !== 'perpendicular') return { moves, m };
  if (!m || m.equals(0)) {
    return {
      m: m ? null : ZERO,
      moves: remark(
        say`Horizontal and vertical lines are perpendicular, so the new line is ${m ? 'vertical' : say`horizontal, with slope ${0}`}.`,
      ),
    };
  }
  const turned = m.inverse().neg();
  return {
    m: turned,
    moves: remark(
      say`Perpendicular slopes are negative reciprocals: turn ${m} over and change its sign, to get ${equation(M, num(turned))}.`,
    ),
  };
}
