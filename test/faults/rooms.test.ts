import { once } from 'node:events';
import { deleteMessage } from '@sqo/app/data/chatActions';
import { KEPT_MESSAGES } from '@sqo/app/data/chatEdits';
import { messagesIn, senderName, unreadIn } from '@sqo/app/data/chatViews';
import { MESSAGE_PAGE, MESSAGES_PER_MINUTE } from '@sqo/domain/messages';
import { INCOMING_PHOTO } from '@sqo/domain/photos';
import { MINUTE } from '@sqo/server/clock';
import { deleteAccount } from '@sqo/server/features/accounts/deletion';
import { removeMessage } from '@sqo/server/features/rooms/reports';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestPhone } from '../support/phone';
import { plainJpeg } from '../support/pictures';
import {
  fillRoom,
  historyOf,
  leaveRoom,
  named,
  roomOf,
  say,
  sayOn,
  textsOn,
} from '../support/rooms';
import { startTestServer } from '../support/server';

let server, photo, a, b, room;
beforeAll(async () => {
  server = await startTestServer();
  photo = await plainJpeg();
});
afterAll(() => server.close());
beforeEach(async () => {
  [a, b] = [await server.addAccount(), await server.addAccount()];
  room = await roomOf([a, b]);
});

async function rest(phone) {
  await expect.poll(() => phone.state.live).toBe(true);
  await phone.settle();
  await phone.account.chat.catchUp();
}

async function phoneOf(user, pace?) {
  const phone = await startTestPhone(server.url, user, pace);
  onTestFinished(() => phone.close());
  await rest(phone);
  return phone;
}

/** Each list of messages that the phone goes on to show, as one string. */
function watch(phone) {
  const seen = [];
  phone.account.store.subscribe(() => {
    const shown = textsOn(phone, room).join(' ');
    if (shown !== (seen.at(-1) ?? '')) seen.push(shown);
  });
  return seen;
}

/** Runs `meanwhile` once, after the server has answered such a request and before the phone hears. */
function beforeReply(phone, isIt, meanwhile) {
  phone.host.wire = async (request) => {
    const body = await request.clone().text();
    if (!isIt(request.url, body)) return fetch(request);
    phone.host.wire = fetch;
    const reply = await fetch(request);
    await meanwhile();
    return reply;
  };
}

const filesOn = (phone) => [...phone.host.storage.accounts.get(phone.account.userId).files.keys()];

test('messages sent while away, and between catching up and subscribing, come once and in order', async () => {
  const phone = await phoneOf(b);
  const seen = watch(phone);
  phone.host.setOnline(false);
  await say(a, room, '1');
  await say(a, room, '2');

  const { network } = phone.host;
  const { openSocket } = network;
  let subscribe, socket;
  network.openSocket = (...args) => {
    subscribe = () => (socket = openSocket(...args));
    return { close: () => socket?.close() };
  };
  phone.host.setOnline(true);
  await expect.poll(() => seen).toEqual(['1 2']);
  await say(a, room, '3');
  subscribe();
  await expect.poll(() => seen).toEqual(['1 2', '1 2 3']);
  await say(a, room, '4');
  await expect.poll(() => seen).toEqual(['1 2', '1 2 3', '1 2 3 4']);
});

test('a message whose event was lost is fetched before the next one shows', async () => {
  const phone = await phoneOf(b);
  const seen = watch(phone);
  await fillRoom(server.db, room, a, 1);
  await say(a, room, 'next');
  await expect.poll(() => seen).toEqual(['Message 1 next']);
});

test('a slow photo, then a, then b, keep their order when the reply for a is lost', async () => {
  const [sender, reader] = [await phoneOf(a), await phoneOf(b)];
  const seen = watch(sender);
  const slowLink = new EventTarget();
  const passed = once(slowLink, 'passed');
  sender.host.wire = async (request) => {
    if (request.method === 'PUT') await passed;
    return fetch(request);
  };
  await sayOn(sender, room, 'photo', photo);
  await sayOn(sender, room, 'a');
  await sayOn(sender, room, 'b');
  await sender.account.sync.now();
  expect(await historyOf(b, room)).toEqual([]);

  let lost = 0;
  beforeReply(
    sender,
    (_, body) => body.includes('"text":"a"'),
    () => Promise.reject(new TypeError(`Reply ${++lost} is lost`)),
  );
  slowLink.dispatchEvent(new Event('passed'));
  await rest(sender);
  expect(lost).toBe(1);
  await expect.poll(() => textsOn(reader, room)).toEqual(['photo', 'a', 'b']);
  expect(seen).toEqual(['photo', 'photo a', 'photo a b']);
});

