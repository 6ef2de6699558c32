import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountState } from '../../../session/contexts';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../../ui/textScale';
import { space, useTheme } from '../../../ui/theme';

/** Lies over the messages, so that a connection that comes and goes moves none of them. */
export function Reconnecting(): ReactElement {
  const { colors } = useTheme();
  const connected = useAccountState((state) => state.live && state.online);
  return (
    <View role="status" aria-live="polite" style={styles.over}>
      {!connected && (
        <Row justify="center" style={[styles.band, { backgroundColor: colors.warningWash }]}>
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <Icon icon={CloudOff} size={14} color="warning" />
            <Text variant="caption" color="warning" strong>
              Reconnecting…
            </Text>
          </MaxTextScale>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  band: { padding: space.xs },
});
