import { createAlgebra } from '@sqo/server/algebra/algebra';
import { algebraBefore } from '@sqo/server/tutor/tutor';
import { createFakeProvider } from '../../dev/fakeProvider';
import { explainButton } from './questions/steps';
import { button, field, shown, tab } from './support/controls';
import { addCourse, openCourse } from './support/courses';
import { test as base, choosePhoto, expect } from './support/fixtures';

const test = base.extend({
  async serverOptions({ serverOptions }, use) {
    const algebra = createAlgebra();
    await use({ ...serverOptions, provider: algebraBefore(algebra, createFakeProvider()) });
    await algebra.close();
  },
});

test('a photo added in a course gets a sample, and a real solution once it is typed', async ({
  openPhone,
}) => {
  const { page, account } = await openPhone();
  await addCourse(account, 'Algebra');
  await openCourse(page, 'Algebra');
  await button(page, 'Add question').click();
  await choosePhoto(button(page, 'Photos'));
  await button(page, 'Save').click();
  await explainButton(page).click();
  await expect(page.getByRole('tabpanel')).toContainText('This is a sample');

  await button(page, 'Type the question').click();
  await field(page, 'Question').fill('2x + 3 = 11');
  await button(page, 'Save').click();
  await explainButton(page).click();
  await expect(shown(page, 'by the algebra solver')).toBeVisible({ timeout: 60_000 });
  await tab(page, 'Concise').click();
  await expect(page.getByRole('tabpanel').getByRole('img', { name: 'x equals 4' })).toBeVisible();

  await button(page, 'Back').click();
  await expect(page).toHaveTitle('Course');
  await expect(button(page, /Explained/)).toBeVisible();
});
