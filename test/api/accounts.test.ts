import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { accountEndpoints as endpoints } from '@sqo/domain/accounts';
import { DAY, MINUTE } from '@sqo/server/clock';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { startTestServer } from '../support/server';
import { PASSWORD, userAt } from '../support/user';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const call = (name, body, on = server) => on.api.call(endpoints[name], { body });
const signedOut = { body: { error: 'signed_out' } };

async function mailAfter(action, pattern) {
  const before = server.mailbox.mails()[0]?.id;
  await action();
  await expect.poll(() => server.mailbox.mails()[0]?.id).not.toBe(before);
  return pattern.exec(server.mailbox.mails()[0].text)[0];
}
const codeFor = (email) => mailAfter(() => call('requestCode', { email }), /\d{8}/);
const linkFor = (email) => mailAfter(() => call('requestReset', { email }), /http\S+/);

async function submitReset(link, password) {
  const body = new URLSearchParams({ code: new URL(link).searchParams.get('code'), password });
  return (await fetch(`${server.url}/reset`, { method: 'POST', body })).text();
}

/** Every row of the product's tables, as text. */
async function everythingStored() {
  const tables = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.db,
  );
  const dumps = tables.rows.map(({ tablename }) =>
    sql`select t::text from ${sql.raw(tablename)} t`.execute(server.db),
  );
  return JSON.stringify((await Promise.all(dumps)).map((dump) => dump.rows));
}

test('letter case and stray spaces in an address name the same account', async () => {
  const user = await server.signUp(' Pupil@Example.com ');
  const session = await call('signIn', { email: 'pupil@example.com', password: PASSWORD });
  expect(session.userId).toBe(user.userId);
  await expect(server.signUp('PUPIL@example.com')).rejects.toMatchObject({
    body: { error: 'conflict', field: 'email' },
  });
});

test('a new account starts with the hint style and ten units that reset at midnight', async () => {
  const user = await server.signUp();
  expect((await user.fetchAll()).users.get(user.userId)).toMatchObject({
    defaultStyle: 'hint',
    aiAllowanceTotal: 10,
    aiAllowanceUsed: 0,
    allowanceResetAt: new Date(server.clock.now()).setHours(0, 0, 0, 0) + DAY,
  });
});

test('a faulty field is named with its message', async () => {
  await expect(call('signUp', { email: 'a@example.com', password: 'short' })).rejects.toMatchObject(
    {
      body: { field: 'password', message: 'Use at least 8 characters.' },
    },
  );
  await expect(
    call('signUp', { email: 'a@example.com\r\nBcc: b@example.com', password: PASSWORD }),
  ).rejects.toMatchObject({ body: { field: 'email' } });
});

test('guesses at a password made all at once stop at ten, and the lock lifts', async () => {
  const { email } = await server.signUp();
  const guesses = Array.from({ length: 14 }, (_, n) =>
    call('signIn', { email, password: `guess ${n}` }).catch(({ body }) => body.error),
  );
  expect((await Promise.all(guesses)).filter((error) => error === 'invalid')).toHaveLength(10);
  await expect(call('signIn', { email, password: PASSWORD })).rejects.toThrow(/Too many/);
  server.clock.advance(16 * MINUTE);
  expect(await call('signIn', { email, password: PASSWORD })).toMatchObject({ email });
});

test('the first sign-in code sets a new password and puts out whoever registered the address', async () => {
  const squatter = await server.signUp();
  const { email } = squatter;
  const code = await codeFor(email);
  await expect(call('signInWithCode', { email, code })).rejects.toMatchObject({
    body: { reason: 'password_needed' },
  });
  const spaced = ` ${code.slice(0, 4)} ${code.slice(4)}`;
  const owner = await call('signInWithCode', {
    email,
    code: spaced,
    newPassword: 'my own password',
  });
  await expect(squatter.fetchAll()).rejects.toMatchObject(signedOut);
  await expect(call('signIn', { email, password: PASSWORD })).rejects.toThrow(/Wrong/);
  await expect(call('signInWithCode', { email, code })).rejects.toThrow(/wrong or has expired/);

  await call('signInWithCode', { email, code: await codeFor(email) });
  expect((await userAt(server.url, owner).fetchAll()).users.size).toBe(1);
});

