import { ROOM_MEMBERS } from '@sqo/domain/rooms';
import { MINUTE } from '@sqo/server/clock';
import { deleteAccount } from '@sqo/server/features/accounts/deletion';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { plainJpeg } from '../support/pictures';
import { historyOf, joinRoom, leaveRoom, openRoom, roomOf, say } from '../support/rooms';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const accounts = (count) => Promise.all(Array.from({ length: count }, server.addAccount));
const outcomeOf = (work) =>
  work.then(
    () => 'done',
    (error) => error.message,
  );
const membersOf = async (user, room) =>
  (await openRoom(user, room))?.channel.members.map((member) => member.id);

test('of several people who take the last seat at once, one gets it', async () => {
  const seated = await accounts(ROOM_MEMBERS - 1);
  const room = await roomOf(seated);
  const late = await accounts(4);
  const outcomes = await Promise.all(late.map((user) => outcomeOf(joinRoom(user, room.code))));
  const full = 'This room is full. A room holds 50 members.';
  expect(outcomes.toSorted()).toEqual([full, full, full, 'done']);
  expect(await membersOf(seated[0], room)).toHaveLength(ROOM_MEMBERS);
});

test('a join that races the last leave finds a live room or "Room not found"', async () => {
  for (let round = 0; round < 16; round++) {
    const [leaver, joiner] = await accounts(2);
    const room = await roomOf([leaver]);
    const leaving = sql`select pg_sleep(${round / 2000})`
      .execute(server.db)
      .then(() => leaveRoom(leaver, room));
    const [outcome] = await Promise.all([outcomeOf(joinRoom(joiner, room.code)), leaving]);
    expect([
      ['done', [joiner.userId]],
      ['Room not found', undefined],
    ]).toContainEqual([outcome, await membersOf(joiner, room)]);
  }
});

test('wrong codes are limited by account, and 30 classmates behind one address still join', async () => {
  const [owner, guesser, ...classmates] = await accounts(32);
  const room = await roomOf([owner]);
  const guesses = Array.from({ length: 15 }, () => outcomeOf(joinRoom(guesser, 'WRONG')));
  const tried = (await Promise.all(guesses)).filter((outcome) => outcome === 'Room not found');
  expect(tried).toHaveLength(10);
  await expect(joinRoom(guesser, room.code)).rejects.toThrow('Too many wrong room codes');

  await Promise.all(
    classmates.map((user) => joinRoom(user, 'TYPO').catch(() => joinRoom(user, room.code))),
  );
  server.clock.advance(10 * MINUTE);
  await joinRoom(guesser, room.code);
  expect(await membersOf(owner, room)).toHaveLength(32);
});

test('accounts that share rooms and block each other are deleted at once, and leave nothing', async () => {
  const [stays, ...gone] = await accounts(4);
  const rooms = [await roomOf([...gone, stays]), await roomOf([stays, ...gone.toReversed()])];
  const doomed = await roomOf(gone);
  const photo = await plainJpeg();
  for (const [index, user] of gone.entries()) {
    await say(user, rooms[0], 'Mine');
    await say(user, index ? rooms[1] : doomed, '', photo);
    const id = gone.at(index - 1).userId;
    for (const blocker of [user, stays]) {
      await blocker.write({ type: 'person.block', args: { id, name: '' } });
    }
  }
  await leaveRoom(gone[1], rooms[1]);

  await Promise.all([
    ...gone.map((user) => deleteAccount(server.services, user.userId)),
    ...rooms.map((room) => say(stays, room, 'Still here')),
    ...gone.map((user) => outcomeOf(say(user, rooms[0], 'Last words'))),
  ]);
  for (const room of rooms) {
    expect(await membersOf(stays, room)).toEqual([stays.userId]);
    expect(await historyOf(stays, room)).toMatchObject([{ text: 'Still here' }]);
  }
  expect((await stays.fetchAll()).blocks.size).toBe(0);
  await expect(joinRoom(stays, doomed.code)).rejects.toThrow('Room not found');
  const firstFile = () => server.services.media.list('/m')[Symbol.asyncIterator]().next();
  await expect.poll(firstFile).toMatchObject({ done: true });
});

test('an account that joins a room while it is being deleted is taken out of that room too', async () => {
  const [owner, user] = await accounts(2);
  const room = await roomOf([owner]);
  const waiting = async () =>
    (
      await sql`select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db)
    ).rows.length;

  const racing = [];
  await server.db.transaction().execute(async (tx) => {
    await sql`select from users where id = ${user.userId} for no key update`.execute(tx);
    racing.push(joinRoom(user, room.code));
    await expect.poll(waiting).toBe(1);
    racing.push(deleteAccount(server.services, user.userId));
    await expect.poll(waiting).toBe(2);
  });
  await Promise.all(racing);
  expect(await membersOf(owner, room)).toEqual([owner.userId]);
});
