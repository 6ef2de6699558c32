import { expect, test } from 'vitest';
import { plainText } from './plainText';

test.each([
  [String.raw`$\frac{\sqrt{3^{2}+1}}{2\times10^{-3}}$`, '(√(3^2+1))/(2×10^-3)'],
  [String.raw`$\frac{\frac{1}{2}+1}{\frac{3}{4}}$`, '(1/2+1)/(3/4)'],
  [String.raw`$\frac{6\text{ m}}{\pi}$`, '(6 m)/π'],
  [String.raw`$\begin{array}{r|r}3 & 1\\ \hline & 1\end{array}$`, '3 1 1'],
])('nested math keeps its meaning as plain text: %s', (text, plain) => {
  expect(plainText(text)).toBe(plain);
});
