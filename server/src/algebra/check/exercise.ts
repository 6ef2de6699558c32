import { lettersIn, parseCondition, type Condition } from '@sqo/domain/answers/conditions';
import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { withoutStyling } from '@sqo/domain/answers/parse';
import { splitMath } from '@sqo/domain/reading/math';
import { isAssignment } from './facts';
import { flatten, STOP } from './flatten';
import { readSide, type Side } from './sides';

export interface Solving {
  kind: 'solve';
  condition: Condition;
  math: string;
  /** "Solve" asks for every solution, where "find x" may want only the one that fits a figure. */
  wantsAll: boolean;
}

/** What a question asks, where it asks nothing but to solve or to rewrite its math. */
export type Exercise = Solving | { kind: 'rewrite'; expression: Side };

const MAX_EQUATIONS = 4;
const FILLER = `the a an this these following each and for of in by using use your answer please what
  is are find value values to it as method completely fully form simplest la le l die den das el`;
const SOLVING = `solve determine all equation equations inequality system linear quadratic solution
  solutions root roots real if then given such that satisfies satisfy formula factoring
  substitution elimination check résous résoudre résolvez équation löse gleichung resuelve
  ecuación 解方程`;
const REWRITING = `simplify expand distribute factor factorise factorize evaluate calculate compute
  work out reduce multiply combine like terms lowest expression product sum fraction
  polynomial express write common simplifie calcule vereinfache berechne simplifica calcula 计算 化简`;

function saysOnly(prose: string, vocabulary: string): boolean {
  const known = `${FILLER} ${vocabulary}`.split(/\s+/);
  const words =
    prose
      .toLowerCase()
      .replace(/^\s*\(?\w{1,2}[.)]|completing the square|(?<=factor) (?=of)/g, '')
      .match(/[\p{L}\d]+/gu) ?? [];
  return words.every((word) => known.includes(word) || /^[a-z]$/.test(word));
}

/** A line that holds one expression and nothing else. */
export function loneExpression(line: string): Side | null {
  const [only, ...others] = flatten(line)
    .split(STOP)
    .filter((part) => part.trim());
  const side = only && others.length === 0 ? readSide([only.trim()]) : null;
  return side?.readings.length && side.units.length === 0 ? side : null;
}

/** Where `x` is to be solved for, `x_1` and `x_2` are its values. */
export function withRootsUnnumbered(step: string, exercise: Exercise | null): string {
  const letter = exercise?.kind === 'solve' && lettersIn(exercise.condition).join();
  return step.replace(
    /(?<![-+*/·\w}] ?(?<![a-z]{2} )|\\(?:cdot|times) )([a-z])(?:_\d|_\{\d(?:[,/]\d)?\}|[₁-₄])(?= ?(?:=|≈|\\approx))/g,
    (numbered, name: string) => (name === letter ? name : numbered),
  );
}

export function exerciseOf(question: string): Exercise | null {
  const formulas: string[] = [];
  let prose = '';
  for (const segment of splitMath(withTypesetMath(question))) {
    const tex =
      segment.kind === 'math' ? withoutStyling(segment.tex).replace(/[\s.,?=:]+$/, '') : '';
    if (segment.kind === 'text') prose += segment.text;
    else if (/^\(?[a-z](?:, ?[a-z])*\)?$/i.test(tex)) prose += ` ${tex} `;
    else formulas.push(tex);
  }
  if (formulas.length > MAX_EQUATIONS) return null;
  const isRewriting = formulas.length === 1 && saysOnly(prose, REWRITING);
  const expression = isRewriting && loneExpression(`\\(${formulas.join()}\\)`);
  if (expression) return { kind: 'rewrite', expression };
  return saysOnly(prose, SOLVING) ? solvingOf(formulas, prose) : null;
}

function solvingOf(formulas: string[], prose: string): Solving | null {
  const math = formulas.join(', ');
  const condition = formulas.every(parseCondition) ? parseCondition(math) : null;
  if (!condition || (formulas.length > 1 && condition.length > 1)) return null;
  const letters = lettersIn(condition);
  const named = prose.replace(/^\s*\(?\w\)/, '').match(/(?<!\p{L})[b-z](?![\p{L}'’])/gu) ?? [];
  const isOpen = letters.length > 0 && !condition.flat().every(isAssignment);
  if (!isOpen || !named.every((letter) => letters.includes(letter))) return null;
  const wantsAll = !/find|what|determine/i.test(prose) || /\ball\b|solutions|roots/i.test(prose);
  return { kind: 'solve', condition, math, wantsAll };
}
