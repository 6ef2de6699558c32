import { randomUUID } from 'node:crypto';
import { sync } from '@sqo/domain/sync';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('a cursor never passes a change whose transaction commits late', async () => {
  const user = await server.signUp();
  const add = (db, word) =>
    db
      .insertInto('words')
      .values({ id: randomUUID(), userId: user.userId, word, key: word })
      .execute();
  const slow = await server.db.startTransaction().execute();
  await add(slow, 'slow');
  const quick = add(server.db, 'quick');
  const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waiting.execute(server.db)).rows).toHaveLength(1);

  const { cursor } = await user.call(sync, { body: {} });
  await slow.commit().execute();
  await quick;
  const { changes } = await user.call(sync, { body: { cursor } });
  expect(changes.map(({ row }) => row.word)).toEqual(['slow', 'quick']);
});

test('after every database connection breaks, changes reach phones again by themselves', async () => {
  const user = await server.signUp();
  const phones = [await startTestPhone(server.url, user), await startTestPhone(server.url, user)];
  onTestFinished(() => Promise.all(phones.map((phone) => phone.close())));
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'
  `.execute(server.db);
  for (const typedText of ['While the events are down', 'Once they are back']) {
    const id = await phones[0].capture({ typedText });
    await expect.poll(() => phones[1].state.tables.questions.has(id)).toBe(true);
  }
});
