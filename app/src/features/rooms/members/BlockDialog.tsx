import type { Block } from '@sqo/domain/rooms';
import type { ReactElement } from 'react';
import { useAccount } from '../../../session/contexts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';

interface BlockDialogProps {
  person: Block;
  onClose: () => void;
}

export function BlockDialog({ person, onClose }: BlockDialogProps): ReactElement {
  const { write } = useAccount();
  return (
    <ConfirmDialog
      danger
      title={`Block ${person.name}?`}
      message="You will not see their messages in any room. They are not told, and can still read yours. Unblock them under Members."
      confirmLabel="Block"
      onConfirm={() => write({ type: 'person.block', args: person })}
      onClose={onClose}
    />
  );
}
