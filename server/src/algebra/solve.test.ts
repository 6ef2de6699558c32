import { describe, expect, test } from 'vitest';
import { solve } from './solve';

const tex = String.raw;

function solved(question: string) {
  const outcome = solve(question);
  expect(outcome).not.toHaveProperty('reason');
  return outcome.solution!;
}

describe('the answer', () => {
  test.each([
    ['x^2=3x', 'x=0, x=3'],
    [tex`\frac{x}{x-2}=\frac{2}{x-2}`, tex`\text{no solution}`],
    ['2x+2=2(x+1)', tex`\text{all real numbers}`],
    [tex`\sqrt{x^2}`, tex`\left|x\right|`],
    ['sqrt(x^2+6x+9)', tex`\left|x+3\right|`],
    ['-3^2', '-9'],
    [tex`\sqrt{-4}\sqrt{-9}`, '-6'],
    ['0.1+0.2', '0.3'],
    ['5/0', tex`\text{undefined}`],
    ['Evaluate (b+2)/(b^2-4) when b = -2', tex`\text{undefined}`],
    [tex`Write $0.1\overline{6}$ as a fraction`, tex`\frac{1}{6}`],
    ['Write 2/3 as a decimal', tex`0.\overline{6}`],
    ['Write 17/5 as a mixed number', tex`3\frac{2}{5}`],
    ['Write 0.00045 in scientific notation', tex`4.5 \times 10^{-4}`],
    ['Write 3.2 x 10^5 in standard notation', '320000'],
    ['12 is what percent of 48?', tex`25\%`],
    ['Round 2.675 to 2 decimal places', '2.68'],
    ['Round 2548 to 2 significant figures', '2500'],
    ['Round 9.995 to 3 significant figures', '10.0'],
    ['Solve 2x^2-7x+4=0 to 3 significant figures', 'x=0.719, x=2.78'],
    ['Use synthetic division to divide x^3-2x+5 by x-3', tex`x^{2}+3x+7+\frac{26}{x-3}`],
    [tex`State the excluded values: $\frac{x}{x-1} \div \frac{x+2}{x-3}$`, 'x=-2, x=1, x=3'],
    ['2^(x+1)=3^x', tex`x=\frac{\ln 2}{\ln\left(\frac{3}{2}\right)}`],
    ['8^(-2/3)', tex`\frac{1}{4}`],
    ['i^23', '-i'],
    ['log(4) + log(25)', '2'],
    [tex`\sqrt[3]{2}\sqrt{3}`, tex`\sqrt[6]{108}`],
    [tex`\frac{a-b}{\sqrt{a}-\sqrt{b}}`, tex`\sqrt{a}+\sqrt{b}`],
    ['Factor -x^2+5x-6', '-(x-2)(x-3)'],
    ['Factor x^2+2xy+y^2-9', '(x+y-3)(x+y+3)'],
    ['Factor out the GCF: 4x^3-16x', tex`4x\left(x^{2}-4\right)`],
    ['Factor 2y(y-3)+7(3-y)', '(y-3)(2y-7)'],
    ['Factor (n+1)^2-2(n+1)-15', '(n+4)(n-4)'],
    ['Factor t(t-7)+10', '(t-2)(t-5)'],
    ['Factor p^2+3pq+5q^2', 'p^{2}+3pq+5q^{2}'],
    ['Simplify 6^7 ÷ 6^3, leaving your answer in index form', '6^{4}'],
    ['Write $y^2 \\cdot y^{-7}$ in the form $y^k$', 'y^{-5}'],
    [tex`Write $\sqrt[7]{m^3}$ with a rational exponent`, tex`m^{\frac{3}{7}}`],
    ['Write k^(-2/3) in radical form', tex`\frac{1}{\sqrt[3]{k^{2}}}`],
    [tex`Express $(1-\sqrt{3})^2$ in the form $p+q\sqrt{3}$`, tex`4-2\sqrt{3}`],
    ['Simplify sqrt(25y^2). Use absolute value bars if needed.', tex`5\left|y\right|`],
    [tex`Simplify $\sqrt{y^2}$, where $y>0$`, 'y'],
    [tex`\sqrt{\sqrt[5]{y}}`, tex`\sqrt[10]{y}`],
    [tex`3^{\log_3 11}`, '11'],
    ['log_4(64) = n', 'n=3'],
    ['1 1/2 y = 6', 'y=4'],
    ['What percent of 7 is 2? Round to the nearest tenth.', tex`28.6\%`],
    ['Solve p+q=9 and p-q=1. Give the answer as an ordered pair.', tex`\left(5, 4\right)`],
    ['Find the equation of the vertical line through (5, 2)', 'x=5'],
    ['Find the line through the origin and (3, 2) in the form ax+by+c=0', '2x-3y=0'],
    ['x^3-8=0', tex`x=2, x=-1-i\sqrt{3}, x=-1+i\sqrt{3}`],
    ['x^4-3x^2-4=0', 'x=-2, x=2, x=-i, x=i'],
    ['Find all real solutions of x^2+4=0', tex`\text{no solution}`],
    ['(x-1)^(2/3)=4', 'x=-7, x=9'],
    ['|x-1| = 2x+4', 'x=-1'],
    ['4^x - 6*2^x + 8 = 0', 'x=1, x=2'],
    ['2^x = 10', tex`x=\log_{2} 10`],
    ['Solve 5e^(0.2t) = 40. Round to the nearest hundredth.', 't=10.40'],
    ['log_x(49) = 2', 'x=7'],
    ['|x+1| >= 4', tex`x \le -5 \text{ or } x \ge 3`],
    ['x + 3 > 1 and 2x < 10', '-2<x<5'],
    ['Solve 4 - x ≤ 9 and give interval notation', tex`\left[-5, \infty\right)`],
    ['Solve A = P(1+rt) for t', tex`t=\frac{A-P}{Pr}`],
    ['2x+4y=6 and x+2y=3', tex`\text{infinitely many solutions}`],
    ['y=3x+1, y=3x-2', tex`\text{no solution}`],
    ['Find the slope of the line through (-1, 4) and (-1, 7)', tex`\text{undefined}`],
    ['Find the slope and y-intercept of 4x - 2y = 10', 'm=2, b=-5'],
    ['Find the y-intercept of 2x + 3y = 9', '(0, 3)'],
    ['Find the intercepts of 2x + 3y = 12', '(6, 0), (0, 4)'],
    [
      'Find the equation of the line perpendicular to y = 2x through (4, -1), in standard form',
      'x+2y=2',
    ],
  ])('to %s is %s', (question, answer) => {
    expect(solved(question).finalAnswer).toBe(answer);
  });
});

