import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { radius, space, useTheme } from '../../ui/theme';
import type { PhotoEdits } from './usePhotoEdits';

interface PhotoEditorProps {
  edits: PhotoEdits;
  locked: boolean;
  /** What the photo shows, for a screen reader. */
  label?: string;
}

/** The photo, as large as the screen allows, over its tools. */
export function PhotoEditor({
  edits,
  locked,
  label = 'The captured question',
}: PhotoEditorProps): ReactElement {
  const { colors } = useTheme();
  const tool = { variant: 'quiet', disabled: locked || edits.busy } as const;
  return (
    <>
      <View style={[styles.table, { backgroundColor: colors.surface }]}>
        <View style={styles.photo}>
          <Image
            source={{ uri: edits.photo.uri }}
            aria-label={label}
            accessible
            accessibilityIgnoresInvertColors
            resizeMode="contain"
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Row wrap justify="space-between">
          <Row wrap gap="xs">
            <Button {...tool} label="Crop" icon={Crop} onPress={() => edits.run('crop')} />
            <Button
              {...tool}
              label="Rotate"
              repeats
              icon={RotateCw}
              onPress={() => edits.run('rotate')}
            />
          </Row>
          <IconButton
            label="Undo"
            repeats
            icon={Undo}
            disabled={tool.disabled || !edits.edited}
            onPress={edits.undo}
          />
        </Row>
      </View>
      <ErrorText message={edits.error} />
    </>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, padding: space.xs, borderRadius: radius.panel },
  photo: { flexGrow: 1, minHeight: 180, margin: space.sm, marginBottom: space.xs },
});
