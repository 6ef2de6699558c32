import { expect, test } from 'vitest';
import { evaluate } from './evaluate';
import { parseMath } from './parse';

const tex = String.raw;

function valueOf(math: string) {
  const expr = parseMath(math);
  return expr === null ? null : evaluate(expr);
}

test.each([
  ['-3^2', -9, 0],
  [tex`-2\frac{1}{2}`, -2.5, 0],
  ['0.5(12)', 6, 0],
  [tex`2\left[1+3\right]`, 8, 0],
  [tex`1{,}000+0{,}5+2,\!000`, 3000.5, 0],
  [tex`0.\overline{3}`, 1 / 3, 0],
  [tex`15\%\cdot 80`, 12, 0],
  [tex`\sqrt[3]{-8}+(-8)^{2/3}`, 2, 0],
  [tex`\sqrt{-4}\sqrt{-9}`, -6, 0],
  [tex`\frac{1+i}{1-i}`, 0, 1],
  [tex`\log_2 8+\log 100+\ln e`, 6, 0],
  [tex`\cos 60^\circ`, 0.5, 0],
  [tex`\binom{10}{3}+4!`, 144, 0],
  [tex`\sum_{i=1}^{100} i`, 5050, 0],
  [tex`\lfloor 0.1\cdot 30\rfloor+\gcd(4,6)`, 5, 0],
])('%s is %d + %di', (math, re, im) => {
  expect(valueOf(math)).toMatchObject({ re: expect.closeTo(re, 9), im: expect.closeTo(im, 9) });
});

test.each([
  '5/0',
  tex`\frac{1}{0.1+0.2-0.3}`,
  tex`\tan 90^\circ`,
  '2 3',
  '9^{9^{9}}',
  '9^{-9^{9}}',
  '(10^{9})!',
  tex`\sum_{k=1}^{1000000000} k`,
  tex`\sum_{a=1}^{999}\sum_{b=1}^{999}\sum_{c=1}^{999} abc`,
  tex`\sum_{k=10^{17}}^{10^{17}} k`,
  '('.repeat(900) + '1' + ')'.repeat(900),
  ')'.repeat(600) + '('.repeat(600),
  '-'.repeat(1900) + '1',
  tex`\sqrt`.repeat(300) + '2',
  '|'.repeat(999),
])('has no value where it is undefined or out of reach (%#)', (math) => {
  expect(valueOf(math)).toBeNull();
});
