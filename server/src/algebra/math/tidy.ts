import {
  add,
  bare,
  casesOf,
  frac,
  mapArgs,
  mul,
  neg,
  num,
  openAddendsOf,
  or,
  splitSign,
  type Expr,
} from './expr';

/** The changes of layout that nobody writes a step for, such as moving a lone minus to the front. */
export function tidy(expr: Expr): Expr {
  const node = mapArgs(expr, tidy);
  const spread = (arg: Expr): Expr[] => (arg.op === node.op && !arg.bracketed ? arg.args : [arg]);
  const inPlace = (tidied: Expr): Expr => ({ ...tidied, bracketed: node.bracketed });
  switch (node.op) {
    case 'add':
      return inPlace(add(...node.args.flatMap(spread)));
    case 'mul': {
      const [first, ...rest] = node.args;
      if (first?.op !== 'neg' || first.bracketed) return inPlace(mul(...node.args.flatMap(spread)));
      return inPlace(neg(tidy(mul(first.args[0], ...rest))));
    }
    case 'frac':
      return inPlace(tidyFraction(...node.args));
    case 'or':
      return or(...node.args.flatMap(casesOf));
    default:
      return node;
  }
}

/** Joins sums within sums, and otherwise leaves working as a rule wrote it. */
export function flattened(expr: Expr): Expr {
  const node = mapArgs(expr, flattened);
  return node.op === 'add' ? { ...node, args: node.args.flatMap(openAddendsOf) } : node;
}

function tidyFraction(top: Expr, bottom: Expr): Expr {
  const [above, below] = [splitSign(top), splitSign(bottom)];
  if (above.negative === below.negative) return lowestTerms(top, bottom) ?? frac(top, bottom);
  if (above.size.op !== 'number' || below.size.op !== 'number') {
    return neg(frac(bare(above.size), bare(below.size)));
  }
  const size = lowestTerms(above.size, below.size);
  return size ? neg(size) : frac(top, bottom);
}

/** A fraction of whole numbers that cannot be reduced is a number, not a division to be done. */
function lowestTerms(top: Expr, bottom: Expr): Expr | null {
  if (top.op !== 'number' || bottom.op !== 'number' || bottom.value.lte(1)) return null;
  const value = top.value.div(bottom.value);
  return bottom.value.equals(value.d) ? num(value) : null;
}
