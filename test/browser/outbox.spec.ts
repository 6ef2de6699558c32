import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import type { TestUser } from '../support/user';
import { expect, goOffline, goOnline, test } from './support/fixtures';

const press = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

async function rename(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await press(page, 'Edit display name');
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await press(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeHidden();
}

async function storedName(account: TestUser) {
  return (await account.fetchAll()).users.get(account.userId)?.displayName;
}

test('a change made offline waits in sight, and is sent on reconnecting', async ({ openPhone }) => {
  const { page, account } = await openPhone();
  await goOffline(page);
  await rename(page, 'Night owl');
  await expect(page.getByRole('status')).toHaveText('Offline · 1 change waiting to sync');
  await press(page, 'Unsent changes');
  await expect(page.getByText('Profile change')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await storedName(account)).toBe('Night owl');
});

test('a refused change shows its reason, and can be discarded or retried', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  // As if the app were newer than the server.
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData()?.replace('profile.edit', 'profile.next'),
    }),
  );
  await rename(page, 'Discarded');
  await press(page, 'See why');
  await expect(page.getByRole('alert')).toContainText('The server is too old for this change');
  await press(page, 'Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await storedName(account)).toBeNull();

  await press(page, 'Back');
  await rename(page, 'Retried');
  await press(page, 'See why');
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect.poll(() => storedName(account)).toBe('Retried');
});

test('signing out warns of unsent work before it discards it', async ({ openPhone }) => {
  const { page } = await openPhone();
  await goOffline(page);
  await rename(page, 'Unsent');
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change is only on this phone');
  await press(page, 'Discard and sign out');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeEmpty();
});

test.describe(() => {
  test.use({ serverOptions: {} });

  test('the phone offers to resend what a restored server lacks', async ({ openPhone, server }) => {
    const account = await server.signUp();
    const id = await account.saveQuestion();
    const { page } = await openPhone({ account });
    await page.getByRole('tab', { name: 'Profile' }).click();
    await expect(page.getByText('10 of 10 left')).toBeVisible();

    await goOffline(page);
    await server.db.deleteFrom('questions').execute();
    await server.db.deleteFrom('changes').where('collection', '=', 'questions').execute();
    await sql`create or replace function sync_epoch() returns text return 'restored'`.execute(
      server.db,
    );
    await goOnline(page);

    await press(page, 'Resend');
    await expect.poll(async () => [...(await account.fetchAll()).questions.keys()]).toEqual([id]);
  });
});