test('a step is a sentence that says what and why, and then the math', () => {
  expect(solved('2x+3=11')).toEqual({
    readAs: tex`Solve \(2x+3=11\).`,
    hint: expect.stringContaining('by itself'),
    steps: [
      [
        tex`Subtract \(3\) from both sides, to leave the term with \(x\) alone.`,
        tex`\[2x+3-3=11-3\]`,
        tex`\[2x=8\]`,
      ],
      [
        tex`Divide both sides by \(2\), to undo the multiplication.`,
        tex`\[\frac{2x}{2}=\frac{8}{2}\]`,
        tex`\[x=4\]`,
      ],
      [
        tex`Check by putting \(x=4\) into the original equation. Both sides agree.`,
        tex`\[2(4)+3=11\]`,
        tex`So \(x=4\).`,
      ],
    ].map((lines) => lines.join('\n')),
    concise: [tex`Subtract \(3\), then divide by \(2\).`, tex`\[x=4\]`].join('\n'),
    finalAnswer: 'x=4',
  });
});

test.each([
  ['finishes a bracket first', '2^3+3(7-3*2)', 'Inside the brackets, multiply first'],
  ['shows the product of whole numbers', '0.6*0.07', tex`6 \cdot 7=42`],
  ['groups terms as they were written', 'Factor xy+3y+2x+6', '(xy+3y)+(2x+6)'],
  ['says when it reorders terms', 'Factor xy+6+3y+2x', 'Reorder the terms'],
  ['explains a negative divisor', 'Divide 6x^2-3x by -3x', 'each sign changes'],
  ['names each operation', 'sqrt(x+4)-x+2=0', tex`Add \(x\) and subtract \(2\)`],
  ['factors a denominator', '1/(x-2)=5/(x^2-4)', 'x^{2}-4=(x-2)(x+2)'],
  ["quotes Pascal's triangle", 'Expand (a+b)^9', '1, 9, 36, 84, 126'],
  ['breaks a long line at its equals sign', '6x-3-2x-8', '\\]\n\\[=(6-2)x'],
])('the first step %s: %s', (_, question, words) => {
  expect(solved(question).steps[0]).toContain(words);
});

