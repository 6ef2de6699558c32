import { isReal } from '@sqo/domain/answers/values';
import { carriesOn, judgeArithmetic, valuesOf } from './arithmetic';
import type { Claim } from './facts';
import { DOUBTFUL, type Finding } from './findings';
import { isPlainNumber } from './rounding';
import { shown, shownNumber, type Side } from './sides';

/** Whether `result` may be `sum` worked out, as in "Total = 3 × 4" and then "Total = 12". */
export function mayWorkOut(sum: Side, result: Side): boolean {
  const [before = 0, after = 0] = [sum, result].map(({ math, readings, letters }) =>
    readings.length > 0 && letters.length === 0 ? math.match(/\d[\d.,]*/g)?.length : 0,
  );
  const isFinishedFraction =
    /^-?(?:\d+\/\d+|\\frac\{\d+\}\{\d+\})$/.test(sum.math) &&
    !Number.isInteger(valuesOf(sum.readings)[0]?.re);
  return after > 0 && after < before && !isFinishedFraction;
}

export function findingOfArithmetic(claim: Claim, goesOn: boolean): Finding | null {
  const { left, right } = claim;
  if (left.text === right.text) return null;
  const outcome = judgeArithmetic(left, right, claim);
  if (outcome === 'right') return { kind: 'arithmetic' };
  if (carriesOn(left, right, claim)) return goesOn ? { kind: 'arithmetic' } : DOUBTFUL;
  const [sum, result] = isPlainNumber(left) ? [right, left] : [left, right];
  const [amount] = valuesOf(sum.readings);
  const isCertain = outcome === 'wrong' && !left.isFragment && !right.isFragment;
  if (!amount || !isCertain || onlyMatches(claim, goesOn)) return DOUBTFUL;
  const verb = isReal(amount) ? `is ${shownNumber(amount.re)}, not` : 'is not';
  return { kind: 'wrong', detail: `${shown(sum.math)} ${verb} ${shown(result.math)}` };
}

/** "1 box = 12 eggs", "20% = 15" and "Day 2 = 3 + 4 = 7" match one thing to another. */
function onlyMatches({ left, right }: Claim, goesOn: boolean): boolean {
  if (/^[\d.,]+ ?\\?%$/.test(left.math)) return !/^0?\.|\/|frac/.test(right.math);
  if (isPlainNumber(left)) return isPlainNumber(right) || left.units.length > 0 || goesOn;
  // A conversion factor, such as 8 miles / 1 hour.
  return right.text === '1' && left.units.length > 1 && /\/|frac/.test(left.math);
}
