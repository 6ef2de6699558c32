import { randomUUID } from 'node:crypto';
import { cardEndpoints } from '@sqo/domain/cards';
import { deviceEndpoints } from '@sqo/domain/devices';
import { roomEndpoints } from '@sqo/domain/rooms';
import { operatorRoutes } from '../../dev/routes/operator';
import { plainJpeg } from '../support/pictures';
import { startAppServer } from './support/appServer';
import { test as base, expect } from './support/fixtures';
import { openWindow } from './support/phone';

let server;
base.describe.configure({ mode: 'default' });
base.beforeAll(async () => {
  server = await startAppServer({
    async extend({ app, services }) {
      await app.register(async (api) => operatorRoutes(api, services), { prefix: '/dev/api' });
    },
  });
});
base.afterAll(() => server.close());

/** The dev page, with its simulated calculator linked to a new account by the code on its screen. */
const test = base.extend({
  async desk({ browser, onProblem }, use) {
    const viewport = { width: 1400, height: 900 };
    const page = await openWindow(browser, server.url, { desktop: true, viewport, onProblem });
    await page.goto('/');
    const calculator = page.getByRole('region', { name: 'Simulated calculator' });
    async function press(...names) {
      for (const name of names) await calculator.getByRole('button', { name, exact: true }).click();
    }
    async function claim() {
      const user = await server.addAccount();
      const code = await calculator.getByRole('code').innerText();
      const { id } = await user.call(deviceEndpoints.link, { body: { code } });
      await expect(calculator).toContainText('Type a question');
      return { user, device: { id } };
    }
    const offline = page.getByRole('switch', { name: 'Calculator offline' });
    await use({ page, calculator, press, claim, offline, ...(await claim()) });
  },
});

const rowsOf = async (user, table) => [...(await user.fetchAll())[table].values()];

test('the simulator types with suggestions, asks for the PIN and pages through the answer', async ({
  desk: { calculator, press, user, device },
}) => {
  await user.write({ type: 'word.add', args: { id: randomUUID(), word: 'derivative' } });
  await user.call(deviceEndpoints.changePin, { params: device, body: { newPin: '0042' } });
  await press('Sync');
  await expect(calculator).toContainText('Explain now needs the PIN.');

  await press('Type a question');
  await calculator.getByLabel('Question').fill('de');
  await press('derivative', 'x', '^', '3', 'Delete', '2', 'Enter', 'Explain');
  await calculator.getByLabel('PIN', { exact: true }).fill('1111');
  await press('Unlock');
  await expect(calculator).toContainText('Wrong PIN.');
  await press('0', '0', '4', '2', 'Enter');
  await expect(calculator).toContainText('Hint, page 1 · M');
  const [question] = await rowsOf(user, 'questions');
  expect(question).toMatchObject({ typedText: 'derivative x^2', source: 'calculator' });
  expect(await rowsOf(user, 'words')).toMatchObject([{ useCount: 1 }]);

  await user.call(deviceEndpoints.chooseSize, { params: question, body: { size: 'L' } });
  await press('Home', 'Questions', /^derivative/, 'Steps');
  await expect(calculator).toContainText(/Steps, page 1 · L.*Press Down for more/);
  await press('Down');
  await expect(calculator).toContainText('Steps, page 2 · L');
  const picture = calculator.getByAltText('Page of the answer');
  await expect(picture).toHaveJSProperty('naturalWidth', 320);
  expect(await picture.boundingBox()).toMatchObject({ width: 320, height: 240 });
  expect(await rowsOf(user, 'answerDisplays')).toMatchObject([{ appliedAt: expect.any(Number) }]);
});

test('the simulator keeps a capture offline through a reload, but never for a new owner', async ({
  desk: { page, calculator, press, claim, offline, user, device },
}) => {
  await offline.check();
  await page.getByRole('slider', { name: 'Battery' }).fill('15');
  await press('Capture a question', 'Capture');
  await page.reload();
  await expect(calculator).toContainText('1 unsent');
  expect(await rowsOf(user, 'questions')).toEqual([]);
  await offline.uncheck();
  await expect(calculator).not.toContainText('unsent');
  expect(await rowsOf(user, 'questions')).toMatchObject([{ imagePath: expect.any(String) }]);
  expect(await rowsOf(user, 'devices')).toMatchObject([{ batteryPct: 15 }]);

  await offline.check();
  await press('Home', 'Type a question', '7', 'Save');
  await expect(calculator).toContainText('1 unsent');
  await user.call(deviceEndpoints.unlink, { params: device });
  await offline.uncheck();
  const next = (await claim()).user;
  await press('Sync');
  await expect(calculator).toContainText('Synced.');
  expect(await rowsOf(next, 'questions')).toEqual([]);
});

test("the simulator chats in a room, and the page's coupon can be redeemed", async ({
  desk: { page, calculator, press, user },
}) => {
  const [roomId, id] = [randomUUID(), randomUUID()];
  await user.call(roomEndpoints.create, { body: { id: roomId, name: 'Maths' } });
  await press('Rooms', 'Maths', '4', 'Send');
  const history = () => user.call(roomEndpoints.history, { params: { roomId }, query: {} });
  await expect.poll(history).toMatchObject({ messages: [{ text: '4' }] });
  await user.upload(id, await plainJpeg());
  const args = { id, roomId, text: 'Like this?', hasPhoto: true, sentAt: 1 };
  await user.write({ type: 'message.send', args });
  await expect(calculator.getByRole('log')).toContainText('Like this?');
  await press('Photo');
  await expect(calculator.getByAltText('Sent photo')).toHaveJSProperty('naturalWidth', 320);

  const code = await page.getByRole('region', { name: 'Coupon' }).getByRole('code').innerText();
  expect(await user.call(cardEndpoints.redeem, { body: { code } })).toHaveProperty('id');
});
