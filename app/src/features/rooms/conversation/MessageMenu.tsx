import { REPORT_REASONS, reportReason, type Message } from '@sqo/domain/messages';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deleteMessage } from '../../../data/chatActions';
import { senderName } from '../../../data/chatViews';
import { useAccount, useAccountState, usePlatform } from '../../../session/contexts';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { ListRow } from '../../../ui/ListRow';
import { MenuSheet } from '../../../ui/MenuSheet';
import { Rows } from '../../../ui/Rows';
import { toast } from '../../../ui/Toast';
import { BlockDialog } from '../members/BlockDialog';

/** A message that was tapped, and how far the user has got with it. */
export interface Choice {
  message: Message;
  step: 'menu' | 'delete' | 'report' | 'block';
}

interface MessageMenuProps extends Choice {
  onChange: (choice: Choice | undefined) => void;
}

export function MessageMenu({ message, step, onChange }: MessageMenuProps): ReactElement {
  const account = useAccount();
  const { sharing } = usePlatform();
  const name = useAccountState((state) => senderName(state.tables, message));
  const { text, senderId } = message;
  const own = senderId === account.userId;
  const close = (): void => onChange(undefined);
  const to = (next: Choice['step']) => (): void => onChange({ message, step: next });

  if (step === 'block') return <BlockDialog person={{ id: senderId, name }} onClose={close} />;
  if (step === 'report') return <ReportDialog message={message} onClose={close} />;
  if (step === 'delete') {
    return (
      <ConfirmDialog
        danger
        title="Delete this message?"
        message={`It will be deleted for everyone in the room${message.imagePath ? ', with its photo' : ''}.`}
        confirmLabel="Delete"
        onConfirm={() => deleteMessage(account, message)}
        onClose={close}
      />
    );
  }
  return (
    <MenuSheet
      title={own ? 'Your message' : `Message from ${name}`}
      onClose={close}
      items={[
        text !== null && {
          label: 'Copy or share text',
          icon: Share,
          onPress: () => void sharing.shareText(text),
        },
        own && { label: 'Delete message', icon: Trash, danger: true, onPress: to('delete') },
        !own && { label: 'Report message', icon: Flag, onPress: to('report') },
        !own && { label: `Block ${name}`, icon: Ban, danger: true, onPress: to('block') },
      ]}
    />
  );
}

function ReportDialog({
  message,
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const { write } = useAccount();
  const { id, roomId } = message;
  const [reason, setReason] = useState<keyof typeof REPORT_REASONS>('other');
  return (
    <ConfirmDialog
      title="Report this message"
      message="It goes to whoever runs your server. The sender is not told. If you feel unsafe, also tell an adult you trust."
      confirmLabel="Report"
      onConfirm={async () => {
        await write({ type: 'message.report', args: { id, roomId, reason } });
        toast('Reported');
      }}
      onClose={onClose}
    >
      <Rows>
        {reportReason.options.map((option) => (
          <ListRow
            key={option}
            kind="radio"
            title={REPORT_REASONS[option]}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </Rows>
    </ConfirmDialog>
  );
}
