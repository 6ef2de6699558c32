import { randomUUID } from 'node:crypto';
import { roomEndpoints } from '@sqo/domain/rooms';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/server';
import { fillAccount } from '../support/term';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function archiveOf(user) {
  const files = unzipSync(await (await user.get('/account/export')).bytes());
  return { files, json: (name) => JSON.parse(strFromU8(files[`${name}.json`])) };
}

test("the archive holds every record and photo of the account, and nobody else's", async () => {
  const [user, other] = [await server.addAccount(), await server.addAccount()];
  const [deleted] = await fillAccount(server.services, user.userId, 450);
  await fillAccount(server.services, other.userId, 5);
  await user.write({ type: 'question.delete', args: { id: deleted } });

  const { files, json } = await archiveOf(user);
  const tables = await user.fetchAll();
  for (const [name, table] of Object.entries(tables))
    expect(json(name)).toEqual([...table.values()]);
  expect(json('questions')).toHaveLength(449);
  const paths = json('questions').flatMap(({ imagePath }) => imagePath ?? []);
  expect(Object.keys(files).filter((name) => name.endsWith('.jpg'))).toEqual(
    paths.map((path) => `photos${path}`),
  );
  expect((await server.services.media.read(paths[0])).equals(files[`photos${paths[0]}`])).toBe(
    true,
  );
});

test('the archive holds the messages that the account sent, and not the replies', async () => {
  const [user, other] = [await server.addAccount(), await server.addAccount()];
  const roomId = randomUUID();
  await user.call(roomEndpoints.create, { body: { id: roomId, name: 'Homework' } });
  const { code } = await server.db.selectFrom('rooms').select('code').executeTakeFirstOrThrow();
  await other.call(roomEndpoints.join, { body: { code } });
  await user.write({
    type: 'message.send',
    args: { id: randomUUID(), roomId, text: 'Mine', hasPhoto: false, sentAt: 1 },
  });
  await other.write({
    type: 'message.send',
    args: { id: randomUUID(), roomId, text: 'Theirs', hasPhoto: false, sentAt: 1 },
  });
  expect((await archiveOf(user)).json('messages')).toMatchObject([{ roomId, text: 'Mine' }]);
});
