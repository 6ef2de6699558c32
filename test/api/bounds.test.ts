import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { accountEndpoints } from '@sqo/domain/accounts';
import { health } from '@sqo/domain/endpoints';
import { sync } from '@sqo/domain/sync';
import { DAY } from '@sqo/server/clock';
import { PHOTOS_PER_DAY } from '@sqo/server/features/uploads/staging';
import { sweepUploads } from '@sqo/server/features/uploads/feature';
import { SESSIONS_PER_ACCOUNT } from '@sqo/server/http/sessions';
import { forgetOldReceipts } from '@sqo/server/sync/receipts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';

const REQUESTS_PER_MINUTE = 60;

let server, photo;
beforeAll(async () => {
  server = await startTestServer({ env: { REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE) } });
  photo = await plainJpeg();
});
afterAll(() => server.close());

const times = (length, make) => Promise.all(Array.from({ length }, make));

test.each([
  ['syncs', 'POST', '/sync', 'application/json'],
  ['uploads', 'PUT', `/uploads/${randomUUID()}`, 'multipart/form-data; boundary=b'],
])(
  "only eight of an account's unfinished %s are read, and abandoned ones block nothing",
  async (_, method, path, type) => {
    const [user, other] = await times(2, server.addAccount);
    const stalled = [];
    while (stalled.length < 20) {
      const headers = { ...user.headers, 'content-type': type };
      const sent = request(server.url + path, { method, headers }).on('error', () => {});
      sent.write('--b\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nxx');
      const [received] = await once(server.app.server, 'request');
      stalled.push({ sent, received });
    }
    const read = () => stalled.filter(({ received }) => received.readableDidRead).length;
    await other.saveQuestion({ photo });
    await expect.poll(read).toBe(8);

    for (const { sent, received } of stalled.reverse()) {
      sent.destroy();
      await new Promise((resolve) => received.on('close', resolve));
    }
    await expect(user.saveQuestion({ photo })).resolves.toBeTypeOf('string');
  },
);

test('a large body is refused where none is needed', async () => {
  const body = { email: 'sam@example.com', password: 'x'.repeat(100_000) };
  await expect(server.api.call(accountEndpoints.signIn, { body })).rejects.toThrow('too large');
});

test('the rate limit holds one account back, but no other and no health check', async () => {
  const [user, other] = await times(2, server.addAccount);
  await times(REQUESTS_PER_MINUTE, () => user.call(sync, { body: {} }));
  await expect(user.call(sync, { body: {} })).rejects.toThrow('Too many requests');
  await other.call(sync, { body: {} });
  await times(REQUESTS_PER_MINUTE + 1, () => server.api.call(health, {}));
});

test('tokens that are looked up together each find their own account', async () => {
  const users = [...(await times(3, server.addAccount)), { token: 'unknown', userId: null }];
  const found = await Promise.all(users.map(({ token }) => server.services.sessions.userOf(token)));
  expect(found).toEqual(users.map(({ userId }) => userId));
});

test('one socket too many closes the oldest, and so does one session too many', async () => {
  const user = await server.addAccount();
  const { socket: oldest } = await user.listen();
  await Promise.all([once(oldest, 'close'), times(SESSIONS_PER_ACCOUNT, user.listen)]);
  await expect.poll(server.services.sockets.count).toBe(SESSIONS_PER_ACCOUNT);

  const signIn = () => server.services.sessions.start(server.db, user.userId);
  await times(SESSIONS_PER_ACCOUNT - 1, signIn);
  await user.call(sync, { body: {} });
  await signIn();
  await expect(user.call(sync, { body: {} })).rejects.toThrow('Your session has ended');
  await expect.poll(server.services.sockets.count).toBe(0);
});

test("an account's photos have a limit for each day", async () => {
  const user = await server.addAccount();
  await user.upload(randomUUID(), photo);
  await server.db.updateTable('tallies').set({ count: PHOTOS_PER_DAY.max }).execute();
  await expect(user.upload(randomUUID(), photo)).rejects.toThrow(
    'Too many photos. Try again in a day.',
  );
  server.clock.advance(DAY);
  await user.upload(randomUUID(), photo);
});

test('only the oldest receipts of an account with too many are forgotten', async () => {
  const [quiet, busy] = await times(2, server.addAccount);
  const writes = await times(5, () => ({ id: randomUUID(), type: 'profile.edit', args: {} }));
  await quiet.call(sync, { body: { writes: writes.slice(0, 2) } });
  await busy.call(sync, { body: { writes } });
  await forgetOldReceipts(server.db, 2);
  const kept = await server.db
    .selectFrom('receipts')
    .select(['userId', 'writeId'])
    .where('userId', 'in', [quiet.userId, busy.userId])
    .orderBy('number')
    .execute();
  expect(kept).toEqual([
    ...writes.slice(0, 2).map(({ id }) => ({ userId: quiet.userId, writeId: id })),
    ...writes.slice(3).map(({ id }) => ({ userId: busy.userId, writeId: id })),
  ]);
});

test('a sweep works through the files as it lists them, an account at a time', async () => {
  const users = await times(3, server.addAccount);
  const steps = [];
  const media = {
    async *list() {
      for (const { userId } of users) {
        steps.push('list');
        yield { path: `/u/${userId}/${randomUUID()}.jpg`, modifiedAt: new Date(0) };
      }
    },
    remove: async () => void steps.push('remove'),
  };
  await sweepUploads({ ...server.services, media });
  expect(steps).toEqual(['list', 'list', 'remove', 'list', 'remove', 'remove']);
});
