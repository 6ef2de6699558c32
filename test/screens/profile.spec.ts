import { randomUUID } from 'node:crypto';
import { cardEndpoints } from '@sqo/domain/cards';
import { issueCoupon } from '@sqo/server/features/cards/coupons';
import { sql } from 'kysely';
import { goOffline, goOnline } from '../browser/support/fixtures';
import { linkedCalculator } from '../support/calculator';
import { LONG, newStudent, refuseWrites } from './support/content';
import { tour } from './support/tour';

tour('profile, words, cards and unsent changes', async ({ server, open }) => {
  const account = await newStudent(server);
  await account.saveQuestion();
  const { page, see, press, type } = await open({ account });
  await press('Profile');
  await see('Profile', 'new', '10 of 10 left');
  await press('Export all');
  await see('Profile', 'export dialog', 'A zip file');
  await press('Cancel', 'Delete account', 'Delete account');
  await see('Profile', 'delete dialog', page.getByRole('alert'));

  await press('Cancel', 'Suggestion words');
  await see('Words', 'empty', 'No words yet');
  for (const word of ['derivative', 'hypotenuse', LONG.word]) {
    await account.write({ type: 'word.add', args: { id: randomUUID(), word } });
  }
  await see('Words', 'filled', LONG.word);

  await press('Back', 'Coupons');
  await see('Cards', 'empty', 'No cards yet');
  await press('Redeem a code');
  await type('Coupon code', 'NOPE');
  await press('Redeem');
  await see('Cards', 'redeem dialog', 'This code is not valid');
  await press('Cancel');
  await linkedCalculator(server, account);
  await press('Use card');
  await see('Cards', 'use dialog', 'Use this card?');
  await press('Use it');
  const expiresAt = new Date(Date.now() + 30 * 86_400_000);
  const coupon = { title: 'Examination week', units: 25, usesLeft: 1, expiresAt };
  await account.call(cardEndpoints.redeem, {
    body: { code: await issueCoupon(server.db, coupon) },
  });
  await see('Cards', 'filled', coupon.title);

  await press('Back', 'Unsent changes');
  await see('Outbox', 'empty', 'Everything is synced');
  await goOffline(page);
  await press('Back', 'Edit display name');
  await type('Display name', LONG.name);
  await see('Profile', 'name dialog', 'Your name');
  await press('Save');
  await see('Profile', 'offline', '1 change waiting');
  await press('Sign out');
  await see('Profile', 'sign-out dialog', 'only on this phone');
  await press('Review');
  await see('Outbox', 'pending', 'Profile change');

  await refuseWrites(page, 'profile.edit');
  await sql`delete from questions;
    delete from changes where collection = 'questions';
    create or replace function sync_epoch() returns text return 'restored'`.execute(server.db);
  await goOnline(page);
  await page.getByText('The server is too old').waitFor();
  await see('Outbox', 'failed', 'restored from a backup');
  await press('Discard');
  await see('Outbox', 'discard dialog', 'cannot be undone');
});
