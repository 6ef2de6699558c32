import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createDice } from '../../support/dice';
import { startTestPhone } from '../../support/phone';
import { roomOf } from '../../support/rooms';
import { COUNTED_WORD, newPromises, USES } from './actions';
import { badSocketWire, badWire } from './badWire';
import { inspectRoom } from './inspectRoom';

const TURNS = 60;
const PACE = { retryMs: 3, idleMs: 60_000 };
const FREQUENT = [
  'capture',
  'capture',
  'capture',
  'writeNote',
  'writeNote',
  'useWord',
  'useWord',
  'addCourse',
  'say',
  'say',
  'say',
  'say',
];

/**
 * Three phones and two accounts live through one seed's uses and mishaps. `inspect` gets each
 * account at rest, with what each phone then shows of it.
 */
export async function simulate(server, seed, photo, inspect) {
  const dice = createDice(seed);
  const users = [await server.addAccount(), await server.addAccount()];
  const promised = new Map(users.map((user) => [user.userId, newPromises()]));
  const sessionOf = async ({ userId, email }) => ({
    userId,
    email,
    token: await server.services.sessions.start(server.db, userId),
  });
  for (const user of users)
    await user.write({ type: 'word.add', args: { id: randomUUID(), word: COUNTED_WORD } });

  const room = { ...(await roomOf(users)), said: [] };

  const phones = [];
  for (const user of [users[0], ...users])
    phones.push(await startTestPhone(server.url, await sessionOf(user), PACE));

  /** The phone's session expires, and somebody signs in: not always who was there before. */
  async function expire(phone, next = dice.pick([users[0], ...users])) {
    const { headers } = phone.account.api;
    await fetch(`${server.url}/auth/sign-out`, { method: 'POST', headers });
    for (; phone.account; await sleep(3)) phone.host.setOnline(true);
    await phone.client.enter(await sessionOf(next));
  }

  function act(phone) {
    const use = USES[dice.pick([...Object.keys(USES), ...FREQUENT])];
    return use({ phone, dice, photo, room, promises: promised.get(phone.account.userId) });
  }

  /** Everyone works on without Wi-Fi, and when it returns their outboxes race each other. */
  async function outage() {
    for (const phone of phones) {
      phone.host.setOnline(false);
      for (let count = 0; count < 5; count++) await act(phone);
    }
    for (const phone of phones) phone.host.setOnline(true);
    await sleep(dice.below(60));
  }

  const mishaps = [
    outage,
    (phone) => phone.host.setOnline(false),
    () => phones.forEach((phone) => phone.host.setOnline(true)),
    (phone) => phone.host.dropSockets(),
    (phone) => (phone.host.storage.temporary.clear(), phone.restart()),
    expire,
  ];

  /** Sends everything, and answers the two failures that are right here as a student would. */
  async function drain(phone) {
    phone.host.setOnline(true);
    await phone.settle();
    const { id, failure } = phone.state.outbox.find((entry) => entry.failure) ?? {};
    if (failure === 'Upload failed') await phone.account.retry(id);
    else if (failure === "This note's course was deleted.") await phone.account.discard(id);
    else return;
    await drain(phone);
  }

  try {
    const strays = [];
    phones.forEach(({ host }, index) => {
      const luck = createDice(`${seed}/${index}`);
      host.wire = badWire(luck, strays);
      host.socketWire = badSocketWire(luck, strays);
    });
    for (let turn = 0; turn < TURNS; turn++) {
      const phone = dice.pick(phones);
      if (dice.below(5)) await act(phone);
      else await dice.pick(mishaps)(phone);
      await sleep(dice.below(6));
    }

    for (const phone of phones) phone.host.wire = fetch;
    for (const user of users) {
      for (const phone of phones)
        if (phone.account.userId !== user.userId) await expire(phone, user);
      await Promise.all(phones.map(drain));
      await Promise.all(strays);
      await Promise.all(phones.map((phone) => phone.settle()));
      await Promise.all(phones.map((phone) => phone.account.chat.catchUp()));
      await inspectRoom(user, room, phones);
      await inspect({
        user,
        promises: promised.get(user.userId),
        shown: phones.map((phone) => ({ ...phone.state, tables: phone.tables })),
      });
    }
  } finally {
    await Promise.all(phones.map((phone) => phone.close()));
  }
}
