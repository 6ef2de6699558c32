import { spawn } from 'node:child_process';
import { once } from 'node:events';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { accountEndpoints } from '@sqo/domain/accounts';
import { explanationEndpoints } from '@sqo/domain/explanations';
import { createTestDatabase, type TestDatabase } from '../support/database';
import { publicApi, signUpAt } from '../support/user';
import { test as base, expect } from './support/fixtures';
import { openWindow } from './support/phone';

let database: TestDatabase;
let dev: ReturnType<typeof runDev>;
let url: string;

/** In a process group of its own, so that a signal reaches it as Ctrl-C would. */
function runDev(env: Record<string, string>) {
  const child = spawn('npm', ['run', '--silent', 'dev'], {
    env: { ...process.env, PORT: '0', HOST: '', MODEL_URL: '', ...env },
    detached: true,
  });
  const run = {
    output: '',
    ended: once(child, 'close'),
    interrupt: () => process.kill(-child.pid!, 'SIGINT'),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (run.output += text));
  return run;
}

const test = base.extend({
  async page({ browser, onProblem }, use) {
    const viewport = { width: 1400, height: 900 };
    const page = await openWindow(browser, url, { desktop: true, viewport, onProblem });
    await page.goto('/');
    await use(page);
  },
});

const phoneOn = (page: Page, title = 'Phone') =>
  page.getByTitle(title, { exact: true }).contentFrame().locator('#root:not(:empty)');

test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  database = await createTestDatabase();
  await database.drop();
  dev = runDev({ DATABASE_URL: database.url, MEDIA_DIR: test.info().outputPath('media') });
  await expect.poll(() => dev.output, { timeout: 100_000, intervals: [50] }).toContain('MODEL_URL');
  url = /http:\S+/.exec(dev.output)![0];
  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test.afterAll(async () => {
  const said = dev.output;
  dev.interrupt();
  await dev.ended;
  await database.drop();
  expect(dev.output, 'it stops without complaint').toBe(said);
});

test('the dev page signs two phones in to different accounts, and cuts off each alone', async ({
  page,
}) => {
  const [email, password] = await page.getByRole('definition').allTextContents();
  await publicApi(url).call(accountEndpoints.signIn, {
    body: { email: email!, password: password! },
  });

  await page.getByRole('button', { name: 'Use the sample account' }).click();
  await page.getByRole('switch', { name: 'Second phone' }).check();
  const phones = [phoneOn(page), phoneOn(page, 'Second phone')] as const;
  await expect(page.getByRole('switch', { name: 'Second phone', exact: true })).toBeInViewport();
  await phones[0].getByRole('button', { name: 'Status' }).hover();
  await page.mouse.wheel(0, 300);
  await expect(phones[0].getByRole('button', { name: 'Source' })).toBeInViewport({ ratio: 0.9 });
  for (const phone of phones) await phone.getByRole('tab', { name: 'Profile' }).click();
  await expect(phones[0]).toContainText(email!);
  await expect(phones[1]).toContainText('classmate@example.com');

  await page.getByRole('switch', { name: 'Offline', exact: true }).check();
  const online = () => new Promise((report) => window.phone.platform.network.watch('', report));
  await expect
    .poll(() => Promise.all(phones.map((phone) => phone.evaluate(online))))
    .toEqual([false, true]);
});

test('the dev page hands the phone a sample photo and a text size, and gives it a narrow window', async ({
  page,
}) => {
  const phone = phoneOn(page);
  await page.getByRole('button', { name: 'Chemistry' }).click();
  await expect(page.getByText('“Chemistry” is the next photo')).toBeVisible();
  expect(await phone.evaluate(() => window.phone.platform.photos.pickFromLibrary())).toMatchObject({
    width: 1600,
  });
  await expect(page.getByText('“Chemistry” is the next photo')).toBeHidden();

  const height = async () => (await phone.getByRole('heading').first().boundingBox())!.height;
  const normal = await height();
  await page.getByLabel('Text size').selectOption('Largest on Android');
  await expect.poll(height).toBeGreaterThan(normal);

  expect((await new AxeBuilder({ page }).include('.tools').analyze()).violations).toEqual([]);

  await page.setViewportSize({ width: 360, height: 700 });
  await expect.poll(() => phone.boundingBox()).toEqual({ x: 0, y: 0, width: 360, height: 700 });
  await page.getByRole('button', { name: 'Tools' }).click();
  await expect(page.getByRole('region', { name: 'Mailbox' })).toBeVisible();
});

test('a reset mail arrives in the mailbox, with a link that works', async ({ page }) => {
  const { email } = await signUpAt(url);
  await publicApi(url).call(accountEndpoints.requestReset, { body: { email } });
  const mailbox = page.getByRole('region', { name: 'Mailbox' });
  await expect(mailbox).toContainText(email);
  const [reset] = await Promise.all([
    page.context().waitForEvent('page'),
    mailbox.getByRole('link').click(),
  ]);
  await expect(reset.getByLabel(/password/i)).toBeVisible();
});

test('the dev page can make the AI fail and refill the allowance, and no other site can', async ({
  page,
}) => {
  const user = await signUpAt(url);
  const explain = async (typedText: string) =>
    user.call(explanationEndpoints.explain, {
      params: { id: await user.saveQuestion({ typedText }) },
      body: { style: 'hint' },
    });
  const used = async () => (await user.fetchAll()).users.get(user.userId)?.aiAllowanceUsed;
  const failing = page.getByRole('switch', { name: 'Failing AI' });

  await failing.click();
  await expect(failing).toBeChecked();
  await expect(explain('2x+3=11')).rejects.toMatchObject({ body: { error: 'ai_unavailable' } });
  await failing.click();
  await expect(failing).not.toBeChecked();
  expect((await explain('2x+3=11')).concise).toMatch(/x ?= ?4/);
  expect((await explain('Why is the sky blue?')).hint).toContain('sample');

  const foreign = { method: 'POST', headers: { origin: 'http://localhost:1' } };
  expect((await fetch(`${url}/dev/api/allowance/refill`, foreign)).status).toBe(403);
  expect(await used()).toBe(2);
  await page.getByRole('button', { name: 'Refill allowance' }).click();
  await expect.poll(used).toBe(0);
});
