import { randomUUID } from 'node:crypto';
import { COURSES_PER_ACCOUNT } from '@sqo/domain/courses';
import { sync } from '@sqo/domain/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const sent = (type, args) => ({ id: randomUUID(), type, args });
const addWord = (word) => sent('word.add', { id: randomUUID(), word });
const addCourse = () =>
  sent('course.create', { id: randomUUID(), name: 'Physics', color: 'red', createdAt: 1 });

test('a write sent many times at once is applied once', async () => {
  const user = await server.signUp();
  const writes = [addWord('mole'), sent('word.use', { word: 'MOLE' })];
  await Promise.all(Array.from({ length: 8 }, () => user.call(sync, { body: { writes } })));
  expect([...(await user.fetchAll()).words.values()]).toMatchObject([{ useCount: 1 }]);
});

test('a deleted question stays deleted when its creation comes again, even as a new write', async () => {
  const user = await server.signUp();
  const id = randomUUID();
  const create = sent('question.create', {
    id,
    courseId: null,
    typedText: 'Gone',
    hasPhoto: false,
    createdAt: 1,
  });
  const writes = [create, sent('question.delete', { id }), create, { ...create, id: randomUUID() }];
  const { changes, results } = await user.call(sync, { body: { writes } });
  expect(results).toEqual(writes.map((write) => ({ id: write.id })));
  expect(changes).toContainEqual({ collection: 'questions', id, row: null });
});

test('pages bring each record once, and then only what changed', async () => {
  const user = await server.signUp();
  await user.write(...['a', 'b', 'c', 'd'].map(addWord));
  const pages = [await user.call(sync, { body: { limit: 2 } })];
  while (pages.at(-1).more)
    pages.push(await user.call(sync, { body: { limit: 2, cursor: pages.at(-1).cursor } }));
  expect(pages.map((page) => page.changes.length)).toEqual([2, 2, 1]);
  const next = await user.call(sync, {
    body: { cursor: pages.at(-1).cursor, writes: [addWord('e')] },
  });
  expect(next).toMatchObject({ changes: [{ row: { word: 'e' } }], more: false, restarted: false });
});

test('a malformed or unknown write is refused by itself', async () => {
  const user = await server.signUp();
  const writes = [
    sent('word.sing', {}),
    sent('constructor', {}),
    addWord('x'.repeat(41)),
    addWord('fine'),
  ];
  const { results } = await user.call(sync, { body: { writes } });
  expect(results.map((result) => result.refusal?.error)).toEqual([
    'invalid',
    'invalid',
    'invalid',
    undefined,
  ]);
});

test("an account's store has a stated limit", async () => {
  const user = await server.signUp();
  for (let made = 0; made < COURSES_PER_ACCOUNT; made += 100)
    await user.write(...Array.from({ length: 100 }, addCourse));
  await expect(user.write(addCourse())).rejects.toThrow(
    'An account holds 200 courses. Delete some first.',
  );
});

test("a socket hears of its own account's changes and no other's", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const [mine, theirs] = [await user.listen(), await other.listen()];
  await user.write(addWord('mole'));
  await expect.poll(() => mine.events).toEqual([{ type: 'changed' }]);
  expect(theirs.events).toEqual([]);
});
