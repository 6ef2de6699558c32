import { evaluate } from '@sqo/domain/answers/evaluate';
import type { Expr } from '@sqo/domain/answers/parse';
import { isZero, size, subtract, value, type Value } from '@sqo/domain/answers/values';
import type { Side } from './sides';

const NUMBER =
  /^-?(\d*)(?:\.(\d+))? ?(?:\\?%|\^\{?\\circ\}?|(?:\\times|\\cdot|\*) ?10\^[{(]?-?\d+[})]?|e[-+]?\d+)?$/;
/** Long calculations drift by this much when their middle results are rounded. */
export const DRIFT = 0.005;
const DRIFT_OF_ESTIMATE = 0.03;

export function isPlainNumber({ math }: Side): boolean {
  return /^\(?-?[\d.,{} ]+\)?$/.test(math);
}

/** Whether `stated`, the value of the right side, is `exact` with some digits left off. */
export function roundingOf(
  exact: Value,
  stated: Value,
  left: Side,
  right: Side,
  isApproximate: boolean,
): 'right' | 'doubtful' | 'wrong' {
  const gap = size(subtract(exact, stated));
  const place = lastPlace(right.math, stated, isApproximate);
  // Where the exact result fits the digits given, there was nothing to round.
  const fits =
    place > 0 &&
    isZero(subtract(exact, value(Math.round(exact.re / place) * place, 0, 1e-13 * size(exact))));
  if (gap <= 0.5001 * place && gap < 0.2 * size(exact)) return 'right';
  const isCutOrRaised = gap < 0.9999 * place && gap < Math.max(1, size(exact));
  if (isCutOrRaised || isZero(subtract(exact, stated))) return 'doubtful';
  if (isPlainNumber(left) && gap <= 0.5 * lastPlace(left.math, exact, false)) return 'doubtful';
  const isInexact = place > 0 ? !fits : /\d\.\d/.test(left.math + right.math);
  const drift = isApproximate ? DRIFT_OF_ESTIMATE : isInexact ? DRIFT : 0;
  const play = playOf(left) + (place > 0 ? 0 : playOf(right));
  return gap <= Math.max(drift * size(exact), play > 0 ? play + place / 2 : 0)
    ? 'doubtful'
    : 'wrong';
}

/** What the last digit of a number is worth, or zero for anything but a number. */
function lastPlace(math: string, stated: Value, dropsZeros: boolean): number {
  const plain = math
    .replace(/(?:\{,\}|[, ])(?=\d{3}(?!\d))(?<!^-?0\D+)/g, '')
    .replace(/\{,\}|,/, '.');
  const [, whole = '', decimals = ''] = NUMBER.exec(plain) ?? [];
  const digits = Number(dropsZeros && !decimals ? whole.replace(/0+$/, '') : whole + decimals);
  if (digits === 0) return whole || decimals ? 10 ** -decimals.length : 0;
  return size(stated) / digits;
}

/** How far a side can move if its longer decimals, such as 0.667, are themselves rounded. */
function playOf({ readings: [expr] }: Side): number {
  const point: Record<string, Value> = {};
  const loosened = (part: Expr): Expr => {
    if (typeof part === 'object') return [part[0], ...part.slice(1).map(loosened)];
    const decimals = /\.(\d{3,}|33|6[67])$/.exec(String(part))?.[1];
    if (typeof part === 'string' || !decimals || /^0*\d$|5$/.test(decimals)) return part;
    point[`#${part}`] = value(part, 0, 10 ** -decimals.length);
    return `#${part}`;
  };
  const loose = expr === undefined ? null : evaluate(loosened(expr), point);
  return loose && Object.keys(point).length > 0 ? loose.error : 0;
}
