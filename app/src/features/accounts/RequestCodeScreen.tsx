import { accountEndpoints } from '@sqo/domain/accounts';
import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MailRequestForm } from './MailRequestForm';
import type { AccountScreenProps } from './routes';

export function RequestCodeScreen({
  navigation,
  route,
}: AccountScreenProps<'RequestCode'>): ReactElement {
  return (
    <Screen title="Sign in with a code">
      <Text color="muted">We e-mail you a code to type in place of your password.</Text>
      <MailRequestForm
        endpoint={accountEndpoints.requestCode}
        email={route.params.email}
        submitLabel="Send code"
        onSent={(email) => navigation.navigate('EnterCode', { email })}
      />
    </Screen>
  );
}
