import fc from 'fast-check';
import { expect, test } from 'vitest';
import { evaluate } from './evaluate';
import { parseMath } from './parse';
import { typedToTex } from './typed';

const tex = String.raw;

test.each([
  ['sqrt(50)', tex`\sqrt{50}`],
  ['log_5 125', tex`\log_{5} 125`],
  ['Sqrt 50', tex`\sqrt{50}`],
  ['5√2/2', tex`\frac{5\sqrt{2}}{2}`],
  ['cbrt(x+1)', tex`\sqrt[3]{x+1}`],
  ['x² − 9', 'x^{2} - 9'],
  ['3/4 ÷ 1/2', tex`\frac{3}{4} \div \frac{1}{2}`],
  ['3/4 / 1/2', tex`\frac{\frac{3}{4}}{\frac{1}{2}}`],
  ['2 1/2', tex`2\frac{1}{2}`],
  ['2½', tex`2\frac{1}{2}`],
  ['２x＋3', '2x+3'],
  ['x^(n+1)', 'x^{n+1}'],
  ['2^10', '2^{10}'],
  ['x**-2', 'x^{-2}'],
  ['2^3^2', '2^{3^{2}}'],
  ['x<=3', tex`x\le3`],
  ['2pi r', tex`2\pi r`],
  ['2π/3', tex`\frac{2\pi}{3}`],
  ['|x|/2', tex`\frac{|x|}{2}`],
  ['abs(x-1)', '|x-1|'],
  ['log_2(8)', tex`\log_{2}(8)`],
  ['sin x/cos x', tex`\frac{\sin x}{\cos x}`],
  ['(x+1)/(x-1)', tex`\frac{x+1}{x-1}`],
  ['(1/2)^2', tex`\left(\frac{1}{2}\right)^{2}`],
  ['1/2x', tex`\frac{1}{2}x`],
  ['3/-4', tex`\frac{3}{-4}`],
  ['1,5x', '1{,}5x'],
  ['(1,5)', '(1, 5)'],
  ['6.02e23', tex`6.02\times 10^{23}`],
  ['15%', tex`15\%`],
  ['x=1 or x=2', tex`x=1 \text{ or } x=2`],
  [tex`\frac{1}{2}x^{2}+\sqrt[3]{8}`, tex`\frac{1}{2}x^{2}+\sqrt[3]{8}`],
  ['x^', 'x^{}'],
  ['sqrt(', tex`\sqrt{}`],
])('%s is typeset as %s', (typed, expected) => {
  expect(typedToTex(typed)).toBe(expected);
});

test('typed arithmetic keeps its value', () => {
  const { sum } = fc.letrec<Record<string, [string, number]>>((tie) => ({
    number: fc.integer({ min: 1, max: 9999 }).map((n) => [String(n / 10), n / 10]),
    factor: fc.oneof(
      { maxDepth: 3 },
      tie('number'),
      tie('sum').map(([text, value]): [string, number] => [`(${text})`, value]),
      tie('sum').map(([text, value]): [string, number] => [`(${text})²`, value ** 2]),
      tie('sum').map(([text, value]): [string, number] => [`sqrt(${text})`, Math.sqrt(value)]),
    ),
    term: fc
      .tuple(tie('factor'), fc.constantFrom('*', ' × ', '/', ' / ', '÷'), tie('factor'))
      .map(([[a, x], sign, [b, y]]) => [a + sign + b, /[*×]/.test(sign) ? x * y : x / y]),
    sum: fc.tuple(tie('term'), tie('number')).map(([[a, x], [b, y]]) => [`${a}+${b}`, x + y]),
  }));
  const property = fc.property(sum!, ([typed, value]) => {
    expect(evaluate(parseMath(typedToTex(typed))!)!.re / value).toBeCloseTo(1, 9);
  });
  fc.assert(property, { seed: 10 });
});

test('whatever is typed gives TeX with paired braces', () => {
  const key = fc.constantFrom(...'12x +-*/^_()[]{}|.,=%!√²', 'sqrt', 'log', 'pi');
  const property = fc.property(fc.string({ unit: key, maxLength: 25 }), (typed) => {
    const braces = typedToTex(typed).replace(/\\[{}]/g, '');
    expect(braces.split('{').length).toBe(braces.split('}').length);
  });
  fc.assert(property, { seed: 10, numRuns: 1000 });
});
