import { roomEndpoints, type Channel, type Member } from '@sqo/domain/rooms';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../../session/contexts';
import { Avatar } from '../../../ui/Avatar';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { calendarDate } from '../../../ui/dates';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { MenuSheet } from '../../../ui/MenuSheet';
import { useLargeText } from '../../../ui/textScale';
import { BlockDialog } from './BlockDialog';

export function MemberRow({ member, channel }: { member: Member; channel: Channel }): ReactElement {
  const { id, name, joinedAt } = member;
  const { userId, api, chat } = useAccount();
  const large = useLargeText();
  const offline = useAccountState((state) => !state.online && 'Offline');
  const blocked = useAccountState((state) => state.tables.blocks.has(id));
  const [open, setOpen] = useState<'menu' | 'block' | 'remove'>();
  const close = (): void => setOpen(undefined);
  const ownerId = channel.members[0]?.id;
  const canRemove = ownerId === userId;
  const facts = [
    id === userId && 'You',
    id === ownerId && 'Owner',
    blocked && 'Blocked',
    `Joined ${calendarDate(joinedAt)}`,
  ];

  async function remove(): Promise<void> {
    await api.call(roomEndpoints.removeMember, { params: { roomId: channel.id, memberId: id } });
    await chat.catchUp();
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={facts.filter(Boolean).join(' · ')}
        leading={!large && <Avatar of={name} />}
        action={
          id !== userId &&
          (canRemove || !blocked) && (
            <IconButton
              icon={Ellipsis}
              label={`Options for ${name}`}
              color="muted"
              onPress={() => setOpen('menu')}
            />
          )
        }
      />
      {open === 'menu' && (
        <MenuSheet
          title={name}
          onClose={close}
          items={[
            !blocked && { label: 'Block', icon: Ban, onPress: () => setOpen('block') },
            canRemove && {
              label: 'Remove from room',
              icon: UserMinus,
              danger: true,
              disabled: offline,
              onPress: () => setOpen('remove'),
            },
          ]}
        />
      )}
      {open === 'block' && <BlockDialog person={member} onClose={close} />}
      {open === 'remove' && (
        <ConfirmDialog
          danger
          title={`Remove ${name}?`}
          message="They lose access and cannot rejoin. Their messages stay. Change the code too, so that they cannot return with another account."
          confirmLabel="Remove"
          disabled={offline}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
