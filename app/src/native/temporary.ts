import { CachesDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import type { Photo } from '../platform';
import { pathOf, removeIfPresent, uriOf } from './files';

/** In the cache folder, which is the only one that the share library serves on Android. */
export const TEMPORARY_FOLDER = `${CachesDirectoryPath}/temporary`;

/** Moves what a library has drawn to where it can be cleared, and not outlive its account. */
export async function asTemporary({ uri, width, height }: Photo): Promise<Photo> {
  const from = pathOf(uri);
  const to = TEMPORARY_FOLDER + from.slice(from.lastIndexOf('/'));
  await mkdir(TEMPORARY_FOLDER);
  await moveFile(from, to);
  return { uri: uriOf(to), width, height };
}

export function clearTemporary(): Promise<void> {
  return removeIfPresent(TEMPORARY_FOLDER);
}
