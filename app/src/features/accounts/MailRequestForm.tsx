import type { accountEndpoints } from '@sqo/domain/accounts';
import type { ReactElement } from 'react';
import { useClient } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { emailInput } from './inputs';

interface MailRequestFormProps {
  endpoint: (typeof accountEndpoints)['requestCode' | 'requestReset'];
  email: string;
  submitLabel: string;
  onSent: (email: string) => void;
}

/** Asks the server to mail something to an address. */
export function MailRequestForm({
  endpoint,
  email,
  submitLabel,
  onSent,
}: MailRequestFormProps): ReactElement {
  const client = useClient();
  const form = useSchemaForm(endpoint.body, { email }, async (body) => {
    await client.publicApi().call(endpoint, { body });
    onSent(body.email);
  });
  return (
    <>
      <FormField
        {...emailInput}
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
      <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
    </>
  );
}
