import type Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  bracketed,
  equation,
  frac,
  isEquation,
  letter,
  minus,
  mul,
  num,
  substitute,
  type Expr,
} from '../math/expr';
import { productOf } from '../math/ratios';
import {
  coefficientOf,
  collected,
  commonFactorOf,
  fromTerms,
  scaled,
  term,
  termOf,
  ZERO,
  type Term,
} from '../math/terms';
import { alike, tex } from '../math/tex';
import { formula, say, type Text } from '../math/text';
import { tidy } from '../math/tidy';
import type { Move, Rule, Scene } from '../rule';
import type { LineQuestion, Point } from '../task';
import { inOneStep, solvedAside } from './cases';
import { arranged, linearTermsOf } from './systems';

const [X, Y, M] = [letter('x'), letter('y'), letter('m')];
const AFRESH = 'starts afresh';

export const pointText = ({ x, y }: Point): Text => formula`\left(${x}, ${y}\right)`;
const sum = (...terms: Term[]): Expr => fromTerms(collected(terms));
const slopeIntercept = (m: Fraction, b: Fraction): Expr =>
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
    say: say`The slope is the rise over the run, ${formula`m=\frac{y_2-y_1}{x_2-x_1}`}.`,
    via: [
      frac(minus(num(q.y), num(p.y)), minus(num(q.x), num(p.x))),
      frac(num(rise), num(run)),
    ].map((each) => equation(M, each)),
    to: equation(M, num(rise.div(run))),
    effect: AFRESH,
  };
  return { m: rise.div(run), moves: [move] };
}

