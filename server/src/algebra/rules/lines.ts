import type Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  bracketed,
  equation,
  isEquation,
  letter,
  minus,
  mul,
  num,
  substitute,
  type Expr,
} from '../math/expr';
import { productOf } from '../math/ratios';
import { commonFactorOf, fromTerms, scaled, term, termOf, ZERO, type Term } from '../math/terms';
import { alike, tex } from '../math/tex';
import { formula, formulaBelow, listed, say, type Text } from '../math/text';
import { tidy } from '../math/tidy';
import type { Move, Rule, Scene } from '../rule';
import type { Point } from '../task';
import { inOneStep, solvedAside } from './cases';
import { coefficientsOfLine, slopeIntercept, slopeOf, sum, X, Y } from './slopes';
import { arranged, linearTermsOf } from './systemMethods';

export const pointText = ({ x, y }: Point): Text => formula`\left(${x}, ${y}\right)`;
function equationThrough(p: Point, m: Fraction | null, { task }: Scene): Move[] {
  if (!m)
    return [
      {
        say: say`Every point of a vertical line has the same ${X} as ${pointText(p)}.`,
        hint: 'Which coordinate stays the same all along a vertical line?',
        to: equation(X, num(p.x)),
        effect: 'starts afresh',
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
        effect: 'starts afresh',
      },
    ];
  }
  if (p.x.equals(0) && !wantsPointSlope) {
    const hint = say`Use the slope-intercept form, ${formula`y=mx+b`}. What do its letters stand for?`;
    return [
      {
        say: say`${pointText(p)} lies on the ${Y}-axis, so the ${Y}-intercept is ${p.y}. Put that and the slope ${m} into ${formula`y=mx+b`}.`,
        hint,
        to: final,
        effect: 'starts afresh',
      },
    ];
  }
  const left = sum(termOf(Y), term(p.y.neg()));
  const pointSlope: Move = {
    say: say`Put the slope and the point ${pointText(p)} into the point-slope form.${formulaBelow`y-y_1=m(x-x_1)`}`,
    gist: 'use the point-slope form',
    hint: 'You know a point and the slope, which is just what the point-slope form needs.',
    via: [equation(minus(Y, num(p.y)), mul(num(m), bracketed(minus(X, num(p.x)))))].map(tidy),
    to: equation(left, productOf(num(m), sum(termOf(X), term(p.x.neg())))),
    effect: 'starts afresh',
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
  const isGeneral = scene.task.wishes.lineForm === 'general';
  const written = (all: Term[]): Expr =>
    isGeneral ? equation(fromTerms(all), num(0)) : arranged(all);
  const [form, left] = isGeneral
    ? ['general form', 'every term']
    : ['standard form', 'both letters'];
  const words = {
    gist: `write it in ${form}`,
    hint: `The ${form} has ${left} on the left and whole numbers throughout.`,
  };
  const moves = [
    {
      ...words,
      say: say`For the ${form}, bring ${left} to the left${isGeneral ? '' : ' and the plain number to the right'}.`,
      to: written(terms),
    },
    {
      ...words,
      say: say`Multiply both sides by ${by}, for the smallest whole numbers with a positive one first.`,
      to: written(terms.map((each) => scaled(each, by))),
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
      gist: say`set ${equation(letter(other), num(0))} for the ${letter(unknown)}-intercept`,
      hint,
    };
  };
  const crossings = [
    { axis: 'x', other: 'y', point: { x: c.neg().div(a), y: ZERO } },
    { axis: 'y', other: 'x', point: { x: ZERO, y: c.neg().div(b) } },
  ].filter(({ other }) => scene.task.line?.wanted !== `${other}-intercept`);
  const answer = crossings
    .map(({ point: { x, y } }) => `(${tex(num(x))}, ${tex(num(y))})`)
    .join(', ');
  const results = crossings.map(
    ({ axis, point }) => say`the ${letter(axis)}-intercept is ${pointText(point)}`,
  );
  return [
    ...crossings.map(({ axis, other }) => crossing(axis, other)),
    {
      say: say`So ${listed(results, ', and ')}.`,
      gist: 'write the coordinates',
      to: line,
      quiet: true,
      answer,
    },
  ];
}

export const straightLine: Rule = {
  gist: 'write the equation',
  hint: 'A line is fixed by its slope and a point on it.',
  apply(line, scene) {
    const { task, steps } = scene;
    if (!task.line || steps.length) return 'leave';
    const {
      wanted,
      points: [point],
    } = task.line;
    const isStandard = task.wishes.lineForm === 'standard' || task.wishes.lineForm === 'general';
    if (['intercepts', 'x-intercept', 'y-intercept'].includes(wanted))
      return intercepts(line, scene);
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
