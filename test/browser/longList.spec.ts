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