function slopeOfEquation(line: Expr, scene: Scene): Slope {
  const { a, b, c } = coefficientsOfLine(line, scene);
  const words = {
    gist: say`write the line as ${formula`y=mx+b`}`,
    hint: say`In the form ${formula`y=mx+b`}, the slope and the intercept can be read off.`,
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
  const reading = say`Compare with ${formula`y=mx+b`}: the slope is ${m}, and the ${Y}-intercept is ${intercept}.`;
  return { m, moves: [...solving, { ...words, say: reading, to }] };
}

function slopeOf(
  { points: [p, q], slope, kinship }: LineQuestion,
  line: Expr,
  scene: Scene,
): Slope {
  if (slope) return { moves: [], m: slope };
  if (p && q) return slopeBetween(p, q, line);
  const { moves, m } = slopeOfEquation(line, scene);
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

function equationThrough(p: Point, m: Fraction | null, { task }: Scene): Move[] {
  if (!m)
    return [
      {
        say: say`Every point of a vertical line has the same ${X}.`,
        to: equation(X, num(p.x)),
        effect: AFRESH,
      },
    ];
  const final = slopeIntercept(m, p.y.sub(m.mul(p.x)));
  const wantsPointSlope = task.wishes.lineForm === 'point-slope';
  if (m.equals(0)) {
    const hint = 'What does a line look like if it never rises or falls?';
    return [
      {
        say: say`The line is horizontal, so every point on it has the same ${Y} as ${pointText(p)}.`,
        hint,
        to: final,
        effect: AFRESH,
      },
    ];
  }
  if (p.x.equals(0) && !wantsPointSlope) {
    const hint = say`Use the slope-intercept form, ${formula`y=mx+b`}. What do its letters stand for?`;
    return [
      {
        say: say`Put the slope ${m} and the ${Y}-intercept ${p.y} into ${formula`y=mx+b`}.`,
        hint,
        to: final,
        effect: AFRESH,
      },
    ];
  }
  const left = sum(termOf(Y), term(p.y.neg()));
  const pointSlope: Move = {
    say: say`Put the slope and the point ${pointText(p)} into the point-slope form, ${formula`y-y_1=m(x-x_1)`}.`,
    gist: 'use the point-slope form',
    hint: 'You know a point and the slope, which is just what the point-slope form needs.',
    via: [equation(minus(Y, num(p.y)), mul(num(m), bracketed(minus(X, num(p.x)))))].map(tidy),
    to: equation(left, productOf(num(m), sum(termOf(X), term(p.x.neg())))),
    effect: AFRESH,
  };
  const gist = say`solve for ${Y}`;
  const rest: Move[] = [
    {
      say: say`Distribute the slope over the bracket.`,
      gist,
      to: equation(left, sum(scaled(termOf(X), m), term(m.mul(p.x).neg()))),
    },
    {
      say: p.y.gt(0)
        ? say`Add ${p.y} to both sides, to leave ${Y} alone.`
        : say`Subtract ${p.y.abs()} from both sides, to leave ${Y} alone.`,
      gist,
      to: final,
    },
  ];
  const moves = wantsPointSlope ? [pointSlope] : [pointSlope, ...rest];
  return moves.filter(({ to }, at) => !alike(to, moves[at - 1]?.to ?? X));
}

function standardForm(line: Expr, scene: Scene): Move[] {
  const terms = isEquation(line) ? linearTermsOf(line, scene) : [];
  const by = commonFactorOf(terms)
    .coefficient.inverse()
    .mul(terms[0]?.coefficient.s ?? 1);
  const words = {
    gist: 'write it in standard form',
    hint: 'Standard form has both letters on the left and whole numbers throughout.',
  };
  const moves = [
    {
      ...words,
      say: say`For the standard form, bring both letters to the left and the plain number to the right.`,
      to: arranged(terms),
    },
    {
      ...words,
      say: say`Multiply both sides by ${by}, for the smallest whole numbers with a positive one first.`,
      to: arranged(terms.map((each) => scaled(each, by))),
    },
  ];
  return moves.filter(({ to }, at) => !alike(to, moves[at - 1]?.to ?? line));
}

function intercepts(line: Expr, scene: Scene): Move[] {
  const { a, b, c } = coefficientsOfLine(line, scene);
  if (a.equals(0) || b.equals(0)) decline('a line that misses an axis');
  const crossing = (unknown: string, other: string): Move => {
    const start = tidy(substitute(line, new Map([[other, num(0)]])));
    const step = inOneStep(
      say`On the ${letter(unknown)}-axis, ${equation(letter(other), num(0))}. Put that in and solve`,
      solvedAside(start, unknown, scene),
    );
    const hint = 'Where a line crosses an axis, what do you know about the other coordinate?';
    return {
      ...step,
      via: [start, ...(step.via ?? [])],
      inCase: start,
      to: line,
      gist: say`set ${equation(letter(other), num(0))}`,
      hint,
    };
  };
  const [onX, onY] = [
    { x: c.neg().div(a), y: ZERO },
    { x: ZERO, y: c.neg().div(b) },
  ];
  const answer = [onX, onY].map(({ x, y }) => `(${tex(num(x))}, ${tex(num(y))})`).join(', ');
  const result = say`So the ${X}-intercept is ${pointText(onX)}, and the ${Y}-intercept is ${pointText(onY)}.`;
  return [
    crossing('x', 'y'),
    crossing('y', 'x'),
    { say: result, gist: 'write the points', to: line, quiet: true, answer },
  ];
}

export const straightLine: Rule = {
  gist: 'write the equation',
  apply(line, scene) {
    const { task, steps } = scene;
    if (!task.line || steps.length) return 'leave';
    const {
      wanted,
      points: [point],
    } = task.line;
    const isStandard = task.wishes.lineForm === 'standard';
    if (wanted === 'intercepts') return intercepts(line, scene);
    if (wanted === 'equation' && !point && isStandard) return standardForm(line, scene);
    const { moves, m } = slopeOf(task.line, line, scene);
    if (wanted === 'equation') {
      const all = [...moves, ...(point ? equationThrough(point, m, scene) : [])];
      return isStandard ? [...all, ...standardForm(all.at(-1)?.to ?? line, scene)] : all;
    }
    const written = (value: Fraction): string => tex(num(value), task.notation);
    let answer = m ? written(m) : '\\text{undefined}';
    if (wanted === 'slope and intercept') {
      const { b, c } = coefficientsOfLine(line, scene);
      answer = m
        ? `m=${answer}, b=${written(c.neg().div(b))}`
        : decline('a line without an intercept');
    }
    return moves.map((move) => ({ ...move, answer }));
  },
};
