import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../platform';
import { download, makeEmptyFolder, uriOf } from './files';

/** On Android, the library's file provider serves only the cache folder. */
const FOLDER = `${CachesDirectoryPath}/shared`;

export const sharing: Sharing = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareDownload(file) {
    // The receiving app may read a file after the sheet has closed, so each stays until the next.
    await makeEmptyFolder(FOLDER);
    const path = `${FOLDER}/${file.name.replace(/[\\/:*?"<>|%#]/g, '-')}`;
    await download(file, path);
    await Share.open({ url: uriOf(path), type: file.type, failOnCancel: false });
  },
};
