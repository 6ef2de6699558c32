import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import type { Storage } from '../data/host';
import { removeIfPresent } from './files';
import { openPhotoFolder } from './photoFolder';
import { openRecords } from './records';
import { withSpareCopies } from './spareCopies';
import { clearTemporary } from './temporary';

export const storage: Storage = {
  async open(accountId) {
    // iOS moves the app's container on an update, so no path is ever stored.
    const folder = `${DocumentDirectoryPath}/accounts/${accountId}`;
    await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
    const files = await openPhotoFolder(folder);
    const records = await openRecords(folder);
    const photos = await withSpareCopies(files, records);
    function close(): Promise<void> {
      photos.close();
      return records.close();
    }
    return {
      records,
      photos,
      close,
      async destroy() {
        await close();
        await removeIfPresent(folder);
        await clearTemporary();
      },
    };
  },
};
