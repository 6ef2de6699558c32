import { explain, stateOf } from '../support/explaining';
import { plainJpeg } from '../support/pictures';
import { RECOGNISED, test } from './questions/puppet';
import { explainButton, openQuestion } from './questions/steps';
import { button, field, shown } from './support/controls';
import { expect } from './support/fixtures';

test('progress is real, and a misreading is cancelled for free and corrected', async ({
  openPhone,
  server,
  ai,
}) => {
  const other = await server.addAccount();
  const ahead = explain(other, await other.saveQuestion());
  const theirs = await ai.next();
  const { page, account } = await openPhone();
  const id = await account.saveQuestion({ photo: await plainJpeg() });
  const progress = page.getByRole('progressbar');
  await openQuestion(page);
  await explainButton(page).click();
  await expect(progress).toHaveAccessibleName('Next in line');

  theirs.answer();
  await ahead;
  const misread = await ai.next();
  await expect(progress).toHaveAccessibleName('Reading the photo');
  await misread.reach({ stage: 'solving', readAs: 'Halve $\\frac{7}{2}$' });
  await expect(progress).toHaveAccessibleName('Solving');
  await expect(page.getByRole('group', { name: 'Read as' })).toContainText('Halve');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Explain, 10 of 10 left')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Correct it').click();
  await expect(field(page, 'Question')).toHaveValue('Halve 7/2');
  await field(page, 'Question').fill('Halve 1/2');
  await button(page, 'Save').click();
  await explainButton(page).click();
  const corrected = await ai.next();
  expect(corrected.request.correctedText).toBe('Halve 1/2');
  await corrected.reach({ stage: 'checking', readAs: null });
  await expect(progress).toHaveAccessibleName('Checking the steps');
  corrected.answer({ hint: 'Think of a pizza.' });

  await button(page, 'Correct it').click();
  await field(page, 'Question').fill('Halve 1/3');
  await button(page, 'Save').click();
  await button(page, 'Explain again, 9 of 10 left').click();
  (await ai.next()).fail('timeout');
  await expect(button(page, 'Retry, 9 of 10 left')).toBeVisible();
  await expect(shown(page, 'Think of a pizza.')).toBeVisible();
  expect(await stateOf(account, id)).toMatchObject({ used: 1 });
});

test('each failure offers its way forward: crop, name an exercise, or type the question', async ({
  openPhone,
  ai,
}) => {
  const { page, account } = await openPhone();
  await account.saveQuestion({ photo: await plainJpeg() });
  await expect(shown(page, 'Solve')).toBeVisible();
  await openQuestion(page);
  await explainButton(page).click();
  (await ai.next()).fail('several_exercises');

  await button(page, 'Crop the photo').click();
  await button(page, 'Done').click();
  await button(page, 'Discard').click();

  await button(page, 'Name one').click();
  await field(page, 'Typed text (optional)').fill('Number 4');
  await button(page, 'Save').click();
  await button(page, /^Retry/).click();
  const named = await ai.next();
  expect(named.request).toMatchObject({ typedText: 'Number 4', correctedText: null });
  named.fail('no_vision');

  await button(page, 'Type the question').click();
  await expect(field(page, 'Question')).toHaveValue(RECOGNISED);
  await field(page, 'Typed text (optional)').clear();
  await button(page, 'Save').click();
  await button(page, /^Retry/).click();
  const typed = await ai.next();
  expect(typed.request).toMatchObject({ typedText: null, correctedText: RECOGNISED });
  typed.answer();
  await expect(shown(page, 'A hint')).toBeVisible();
});
