import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { cancel, explain, outcomeOf, stateOf } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import { startTestServer, type TestServer } from '../support/server';
import type { TestUser } from '../support/user';

let server: TestServer;
let user: TestUser;

beforeAll(async () => void (server = await startTestServer({ env: { ALLOWANCE_UNITS: '2' } })));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  server.fake.failing = false;
  server.fake.requests.length = 0;
});

const edit = (id: string, typedText: string) =>
  user.write({ type: 'question.edit', args: { id, typedText } });

test('an explanation costs one unit, is stored, and is announced', async () => {
  const { events } = await user.listen();
  const id = await user.saveQuestion({ photo: await plainJpeg(), typedText: 'Part b' });
  const reply = await explain(user, id, 'concise');

  expect(Object.keys(reply)).toEqual(['hint', 'steps', 'concise']);
  expect(server.fake.requests).toMatchObject([
    { image: expect.any(Buffer), typedText: 'Part b', style: 'concise' },
  ]);
  expect(await stateOf(user, id)).toMatchObject({
    status: 'explained',
    used: 1,
    attempt: undefined,
    explanation: { ...reply, id, style: 'concise', revision: 0, working: [], caveats: [] },
  });
  const stored = await server.db
    .selectFrom('explanations')
    .selectAll()
    .where('questionId', '=', id)
    .executeTakeFirstOrThrow();
  for (const text of [reply.hint, ...reply.steps, reply.concise])
    expect(stored.markdown).toContain(text);
  await expect.poll(() => events).toContainEqual({ type: 'explanation_ready', questionId: id });
});

test('a failure is refunded with its reason, and can be retried', async () => {
  const id = await user.saveQuestion();
  server.fake.failing = true;
  await expect(explain(user, id)).rejects.toMatchObject({
    body: { error: 'ai_unavailable', reason: 'runner_error' },
  });
  expect(await stateOf(user, id)).toMatchObject({
    status: 'failed',
    used: 0,
    attempt: { stage: 'failed', failure: { reason: 'runner_error' } },
  });

  server.fake.failing = false;
  await explain(user, id);
  expect(await stateOf(user, id)).toMatchObject({
    status: 'explained',
    used: 1,
    attempt: undefined,
  });
});

test('an edited question is explained again for a unit, and keeps its old answer if that fails', async () => {
  const id = await user.saveQuestion({ typedText: 'First' });
  await explain(user, id);
  await edit(id, 'Second');
  server.fake.failing = true;
  await outcomeOf(user, id);
  expect(await stateOf(user, id)).toMatchObject({
    used: 1,
    explanation: { readAs: 'First', asked: { typedText: 'First', correctedText: null } },
  });

  server.fake.failing = false;
  await explain(user, id);
  expect(await stateOf(user, id)).toMatchObject({
    used: 2,
    explanation: { readAs: 'Second', revision: 1 },
  });
});

test('with no unit left, only a paid answer is given until the reset', async () => {
  const [first, second, third] = [
    await user.saveQuestion(),
    await user.saveQuestion(),
    await user.saveQuestion(),
  ];
  await explain(user, first);
  await explain(user, second);
  expect(await outcomeOf(user, third)).toBe('no_allowance');
  expect(await outcomeOf(user, second)).toBe('explained');
  expect(await stateOf(user, third)).toMatchObject({ status: 'saved', used: 2 });

  server.clock.advance(24 * 3_600_000);
  await explain(user, third);
  expect(await stateOf(user, third)).toMatchObject({ used: 1 });
});

test("the request carries the course's notes in use, newest first, and the answer names them", async () => {
  const courseId = randomUUID();
  const notes = ['Older', 'Switched off', 'Newer'].map((text, at) => ({
    type: 'note.create' as const,
    args: { id: randomUUID(), courseId, text, useForExplanations: at !== 1, updatedAt: at },
  }));
  await user.write(
    { type: 'course.create', args: { id: courseId, name: 'Physics', color: 'teal', createdAt: 0 } },
    ...notes,
  );
  const id = await user.saveQuestion({ courseId });
  await explain(user, id);

  expect(server.fake.requests[0]?.notes).toEqual(['Newer', 'Older']);
  expect((await stateOf(user, id)).explanation?.notes).toMatchObject([
    { excerpt: 'Newer' },
    { excerpt: 'Older' },
  ]);
});

test("another account's question is refused like a missing one", async () => {
  const id = await user.saveQuestion();
  await explain(user, id);
  const stranger = await server.signUp();
  for (const target of [id, randomUUID()]) {
    await expect(explain(stranger, target)).rejects.toThrow('Not allowed');
    await expect(cancel(stranger, target)).rejects.toThrow('Not allowed');
  }
});
