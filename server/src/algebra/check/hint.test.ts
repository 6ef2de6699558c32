import { expect, test } from 'vitest';
import { hintSpoils } from './hint';

const tex = String.raw;
const jog = 'Eli has 2,000 steps left of 5,000. He walked 1,000, then jogged. How far was the jog?';
const oxygen = 'Which has no oxygen?\n(A) An aldehyde\n(B) An alkane\n(C) An ether';

test.each([
  ['5x=35', 'x = 7', 'Write it like x = 7.'],
  ['5x=35', '7', 'You should get **seven**.'],
  ['5x=35', 'x=7', tex`Notice that \(5\cdot 7=35\).`],
  ['7x=49', '7', 'Divide by 7 to get x = 7.'],
  ['4x-3=9', '3', 'Try 3.'],
  ['x^2=3x', 'x=0, x=3', 'Do not lose x = 0.'],
  ['x+9=5', '-4', 'It comes to negative four.'],
  ['2x=1', tex`\frac{1}{2}`, 'Try 0,5.'],
  ['2x=1', '0.5', tex`Try $\frac{2}{4}$.`],
  ['What share is left?', '25%', 'One quarter of it stays.'],
  ['What does it cost?', '$1,200', 'It is twelve hundred dollars.'],
  ['How much is needed?', '90 mL', 'You need 0.09 L.'],
  ['Solve x^2-8x=20', 'x=-2, x=10', 'One of the roots is 10.'],
  ['Solve x+y=9, x-y=1', '(5, 4)', 'Start from y = 4.'],
  ['Solve -2x<6', 'x>-3', 'You end with $-3<x$.'],
  ['Factor x^2-9', '(x-3)(x+3)', 'Think of (x+3)(x-3).'],
  ['Simplify sqrt(50)', tex`5\sqrt{2}`, 'It becomes 5√2.'],
  ['Ann has 3 bags of 4 pears.', 'Her 3 bags hold 12 pears.', 'Count up to 12.'],
  ['(a) 2x=10 (b) 3x=18', '(a) 5 (b) 6', 'The second is 6.'],
  [jog, '2000', 'So 5000 - 1000 - 2000 = 2000 steps.'],
  [oxygen, 'B', 'Look closely at option B.'],
  [oxygen, '(B) An alkane', 'Alkanes hold only carbon and hydrogen.'],
  ['Which organelle makes ATP?', 'The mitochondria', 'Think about MITOCHONDRIA.'],
  ['Is 91 prime?', 'No', 'No, try dividing.'],
])('for %j with the answer %s, %j spoils', (question, answer, hint) => {
  expect(hintSpoils({ question, answer, hint })).toBe(true);
});

test.each([
  ['5x=35', 'x = 7', 'Divide both sides of $5x=35$ by 5.'],
  ['7x=49', '7', 'Divide both sides by 7.'],
  ['2x+3=7', 'x=2', 'Step 2 is easier once $2x$ stands alone.'],
  ['x+4=5', '1', 'Keep x on one side, one step at a time.'],
  ['Résous 4x − 3 = 9', 'x = 3', 'Ajoute 3 aux deux membres.'],
  ['x^2=3x', 'x=0, x=3', 'Write $x^2-3x=0$ and set each factor equal to zero.'],
  ['x+4=0', '-4', 'Subtract 4 from both sides.'],
  ['What is the radius?', '2', tex`Use $A=\pi r^2$.`],
  ['How many?', '15', 'Start from 1.5 and 150.'],
  ['Expand $2(x+1)$', '2x+2', 'In 2(x + 1), multiply each term by 2.'],
  ['Simplify sqrt(50)', tex`5\sqrt{2}`, tex`Find a square factor in $\sqrt{50}$.`],
  ['Reduce 6/8', '3/4', 'What divides both parts of 6/8?'],
  ['Ann has 3 bags of 4 pears.', '12', 'Work out 3 × 4.'],
  [jog, '2000', 'Remember the 2000 steps that are left.'],
  [oxygen, 'B', 'Recall the groups in an aldehyde, an alkane and an ether.'],
  [oxygen, 'A', 'A functional group tells you.'],
  ['Is 91 prime?', 'No', 'There is no need to test past 9.'],
])('for %j with the answer %s, %j gives nothing away', (question, answer, hint) => {
  expect(hintSpoils({ question, answer, hint })).toBe(false);
});
