import {
  copyFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';
import { download, makeEmptyFolder, pathOf, removeIfPresent, uriOf } from './files';
import type { CopyableFolder } from './spareCopies';

export async function openPhotoFolder(accountFolder: string): Promise<CopyableFolder> {
  const photos = `${accountFolder}/photos`;
  const unfinished = `${accountFolder}/unfinished`;
  await mkdir(photos);
  await makeEmptyFolder(unfinished);

  /** Writes aside and then renames, so that a crash leaves no half photo. */
  async function add(name: string, write: (path: string) => Promise<void>): Promise<void> {
    const draft = `${unfinished}/${uuid()}`;
    try {
      await write(draft);
      // iOS will not move a file onto another.
      await remove(name);
      await moveFile(draft, `${photos}/${name}`);
    } finally {
      await removeIfPresent(draft);
    }
  }

  function remove(name: string): Promise<void> {
    return removeIfPresent(`${photos}/${name}`);
  }

  async function locate(name: string): Promise<string | null> {
    const path = `${photos}/${name}`;
    return (await exists(path)) ? uriOf(path) : null;
  }

  return {
    keep: (name, uri) => add(name, (path) => copyFile(pathOf(uri), path)),
    download: (name, url, headers) =>
      add(name, (path) => download({ url, headers, type: 'image/' }, path)),
    locate,
    async asForm(name) {
      const uri = await locate(name);
      // React Native would report a missing file as a network fault.
      if (uri === null) throw new Error(`There is no photo named ${name}.`);
      const form = new FormData();
      form.append('photo', { uri, name, type: 'image/jpeg' });
      return form;
    },
    readBase64: (name) => readFile(`${photos}/${name}`, 'base64'),
    writeBase64: (name, base64) => add(name, (path) => writeFile(path, base64, 'base64')),
    list: () => readdir(photos),
    remove,
  };
}
