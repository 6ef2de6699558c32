import type Fraction from 'fraction.js';
import {
  add,
  baseOf,
  equation,
  exponentOf,
  has,
  letter,
  mentions,
  mul,
  neg,
  num,
  or,
  type Expr,
} from '../math/expr';
import { unknownPartOf, unknownPartsOf } from '../math/relations';
import {
  collected,
  fromTerms,
  negated,
  ONE,
  scaled,
  term,
  termOf,
  termsOf,
  toPower,
} from '../math/terms';
import { alike } from '../math/tex';
import { say } from '../math/text';
import type { Rule, Scene } from '../rule';
import { onEquations } from './balance';
import { pairWith } from './factoring';
import { exactLog } from './logarithms';
import { mayFactor } from './quadratics';

/** Whether `square` is `part` squared, as `x^4` is of `x^2` and `4^x` is of `2^x`. */
function isSquareOf(square: Expr, part: Expr, { settle }: Scene): boolean {
  const ratio = alike(baseOf(square), baseOf(part)) ? ONE : exactLog(baseOf(square), baseOf(part));
  return (
    !!ratio &&
    alike(settle(mul(num(ratio), exponentOf(square))), settle(mul(num(2), exponentOf(part))))
  );
}

export const quadraticInForm: Rule = {
  gist: 'treat it as a quadratic',
  hint: 'The same expression appears twice, once squared. Give it a name, and you have a quadratic.',
  apply: onEquations((line, unknown, scene) => {
    const [first, second, ...rest] = unknownPartsOf(line, unknown);
    if (!first || !second || rest.length || !mayFactor(scene)) return null;
    const [square, part] = isSquareOf(first, second, scene) ? [first, second] : [second, first];
    if (part.op === 'letter' || has(part, 'root') || !isSquareOf(square, part, scene)) return null;
    const terms = collected([...termsOf(line.args[0]), ...negated(termsOf(line.args[1]))]);
    if (terms.some(({ powers }) => powers.some(({ base }) => !mentions(base, unknown))))
      return null;
    const of = (kind: Expr): Fraction | undefined =>
      terms.find((each) => alike(unknownPartOf(each, unknown) ?? num(1), kind))?.coefficient;
    const [a, b, c] = [of(square), of(part), of(num(1))];
    const values = a && b && c && pairWith(b.neg().div(a), c.div(a));
    if (!values) return null;
    const u = letter(unknown === 'u' ? 'w' : 'u');
    const quadratic = equation(
      fromTerms([scaled(toPower(termOf(u), 2), a), scaled(termOf(u), b), term(c)]),
      num(0),
    );
    const factors = values.map(({ n, d, s }) =>
      add(fromTerms([scaled(termOf(u), d)]), s < 0n ? num(n) : neg(num(n))),
    );
    const cases = (name: Expr): Expr =>
      or(
        ...(values[0].equals(values[1]) ? [values[0]] : values).map((value) =>
          equation(name, num(value)),
        ),
      );
    return [
      {
        say: say`Let ${equation(u, part)}. The equation becomes the quadratic ${quadratic}.`,
        to: line,
        quiet: true,
      },
      {
        say: say`Factor it as ${equation(mul(...factors), num(0))}, which gives ${cases(u)}.`,
        to: line,
        quiet: true,
        method: 'factoring',
      },
      { say: say`Put ${part} back for ${u}.`, to: cases(part) },
    ];
  }),
};
