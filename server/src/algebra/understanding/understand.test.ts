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
  'im not sure how to solve 2x+3=11 thx',
  'what does x equal if 2x+3=11',
  'In Problems 3-9, determine the solution set of each given equation. 4. $2x+3=11$',
  '2 (b) *Solve* $2x+3=11$\nAnswer: ______',
  tex`$$\text{7. Solve: } 2x+3=11$$`,
  tex`$$(c) \quad 2x+3=11$$`,
  '- Solve $2x+3=11$\n$x=\\square$',
  'Hence or otherwise, solve $2x+3=11$ ____\n*(3 marks)*',
  'can you solve this one 2x+3=11 and explain',
  'Part A: Which value of $x$ makes $2x+3=11$ true?',
  'Solve using the properties of equality, and check by substitution: 2x+3=11',
  "Solve 2x+3=11. Your result must be exact and reduced. Don't round. Circle your answer.",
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
  [tex`Evaluate $\log_3 243$`, tex`Work out \log_{3} 243.`],
  ['4/(3-sqrt(7))', tex`Simplify \frac{4}{3-\sqrt{7}}.`],
  ['4 times y minus 1 equals 7', 'Solve 4y-1=7.'],
  ['2 to the power of 6', 'Work out 2^{6}.'],
  ['slope (1,4) (2,9)', 'Find the slope of the line through (1, 4) and (2, 9).'],
  ['Write 0.000 72 in standard form', 'Write 0.00072 in scientific notation.'],
  ['Take out the common factor of 6y+9', 'Take the greatest common factor out of 6y+9.'],
  ['For what value of t is 4/(t-1) not defined?', tex`Find the excluded values of \frac{4}{t-1}.`],
  ['5n-1 if n is 3', 'Evaluate 5n-1 when n=3.'],
  ['Substitute k = 4 into 3k + 2', 'Evaluate 3k+2 when k=4.'],
  ['Find g(t-1) if g(x) = 4x + 3', 'Find g(t-1) for g(x)=4x+3.'],
  ['Let h(x) = 5x - 2. Solve h(x) = 8.', 'Solve h(x)=8 for h(x)=5x-2.'],
  ['Add: $p-q$, $q-r$ and $r+p$', 'Simplify (p-q)+(q-r)+(r+p).'],
  ['Use a suitable identity to find each product. (y+6)(y-6)', 'Simplify (y+6)(y-6).'],
  ['Factorise x^2+x+3. If it cannot be factored, say so.', 'Factor x^{2}+x+3.'],
  ['Express 9 as a percentage of 60', 'Write 9 out of 60 as a percent.'],
  ['Solve x^2=7, giving your answers to 2 d.p.', 'Solve x^{2}=7 to 2 decimal places.'],
  [tex`Solve $\frac{6}{x-1}=x$, $x \neq 1$`, tex`Solve \frac{6}{x-1}=x.`],
  [tex`Solve $x^2+5=1$, $x \in \mathbb{R}$`, 'Solve x^{2}+5=1 among the real numbers.'],
  ['Change the subject of k = 3m + n to m', 'Solve k=3m+n for m.'],
  ['Solve:\n- $x+y=5$ ...(i)\n- $x-y=1$ ...(ii)', 'Solve the system x+y=5 and x-y=1.'],
  [
    tex`\[\begin{align} x+y&=5 \tag{1} \\[2pt] x-y&=1 \tag{2} \end{align}\]`,
    'Solve the system x+y=5 and x-y=1.',
  ],
  ['(x+2)^5=32', 'Solve (x+2)^{5}=32 among the real numbers.'],
])('%j is read as %s', (question, reading) => {
  expect(readingOf(question)).toBe(reading);
});

test.each([
  'Find the equation of the line with slope 3 through (0, 2)',
  'A straight line goes through A(0, 2) and has gradient 3. What is its equation?',
  'Write an equation of the line, given its slope and y-intercept. m = 3, b = 2',
  'Line $L$ has the y-intercept (0, 2) and a slope of 3. Find the equation of $L$.',
])('the facts about a line may come in any order: %j', (question) => {
  expect(readingOf(question)).toBe('Find the equation of the line through (0, 2) with slope 3.');
});

test.each([
  ['names an operation that is still to be done', 'Find the square root: 4/100'],
  ['names an operation that is still to be done', 'Find the square root: 7 + sqrt(4)'],
  ['names an operation that is still to be done', 'Find the absolute value: 2 - 9'],
  ['asks for a part of the expression', 'Identify the terms: 4x + x + 1'],
  ['asks for a remainder among whole numbers', 'Find the quotient and remainder: 23 ÷ 4'],
  ['asks for one use of a law', 'Use the commutative property to rewrite 4 + 9'],
  ['asks for a shortcut that no rule takes', 'Work out 98 * 102 using an identity'],
  ['adds a sentence that is no mere advice', 'Solve x^2=16. Write the larger solution.'],
  ['forbids a method', "Solve x^2-5x+4=0. Don't use the quadratic formula."],
  ['excludes a true solution', 'Solve x^2=5x, x ≠ 0'],
  ['wants a form that the result lacks', tex`Write $\sqrt{32}$ in the form $k\sqrt{8}$`],
  ['wants two slopes', 'Find the slope of the line and of a line perpendicular to it: y=4x'],
  ['wants two results', 'Write in radical form, then evaluate: 27^(2/3)'],
  ['wants two results', 'Write as a single power and evaluate: 3^2 * 3^2'],
  ['names a pattern that is not used', 'Solve x^2-25=0 using the difference of squares'],
  ['wants a range', 'Find the range of values of x^2+x+x'],
  ['wants one example', 'Give a value of n for which 3n > 10'],
  ['wants a point', 'Find a point of the line through (0, 1) and (2, 5)'],
  ['wants another line', 'P(0, 1) and Q(2, 5). Find the slope of $QR$.'],
  ['may want complex factors', 'Write x^3+9x as a product of linear factors'],
  ['is calculus', 'x^3(x-2) by the product rule'],
  ['has two meanings', 'x+2 squared'],
  ['has two meanings', '5x+1 minus x+4'],
  ['holds two exercises', 'a) 4x+1=9 b) 5x=20'],
  ['holds two exercises', 'a. 4x+1=9 b. 5x=20'],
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
