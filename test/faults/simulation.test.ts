import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';
import { COUNTED_WORD } from './simulation/actions';
import { simulate } from './simulation/run';

const FIRST = Number(process.env.SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SEEDS ?? 20) }, (_, index) => FIRST + index);

let server, photo;
beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'error', REQUESTS_PER_MINUTE: '1000000' } });
  photo = await plainJpeg();
});
afterAll(() => server.close());

async function inspect({ user, promises, shown }) {
  const fresh = await user.fetchAll();
  const { deleted, givenUp } = promises;
  for (const collection of ['questions', 'courses']) {
    const wanted = [...promises[collection]].filter((id) => !deleted.has(id));
    expect([...fresh[collection].keys()].sort()).toEqual(wanted.sort());
  }
  for (const { imagePath } of fresh.questions.values()) {
    if (imagePath) expect(await server.services.media.read(imagePath)).not.toBeNull();
  }

  const texts = [...fresh.notes.values()].map((note) => note.text);
  const wantedTexts = [...promises.noteTexts]
    .filter(
      ([text, { id, courseId }]) =>
        !givenUp.has(text) && !deleted.has(id) && !deleted.has(courseId),
    )
    .map(([text]) => text);
  expect(texts).toEqual(expect.arrayContaining(wantedTexts));
  expect(texts).toEqual([...new Set(texts)]);

  const words = [...fresh.words.values()];
  expect(words.find(({ word }) => word === COUNTED_WORD).useCount).toBe(promises.wordUses);
  expect(words.length).toBeLessThanOrEqual(2);

  for (const { tables, outbox } of shown) {
    expect(outbox).toEqual([]);
    expect(tables).toEqual({ ...fresh, channels: tables.channels, messages: tables.messages });
  }
}

test.each(seeds)(
  'at rest every phone equals a fresh fetch, with nothing lost or doubled (seed %i)',
  async (seed) => {
    await simulate(server, seed, photo, inspect);
    expect(server.logs.splice(0)).toEqual([]);
  },
);
