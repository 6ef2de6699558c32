import { expect, test } from 'vitest';
import { readingOf } from './sureWords';

/** A word that starts with `~` is one that tesseract doubts. */
function read(...lines: string[]) {
  return readingOf(
    lines.map((line) =>
      line
        .split(' ')
        .map((word) => ({ text: word.replace('~', ''), confidence: word[0] === '~' ? 30 : 95 })),
    ),
  );
}

test('a doubted word or number among sure ones is kept', () => {
  expect(read('Pens cost ~$2.50 in the ~café.').text).toBe('Pens cost $2.50 in the café.');
});

test('a garbled formula leaves one visible gap', () => {
  expect(read('Solve the equation ~(m—1)? ~—5m for m').text).toBe('Solve the equation … for m');
  expect(read('Solve both of the equations', '~zy ~=45', '~2x2 ~—7x+3=0').text).toBe(
    'Solve both of the equations\n…',
  );
});

test('the scraps of a figure are left out', () => {
  expect(read('Find the missing angle.', '~Ss ~Zz', 'U X', '| ~v7’').text).toBe(
    'Find the missing angle.',
  );
});

test('a question beside a large illustration is kept whole', () => {
  const question = 'Is the lake in the picture a habitat for any of these animals?';
  expect(read(...Array(30).fill('~Ain, ~eer ~St'), question).text).toBe(question);
});

test('of a page that is mostly illegible only the sure words are kept', () => {
  expect(read('~outisigarisn ~meti ~spakial', '~ma¥Xcix vector 3a', '~xcansSorg ~LEE')).toEqual({
    text: 'vector',
    isFluent: false,
  });
});
