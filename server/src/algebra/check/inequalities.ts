import {
  gapOf,
  holds,
  lettersIn,
  parseCondition,
  type Condition,
} from '@sqo/domain/answers/conditions';
import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { withoutStyling } from '@sqo/domain/answers/parse';
import { splitMath } from '@sqo/domain/reading/math';
import { landmarksOf } from '../verify/landmarks';
import { compareConditions } from '../verify/solutions';
import type { Exercise } from './exercise';
import { degreeOf, isAssignment } from './facts';
import { DOUBTFUL, type Finding } from './findings';
import { shown } from './sides';
import { isDenied, saysItFollows } from './wording';

/** An inequality in one letter, or a chain of them. */
interface Line {
  condition: Condition;
  math: string;
  letter: string;
  /** The degree of each part: "1" for a linear one, "1,1" for `1 < 2x < 5`. */
  shape: string;
}

const MAX_INEQUALITIES = 24;
const LOOK_BACK = 4;
const SIGN = /[<>≤≥⩽⩾]|\\[lg](?:t|eq?|eqslant)(?![a-z])/;
const PREMISE: Finding = { kind: 'premise' };
const NEW_LINE = /(\\\\|\\(?:Rightarrow|Leftrightarrow|implies|iff))/;

/** Holds each inequality against the one that the question asks to solve, or the one before it. */
export class Inequalities {
  private readonly asked: Line | null;
  /** The latest first, with null for one that code cannot read. */
  private readonly lines: (Line | null)[];

  constructor(exercise: Exercise | null) {
    this.asked = exercise?.kind === 'solve' ? lineOf(exercise.math) : null;
    this.lines = [this.asked];
  }

  findingsOf(step: string): Finding[] {
    if (!SIGN.test(step)) return [];
    if (this.lines.length > MAX_INEQUALITIES) return [DOUBTFUL];
    return [...inequalitiesIn(step)].flatMap(({ math, lead }) => {
      const line = this.lines.length <= MAX_INEQUALITIES ? lineOf(math) : null;
      const finding = line ? this.judge(line, lead) : PREMISE;
      this.lines.unshift(line);
      return finding?.kind === 'wrong' && isDenied('', step) ? DOUBTFUL : (finding ?? []);
    });
  }

  private judge(line: Line, lead: string): Finding | null {
    const asked = this.asked?.letter === line.letter ? this.asked : null;
    if (asked) {
      const finding = findingOf(line, asked);
      // Any other inequality may be split into cases, none of which has all of its solutions.
      const isWhole = asked.shape === '1' || (asked.shape === '1,1' && line.shape === '1,1');
      if (isWhole || finding.kind === 'consequence') return finding;
    }
    const sources = this.lines
      .slice(0, LOOK_BACK)
      .filter((one) => one !== null)
      .filter((one) => rewrites(line, one));
    if (sources.some((source) => findingOf(line, source).kind === 'consequence'))
      return { kind: 'consequence' };
    const [previous] = sources;
    if (previous && previous === this.lines[0] && saysItFollows(lead)) {
      const finding = findingOf(line, previous);
      return finding.kind === 'wrong' && mayBeRounded(line, previous) ? DOUBTFUL : finding;
    }
    const [last] = this.lines;
    if (asked || (last?.letter === line.letter && !isSolved(last))) return DOUBTFUL;
    return isSolved(line) && sources.length === 0 ? null : PREMISE;
  }
}

function* inequalitiesIn(step: string): Generator<{ math: string; lead: string }> {
  let lead = '';
  for (const segment of splitMath(withTypesetMath(step.replace(/\*\*(?!\d)/g, '')))) {
    const isMath = segment.kind === 'math';
    for (const part of isMath ? withoutStyling(segment.tex).split(NEW_LINE) : [segment.text]) {
      const isInequality = isMath && SIGN.test(part);
      if (isInequality) yield { math: part, lead };
      lead = isInequality ? '' : `${lead} ${part.replace(/\\(?:\w+arrow|iff)/, 'implies')}`;
    }
  }
}

function lineOf(math: string): Line | null {
  const condition = parseCondition(math);
  const [letter, ...others] = condition ? lettersIn(condition) : [];
  if (!condition || !letter || others.length > 0) return null;
  if (condition.flat().some(({ sign }) => sign === '=' || sign === '≠')) return null;
  const shape = condition.map((all) => all.map((one) => degreeOf(one) ?? '?').join()).join('|');
  return { condition, math, letter, shape };
}

function isSolved({ condition }: Line): boolean {
  return condition.flat().every(isAssignment);
}

function rewrites(line: Line, previous: Line): boolean {
  // "x - 2 > 0, so x + 1 > 0" is sound, though it gains solutions.
  const givesSign = line.shape === '1' && line.condition[0]?.[0]?.right === 0;
  const isAlike = line.letter === previous.letter && line.shape === previous.shape;
  return isAlike && !/[?|]/.test(line.shape) && !givesSign && !isSolved(previous);
}

function findingOf(line: Line, source: Line): Finding {
  const change = compareConditions(source.condition, line.condition, {});
  if (change === 'same') return { kind: 'consequence' };
  if (change === 'unknown' || /\.\d\d/.test(line.math)) return DOUBTFUL;
  return {
    kind: 'wrong',
    detail: `${shown(line.math)} does not follow from ${shown(source.math)}`,
  };
}

/** `2n ≤ 23` gives `n ≤ 11` where n counts things. */
function mayBeRounded(line: Line, source: Line): boolean {
  const bounds = [line, source]
    .flatMap(({ condition }) => condition.flat())
    .flatMap((relation) => landmarksOf(gapOf(relation), line.letter, {}));
  const agreeAt = (whole: number): boolean => {
    const point = { [line.letter]: whole };
    return holds(line.condition, point, 'real') === holds(source.condition, point, 'real');
  };
  return bounds.every(({ re }) => [-1, 0, 1].every((step) => agreeAt(Math.round(re) + step)));
}
