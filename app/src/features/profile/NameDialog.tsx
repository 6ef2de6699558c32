import { displayName } from '@sqo/domain/accounts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useAccount } from '../../session/contexts';
import { useUser } from '../../session/useUser';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { useSchemaForm } from '../../ui/useSchemaForm';

const schema = z.object({ displayName });

export function NameDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { write } = useAccount();
  const user = useUser();
  const form = useSchemaForm(schema, { displayName: user?.displayName ?? '' }, async (args) => {
    await write({ type: 'profile.edit', args });
    onClose();
  });
  return (
    <FormDialog
      title="Your name"
      message="People in your rooms see this name, never your e-mail address."
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="displayName"
        label="Display name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
