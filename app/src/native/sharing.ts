import Share from 'react-native-share';
import type { Sharing } from '../platform';
import { download, makeEmptyFolder, uriOf } from './files';
import { TEMPORARY_FOLDER } from './temporary';

const FOLDER = `${TEMPORARY_FOLDER}/shared`;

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
