import { button, field, radio, tab } from './support/controls';
import { addCourse, openCourse } from './support/courses';
import { expect, goOffline, goOnline, restartAfterTyping, test } from './support/fixtures';

test('Acceptance 6: course notes guide explanations', async ({ openPhone, server }) => {
  const account = await server.signUp();
  await account.saveQuestion({ courseId: await addCourse(account, 'Physics', 'Bring a ruler.') });
  const { page } = await openPhone({ account });
  await openCourse(page, 'Physics');
  await page.getByRole('switch', { name: 'Use for explanations' }).click();
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('We explain colours by wavelength.');
  await button(page, 'Save').click();

  await button(page, /Why is the sky blue/).click();
  await button(page, /^Explain,/).click();
  await expect(tab(page, 'Full steps')).toBeVisible();
  expect(server.fake.requests.map(({ notes }) => notes)).toEqual([
    ['We explain colours by wavelength.'],
  ]);
});

test('questions move to a new course, and outlive it unless they are deleted too', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  await account.saveQuestion({ typedText: 'Name the noble gases' });
  await account.saveQuestion({ typedText: 'Name the halogens' });
  await account.saveQuestion({ courseId: await addCourse(account, 'Physics') });
  const { page } = await openPhone({ account });
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'noble gases' }).click();
  await page.getByRole('checkbox', { name: 'halogens' }).click();
  await button(page, 'Move').click();
  await button(page, 'New course').click();
  await field(page, 'Course name').fill(' physics ');
  await button(page, 'Create').click();
  await expect(page.getByRole('alert')).toHaveText('You already have a course with this name.');
  await field(page, 'Course name').fill('Chem');
  await button(page, 'Create').click();

  await openCourse(page, 'Chem');
  await button(page, 'Course options').click();
  await button(page, /^Rename/).click();
  await field(page, 'Course name').fill('Chemistry');
  await radio(page, 'orange').click();
  await button(page, 'Save').click();
  await expect
    .poll(async () => [...(await account.fetchAll()).courses.values()])
    .toContainEqual(expect.objectContaining({ name: 'Chemistry', color: 'orange' }));

  async function deleteCourse(choice: string) {
    await button(page, 'Course options').click();
    await button(page, 'Delete course').click();
    await radio(page, choice).click();
    await button(page, 'Delete course').click();
  }
  await deleteCourse('Move 2 questions to “No course”');
  await openCourse(page, 'Physics');
  await deleteCourse('Delete 1 question too');
  await expect(page.getByText('No courses yet')).toBeVisible();
  await expect
    .poll(async () => [...(await account.fetchAll()).questions.values()])
    .toMatchObject([{ courseId: null }, { courseId: null }]);
});

test('a note that no longer fits is marked, until a newer one is deleted', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  const notes = ['Oldest', 'Middle', 'Newest'].map((word) => `${word} `.repeat(220));
  await addCourse(account, 'History', ...notes);
  const { page } = await openPhone({ account });
  await openCourse(page, 'History');
  await button(page, 'Show all 3 notes').click();
  await expect(button(page, /Left out/)).toContainText('Oldest');

  await button(page, /^Newest/).click();
  await button(page, 'Delete note').click();
  await button(page, 'Delete').click();
  await expect(button(page, /^Oldest/)).not.toContainText('Left out');
});

test('a note edited here and elsewhere keeps both texts through a restart, and leaving asks first', async ({
  openPhone,
  server,
}) => {
  const account = await server.signUp();
  await addCourse(account, 'Biology', 'Cells');
  const [note] = (await account.fetchAll()).notes.values();
  const { page } = await openPhone({ account });
  await openCourse(page, 'Biology');
  await button(page, /^Cells/).click();
  await goOffline(page);
  await account.write({
    type: 'note.edit',
    args: { ...note, text: 'Cells grow', baseText: 'Cells' },
  });

  await field(page, 'Note').fill('Cells divide');
  await restartAfterTyping(page, account.userId, 'Cells divide');
  await openCourse(page, 'Biology');
  await goOnline(page);
  await button(page, /^Cells grow/).click();
  await goOffline(page);
  await expect(field(page, 'Note')).toHaveValue('Cells divide');
  await button(page, 'Back').click();
  await button(page.getByRole('dialog', { name: 'Leave without saving?' }), 'Cancel').click();
  await button(page, 'Save').click();
  await expect(button(page, /^Cells divide/)).toContainText('Pending');
  await goOnline(page);
  await expect(button(page, /^Cells grow/)).toBeVisible();
  await expect(button(page, /^Cells divide/)).toBeVisible();
});
