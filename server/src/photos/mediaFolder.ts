import { randomUUID } from 'node:crypto';
import { link, mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

export interface MediaFile {
  path: string;
  modifiedAt: Date;
}

/** The photos on the server's disk, by paths such as `/q/{uid}/{id}.jpg`. */
export interface MediaFolder {
  /** Writes a file whole or not at all, and flushes it. False if one was there, which is kept. */
  put(path: string, bytes: Uint8Array): Promise<boolean>;
  /** Like `put`, so the copy has a fresh modification time. Rejects if `from` is missing. */
  copy(from: string, to: string): Promise<boolean>;
  read(path: string): Promise<Buffer | null>;
  /** The absolute path, for streaming. */
  locate(path: string): string;
  /** Removes a file or a folder, if it is there. */
  remove(path: string): Promise<void>;
  /** The files under a folder, or all of them. Drafts that a crash left are listed for sweeping. */
  list(folder?: string): AsyncIterable<MediaFile>;
}

/** No part starts with a dot, so no path leaves the root or names the root itself. */
const MEDIA_PATH = /^(\/[\w-][\w.-]*)+$/;

/** A `catch` handler that answers one expected error of the file system. */
function on<T>(code: string, answer: T): (error: NodeJS.ErrnoException) => T {
  return (error) => {
    if (error.code === code) return answer;
    throw error;
  };
}

async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder; its file system journals names by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createMediaFolder(folder: string): MediaFolder {
  const root = resolve(folder);

  function locate(path: string): string {
    if (!MEDIA_PATH.test(path)) throw new Error(`Not a media path: ${JSON.stringify(path)}`);
    return join(root, path);
  }

  /** Another writer may have made any of these and not flushed it yet. */
  function foldersAbove(path: string): string[] {
    const names = path.split('/').slice(1);
    return names.map((_, depth) => join(root, ...names.slice(0, depth)));
  }

  async function put(path: string, bytes: Uint8Array): Promise<boolean> {
    const file = locate(path);
    const draft = `${file}.${randomUUID()}.draft`;
    await mkdir(dirname(file), { recursive: true, mode: 0o700 });
    try {
      await writeFile(draft, bytes, { flush: true, mode: 0o600 });
      // A link appears at once, like a rename, but refuses to replace a file.
      const wrote = await link(draft, file).then(() => true, on('EEXIST', false));
      await Promise.all(foldersAbove(path).map(flushFolder));
      return wrote;
    } finally {
      await rm(draft, { force: true });
    }
  }

  async function* list(parent = ''): AsyncGenerator<MediaFile> {
    const listing = readdir(parent ? locate(parent) : root, { withFileTypes: true });
    for (const entry of await listing.catch(on('ENOENT', []))) {
      const path = `${parent}/${entry.name}`;
      if (!MEDIA_PATH.test(path)) continue;
      if (entry.isDirectory()) yield* list(path);
      const stats = entry.isFile() && (await stat(locate(path)).catch(on('ENOENT', null)));
      if (stats) yield { path, modifiedAt: stats.mtime };
    }
  }

  return {
    put,
    locate,
    list,
    copy: async (from, to) => put(to, await readFile(locate(from))),
    read: async (path) => readFile(locate(path)).catch(on('ENOENT', null)),
    remove: async (path) => rm(locate(path), { recursive: true, force: true, maxRetries: 3 }),
  };
}
