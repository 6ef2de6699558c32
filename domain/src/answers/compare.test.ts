import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compareAnswers } from './compare';

const tex = String.raw;

test.each([
  ['1/2', '0.5'],
  ['0,5', tex`$\frac{1}{2}$`],
  ['.5', tex`\(\boxed{\dfrac12}\)`],
  ['2 1/2', '2.5'],
  ['x=3', '3'],
  [' X = 3 ', '**x = 3**.'],
  ['3 = x', 'The answer is 3.'],
  ['2(x+1)', '2x+2'],
  ['2X+2', 'f(x) = 2x+2'],
  ['5sqrt2', tex`\sqrt{50}`],
  ['2/9y', tex`\frac{2}{9y}`],
  ['25x^3y^5z', '$25 x^{3} y^{5} z$'],
  ['0.333...', '1/3'],
  ['x+1', tex`x+1, x \neq 1`],
  ['5 cm, 7 cm', '7 cm and 5 cm'],
  ['1, 2', 'x=1, y=2'],
  ['3 r 2', '3 R2'],
  ['3-2i', '-2i+3'],
  ['10, -2', 'x=-2, x=10'],
  ['8,1', 'x=1, x=8'],
  ['x=10 or x=-2', tex`$x_1 = -2$ and $x_2 = 10$`],
  ['{1, 2}', tex`x \in \{2, 1\}`],
  ['±3', 'x = 3, x = -3'],
  ['x = 1 +/- sqrt(2)', tex`1-\sqrt{2}, 1+\sqrt{2}`],
  ['(1,2)', 'x=1, y=2'],
  ['y=2 and x=1', '(x, y) = (1, 2)'],
  ['(-16, -4)', '(-16,-4)'],
  ['3>x', 'x < 3'],
  ['(-inf, 3]', tex`x \le 3`],
  ['(1,3)', '1<x<3'],
  ['x>3 or x<-1', tex`(-\infty,-1)\cup(3,\infty)`],
  ['2x-y+1=0', 'y=2x+1'],
  ['y<2x+1', '2x-y>-1'],
  ['No solutions', tex`\text{no solution}`],
  ['all real numbers', tex`(-\infty, \infty)`],
  ['1,000', '1000'],
  ['1 000 000', '1 million'],
  ['1.234,5', '1,234.50'],
  ['$18', '18.00'],
  ['18 €', tex`\$18`],
  ['50 cents', '$0.50'],
  ['23 KG', '23kg'],
  ['16', '16m³'],
  ['0.09 L', tex`$90\,\text{mL}$`],
  ['12 square feet', '12 ft^2'],
  ['30', tex`30^\circ`],
  ['25%', '0.25'],
  ['25', '25 percent'],
  ['twenty-four', '24 apples'],
  ['12', 'She has 12 apples left.'],
  ['0.707', tex`\frac{\sqrt{2}}{2}`],
  ['1/3', tex`x = \frac{1}{3} \approx 0.33`],
  ['1.4e-3', tex`1.4 \times 10^{-3}`],
  ['b', '(B) NH4+'],
  ['nh₄⁺', '(B) NH4+'],
  ['  the  MITOCHONDRIA', 'Mitochondria.'],
  ['a) 5, b) 1/2', '(a) 5 (b) 0.5'],
])('%s is the same as %s', (given, expected) => {
  expect(compareAnswers(given, expected)).toBe('same');
  expect(compareAnswers(expected, given)).toBe('same');
});

test.each([
  ['15', '1.5'],
  ['15', '1,5'],
  ['12', '-12'],
  ['21/2', '2 1/2'],
  ['1,2', '2,1'],
  ['1,000', '1'],
  ['3', '3x'],
  ['2', '2 million'],
  ['2', '2pi'],
  ['3', '±3'],
  ['10', 'x=-2, x=10'],
  ['(2,1)', '(1,2)'],
  ['(2,-2)', '(3,-2)'],
  ['x=2, y=1', 'x=1, y=2'],
  ['x<=3', 'x<3'],
  ['x>3', 'x<3'],
  ['3', 'x<3'],
  ['2x=8', 'x=4'],
  ['y=2x-1', 'y=2x+1'],
  ['y>2x+1', 'y<2x+1'],
  ['x', '|x|'],
  ['0', 'no solution'],
  ['5 kg', '5 g'],
  ['20°C', '20 °F'],
  ['1, 2', '12'],
  ['5 cm', '5 cm²'],
  ['0.25%', '25%'],
  ['0.3', '1/3'],
  ['0.312', '0.311'],
  ['1000001', '1000000'],
  ['1e-20', '2e-20'],
  ['3:30', '1:10'],
  ['yes', 'No.'],
  ['c', '(B) NH4+'],
  ['a) 5 b) 7', '(a) 5 (b) 6'],
])('%s differs from %s', (given, expected) => {
  expect(compareAnswers(given, expected)).toBe('different');
  expect(compareAnswers(expected, given)).toBe('different');
});

