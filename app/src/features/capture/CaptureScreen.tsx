import { Refusal } from '@sqo/domain/refusals';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import type { Picked } from '../../platform';
import { usePlatform } from '../../session/contexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { useAction } from '../../ui/useAction';
import { Viewfinder } from './Viewfinder';

type Source = 'scanner' | 'camera' | 'library' | 'files';

/** What to say when a source fails for a reason that it cannot name. */
const FAILURES: Record<Source, string> = {
  scanner: "The edge scanner didn't start. Use the plain camera, or choose a photo.",
  camera: "The camera didn't start. Choose a photo, or type the question.",
  library: "That photo couldn't be opened. Choose another, or look for it in Files.",
  files: "That file couldn't be opened. Choose another, or look for it in Photos.",
};

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const courseId = route.params?.courseId;
  const { scanner, photos } = usePlatform();
  const large = useLargeText();
  const [lastSource, setLastSource] = useState<Source>();
  const [camera, setCamera] = useState<'scanner' | 'camera'>('scanner');
  const [denied, setDenied] = useState(false);

  const sources: Record<Source, () => Promise<Picked>> = {
    scanner: () => scanner.scan(),
    camera: () => scanner.takePhoto(),
    library: () => photos.pickFromLibrary(),
    files: () => photos.pickFile(),
  };
  const pick = useAction(async (source: Source) => {
    setLastSource(source);
    setDenied(false);
    const picked = await sources[source]().catch((error: unknown) => {
      if (source === 'scanner') setCamera('camera');
      throw error instanceof Refusal ? error : new Refusal('bad_photo', FAILURES[source]);
    });
    if (picked === 'cancelled') return;
    if (picked !== 'denied') navigation.navigate('Review', { photo: picked, courseId });
    else if (source === camera) setDenied(true);
    else throw new Refusal('not_allowed', FAILURES[source]);
  });
  const opens = (source: Source): { busy: boolean; onPress: () => void } => ({
    busy: pick.busy && lastSource === source,
    onPress: () => pick.run(source),
  });

  const { openSettings } = scanner;
  return (
    <Screen
      title="Capture"
      footer={
        <>
          <Button
            label={camera === 'scanner' ? 'Camera' : 'Plain camera'}
            icon={Camera}
            {...opens(camera)}
          />
          <Row stacks>
            <Button label="Photos" variant="secondary" icon={Images} grow {...opens('library')} />
            <Button label="Files" variant="secondary" icon={FolderOpen} grow {...opens('files')} />
          </Row>
          <Button
            label="Type a question"
            variant="quiet"
            icon={Keyboard}
            onPress={() => navigation.navigate('TypeQuestion', { courseId })}
          />
        </>
      }
    >
      {denied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title="Camera access is off"
          message={`${scanner.permissionHelp} You can still choose from Photos.`}
          actions={
            openSettings && (
              <Button label="Open Settings" variant="quiet" onPress={() => void openSettings()} />
            )
          }
        />
      )}
      {pick.error ? <Banner tone="danger" message={pick.error} /> : null}
      {!large && (
        <Stack grow gap="sm" align="center" style={styles.advice}>
          <Viewfinder />
          <Text variant="heading" center>
            One question at a time
          </Text>
          <Text variant="detail" color="muted" center>
            Include its figure, and your own working if you want it checked.
          </Text>
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { alignSelf: 'center', justifyContent: 'center', maxWidth: 280, flexShrink: 0 },
});
