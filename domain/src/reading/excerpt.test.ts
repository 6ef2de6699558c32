import { expect, test } from 'vitest';
import { excerpt } from './excerpt';
import { splitMath } from './math';
import { plainSpans } from './plainText';

test.each([
  ['Solve\n$$x=1$$', 'Solve x=1'],
  ['A train leaves the station at noon', 'A train leaves the…'],
  ['Find the value $\\frac{1}{2}+\\frac{1}{3}$ exactly', 'Find the value 1/2+1/3…'],
  ['Find the value of $1+2+3+4+5+6$', 'Find the value of …'],
])('the first 20 characters of %j cut no word and no formula', (text, expected) => {
  expect(plainSpans(excerpt(splitMath(text), 20))).toBe(expected);
});
