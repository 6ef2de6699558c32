import { randomUUID } from 'node:crypto';
import {
  MESSAGE_LENGTH,
  MESSAGE_PHOTOS_PER_ACCOUNT,
  messageImagePath,
  MESSAGES_PER_MINUTE,
  MESSAGES_PER_ROOM,
} from '@sqo/domain/messages';
import { calculatorCopyPath, thumbnailPath } from '@sqo/domain/photos';
import { SOCKET_WRITES } from '@sqo/domain/sync';
import { DAY, MINUTE } from '@sqo/server/clock';
import { MESSAGE_PHOTOS } from '@sqo/server/features/rooms/photos';
import { sweep } from '@sqo/server/features/uploads/sweep';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { photographedPage, plainJpeg } from '../support/pictures';
import { startServerProcess } from '../support/process';
import { fillRoom, historyOf, joinRoom, leaveRoom, roomOf, say } from '../support/rooms';
import { startTestServer } from '../support/server';
import { userAt } from '../support/user';

let server, a, b, room;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(Date.now());
  [a, b] = [await server.addAccount(), await server.addAccount()];
  room = await roomOf([a, b]);
});

const textsOf = (events) => events.flatMap((event) => event.message?.text ?? []);
const bytesAt = async (user, path) => Buffer.from(await (await user.get(path)).arrayBuffer());
const filesOf = (id, path = messageImagePath(room.id, id)) => [
  path,
  thumbnailPath(path),
  calculatorCopyPath(path),
];
const sending = (id, content) => ({
  type: 'message.send',
  args: { id, roomId: room.id, text: 'Again', hasPhoto: false, sentAt: 0, ...content },
});
const send = (user, id, content = {}) => user.write(sending(id, content));
const sendOver = (socket, content) =>
  socket.send(JSON.stringify({ id: randomUUID(), ...sending(randomUUID(), content) }));

test('two users on different server processes hear each other, in one order', async () => {
  const other = await startServerProcess(server.site);
  onTestFinished(() => other.kill());
  const far = userAt(other.url, await server.addAccount());
  await expect(joinRoom(far, 'ZZZZZZ')).rejects.toThrow('Room not found');
  await joinRoom(far, room.code);
  const ears = [await a.listen(), await far.listen()];

  await Promise.all([...'0123456789'].map((text) => say(Number(text) % 2 ? a : far, room, text)));
  const stored = (await historyOf(a, room)).map((message) => message.text);
  expect(stored.toSorted()).toEqual([...'0123456789']);
  for (const { events } of ears) await expect.poll(() => textsOf(events)).toEqual(stored);
});

test('the calculator copy is previewed in private, and is the one that the room gets', async () => {
  const id = randomUUID();
  const [imagePath, , deviceImagePath] = filesOf(id);
  expect(deviceImagePath).toBe(`/m/${room.id}/${id}_dev.png`);
  await a.upload(id, await photographedPage('Solve 2x + 3 = 11'));
  const preview = await bytesAt(a, deviceImagePath);
  expect(await sharp(preview).metadata()).toMatchObject({ width: 320, height: 240, channels: 1 });
  expect((await b.get(deviceImagePath)).status).toBe(403);

  await send(a, id, { text: '', hasPhoto: true });
  expect(await historyOf(b, room)).toMatchObject([
    { text: null, imagePath, deviceImagePath, imageAspect: 4 / 3 },
  ]);
  expect((await b.get(deviceImagePath)).headers.get('content-type')).toBe('image/png');
  expect(await bytesAt(b, deviceImagePath)).toEqual(preview);
  expect(await sharp(await bytesAt(b, imagePath)).metadata()).toMatchObject({ channels: 3 });
});

test("a photo's address is refused to a former member, another account and nobody", async () => {
  const files = filesOf(await say(b, room, '', await plainJpeg()));
  await leaveRoom(b, room);
  const stranger = await server.addAccount();
  for (const path of files) {
    const replies = [a.get(path), b.get(path), stranger.get(path), fetch(server.url + path)];
    expect((await Promise.all(replies)).map((reply) => reply.status)).toEqual([200, 403, 403, 401]);
  }
});

