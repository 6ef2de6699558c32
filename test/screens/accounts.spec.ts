import { expect, goOffline, goOnline } from '../browser/support/fixtures';
import { LONG, newStudent } from './support/content';
import { tour } from './support/tour';

tour('signing in', async ({ server, open }) => {
  await newStudent(server);
  const { page, see, press, type } = await open({ account: null });
  await see('SignIn', 'empty', 'Forgot password?');
  await type('E-mail', LONG.email);
  await type('Password', 'not the password');
  await goOffline(page);
  await press('Sign in');
  await see('SignIn', 'offline', "Can't sign in, retry");
  await press('Server', 'Connect');
  await see('Server', 'failed', 'No server answers');
  await goOnline(page);

  await press('Back', 'Sign up', 'Create account');
  await see('SignUp', 'invalid', page.getByRole('alert'));

  await press('Back', 'E-mail me a code');
  await see('RequestCode', 'filled', 'Send code');
  await press('Send code');
  await expect.poll(() => server.mailbox.mails().length).toBe(1);
  await type('Code', /\d{6,}/.exec(server.mailbox.mails()[0]!.text)![0]);
  await press('Sign in');
  await see('EnterCode', 'new password', 'The code is right');

  await press('Back', 'Back', 'Forgot password');
  await see('ResetPassword', 'filled', 'Send reset link');
  await press('Send reset link');
  await see('ResetPassword', 'sent', 'Check your e-mail');
});
