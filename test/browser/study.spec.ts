import { randomUUID } from 'node:crypto';
import { DAY } from '@sqo/server/clock';
import { explain } from '../support/explaining';
import { button, shown } from './support/controls';
import { expect, goOffline, goOnline, test } from './support/fixtures';
import { daysPass, equationWithRoot, saveExplained } from './support/study';

const press = (page, name) => button(page, name).click();
const see = (page, text) => expect(shown(page, text)).toBeVisible();

async function check(page, answer) {
  await page.getByRole('textbox', { name: 'Your answer' }).fill(answer);
  await press(page, 'Check');
}

async function eventsOf(account, id) {
  return (await account.fetchAll()).reviewLogs.get(id)?.entries.map(({ event }) => event);
}

test('a try is judged by value and offline, and a wrong one never shows the answer', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await explain(account, await account.saveQuestion({ typedText: 'Has only a sample' }));
  await saveExplained(server, account, equationWithRoot(1.5));
  await press(page, /Has only a sample/);
  await see(page, 'A fixed sample');
  await expect(button(page, 'Try first')).toBeHidden();
  await expect(button(page, 'Retire')).toBeHidden();
  await press(page, 'Back');

  await press(page, /Solve/);
  await goOffline(page);
  await press(page, 'Try first');
  await press(page, 'Check');
  await see(page, 'Type your answer first.');
  for (const [answer, verdict] of [
    ['15', 'Not yet'],
    ['no idea', "can't judge"],
    ['-1.5', 'Not yet'],
  ]) {
    await check(page, answer);
    await see(page, verdict);
    await expect(shown(page, /The root is|Halve|Undo the addition/)).toBeHidden();
  }
  await page.getByRole('textbox', { name: 'Your answer' }).fill('');
  await page.keyboard.type('3');
  await press(page, /^Fraction/);
  await page.keyboard.type('2\n');
  await see(page, /^Correct$/);
  await see(page, 'Solved on another try');
  await see(page, 'The root is 1.5');
});

test('questions come back when due, offline, graded by the help they needed', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  const ids = [];
  for (const root of [4, 5, 6, 7])
    ids.push(await saveExplained(server, account, equationWithRoot(root)));
  await expect(button(page, /Solve.*Explained/)).toHaveCount(4);
  await expect(shown(page, 'due for review')).toBeHidden();
  await goOffline(page);
  await daysPass(1, server, page);

  await press(page, '4 questions due for review');
  await check(page, '4');
  await see(page, 'Next review in 8 days');
  await press(page, 'Next question');

  await press(page, 'Show hint');
  await check(page, 'x = 5');
  await see(page, 'Next review in 2 days');
  await press(page, 'Next question');

  await press(page, 'Show hint');
  await press(page, 'Show a step');
  await see(page, 'Subtract three');
  await expect(button(page, 'Show a step')).toBeHidden();
  await check(page, '12/2');
  await see(page, 'Solved after some steps');
  await press(page, 'Next question');

  await press(page, 'Show answer');
  await press(page, 'Not solved');
  await press(page, 'Finish');
  await see(page, '4 questions reviewed');

  await daysPass(1, server, page);
  await see(page, '2 questions due for review');
  await goOnline(page);
  await expect
    .poll(() => Promise.all(ids.map((id) => eventsOf(account, id))))
    .toEqual([['unaided'], ['hint'], ['steps'], ['unsolved']]);
});

test('a course is reviewed before it is due, with the student marking what code cannot', async ({
  server,
  openPhone,
}) => {
  const { page, account } = await openPhone();
  const courseId = randomUUID();
  await account.write({
    type: 'course.create',
    args: { id: courseId, name: 'Finals', color: 'red', createdAt: 1 },
  });
  const byModel = { ...equationWithRoot(4), writtenBy: 'model' };
  const essay = { ...byModel, readAs: 'Why do leaves fall?', finalAnswer: null };
  for (const answer of [essay, { ...byModel, finalAnswer: '5' }, equationWithRoot(9)])
    await saveExplained(server, account, answer, { courseId });
  await saveExplained(server, account, equationWithRoot(2));
  await page.getByRole('tab', { name: 'Courses' }).click();
  await press(page, /^Finals/);
  await expect(button(page, /^Review this course/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Progress/ })).toBeHidden();
  await press(page, 'Review this course');

  await see(page, 'Review 1 of 3');
  await press(page, 'Show hint');
  await press(page, 'Compare');
  await press(page, 'I solved it');
  await press(page, 'Next question');

  await check(page, '4');
  await see(page, 'The AI can be wrong too');
  await press(page, 'Show answer');
  await press(page, 'I solved it');
  await press(page, 'Next question');

  await press(page, 'More');
  await press(page, /^Retire/);
  await press(page, 'Done');
  const chart = page.getByRole('img', { name: /^Progress/ });
  await expect(chart).toHaveAccessibleName('Progress: 1 unaided, 1 after the hint');
  await press(page, '1 retired question');
  await press(page, 'Bring back');
  await see(page, 'No retired questions');
  await press(page, 'Back');
  await expect(chart).toHaveAccessibleName(/, 1 not reviewed$/);
});

test('reviews made offline on two phones merge', async ({ server, openPhone }) => {
  const account = await server.signUp();
  const both = await saveExplained(server, account, equationWithRoot(4));
  const one = await saveExplained(server, account, equationWithRoot(5));
  server.clock.advance(DAY);
  const pages = [(await openPhone({ account })).page, (await openPhone({ account })).page];
  for (const page of pages) {
    await press(page, '2 questions due for review');
    await goOffline(page);
  }
  const [earlier, later] = pages;
  await check(earlier, '4');
  await press(earlier, 'Next question');
  await check(earlier, '5');
  await see(earlier, 'Solved unaided');
  await daysPass(1, server, later);
  await press(later, '2 questions due for review');
  await press(later, 'Show answer');
  await press(later, 'Not solved');

  await goOnline(later);
  await expect.poll(() => eventsOf(account, both)).toEqual(['unsolved']);
  await goOnline(earlier);
  await expect.poll(() => eventsOf(account, one)).toEqual(['unaided']);
  expect(await eventsOf(account, both)).toEqual(['unaided', 'unsolved']);
  await daysPass(1, server, ...pages);
  for (const page of pages) await see(page, '1 question due for review');
});
