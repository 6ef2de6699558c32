import type Fraction from 'fraction.js';
import { decline } from '../declined';
import {
  and,
  equation,
  isEquation,
  letter,
  lettersIn,
  mentions,
  substitute,
  type Relation,
} from '../math/expr';
import { isSolved } from '../math/relations';
import {
  coefficientOf,
  collected,
  fromTerms,
  negated,
  polynomialOf,
  scaled,
  termsOf,
  ONE,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { ratioOf } from '../math/ratios';
import { listed, say } from '../math/text';
import type { Move, Scene } from '../rule';
import { inOneStep, solvedAside } from './cases';

/** A step that works on part of the system, and so leaves the system as it is. */
export type Part = Omit<Move, 'to'>;

/** One unknown removed: the equation that will give it later, and the equations without it. */
interface Reduction {
  parts: Part[];
  unknown: string;
  source: Relation;
  rest: Relation[];
}

/** The left side minus the right, which must be linear. */
export function linearTermsOf({ args }: Relation, { settle }: Pick<Scene, 'settle'>): Term[] {
  const sides = args.map((side) => {
    const { negative, top, bottom } = ratioOf(settle(side), 'fractions');
    const [terms, [divisor]] = [polynomialOf(top), termsOf(bottom)];
    const isLinear = terms?.every(
      ({ powers }) => powers.length < 2 && powers.every(({ exponent }) => exponent.equals(1)),
    );
    if (!terms || !isLinear || !divisor || bottom.op !== 'number')
      return decline('an equation that is not linear');
    return terms.map((each) => scaled(each, divisor.coefficient.inverse().mul(negative ? -1 : 1)));
  });
  return collected(sides.flatMap((terms, at) => (at ? negated(terms) : terms)));
}

/** The letters on the left and the number on the right. */
export function arranged(terms: Term[]): Relation {
  const [letters, numbers] = [
    terms.filter(({ powers }) => powers.length),
    terms.filter(({ powers }) => !powers.length),
  ];
  return equation(fromTerms(letters), fromTerms(negated(numbers)));
}

const times = (terms: Term[], by: Fraction): Term[] => terms.map((each) => scaled(each, by));

export function byElimination(equations: Relation[], scene: Scene): Reduction {
  const rows = equations
    .map((each) => linearTermsOf(each, scene))
    .map((terms) =>
      times(
        terms,
        terms.reduce((lcm, { coefficient }) => lcm.lcm(coefficient.d), ONE),
      ),
    );
  const parts: Part[] = [];
  if (!alike(and(...rows.map(arranged)), and(...equations))) {
    parts.push({
      say: say`Write each equation with whole numbers, the letters in order on the left and the plain number on the right.`,
      gist: 'line up the equations',
      via: [and(...rows.map(arranged))],
    });
  }
  const choices = lettersIn(and(...rows.map(arranged))).flatMap((unknown) => {
    const of = (row: Term[]): Fraction => coefficientOf(row, letter(unknown), 1);
    const holding = rows.filter((row) => !of(row).equals(0));
    return holding.map((source) => {
      const pairs = holding
        .filter((row) => row !== source)
        .map((row) => {
          const common = of(source).lcm(of(row));
          return {
            row,
            first: common.div(of(source).abs()),
            second: common.div(of(row).abs()),
            adds: of(source).s !== of(row).s,
          };
        });
      const effort = pairs.reduce(
        (sum, { first, second, adds }) => sum + first.add(second).valueOf() + (adds ? 0 : 0.5),
        0,
      );
      return {
        unknown,
        source,
        pairs,
        effort,
        others: rows.filter((row) => !holding.includes(row)),
      };
    });
  });
  const { unknown, source, pairs, others } =
    choices.sort((a, b) => a.effort - b.effort)[0] ?? decline('no unknown');
  const x = letter(unknown);
  const results = pairs.map(({ row, first, second, adds }) => {
    const [upper, lower] = [times(source, first), times(row, second)];
    const scalings = [
      [source, first],
      [row, second],
    ] as const;
    const needed = scalings
      .filter(([, by]) => !by.equals(1))
      .map(([terms, by]) => say`${arranged(terms)} by ${by}`);
    const gist = say`eliminate ${x}`;
    if (needed.length) {
      const unchanged = scalings.find(([, by]) => by.equals(1));
      const aim = unchanged
        ? say`its ${x}-term has the same size as that of ${arranged(unchanged[0])}`
        : say`the ${x}-terms have the same size`;
      parts.push({
        say: say`Multiply ${listed(needed)}, so that ${aim}.`,
        gist,
        via: [and(arranged(upper), arranged(lower))],
      });
    }
    const result = collected([...upper, ...(adds ? lower : negated(lower))]);
    const which =
      equations.length > 2 && !needed.length
        ? listed([arranged(upper), arranged(lower)])
        : 'the two equations';
    parts.push({
      say: adds
        ? say`Add ${which}. The ${x}-terms are opposites, so they cancel.`
        : say`Subtract ${arranged(lower)} from ${arranged(upper)}. The ${x}-terms are equal, so they cancel.`,
      gist,
      via: [arranged(result)],
    });
    return result;
  });
  return { parts, unknown, source: arranged(source), rest: [...others, ...results].map(arranged) };
}

export function bySubstitution(equations: Relation[], scene: Scene): Reduction {
  const choices = equations.flatMap((start) => {
    const terms = linearTermsOf(start, scene);
    return lettersIn(fromTerms(terms)).map((unknown) => {
      const { n, d, s } = coefficientOf(terms, letter(unknown), 1);
      return {
        start,
        unknown,
        effort: isSolved(start, unknown) ? 0 : Number(n * d) + (s < 0n ? 0.5 : 0),
      };
    });
  });
  const { start, unknown } =
    choices.sort((a, b) => a.effort - b.effort)[0] ?? decline('no unknown');
  const x = letter(unknown);
  const working = solvedAside(start, unknown, scene);
  const source = isEquation(working.end) ? working.end : decline('an equation without its unknown');
  const others = equations.filter((each) => each !== start);
  const values = new Map([[unknown, source.args[1]]]);
  const rest = others.map(({ args }) =>
    equation(substitute(args[0], values), substitute(args[1], values)),
  );
  const parts: Part[] = working.steps.length
    ? [
        {
          ...inOneStep(say`Solve ${start} for ${x}`, working),
          gist: say`solve one equation for ${x}`,
        },
      ]
    : [];
  if (others.some((each) => mentions(each, unknown))) {
    parts.push({
      say: say`Put ${source.args[1]} in place of ${x} in the other equation${others.length > 1 ? 's' : ''}.`,
      gist: say`substitute for ${x}`,
      via: [and(...rest)],
    });
  }
  return { parts, unknown, source, rest };
}
