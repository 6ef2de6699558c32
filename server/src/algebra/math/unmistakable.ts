import { bracketed, replace, type Expr } from './expr';
import { tex, type Notation } from './tex';

const LETTER_BEFORE_BRACKET = /(?<!\\[a-z]*)[a-z](?=(\\left)?\()/gi;

/** TeX for the verifier, which could take `P(1 + r)` for a function and `2½x` for `2 · ½ · x`. */
export function unmistakableTex(line: Expr, notation?: Notation): string {
  const guarded = replace(line, (node) => (node.op === 'mixed' ? bracketed(node) : null));
  return tex(guarded, notation).replace(LETTER_BEFORE_BRACKET, '$& \\cdot ');
}
