import { expect, test } from 'vitest';
import { MATH_KEYS, pressKey } from './mathKeys';

test.each([
  ['Squared, x²', 'x[] - 9', 'x²[] - 9'],
  ['Square root', '2[]', '2√([]'],
  ['Square root', '[x+2]=x', '√(x+2)[]=x'],
  ['Fraction, a/b', 'y=[x+1]', 'y=(x+1)/[]'],
  ['At most', 'x[=]3', 'x≤[]3'],
])('the key %s turns %s into %s', (spoken, before, after) => {
  const key = MATH_KEYS.find((each) => each.spoken === spoken)!;
  const selection = { start: before.indexOf('['), end: before.indexOf(']') - 1 };
  const { text, caret } = pressKey(key, before.replace(/[[\]]/g, ''), selection);
  expect(`${text.slice(0, caret)}[]${text.slice(caret)}`).toBe(after);
});
