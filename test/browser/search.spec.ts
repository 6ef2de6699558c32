import { button, radio } from './support/controls';
import { addCourse } from './support/courses';
import { expect, test } from './support/fixtures';

test('Acceptance 7: search and filter', async ({ openPhone, server }) => {
  const account = await server.signUp();
  const physics = await addCourse(account, 'Physics for engineers and scientists, second term');
  const biology = await addCourse(account, 'Biology');
  await account.saveQuestion({ typedText: 'Define kinetic energy', courseId: physics });
  await account.saveQuestion({ typedText: 'Define momentum', courseId: physics });
  await account.saveQuestion({ typedText: 'Define an energy pyramid', courseId: biology });
  const { page } = await openPhone({ account });
  const rows = button(page, /^Define/);
  await expect(rows).toHaveCount(3);

  await page.getByRole('searchbox').fill('ENERGY');
  await expect(rows).toHaveCount(2);
  await button(page, 'Course').click();
  await radio(page, /^Physics/).click();
  await expect(button(page, 'Status')).toBeInViewport();
  await expect(rows).toHaveText([/kinetic energy/]);

  await button(page, 'Source').click();
  await radio(page, 'Calculator').click();
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await button(page, 'Show all questions').click();
  await expect(rows).toHaveCount(3);
});

test('deleting a selection spares the questions that the search hides', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  const kept = await account.saveQuestion({ typedText: 'Define momentum' });
  await account.saveQuestion({ typedText: 'Define power' });
  const { page } = await openPhone({ account });
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await page.getByRole('searchbox').fill('power');
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete 1 question?' }), 'Delete').click();
  await expect.poll(async () => [...(await account.fetchAll()).questions.keys()]).toEqual([kept]);
});
