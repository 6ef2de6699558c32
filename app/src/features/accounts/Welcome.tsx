import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useRoomForPicture } from '../../ui/Drawing';
import { Grid } from '../../ui/Grid';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../ui/textScale';
import { space, themes } from '../../ui/theme';

/** The app's icon and name, above the sign-in form. */
export function Welcome(): ReactElement {
  const { accent, onAccent } = themes.light.colors;
  const { width } = useWindowDimensions();
  const pictured = useRoomForPicture();
  return (
    <MaxTextScale value={BAR_TEXT_SCALE}>
      <Stack gap="sm" style={styles.welcome}>
        <View style={styles.paper}>
          <Grid width={width} height={200} fade="downwards" />
        </View>
        {pictured && (
          <View aria-hidden style={styles.icon}>
            <Svg width={56} height={56} viewBox="18 18 72 72">
              <Rect x={18} y={18} width={72} height={72} rx={16} fill={accent} />
              <Path
                d="M42.5 43.5C42.5 37.2 47.4 33 54 33s11.5 4 11.5 10c0 8.6-11.5 8.6-11.5 16.5"
                fill="none"
                stroke={onAccent}
                strokeWidth={7}
                strokeLinecap="round"
              />
              <Rect
                x={49.5}
                y={67.5}
                width={9}
                height={9}
                rx={1}
                fill={themes.dark.colors.accent}
              />
            </Svg>
          </View>
        )}
        <Text role="heading" variant="title">
          Study Question Organizer
        </Text>
        <Text color="muted">Snap a question. Start with a hint.</Text>
      </Stack>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'flex-end', marginVertical: space.sm },
  paper: { position: 'absolute', top: -space.edge, left: -space.edge, right: -space.edge },
  icon: { marginBottom: space.sm },
});
