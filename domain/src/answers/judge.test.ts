import { expect, test } from 'vitest';
import { judgeTry } from './judge';

const CUBE_ROOTS = 'x=2, x=-1-\\sqrt{3}i, x=-1+\\sqrt{3}i';

test.each([
  ['±i', 'x=-i, x=i', 'same'],
  ['no real solution', 'x=-i, x=i', 'unknown'],
  ['±1', 'x=-i, x=i', 'different'],
  ['2', CUBE_ROOTS, 'unknown'],
  ['-2', CUBE_ROOTS, 'different'],
  ['0', 'x=0, x=\\pi', 'different'],
  ['Because of the cold', null, 'unknown'],
])('the try %s against %s is %s', (given, finalAnswer, verdict) => {
  expect(judgeTry(given, { finalAnswer, readAs: 'Solve for $x$.' })).toBe(verdict);
});
