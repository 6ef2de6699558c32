import { randomUUID } from 'node:crypto';
import { button } from '../browser/support/controls';
import { choosePhoto, goOffline, goOnline } from '../browser/support/fixtures';
import { LONG, newStudent, refuseWrites } from './support/content';
import { tour } from './support/tour';
import { TYPED } from './support/tutor';

tour('capturing a question', async ({ server, open }) => {
  const account = await newStudent(server);
  await account.write({ type: 'word.add', args: { id: randomUUID(), word: 'derivative' } });
  const { page, see, press, type } = await open({ account, camera: 'denied' });
  await see('Questions', 'empty', 'No questions yet');
  await press('Add question');
  await see('Capture', 'ready', 'Photos');
  await press('Camera');
  await see('Capture', 'denied', 'Camera access is off');

  await press('Type a question');
  await see('TypeQuestion', 'empty', 'Preview');
  await type('Question', TYPED.wide);
  await see('TypeQuestion', 'filled', page.getByRole('img'));
  await press('Back');
  await see('TypeQuestion', 'leave dialog', 'Leave without saving?');
  await press('Leave');

  await choosePhoto(button(page, 'Photos'));
  await see('Review', 'ready', 'Rotate');
  await press('Course', 'New course');
  await type('Course name', LONG.course);
  await press('Create', 'Course: Electro\\w+');
  await see('Review', 'course sheet', 'New course');
  await press('Close');
  await page.getByRole('textbox').fill('Find the de');
  await see('Review', 'suggesting', 'derivative');

  await goOffline(page);
  await press('Save');
  await see('Question', 'offline', 'Waiting to upload');
  await press('Back');
  await see('Questions', 'offline', 'Waiting to upload');
  await press('Find the de');
  await refuseWrites(page, 'question.create');
  await goOnline(page);
  await see('Question', 'upload failed', 'Upload failed');
  await press('Discard');
  await see('Question', 'discard dialog', 'Discard this change?');
  await press('Cancel', 'Back');
  await see('Questions', 'upload failed', 'could not be sent');
});
