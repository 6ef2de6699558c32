import { accountEndpoints, RESET_LINK_MINUTES } from '@sqo/domain/accounts';
import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { MailRequestForm } from './MailRequestForm';
import type { AccountScreenProps } from './routes';

export function ResetPasswordScreen({
  navigation,
  route,
}: AccountScreenProps<'ResetPassword'>): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  return (
    <Screen title="Reset password">
      {sentTo ? (
        <EmptyState
          drawing="tick"
          title="Check your e-mail"
          message={`If ${sentTo} has an account, a link is on its way. It works for ${RESET_LINK_MINUTES} minutes.`}
        >
          <Button label="Back to sign in" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <>
          <Text color="muted">We e-mail you a link to choose a new password.</Text>
          <MailRequestForm
            endpoint={accountEndpoints.requestReset}
            email={route.params.email}
            submitLabel="Send reset link"
            onSent={setSentTo}
          />
        </>
      )}
    </Screen>
  );
}
