import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MaxTextScale } from './textScale';
import { radius, useTheme } from './theme';

/** A tile that stands for a person or a room by its initial, or for a thing by its icon. */
export function Avatar({ of }: { of: string | Glyph }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.accentWash }]}>
      <MaxTextScale value={1}>
        {typeof of === 'string' ? (
          <Text variant="heading" color="accent">
            {[...of][0]?.toUpperCase()}
          </Text>
        ) : (
          <Icon icon={of} size={24} color="accent" />
        )}
      </MaxTextScale>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
});
