import { deviceEndpoints, type Device } from '@sqo/domain/devices';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountState } from '../../session/contexts';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Rows } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { toast } from '../../ui/Toast';
import { DeviceCard } from './DeviceCard';
import { PinSection } from './PinSection';
import { RenameDialog } from './RenameDialog';
import { useDeviceAction } from './useDeviceAction';

export function DeviceScreen({ route, navigation }: ScreenProps<'Device'>): ReactElement {
  const device = useAccountState((state) => state.tables.devices.get(route.params.id));
  return (
    <Screen title="Calculator settings">
      {device ? (
        <Settings
          device={device}
          onUnlinked={() => navigation.isFocused() && navigation.goBack()}
        />
      ) : (
        <EmptyState
          drawing="calculator"
          title="No longer linked"
          message="Its questions are still here. To use it again, link it with the code on its screen."
        />
      )}
    </Screen>
  );
}

function Settings({
  device,
  onUnlinked,
}: {
  device: Device;
  onUnlinked: () => void;
}): ReactElement {
  const { call, disabled } = useDeviceAction();
  const [open, setOpen] = useState<'rename' | 'unlink'>();
  const close = (): void => setOpen(undefined);

  async function unlink(): Promise<void> {
    await call(deviceEndpoints.unlink, { params: { id: device.id } });
    toast('Calculator unlinked');
    onUnlinked();
  }

  return (
    <>
      <DeviceCard device={device} />
      <PinSection device={device} />
      <Section title="This calculator">
        <Rows>
          <ListRow
            title="Rename"
            icon={Pencil}
            kind="button"
            disabled={disabled}
            onPress={() => setOpen('rename')}
          />
          <ListRow
            title="Unlink"
            icon={Unlink}
            kind="button"
            danger
            disabled={disabled}
            onPress={() => setOpen('unlink')}
          />
        </Rows>
      </Section>
      {open === 'rename' && <RenameDialog device={device} onClose={close} />}
      {open === 'unlink' && (
        <ConfirmDialog
          danger
          title="Unlink from your account?"
          message="The calculator loses its access and its PIN. Your questions stay, but any that it has not sent yet are lost."
          confirmLabel="Unlink"
          disabled={disabled}
          onConfirm={unlink}
          onClose={close}
        />
      )}
    </>
  );
}
