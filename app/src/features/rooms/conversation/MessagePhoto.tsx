import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePicture } from '../../../session/usePicture';
import { Icon } from '../../../ui/Icon';
import { PhotoViewer } from '../../../ui/PhotoViewer';
import { radius, space, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const [TALLEST, WIDEST] = [3 / 4, 4];

interface MessagePhotoProps {
  imagePath: string;
  aspect: number;
  label: string;
  onLongPress: () => void;
}

/** Takes its room before it has loaded, so that the list does not jump. A tap fills the screen. */
export function MessagePhoto({
  imagePath,
  aspect,
  label,
  onLongPress,
}: MessagePhotoProps): ReactElement {
  const { colors } = useTheme();
  const thumbnail = usePicture(imagePath, 'thumbnail');
  const uri = usePicture(imagePath) ?? thumbnail;
  const [open, setOpen] = useState(false);
  const aspectRatio = Math.min(Math.max(aspect, TALLEST), WIDEST);
  return (
    <>
      <Touchable
        aria-label={uri === null ? `${label}, not fetched yet` : label}
        feedback="fade"
        onPress={() => setOpen(Boolean(uri))}
        onLongPress={onLongPress}
        style={[styles.frame, { aspectRatio, backgroundColor: colors.line }]}
      >
        {uri === null && <Icon icon={ImageOff} size={24} />}
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode={aspect > WIDEST ? 'contain' : 'cover'}
            resizeMethod="resize"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </Touchable>
      {open && uri ? <PhotoViewer uri={uri} label={label} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The bubble shows around it, or a white page would have no edge.
  frame: {
    alignItems: 'center',
    overflow: 'hidden',
    margin: space.xs,
    marginBottom: 0,
    borderRadius: radius.control,
  },
});