test('the hint for a perpendicular line points to the slopes', () => {
  const { hint } = solved('Find the line through (6, 2) perpendicular to y = 3x + 1');
  expect(hint).toContain('slopes of perpendicular lines');
});

test('the check of a logarithmic equation brings both sides to the same number', () => {
  const check = solved('2log(x) = log(2) + log(x+4)').steps.at(-1);
  expect(check?.match(/1\.204/g)).toHaveLength(2);
});

test('the concise answer names no idea that the steps did not use', () => {
  const { concise } = solved('2log(x) = log(2) + log(x+4)');
  expect(concise).toMatch(/^Gather the logarithms/);
  expect(concise).not.toContain('as a power');
});

test('a false solution is tested and rejected in a step of its own', () => {
  const { steps, finalAnswer } = solved(tex`\sqrt{x+2}=x`);
  expect(steps).toContainEqual(expect.stringMatching(/^Test \\\(x=-1\\\).*rejected/));
  expect(finalAnswer).toBe('x=2');
});

test('dividing by a negative number turns an inequality round, and says so', () => {
  const { steps, finalAnswer } = solved('-2x<6');
  expect(steps[0]).toContain('the inequality turns round');
  expect(finalAnswer).toBe('x>-3');
});

test('an equation without real solutions says so, and then gives the complex ones', () => {
  const { concise, finalAnswer } = solved('x^2+1=0');
  expect(concise).toContain('There is no real solution. The complex solutions are');
  expect(finalAnswer).toBe('x=-i, x=i');
});

test.each([
  [tex`\frac{x^2-1}{x-1}`, tex`x \ne 1`],
  ['Simplify 1/x + 1/(x-2) and state the excluded values', tex`x \ne 2`],
  ['ax=b for x', tex`a \ne 0`],
  ['sqrt(18x^3)', tex`x \ge 0`],
  ['Solve v = sqrt(2gh) for h', tex`v \ge 0`],
])('%s states its condition %s in a step and beside the answer', (question, condition) => {
  const { steps, concise } = solved(question);
  expect(steps.join()).toContain(condition);
  expect(concise).toContain(condition);
});

test.each([
  ['x^2+6x+5=0', 'two numbers whose product'],
  ['x^2+6x+5=0\n\nuse the quadratic formula', 'discriminant'],
  ['Solve (x+1)(x+5)=0 by completing the square', 'complete the square'],
  ['Use logarithms to solve 2^x=32', 'Take the logarithm'],
  ['Solve by substitution: x+y=3, x-y=1', 'in place of'],
  ['Solve by elimination: y=3-x, y=x-1', 'so they cancel'],
])('%j is worked by the method that it names, or else the easiest', (question, words) => {
  expect(solved(question).steps.join()).toContain(words);
});

test.each([
  'Solve x^2+x-1=0 by factoring',
  'x^2 > 4',
  'Find the excluded values of 1/(x^2-2)',
  'Use synthetic division to divide 4x^2-1 by 2x-1',
  '1/x > 2',
  'x = |x|',
  'y = x^2, y = x + 2',
  'x^5-x-1=0',
  '0^0',
  'sqrt(3+2sqrt(8))',
  '(x+1)^8(x+2)^8',
])('%s is declined, since the rules cannot finish it', (question) => {
  expect(solve(question).solution).toBeNull();
});
