import { unitsLeft } from '@sqo/domain/allowance';
import { cardEndpoints } from '@sqo/domain/cards';
import { DAY } from '@sqo/server/clock';
import { issueCoupon } from '@sqo/server/features/cards/coupons';
import { markExpiredCards } from '@sqo/server/features/cards/feature';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { explain } from '../support/explaining';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const issue = (terms = {}) =>
  issueCoupon(server.db, { title: 'Five more', units: 5, usesLeft: 1, expiresAt: null, ...terms });
const redeem = (user, code) => user.call(cardEndpoints.redeem, { body: { code } });
const spend = (user, params) => user.call(cardEndpoints.use, { params });
const left = async (user) => unitsLeft((await user.fetchAll()).users.get(user.userId));
const successes = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

test('a coupon, however it is typed, adds units that survive the reset', async () => {
  const user = await server.addAccount();
  const typed = ` ${(await issue()).toLowerCase().replaceAll('-', ' ').replaceAll('o', '0')} `;
  const card = await redeem(user, typed);
  expect(await left(user)).toBe(10);
  await spend(user, card);
  await explain(user, await user.saveQuestion());
  expect(await left(user)).toBe(14);
  server.clock.advance(DAY);
  await explain(user, await user.saveQuestion());
  expect(await left(user)).toBe(14);
});

test('a card used 20 times at once grants once', async () => {
  const user = await server.addAccount();
  const card = await redeem(user, await issue());
  expect(await successes(Array.from({ length: 20 }, () => spend(user, card)))).toBe(1);
  expect(await left(user)).toBe(15);
});

test('a code serves as many accounts as it was issued for, each once', async () => {
  const code = await issue({ usesLeft: 3 });
  const [first, ...others] = await Promise.all(Array.from({ length: 6 }, server.addAccount));
  await redeem(first, code);
  await expect(redeem(first, code)).rejects.toThrow('You have redeemed this code already.');
  expect(await successes(others.map((user) => redeem(user, code)))).toBe(2);
});

test('at its expiry, neither the card nor its code can be used', async () => {
  const user = await server.addAccount();
  const expiresAt = new Date(server.clock.now() + DAY);
  const code = await issue({ expiresAt, usesLeft: 2 });
  const card = await redeem(user, code);
  server.clock.set(expiresAt.getTime());
  await expect(spend(user, card)).rejects.toThrow('This card has expired.');
  await expect(redeem(await server.addAccount(), code)).rejects.toThrow('This coupon has expired.');
  await markExpiredCards(server.services);
  expect((await user.fetchAll()).cards.get(card.id).status).toBe('expired');
});

test('guessing codes is limited by account', async () => {
  const user = await server.addAccount();
  for (let n = 0; n < 10; n++) await expect(redeem(user, `WRONG${n}`)).rejects.toThrow(/not valid/);
  const code = await issue();
  await expect(redeem(user, code)).rejects.toThrow(/Too many/);
  expect(await redeem(await server.addAccount(), code)).toHaveProperty('id');
});
