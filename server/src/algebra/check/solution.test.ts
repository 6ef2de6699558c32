import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { checkSolution } from './solution';

const tex = String.raw;
const checkStep = (step: string) => checkSolution({ question: '', steps: [step] }).steps[0]!;

/** One letter a step: checked, mismatch or unchecked. */
function verdicts(question: string, steps: string[]) {
  return checkSolution({ question, steps })
    .steps.map(({ verdict }) => verdict[0])
    .join('');
}

describe('arithmetic', () => {
  test.each([
    ['She buys 12 × 4 = 46 eggs.', '12 × 4 is 48, not 46'],
    ['On day 2 he earns 8 hours x $15/hour = **$110**.', '8 × 15 is 120, not 110'],
    ['So 12 times 4 is 46.', '12 × 4 is 48, not 46'],
    ['20% of 50 = 12', '20% × 50 is 10, not 12'],
    [tex`\[\frac{1}{2}+\frac{1}{4}=\frac{2}{6}\]`, '1/2+1/4 is 0.75, not 2/6'],
    [tex`\begin{aligned}A&=3^2+4^2\\&=9+18\\&=27\end{aligned}`, '3^2+4^2 is 25, not 9+18'],
    [tex`$v=\frac{100\text{ m}}{20\text{ s}}=4\,\text{m/s}$`, '100/20 is 5, not 4'],
    ['1234 * 56 = 69,105', '1234 × 56 is 69104, not 69,105'],
    ['$-3^2=9$', '-3^2 is -9, not 9'],
    ['Total = 3 × 4\nTotal = 14', '3 × 4 is 12, not 14'],
    ['0.3 × 0.2 = 0.6', '0.3 × 0.2 is 0.06, not 0.6'],
    ['15% × 80 = 1200', '15% × 80 is 12, not 1200'],
    ['17 ÷ 5 = 3 remainder 4', '17 ÷ 5 is 3.4, not (3+4/5)'],
    ['$(7, 24+25)=(7, 48)$', '24+25 is 49, not 48'],
    ['6*(2/3) = 1 hours', '6 × (2/3) is 4, not 1'],
    ['一共有3×4=14个', '3 × 4 is 12, not 14'],
  ])('finds the slip in %s', (step, detail) => {
    expect(checkStep(step)).toEqual({ verdict: 'mismatch', detail });
  });

  test.each([
    '0.1 + 0.2 = 0.3',
    '22/7 = 3.14',
    '19 ÷ 5 = 3 remainder 4',
    '17 ÷ 5 = 3 R2',
    'So 3 + 4 = 7!',
    '2/3 = 66 2/3%',
    'Check: $3(6-2) = 12$ ✓',
    '50.0 mL = 0.0500 L',
    '7/20 * 100 = 35%',
    '$80 + 10% = $88',
    '2 1/2 + 1/4 = 2 3/4',
    '3/4 ÷ 1/2 = 1.5',
    '2 + 3 = 5 * 2 = 10',
    'Il paie 2 × 7,50 € = 15 €',
    '1.200 + 300 = 1.500',
    '1 hour + 30 minutes = 90 minutes',
    '- 5 + 3 = 8',
    tex`$\sin 30=0.5$`,
    tex`$\tan^{-1}(1)=45^\circ$`,
    tex`$\sqrt{-4}\sqrt{-9}=-6$`,
    tex`$\frac{6.63\times10^{-34}}{3}\approx2.2\times10^{-34}$`,
  ])('finds a fair reading of %s', (step) => {
    expect(checkStep(step)).toEqual({ verdict: 'checked', detail: 'Arithmetic recomputed' });
  });

  test.each([
    'Mitochondria make ATP.',
    'The derivative of x^3 = 3x^2, and the derivative of 2x^2 = 4x.',
    '$2H_2 + O_2 = 2H_2O$',
    '2 Na + 2 H2O = 2 NaOH + H2',
    '1 box = 12 eggs',
    'Week 2 = 3 + 4',
    tex`$\pi(\text{radius})^2=49\pi$`,
    '100L + 3.13L ≈ 100L',
    'The rest + 5 + 3 = 20',
    '2 quarters + 3 dimes = 80 cents',
    '3:45 + 0:30 = 4:15',
    '2 hours 30 minutes + 45 minutes = 3 hours 15 minutes',
    'In base 2, 1 + 1 = 10',
    tex`That gives $\sqrt{1}=-1$, which is false.`,
    tex`$\int_0^1 2x\,dx=3-1=2$`,
    'Let the width be w, so that 2w + 10 = 30.',
  ])('neither flags nor vouches for %s', (step) => {
    expect(checkStep(step)).toEqual({ verdict: 'unchecked', detail: null });
  });

  test('tells a right result from a wrong one, whatever words surround it', () => {
    const number = fc.integer({ min: 3, max: 999 });
    const frame = fc.constantFrom(
      'In 2 weeks she reads A pages + B pages = C pages in 3 books.',
      'Total: $A + $B = $C, which is 10 more.',
      tex`Hence \(n = A + B = \boxed{C}\).`,
      'Add them (A+B=C) and go on.',
    );
    const property = fc.property(frame, number, number, fc.boolean(), (text, a, b, slips) => {
      const step = text.replace(
        /\b[ABC]\b/g,
        (name) => `${{ A: a, B: b, C: a + b + +slips }[name]}`,
      );
      expect(checkStep(step).verdict).toBe(slips ? 'mismatch' : 'checked');
    });
    fc.assert(property, { seed: 8 });
  });
});

