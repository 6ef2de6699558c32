import { useNavigation } from '@react-navigation/native';
import { Refusal } from '@sqo/domain/refusals';
import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import type { Picked } from '../../../platform';
import { usePlatform } from '../../../session/contexts';
import { IconButton } from '../../../ui/IconButton';
import { MenuSheet } from '../../../ui/MenuSheet';

const NO_PHOTO = "That photo couldn't be opened. Try again, or choose another.";

interface PhotoButtonProps {
  roomId: string;
  caption: string;
  onProblem: (problem: string | undefined) => void;
}

/** Takes or picks a photo, and leads to its preview. */
export function PhotoButton({ roomId, caption, onProblem }: PhotoButtonProps): ReactElement {
  const navigation = useNavigation();
  const { scanner, photos } = usePlatform();
  const [open, setOpen] = useState(false);

  function preview(picking: Promise<Picked>, ifDenied = NO_PHOTO): void {
    onProblem(undefined);
    picking.then(
      (photo) => {
        if (photo === 'denied') onProblem(ifDenied);
        else if (photo !== 'cancelled')
          navigation.navigate('NewMessage', { roomId, photo, text: caption });
      },
      (error: unknown) => onProblem(error instanceof Refusal ? error.message : NO_PHOTO),
    );
  }

  const cameraOff = `Camera access is off. ${scanner.permissionHelp}`;
  return (
    <>
      <IconButton icon={ImagePlus} label="Add photo" onPress={() => setOpen(true)} />
      {open && (
        <MenuSheet
          title="Add photo"
          onClose={() => setOpen(false)}
          items={[
            {
              label: 'Camera',
              icon: Camera,
              onPress: () => preview(scanner.takePhoto(), cameraOff),
            },
            { label: 'Photos', icon: Images, onPress: () => preview(photos.pickFromLibrary()) },
            { label: 'Files', icon: FolderOpen, onPress: () => preview(photos.pickFile()) },
          ]}
        />
      )}
    </>
  );
}
