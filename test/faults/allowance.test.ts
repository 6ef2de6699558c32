import { randomUUID } from 'node:crypto';
import { HOUR } from '@sqo/server/clock';
import { grantBonus } from '@sqo/server/features/allowance/allowance';
import { deleteAccount } from '@sqo/server/features/accounts/deletion';
import { asUser } from '@sqo/server/sync/ownership';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { cancel, explain, outcomeOf, stateOf } from '../support/explaining';
import { startTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { userAt } from '../support/user';

const env = { MODEL_SLOTS: '1', QUEUE_LENGTH: '6', FAILED_ATTEMPTS_PER_HOUR: '6' };

/** Two servers on one database, with one model between them, and one user on both. */
let one, two, fake, user, elsewhere;
beforeAll(async () => {
  one = await startTestServer({ env });
  fake = one.fake;
  two = await startTestServer({ env, site: one.site, provider: fake });
});
afterAll(async () => {
  await two.close();
  await one.close();
});
beforeEach(async () => {
  user = await one.signUp();
  elsewhere = userAt(two.url, user);
  fake.failing = false;
  fake.requests.length = 0;
});

function hold() {
  const release = fake.hold();
  onTestFinished(release);
  return release;
}

/** Taps Explain and waits until the attempt is at `stage`. */
async function begin(who, stage, typedText = 'Why?') {
  const id = await who.saveQuestion({ typedText });
  const outcome = outcomeOf(who, id);
  await expect
    .poll(() => stateOf(who, id))
    .toMatchObject({ status: 'explaining', attempt: { stage } });
  return { id, outcome, state: () => stateOf(who, id) };
}

const setTime = (time) => [one, two].forEach(({ clock }) => clock.set(time));
const setTotal = (aiAllowanceTotal) =>
  one.db.updateTable('users').set({ aiAllowanceTotal }).where('id', '=', user.userId).execute();
const either = (at) => (at % 2 ? user : elsewhere);

test('20 taps at once on two servers, and a replay afterwards, make one call for one unit', async () => {
  const id = await user.saveQuestion();
  const replies = await Promise.all(Array.from({ length: 20 }, (_, at) => explain(either(at), id)));
  expect(replies).toEqual(Array(20).fill(await explain(user, id)));
  expect(fake.requests).toHaveLength(1);
  expect(await stateOf(user, id)).toMatchObject({ used: 1 });
});

test('of two questions that race for the last unit, one gets it', async () => {
  await setTotal(1);
  const ids = [await user.saveQuestion(), await user.saveQuestion()];
  const outcomes = await Promise.all(ids.map((id, at) => outcomeOf(either(at), id)));
  expect(outcomes.sort()).toEqual(['explained', 'no_allowance']);
});

async function failAcrossTheReset() {
  const { allowanceResetAt } = (await user.fetchAll()).users.get(user.userId);
  setTime(allowanceResetAt - 10_000);
  const release = hold();
  const late = await begin(user, 'solving');
  setTime(allowanceResetAt + 1);
  fake.failing = true;
  release();
  expect(await late.outcome).toBe('runner_error');
  return late.state();
}

test("a unit reserved just before the reset and failing after it leaves the new period's count at 0", async () => {
  expect(await failAcrossTheReset()).toMatchObject({ used: 0, total: 10 });
});

test("a coupon's unit that fails after the reset is given back", async () => {
  await setTotal(0);
  await asUser(one.db, user.userId, (tx) =>
    grantBonus({ tx, userId: user.userId }, one.services, 1),
  );
  expect(await failAcrossTheReset()).toMatchObject({ used: 0, total: 11 });
});

test('deleting a question while it is explained refunds once and frees the slot; after success, nothing', async () => {
  const release = hold();
  const doomed = await begin(user, 'solving');
  const next = await begin(user, 'queued');
  const remove = (who, id) => who.write({ type: 'question.delete', args: { id } });
  await Promise.all([remove(user, doomed.id), remove(elsewhere, doomed.id)]);
  expect(await doomed.outcome).toBe('cancelled');
  await expect.poll(next.state).toMatchObject({ used: 1, attempt: { stage: 'solving' } });

  release();
  await next.outcome;
  await remove(user, next.id);
  expect(await next.state()).toMatchObject({ used: 1, explanation: undefined });
});

test('deleting the account while explaining frees the slot and leaves no attempt', async () => {
  const release = hold();
  const doomed = await begin(user, 'solving');
  await deleteAccount(one.services, user.userId);
  const next = await begin(await one.signUp(), 'solving');
  release();
  expect([await doomed.outcome, await next.outcome]).toEqual(['not_allowed', 'explained']);
  expect(
    await one.db.selectFrom('attempts').select('id').where('userId', '=', user.userId).execute(),
  ).toEqual([]);
});

test('failing and cancelling in a loop is capped for an hour, even if the questions are deleted', async () => {
  const release = hold();
  for (let round = 0; round < 3; round++) {
    const { id, state } = await begin(user, 'solving');
    await cancel(elsewhere, id);
    expect(await state()).toMatchObject({ status: 'saved', used: 0, attempt: undefined });
    await user.write({ type: 'question.delete', args: { id } });
  }
  release();
  fake.failing = true;
  const id = await user.saveQuestion();
  for (let round = 0; round < 3; round++) expect(await outcomeOf(user, id)).toBe('runner_error');
  fake.failing = false;
  await expect(explain(user, id)).rejects.toThrow(/Too many failed .* Try again in \d+ min/);

  setTime(one.clock.now() + HOUR);
  expect(await outcomeOf(user, id)).toBe('explained');
});

test('a note written offline is in the request made right after reconnecting', async () => {
  const courseId = randomUUID();
  await user.write({
    type: 'course.create',
    args: { id: courseId, name: 'Optics', color: 'red', createdAt: 1 },
  });
  const id = await user.saveQuestion({ courseId });
  const phone = await startTestPhone(one.url, user);
  onTestFinished(() => phone.close());
  phone.host.setOnline(false);
  const args = {
    id: randomUUID(),
    courseId,
    text: 'Draw the rays.',
    useForExplanations: true,
    updatedAt: 1,
  };
  await phone.account.write({ type: 'note.create', args });

  phone.host.setOnline(true);
  await phone.account.sync.deliver(id);
  await explain(user, id);
  expect(fake.requests[0].notes).toEqual(['Draw the rays.']);
});

test('users take turns, and each is told their real position', async () => {
  const release = hold();
  const [bea, cy] = [await two.signUp(), await one.signUp()];
  const all = [
    await begin(user, 'solving', 'A1'),
    await begin(elsewhere, 'queued', 'A2'),
    await begin(user, 'queued', 'A3'),
    await begin(bea, 'queued', 'B1'),
    await begin(bea, 'queued', 'B2'),
    await begin(cy, 'queued', 'C1'),
  ];
  const positions = () =>
    Promise.all(all.map(async ({ state }) => (await state()).attempt.position));
  await expect.poll(positions).toEqual([null, 3, 5, 1, 4, 2]);
  expect(fake.requests).toHaveLength(1);

  release();
  await Promise.all(all.map(({ outcome }) => outcome));
  expect(fake.requests.map(({ typedText }) => typedText)).toEqual([
    'A1',
    'B1',
    'C1',
    'A2',
    'B2',
    'A3',
  ]);
});

test('one user cannot fill the queue, and a full queue refuses before it charges', async () => {
  const release = hold();
  const open = [
    await begin(user, 'solving'),
    await begin(user, 'queued'),
    await begin(user, 'queued'),
  ];
  expect(await outcomeOf(user, await user.saveQuestion())).toBe('busy');

  const [bea, cy] = [await two.signUp(), await one.signUp()];
  for (const who of [bea, bea, bea, cy]) open.push(await begin(who, 'queued'));
  const id = await cy.saveQuestion();
  expect(await outcomeOf(cy, id)).toBe('busy');
  expect(await stateOf(cy, id)).toMatchObject({ status: 'saved', used: 1, attempt: undefined });
  release();
  await Promise.all(open.map(({ outcome }) => outcome));
});

test('a wait past its bound is refunded without reaching the model', async () => {
  hold();
  const running = await begin(user, 'solving');
  const waiting = await begin(user, 'queued');
  setTime(one.clock.now() + 121_000);
  expect(await waiting.outcome).toBe('busy');
  await running.outcome;
  expect(await waiting.state()).toMatchObject({ status: 'failed', used: 0 });
  expect(fake.requests).toHaveLength(1);
});

test('under any race of taps, cancels, edits, deletes and failures, units used are answers given', async () => {
  const moves = {
    explain: (who, id) => outcomeOf(who, id),
    cancel,
    edit: (who, id) => who.write({ type: 'question.edit', args: { id, typedText: randomUUID() } }),
    remove: (who, id) => who.write({ type: 'question.delete', args: { id } }),
    flip: async () => (fake.failing = !fake.failing),
  };
  const names = fc.constantFrom('explain', 'explain', 'explain', 'edit', ...Object.keys(moves));
  const burst = fc.array(fc.tuple(names, fc.nat(1), fc.nat(2)), { minLength: 4, maxLength: 8 });
  const property = fc.asyncProperty(
    fc.array(burst, { minLength: 3, maxLength: 3 }),
    async (bursts) => {
      const owner = await one.signUp();
      const phones = [owner, userAt(two.url, owner)];
      const ids = await Promise.all([0, 1, 2].map(() => owner.saveQuestion()));
      const { events, socket } = await owner.listen();
      for (const atOnce of bursts) {
        await Promise.allSettled(
          atOnce.map(([name, phone, at]) => moves[name](phones[phone], ids[at])),
        );
      }
      const states = await Promise.all(ids.map((id) => stateOf(owner, id)));
      expect(states.map(({ status }) => status)).not.toContain('explaining');
      const attempts = await one.db
        .selectFrom('attempts')
        .select('stage')
        .where('userId', '=', owner.userId)
        .execute();
      expect(attempts.filter(({ stage }) => stage === 'explained')).toHaveLength(states[0].used);
      await expect
        .poll(() => events.filter(({ type }) => type === 'explanation_ready'))
        .toHaveLength(states[0].used);
      socket.close();
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: 8,
    endOnFailure: true,
  });
  expect([...one.logs, ...two.logs].filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});
