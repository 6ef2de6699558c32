import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccountState } from '../../session/contexts';
import { usePicture } from '../../session/usePicture';
import { Banner } from '../../ui/Banner';
import { PhotoViewer } from '../../ui/PhotoViewer';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LABEL = 'Photo of the question';
const LEAST_SIDE = 72;

interface QuestionPhotoProps {
  imagePath: string;
  /** Leaves most of the screen to what follows. */
  small?: boolean;
}

/** The photo, or its thumbnail until the photo can be fetched. A tap fills the screen with it. */
export function QuestionPhoto({ imagePath, small }: QuestionPhotoProps): ReactElement {
  const { colors } = useTheme();
  const screen = useWindowDimensions();
  const online = useAccountState((state) => state.online);
  const full = usePicture(imagePath);
  const thumbnail = usePicture(imagePath, 'thumbnail');
  const uri = full ?? thumbnail;
  const aspect = useAspect(uri);
  const [open, setOpen] = useState(false);

  if (full === null && thumbnail === null) {
    const message = online
      ? "The photo couldn't be fetched. Open the question again to retry."
      : 'The photo will show when you are back online.';
    return (
      <View style={styles.notice}>
        <Banner tone="neutral" icon={ImageOff} message={message} />
      </View>
    );
  }
  const room = screen.width - 2 * space.edge;
  const tallest = screen.height * (small ? 0.14 : 0.42);
  const height = Math.max(LEAST_SIDE, Math.min(room / aspect, tallest));
  const width = small ? Math.max(LEAST_SIDE, height * aspect) : room;
  return (
    <>
      <Touchable
        aria-label={LABEL}
        accessibilityHint="Shows it full screen"
        feedback="fade"
        onPress={() => setOpen(true)}
        style={[
          styles.frame,
          { width, height, backgroundColor: colors.surface, borderColor: colors.line },
        ]}
      >
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        <View aria-hidden style={[styles.corner, { backgroundColor: colors.ground }]}>
          <Maximize size={14} color={colors.ink} />
        </View>
      </Touchable>
      {open && uri ? <PhotoViewer uri={uri} label={LABEL} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

function useAspect(uri: string | null | undefined): number {
  const [aspect, setAspect] = useState(4 / 3);
  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setAspect(width / height));
  }, [uri]);
  return aspect;
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radius.panel,
  },
  notice: { width: '100%' },
  corner: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radius.control,
  },
});
