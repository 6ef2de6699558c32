import { explain } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import {
  chooseFromMenu,
  explainButton,
  openQuestion,
  questionRows,
  questionsOf,
  review,
} from './questions/steps';
import { button, field, shown, tab } from './support/controls';
import { addCourse } from './support/courses';
import { expect, goOffline, goOnline, test } from './support/fixtures';

test('offline, a question shows its thumbnail and can be moved and edited; then it is deleted', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  const courseId = await addCourse(account, 'Physics');
  await explain(account, await account.saveQuestion({ photo: await plainJpeg() }));
  const { page } = await openPhone({ account });
  await expect(questionRows(page).locator('img')).toBeAttached();
  await goOffline(page);
  await openQuestion(page);

  await button(page, 'Photo of the question').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveAttribute('src', /^blob:/);
  await button(page, 'Close').click();

  await button(page, 'Course: No course').click();
  await page.getByRole('radio', { name: 'Physics' }).click();
  await expect(button(page, 'Explain again, Offline')).toBeDisabled();
  await expect(shown(page, 'Earlier solution')).toBeHidden();
  await chooseFromMenu(page, 'Edit question');
  await field(page, 'Typed text (optional)').fill('Only the second part');
  await button(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'You typed' })).toContainText(
    'Only the second part',
  );
  await expect(shown(page, 'Earlier solution')).toBeVisible();

  await goOnline(page);
  await expect
    .poll(() => questionsOf(account))
    .toMatchObject([{ courseId, typedText: 'Only the second part' }]);

  await chooseFromMenu(page, 'Delete question');
  await expect(shown(page, 'with its photo and its explanation')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No questions yet')).toBeVisible();
  await expect.poll(() => questionsOf(account)).toEqual([]);
});

test('a photo waits for its upload, which can fail, be retried and be overtaken by Explain', async ({
  openPhone,
  server,
}) => {
  const { page } = await openPhone();
  await review(page);
  await goOffline(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Waiting to upload')).toBeVisible();
  await expect(button(page, 'Explain, Offline')).toBeDisabled();

  const refusal = { error: 'over_limit', message: 'Too many photos are waiting.' };
  await page.route('**/uploads/*', (route) => route.fulfill({ status: 409, json: refusal }));
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText(refusal.message);
  await expect(explainButton(page)).toBeDisabled();

  await page.route('**/uploads/*', async (route) => {
    await explainButton(page).click();
    await route.continue();
  });
  await button(page, 'Retry').click();
  await expect(tab(page, 'Hint')).toBeVisible();
  expect(server.fake.requests).toMatchObject([{ image: expect.any(Buffer) }]);
});
