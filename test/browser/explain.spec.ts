import { stateOf } from '../support/explaining';
import { explainButton, openQuestion } from './questions/steps';
import { button, shown, tab } from './support/controls';
import { addCourse } from './support/courses';
import { banner, expect, notifications, test } from './support/fixtures';

test('Acceptance 2: Explain with the steps style shows the three tabs and leaves 9', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  await account.saveQuestion();
  await openQuestion(page);
  await expect(page.getByRole('radio', { name: 'Hint' })).toBeChecked();
  await page.getByRole('radio', { name: 'Steps' }).click();
  await button(page, 'Explain, 10 of 10 left').click();

  await expect(page.getByRole('tab')).toHaveText(['Hint', 'Full steps', 'Concise']);
  await expect(shown(page, '9 of 10 left')).toBeVisible();
  const steps = page.getByRole('listitem', { name: /^Step/ });
  await expect(steps).toHaveCount(1);
  await button(page, 'Next step, 2 of 3').click();
  await expect(steps).toHaveCount(2);
  await expect(shown(page, 'two solutions')).toBeHidden();
  await button(page, 'Show all').click();
  await expect(shown(page, 'two solutions')).toBeVisible();

  expect(server.fake.requests).toMatchObject([{ style: 'steps' }]);
  expect(await notifications(page)).toEqual([]);
});

test('Acceptance 3: with no allowance left, Explain is disabled and shows the reset date', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  await account.saveQuestion();
  await server.db
    .updateTable('users')
    .set({ aiAllowanceUsed: 10, allowanceResetAt: new Date('2099-03-04T00:00Z') })
    .where('id', '=', account.userId)
    .execute();
  const { page } = await openPhone({ account });
  await openQuestion(page);
  await expect(explainButton(page)).toBeDisabled();
  await expect(explainButton(page)).toContainText('Resets Mar 4, 2099');
  await expect(shown(page, 'AI allowance used up: 0 of 10 left')).toBeVisible();
});

test('Acceptance 4: a failed explanation is refunded and can be retried', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  const id = await account.saveQuestion();
  await openQuestion(page);
  server.fake.failing = true;
  await explainButton(page).click();

  await expect(shown(page, /^Failed$/)).toBeVisible();
  await expect(button(page, 'Retry, 10 of 10 left')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveText([/The AI ran into an error.*refunded/]);
  expect(await stateOf(account, id)).toMatchObject({ status: 'failed', used: 0 });

  const refusal = { error: 'ai_unavailable', reason: 'busy', message: 'The AI is busy.' };
  await page.route('**/explain', (route) => route.fulfill({ status: 503, json: refusal }), {
    times: 1,
  });
  await button(page, /^Retry/).click();
  await expect(shown(page, refusal.message)).toBeVisible();

  server.fake.failing = false;
  await button(page, /^Retry/).click();
  await expect(tab(page, 'Hint')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('an explanation outlives a restart, and its notification opens it without spoiling it', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  const id = await account.saveQuestion({ typedText: 'Why is the sky blue?' });
  const release = server.fake.hold();
  await openQuestion(page);
  await explainButton(page).click();
  await expect(page.getByRole('progressbar', { name: 'Solving' })).toBeVisible();

  let listening = false;
  page.on('websocket', (socket) => socket.on('framereceived', () => (listening = true)));
  await page.reload();
  await openQuestion(page);
  await expect(page.getByRole('progressbar', { name: 'Solving' })).toBeVisible();
  await button(page, 'Back').click();
  // Only an open socket is notified, and a change that reaches it shows that it is open.
  await expect.poll(() => account.saveQuestion().then(() => listening)).toBe(true);
  release();

  await banner(page, 'Explanation ready').click();
  await expect(tab(page, 'Hint')).toHaveAttribute('aria-selected', 'true');
  expect(await notifications(page)).toMatchObject([{ body: 'Why is the sky blue?' }]);
  expect(await stateOf(account, id)).toMatchObject({ used: 1 });
});

test('a note that is still queued when Explain is tapped goes with the request', async ({
  openPhone,
  server,
}) => {
  const { page, account } = await openPhone();
  await account.saveQuestion({ courseId: await addCourse(account, 'Physics') });
  await tab(page, 'Courses').click();
  await button(page, /^Physics/).click();
  await expect(shown(page, 'Why is the sky blue?')).toBeVisible();

  let reconnect!: () => void;
  const reconnected = new Promise<void>((resolve) => (reconnect = resolve));
  await page.route('**/sync', (route) => reconnected.then(() => route.continue()));
  await button(page, 'Add note').click();
  await page.getByRole('textbox').fill('Use SI units.');
  await button(page, /^Save/).click();
  await openQuestion(page);
  await explainButton(page).click();
  await expect(explainButton(page)).toHaveAttribute('aria-busy', 'true');
  reconnect();

  await expect(tab(page, 'Hint')).toBeVisible();
  expect(server.fake.requests).toMatchObject([{ notes: ['Use SI units.'] }]);
});
