import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { MaxTextScale } from './textScale';
import { radius, space, useTheme } from './theme';
import { applyGesture, gestureBetween, MAX_ZOOM, WHOLE_PHOTO, type Point } from './zoom';

const MIDDLE: Point = { x: 0, y: 0 };

interface PhotoViewerProps {
  uri: string;
  /** What the photo shows, for a screen reader. */
  label: string;
  onClose: () => void;
}

/** A photo over the whole screen, to pinch and drag. Open for as long as it is rendered. */
export function PhotoViewer({ uri, label, onClose }: PhotoViewerProps): ReactElement {
  const { colors } = useTheme();
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [zoom, setZoom] = useState(WHOLE_PHOTO);
  const fingers = useRef<Point[]>([]);

  function follow({ nativeEvent }: GestureResponderEvent): void {
    fingers.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - frame.width / 2,
      y: pageY - frame.height / 2,
    }));
  }

  function move(event: GestureResponderEvent): void {
    const before = fingers.current;
    follow(event);
    if (before.length === 0 || before.length !== fingers.current.length) return;
    const gesture = gestureBetween(before, fingers.current);
    setZoom((current) => applyGesture(current, gesture, frame));
  }

  function zoomBy(factor: number): void {
    setZoom(applyGesture(zoom, { from: MIDDLE, to: MIDDLE, factor }, frame));
  }

  return (
    <Overlay label={label} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderStart={follow}
        onResponderEnd={follow}
        onResponderMove={move}
        style={[styles.stage, { marginTop: -insets.top }]}
      >
        <Image
          accessible
          alt={label}
          aria-label={label}
          accessibilityIgnoresInvertColors
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={[
            styles.photo,
            { transform: [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }] },
          ]}
        />
      </View>
      <View
        style={[
          styles.tools,
          { backgroundColor: colors.raised, bottom: insets.bottom + space.edge },
        ]}
      >
        <MaxTextScale value={1}>
          <IconButton
            icon={ZoomOut}
            label="Zoom out"
            repeats
            color="ink"
            disabled={zoom.scale === 1}
            onPress={() => zoomBy(1 / 2)}
          />
          <IconButton
            icon={ZoomIn}
            label="Zoom in"
            repeats
            color="ink"
            disabled={zoom.scale === MAX_ZOOM}
            onPress={() => zoomBy(2)}
          />
          <IconButton icon={X} label="Close" color="ink" onPress={onClose} />
        </MaxTextScale>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  photo: { flex: 1 },
  tools: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.panel,
  },
});
