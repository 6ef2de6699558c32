import type { AccountStorage, Network, Storage } from '@sqo/app/data/host';
import { photoForm } from './user';

export interface Kept {
  records: Map<string, Map<string, string>>;
  files: Map<string, Buffer>;
}

/** A phone's disk, in memory. It outlives the clients that open it. */
export interface MemoryStorage extends Storage {
  accounts: Map<string, Kept>;
  /** Picked photos, by their address. */
  temporary: Map<string, Buffer>;
  full: boolean;
}

export function createMemoryStorage(network: Pick<Network, 'fetch'>): MemoryStorage {
  function needSpace(): void {
    if (disk.full) throw new Error('No space left on the device');
  }

  function open(accountId: string, { records, files }: Kept): AccountStorage {
    return {
      records: {
        read: async (collection) => [...(records.get(collection)?.values() ?? [])],
        async commit(changes) {
          needSpace();
          for (const { collection, id, json } of changes) {
            const table = records.get(collection) ?? new Map<string, string>();
            records.set(collection, table);
            if (json === null) table.delete(id);
            else table.set(id, json);
          }
        },
      },
      photos: {
        async keep(name, uri) {
          needSpace();
          files.set(name, disk.temporary.get(uri)!);
        },
        async download(name, url, headers) {
          const response = await network.fetch(url, { headers });
          const bytes = Buffer.from(await response.arrayBuffer());
          if (!response.headers.get('content-type')?.startsWith('image/'))
            throw new Error('No image');
          needSpace();
          files.set(name, bytes);
        },
        locate: async (name) => (files.has(name) ? `memory://${name}` : null),
        asForm: async (name) => photoForm(files.get(name)!),
        list: async () => [...files.keys()],
        remove: async (name) => void files.delete(name),
      },
      close: async () => {},
      destroy: async () => void disk.accounts.delete(accountId),
    };
  }

  const disk: MemoryStorage = {
    accounts: new Map(),
    temporary: new Map(),
    full: false,
    async open(accountId) {
      const kept = disk.accounts.get(accountId) ?? { records: new Map(), files: new Map() };
      disk.accounts.set(accountId, kept);
      return open(accountId, kept);
    },
  };
  return disk;
}
