import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useAccountState } from '../../../session/contexts';
import { Banner } from '../../../ui/Banner';
import { Loading } from '../../../ui/Loading';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { BAR_TEXT_SCALE, MaxTextScale } from '../../../ui/textScale';
import { radius, space, useTheme } from '../../../ui/theme';
import type { Attachment } from './useAttachment';

const { width, height } = CALCULATOR_SCREEN;
const BEZEL = space.xs;

/** The very copy that calculators will get. */
export function CalculatorPreview({ preview, problem }: Attachment): ReactElement {
  const { colors } = useTheme();
  const online = useAccountState((state) => state.online);
  if (problem) return <Banner tone="danger" message={problem} />;
  if (preview === null || (!preview && !online)) {
    return (
      <Banner
        tone="neutral"
        title={online ? 'No calculator preview' : 'Offline'}
        message="The calculator's copy is made on the server. You can send the photo without seeing it."
      />
    );
  }
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="label">
        On the calculator
      </Text>
      <View style={[styles.bezel, { borderColor: colors.outline }]}>
        <View style={styles.screen}>
          {preview ? (
            <Image
              source={{ uri: preview }}
              accessible
              aria-label="Calculator preview"
              accessibilityIgnoresInvertColors
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <MaxTextScale value={BAR_TEXT_SCALE}>
              <Loading label="Preparing the preview…" />
            </MaxTextScale>
          )}
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bezel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: width + 2 * BEZEL,
    overflow: 'hidden',
    borderWidth: BEZEL,
    borderRadius: radius.control,
  },
  screen: { aspectRatio: width / height },
});
