import type { Platform } from '@sqo/app/platform';
import { v4 as uuid } from 'uuid';
import { browserKeychain } from './keychain';
import { browserNetwork } from './network';
import { bannerNotifications } from './notifications';
import { browserPhotos } from './photos';
import { webcamScanner } from './scanner';
import { browserSharing } from './sharing';
import { browserStorage } from './storage';
import { followTextScale } from './textScale';
import { workerTypesetter } from './typesetter';

/** Phones of different names share nothing that an app could store. */
export function browserPlatform(phoneName: string): Platform {
  const network = browserNetwork(phoneName);
  return {
    defaultServerUrl: location.origin,
    keychain: browserKeychain(phoneName),
    storage: browserStorage(phoneName, network),
    network,
    newId: () => uuid(),
    scanner: webcamScanner,
    photos: browserPhotos,
    notifications: bannerNotifications(),
    sharing: browserSharing(network),
    typesetter: workerTypesetter(),
    useTextScale: followTextScale(),
  };
}
