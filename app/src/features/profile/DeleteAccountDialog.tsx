import { accountEndpoints } from '@sqo/domain/accounts';
import type { ReactElement } from 'react';
import { useAccountState, useClient } from '../../session/contexts';
import { counted } from '../../ui/counted';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { toast } from '../../ui/Toast';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { passwordInput } from '../accounts/inputs';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const client = useClient();
  const { questions, courses, notes } = useAccountState((state) => state.tables);
  const form = useSchemaForm(
    accountEndpoints.deleteAccount.body,
    { password: '' },
    async ({ password }) => {
      await client.deleteAccount(password);
      toast('Your account was deleted');
    },
  );
  const message = [
    `This deletes ${counted(questions.size, 'question')}, ${counted(courses.size, 'course')}`,
    `and ${counted(notes.size, 'note')}, with all your photos, answers, cards and messages.`,
    'Any calculator is unlinked. It cannot be undone.',
  ].join(' ');
  return (
    <FormDialog
      danger
      title="Delete your account?"
      message={message}
      form={form}
      submitLabel="Delete account"
      onClose={onClose}
    >
      <FormField {...passwordInput} control={form.control} name="password" />
    </FormDialog>
  );
}
