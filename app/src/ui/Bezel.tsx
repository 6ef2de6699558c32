import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Loading } from './Loading';
import { BAR_TEXT_SCALE, MaxTextScale } from './textScale';
import { radius, space, useTheme } from './theme';

interface BezelProps {
  /** Undefined while the server draws it. */
  uri: string | undefined;
  /** What a screen reader says. */
  label: string;
}

/** A picture as it stands on the calculator's screen. */
export function Bezel({ uri, label }: BezelProps): ReactElement {
  const { colors, dark } = useTheme();
  return (
    <View style={[styles.bezel, { backgroundColor: dark ? colors.line : colors.ink }]}>
      <View style={[styles.screen, { backgroundColor: colors.ground }]}>
        {uri ? (
          <Image
            source={{ uri }}
            accessible
            aria-label={label}
            accessibilityIgnoresInvertColors
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <MaxTextScale value={BAR_TEXT_SCALE}>
            <Loading label="Drawing…" />
          </MaxTextScale>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CALCULATOR_SCREEN.width + 2 * space.md,
    padding: space.md,
    borderRadius: radius.panel,
  },
  screen: {
    aspectRatio: CALCULATOR_SCREEN.width / CALCULATOR_SCREEN.height,
    overflow: 'hidden',
    borderRadius: radius.cell,
  },
});
