import { isErrorWithCode } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import CropPicker from 'react-native-image-crop-picker';
import type { Photo } from '../platform';
import { pathOf, removeIfPresent, uriOf } from './files';
import { redraw, WORKING_QUALITY } from './resizer';
import { asTemporary } from './temporary';

const OPTIONS = {
  mediaType: 'photo',
  freeStyleCropEnabled: true,
  cropperToolbarTitle: 'Crop',
  cropperChooseText: 'Done',
  // Review has its own Rotate.
  cropperRotateButtonsHidden: true,
  hideBottomControls: true,
} as const;

export async function crop(photo: Photo): Promise<Photo | 'cancelled'> {
  try {
    return await (Platform.OS === 'ios' ? cropOnIos(photo) : cropOnAndroid(photo));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === 'E_PICKER_CANCELLED') return 'cancelled';
    throw error;
  }
}

/** Given a size, Android would stretch the crop to it. */
async function cropOnAndroid({ uri }: Photo): Promise<Photo> {
  const { path, width, height } = await CropPicker.openCropper({ ...OPTIONS, path: uri });
  return asTemporary({ uri: path, width, height });
}

/** iOS scales every crop to fit the size given, or 200 by 200, so it is scaled back to its own. */
async function cropOnIos({ uri, width, height }: Photo): Promise<Photo> {
  const { path, cropRect } = await CropPicker.openCropper({
    ...OPTIONS,
    path: uri,
    width,
    height,
    compressImageQuality: WORKING_QUALITY / 100,
  });
  const side = Math.max(cropRect?.width ?? width, cropRect?.height ?? height);
  const enlarged = pathOf(path);
  return redraw(uriOf(enlarged), { side }).finally(() => removeIfPresent(enlarged));
}
