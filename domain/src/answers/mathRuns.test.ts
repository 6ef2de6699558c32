import fc from 'fast-check';
import { expect, test } from 'vitest';
import { withTypesetMath } from './mathRuns';

const tex = String.raw;

test.each([
  ['solve 2X + 3 = 11.', tex`solve \(2X + 3 = 11\).`],
  ['3) 2x＋3 = 11', tex`3) \(2x+3 = 11\)`],
  ['(a) x² − 9 = 0', tex`(a) \(x^{2} - 9 = 0\)`],
  ['4. Simplify sqrt(50)', tex`4. Simplify \(\sqrt{50}\)`],
  ['What is 2 1/2 + 1/4?', tex`What is \(2\frac{1}{2} + \frac{1}{4}\)?`],
  ['Solve y = mx + b for m', tex`Solve \(y = mx + b\) for m`],
  ['Rearrange v = u + at to find t', tex`Rearrange \(v = u + at\) to find t`],
  ['Solve ax - by = c for y', tex`Solve \(ax - by = c\) for y`],
  ['A = 1/2 bh for h', tex`\(A = \frac{1}{2} bh\) for h`],
  ['ax=b for x', tex`\(ax=b\) for x`],
  ['x+y=3, x-y=1', tex`\(x+y=3\), \(x-y=1\)`],
  ['x+y=3\n-x+y=1', '\\(x+y=3\\)\n\\(-x+y=1\\)'],
  ['Is y=2x a line (or not)?', tex`Is \(y=2x\) a line (or not)?`],
  ['the line through (1, 2) and (3,-4)', tex`the line through \((1, 2)\) and \((3,-4)\)`],
  ['5-sqrt(5)', tex`\(5-\sqrt{5}\)`],
  ['-2x<6', tex`\(-2x<6\)`],
  ['|x - 1| >= 3', tex`\(|x - 1| \ge 3\)`],
  [
    'Its area is 54 m^2 and it is 6 m long',
    tex`Its area is \(54\text{ m}^{2}\) and it is 6 m long`,
  ],
  ['V = 12 cm³', tex`\(V = 12\text{ cm}^{3}\)`],
  ['Find 3 m^2 when m = 2', tex`Find \(3 m^{2}\) when \(m = 2\)`],
  ['12 x 4', tex`\(12 \times 4\)`],
  ['Résous 4x − 3 = 9', tex`Résous \(4x - 3 = 9\)`],
  ['解方程2x+3=11', tex`解方程\(2x+3=11\)`],
])('marks the math in %j', (typed, expected) => {
  expect(withTypesetMath(typed)).toBe(expected);
});

test.each([
  'Pens cost $5 and $10, so $2x+5=15$.',
  tex`Take \(k=4\).`,
  'A 3-digit number on the x-axis, and/or a 5-day week at 60 km/h or 3 m/s',
  'Read pages 10-12 by 3/4/2027 (the war of 1914-1918)',
  "It's the 2nd time that C++ and COVID-19 come up: see https://example.com/a/1+2",
  'What does `2**3` print?',
  'Why does it slow down above 40 °C?',
  '('.repeat(5000) + '1+1' + ')'.repeat(5000),
])('leaves prose, prices and TeX alone (%#)', (text) => {
  expect(withTypesetMath(text)).toBe(text);
});

test('marks a formula between any words, and only once', () => {
  const words = fc.array(fc.constantFrom('Solve', 'the', 'for', 'when', 'équation:', 'is', '$5,'));
  const formula = fc.constantFrom('2x+3=11', '(x+1)(x-2)', '-3<y', '|x|=4', 'a+b');
  const property = fc.property(words, formula, words, (before, math, after) => {
    const marked = withTypesetMath([...before, math, ...after].join(' '));
    expect(marked).toBe([...before, `\\(${math}\\)`, ...after].join(' '));
    expect(withTypesetMath(marked)).toBe(marked);
  });
  fc.assert(property, { seed: 10 });
});
