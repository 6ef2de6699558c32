import { evaluate, type Point } from '@sqo/domain/answers/evaluate';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { judgeArithmetic, type Outcome } from './arithmetic';
import { isAssignment, type Claim, type Fact } from './facts';
import { differInOneNumber } from './nearMiss';
import { DRIFT } from './rounding';
import { hasUnit, mayHoldUnit, shownNumber, type Side } from './sides';
import { speaksOfRounding, variesFormula } from './wording';

// The ways in which an equation can conflict with earlier ones and still be right.

/** A decimal, a percentage, or 22/7 for π. */
const INEXACT = /\d[.,]\d|%|22(?:\/|\}\{)7/;

export function isUncertain({ isFragment, math, readings: [first, ...others] }: Side): boolean {
  const isAmbiguous = others.some((other) => first !== undefined && !sameExpression(first, other));
  return isFragment || mayHoldUnit(math) || isAmbiguous;
}

/** `y = 2x + 5` is no slip in `y = 2x + 3`, but a formula of its own. */
export function isVariantOf(line: Fact, fact: Fact, context: string): boolean {
  if (fact.letters.length < 2 || line.letters.join() !== fact.letters.join()) return false;
  const hasSameSubject = typeof line.left === 'string' && line.left === fact.left;
  if (variesFormula(context)) return hasSameSubject || line.role === 'given';
  const isGivenFunction = line.role === 'given' && /^\w\(/.test(line.math);
  if (!hasSameSubject || isGivenFunction) return false;
  const buildsOnIt = fact.math.includes(line.math.replace(/.* = /, ''));
  return fact.role === 'stated' || buildsOnIt || differInOneNumber(line, fact);
}

/** A value may be given as a whole number where the text says so, or where that hardly changes it. */
export function isRoundedAt(point: Point, fact: Fact, context: string): boolean {
  if (!isAssignment(fact) || typeof fact.right !== 'number' || fact.right % 1 !== 0) return false;
  const gap = Math.abs((evaluate(fact.left, point)?.re ?? NaN) - fact.right);
  return gap < 0.999 && (speaksOfRounding(context) || gap < DRIFT * Math.abs(fact.right));
}

/** Judges the equation at a point as arithmetic, where it may hold a rounded number or a unit. */
export function outcomeAt(point: Point, claim: Claim): Outcome | null {
  const { left, right, isApproximate } = claim;
  const substituted = (side: Side): Side => {
    const amount = evaluate(side.readings[0] ?? 0, point, 'real')?.re;
    if (side.letters.length === 0 || amount === undefined) return side;
    const math = `${shownNumber(amount)}+0`;
    return { ...side, text: math, math, readings: [Number(amount.toPrecision(8))] };
  };
  const mayBeRounded =
    isApproximate || [left, right].some((side) => hasUnit(side) || INEXACT.test(side.text));
  return mayBeRounded ? judgeArithmetic(substituted(left), substituted(right), claim) : null;
}
