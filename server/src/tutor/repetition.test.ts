import { expect, test } from 'vitest';
import { isLooping } from './repetition';

const lines = (count: number, line: (n: number) => string) =>
  Array.from({ length: count }, (_, at) => line(at + 1)).join('\n');

test.each([
  `It starts well. ${'and so on '.repeat(50)}`,
  '!'.repeat(500),
  lines(30, (n) => `${n}. Add the two numbers.`),
])('a passage over and over is a loop', (text) => {
  expect(isLooping(text)).toBe(true);
});

test.each([
  '',
  `1/7 = 0.${'142857'.repeat(8)}`,
  lines(8, () => '0 & 0 & 0 & 0 & 0 & 0 & 0 & 0 \\\\'),
  lines(30, (n) => `${n}. Work out the next row: $7 \\times ${n} = ${7 * n}$`),
])('math that repeats by nature is not', (text) => {
  expect(isLooping(text)).toBe(false);
});
