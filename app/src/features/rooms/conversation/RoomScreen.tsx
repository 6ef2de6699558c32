import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { useAccount, useAccountState } from '../../../session/contexts';
import { counted } from '../../../ui/counted';
import { IconButton } from '../../../ui/IconButton';
import { Loading } from '../../../ui/Loading';
import { Screen } from '../../../ui/Screen';
import { MissingRecord } from '../../outbox/MissingRecord';
import { Composer } from '../sending/Composer';
import { MessageList } from './MessageList';
import { Reconnecting } from './Reconnecting';

export function RoomScreen({ navigation, route }: ScreenProps<'Room'>): ReactElement {
  const { id } = route.params;
  const room = useAccountState((state) => state.tables.rooms.get(id));
  const channel = useAccountState((state) => state.tables.channels.get(id));
  const { chat } = useAccount();
  useEffect(() => chat.open(id), [chat, id]);
  if (!room) return <MissingRecord kind="Room" />;
  return (
    <Screen
      title={room.name}
      subtitle={channel && counted(channel.members.length, 'member')}
      scroll={false}
      actions={
        <IconButton
          icon={Users}
          label="Members and code"
          disabled={!channel}
          color="ink"
          onPress={() => navigation.navigate('Members', { id })}
        />
      }
      footer={<Composer roomId={id} />}
    >
      {channel ? (
        <MessageList room={room} channel={channel} />
      ) : (
        <Loading label="Fetching the messages…" />
      )}
      <Reconnecting />
    </Screen>
  );
}
