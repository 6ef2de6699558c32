import sharp from 'sharp';
import { plainJpeg } from '../support/pictures';
import {
  chooseFromMenu,
  explainButton,
  openEditor,
  questionRows,
  questionsOf,
  review,
} from './questions/steps';
import { button, field, shown } from './support/controls';
import { choosePhoto, doubleTap, expect, restartAfterTyping, test } from './support/fixtures';

test('Acceptance 1: a photo saved on Review is listed as saved and uses no allowance', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  await expect(shown(page, 'No questions yet')).toBeVisible();
  await button(page, 'Add question').click();
  await button(page, 'Camera').click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('img', { name: 'The captured question' })).toBeVisible();
  expect(await questionsOf(account)).toEqual([]);

  await button(page, 'Save').evaluate((save: HTMLElement) => [1, 2, 3].forEach(() => save.click()));
  await expect(explainButton(page)).toHaveAccessibleName('Explain, 10 of 10 left');
  await button(page, 'Back').click();
  await expect(questionRows(page)).toHaveText([/Saved/]);
  await expect.poll(() => questionsOf(account)).toMatchObject([{ status: 'saved' }]);
  expect((await account.fetchAll()).users.get(account.userId)?.aiAllowanceUsed).toBe(0);
  expect(server.fake.requests).toEqual([]);
});

test('a denied camera and a bad file are explained, Photos still works, and Discard keeps nothing', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone({ camera: 'denied' });
  await button(page, 'Add question').click();
  await button(page, 'Camera').click();
  await expect(shown(page, 'Allow the camera in the site settings')).toBeVisible();

  await choosePhoto(button(page, 'Files'), Buffer.from('%PDF-1.7\n'), 'homework.pdf');
  await expect(page.getByRole('alert')).toContainText('This is a PDF. Take a screenshot');

  await choosePhoto(button(page, 'Photos'));
  await field(page, 'Typed text (optional)').fill('Number 4');
  await button(page, 'Discard').click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'No questions yet')).toBeVisible();
  expect(await questionsOf(account)).toEqual([]);
});

test('if the scanner fails, the plain camera is offered, and a question typed with math keys outlasts a restart', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await expect(button(page, 'Add question')).toBeVisible();
  await page.evaluate(() => {
    window.phone.platform.scanner.scan = () => Promise.reject(new Error('No Play services'));
  });
  await button(page, 'Add question').click();
  await button(page, 'Camera').click();
  await expect(page.getByRole('alert')).toContainText("The edge scanner didn't start");
  await button(page, 'Plain camera').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Crop')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Photos')).toBeEnabled();

  await button(page, 'Type a question').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'A question needs a photo or some text.')).toBeVisible();

  const input = field(page, 'Question');
  await input.pressSequentially('x=9)');
  await input.press('ArrowLeft');
  await input.press('ArrowLeft');
  await button(page, 'Square root').click();
  await page.keyboard.type('y');
  await button(page, /^Squared/).click();
  await button(page, 'Plus').click();
  await expect(input).toHaveValue('x=√(y²+9)');
  await expect(page.getByRole('img', { name: /square root/ })).toBeVisible();

  await restartAfterTyping(page, account.userId, 'x=√(y²+9)');
  await openEditor(page);
  await button(page, 'Save').click();
  await expect
    .poll(() => questionsOf(account))
    .toMatchObject([{ typedText: 'x=√(y²+9)', imagePath: null }]);
  await button(page, 'Back').click();
  await openEditor(page);
  await expect(input).toHaveValue('');
});

test('a double tap types a math key twice, but on Save it does not ask for an explanation', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await openEditor(page);
  await field(page, 'Question').pressSequentially('2(3(x+1');
  await button(page, 'Close bracket').dblclick();
  await doubleTap(button(page, 'Save'), explainButton(page));
  await expect(explainButton(page)).toBeEnabled();
  await expect
    .poll(() => questionsOf(account))
    .toMatchObject([{ typedText: '2(3(x+1))', status: 'saved' }]);
});

test('Review turns, crops and shrinks a photo, makes a course and remembers it', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  async function stored(count: number) {
    await expect.poll(() => questionsOf(account)).toHaveLength(count);
    const [newest] = (await questionsOf(account)).sort((a, b) => b.createdAt - a.createdAt);
    const photo = await (await account.get(newest!.imagePath!)).arrayBuffer();
    return { ...newest, ...(await sharp(photo).metadata()) };
  }

  await review(page, await plainJpeg({ width: 2400, height: 600 }));
  await button(page, 'Rotate').click();
  await button(page, 'Rotate').click();
  await button(page, 'Undo').click();
  await button(page, 'Course: No course').click();
  await button(page, 'New course').click();
  await field(page, 'Course name').fill('Algebra');
  await button(page, 'Create').click();
  await expect(button(page, 'Course: Algebra')).toBeVisible();
  await field(page, 'Typed text (optional)').fill(' Number 4 ');
  await button(page, 'Save').click();
  const first = await stored(1);
  expect(first).toMatchObject({ width: 500, height: 2000, typedText: 'Number 4' });

  await chooseFromMenu(page, 'Another question from this photo');
  await button(page, 'Crop').click();
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  expect(await stored(2)).toMatchObject({
    width: 450,
    height: 1800,
    typedText: null,
    courseId: first.courseId,
  });

  await page.reload();
  await review(page);
  await expect(button(page, 'Course: Algebra')).toBeVisible();
});
