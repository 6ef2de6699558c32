import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, field, tab } from './support/controls';
import { addCourse, openCourse } from './support/courses';
import { expect, test } from './support/fixtures';

const suggestions = (page: Page) =>
  page.getByRole('group', { name: 'Suggestions' }).getByRole('button');

test('Acceptance 12: suggestion words', async ({ openPhone }) => {
  const { page, account } = await openPhone();
  await addCourse(account, 'Calculus');
  await tab(page, 'Profile').click();
  await button(page, 'Suggestion words').click();
  await expect(page.getByText('No words yet')).toBeVisible();
  await field(page, 'New word').fill('derivative');
  await button(page, 'Add word').click();
  await expect(field(page, 'New word')).toBeEmpty();
  await field(page, 'New word').fill('Derivative ');
  await button(page, 'Add word').click();
  await expect(page.getByRole('alert')).toHaveText('“derivative” is already in your list.');
  await button(page, 'Back').click();

  await openCourse(page, 'Calculus');
  await button(page, 'Add note').click();
  await field(page, 'Note').pressSequentially('de');
  await expect(suggestions(page).first()).toHaveText('derivative');
});

test('a suggestion completes the word at the cursor, and rises with its use', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  await addCourse(account, 'Calculus');
  for (const word of ['degree', 'derivative'])
    await account.write({ type: 'word.add', args: { id: randomUUID(), word } });
  const { page } = await openPhone({ account });
  await openCourse(page, 'Calculus');
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('The de.');
  await page.keyboard.press('ArrowLeft');
  await expect(suggestions(page)).toHaveText(['degree', 'derivative']);

  await suggestions(page).last().click();
  await page.keyboard.type(' of de');
  await expect(field(page, 'Note')).toHaveValue('The derivative of de.');
  await expect(suggestions(page)).toHaveText(['derivative', 'degree']);
});
