import type { ReactElement } from 'react';
import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorText } from './ErrorText';
import type { Submission } from './useSchemaForm';

interface FormDialogProps extends DialogProps {
  form: Submission;
  submitLabel: string;
  danger?: boolean;
  /** A string is the reason, such as "Offline". */
  disabled?: boolean | string;
}

/** A dialog with one main action and Cancel. The form's `save` closes it. */
export function FormDialog({
  form,
  submitLabel,
  danger,
  disabled,
  children,
  ...dialog
}: FormDialogProps): ReactElement {
  return (
    <Dialog
      {...dialog}
      actions={
        <>
          <Button
            label={submitLabel}
            variant={danger ? 'danger' : 'primary'}
            busy={form.busy}
            disabled={disabled}
            onPress={form.submit}
          />
          <Button label="Cancel" variant="quiet" onPress={dialog.onClose} />
        </>
      }
    >
      {children}
      <ErrorText message={form.error} />
    </Dialog>
  );
}
