import type { Readings } from '@sqo/domain/devices';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';

interface Gauge {
  label: string;
  value: string;
  icon: Glyph;
  poor?: boolean;
}

function battery(percent: number): Gauge {
  const value = `${percent}%`;
  if (percent <= 20) return { label: 'Battery low', value, icon: BatteryLow, poor: true };
  return { label: 'Battery', value, icon: percent < 75 ? BatteryMedium : BatteryFull };
}

function wifi(rssi: number): Gauge {
  const value = rssi < -75 ? 'Weak' : rssi < -60 ? 'Fair' : 'Strong';
  return { label: `Wi-Fi ${rssi} dBm`, value, icon: Wifi, poor: value === 'Weak' };
}

function temperature(degrees: number): Gauge {
  return { label: 'Temperature', value: `${Number(degrees.toFixed(1))} °C`, icon: Thermometer };
}

interface GaugesProps {
  readings: Readings;
  /** They are the last ones known, and no longer current. */
  stale: boolean;
}

export function Gauges({ readings, stale }: GaugesProps): ReactElement {
  const large = useLargeText();
  const { batteryPct, wifiRssi, temperatureC } = readings;
  const gauges = [battery(batteryPct), wifi(wifiRssi), temperature(temperatureC)];
  return (
    <Row stacks wrap align="flex-start" gap="sm">
      {gauges.map(({ label, value, icon, poor }) => (
        <Stack key={label} gap="none" grow style={styles.gauge}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Row gap="xs">
            {!large && <Icon icon={icon} color={stale ? 'muted' : poor ? 'warning' : 'accent'} />}
            <Text strong color={stale ? 'muted' : 'ink'}>
              {value}
            </Text>
          </Row>
        </Stack>
      ))}
    </Row>
  );
}

// Wide enough that the columns of several cards line up.
const styles = StyleSheet.create({ gauge: { minWidth: 88 } });
