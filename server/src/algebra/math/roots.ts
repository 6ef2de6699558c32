import {
  contains,
  factorsOf,
  has,
  integerOf,
  isImaginary,
  isSum,
  splitSign,
  type Expr,
} from './expr';
import { isMonomial, powerOf, termOf, type Term } from './terms';

export interface Root {
  under: Expr;
  index: number;
}

export function rootOf(expr: Expr): Root | null {
  return expr.op === 'root' ? { under: expr.args[0], index: integerOf(expr.args[1]) ?? 2 } : null;
}

export function rootName(index: number): string {
  return `${['square', 'cube', 'fourth', 'fifth', 'sixth'][index - 2] ?? `index-${index}`} root`;
}

export const rootsIn = (product: Expr): Root[] =>
  factorsOf(product).flatMap((factor) => rootOf(factor) ?? []);
export const besideRoots = (product: Expr): Expr[] =>
  factorsOf(product).filter(({ op }) => op !== 'root');

/** What is under a root, if it is one product of whole powers with nothing left to work out. */
export function productUnder(under: Expr): Term | null {
  const isReady = (factor: Expr): boolean =>
    isMonomial(factor) || (isSum(powerOf(factor).base) && has(factor, 'letter', 'root'));
  const product = termOf(under);
  const isWhole =
    product.coefficient.d === 1n &&
    product.powers.every(({ exponent }) => exponent.d === 1n && exponent.gt(0));
  return isWhole && factorsOf(splitSign(under).size).every(isReady) && !contains(under, isImaginary)
    ? product
    : null;
}
