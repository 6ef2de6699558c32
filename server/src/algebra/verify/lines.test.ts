import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compareLines, satisfies } from './lines';

const tex = String.raw;

describe('compareLines', () => {
  test.each([
    ['2(x+1)', '2x+2', 'same'],
    ['(x+1)^2', 'x^2+1', 'different'],
    [tex`\frac{x^2-1}{x-1}`, tex`x+1,\quad x \ne 1`, 'same'],
    [tex`\sqrt{x^2}`, '|x|', 'same'],
    [tex`\sqrt{x^2}`, 'x', 'different'],
    [tex`\sqrt{-4}\sqrt{-9}`, '-6', 'same'],
    [tex`\log(xy)`, tex`\log x+\log y`, 'same'],
    [tex`1.4 \times 10^{-23}`, tex`1.5 \times 10^{-23}`, 'different'],
    ['2x+3=11', '2x=8', 'same'],
    ['2x+3=11', '2x=14', 'different'],
    ['x^2=3x', 'x=3', 'narrower'],
    ['x^2=3x', 'x=0, x=3', 'same'],
    ['x^2-6x+9=0', 'x=3', 'same'],
    ['(x-1)^4=0', 'x=1', 'same'],
    ['(x-2)(x+5)=0', tex`x-2=0 \text{ or } x+5=0`, 'same'],
    ['x^2-x-1=0', tex`x=\frac{1\pm\sqrt{5}}{2}`, 'same'],
    ['x^2+1=0', tex`\text{no solution}`, 'same'],
    ['x^2+1=0', 'x^2=-4', 'different'],
    ['x^3=8', tex`x=2, x=-1+\sqrt{3}i, x=-1-\sqrt{3}i`, 'same'],
    ['x^4=16', tex`x=2, x=\pm 2i`, 'narrower'],
    [tex`\sqrt{x+2}=x`, 'x+2=x^2', 'wider'],
    [tex`\sqrt{x+2}=x`, 'x=2', 'same'],
    [tex`2\sqrt{x}=x+1`, 'x=1', 'same'],
    [tex`\sqrt{x-5}=0`, 'x=5', 'same'],
    [tex`\frac{x}{x-2}=\frac{2}{x-2}`, 'x=2', 'wider'],
    [tex`\frac{x}{x-2}=\frac{2}{x-2}`, tex`\text{no solution}`, 'same'],
    [tex`\frac{x^2-1}{x-1}=2`, 'x=1', 'wider'],
    ['2x+2=2(x+1)', tex`\text{all real numbers}`, 'same'],
    ['2x+3=2x+5', '3=5', 'same'],
    ['|2x-1|=7', 'x=-3, x=4', 'same'],
    ['|x-500|=1', 'x=499', 'narrower'],
    ['2^{x+1}=32', 'x=4', 'same'],
    [tex`\log_2(x-3)=-10`, 'x=3+2^{-10}', 'same'],
    [tex`\log x=7`, 'x=10000000', 'same'],
    ['-2x<6', 'x>-3', 'same'],
    ['-2x<6', 'x<-3', 'different'],
    ['-2x<6', tex`x\ge -3`, 'wider'],
    ['|x-1|<2', '-1<x<3', 'same'],
    [tex`\frac{1}{x}<1`, tex`x<0 \text{ or } x>1`, 'same'],
    ['ax=b', tex`x=\frac{b}{a}, a\ne 0`, 'same'],
    [tex`A=\pi r^2`, tex`r=\sqrt{\frac{A}{\pi}}`, 'narrower'],
    ['A=P(1+rt)', 'A=P+Prt', 'same'],
    ['P=2l+2w', 'w=P-l', 'different'],
    [tex`\begin{cases}x+y=3\\x-y=1\end{cases}`, 'x=2, y=1', 'same'],
    ['y=2x+1, y=-x+4', '(x, y)=(1, 3)', 'same'],
    ['x=2y+1, x=-y+4', 'x=3, y=1', 'same'],
    ['x+y=3, x-y=1', '2x=4', 'wider'],
    ['x+y=3, x-y=1', 'x=1, y=2', 'different'],
    ['x+y=3, 2x+2y=7', tex`\text{no solution}`, 'same'],
    ['x+y=3, 2x+2y=6', 'y=3-x', 'same'],
    ['x+y+z=6, 2x-y+z=3, x+2y-z=2', 'x=1, y=2, z=3', 'same'],
    ['x+y=12000, 0.04x+0.05y=550', 'x=5000, y=7000', 'same'],
    ['2x+3', '2x=3', 'unknown'],
    ['9^{9^{9}}', '1', 'unknown'],
    ['x=9^{9^{9}}', 'x=1', 'unknown'],
    [tex`\sum_{k=1}^{1000000000} k`, '5', 'unknown'],
  ])('from %s to %s is %s', (before, after, change) => {
    expect(compareLines(before, after)).toBe(change);
  });

  test('takes letters as positive, given or complex when told to', () => {
    expect(compareLines(tex`\sqrt{8n^2}`, tex`2n\sqrt{2}`, { positive: true })).toBe('same');
    expect(compareLines('5j+k', '22', { given: { j: '4', k: '2' } })).toBe('same');
    expect(compareLines('x^3=8', 'x=2', { complex: true })).toBe('narrower');
  });

  test('finds every root of a cubic built from its roots', () => {
    const root = fc.integer({ min: -30, max: 30 });
    const property = fc.property(root, root, root, (a, b, c) => {
      const cubic = `x^3-(${a + b + c})x^2+(${a * b + b * c + a * c})x=${a * b * c}`;
      expect(compareLines(cubic, `x=${a}, x=${b}, x=${c}`)).toBe('same');
      expect(compareLines(cubic, `x=${a}, x=${b}, x=${c + 0.5}`)).not.toBe('same');
    });
    fc.assert(property, { seed: 7 });
  });

  test('accepts only the solution that a system was built from', () => {
    const six = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 6, maxLength: 6 });
    const property = fc.property(six, ([a = 0, b = 0, c = 0, d = 0, x = 0, y = 0]) => {
      fc.pre(a * d !== b * c);
      const system = `${a}x+(${b})y=${a * x + b * y}, ${c}x+(${d})y=${c * x + d * y}`;
      expect(compareLines(system, `x=${x}, y=${y}`)).toBe('same');
      expect(compareLines(system, `x=${x}, y=${y + 1}`)).toBe('different');
    });
    fc.assert(property, { seed: 7, numRuns: 40 });
  });
});

describe('satisfies', () => {
  test.each([
    [tex`\sqrt{x+2}=x`, '2', true],
    [tex`\sqrt{x+2}=x`, '-1', false],
    [tex`\frac{x}{x-2}=\frac{2}{x-2}`, '2', false],
    [tex`\ln x=\ln(2x+1)`, '-1', false],
    ['x^2+1=0', '-i', true],
    ['x+y=1', '1', null],
    ['x+=1', '1', null],
  ])('%s at x = %s gives %s', (line, x, result) => {
    expect(satisfies(line, { x })).toBe(result);
  });
});