test('a code expires, and five wrong ones lock the right one out', async () => {
  const { email } = await server.signUp();
  const attempt = (code) => call('signInWithCode', { email, code, newPassword: PASSWORD });
  const stale = await codeFor(email);
  server.clock.advance(11 * MINUTE);
  for (let n = 0; n < 5; n++) await expect(attempt(stale)).rejects.toThrow(/expired/);
  await expect(attempt(await codeFor(email))).rejects.toThrow(/Too many/);
});

test('a reset link survives a mail scanner, works once, and ends old sessions and sockets', async () => {
  const user = await server.signUp();
  const closed = once((await user.listen()).socket, 'close');
  const link = await linkFor(user.email);
  expect(await (await fetch(link)).text()).toContain('Choose a new password');
  expect(await submitReset(link, 'short')).toContain('at least 8');

  const passwords = ['first new password', 'second new password'];
  const pages = await Promise.all(passwords.map((password) => submitReset(link, password)));
  const set = passwords.filter((_, index) => pages[index].includes('Password changed'));
  expect(set).toHaveLength(1);
  await closed;
  await expect(user.fetchAll()).rejects.toMatchObject(signedOut);
  expect(await call('signIn', { email: user.email, password: set[0] })).toHaveProperty('token');
});

test('an unknown address gets the same replies as a known one', async () => {
  const { email } = await server.signUp();
  const replies = (email) =>
    Promise.allSettled([
      call('requestReset', { email }),
      call('signIn', { email, password: 'wrong' }),
    ]);
  expect(await replies('nobody@example.com')).toEqual(await replies(email));
  await expect.poll(() => server.mailbox.mails()[0].to).toBe(email);
});

test('neither the logs nor the database hold a secret, and the logs hold no question', async () => {
  const user = await server.signUp();
  await user.listen();
  await user.saveQuestion({ typedText: 'A private question' });
  const link = await linkFor(user.email);
  await fetch(link);
  await fetch(link.replace('/reset', '/mistyped'));
  const secrets = [user.token, PASSWORD, link.split('=')[1], await codeFor(user.email)];
  const [logs, stored] = [server.logs.join(''), await everythingStored()];
  expect(server.logs.map((line) => JSON.parse(line).req?.url)).toContain('/reset');
  for (const secret of secrets) expect(logs + stored).not.toContain(secret);
  expect(logs).not.toContain('A private question');
});

test('deleting an account while it uploads leaves no row and no file', async () => {
  const user = await server.signUp();
  const photo = await plainJpeg();
  await user.saveQuestion({ photo });
  await user.write({ type: 'word.add', args: { id: randomUUID(), word: 'mole' } });
  const saveUntilRefused = async () => {
    for (;;) await user.saveQuestion({ photo });
  };
  const racing = Promise.allSettled([saveUntilRefused(), saveUntilRefused(), saveUntilRefused()]);
  await user.call(endpoints.deleteAccount, { body: { password: PASSWORD } });
  await racing;
  const folders = ['q', 'u'].map((folder) =>
    server.services.media.locate(`/${folder}/${user.userId}`),
  );
  await expect.poll(() => folders.filter(existsSync)).toEqual([]);
  expect(await everythingStored()).not.toMatch(new RegExp(`${user.userId}|${user.email}`));
});

test('with a list of who may sign up, only a listed and confirmed address gets a session', async () => {
  const env = { SIGN_UP_ALLOWED: 'School.example, guest@example.com' };
  const limited = await startTestServer({ site: server.site, env });
  onTestFinished(() => limited.close());
  // Either server may make the code, and date it by its own clock.
  limited.clock.set(server.clock.now());
  const signUp = (email) => call('signUp', { email, password: PASSWORD }, limited);
  for (const email of ['a@example.com', 'a@notschool.example', 'school.example@example.com']) {
    await expect(signUp(email)).rejects.toThrow(/listed/);
  }
  for (const email of ['a@school.example', 'guest@example.com']) {
    const code = await mailAfter(
      async () => expect(await signUp(email)).toEqual({ codeSent: true }),
      /\d{8}/,
    );
    await expect(call('signIn', { email, password: PASSWORD })).rejects.toThrow(/Wrong/);
    expect(await call('signInWithCode', { email, code, newPassword: PASSWORD })).toHaveProperty(
      'token',
    );
  }
});

test('a session lasts while it is used, and ends after 90 days without use', async () => {
  const user = await server.signUp();
  for (const days of [80, 80]) {
    server.clock.advance(days * DAY);
    expect((await user.fetchAll()).users.size).toBe(1);
  }
  server.clock.advance(91 * DAY);
  await expect(user.fetchAll()).rejects.toMatchObject(signedOut);
});
