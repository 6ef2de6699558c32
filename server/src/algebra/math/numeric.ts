import { evaluate } from '@sqo/domain/answers/evaluate';
import { parseMath } from '@sqo/domain/answers/parse';
import { isReal } from '@sqo/domain/answers/values';
import { has, valueOf, type Expr } from './expr';
import { tex } from './tex';

/** Roughly what a real constant comes to, for deciding a sign or an order. Otherwise null. */
export function sizeOf(expr: Expr): number | null {
  const exact = valueOf(expr);
  if (exact) return exact.valueOf();
  const parsed = has(expr, 'letter') ? null : parseMath(tex(expr));
  const value = parsed === null ? null : evaluate(parsed);
  return value && isReal(value) ? value.re : null;
}
