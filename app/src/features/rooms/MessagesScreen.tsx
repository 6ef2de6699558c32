import { useState, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { TabScreen } from '../../ui/TabScreen';
import { OnceFetched } from '../outbox/OnceFetched';
import { SyncLine } from '../outbox/SyncLine';
import { CreateDialog, JoinDialog } from './EntryDialogs';
import { RoomRow } from './RoomRow';
import { useRooms } from './useRooms';

export function MessagesScreen(): ReactElement {
  const rooms = useRooms();
  const online = useAccountState((state) => state.online);
  const [open, setOpen] = useState<'join' | 'create'>();
  const close = (): void => setOpen(undefined);
  const action = { grow: true, disabled: !online && 'Offline' };
  return (
    <>
      <TabScreen
        title="Messages"
        scroll={rooms.length === 0}
        toolbar={<SyncLine />}
        footer={
          <Row wrap>
            <Button
              {...action}
              label="Create room"
              variant="secondary"
              onPress={() => setOpen('create')}
            />
            <Button {...action} label="Join with code" onPress={() => setOpen('join')} />
          </Row>
        }
      >
        {rooms.length > 0 ? (
          <List
            data={rooms}
            keyExtractor={(room) => room.id}
            renderItem={({ item }) => <RoomRow room={item} />}
          />
        ) : (
          <OnceFetched what="rooms">
            <EmptyState
              drawing="messages"
              title="No rooms yet"
              message="Join your classmates or family with their code, or create a room and share yours."
            />
          </OnceFetched>
        )}
      </TabScreen>
      {open === 'join' && <JoinDialog onClose={close} />}
      {open === 'create' && <CreateDialog onClose={close} />}
    </>
  );
}
