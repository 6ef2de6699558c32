import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Glyph } from './Icon';
import { radius, useTheme } from './theme';

interface ThumbnailProps {
  uri: string | undefined;
  /** Shown while there is no picture. */
  icon: Glyph | undefined;
}

/** The small picture at the start of a row. */
export function Thumbnail({ uri, icon: Placeholder }: ThumbnailProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        Placeholder && <Placeholder size={24} strokeWidth={1.75} color={colors.accent} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.control,
  },
});
