import { expect, test } from 'vitest';
import { Declined } from './declined';
import { parseTex } from './math/parse';
import { prove } from './proof';
import { understand } from './understanding/understand';
import { work } from './work';

test.each([
  ['a wrong line', '2x+3=11', 0, { to: parseTex('2x=14') }],
  ['wrong working on the way to a right line', '3(x+2)', 0, { via: [parseTex('3x+2')] }],
  ['a wrong side calculation', '2x+3=11', 2, { aside: [parseTex('2(4)+3=12')] }],
  ['a lost solution', 'x^2=3x', 1, { to: parseTex('x=3') }],
])('%s is caught', (_, question, at, slip) => {
  const task = understand(question);
  const { steps, end } = work(task);
  expect(() => prove(task, { steps, end })).not.toThrow();
  expect(() => prove(task, { steps: steps.with(at, { ...steps[at], ...slip }), end })).toThrow(
    Declined,
  );
});

test.each([
  ['keeps a false solution', 'sqrt(x+2)=x', '(x+1)(x-2)=0'],
  ['misses a point', 'Find the equation of the line through (1, 2) and (3, 8)', 'y=2x'],
])('an answer that %s is caught, though every step holds', (_, question, answer) => {
  const task = understand(question);
  expect(() => prove(task, { ...work(task), end: parseTex(answer) })).toThrow(Declined);
});
