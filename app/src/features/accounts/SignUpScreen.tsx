import { accountEndpoints } from '@sqo/domain/accounts';
import type { ReactElement } from 'react';
import { useClient } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { leadsTo, useSchemaForm } from '../../ui/useSchemaForm';
import { emailInput, newPasswordInput } from './inputs';
import type { AccountScreenProps } from './routes';

const { signUp } = accountEndpoints;

export function SignUpScreen({ navigation, route }: AccountScreenProps<'SignUp'>): ReactElement {
  const client = useClient();
  const form = useSchemaForm(signUp.body, { ...route.params, password: '' }, async (body) => {
    const reply = await client.publicApi().call(signUp, { body });
    if ('token' in reply) await client.enter(reply);
    else navigation.navigate('EnterCode', { email: body.email, newPassword: body.password });
  });
  return (
    <Screen title="Sign up">
      <Text color="muted">
        An account keeps your questions, courses and notes together, on any phone.
      </Text>
      <FormField
        {...emailInput}
        control={form.control}
        name="email"
        {...leadsTo(form, 'password')}
      />
      <FormField
        {...newPasswordInput}
        control={form.control}
        name="password"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Button label="Create account" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
