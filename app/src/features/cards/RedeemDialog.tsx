import { cardEndpoints } from '@sqo/domain/cards';
import type { ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { toast } from '../../ui/Toast';
import { useSchemaForm } from '../../ui/useSchemaForm';

export function RedeemDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { api, sync } = useAccount();
  const online = useAccountState((state) => state.online);
  const form = useSchemaForm(cardEndpoints.redeem.body, { code: '' }, async (body) => {
    await api.call(cardEndpoints.redeem, { body });
    sync.soon();
    toast('Card added');
    onClose();
  });
  return (
    <FormDialog
      title="Redeem a code"
      form={form}
      submitLabel="Redeem"
      disabled={!online && 'Offline'}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="code"
        label="Coupon code"
        code
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
