import { goOffline, goOnline } from '../browser/support/fixtures';
import { PASSWORD } from '../support/user';
import { newStudent } from './support/content';
import { tour } from './support/tour';

tour('a start that goes badly', async ({ server, open }) => {
  const account = await newStudent(server);
  const { page, see, press, type } = await open({ account: null });
  await page.route('**/sync', () => {});
  await type('E-mail', account.email);
  await type('Password', PASSWORD);
  await press('Sign in');
  await see('Questions', 'loading', 'Loading your questions');
  await goOffline(page);
  await see('Questions', 'never synced', 'Not synced yet');
  await press('Messages');
  await see('Messages', 'never synced', 'Not synced yet');
  await press('Profile');
  await see('Profile', 'never synced', 'once this phone has synced');

  await server.db.deleteFrom('sessions').execute();
  await page.unrouteAll();
  await goOnline(page);
  await see('SignIn', 'session ended', 'Your session has ended');

  await type('Password', PASSWORD);
  await page.evaluate('delete phone.platform.scanner');
  await press('Sign in', 'Add question');
  await see('Questions', 'next screen crashed', 'Something went wrong');
  await press('Try again', 'Courses');

  await page.addInitScript('indexedDB.open = () => { throw new Error("No storage") }');
  await page.reload();
  await see('Study Question Organizer', 'no storage', "Can't open your questions");
});