test('only its sender deletes a message, which then stays deleted, with its photo', async () => {
  const id = await say(a, room, 'Oops', await plainJpeg());
  const deletion = { type: 'message.delete', args: { id, roomId: room.id } };
  await expect(b.write(deletion)).rejects.toThrow('Not allowed');
  await a.write(deletion);
  await send(a, id);
  expect(await historyOf(b, room)).toEqual([]);
  for (const path of filesOf(id)) {
    expect((await a.get(path)).status).toBe(403);
    await expect.poll(() => server.services.media.read(path)).toBeNull();
  }
});

test("a message's id can be repeated by its sender, but not taken by another", async () => {
  const id = await say(a, room, 'First');
  await send(a, id);
  await expect(send(b, id)).rejects.toThrow('Not allowed');
  await say(b, room, 'Second');
  expect(await historyOf(a, room)).toMatchObject([{ text: 'First' }, { number: 2 }]);
});

test('a late repeat passes and changes nothing, even after its sender has left', async () => {
  const [kept, deleted] = [await say(a, room, 'Kept'), await say(a, room, 'Deleted')];
  await a.write({ type: 'message.delete', args: { id: deleted, roomId: room.id } });
  await leaveRoom(a, room);
  for (const id of [kept, deleted]) await send(a, id);
  expect(await historyOf(b, room)).toMatchObject([{ text: 'Kept' }]);
});

test('a blank or oversized message and a flood are refused clearly, and leave nothing', async () => {
  await expect(say(a, room, ' \n')).rejects.toThrow('needs some text or a photo');
  await expect(say(a, room, 'x'.repeat(MESSAGE_LENGTH + 1))).rejects.toThrow('at most 4,000');
  await expect(send(a, randomUUID(), { hasPhoto: true })).rejects.toThrow('Upload failed');
  for (let count = 0; count < MESSAGES_PER_MINUTE; count++) await say(a, room, 'Hey');
  await expect(say(a, room, 'Hey')).rejects.toThrow('Too many messages. Try again in a minute.');
  await say(b, room, 'Others can still write');
  server.clock.advance(MINUTE);
  await say(a, room, 'x'.repeat(MESSAGE_LENGTH));
  expect(await historyOf(a, room)).toHaveLength(MESSAGES_PER_MINUTE + 2);
});

test("over the socket, nonsense, a stranger's room and more than the limit do nothing", async () => {
  const stranger = await server.addAccount();
  const foreign = await roomOf([stranger]);
  const { socket, events } = await a.listen();
  sendOver(socket, { roomId: foreign.id });
  for (let count = 2; count < SOCKET_WRITES.perMinute; count++) socket.send(count % 2 ? '{' : '{}');
  sendOver(socket, { text: 'Last' });
  sendOver(socket, { text: 'Too many' });
  await expect.poll(() => textsOf(events)).toContain('Last');
  await say(a, room, 'By a sync');
  expect(await historyOf(stranger, foreign)).toEqual([]);
  expect(await historyOf(b, room)).toMatchObject([{ text: 'Last' }, { text: 'By a sync' }]);
});

test("a room's last message and an account's last photo are taken, and the next refused", async () => {
  const { db } = server;
  const photo = await plainJpeg();
  await fillRoom(db, room, a, MESSAGE_PHOTOS_PER_ACCOUNT - 1);
  await db.updateTable('messages').set({ imagePath: '' }).where('roomId', '=', room.id).execute();
  await say(a, room, '', photo);
  await expect(say(a, room, '', photo)).rejects.toThrow('holds 20,000 photos in rooms');

  const lastNumber = MESSAGES_PER_ROOM - 1;
  await db.updateTable('rooms').set({ lastNumber }).where('id', '=', room.id).execute();
  await say(a, room, 'Last');
  await expect(say(b, room, 'Next')).rejects.toThrow('A room holds 1,000,000 messages');
});

test('history pages back to the first message, with none missed or repeated', async () => {
  await fillRoom(server.db, room, a, 300);
  const numbers = (await historyOf(b, room)).map((message) => message.number);
  expect(numbers).toEqual(Array.from({ length: 300 }, (_, index) => index + 1));
});

test('the sweep removes a photo that no message names, and keeps the others', async () => {
  const { media } = server.services;
  const kept = filesOf(await say(a, room, '', await plainJpeg()));
  const stray = messageImagePath(room.id, randomUUID());
  await media.put(stray, await plainJpeg());
  server.clock.advance(2 * DAY);
  await sweep(server.services, MESSAGE_PHOTOS);
  expect(await media.read(stray)).toBeNull();
  for (const path of kept) expect(await media.read(path)).not.toBeNull();
});
