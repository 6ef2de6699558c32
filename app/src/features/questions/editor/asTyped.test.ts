import { expect, test } from 'vitest';
import { asTyped } from './asTyped';

const tex = String.raw;

test.each([
  [tex`Solve $x^2 - 9 = 0$ for \(x\).`, 'Solve x^2 - 9 = 0 for x.'],
  [tex`$\frac{x+1}{3} \leq 2$`, '(x+1)/3 ≤ 2'],
  [tex`Simplify $\sqrt{x+2}$`, 'Simplify √(x+2)'],
])('%s is offered as %s', (read, typed) => {
  expect(asTyped(read)).toBe(typed);
});

test.each([
  tex`$\begin{bmatrix}1\\2\end{bmatrix}$`,
  tex`$\frac{1}{2}x = 4$`,
  tex`$\ce{2Mg + O2 -> 2MgO}$`,
  'Pens cost $5 and $10.',
])('%s stays as it is, since plain typing would change it', (read) => {
  expect(asTyped(read)).toBe(read);
});
