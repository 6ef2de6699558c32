import type { Locator } from '@playwright/test';
import { photographedPage } from '../support/pictures';
import { button } from './support/controls';
import { addCourse, openCourse } from './support/courses';
import { choosePhoto, expect, goOffline, goOnline, test } from './support/fixtures';

async function expectPictureIn(control: Locator) {
  await expect(control.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
}

test('a question captured offline survives a restart and reaches a second phone once', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await expect(page.getByText('No questions yet')).toBeVisible();
  await goOffline(page);
  await button(page, 'Add question').click();
  await choosePhoto(button(page, 'Photos'));
  await button(page, 'Save').click();
  await expect(button(page, 'Explain, Offline')).toBeDisabled();

  await page.reload();
  await expect(button(page, /^Photo question/)).toContainText('Waiting to upload');
  await goOnline(page);
  await expect(button(page, /^Photo question/)).toContainText('Saved');

  const second = await openPhone({ account });
  await expect(button(second.page, /^Photo question/)).toHaveCount(1);
  await expectPictureIn(button(second.page, /^Photo question/));
});

test('the list, search, a question, its photo and the notes open offline', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  const courseId = await addCourse(account, 'Physics', 'Use metres.');
  await account.saveQuestion({
    courseId,
    typedText: 'Falling stone',
    photo: await photographedPage('How far does it fall?'),
  });
  await account.saveQuestion();
  const { page } = await openPhone({ account });
  const row = button(page, /^Falling stone/);
  const photo = button(page, /photo/i).filter({ has: page.locator('img') });
  await row.click();
  await expectPictureIn(photo);

  await goOffline(page);
  await page.reload();
  await page.getByRole('searchbox').fill('stone');
  await expect(button(page, /sky blue/)).toBeHidden();
  await expectPictureIn(row);
  await row.click();
  await photo.click();
  const viewer = page.getByRole('dialog');
  await expectPictureIn(viewer);
  await button(viewer, 'Zoom in').click();
  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(195, 300, { steps: 5 });
  await page.mouse.up();
  await expect
    .poll(() => viewer.locator('img').boundingBox())
    .toMatchObject({ x: -100, width: 780 });
  await button(viewer, 'Close').click();
  await button(page, 'Back').click();
  await openCourse(page, 'Physics');
  await expect(button(page, /^Use metres/)).toBeVisible();
  await expect(page.getByRole('status')).toHaveText('Offline');
});

test('a failed upload is marked in the list, and retried from its row', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.route('**/uploads/*', (route) => route.abort());
  await button(page, 'Add question').click();
  await choosePhoto(button(page, 'Photos'));
  await button(page, 'Save').click();
  await expect(button(page, /^Explain/)).toBeVisible();
  await button(page, 'Back').click();
  const row = button(page, /^Photo question/);
  await expect(row).toContainText('Upload failed', { timeout: 60_000 });

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(row).toContainText('Saved');
});
