import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { Picked } from '../platform';
import type { Intake } from './intake';

export async function pickFromLibrary(intake: Intake): Promise<Picked> {
  // Android would convert a HEIC at full size, which a 200-megapixel one does not survive.
  const assetRepresentationMode = Platform.OS === 'ios' ? 'compatible' : 'current';
  const options = { mediaType: 'photo', assetRepresentationMode } as const;
  return pickedFrom(await launchImageLibrary(options), intake);
}

export async function pickFromCamera(intake: Intake): Promise<Picked> {
  const options = { mediaType: 'photo', presentationStyle: 'fullScreen' } as const;
  return pickedFrom(await launchCamera(options), intake);
}

async function pickedFrom(response: ImagePickerResponse, intake: Intake): Promise<Picked> {
  if (response.didCancel) return 'cancelled';
  if (response.errorCode === 'permission') return 'denied';
  const uri = response.assets?.[0]?.uri;
  if (!uri) throw new Error(response.errorMessage ?? response.errorCode ?? 'No photo came back.');
  return intake(uri);
}
