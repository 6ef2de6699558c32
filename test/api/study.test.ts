import { randomUUID } from 'node:crypto';
import { REVIEWS_PER_QUESTION } from '@sqo/domain/study';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const review = (questionId, event, at) => ({ type: 'review.log', args: { questionId, event, at } });
const entriesOf = async (user, id) => (await user.fetchAll()).reviewLogs.get(id)?.entries;

async function withQuestion() {
  const user = await server.addAccount();
  return { user, id: await user.saveQuestion() };
}

test('reviews made offline on two phones merge in the order of their times', async () => {
  const { user, id } = await withQuestion();
  const phones = [await startTestPhone(server.url, user), await startTestPhone(server.url, user)];
  onTestFinished(() => Promise.all(phones.map((phone) => phone.close())));
  for (const phone of phones) phone.host.setOnline(false);
  await phones[0].account.write(review(id, 'hint', 2000), review(id, 'returned', 4000));
  await phones[1].account.write(review(id, 'unsolved', 1000), review(id, 'retired', 4000));
  await phones[1].restart();
  for (const phone of [...phones, phones[0]]) {
    phone.host.setOnline(true);
    await phone.settle();
  }
  for (const phone of phones) {
    expect(phone.state.tables.reviewLogs.get(id).entries).toEqual([
      { event: 'unsolved', at: 1000 },
      { event: 'hint', at: 2000 },
      { event: 'retired', at: 4000 },
      { event: 'returned', at: 4000 },
    ]);
  }
});

test('a review that two phones resend is kept once', async () => {
  const { user, id } = await withQuestion();
  await user.write(review(id, 'steps', 1234), review(id, 'steps', 1234));
  expect(await entriesOf(user, id)).toEqual([{ event: 'steps', at: 1234 }]);
});

test("a phone whose clock is years ahead gets the server's time", async () => {
  const { user, id } = await withQuestion();
  await user.write(review(id, 'unaided', Date.UTC(2099, 0)));
  expect((await entriesOf(user, id))[0].at).toBeLessThanOrEqual(server.clock.now());
});

test('reviews go with their question, and a late one passes quietly', async () => {
  const { user, id } = await withQuestion();
  await user.write(review(id, 'hint', 1), { type: 'question.delete', args: { id } });
  await user.write(review(id, 'unaided', 2));
  expect(await entriesOf(user, id)).toBeUndefined();
});

test("another account's question is refused like a missing one", async () => {
  const { user, id } = await withQuestion();
  const stranger = await server.addAccount();
  for (const questionId of [id, randomUUID()])
    await expect(stranger.write(review(questionId, 'retired', 1))).rejects.toThrow('Not allowed');
  expect(await entriesOf(user, id)).toBeUndefined();
});

test("a review past a question's limit is refused by name", async () => {
  const { user, id } = await withQuestion();
  await sql`insert into reviews select ${id}, ${user.userId}, 'hint', to_timestamp(n)
    from generate_series(2, ${REVIEWS_PER_QUESTION}::int) n`.execute(server.db);
  await user.write(review(id, 'unaided', 1));
  await expect(user.write(review(id, 'unaided', 2))).rejects.toThrow('holds 1,000 reviews');
});
