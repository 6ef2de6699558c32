import { expect, test } from 'vitest';
import { createSuggester } from './words';

const suggest = createSuggester(
  ['degree', 'Dérivée', 'derivative', 'chain rule', 'pH', '函数'].map((word, useCount) => ({
    id: word,
    word,
    useCount,
  })),
);

test.each([
  ['the de', ['the derivative', 'the Dérivée', 'the degree']],
  ['Deg', ['Degree']],
  ['Ph', ['pH']],
  ['by the chain r', ['by the chain rule']],
  ['(90deg', ['(90degree']],
  ['求二次函', ['求二次函数']],
  ['made', []],
  ['degree', []],
  ['2+2', []],
])('"%s" is completed to %j', (typed, completions) => {
  expect(suggest(typed).map(({ completed }) => completed)).toEqual(completions);
});

test('between two words, the most used come first', () => {
  expect(
    suggest('Find the ')
      .slice(0, 2)
      .map(({ word }) => word),
  ).toEqual(['函数', 'pH']);
});
