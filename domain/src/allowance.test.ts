import { expect, test } from 'vitest';
import { allowanceAt } from './allowance';

const allowance = (aiAllowanceUsed) => ({
  aiAllowanceTotal: 15,
  aiAllowanceUsed,
  aiAllowanceBonus: 5,
  allowanceResetAt: 100,
  allowancePerPeriod: 10,
  allowancePeriodMs: 100,
});

test.each([
  [0, 15],
  [10, 15],
  [12, 13],
  [15, 10],
])('with %i of 10 + 5 bonus units used, the next period has %i', (used, total) => {
  expect(allowanceAt(allowance(used), 100)).toMatchObject({
    aiAllowanceTotal: total,
    aiAllowanceUsed: 0,
  });
});

test('the reset keeps its time of day however long the account was idle', () => {
  expect([99, 100, 750].map((now) => allowanceAt(allowance(3), now).allowanceResetAt)).toEqual([
    100, 200, 800,
  ]);
});
