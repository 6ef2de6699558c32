import { expect, test } from 'vitest';
import { readingOf, wholeQuestion } from './reading';

test.each([
  ['Question: Solve $2x=6$.', 'Solve $2x=6$.', []],
  ['Solve $2x=6$.\n**WORK:**\n$$\nx=6-2\n$$\n$x=4$', 'Solve $2x=6$.', ['$$ x=6-2 $$', '$x=4$']],
  ['Solve $2x=6$.\nWORK: None', 'Solve $2x=6$.', []],
  ['```latex\nSolve $2x=6$.\n```', 'Solve $2x=6$.', []],
  ['Solve $2x=6$.\n**STEPS:**\n1. $x=3$', 'Solve $2x=6$.', []],
  ['(a) $3+4$\nANSWER: 7\n(b) $5+6$', '(a) $3+4$\n(b) $5+6$', []],
  ['NONE.', null, []],
  ['None of 12 pupils is late. Why?', 'None of 12 pupils is late. Why?', []],
  [
    'Several cars pass.\nWork: 40 J. Find the force.',
    'Several cars pass.\nWork: 40 J. Find the force.',
    [],
  ],
  ['SHOW YOUR WORK: $3+4$', 'SHOW YOUR WORK: $3+4$', []],
  ['SEVERAL CARS PASS. HOW MANY?', 'SEVERAL CARS PASS. HOW MANY?', []],
])("%j is parted into the question and the student's working", (reply, question, working) => {
  expect(readingOf(reply)).toEqual({ question, working });
});

test.each(['3', '#3', 'Number 3 please', 'solve ex. 3', '2x + 3 = 11', 'solve 2x+3=11'])(
  'typing %j adds nothing to the exercise that was read',
  (typed) => expect(wholeQuestion('Solve $2x+3=11$.', typed)).toBe('Solve $2x+3=11$.'),
);

test.each(['Then find x + 1', 'x+3=11', 'solve 3x'])(
  'typing %j is part of the question',
  (typed) => {
    expect(wholeQuestion('Solve $2x+3=11$.', typed)).toBe(`Solve $2x+3=11$.\n\n${typed}`);
  },
);
