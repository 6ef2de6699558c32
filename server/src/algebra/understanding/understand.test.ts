import fc from 'fast-check';
import { expect, test } from 'vitest';
import { solve } from '../solve';
import { understand } from './understand';

const tex = String.raw;

function readingOf(question: string) {
  const { reading, notation } = understand(question);
  return reading(notation).replace(/\\[()]|\\left|\\right/g, '');
}

test.each([
  '2x+3=11',
  'solve 2X + 3 = 11.',
  '3) 2x＋3 = 11',
  tex`**Question 4.** Solve for \(x\): \[ 2 x + 3 = 11 \] (2 marks)`,
  tex`$\text{Solve for } x: 2\mathrm{x}+3=11$`,
  'If $2x+3=11$, what is the value of $x$?',
  'can you help me solve 2x+3=11 please',
  '2x+3=11\n\nfind x',
  '2x+3=11 x=?',
  'Solve each equation.\n\n13) $2x+3=11$',
  '5 Solve $2x+3=11$\n\n$x =$ ..........\n**(Total for Question 5 is 2 marks)**',
  'Solve 2x+3=11. You must show all your working. [2]',
  'Directions: Solve for all values of x. Check your solution(s).\n2x+3=11',
  'hi, how do i solve 2x+3=11',
])('%j is the same equation', (question) => {
  expect(readingOf(question)).toBe('Solve 2x+3=11.');
});

test.each([
  ['x² − 9 = 0', 'Solve x^{2}-9=0.'],
  ['x squared - 5x = 0', 'Solve x^{2}-5x=0.'],
  ['log base 4 of 64', tex`Work out \log_{4} 64.`],
  ['1-5=', 'Work out 1-5.'],
  ["Factor using the 'ac' method: 6x^2+7x+2", 'Factor 6x^{2}+7x+2.'],
  ['Find the $x$- and $y$-intercepts of $x+y=3$', 'Find the intercepts of x+y=3.'],
  ['Find the point of intersection of y=x and y=2-x', 'Solve the system y=x and y=2-x.'],
  ['sqrt(50)', tex`Simplify \sqrt{50}.`],
  ['3/4 ÷ 1/2', tex`Work out \frac{3}{4} \div \frac{1}{2}.`],
  ['2 1/2 + 1/4', tex`Work out 2\frac{1}{2}+\frac{1}{4}.`],
  ['1/2x = 4', tex`Solve \frac{1}{2}x=4.`],
  ['6÷2(1+2)', tex`Work out 6 \div (2(1+2)).`],
  ['2 x (3+4) = ?', 'Work out 2(3+4).'],
  ['$0.5(3)+1,000$', 'Work out 0.5(3)+1000.'],
  ['solve for x -2x=4', 'Solve -2x=4.'],
  ['x+y=5 x-y=1', 'Solve the system x+y=5 and x-y=1.'],
  ['x+y=5 (1)\nx-y=1 (2)', 'Solve the system x+y=5 and x-y=1.'],
  [tex`$\begin{cases}x+y=5\\x-y=1\end{cases}$`, 'Solve the system x+y=5 and x-y=1.'],
  ['Subtract 3x-2 from 5x+7', 'Simplify (5x+7)-(3x-2).'],
  ['Make r the subject of C = 2πr', tex`Solve C=2\pi r for r.`],
  ['If f(x) = 2x - 1, find f(3)', 'Find f(3) for f(x)=2x-1.'],
  ['Find y when x = 3 if y = 2x+1', 'Solve y=2x+1 for y when x=3.'],
  ['(x+2)^5=32', 'Solve (x+2)^{5}=32 among the real numbers.'],
])('%j is read as %s', (question, reading) => {
  expect(readingOf(question)).toBe(reading);
});

test.each([
  ['asks for something else', 'Find the sum of the solutions of x^2=5x-6'],
  ['asks for something else', 'If 2x=6, what is x+1?'],
  ['asks for something else', 'Solve 2x+3=11\n\nwhy is it 4?'],
  ['limits the solutions', 'Solve x^2=9 for x>0'],
  ['limits the solutions', 'Solve x^2=4. Assume all variables are positive.'],
  ['wants other factors', 'Factor x^2+9 over the complex numbers'],
  ['holds two exercises', '2x+3=11\n3x-1=5'],
  ['holds two exercises', '2x+3=11\n3y-1=5'],
  ['holds two exercises', '1. x+y=3\n2. x-y=1'],
  ['holds two exercises', 'Simplify (x+1)(x+2)  (x+3)(x+4)'],
  ['holds two exercises', 'Solve each equation.\n1) x+y=3\n2) x-y=1'],
  ['names a range of exercises', '1-5'],
  ['leaves the end of an exponent open', '2^2x=16'],
  ['leaves the end of a root open', 'sqrt x+5 = 3'],
  ['leaves the end of a root open', 'Simplify √18x^3'],
  ['offers choices', 'Solve 2x+3=11\nA) 3 B) 4 C) 5'],
  ['is an answer', 'x=5'],
  ['is an answer', '2/4 = x'],
  ['is an answer', '2 1/2'],
  ['names no unknown', 'y = 2(x+1)'],
  ['is in French', 'Résous 4x − 3 = 9'],
  ['is in Chinese', '解方程 2x+3=11'],
  ['is chemistry', '2H_2 + O_2 = 2H_2O'],
  ['has units', '5 km + 300 m'],
  ['has a decimal comma', '1,5x = 3'],
  ['has a number in the margin', '2x+3=11 (2)'],
  ['goes on', 'Write 0.333... as a fraction'],
  ['has two meanings', '80 + 15%'],
  ['has two meanings', 'What is 3 times 4 + 2'],
  ['holds a function', 'Simplify f(x+1) - f(x)'],
  ['holds a function', 'Re(3+2i)'],
  ['holds a factorial', '2 + 3!'],
  ['is calculus', tex`Simplify $\frac{d}{dx}(x^2+x)$`],
  ['is a date', '10/12/2024'],
])('a question that %s is declined: %j', (_, question) => {
  expect(solve(question).solution).toBeNull();
});

test('any jumble of words and symbols is solved or declined, and never breaks a rule', () => {
  const words = [
    'solve ',
    'factor ',
    'simplify ',
    ' for x',
    ' when ',
    ' and ',
    ' of ',
    '\n',
    ', ',
    '$',
  ];
  const symbols = [...'0123xxy++--*/^()=<|%.', 'sqrt', 'log', tex`\frac`, '{', '}', 'i', 'e'];
  const jumbles = fc.array(fc.constantFrom(...words, ...symbols), { maxLength: 9 });
  fc.assert(
    fc.property(jumbles, (parts) => {
      expect(solve(parts.join(''))).toHaveProperty('solution');
    }),
    { seed: 1, numRuns: 1500 },
  );
});
