import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { useUser } from '../../session/useUser';
import { Avatar } from '../../ui/Avatar';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Rows';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { TabScreen } from '../../ui/TabScreen';
import { Text } from '../../ui/Text';
import { shortAddress } from '../accounts/serverAddress';
import { ExportDialog } from '../export/ExportDialog';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { SyncLine } from '../outbox/SyncLine';
import { AllowancePanel } from './AllowancePanel';
import { DefaultStyleSection } from './DefaultStyleSection';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { NameDialog } from './NameDialog';
import { SignOutDialog } from './SignOutDialog';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { email, api } = useAccount();
  const user = useUser();
  const online = useAccountState((state) => state.online);
  const unsent = useAccountState((state) => state.outbox.length);
  const [dialog, setDialog] = useState<'name' | 'export' | 'signOut' | 'delete'>();
  const close = (): void => setDialog(undefined);
  const name = user?.displayName;

  return (
    <TabScreen
      title="Profile"
      toolbar={<SyncLine />}
      actions={
        <IconButton icon={Pencil} label="Edit display name" onPress={() => setDialog('name')} />
      }
    >
      <Row gap="md" stacks>
        <Avatar of={name ?? email} />
        <Stack gap="none" grow>
          <Text strong>{name ?? email}</Text>
          <Text variant="detail" color="muted">
            {name ? email : 'No display name yet'}
          </Text>
        </Stack>
      </Row>
      <OutboxBanner />
      <AllowancePanel />
      {user && <DefaultStyleSection style={user.defaultStyle} />}
      <Rows>
        <ListRow
          icon={WholeWord}
          title="Suggestion words"
          onPress={() => navigation.navigate('Words')}
        />
        <ListRow
          icon={Ticket}
          title="Coupons & cards"
          onPress={() => navigation.navigate('Cards')}
        />
        <ListRow
          icon={CloudUpload}
          title="Unsent changes"
          value={unsent > 0 ? String(unsent) : 'None'}
          onPress={() => navigation.navigate('Outbox')}
        />
      </Rows>
      <Section title="Account" note={`Signed in to ${shortAddress(api.serverUrl)}`}>
        <Rows>
          <ListRow
            icon={Download}
            title="Export all your data"
            kind="button"
            disabled={!online && 'Offline'}
            onPress={() => setDialog('export')}
          />
          <ListRow
            icon={LogOut}
            title="Sign out"
            kind="button"
            onPress={() => setDialog('signOut')}
          />
          <ListRow
            icon={Trash}
            title="Delete account"
            kind="button"
            danger
            disabled={!online && 'Offline'}
            onPress={() => setDialog('delete')}
          />
        </Rows>
      </Section>
      {dialog === 'name' && <NameDialog onClose={close} />}
      {dialog === 'export' && <ExportDialog onClose={close} />}
      {dialog === 'signOut' && <SignOutDialog onClose={close} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={close} />}
    </TabScreen>
  );
}
