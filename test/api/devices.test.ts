import { accountEndpoints } from '@sqo/domain/accounts';
import { deviceEndpoints } from '@sqo/domain/devices';
import { MINUTE } from '@sqo/server/clock';
import { handOver } from '@sqo/server/features/accounts/access';
import { asUser } from '@sqo/server/sync/ownership';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkedCalculator, newCalculator, READINGS } from '../support/calculator';
import { explain } from '../support/explaining';
import { startTestServer } from '../support/server';
import { PASSWORD, userAt } from '../support/user';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const link = (user, code) => user.call(deviceEndpoints.link, { body: { code } });
const devicesOf = async (user) => [...(await user.fetchAll()).devices.values()];
const pinStateOf = async (user) => (await devicesOf(user))[0].pinState;

describe('linking', () => {
  test('a code, however it is typed, links once and brings readings and a refresh card', async () => {
    const [user, calculator] = [await server.addAccount(), await newCalculator(server)];
    expect(await calculator.sync()).toBeNull();
    const code = await calculator.showCode();
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    await link(user, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase().replaceAll('o', '0'));

    const { devices, cards } = await user.fetchAll();
    expect(devices.get(calculator.id)).toMatchObject({ ...READINGS, pinState: 'none' });
    expect([...cards.values()]).toMatchObject([{ kind: 'refreshCard', status: 'available' }]);
    await expect(link(user, code)).rejects.toThrow('Already linked to your account');
    const other = await server.addAccount();
    await expect(link(other, code)).rejects.toThrow('Already linked to another account');
    await expect(calculator.showCode()).rejects.toThrow('linked already');
  });

  test('a code lapses after ten minutes, or when the calculator shows another', async () => {
    const [user, calculator] = [await server.addAccount(), await newCalculator(server)];
    const [first, second] = [await calculator.showCode(), await calculator.showCode()];
    await expect(link(user, first)).rejects.toThrow('No calculator shows this code');
    server.clock.advance(10 * MINUTE);
    await expect(link(user, second)).rejects.toThrow('This code has expired');
  });

  test('guessing codes is limited by account', async () => {
    const user = await server.addAccount();
    for (let n = 0; n < 10; n++) await expect(link(user, `WRONG${n}`)).rejects.toThrow('No calc');
    const code = await (await newCalculator(server)).showCode();
    await expect(link(user, code)).rejects.toThrow('Too many wrong claim codes');
    expect(await link(await server.addAccount(), code)).toMatchObject({ cardGranted: true });
  });

  test('two calculators get names of their own, and can be renamed', async () => {
    const user = await server.addAccount();
    const { id } = await linkedCalculator(server, user);
    const second = await linkedCalculator(server, user);
    expect((await second.sync()).name).toBe('Calculator 2');
    await user.call(deviceEndpoints.rename, { params: { id }, body: { name: '  School   bag ' } });
    expect((await user.fetchAll()).devices.get(id).name).toBe('School bag');
  });

  test('unlinking cuts access, clears the PIN and keeps the questions', async () => {
    const user = await server.addAccount();
    const calculator = await linkedCalculator(server, user, '1234');
    const id = await calculator.capture();
    await user.call(deviceEndpoints.unlink, { params: { id: calculator.id } });
    await expect(calculator.call('words')).rejects.toMatchObject({ body: { reason: 'unlinked' } });
    const { devices, questions } = await user.fetchAll();
    expect([devices.size, questions.get(id).source]).toEqual([0, 'calculator']);
    await calculator.linkTo(user);
    expect(await pinStateOf(user)).toBe('none');
  });

  test('deleting the account frees its calculator', async () => {
    const user = await server.signUp();
    const calculator = await linkedCalculator(server, user);
    await user.call(accountEndpoints.deleteAccount, { body: { password: PASSWORD } });
    expect(await calculator.sync()).toBeNull();
    const next = await server.addAccount();
    await calculator.linkTo(next);
    expect(await devicesOf(next)).toHaveLength(1);
  });

  test("whoever registered somebody else's address keeps no way in through a calculator", async () => {
    const { userId, email, ...squatter } = await server.signUp();
    const calculator = await linkedCalculator(server, squatter);
    const proveAddress = () =>
      asUser(server.db, userId, (tx) => handOver(server.services, { tx, userId }, 'a new hash'));
    await proveAddress();
    expect(await calculator.sync()).toBeNull();

    const token = await server.services.sessions.start(server.db, userId);
    await calculator.linkTo(userAt(server.url, { userId, email, token }));
    await proveAddress();
    expect(await calculator.sync()).not.toBeNull();
  });

  test("another account can touch neither a calculator nor an answer's pages", async () => {
    const [user, stranger] = [await server.addAccount(), await server.addAccount()];
    const device = { id: (await linkedCalculator(server, user)).id };
    const question = { id: await user.saveQuestion(), section: 'hint', size: 'M', page: 1 };
    await explain(user, question.id);
    for (const [name, params, body] of [
      ['rename', device, { name: 'Mine' }],
      ['changePin', device, { newPin: '1234' }],
      ['unlink', device],
      ['chooseSize', question, { size: 'L' }],
      ['preview', question],
    ]) {
      const call = stranger.call(deviceEndpoints[name], { params, body });
      await expect(call, name).rejects.toThrow('Not allowed');
    }
  });
});

