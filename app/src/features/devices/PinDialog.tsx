import { currentPassword } from '@sqo/domain/accounts';
import { deviceEndpoints, pin, PIN_RULE, type Device } from '@sqo/domain/devices';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '../../ui/Button';
import type { FieldProps } from '../../ui/Field';
import { FormDialog } from '../../ui/FormDialog';
import { FormField } from '../../ui/FormField';
import { leadsTo, useSchemaForm } from '../../ui/useSchemaForm';
import { passwordInput } from '../accounts/inputs';
import type { OldPin } from './PinStatus';
import { useDeviceAction } from './useDeviceAction';

export type PinAction = 'Set PIN' | 'Change PIN' | 'Remove PIN';

const pinInput = {
  secret: true,
  inputMode: 'numeric',
  autoComplete: 'off',
} satisfies Partial<FieldProps>;

const notAsked = z.string().transform(() => undefined);
const BLANK = { currentPin: '', password: '', newPin: '' };

interface PinDialogProps {
  device: Device;
  action: PinAction;
  onSaved: (oldPin: OldPin) => void;
  onClose: () => void;
}

export function PinDialog({ device, action, onSaved, onClose }: PinDialogProps): ReactElement {
  const { call, disabled } = useDeviceAction();
  const [forgotten, setForgotten] = useState(false);
  const asksCurrent = device.pinState !== 'none' && !forgotten;
  const asksNew = action !== 'Remove PIN';
  const schema = z.object({
    currentPin: asksCurrent ? pin : notAsked,
    password: forgotten ? currentPassword : notAsked,
    newPin: asksNew ? pin : notAsked,
  });
  const form = useSchemaForm(schema, BLANK, async ({ newPin = null, ...proof }) => {
    const input = { params: { id: device.id }, body: { ...proof, newPin } };
    const { pinNumber } = await call(deviceEndpoints.changePin, input);
    onSaved({ digits: proof.currentPin, pinNumber });
    onClose();
  });
  const proofInput = {
    control: form.control,
    autoFocus: true,
    ...(asksNew ? leadsTo(form, 'newPin') : { onSubmitEditing: form.submit }),
  };

  return (
    <FormDialog
      title={action}
      form={form}
      submitLabel={action}
      disabled={disabled}
      onClose={onClose}
    >
      {asksCurrent && (
        <FormField
          {...pinInput}
          {...proofInput}
          name="currentPin"
          label="Current PIN"
          hint={
            device.pinState === 'pendingSet'
              ? 'The one that you set last.'
              : 'The one that works on the calculator now.'
          }
        />
      )}
      {forgotten && (
        <FormField {...passwordInput} {...proofInput} name="password" label="Account password" />
      )}
      {asksNew && (
        <FormField
          {...pinInput}
          control={form.control}
          name="newPin"
          label="New PIN"
          hint={PIN_RULE}
          autoFocus={device.pinState === 'none'}
          onSubmitEditing={form.submit}
        />
      )}
      {asksCurrent && (
        <Button label="Forgot the PIN?" variant="quiet" onPress={() => setForgotten(true)} />
      )}
    </FormDialog>
  );
}
