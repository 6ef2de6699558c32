import { createTypesetter } from '@sqo/typeset/typesetter';
import sharp from 'sharp';
import { createTestHost } from '../../test/support/phone';
import type { Photo, Platform } from '../src/platform';

/** A phone with its disk in memory, whose camera and library both give one small photo. */
export function createTestPlatform() {
  const host = createTestHost();
  async function pick(): Promise<Photo> {
    const photo = { uri: 'file:///tmp/picked.jpg', width: 64, height: 48 };
    const blank = sharp({ create: { ...photo, channels: 3, background: 'white' } });
    host.storage.temporary.set(photo.uri, await blank.jpeg().toBuffer());
    return photo;
  }
  const unchanged = async (photo: Photo) => photo;
  return {
    ...host,
    defaultServerUrl: process.env.TEST_SERVER_URL!,
    scanner: { scan: pick, takePhoto: pick, permissionHelp: '' },
    photos: {
      pickFromLibrary: pick,
      pickFile: pick,
      crop: unchanged,
      rotate: unchanged,
      shrink: unchanged,
    },
    notifications: { show: async () => {}, onPress: () => () => {} },
    sharing: { shareText: async () => {}, shareDownload: async () => {} },
    typesetter: createTypesetter(),
    useTextScale: () => 1,
  } satisfies Platform;
}
