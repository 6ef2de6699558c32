import { afterEach, expect, test } from '@jest/globals';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { PASSWORD, signUpAt } from '../../test/support/user';
import { App } from '../src/App';
import { createTestPlatform } from './platform';

configure({ asyncUtilTimeout: 30_000 });

const platform = createTestPlatform();
const user = userEvent.setup();
const press = async (name: string | RegExp, role = 'button') =>
  user.press(await screen.findByRole(role, { name, disabled: false }));

afterEach(() => act(() => platform.setOnline(false)));

test('a student signs in, saves a photo, asks for an explanation and reads it', async () => {
  const account = await signUpAt(platform.defaultServerUrl);
  await render(<App platform={platform} />);
  // The app draws once the phone has reported its safe area.
  await fireEvent(screen.root!, 'insetsChange', {
    nativeEvent: { insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });

  await user.paste(await screen.findByLabelText('E-mail'), account.email);
  await user.paste(screen.getByLabelText('Password'), PASSWORD);
  await press('Sign in');

  await press('Add question');
  await press('Photos');
  await user.paste(await screen.findByLabelText('Typed text (optional)'), 'Part (b) only');

  platform.storage.full = true;
  await press('Save');
  await screen.findByText(/Free some space/);
  expect(screen.queryByText('Saved')).toBeNull();
  platform.storage.full = false;
  await press('Save');

  await press('Explain, 10 of 10 left');
  await screen.findByText(/Look for factors/);
  await screen.findByText(/9 of 10 left/);
  expect(screen.queryByText(/two solutions/)).toBeNull();

  await press('Full steps', 'tab');
  await press('Show all');
  await screen.findByText(/two solutions/);
  await screen.findByRole('img', { name: /square root/ });

  const { questions } = await account.fetchAll();
  expect([...questions.values()]).toMatchObject([
    { status: 'explained', typedText: 'Part (b) only', imagePath: expect.stringMatching(/\.jpg$/) },
  ]);
});
