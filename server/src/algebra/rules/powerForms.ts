import { frac, has, is, isNumber, num, pow, raised, root, valueOf, type Expr } from '../math/expr';
import { rootOf } from '../math/roots';
import { powerOf } from '../math/terms';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import type { Task } from '../task';

export const isFractionalPower = (node: Expr): boolean => powerOf(node).exponent.d > 1n;

/** Whether the line is the single power that the question asks for. */
export function isWantedPower(line: Expr, { wishes }: Task): boolean {
  if (wishes.form !== 'power' || line.op !== 'pow') return false;
  const [base, exponent] = [line.args[0], valueOf(line.args[1])];
  const isPlain = isNumber(base) || (has(base, 'letter') && !has(base, 'pow', 'root', 'frac'));
  return isPlain && !!exponent && (exponent.gt(0) || !wishes.positiveExponents);
}

export const rootAsPower: Rule = {
  gist: 'write the root as a power',
  hint: 'A root is a fractional exponent. Where in the fraction does the index of the root go?',
  apply(node, { task }) {
    const found = task.wishes.form === 'power' && rootOf(node);
    if (!found) return null;
    const { base, exponent } = powerOf(found.under);
    return {
      say: say`The index of a root becomes the denominator of an exponent: ${formula`\sqrt[n]{A^m}=A^{\frac{m}{n}}`}.`,
      to: pow(base, num(exponent.div(found.index))),
    };
  },
};

export const reciprocalAsPower: Rule = {
  gist: 'use a negative exponent',
  hint: 'A reciprocal can be written with a negative exponent.',
  apply(node, { task: { wishes } }) {
    if (wishes.form !== 'power' || wishes.positiveExponents || node.op !== 'frac') return null;
    if (!is(node.args[0], 1) || node.args[1].op !== 'pow') return null;
    const { base, exponent } = powerOf(node.args[1]);
    return {
      say: say`The reciprocal of a power has the opposite exponent: ${formula`\frac{1}{A^n}=A^{-n}`}.`,
      to: pow(base, num(exponent.neg())),
    };
  },
};

export const powerAsRoot: Rule = {
  gist: 'write the power as a root',
  hint: 'In a fractional exponent, the denominator is a root and the numerator is a power.',
  apply(node, { task }) {
    const { base, exponent } = powerOf(node);
    if (task.wishes.form !== 'radical' || exponent.d === 1n) return 'leave';
    if (has(base, 'pow', 'root', 'frac')) return 'leave';
    const radical = root(raised(base, Number(exponent.n)), Number(exponent.d));
    const reciprocal = exponent.lt(0) ? ' The minus sign asks for the reciprocal.' : '';
    return {
      say: say`The denominator of the exponent is the index of a root, and the numerator stays as a power.${reciprocal}`,
      to: reciprocal ? frac(num(1), radical) : radical,
      last: true,
    };
  },
};
