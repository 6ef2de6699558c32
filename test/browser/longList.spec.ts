import { randomUUID } from 'node:crypto';
import { fillAccount } from '../support/term';
import { openQuestion, questionRows } from './questions/steps';
import { button, shown } from './support/controls';
import { expect, test } from './support/fixtures';

test('a long list rests while it is covered, and shows what changed on return', async ({
  openPhone,
  server,
}) => {
  const account = await server.addAccount();
  const [id] = await fillAccount(server.services, account.userId, 100);
  const { page } = await openPhone({ account });
  await openQuestion(page);

  await account.saveQuestion({ typedText: 'Saved on another phone' });
  await account.write({ type: 'question.edit', args: { id, typedText: 'Edited afterwards' } });
  await expect(shown(page, 'Edited afterwards')).toBeVisible();
  const badges = page.getByText(/^(Saved|Explained)$/);
  expect(await badges.count()).toBeLessThan(50);
  expect(
    await badges.first().evaluate((badge) => badge.getBoundingClientRect().height),
  ).toBeGreaterThan(0);

  await button(page, 'Back').click();
  await expect(questionRows(page).first()).toContainText('Saved on another phone');
});

test('a search that begins before the text is prepared says so, and then finds the oldest question', async ({
  openPhone,
  server,
}) => {
  const account = await server.addAccount();
  await fillAccount(server.services, account.userId, 400);
  const oldest = { id: randomUUID(), courseId: null, hasPhoto: false, createdAt: 1 };
  await account.write({ type: 'question.create', args: { ...oldest, typedText: 'On Jupiter' } });
  const { page } = await openPhone({ account });
  await expect(questionRows(page).first()).toBeVisible();

  // Text is prepared on timers, which now stand still.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.reload();
  await page.getByRole('searchbox').fill('jupiter');
  await expect(page.getByText('Searching…')).toBeAttached();
  await expect(page.getByText('Nothing matches')).toBeHidden();
  await page.clock.resume();
  await expect(shown(page, 'On Jupiter')).toBeVisible();
  await expect(page.getByText('Searching…')).toBeHidden();
});
