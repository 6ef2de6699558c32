import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { calculatorEndpoints } from '@sqo/domain/calculator';
import { cardEndpoints } from '@sqo/domain/cards';
import { deviceEndpoints } from '@sqo/domain/devices';
import { roomEndpoints } from '@sqo/domain/rooms';
import { addCalculatorCommands } from '@sqo/server/admin/calculators';
import { addCardCommands } from '@sqo/server/admin/cards';
import { addReportCommands } from '@sqo/server/admin/reports';
import { Command } from 'commander';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { speakProtocol } from '../../dev/calculator/protocol';
import { linkedCalculator, READINGS } from '../support/calculator';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function admin(...words) {
  const env = { ...process.env, ...server.site.env };
  const run = await promisify(execFile)('npm', ['run', '-s', 'admin', '--', ...words], { env });
  return run.stdout.trim();
}

/** The same commands without the seconds that a process takes to start. Gives the table printed. */
async function adminHere(...words) {
  const program = new Command().exitOverride().configureOutput({ writeErr() {} });
  for (const add of [addCalculatorCommands, addCardCommands, addReportCommands]) {
    add(program, () => server.services);
  }
  const [table] = ['table', 'log'].map((name) => vi.spyOn(console, name).mockReturnValue());
  await program.parseAsync(words, { from: 'user' }).finally(() => vi.restoreAllMocks());
  return table.mock.lastCall?.[0];
}

test('a provisioned calculator can be linked, is listed with its owner, and is released', async () => {
  const user = await server.addAccount();
  const identity = JSON.parse(await admin('calculators', 'provision'));
  const calculator = speakProtocol({ fetch }, server.url, identity);
  const input = { params: identity, body: READINGS };
  const body = await calculator.call(calculatorEndpoints.claimCode, input);
  await user.call(deviceEndpoints.link, { body });
  expect(await adminHere('calculators', 'list')).toMatchObject([
    { id: identity.id, owner: user.email },
  ]);
  await adminHere('calculators', 'release', identity.id.toUpperCase());
  expect(await calculator.sync(READINGS)).toBeNull();
  expect((await user.fetchAll()).devices.size).toBe(0);
});

test("an issued coupon adds to an account's own allowance", async () => {
  const user = await server.addAccount();
  const code = await admin('coupons', 'issue', '--units', '5', '--days', '7');
  const params = await user.call(cardEndpoints.redeem, { body: { code } });
  await user.call(cardEndpoints.use, { params });
  expect(await admin('accounts', 'allowance', user.email.toUpperCase(), '25')).toMatch('30 of 30');
});

test('a refresh request is listed and fulfilled', async () => {
  const user = await server.addAccount();
  await linkedCalculator(server, user);
  const card = async () => [...(await user.fetchAll()).cards.values()][0];
  await user.call(cardEndpoints.use, { params: await card() });
  const { reference } = await card();
  expect(await admin('refresh', 'list')).toMatch(RegExp(`${reference}.*${user.email}`));
  await adminHere('refresh', 'fulfil', reference);
  expect((await card()).fulfilledAt).toEqual(expect.any(Number));
});

test('a report is listed, with its text unable to steer the terminal, and its message removed', async () => {
  const [sender, reporter] = [await server.addAccount(), await server.addAccount()];
  const [roomId, id] = [randomUUID(), randomUUID()];
  const body = await sender.call(roomEndpoints.create, { body: { id: roomId, name: 'Maths' } });
  await reporter.call(roomEndpoints.join, { body });
  const args = { id, roomId, text: '\x1b[2JBuy now', hasPhoto: false, sentAt: 1 };
  await sender.write({ type: 'message.send', args });
  await reporter.write({ type: 'message.report', args: { id, roomId, reason: 'spam' } });

  const listed = await admin('reports', 'list');
  expect(listed).toContain(id);
  expect(listed).toContain(String.raw`\x1B[2JBuy now`);
  await adminHere('reports', 'remove-message', id);
  const history = await reporter.call(roomEndpoints.history, { params: { roomId }, query: {} });
  expect(history.messages).toEqual([]);
});

test('a command that finds nothing to act on says so, and fails', async () => {
  for (const command of ['calculators release', 'refresh fulfil', 'reports remove-message']) {
    await expect(adminHere(...command.split(' '), randomUUID())).rejects.toMatchObject({
      exitCode: 1,
      message: expect.stringMatching(/^No .* has this/),
    });
  }
});
