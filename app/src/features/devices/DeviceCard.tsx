import { isOffline, type Device, type PinState } from '@sqo/domain/devices';
import Calculator from 'lucide-react-native/icons/calculator';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useServerTime } from '../../session/useServerTime';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { timeAgo } from '../../ui/dates';
import { Divider } from '../../ui/Divider';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { Gauges } from './Gauges';

interface DeviceCardProps {
  device: Device;
  /** Opens its settings. Left out on the settings page itself, which tells of the PIN in full. */
  onPress?: () => void;
}

export function DeviceCard({ device, onPress }: DeviceCardProps): ReactElement {
  const now = useServerTime();
  const large = useLargeText();
  const offline = isOffline(device, now);
  return (
    <Panel onPress={onPress}>
      <Row gap="md">
        {!large && <Avatar of={Calculator} />}
        <Stack gap="xs" grow>
          <Text variant={large ? 'label' : 'heading'}>{device.name}</Text>
          <Row wrap>
            <Badge label={offline ? 'Offline' : 'Online'} tone={offline ? 'warning' : 'good'} />
            <Text variant="caption" color="muted">
              {`Last seen: ${timeAgo(device.lastSeenAt, now)}`}
            </Text>
          </Row>
        </Stack>
        {onPress && !large && <Icon icon={ChevronRight} size={18} color="outline" />}
      </Row>
      <Divider />
      <Gauges readings={device} stale={offline} />
      {onPress && <PinBadge state={device.pinState} />}
    </Panel>
  );
}

function PinBadge({ state }: { state: PinState }): ReactElement | null {
  if (state === 'none') return null;
  return state === 'active' ? (
    <Badge icon={Lock} label="AI access PIN is on" tone="info" />
  ) : (
    <Badge icon={Lock} label="PIN change waits for a sync" tone="warning" />
  );
}