describe('the PIN', () => {
  test('it is set, changed and removed, each only once the calculator has synced', async () => {
    const user = await server.addAccount();
    const calculator = await linkedCalculator(server, user);
    const id = await calculator.capture();
    const works = (pin) =>
      calculator.call('explain', { params: { id }, body: { pin } }).then(Boolean, () => false);
    for (const [before, after, pending, settled] of [
      [undefined, '1234', 'pendingSet', 'active'],
      ['1234', '567890', 'pendingChange', 'active'],
      ['567890', undefined, 'pendingRemove', 'none'],
    ]) {
      await calculator.wishPin(user, after ?? null, before);
      expect([await pinStateOf(user), await works(before)]).toEqual([pending, true]);
      expect(await works(after)).toBe(!before);
      expect((await calculator.sync()).pinRequired).toBe(Boolean(after));
      expect([await pinStateOf(user), await works(after)]).toEqual([settled, true]);
      expect(await works(before)).toBe(!after);
    }
  });

  test('a change takes the current PIN, or the password for a forgotten one', async () => {
    const user = await server.signUp();
    const calculator = await linkedCalculator(server, user, '1234');
    const change = (body) =>
      user.call(deviceEndpoints.changePin, { params: { id: calculator.id }, body });
    await expect(change({ newPin: null })).rejects.toThrow('Enter the PIN.');
    await expect(change({ newPin: null, currentPin: '4321' })).rejects.toThrow('Wrong PIN.');
    await expect(change({ newPin: null, password: 'a guess' })).rejects.toThrow('Wrong password.');
    for (const newPin of ['123', '1234567', '12a4', '']) {
      await expect(change({ newPin, currentPin: '1234' })).rejects.toThrow('4 to 6 digits');
    }
    expect(await pinStateOf(user)).toBe('active');
    await change({ newPin: ' ５６ 78', password: PASSWORD });
    await calculator.sync();
    expect(await calculator.call('checkPin', { body: { pin: '5678' } })).toEqual({});
  });

  test('a first PIN can be taken back before it is in force, by whoever knows it', async () => {
    const user = await server.addAccount();
    const calculator = await linkedCalculator(server, user);
    await calculator.wishPin(user, '1234');
    await expect(calculator.wishPin(user, null)).rejects.toThrow('Enter the PIN.');
    await calculator.wishPin(user, null, '1234');
    await calculator.call('status', { body: { pinAck: 'pendingSet', at: 1 } });
    expect(await pinStateOf(user)).toBe('none');
  });

  test('no PIN, secret or code is stored or logged, and no hash leaves the server', async () => {
    const [user, calculator] = [await server.addAccount(), await newCalculator(server)];
    const code = await calculator.showCode();
    await link(user, code);
    await calculator.wishPin(user, '739164');
    const sent = JSON.stringify([await devicesOf(user), await calculator.sync()]);
    const { rows } = await server.services.pool.query(
      'select * from calculators join devices using (id) where id = $1',
      [calculator.id],
    );
    expect(rows[0].pin_hash).toMatch(/^\$argon2id/);
    expect(sent + server.logs.join()).not.toContain('argon2');
    const secrets = new RegExp(`"739164|${code}|${calculator.secret}`);
    expect(sent + server.logs.join() + JSON.stringify(rows)).not.toMatch(secrets);
  });
});
