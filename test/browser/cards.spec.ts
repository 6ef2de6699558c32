import { issueCoupon } from '@sqo/server/features/cards/coupons';
import {
  fulfilRefresh,
  grantRefreshCard,
  listRefreshRequests,
} from '@sqo/server/features/cards/refreshCards';
import { asUser } from '@sqo/server/sync/ownership';
import { expect, goOffline, test } from './support/fixtures';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function openCards(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText('Coupons & cards').click();
}

test('a coupon is redeemed and used, and adds to the allowance', async ({ server, openPhone }) => {
  const code = await issueCoupon(server.db, {
    title: 'Exam week',
    units: 5,
    usesLeft: 1,
    expiresAt: null,
  });
  const { page } = await openPhone();
  await openCards(page);
  await expect(page.getByText('No cards yet')).toBeVisible();
  await press(page, 'Redeem a code');
  await page.getByLabel('Coupon code').fill('NOPE');
  await press(page, 'Redeem');
  await expect(page.getByText('This code is not valid.')).toBeVisible();
  await page.getByLabel('Coupon code').fill(code.toLowerCase());
  await press(page, 'Redeem');
  await press(page, 'Use card');
  await press(page, 'Use it');
  await expect(page.getByText('Used', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use card' })).toBeHidden();

  await goOffline(page);
  await expect(page.getByRole('button', { name: 'Redeem a code, Offline' })).toBeDisabled();
  await press(page, 'Back');
  await expect(page.getByText('15 of 15 left')).toBeVisible();
});

test('a refresh card gives a reference that the operator fulfils', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  const { userId } = account;
  await asUser(server.db, userId, (tx) => grantRefreshCard({ tx, userId }, server.clock));
  await openCards(page);
  await press(page, 'Use card');
  await press(page, 'Use it');
  await expect(page.getByText(/^Reference /)).toBeVisible();
  const { reference } = (await listRefreshRequests(server.db)).find(
    ({ email }) => email === account.email,
  );
  await expect(page.getByText(`Reference ${reference}`)).toBeVisible();
  await fulfilRefresh(server.services, reference.toLowerCase());
  await expect(page.getByText(/^Fulfilled on/)).toBeVisible();
});
