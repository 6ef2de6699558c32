import type { ReactElement } from 'react';
import type { DialogProps } from './Dialog';
import { FormDialog } from './FormDialog';
import { useAction } from './useAction';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  danger?: boolean;
  /** A string is the reason, such as "Offline". */
  disabled?: boolean | string;
}

/** Asks first. It closes once `onConfirm` has succeeded, and shows why if it fails. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialog
}: ConfirmDialogProps): ReactElement {
  const { run, busy, error } = useAction(async () => {
    await onConfirm();
    dialog.onClose();
  });
  return <FormDialog {...dialog} form={{ submit: run, busy, error }} submitLabel={confirmLabel} />;
}
