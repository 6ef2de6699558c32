import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTextScale } from './textScale';
import { useTheme } from './theme';

/** A number of unread or due things. Nothing at zero. */
export function Count({ value }: { value: number }): ReactElement | null {
  const { colors } = useTheme();
  const size = 20 * useTextScale('caption');
  if (value <= 0) return null;
  return (
    <View
      style={[
        styles.count,
        { backgroundColor: colors.accent, minWidth: size, minHeight: size, borderRadius: size },
      ]}
    >
      <Text variant="caption" color="onAccent" strong center>
        {value > 99 ? '99+' : value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { justifyContent: 'center', paddingHorizontal: 6 },
});