test('text messages go over the socket in their order, and need no request', async () => {
  const phone = await phoneOf(a, { retryMs: MINUTE, idleMs: MINUTE });
  const seen = watch(phone);
  const requests = [];
  phone.host.wire = (request) => (requests.push(request.url), fetch(request));
  for (const text of 'abc') await sayOn(phone, room, text);
  await expect.poll(() => phone.state.outbox).toEqual([]);
  expect((await historyOf(b, room)).map(({ text }) => text)).toEqual([...'abc']);
  expect([seen, requests]).toEqual([['a', 'a b', 'a b c'], []]);
});

test('a message that sticks in the socket goes by a sync, and its late copy does nothing', async () => {
  const phone = await phoneOf(a);
  const stuck = [];
  phone.host.socketWire = (pass) => stuck.push(pass);
  for (const text of 'ab') await sayOn(phone, room, text);
  await phone.settle();
  expect(stuck).not.toEqual([]);

  phone.host.wire = () => Promise.reject(new TypeError('Only the socket works'));
  phone.host.socketWire = (pass) => [...stuck, pass].forEach((late) => late());
  await sayOn(phone, room, 'c');
  await expect.poll(() => phone.state.outbox).toEqual([]);
  expect((await historyOf(b, room)).map(({ text }) => text)).toEqual([...'abc']);
});

test('with no socket, a sent or deleted message never flickers while it is confirmed', async () => {
  const phone = await phoneOf(a);
  phone.host.network.openSocket = () => ({ close() {} });
  phone.host.dropSockets();
  const seen = watch(phone);
  await sayOn(phone, room, 'a');
  await phone.settle();
  const [message] = messagesIn(phone.state.tables, room.id);
  expect(message.number).toBe(1);
  await deleteMessage(phone.account, message);
  await phone.settle();
  expect(seen).toEqual(['a', '']);
});

test('taking back a message whose reply was lost deletes it for everyone', async () => {
  const phone = await phoneOf(a);
  phone.host.setOnline(false);
  await sayOn(phone, room, 'regret');
  await a.write(phone.state.outbox[0]);
  await deleteMessage(phone.account, messagesIn(phone.state.tables, room.id)[0]);
  phone.host.setOnline(true);
  await rest(phone);
  expect([await historyOf(b, room), textsOn(phone, room), phone.state.outbox]).toEqual([
    [],
    [],
    [],
  ]);
});

test('after leaving on one phone, the other gets nothing more and drops the room', async () => {
  await say(a, room, 'before', photo);
  const phone = await phoneOf(b);
  await expect.poll(() => filesOn(phone)).toHaveLength(1);
  const [left, stayed] = [await b.listen(), await a.listen()];
  await leaveRoom(b, room);
  await say(a, room, 'after');

  await expect.poll(() => JSON.stringify(stayed.events)).toContain('after');
  await expect.poll(() => filesOn(phone)).toEqual([]);
  const { rooms, channels, messages } = phone.state.tables;
  expect([rooms.size, channels.size, messages.size]).toEqual([0, 0, 0]);
  expect(left.events).toEqual([{ type: 'changed' }]);
});

test('deletions by the sender, the operator and a deleted account reach a phone that was away', async () => {
  const leaver = await server.addAccount();
  room = await roomOf([leaver, a, b]);
  const [own, reported] = [await say(a, room, 'own'), await say(a, room, 'reported')];
  await say(leaver, room, 'orphan', photo);
  await say(a, room, 'kept');
  const phone = await phoneOf(b);
  await expect.poll(() => filesOn(phone)).toHaveLength(1);
  phone.host.setOnline(false);

  await a.write({ type: 'message.delete', args: { id: own, roomId: room.id } });
  await removeMessage(server.services, reported);
  await deleteAccount(server.services, leaver.userId);
  await phone.restart();
  expect(textsOn(phone, room)).toEqual(['own', 'reported', 'orphan', 'kept']);
  phone.host.setOnline(true);
  await expect.poll(() => textsOn(phone, room)).toEqual(['kept']);
  await expect.poll(() => filesOn(phone)).toEqual([]);
});

