import { decline } from '../declined';
import { frac, num, signed, valueOf } from '../math/expr';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import { decimal } from './decimals';

export const percentAsNumber: Rule = {
  gist: 'write the percent as a number',
  hint: 'Percent means "out of a hundred". Write the percent as a decimal or a fraction first.',
  itemised: true,
  apply(node, { task, parent }) {
    if (node.op !== 'percent') return null;
    const value = valueOf(node.args[0]) ?? decline('a percent that is not a number');
    const hundredths = frac(node.args[0], num(100));
    const sentence = say`Percent means "out of a hundred", so divide by ${100}.`;
    if (task.notation === 'decimals')
      return { say: sentence, via: parent ? [] : [hundredths], to: num(value.div(100)) };
    return { say: sentence, to: value.d === 1n ? hundredths : decimal(value.div(100)) };
  },
};

export const asPercent: Rule = {
  gist: 'write it as a percent',
  hint: 'A percent counts hundredths. How many hundredths is this?',
  apply(line, { task, parent }) {
    const value = valueOf(line);
    if (task.wishes.form !== 'percent' || parent || !value) return null;
    const hundredths = value.mul(100);
    return {
      say: say`A percent counts hundredths, so multiply by ${100}: ${formula`${line} \cdot 100=${decimal(hundredths)}`}.`,
      to: signed(value.lt(0), { op: 'percent', args: [decimal(hundredths.abs())] }),
      last: true,
    };
  },
};
