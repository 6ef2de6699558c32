import { addCourse } from '../browser/support/courses';
import { goOffline } from '../browser/support/fixtures';
import { linkedCalculator } from '../support/calculator';
import { photographedPage } from '../support/pictures';
import { asked, LONG, newStudent } from './support/content';
import { tour } from './support/tour';
import { TYPED } from './support/tutor';

tour('the list of questions', async ({ server, open }) => {
  const account = await newStudent(server);
  const courseId = await addCourse(account, LONG.course, LONG.note);
  await (await linkedCalculator(server, account)).capture('What is 15% of 80?');
  await asked(account, TYPED.failing, { photo: true });
  await asked(account, TYPED.wide, { courseId });
  await asked(account, TYPED.exact, { courseId: await addCourse(account, 'Algebra'), photo: true });
  const { page, see, press, type } = await open({ account });
  await see('Questions', 'filled', page.getByRole('img', { name: /squared/ }));
  await press('Status');
  await see('Questions', 'filter sheet', 'Any status');
  await press('Explaining');
  await see('Questions', 'no match', 'Nothing matches');
  await press('Show all questions');
  await type('Search', 'factoring');
  await see('Questions', 'found note', 'We solve by');
  await press('Clear', 'Select', 'Select all');
  await see('Questions', 'selecting', '4 selected');
  await press('Move');
  await see('Questions', 'move sheet', 'Move 4 questions');
  await press('Close', 'Delete');
  await see('Questions', 'delete dialog', 'Delete 4 questions?');
});

tour('a question before its answer', async ({ server, open }) => {
  const account = await newStudent(server);
  const id = await account.saveQuestion({
    typedText: TYPED.endless,
    courseId: await addCourse(account, LONG.course),
    photo: await photographedPage(TYPED.endless),
  });
  const { page, see, press, type } = await open({ account });
  await press('Prove');
  await see('Question', 'saved', '10 of 10 left');
  await press('Photo of the question');
  await see('Question', 'photo viewer', page.getByRole('button', { name: 'Zoom in' }));
  await press('Close', 'Explain');
  await see('Question', 'explaining', 'Misread?');
  await press('Cancel');
  await page.getByRole('progressbar', { name: 'Solving' }).waitFor({ state: 'hidden' });

  await press('More');
  await see('Question', 'menu', 'Delete question');
  await press('Edit question');
  await see('EditQuestion', 'typed text', 'Preview');
  await page.getByRole('textbox').fill(TYPED.failing);
  await press('Save', /^(Explain|Retry)/);
  await see('Question', 'failed', 'several exercises');
  await press('Correct it');
  await type('Question', TYPED.wide);
  await see('EditQuestion', 'reading', 'Check every sign');
  await press('Save');

  await server.db.updateTable('users').set({ aiAllowanceUsed: 10 }).execute();
  await account.write({ type: 'question.edit', args: { id, courseId: null } });
  await see('Question', 'no allowance', '0 of 10 left');
  await press('More', 'Delete question');
  await see('Question', 'delete dialog', 'Delete this question?');
  await account.write({ type: 'question.delete', args: { id } });
  await see('Question', 'deleted', 'This question was deleted');
});

tour('an answer with wide math', async ({ server, open }) => {
  const account = await newStudent(server);
  const courseId = await addCourse(account, 'Algebra', LONG.note);
  await asked(account, TYPED.wide, { courseId, photo: true });
  const { page, see, press } = await open({ account });
  const formula = page.getByRole('tabpanel').getByRole('img');
  await press('Expand');
  await see('Question', 'first step', formula);
  await press('Show all');
  await see('Question', 'all steps', page.getByRole('img', { name: /square root/ }));
  await press('Hint');
  await see('Question', 'hint', formula);
  await press('Concise');
  await see('Question', 'concise', formula);
  await press('Calculator screen', 'L', 'Use this size');
  await page.getByLabel('Calculator screen at size L').waitFor();
  await see('Question', 'calculator screen', 'Size L is saved');
  await goOffline(page);
  await press('S');
  await see('Question', 'calculator screen offline', 'Reading works offline');
});
