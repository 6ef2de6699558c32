import { accountEndpoints } from '@sqo/domain/accounts';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useClient } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { leadsTo, useSchemaForm } from '../../ui/useSchemaForm';
import { emailInput, passwordInput } from './inputs';
import type { AccountScreenProps } from './routes';
import { shortAddress } from './serverAddress';
import { ServerForm } from './ServerForm';
import { rethrowSignInFailure } from './signInFailure';
import { Welcome } from './Welcome';

const { signIn } = accountEndpoints;

export function SignInScreen({ navigation }: AccountScreenProps<'SignIn'>): ReactElement {
  const client = useClient();
  const { serverUrl, expiredEmail } = useStore(client.store);
  const form = useSchemaForm(
    signIn.body,
    { email: expiredEmail ?? '', password: '' },
    async (body) => {
      const session = await client.publicApi().call(signIn, { body }).catch(rethrowSignInFailure);
      await client.enter(session);
    },
  );

  function open(screen: 'SignUp' | 'RequestCode' | 'ResetPassword'): void {
    navigation.navigate(screen, { email: form.getValues('email') });
  }

  if (!serverUrl) {
    return (
      <Page>
        <Welcome />
        <ServerForm />
        <Stack grow />
      </Page>
    );
  }
  return (
    <Page>
      <Welcome />
      {expiredEmail ? (
        <Banner
          title="Your session has ended"
          message="Sign in again to go on. Your work on this phone is kept."
        />
      ) : null}
      <FormField
        {...emailInput}
        control={form.control}
        name="email"
        {...leadsTo(form, 'password')}
      />
      <FormField
        {...passwordInput}
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Stack gap="sm" grow>
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        <Row justify="space-evenly" gap="xs" wrap stacks>
          <Button label="E-mail me a code" variant="quiet" onPress={() => open('RequestCode')} />
          <Button label="Forgot password?" variant="quiet" onPress={() => open('ResetPassword')} />
        </Row>
      </Stack>
      <Stack gap="sm">
        <Text variant="detail" color="muted" center>
          New here?
        </Text>
        <Button label="Sign up" variant="secondary" onPress={() => open('SignUp')} />
        <Button
          label="Server"
          detail={shortAddress(serverUrl)}
          variant="quiet"
          icon={Server}
          onPress={() => navigation.navigate('Server')}
        />
      </Stack>
    </Page>
  );
}
