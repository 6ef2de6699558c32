import type Fraction from 'fraction.js';
import type { Expr } from './math/expr';
import type { Notation } from './math/tex';
import type { Text } from './math/text';

export type Method =
  | 'factoring'
  | 'the quadratic formula'
  | 'completing the square'
  | 'square roots'
  | 'elimination'
  | 'substitution'
  | 'long division'
  | 'synthetic division'
  | 'a common base'
  | 'logarithms';

export type Form =
  | 'fraction'
  | 'decimal'
  | 'mixed number'
  | 'percent'
  | 'scientific'
  | 'interval'
  | 'ordered pair'
  | 'power'
  | 'radical';

/** What a question asks beyond its math. */
export interface Wishes {
  method?: Method;
  form?: Form;
  /** What the result must look like, with new letters for its whole numbers: `a + b√5`. */
  template?: Expr;
  lineForm?: 'slope-intercept' | 'point-slope' | 'standard' | 'general';
  /** Round to this many decimal places. */
  places?: number;
  /** `places` counts significant figures instead. */
  significant?: boolean;
  /** The values that make a denominator zero are wanted, with the result or in place of it. */
  excluded?: 'too' | 'only';
  numbers?: 'real' | 'complex';
  /** False where the question asks for absolute value bars instead. */
  positiveLetters?: boolean;
  positiveExponents?: boolean;
  /** A special product or the distributive law is to be used. */
  identity?: boolean;
  commonFactorOnly?: boolean;
  expanded?: boolean;
  graph?: boolean;
}

export interface Point {
  x: Fraction;
  y: Fraction;
}

/** What is known of a straight line, and what is wanted of it. */
export interface LineQuestion {
  wanted:
    'slope' | 'equation' | 'slope and intercept' | 'intercepts' | 'x-intercept' | 'y-intercept';
  points: Point[];
  /** Null for a vertical line. */
  slope?: Fraction | null;
  /** How the line stands to the equation that the task starts from, if it starts from one. */
  kinship?: 'same' | 'parallel' | 'perpendicular';
}

/** A question, understood. */
export interface Task {
  goal: 'simplify' | 'factor' | 'divide' | 'solve' | 'system' | 'line';
  /** The question in our words, so that the student can see how it was taken. */
  reading: Text;
  start: Expr;
  /** Why the words come to `start`, where the question did not write it out. */
  setUp?: { say: Text; gist: string; hint: string };
  unknowns: string[];
  /** Values to put in for letters. */
  given: ReadonlyMap<string, Expr>;
  line?: LineQuestion;
  wishes: Wishes;
  notation: Notation;
  /** Letters that are taken to be positive, since they stand under an even root. */
  positive: string[];
  /** Whether solutions that are not real count. */
  complex: boolean;
}
