import { addCourse } from '../browser/support/courses';
import { goOffline, goOnline } from '../browser/support/fixtures';
import { asked, LONG, newStudent, refuseWrites } from './support/content';
import { tour } from './support/tour';
import { TYPED } from './support/tutor';

tour('courses and notes', async ({ server, open }) => {
  const account = await newStudent(server);
  const { page, see, press, type } = await open({ account });
  await press('Courses');
  await see('Courses', 'empty', 'No courses yet');
  await press('New course');
  await type('Course name', 'Geometry');
  await see('Courses', 'create dialog', 'Course name');
  await press('Create', 'Geometry');
  await see('Course', 'empty', '0 questions');

  await goOffline(page);
  await press('Add note');
  await see('Note', 'empty', 'New note');
  await type('Note', LONG.note);
  await press('Save');
  await see('Course', 'offline', 'Pending');
  await refuseWrites(page, 'note.create');
  await goOnline(page);
  await see('Course', 'note failed', 'Not sent');

  const fullNote = 'Give every result with its unit. '.repeat(60).trim();
  const courseId = await addCourse(account, LONG.course, fullNote, fullNote, LONG.note);
  await asked(account, TYPED.exact, { courseId, photo: true });
  await press('Back');
  await see('Courses', 'filled', '1 question · 3 notes');
  await press('Electromagnetism');
  await see('Course', 'filled', 'not fit');
  await press('We solve');
  await see('Note', 'filled', 'Edit note');
  await press('Delete note');
  await see('Note', 'delete dialog', 'Delete this note?');
  await press('Cancel', 'Back', 'Course options');
  await see('Course', 'menu', 'Delete course');
  await press('Export');
  await see('Course', 'export dialog', 'A page to print');
  await press('Cancel', 'Course options', 'Delete course');
  await see('Course', 'delete dialog', 'No course');
  await account.write({ type: 'course.delete', args: { id: courseId } });
  await see('Course', 'deleted', 'This course was deleted');
});
