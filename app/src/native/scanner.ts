import { Linking, Platform } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Picked, Scanner } from '../platform';
import { pathOf, removeIfPresent } from './files';
import { pickFromCamera } from './imagePicker';
import type { Intake } from './intake';
import { WORKING_QUALITY } from './resizer';

const CAMERA =
  Platform.OS === 'ios'
    ? { permission: PERMISSIONS.IOS.CAMERA, help: 'Open Settings and turn on Camera for this app.' }
    : {
        permission: PERMISSIONS.ANDROID.CAMERA,
        help: 'Open Settings, choose Permissions, then Camera, and allow it.',
      };

export function createScanner(intake: Intake): Scanner {
  return {
    scan: () => withCamera(() => scan(intake)),
    takePhoto: () => withCamera(() => pickFromCamera(intake)),
    permissionHelp: CAMERA.help,
    openSettings: () => Linking.openSettings(),
  };
}

async function withCamera(capture: () => Promise<Picked>): Promise<Picked> {
  const status = await request(CAMERA.permission);
  if (status === RESULTS.UNAVAILABLE) throw new Error('This device has no camera.');
  return status === RESULTS.GRANTED ? capture() : 'denied';
}

async function scan(intake: Intake): Promise<Picked> {
  const { scannedImages = [] } = await DocumentScanner.scanDocument({
    maxNumDocuments: 1,
    croppedImageQuality: WORKING_QUALITY,
  });
  // iOS has no page limit, keeps shooting until Save is tapped, and leaves each page in Documents.
  const [first, ...extra] = scannedImages;
  await Promise.all(extra.map((uri) => removeIfPresent(pathOf(uri))));
  return first === undefined ? 'cancelled' : intake(first);
}