describe('algebra', () => {
  test.each([
    ['Solve 2x+3=11', ['2x = 8', 'x = 4'], 'cc'],
    ['Solve 2x+3=11', ['2x = 11 + 3', '2x = 14', 'x = 7'], 'mcc'],
    ['Solve 2x+3=11', ['Subtract 3: $2x=8$', 'So $x=8-2=6$.'], 'cm'],
    ['Résous 4x − 3 = 9', ['On ajoute 3 : 4x = 6'], 'm'],
    ['Solve 2x+3=11', ["Let's subtract 3: 2x=8, x=5"], 'm'],
    ['Solve x^2=16', ['Take the square root: x=8'], 'm'],
    ['Solve 2x^2+3x-2=0', ['a=2, b=3, c=-2', tex`$x=\frac{-b\pm\sqrt{b^2-4ac}}{2a}$`], 'uc'],
    [tex`Solve $\sqrt{x+2}=x$`, ['$x-2=x^2$'], 'm'],
    ['Solve 2(x+3)=14', ['2x+6=14, 2x=20'], 'm'],
    ['Solve 3x=10', [tex`$x\approx3.33$`], 'c'],
    ['Solve x^2-5x+6=0', ['(x-2)(x-3)=0', 'x-2=0 or x-3=0', 'x=2 or x=3'], 'ccc'],
    ['Solve x^2-5x+6=0', ['(x-2)(x+3)=0'], 'm'],
    ['Solve x^2-5x+6=0', ['x=2 or x=-3'], 'm'],
    ['Solve x^2-2x-1=0', [tex`$x=\frac{2\pm\sqrt{8}}{2}$`, tex`$x=2\pm\sqrt{2}$`], 'cm'],
    [tex`Solve $\sqrt{x+2}=x$`, ['$x+2=x^2$', '$x=2$ or $x=-1$'], 'cc'],
    ['Solve 6/(x-2)=3', ['The denominator vanishes for x-2=0.', '6=3(x-2)'], 'uc'],
    ['Solve -2x<6', ['x > -3', 'x < -3'], 'cm'],
    ['Solve x+y=3 and x-y=1', ['Add them: 2x=4', 'x=2', 'So y=5'], 'ccm'],
    ['Solve P=2l+2w for w', ['2w=P-2l', 'w=(P-2l)/4'], 'cm'],
    ['Expand (x+1)^2', ['(x+1)^2 = x^2+1'], 'm'],
    ['Simplify 2(x+3)+4x', ['2x+6+4x', '= 6x+6', '= 12x'], 'ccm'],
    ['3+4*3', ['4*3', '3+12', '7*3'], 'ucm'],
    ['How many of each?', ['Heads: g+s=20', 'Legs: 2g+4s=70', 'So 2s=30.'], 'uuc'],
    ['Complete the table for y=2x+1', ['If x=1, y=3', 'If x=2, y=5'], 'cc'],
  ])('%s, worked as %j, gives %s', (question, steps, expected) => {
    expect(verdicts(question, steps)).toBe(expected);
  });

  test.each<[string, string, string[], string]>([
    ['a given function', 'f(x)=x^2+2. Find f(f(1)).', ['f(1) = 3', 'f(f(1)) = f(3) = 12'], 'cm'],
    ['a function that a step defines', '', ["g'(t) = 4t - 1", "g'(2) = 9"], 'um'],
    ['an inverse', 'Take $h(3)=8$.', ['$h^{-1}(8)=3$', '$h^{-1}(8)=5$'], 'cm'],
    ['a letter before a bracket', '', ['$y = kx$', '20 = k(5), so k = 15'], 'um'],
    ['an exponent', 'Sketch x^2+2x+y^2=3', ['So (x+1)^3+y^2=4'], 'm'],
    ['a factoring that keeps one root', 'Solve x^2+x-2=0', ['0 = x^2+x-2 = (x+3)(x-1)'], 'm'],
    ['a factoring after a trial', '', ['Try x=1.', 'x^3-7x+6 = (x-1)(x^2+x-5)'], 'um'],
    ['a link of a chain', '', ['w = 12k/8 = 3k/4'], 'm'],
    ['the second case', 'Solve |x+1|=6', ['x+1=6 or x+1=-5'], 'm'],
    ['a value said twice', 'Solve n/4=6', ['So n=4*6, or n=28'], 'm'],
    ['the second of two values', 'Solve a+b=9, a-b=1', ['So a=5 and b=3'], 'm'],
    ['a value that prose follows', 'Solve 4t=6', ['So $t=2$ and we are done.'], 'm'],
    ['a formula', '', ['$A=P(1+r)^n$, $P=900$, $r=0.02$, $n=4$', '$A=900(1.2)^4$'], 'um'],
    ['a length', '', ['$PQ^2=169$', 'So $PQ=14$.'], 'um'],
    ['a result with its unit in prose', '', ['$T=40+273=303$ K'], 'm'],
    ['numbered roots', 'Löse x^2-3x-10=0', ['$x_1=5$ und $x_2=-3$'], 'm'],
    ['roots in Spanish', 'Resuelve x^2=4x', ['$x=0$ o $x-4=0$', '$x=0$ y $x=5$'], 'cm'],
    [
      'an inequality that a step sets up',
      '',
      ['5+4n ≤ 33', 'Subtract 5: 4n ≤ 28', 'So n ≤ 8'],
      'ucm',
    ],
  ])('finds a slip in %s', (_, question, steps, expected) => {
    expect(verdicts(question, steps)).toBe(expected);
  });

  test.each<[string, string, string[]]>([
    ['a parallel line', 'Find the parallel to y=5x+2 through (0,9).', ['So y=5x+9.']],
    ['a graph built in stages', '', ['y=(x+1)^2', 'Multiply by 4: y=4(x+1)^2']],
    ['a changed formula', 'The radius is doubled.', ['$A=3r^2$', 'So $A=3(2r)^2$.']],
    ['two parts', 'Solve (a) $4x=20$ (b) $x+2=9$', ['(a) $x=5$', '(b) $x=7$']],
    ['two systems', '(a) $x+y=5$, $x-y=3$ (b) $x+y=2$, $x-y=8$', ['Adding gives $2x=8$.']],
    ['a point on trial', 'Does (2,5) solve x+y=7 and x-y=1?', ['Substitute x=2 and y=5.']],
    ['a choice on trial', 'Which solves 2x+1=9? A) 3 B) 4', ['Option A, x=3, gives 7.']],
    ['a test that a function fails', 'Is x-1 a factor of p(x)=x^2+4?', ['That takes p(1)=0.']],
    ['a function in pieces', 'f(x)=2x for x<1, and 7 elsewhere.', ['f(4)=7']],
    ['a function of degrees', tex`Take $h(t)=4\sin t$.`, ['$h(30)=2$']],
    ['a form to aim for', 'Factor x^2+8x+15', ['x^2+8x+15 = (x+p)(x+q)']],
    ['rounding that was asked for', 'Give c to the nearest metre.', ['c^2=90', 'So c=9.']],
    ['22/7 for π', '', [tex`$C=2\pi r$, $r=14$`, tex`So $C=2\times\frac{22}{7}\times14$.`]],
    ['a letter used again', '', ['x-4=0, so it is 4.', 'Then 2x-6=0.']],
    ['a derivative set to zero', 'f(x)=x^2-4x', ["f'(x)=2x-4", 'Solve f(x)=0.', "Solve f'(x)=0."]],
    ['ends listed with roots', '', ['x^2=4, so x=2.', 'We compare x=0, x=2 and x=5.']],
    ['a count rounded down', '', ['4n ≤ 30', 'Divide by 4: n ≤ 7']],
    ['two inequalities at once', '', ['$x-1>0$ and $9-3x>0$', 'So $x>1$ and $x<3$.']],
  ])('finds no slip in %s', (_, question, steps) => {
    expect(verdicts(question, steps)).not.toContain('m');
  });

  test('does not vouch for a column of inequalities whose last line it could not confirm', () => {
    expect(verdicts('', [tex`$$3n+1<13 \\ 3n<12 \\ n<9$$`])).toBe('u');
  });

  test('says which line a step was held against', () => {
    const { steps } = checkSolution({ question: 'Solve 2x+3=11', steps: ['2x=8', 'x=6'] });
    expect(steps.map(({ detail }) => detail)).toEqual([
      'Follows from the line before',
      'x = 6 does not follow from 2x = 8',
    ]);
  });
});

