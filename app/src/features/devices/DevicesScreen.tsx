import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { TabScreen } from '../../ui/TabScreen';
import { OnceFetched } from '../outbox/OnceFetched';
import { SyncLine } from '../outbox/SyncLine';
import { DeviceCard } from './DeviceCard';
import { useDeviceAction } from './useDeviceAction';

export function DevicesScreen(): ReactElement {
  const navigation = useNavigation();
  const { disabled } = useDeviceAction();
  const table = useAccountState((state) => state.tables.devices);
  const devices = [...table.values()].sort((a, b) => a.claimedAt - b.claimedAt);
  return (
    <TabScreen
      title="Devices"
      toolbar={<SyncLine />}
      footer={
        <Button
          label="Link calculator"
          icon={Link}
          variant={devices.length ? 'secondary' : 'primary'}
          disabled={disabled}
          onPress={() => navigation.navigate('LinkCalculator')}
        />
      }
    >
      {devices.map((device) => (
        <DeviceCard
          key={device.id}
          device={device}
          onPress={() => navigation.navigate('Device', { id: device.id })}
        />
      ))}
      {devices.length === 0 && (
        <OnceFetched what="calculators">
          <EmptyState
            drawing="calculator"
            title="No calculator linked"
            message="The companion calculator is optional and sold separately. If you have one, link it to share your questions, answers and rooms."
          />
        </OnceFetched>
      )}
    </TabScreen>
  );
}
