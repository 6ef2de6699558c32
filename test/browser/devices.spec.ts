import { deviceEndpoints } from '@sqo/domain/devices';
import { MINUTE } from '@sqo/server/clock';
import { linkedCalculator, newCalculator } from '../support/calculator';
import { explain } from '../support/explaining';
import { PASSWORD } from '../support/user';
import { button, shown } from './support/controls';
import { banner, expect, goOffline, goOnline, notifications, test } from './support/fixtures';

const card = (page) => page.getByRole('button', { name: /Last seen/ });
const openDevices = (page) => page.getByRole('tab', { name: 'Devices' }).click();

async function openSettings(page) {
  await openDevices(page);
  await card(page).click();
}

async function enterCode(page, code) {
  await openDevices(page);
  await button(page, 'Link calculator').click();
  await page.getByLabel('Claim code').fill(code);
  await button(page, 'Link').click();
}

/** Opens the dialog of this name, fills in its fields and confirms. */
async function submit(page, name, fields, confirm = name) {
  await button(page, name).click();
  const dialog = page.getByRole('dialog');
  for (const [label, text] of Object.entries(fields)) {
    await dialog.getByLabel(label, { exact: true }).fill(text);
  }
  await button(dialog, confirm).click();
}

test('Acceptance 9: Link a calculator', async ({ server, openPhone }) => {
  const calculator = await newCalculator(server);
  const code = await calculator.showCode();
  const { page } = await openPhone();
  await enterCode(page, code);
  await expect(card(page)).toContainText(/Battery72%.*Wi-Fi -58 dBm.*Temperature31\.5 °C/);

  const other = (await openPhone()).page;
  await enterCode(other, code);
  await expect(other.getByText('Already linked to another account')).toBeVisible();
});

test('Acceptance 10: Pending PIN change', async ({ server, openPhone }) => {
  const { page, account } = await openPhone();
  const calculator = await linkedCalculator(server, account, '1234');
  await openSettings(page);
  await submit(page, 'Change PIN', { 'Current PIN': '1234', 'New PIN': '5678' });
  const pending = page.getByRole('status').filter({ hasText: 'still uses old PIN until it syncs' });
  await expect(pending).toContainText('1234 works until the calculator syncs');
  await calculator.call('checkPin', { body: { pin: '1234' } });

  const earlier = (await notifications(page)).length;
  await calculator.call('status', { body: { pinAck: 'pendingChange', at: 1718000100000 } });
  await expect
    .poll(async () => (await notifications(page)).slice(earlier))
    .toMatchObject([{ title: 'New PIN is active' }]);
  await expect(banner(page, 'New PIN is active')).toBeVisible();
  await expect(pending).toBeHidden();
  await calculator.call('checkPin', { body: { pin: '5678' } });
});

test('Acceptance 11: Calculator text size', async ({ server, openPhone }) => {
  const account = await server.signUp();
  const calculator = await linkedCalculator(server, account);
  const id = await account.saveQuestion({ typedText: 'Why is the sky blue?' });
  await explain(account, id, 'steps');
  const stored = () =>
    server.db
      .selectFrom('answerDisplays')
      .select(['deviceTextSize', 'appliedAt'])
      .where('questionId', '=', id)
      .executeTakeFirst();
  const { page } = await openPhone({ account });
  await page.getByText('Why is the sky blue?').click();
  await page.getByRole('radio', { name: 'Calculator screen' }).click();
  await page.getByRole('radio', { name: 'L', exact: true }).click();
  await expect(page.getByRole('img', { name: /at size L, page 1 of/ })).toBeVisible();
  await button(page, 'Next page').click();
  await expect(page.getByRole('img', { name: /at size L, page 2 of/ })).toBeVisible();

  await button(page, 'Use this size on calculator').click();
  await expect(page.getByText('Size L saved')).toBeInViewport();
  await expect(page.getByText('Size L is saved, not applied yet')).toBeVisible();
  expect(await stored()).toEqual({ deviceTextSize: 'L', appliedAt: null });
  expect((await calculator.openAnswer(id)).size).toBe('L');
  await expect(page.getByText('Size L is applied')).toBeVisible();
  expect(await stored()).toEqual({ deviceTextSize: 'L', appliedAt: expect.any(Date) });
});