describe('the final answer', () => {
  test.each([
    ['Solve for x: 2x+3=11', '$x = 4$', 'checked'],
    ['Solve 2x+3=11', '7', 'mismatch'],
    ['Solve x^2=3x', 'x=3', 'mismatch'],
    ['Solve x^2=2', 'x = 1.41 or x = -1.41', 'unchecked'],
    [tex`Solve $\sqrt{x+2}=x$`, 'x=2, x=-1', 'mismatch'],
    ['Solve x/(x-2)=2/(x-2)', 'No solution', 'checked'],
    ['Solve x+y=3, x-y=1', '(2, 1)', 'checked'],
    ['If x+y=3 and x-y=1, find x.', 'x = 2', 'checked'],
    ['Solve -2x<6', 'x<-3', 'mismatch'],
    ['Solve P=2l+2w for w', 'w = P/2 - l', 'checked'],
    ['Simplify sqrt(50)', tex`5\sqrt{2}`, 'checked'],
    ['Expand 2(x+1)', '2x+1', 'mismatch'],
    ['If 2x=6, what is x+1?', '4', 'unchecked'],
    ['Find the sum of the solutions of x^2=5x-6', '5', 'unchecked'],
    ['Ann has 3 bags of 4 pears. How many pears?', '12', 'unchecked'],
  ])('of %s, given as %s, is %s', (question, finalAnswer, verdict) => {
    expect(checkSolution({ question, steps: [], finalAnswer }).answer.verdict).toBe(verdict);
  });
});

test.each([
  '$9^{9^{9}}=1$',
  tex`$\sum_{k=1}^{1000000000} k=1$`,
  '$(x+y+z)^{500}=x^{500}+1$',
  `${'('.repeat(4000)}1${')'.repeat(4000)}=2`,
  `$${tex`\frac{1}{`.repeat(500)}2${'}'.repeat(500)}=3$`,
  'x='.repeat(4000),
  `$f(x)=${'x+'.repeat(90)}1$, $${'f('.repeat(20)}2${')'.repeat(20)}=3$`,
])('leaves unchecked what would take too long (%#)', (step) => {
  expect(checkStep(step).verdict).toBe('unchecked');
});

test('gives a verdict on any text', () => {
  const piece = fc.constantFrom(
    ...'120xy +-*/^_(){}|.,==<%!$«\n',
    '\\frac',
    '\\text{',
    '\\pm',
    ' so ',
  );
  const text = fc.string({ unit: piece, maxLength: 30 });
  const property = fc.property(text, text, text, (question, step, finalAnswer) => {
    expect(checkSolution({ question, steps: [step], finalAnswer }).steps).toHaveLength(1);
  });
  fc.assert(property, { seed: 8, numRuns: 300 });
});