test('a page of history that arrives late does not bring back a deleted message', async () => {
  const id = await say(a, room, 'deleted');
  await fillRoom(server.db, room, a, MESSAGE_PAGE + 1);
  const phone = await phoneOf(b);
  beforeReply(
    phone,
    (url) => url.includes('before='),
    () => a.write({ type: 'message.delete', args: { id, roomId: room.id } }),
  );
  await phone.account.chat.loadEarlier(room.id);
  await expect.poll(() => textsOn(phone, room)[0]).toBe('Message 2');
});

test('a phone that was long away pages back without a gap, and keeps only the latest', async () => {
  await fillRoom(server.db, room, a, 5);
  const phone = await phoneOf(b);
  await fillRoom(server.db, room, a, 445);
  const all = Array.from({ length: 450 }, (_, index) => `Message ${index + 1}`);
  const { chat } = phone.account;
  await chat.catchUp();
  expect(textsOn(phone, room)).toEqual(all.slice(-MESSAGE_PAGE));

  const close = chat.open(room.id);
  while (phone.state.tables.channels.get(room.id).hasEarlier) await chat.loadEarlier(room.id);
  await chat.catchUp();
  expect(textsOn(phone, room)).toEqual(all);
  close();
  await expect.poll(() => textsOn(phone, room)).toEqual(all.slice(-KEPT_MESSAGES));
  expect(phone.state.tables.channels.get(room.id).hasEarlier).toBe(true);
});

test("what is read on one phone is read on the other, and a member's new name reaches both", async () => {
  const phones = [await phoneOf(b), await phoneOf(b)];
  const unread = () => phones.map((phone) => unreadIn(phone.state.tables, room.id, b.userId));
  await say(a, room, 'theirs');
  await say(b, room, 'own');
  await expect.poll(unread).toEqual([1, 1]);
  phones[0].account.chat.markRead(room.id);
  for (const phone of phones) await rest(phone);
  expect(unread()).toEqual([0, 0]);

  await named(a, 'Renamed');
  const nameOn = ({ state: { tables } }) => senderName(tables, messagesIn(tables, room.id)[0]);
  await expect.poll(() => phones.map(nameOn)).toEqual(['Renamed', 'Renamed']);
});

test('after a restore, a phone shows what the server has, though the numbers were used again', async () => {
  await say(a, room, 'backed up');
  const lost = await say(a, room, 'lost');
  const phone = await phoneOf(b);
  phone.host.setOnline(false);
  await sayOn(phone, room, 'queued');
  await server.db.deleteFrom('messages').where('id', '=', lost).execute();
  await sql`update rooms set last_number = 1 where id = ${room.id}`.execute(server.db);
  await sql`create or replace function sync_epoch() returns text return 'restored'`.execute(
    server.db,
  );
  await say(a, room, 'new');

  phone.host.setOnline(true);
  await rest(phone);
  expect(textsOn(phone, room)).toEqual(['backed up', 'new', 'queued']);
});

test('a flood or an oversized photo fails with its reason, and the sender keeps the text', async () => {
  const phone = await phoneOf(a);
  for (let count = 0; count < MESSAGES_PER_MINUTE; count++) await say(a, room, 'Hey');
  await sayOn(phone, room, 'one too many');
  await phone.settle();
  expect(phone.state.outbox).toMatchObject([
    { failure: 'Too many messages. Try again in a minute.', args: { text: 'one too many' } },
  ]);
  server.clock.advance(MINUTE);
  await phone.account.retry(phone.state.outbox[0].id);

  await sayOn(phone, room, 'caption', Buffer.alloc(INCOMING_PHOTO.bytes + 1));
  await phone.settle();
  expect(phone.state.outbox).toMatchObject([{ failure: expect.stringContaining('over 50 MB') }]);
  expect(textsOn(phone, room).slice(-2)).toEqual(['one too many', 'caption']);
  expect((await historyOf(b, room)).at(-1).text).toBe('one too many');
});
