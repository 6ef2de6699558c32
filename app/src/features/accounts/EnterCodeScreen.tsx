import { accountEndpoints, SIGN_IN_CODE } from '@sqo/domain/accounts';
import { Refusal } from '@sqo/domain/refusals';
import { useState, type ReactElement } from 'react';
import { useClient } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/Toast';
import { useAction } from '../../ui/useAction';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { newPasswordInput } from './inputs';
import type { AccountScreenProps } from './routes';
import { rethrowSignInFailure } from './signInFailure';

const { requestCode, signInWithCode } = accountEndpoints;

export function EnterCodeScreen({ route }: AccountScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const client = useClient();
  const [needsPassword, setNeedsPassword] = useState(false);

  const form = useSchemaForm(
    signInWithCode.body,
    { ...route.params, code: '' },
    async (body, { setValue }) => {
      try {
        await client.enter(await client.publicApi().call(signInWithCode, { body }));
      } catch (error) {
        if (!(error instanceof Refusal && error.body.reason === 'password_needed'))
          rethrowSignInFailure(error);
        setValue('newPassword', '');
        setNeedsPassword(true);
      }
    },
  );

  const resend = useAction(async () => {
    await client.publicApi().call(requestCode, { body: { email } });
    form.resetField('code');
    toast('A new code is on its way');
  });

  return (
    <Screen title="Enter the code">
      <Text color="muted">
        If <Text strong>{email}</Text> has an account, a code is on its way. It works for{' '}
        {SIGN_IN_CODE.minutes} minutes.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code"
        code
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      {needsPassword && (
        <>
          <Banner
            tone="good"
            title="The code is right"
            message="Choose a password to confirm this address. Any other phone will be signed out. You do this only once."
          />
          <FormField
            {...newPasswordInput}
            control={form.control}
            name="newPassword"
            label="New password"
            autoFocus
            onSubmitEditing={form.submit}
          />
        </>
      )}
      <ErrorText message={form.error ?? resend.error} />
      <Stack gap="sm">
        <Button label="Sign in" busy={form.busy} onPress={form.submit} />
        <Button label="Send a new code" variant="quiet" busy={resend.busy} onPress={resend.run} />
      </Stack>
    </Screen>
  );
}
