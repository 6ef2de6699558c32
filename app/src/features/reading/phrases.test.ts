import { createTypesetter } from '@sqo/typeset/typesetter';
import { expect, test } from 'vitest';
import { phrasesOf } from './phrases';

test.each([
  ['only before its relation', 20, [4, 2]],
  ['between its brackets', 6, [2, 2, 2]],
  ['inside its brackets', 2, [1, 1, 1, 1, 1, 1]],
])('a formula may break %s on a line of %i em', async (_, room, lengths) => {
  const [{ pieces }] = await createTypesetter().typeset([
    { tex: '(x+9)-(x+5)=4x+20', display: true },
  ]);
  expect(phrasesOf(pieces, room).map((phrase) => phrase.length)).toEqual(lengths);
});
