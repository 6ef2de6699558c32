import type { PhotoFolder, RecordStorage } from '../data/host';

export interface CopyableFolder extends PhotoFolder {
  readBase64(name: string): Promise<string>;
  writeBase64(name: string, base64: string): Promise<void>;
}

interface Spare {
  name: string;
  base64: string;
}

const SPARES = 'sparePhotos';
/** Both systems write a file out within about half a minute. */
export const SURELY_ON_DISK_MS = 120_000;

/**
 * The file library cannot flush, and the database can. So a photo that was just kept is in the
 * database too for a while, and is written again if the app starts with that copy still there.
 */
export async function withSpareCopies(
  folder: CopyableFolder,
  records: RecordStorage,
): Promise<PhotoFolder & { close(): void }> {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  async function dropSpare(name: string): Promise<void> {
    clearTimeout(timers.get(name));
    if (timers.delete(name)) await records.commit([{ collection: SPARES, id: name, json: null }]);
  }

  function dropSpareLater(name: string): void {
    clearTimeout(timers.get(name));
    const drop = (): void => void dropSpare(name).catch(() => {});
    timers.set(name, setTimeout(drop, SURELY_ON_DISK_MS));
  }

  async function restore(json: string): Promise<void> {
    const { name, base64 } = JSON.parse(json) as Spare;
    await folder.writeBase64(name, base64);
    dropSpareLater(name);
  }

  // On a full disk the account still opens, and the copy waits for the next start.
  await Promise.allSettled((await records.read(SPARES)).map(restore));
  return {
    ...folder,
    async keep(name, uri) {
      await folder.keep(name, uri);
      const spare: Spare = { name, base64: await folder.readBase64(name) };
      await records.commit([{ collection: SPARES, id: name, json: JSON.stringify(spare) }]);
      dropSpareLater(name);
    },
    remove: (name) => dropSpare(name).then(() => folder.remove(name)),
    close: () => timers.forEach((timer) => clearTimeout(timer)),
  };
}
