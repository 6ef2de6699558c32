import type { Page } from '@playwright/test';
import { keychainSecret } from '@sqo/app/data/remembered';
import { keychainKey } from '../../dev/phone/keychain';
import type { TestServer } from '../support/server';
import { PASSWORD } from '../support/user';
import { openEditor } from './questions/steps';
import { button, field } from './support/controls';
import { expect, goOffline, goOnline, test } from './support/fixtures';

const openProfile = (page: Page) => page.getByRole('tab', { name: 'Profile' }).click();

async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function expectSignedInAs(page: Page, email: string) {
  await openProfile(page);
  await expect(page.getByText(email, { exact: true })).toBeVisible();
}

async function mailed(server: TestServer, email: string, pattern: RegExp) {
  const find = () =>
    server.mailbox
      .mails()
      .find(({ to }) => to === email)
      ?.text.match(pattern)?.[0] ?? '';
  await expect.poll(find).not.toBe('');
  return find();
}

test('a newcomer signs up, and stays signed in through an offline restart', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null });
  await button(page, 'Sign up').click();
  await field(page, 'Password').fill('short');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter an e-mail address/, /at least 8/]);

  await field(page, 'E-mail').fill(' Newcomer@Example.com ');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await openProfile(page);
  await expect(page.getByText('10 of 10 left')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expectSignedInAs(page, 'newcomer@example.com');
  await expect(page.getByText(/^0 used · Resets/)).toBeVisible();
  await expect(button(page, 'Delete account Offline')).toBeDisabled();
});

test('a failed sign-in says why and keeps what was typed', async ({ openPhone, server }) => {
  const { email } = await server.signUp();
  const { page } = await openPhone({ account: null });
  await signIn(page, email, 'not the password');
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');

  await goOffline(page);
  await signIn(page, email);
  await expect(page.getByRole('alert')).toHaveText("Can't sign in, retry");

  await goOnline(page);
  await button(page, 'Sign in').click();
  await expectSignedInAs(page, email);
});

test('a mailed code signs in, and its first use asks for a password', async ({
  openPhone,
  server,
}) => {
  const { email } = await server.signUp();
  const { page } = await openPhone({ account: null });
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a code').click();
  await button(page, 'Send code').click();
  const code = await mailed(server, email, /\d{8}/);

  await field(page, 'Code').fill(code === '00000000' ? '11111111' : '00000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('This code is wrong or has expired.');

  await field(page, 'Code').fill(`${code.slice(0, 4)} ${code.slice(4)}`);
  await button(page, 'Sign in').click();
  await field(page, 'New password').fill('another long password');
  await button(page, 'Sign in').click();
  await expectSignedInAs(page, email);
});

test('a mailed link resets a forgotten password', async ({ openPhone, server }) => {
  const { email } = await server.signUp();
  const { page } = await openPhone({ account: null });
  await field(page, 'E-mail').fill(email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send reset link').click();

  const browser = await page.context().newPage();
  await browser.goto(await mailed(server, email, /http\S+/));
  await browser.getByRole('textbox').fill('another long password');
  await browser.getByRole('button').click();
  await expect(browser.getByRole('textbox')).toBeHidden();
  await browser.close();

  await button(page, 'Back to sign in').click();
  await signIn(page, email, 'another long password');
  await expectSignedInAs(page, email);
});

test.describe(() => {
  test.use({ serverOptions: { env: { SIGN_UP_ALLOWED: 'school.example' } } });

  test("a pupil names the school's server, and confirms the address to sign up", async ({
    openPhone,
    server,
  }) => {
    const { page } = await openPhone({ account: null });
    // As in a build that names no server.
    await page.evaluate(
      ([key, secret]) => localStorage.setItem(key, secret),
      [keychainKey('a'), keychainSecret({ serverUrl: '' })],
    );
    await page.reload();
    await field(page, 'Server address').fill(`${server.url}/elsewhere`);
    await button(page, 'Connect').click();
    await expect(page.getByRole('alert')).toContainText('No server answers');

    await field(page, 'Server address').fill(` ${server.url.toUpperCase()}/ `);
    await button(page, 'Connect').click();
    await button(page, 'Sign up').click();
    await field(page, 'E-mail').fill('pupil@school.example');
    await field(page, 'Password').fill(PASSWORD);
    await button(page, 'Create account').click();
    await field(page, 'Code').fill(await mailed(server, 'pupil@school.example', /\d{8}/));
    await button(page, 'Sign in').click();
    await expectSignedInAs(page, 'pupil@school.example');
  });
});

test('signing in after a session has ended sends the work that was waiting, and finds a draft', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  await openProfile(page);
  await expect(page.getByRole('radio', { name: 'Hint' })).toBeChecked();
  await goOffline(page);
  await page.getByRole('radio', { name: 'Concise' }).click();
  await expect(page.getByRole('radio', { name: 'Concise' })).toBeChecked();
  await page.getByRole('tab', { name: 'Questions' }).click();
  await openEditor(page);
  await field(page, 'Question').fill('Half a thought');
  await server.db.deleteFrom('sessions').where('userId', '=', account.userId).execute();
  await goOnline(page);

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(account.email);
  await signIn(page, account.email);
  const stored = server.db
    .selectFrom('users')
    .select('defaultStyle')
    .where('id', '=', account.userId);
  await expect.poll(() => stored.execute()).toEqual([{ defaultStyle: 'concise' }]);
  await openEditor(page);
  await expect(field(page, 'Question')).toHaveValue('Half a thought');
});

test('deleting an account counts what will go and needs the password', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  await account.saveQuestion();
  const { page } = await openPhone({ account });
  await openProfile(page);
  await button(page, 'Delete account').click();
  const dialog = page.getByRole('dialog');
  const confirm = dialog.getByRole('button', { name: 'Delete account' });
  await expect(dialog).toContainText('1 question, 0 courses and 0 notes');

  await field(page, 'Password').fill('not the password');
  await confirm.click();
  await expect(dialog.getByRole('alert')).toHaveText('Wrong password.');

  await field(page, 'Password').fill(PASSWORD);
  await confirm.click();
  await signIn(page, account.email);
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password.');
});
