import { downloadFile, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

export function pathOf(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** A folder goes with all that is in it. */
export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

export async function makeEmptyFolder(path: string): Promise<void> {
  await removeIfPresent(path);
  await mkdir(path);
}

interface Download {
  url: string;
  headers: Record<string, string>;
  /** How the reply's content type must start. */
  type: string;
}

/** When this rejects, `path` may hold a part of the file or something else. */
export function download({ url, headers, type }: Download, path: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const { promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: 15_000,
      readTimeout: 60_000,
      // On iOS, a download that could be resumed ends only here: its promise never settles.
      resumable: () => reject(new Error('The download was cut off.')),
    });
    promise.then((reply) => {
      const received = new Headers(reply.headers).get('content-type');
      if (reply.statusCode === 200 && received?.startsWith(type)) resolve();
      else
        reject(new Error(`Expected ${type}, but got ${received} with status ${reply.statusCode}.`));
    }, reject);
  });
}
