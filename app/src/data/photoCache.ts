import { calculatorCopyPath, thumbnailPath } from '@sqo/domain/photos';
import { uploadPhoto } from '@sqo/domain/uploads';
import type { Api } from './api';
import type { PhotoFolder } from './host';
import { notStored } from './replica';
import { inSlices } from './slices';

const UPLOAD_TIMEOUT_MS = 240_000;

/** The account's pictures on this phone, by their paths on the server. */
export interface PhotoCache {
  /** Takes a picked photo out of temporary storage. Do it before queueing the write that names it. */
  keep(path: string, uri: string): Promise<void>;
  /** An address to show, fetched and kept if need be. Null if the picture cannot be had now. */
  show(path: string): Promise<string | null>;
  /** Like `show`, of the small copy, or of the photo itself while the phone has only that. */
  showThumbnail(imagePath: string): Promise<string | null>;
  /** Stages a kept photo on the server. The outbox does this by itself. */
  upload(id: string, path: string): Promise<void>;
  /** The ids of photos that are staged. Removing one makes the outbox upload it again. */
  uploaded: Set<string>;
  /** Of these photos, the ones whose thumbnail is not kept yet. */
  withoutThumbnail(imagePaths: string[]): Promise<string[]>;
  /** Removes a photo and its copies. */
  forget(imagePath: string): Promise<void>;
}

export function fileName(path: string): string {
  return path.slice(1).replace(/[^\w.-]/g, '_');
}

export function createPhotoCache(folder: PhotoFolder, api: Api): PhotoCache {
  const showing = new Map<string, Promise<string | null>>();
  const uploaded = new Set<string>();
  const kept = (path: string): Promise<string | null> =>
    folder.locate(fileName(path)).catch(() => null);

  async function obtain(path: string): Promise<string | null> {
    const uri = await kept(path);
    if (uri) return uri;
    await folder.download(fileName(path), api.serverUrl + path, api.headers).catch(() => {});
    return kept(path);
  }

  function show(path: string): Promise<string | null> {
    const uri = showing.get(path) ?? obtain(path).finally(() => showing.delete(path));
    showing.set(path, uri);
    return uri;
  }

  return {
    show,
    uploaded,
    keep: (path, uri) =>
      folder.keep(fileName(path), uri).catch(() => {
        throw notStored();
      }),
    async showThumbnail(imagePath) {
      const small = thumbnailPath(imagePath);
      return (await kept(small)) ?? (await kept(imagePath)) ?? show(small);
    },
    async upload(id, path) {
      // A phone can resend a question whose photo it never fetched. The server may still have it.
      if (await folder.locate(fileName(path))) {
        const form = await folder.asForm(fileName(path));
        await api.call(uploadPhoto, { params: { id } }, { form, timeoutMs: UPLOAD_TIMEOUT_MS });
      }
      uploaded.add(id);
    },
    async withoutThumbnail(imagePaths) {
      const names = new Set(await folder.list());
      const unchecked = [...imagePaths];
      const missing: string[] = [];
      await inSlices(() => {
        const path = unchecked.pop();
        if (path && !names.has(fileName(thumbnailPath(path)))) missing.push(path);
        return unchecked.length > 0;
      });
      return missing;
    },
    async forget(imagePath) {
      const paths = [imagePath, thumbnailPath(imagePath), calculatorCopyPath(imagePath)];
      await Promise.allSettled(paths.map((path) => folder.remove(fileName(path))));
    },
  };
}