test.each([
  ['Because of the treaty', 'Reparations after 1919 weakened the economy, and the crash ended it.'],
  ['the powerhouse of the cell', 'Mitochondria'],
  ['not 12', '12'],
  ['12 Millionen', '12'],
  ['2.500', '2500'],
  ['y=3', 'x=3'],
  ['5 north', '5 south'],
  ['It rose by 5', 'It fell by 5'],
  ['13.36', '13.357'],
  ['2', 'CO2'],
  ['', '12'],
  ['9^9^9', '1'],
  [tex`\sum_{k=1}^{1000000000} k`, '1'],
  ['('.repeat(5000), '1'],
])('only a person can judge some answers (%#)', (given, expected) => {
  expect(compareAnswers(given, expected)).toBe('unknown');
});

describe('with the question', () => {
  const titration = 'How much is needed?\n(A) 30.0 mL\n(B) 27 mL\n(C) 90.0 mL\n(D) 270 mL';
  const oxygen = 'Which has no oxygen? A. An aldehyde B. An alkane C. An ether';

  test.each([
    ['c', '90.0 mL', titration, 'same'],
    ['90', 'C', titration, 'same'],
    ['C) 90 ml', '(C)', titration, 'same'],
    ['27', 'C', titration, 'different'],
    ['91', 'C', titration, 'different'],
    ['(C) 27 mL', 'C', titration, 'unknown'],
    ['alkane', 'B', oxygen, 'same'],
    ['b an alkane', 'B', oxygen, 'same'],
    ['an ether', '(B) An alkane', oxygen, 'different'],
    ['3cab', '3abc', 'Simplify 3a*b*c*1', 'same'],
    ['1,648', '1.648', 'Wie lang ist das Seil?', 'same'],
    ['5m', '5', 'How long is the rope?', 'same'],
    ['5', '5 m', 'Simplify 2m + 3m', 'different'],
    ['2(1+x)', '2x+2', 'Expand $2(x+1)$.', 'different'],
    ['sqrt(50)', tex`5\sqrt{2}`, tex`Simplify: $\sqrt{50}$`, 'different'],
    ['3/4 ÷ 1/2', '1.5', '3/4 ÷ 1/2 =', 'different'],
    ['0.0014', tex`1.4\times10^{-3}`, 'Write $0.0014$ in scientific notation', 'different'],
    ['2x+3=11', 'x=4', 'Solve 2x+3=11', 'different'],
    ['P=2l+2w', 'w=(P-2l)/2', 'Solve P=2l+2w for w', 'different'],
    ['x^2+1', 'x^2+1', 'Factor $x^2+1$ if you can.', 'same'],
    ['1/2', '0.5', 'Ann ate 1/2 of a pizza. How much of it is left?', 'same'],
  ])('%s beside %s (%j) is %s', (given, expected, question, result) => {
    expect(compareAnswers(given, expected, question)).toBe(result);
  });
});

test('a fraction agrees with its multiples and with no neighbour', () => {
  const whole = fc.integer({ min: 1, max: 500 });
  const property = fc.property(whole, whole, whole, (a, b, k) => {
    expect(compareAnswers(`${a * k}/${b * k}`, tex`\frac{${a}}{${b}}`)).toBe('same');
    expect(compareAnswers(`${a * k + 1}/${b * k}`, tex`\frac{${a}}{${b}}`)).toBe('different');
  });
  fc.assert(property, { seed: 10 });
});

test('any text can be compared, and never differs from itself', () => {
  const key = fc.constantFrom(...'120xy +-*/^_(){}|.,=<%!$', 'sqrt', '\\frac', ' or ', 'kg');
  const property = fc.property(fc.string({ unit: key, maxLength: 12 }), (text) => {
    expect(compareAnswers(text, text)).not.toBe('different');
  });
  fc.assert(property, { seed: 10, numRuns: 500 });
});
