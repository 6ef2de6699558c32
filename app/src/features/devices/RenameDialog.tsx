import { DEVICE_NAME_LENGTH, deviceEndpoints, type Device } from '@sqo/domain/devices';
import type { ReactElement } from 'react';
import { FormDialog } from '../../ui/FormDialog';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { SuggestingFormField } from '../words/SuggestingFormField';
import { useDeviceAction } from './useDeviceAction';

interface RenameDialogProps {
  device: Device;
  onClose: () => void;
}

export function RenameDialog({ device: { id, name }, onClose }: RenameDialogProps): ReactElement {
  const { call, disabled } = useDeviceAction();
  const form = useSchemaForm(deviceEndpoints.rename.body, { name }, async (body) => {
    await call(deviceEndpoints.rename, { params: { id }, body });
    onClose();
  });
  return (
    <FormDialog title="Rename" form={form} submitLabel="Save" disabled={disabled} onClose={onClose}>
      <SuggestingFormField
        control={form.control}
        name="name"
        label="Name"
        limit={DEVICE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
