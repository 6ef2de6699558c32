import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { explain } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import { button, tab } from './support/controls';
import { expect, goOffline, test } from './support/fixtures';

async function exported(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('a course exports as a sheet with answers at the back, in which markup stays text', async ({
  server,
  openPhone,
}) => {
  const account = await server.addAccount();
  const name = '</title><i>Maths</i> & "more"';
  const typedText = '<script>document.body.remove()</script> <img src="/x"> **as typed**';
  const courseId = randomUUID();
  await account.write({
    type: 'course.create',
    args: { id: courseId, name, color: 'teal', createdAt: 1 },
  });
  await explain(
    account,
    await account.saveQuestion({ courseId, typedText, photo: await plainJpeg() }),
  );
  await account.saveQuestion({ courseId, typedText: 'Solve $x^2=9 \\text{"><i>}$' });
  await account.saveQuestion({ typedText: 'In no course' });

  const { page } = await openPhone({ account });
  await tab(page, 'Courses').click();
  await page.getByText(name).last().click();
  await button(page, 'Course options').click();
  await page.getByText('Export a printable sheet').click();
  const file = await exported(page);
  expect(file.name).toBe('title i Maths i more.html');

  const sheet = await page.context().newPage();
  await sheet.setContent(file.bytes.toString());
  await expect(sheet).toHaveTitle(name);
  await expect(sheet.getByRole('heading')).toHaveText([name, '1', '2', 'Answers', '1', '2']);
  await expect(sheet.locator('script, i')).toHaveCount(0);
  await expect(sheet.locator('img')).toHaveJSProperty('naturalWidth', 64);
  const [first, second, answer, unanswered] = await sheet.locator('article').all();
  await expect(first).toHaveText(`1${typedText}`);
  await expect(second.getByRole('img', { name: /x squared/ })).toBeVisible();
  await expect(answer).toContainText('two solutions');
  await expect(unanswered).toContainText('Not explained yet.');
});

test("Profile exports all of the account's data as a zip, and needs a connection for it", async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await account.saveQuestion({ typedText: 'Mine to keep', photo: await plainJpeg() });
  await tab(page, 'Profile').click();
  await button(page, /^Export all your data/).click();
  const files = unzipSync((await exported(page)).bytes);
  const [question] = JSON.parse(strFromU8(files['questions.json']));
  expect(question.typedText).toBe('Mine to keep');
  expect(Object.keys(files)).toContain(`photos${question.imagePath}`);

  await goOffline(page);
  await expect(button(page, /^Export all your data.*Offline/)).toBeDisabled();
});
