import { randomUUID } from 'node:crypto';
import { calculatorEndpoints } from '@sqo/domain/calculator';
import { deviceEndpoints } from '@sqo/domain/devices';
import { MINUTE } from '@sqo/server/clock';
import { setSuspended } from '@sqo/server/features/accounts/access';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { linkedCalculator, newCalculator, READINGS } from '../support/calculator';
import { explain, stateOf } from '../support/explaining';
import { startTestServer } from '../support/server';

let server, user;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void (user = await server.addAccount()));

const deviceOf = async ({ id }) => (await user.fetchAll()).devices.get(id);
const report = (calculator, body = READINGS) => calculator.call('status', { body });
const accepts = (calculator, pin) =>
  calculator.call('checkPin', { body: { pin } }).then(Boolean, () => false);

describe('access', () => {
  test("every call is refused with no secret, a user's token or another calculator's secret", async () => {
    const calculator = await linkedCalculator(server, user);
    const sibling = await linkedCalculator(server, user);
    for (const { method, path } of Object.values(calculatorEndpoints)) {
      const url = path.replace(':claimId', calculator.claimId).replace(/:\w+/g, calculator.id);
      const statusWith = async (headers) =>
        (await fetch(server.url + url, { method, headers })).status;
      expect(await statusWith({}), path).toBe(401);
      expect(await statusWith(user.headers), path).toBe(401);
      expect(await statusWith({ authorization: `Bearer ${sibling.secret}` }), path).toBe(403);
    }
  });

  test("a calculator's secret is no session", async () => {
    const calculator = await linkedCalculator(server, user);
    const unlinking = calculator.protocol.call(deviceEndpoints.unlink, { params: calculator });
    await expect(unlinking).rejects.toMatchObject({ body: { error: 'signed_out' } });
  });

  test("a suspended owner's calculator is refused until the account is resumed", async () => {
    const calculator = await linkedCalculator(server, user);
    await setSuspended(server.services, user.userId, true);
    await expect(calculator.sync()).rejects.toThrow('suspended');
    await expect(calculator.capture()).rejects.toThrow('suspended');
    await setSuspended(server.services, user.userId, false);
    expect((await calculator.sync()).id).toBe(calculator.claimId);
  });
});

describe('claims', () => {
  test('accounts that claim at once give one owner and one refresh card', async () => {
    const code = await (await newCalculator(server)).showCode();
    const rivals = await Promise.all(Array.from({ length: 6 }, server.addAccount));
    const outcomes = await Promise.allSettled(
      rivals.map((rival) => rival.call(deviceEndpoints.link, { body: { code } })),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
      Array(5).fill('Already linked to another account'),
    );
    const held = await Promise.all(rivals.map((rival) => rival.fetchAll()));
    const counts = held.map(({ devices, cards }) => [devices.size, cards.size]);
    expect(counts.filter(([devices, cards]) => devices || cards)).toEqual([[1, 1]]);
  });

  test('the next owner gets no queued capture, nothing of the last owner and no card', async () => {
    const calculator = await linkedCalculator(server, user);
    const answered = await calculator.capture();
    await explain(user, answered);
    const { claimId } = calculator;
    const queued = { kind: 'question', id: randomUUID(), claimId, text: 'Private', createdAt: 1 };
    await user.call(deviceEndpoints.unlink, { params: calculator });
    const next = await server.addAccount();
    await calculator.linkTo(next);

    await expect(calculator.protocol.deliver(queued)).rejects.toThrow('unlinked');
    await expect(calculator.openAnswer(answered)).rejects.toThrow('Not allowed');
    expect((await calculator.call('questions')).questions).toEqual([]);
    const { questions, cards } = await next.fetchAll();
    expect([questions.size, cards.size]).toEqual([0, 0]);
  });
});

describe('status', () => {
  test("last seen is the server's time, and a bad reading is refused", async () => {
    const calculator = await linkedCalculator(server, user);
    for (const lastSeenAt of [0, Date.UTC(2099, 0)]) {
      server.clock.advance(20 * MINUTE);
      const before = server.clock.now();
      const { serverTime } = await report(calculator, { ...READINGS, lastSeenAt });
      const device = await deviceOf(calculator);
      expect(device.lastSeenAt).toBeGreaterThanOrEqual(before);
      expect(device.lastSeenAt).toBeLessThanOrEqual(serverTime);
    }
    await expect(report(calculator, { ...READINGS, batteryPct: 101 })).rejects.toMatchObject({
      body: { error: 'invalid', field: 'batteryPct' },
    });
    expect(await deviceOf(calculator)).toMatchObject(READINGS);
  });

  test("reports that race the owner's changes never deadlock", async () => {
    const calculator = await linkedCalculator(server, user);
    const rename = () =>
      user.call(deviceEndpoints.rename, { params: calculator, body: { name: randomUUID() } });
    const outcomes = await Promise.allSettled(
      Array.from({ length: 40 }, (_, n) => (n % 2 ? rename() : report(calculator))),
    );
    expect(outcomes.filter(({ status }) => status === 'rejected')).toEqual([]);
  });
});