test('a card follows its calculator, and says "Offline" after 15 silent minutes', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await openDevices(page);
  await expect(page.getByText('No calculator linked')).toBeVisible();
  const calculator = await linkedCalculator(server, account);
  // Each renaming makes the phone sync, and so learn the server's time.
  for (const [minutes, name, state] of [
    [14, 'Quiet', 'Online'],
    [2, 'Silent', 'Offline'],
  ]) {
    server.clock.advance(minutes * MINUTE);
    await account.call(deviceEndpoints.rename, { params: calculator, body: { name } });
    await expect(card(page)).toContainText(name + state);
  }
  await calculator.sync({ batteryPct: 9, wifiRssi: -85, temperatureC: 40 });
  await expect(card(page)).toContainText(/Online.*Just now.*Battery low9%.*Weak.*40 °C/);
});

test('settings set and remove a PIN, rename and unlink, but not offline', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  const calculator = await linkedCalculator(server, account);
  await openSettings(page);
  await goOffline(page);
  for (const name of ['Set PIN', 'Rename', 'Unlink']) {
    await expect(button(page, `${name} Offline`)).toBeDisabled();
  }
  await goOnline(page);

  await submit(page, 'Set PIN', { 'New PIN': '0042' });
  await expect(page.getByText('Calculator still uses no PIN until it syncs')).toBeVisible();
  await calculator.sync();
  await submit(page, 'Remove PIN', { 'Current PIN': '4200' });
  await expect(page.getByText('Wrong PIN.')).toBeVisible();
  await button(page, 'Forgot the PIN?').click();
  await page.getByLabel('Account password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Calculator still uses old PIN until it syncs')).toBeVisible();
  await expect(page.getByText('4200')).toBeHidden();
  await calculator.sync();
  await banner(page, 'PIN removed').click();
  await expect(page.getByText('No PIN is set.')).toBeVisible();

  await submit(page, 'Rename', { Name: 'School bag' }, 'Save');
  await expect(shown(page, 'School bag')).toBeVisible();
  await submit(page, 'Unlink', {});
  await expect(page.getByText('No calculator linked')).toBeVisible();
  expect(await calculator.sync()).toBeNull();
});

test('the settings page and its banner fit 320 points at the largest text', async ({
  server,
  openPhone,
}) => {
  const account = await server.signUp();
  await linkedCalculator(server, account, '123456');
  const viewport = { width: 320, height: 568 };
  const { page } = await openPhone({ account, viewport, textScale: 3.571 });
  await openSettings(page);
  await submit(page, 'Change PIN', { 'Current PIN': '123456', 'New PIN': '5678' });
  const words = page.getByText('123456 works until');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await words.boundingBox()).height).toBeGreaterThan(300);

  const texts = page.locator('[dir=auto]').filter({ visible: true });
  expect(await texts.count()).toBeGreaterThan(15);
  const clipped = await texts.evaluateAll((all) =>
    all
      .filter((text) => {
        const { left, right, top, bottom } = text.getBoundingClientRect();
        const frame = text.parentElement.getBoundingClientRect();
        const spills = top < frame.top - 1 || bottom > frame.bottom + 1;
        return spills || left < 0 || right > 320 || text.scrollWidth > text.clientWidth;
      })
      .map((text) => text.textContent),
  );
  expect(clipped).toEqual([]);
  await button(page, 'Unlink').scrollIntoViewIfNeeded();
  await expect(button(page, 'Unlink')).toBeInViewport({ ratio: 0.99 });
});
