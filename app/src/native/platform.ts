import type { Typesetter } from '@sqo/domain/formulas';
import { useWindowDimensions } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Platform } from '../platform';
import { createIntake } from './intake';
import { keychain } from './keychain';
import { network } from './network';
import { createNotifications } from './notifications';
import type { PageRunner } from './pageRunner';
import { createPhotos } from './photos';
import { createScanner } from './scanner';
import { sharing } from './sharing';
import { storage } from './storage';
import { clearTemporary } from './temporary';

/** `page` runs in the typeset page, which a `HiddenPage` must show. */
export function createPlatform(page: PageRunner, defaultServerUrl: string): Platform {
  void clearTemporary();
  const intake = createIntake(page);
  return {
    defaultServerUrl,
    keychain,
    storage,
    network,
    newId: () => uuid(),
    scanner: createScanner(intake),
    photos: createPhotos(intake),
    notifications: createNotifications(),
    sharing,
    typesetter: {
      typeset: (formulas) =>
        page.run(`typeset(${JSON.stringify(formulas)})`) as ReturnType<Typesetter['typeset']>,
    },
    useTextScale: () => useWindowDimensions().fontScale,
  };
}
