import { ROOM_MEMBERS, roomEndpoints } from '@sqo/domain/rooms';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { leaveRoom } from '../../../data/chatActions';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccount, useAccountState } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { counted } from '../../../ui/counted';
import { Rows } from '../../../ui/Rows';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { MissingRecord } from '../../outbox/MissingRecord';
import { CodePanel } from '../CodePanel';
import { BlockedPeople } from './BlockedPeople';
import { MemberRow } from './MemberRow';

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactElement {
  const { id: roomId } = route.params;
  const account = useAccount();
  const room = useAccountState((state) => state.tables.rooms.get(roomId));
  const channel = useAccountState((state) => state.tables.channels.get(roomId));
  const offline = useAccountState((state) => !state.online && 'Offline');
  const unsent = useAccountState(
    (state) => state.outbox.filter((entry) => entry.lane === roomId).length,
  );
  const [open, setOpen] = useState<'code' | 'leave'>();
  const dialog = { disabled: offline, onClose: (): void => setOpen(undefined) };
  if (!room || !channel) return <MissingRecord kind="Room" />;

  const [owner, heir] = channel.members;
  const isOwner = owner?.id === account.userId;
  const onLeaving = [
    heir
      ? 'You lose access to its messages and photos. Those that you sent stay.'
      : 'You are its last member, so it will be deleted with all its messages and photos.',
    isOwner && heir && `${heir.name} becomes the owner.`,
    unsent > 0 && `Your ${counted(unsent, 'unsent message')} will be discarded.`,
  ];
  return (
    <Screen title="Members" subtitle={room.name}>
      <CodePanel room={room} code={channel.code}>
        {isOwner && (
          <Button
            label="Change code"
            variant="quiet"
            icon={RefreshCw}
            disabled={offline}
            onPress={() => setOpen('code')}
          />
        )}
      </CodePanel>
      <Section title={`${channel.members.length} of ${ROOM_MEMBERS} members`}>
        <Rows>
          {channel.members.map((member) => (
            <MemberRow key={member.id} member={member} channel={channel} />
          ))}
        </Rows>
      </Section>
      <BlockedPeople />
      <Button
        label="Leave room"
        variant="danger"
        icon={LogOut}
        disabled={offline}
        onPress={() => setOpen('leave')}
      />
      {open === 'code' && (
        <ConfirmDialog
          {...dialog}
          title="Change the code?"
          message="The old code stops working. Everyone who is in the room stays."
          confirmLabel="Change code"
          onConfirm={async () => {
            await account.api.call(roomEndpoints.changeCode, { params: { roomId } });
            await account.chat.catchUp();
          }}
        />
      )}
      {open === 'leave' && (
        <ConfirmDialog
          {...dialog}
          danger
          title={`Leave “${room.name}”?`}
          message={onLeaving.filter(Boolean).join(' ')}
          confirmLabel="Leave"
          onConfirm={async () => {
            await leaveRoom(account, roomId);
            navigation.popTo('Home', { screen: 'Messages' });
          }}
        />
      )}
    </Screen>
  );
}