describe('the PIN', () => {
  test('after 1234 → 5678 → 9999, a late first acknowledgement puts only 5678 in force', async () => {
    const calculator = await linkedCalculator(server, user, '1234');
    await calculator.wishPin(user, '5678', '1234');
    await report(calculator);
    await calculator.wishPin(user, '9999', '1234');
    const late = { pinAck: 'pendingChange', at: 1718000100000 };
    await report(calculator, late);
    await report(calculator, late);
    expect((await deviceOf(calculator)).pinState).toBe('pendingChange');
    for (const pin of ['1234', '5678', '9999']) {
      expect(await accepts(calculator, pin), pin).toBe(pin === '5678');
    }
    await calculator.sync();
    expect(await accepts(calculator, '9999')).toBe(true);
  });

  test('a lost acknowledgement is offered again, and repeated ones notify once', async () => {
    const calculator = await linkedCalculator(server, user);
    const { socket, events } = await user.listen();
    await calculator.wishPin(user, '1234');
    for (let n = 0; n < 2; n++) {
      expect((await report(calculator)).claim.pinOffer).toEqual({
        change: 'pendingSet',
        number: 1,
      });
      expect((await deviceOf(calculator)).pinState).toBe('pendingSet');
    }
    await Promise.all([7, 7, 7, 8].map((at) => report(calculator, { pinAck: 'pendingSet', at })));
    // Events keep their order, so a doubled one would come before that of this last change.
    await calculator.wishPin(user, null, '1234');
    await calculator.sync();
    const changes = () => events.flatMap((event) => event.change ?? []);
    await expect.poll(changes).toEqual(['pendingSet', 'pendingRemove']);
    socket.close();
  });

  test('whatever is wished, acknowledged or replayed, the last wish wins after a sync', async () => {
    const steps = fc.array(fc.constantFrom('1111', '2222', null, 'acknowledge', 'replay'), {
      minLength: 4,
      maxLength: 8,
    });
    const run = fc.asyncProperty(steps, async (story) => {
      const calculator = await linkedCalculator(server, user);
      let [inForce, waiting] = [null, []];
      const wanted = () => (waiting.length ? waiting.at(-1) : inForce);
      const sent = [];
      for (const step of story) {
        if (step === 'replay') for (const body of sent) await report(calculator, body);
        else if (step === 'acknowledge') {
          const { pinOffer } = (await report(calculator)).claim;
          expect(Boolean(pinOffer)).toBe(waiting.length > 0);
          if (!pinOffer) continue;
          sent.push({ pinAck: pinOffer.change, at: sent.length });
          await report(calculator, sent.at(-1));
          inForce = waiting.shift();
        } else {
          await calculator.wishPin(user, step, inForce ?? wanted() ?? undefined);
          waiting = [...waiting.slice(0, 1), step];
        }
        if (!inForce && !wanted()) waiting = [];
      }
      expect((await calculator.sync()).pinRequired).toBe(wanted() !== null);
      expect(await accepts(calculator, wanted() ?? '0000')).toBe(true);
    });
    await fc.assert(run, { seed: Number(process.env.SEED ?? 1), numRuns: 12 });
  });

  test('0042 works, and five wrong PINs lock it for a while with nothing charged', async () => {
    const calculator = await linkedCalculator(server, user, '0042');
    const id = await calculator.capture();
    const ask = (pin) => calculator.call('explain', { params: { id }, body: { pin } });
    const guesses = await Promise.allSettled(Array.from({ length: 8 }, () => ask('00042')));
    const told = guesses.map(({ reason }) => reason.body.reason ?? reason.body.error).sort();
    expect(told).toEqual([...Array(3).fill('too_many'), ...Array(5).fill('wrong_pin')]);
    await expect(ask('0042')).rejects.toThrow('Too many wrong PINs');
    expect(await stateOf(user, id)).toMatchObject({ status: 'saved', used: 0 });
    server.clock.advance(15 * MINUTE);
    await ask('0042');
    expect(await stateOf(user, id)).toMatchObject({ status: 'explained', used: 1 });
  });
});

test('if it fetches L, the user picks S and it reports L, S is still pending', async () => {
  const calculator = await linkedCalculator(server, user);
  const params = { id: await user.saveQuestion() };
  await explain(user, params.id);
  const choose = (size) => user.call(deviceEndpoints.chooseSize, { params, body: { size } });
  const display = async () => (await user.fetchAll()).answerDisplays.get(params.id);

  await choose('L');
  const { size, sizeToReport } = await calculator.call('answer', { params });
  expect(size).toBe('L');
  await choose('S');
  await calculator.call('reportSize', { params, body: { number: sizeToReport } });
  expect(await display()).toMatchObject({ deviceTextSize: 'S', appliedAt: null });

  expect((await calculator.openAnswer(params.id)).size).toBe('S');
  await choose('S');
  expect((await display()).appliedAt).toEqual(expect.any(Number));
  expect(await calculator.openAnswer(params.id)).toMatchObject({ size: 'S', sizeToReport: null });
});
