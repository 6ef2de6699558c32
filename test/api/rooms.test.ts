import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { roomEndpoints, ROOMS_PER_ACCOUNT } from '@sqo/domain/rooms';
import { dismissReport, listReports, removeMessage } from '@sqo/server/features/rooms/reports';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { historyOf, joinRoom, leaveRoom, named, openRoom, roomOf, say } from '../support/rooms';
import { startTestServer } from '../support/server';

let server, owner, member, stranger, room;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  owner = await named(await server.addAccount(), 'Owner');
  member = await named(await server.addAccount(), 'Member');
  stranger = await server.addAccount();
  room = await roomOf([owner, member]);
});

const changeCode = (user, roomId = room.id) =>
  user.call(roomEndpoints.changeCode, { params: { roomId } });
const remove = (user, { userId: memberId }, roomId = room.id) =>
  user.call(roomEndpoints.removeMember, { params: { roomId, memberId } });
const report = (user, id, roomId = room.id) =>
  user.write({ type: 'message.report', args: { id, roomId, reason: 'bullying' } });
const namesFor = async (user) => (await openRoom(user, room)).channel.members.map((m) => m.name);

test('creating or joining a room twice makes one room and one member', async () => {
  expect(room.code).toMatch(/^[A-Z2-9]{6}$/);
  const body = { id: room.id, name: 'Algebra' };
  expect(await owner.call(roomEndpoints.create, { body })).toEqual(room);
  await joinRoom(member, room.code);
  expect(await namesFor(member)).toEqual(['Owner', 'Member']);
  expect([...(await member.fetchAll()).rooms.values()]).toMatchObject([body]);
});

test('a code is found however it is typed, and any other is "Room not found"', async () => {
  await server.db.updateTable('rooms').set({ code: 'OIL2AB' }).where('id', '=', room.id).execute();
  for (const typed of ['oil2ab', ' OIL 2AB\n', '01l-2ab.', 'ＯＩＬ２ＡＢ']) {
    expect(await joinRoom(stranger, typed)).toEqual({ id: room.id });
  }
  for (const typed of ['OIL2AC', 'OIL2A', 'OIL2ABC', '%', '房间']) {
    await expect(joinRoom(stranger, typed)).rejects.toThrow('Room not found');
  }
});

test('a newcomer sees the history, and nobody sees an e-mail address', async () => {
  await say(owner, room, 'Before you came');
  await joinRoom(stranger, room.code);
  await say(stranger, room, 'Hello');
  const news = await openRoom(stranger, room);
  expect(news.change.messages.map((message) => message.senderName)).toEqual([
    'Owner',
    'New member',
  ]);
  expect(news.channel.read).toBe(1);
  expect(JSON.stringify(news)).not.toContain('@');
});

test('a stranger gets "Not allowed" from everything, as for a room that does not exist', async () => {
  const id = await say(owner, room, 'Private');
  for (const roomId of [room.id, randomUUID()]) {
    const target = { id: roomId, code: '' };
    for (const attempt of [
      () => historyOf(stranger, target),
      () => say(stranger, target, 'Let me in'),
      () => leaveRoom(stranger, target),
      () => changeCode(stranger, roomId),
      () => remove(stranger, member, roomId),
      () => report(stranger, id, roomId),
      () => stranger.write({ type: 'message.delete', args: { id, roomId } }),
      () => stranger.write({ type: 'person.block', args: { id: owner.userId, name: '' } }),
    ]) {
      await expect(attempt()).rejects.toThrow('Not allowed');
    }
    expect(await openRoom(stranger, target)).toBeUndefined();
  }
  const body = { id: room.id, name: 'Mine' };
  await expect(stranger.call(roomEndpoints.create, { body })).rejects.toThrow('Not allowed');
});

test('only the owner changes the code or removes a member, who cannot rejoin', async () => {
  await expect(changeCode(member)).rejects.toThrow('Not allowed');
  await expect(remove(member, owner)).rejects.toThrow('Not allowed');
  const { code } = await changeCode(owner);
  await expect(joinRoom(stranger, room.code)).rejects.toThrow('Room not found');
  await remove(owner, member);
  expect((await member.fetchAll()).rooms.size).toBe(0);
  await expect(joinRoom(member, code)).rejects.toThrow('You were removed');
});

test('when the owner leaves, the longest-standing member owns the room for good', async () => {
  await joinRoom(stranger, room.code);
  await leaveRoom(owner, room);
  await joinRoom(owner, room.code);
  expect(await namesFor(owner)).toEqual(['Member', 'New member', 'Owner']);
  await expect(changeCode(owner)).rejects.toThrow('Not allowed');
  await changeCode(member);
});

test('a room goes with its last member, and its messages and photos with it', async () => {
  await say(owner, room, '', await plainJpeg());
  const folder = server.services.media.locate(`/m/${room.id}`);
  await leaveRoom(owner, room);
  expect(await historyOf(member, room)).toHaveLength(1);
  await leaveRoom(member, room);
  await expect(joinRoom(member, room.code)).rejects.toThrow('Room not found');
  const left = server.db.selectFrom('messages').select('id').where('roomId', '=', room.id);
  expect(await left.execute()).toEqual([]);
  await expect.poll(() => existsSync(folder)).toBe(false);
});

test('the number of rooms of an account has a stated limit', async () => {
  for (let count = 1; count < ROOMS_PER_ACCOUNT; count++) await roomOf([owner]);
  await expect(roomOf([owner])).rejects.toThrow('You can be in 100 rooms');
});

test('a block reaches the feed under the name that the room shows, and can be undone', async () => {
  await say(member, room, 'Goodbye');
  await leaveRoom(member, room);
  await named(member, 'Renamed since');
  const args = { id: member.userId, name: '' };
  await owner.write({ type: 'person.block', args });
  expect([...(await owner.fetchAll()).blocks.values()]).toEqual([{ ...args, name: 'Member' }]);
  await owner.write({ type: 'person.unblock', args });
  expect((await owner.fetchAll()).blocks.size).toBe(0);
});

test('the operator sees reports, also of deleted messages, and removes or dismisses', async () => {
  const [rude, retracted] = [await say(member, room, 'Rude'), await say(member, room, 'Worse')];
  for (const id of [rude, rude, retracted]) await report(owner, id);
  await member.write({ type: 'message.delete', args: { id: retracted, roomId: room.id } });
  const common = { roomName: 'Algebra', senderEmail: member.email, reporterEmail: owner.email };
  const reports = await listReports(server.db);
  expect(reports).toMatchObject([
    { ...common, messageId: rude, text: 'Rude', reason: 'bullying' },
    { ...common, messageId: retracted, text: 'Worse' },
  ]);

  expect(await removeMessage(server.services, rude)).toBe(true);
  expect(await dismissReport(server.db, reports[1].id)).toBe(true);
  expect(await historyOf(owner, room)).toEqual([]);
  expect(await listReports(server.db)).toEqual([]);
  expect(await removeMessage(server.services, rude)).toBe(false);
});
