import type {
  Network,
  PhotoFolder,
  RecordStorage,
  Storage,
  StoredRecord,
} from '@sqo/app/data/host';
import { deleteDB, openDB, type DBSchema, type IDBPDatabase } from 'idb';
import { download } from './download';
import { fileAt } from './pictures';

/** JSON by id. Reading an entry costs IndexedDB more than its bytes do, so records share entries. */
type Bundle = Map<string, string>;

interface Schema extends DBSchema {
  records: { key: [collection: string, idEnding: string]; value: Bundle };
  photos: { key: string; value: Blob };
}
type Database = IDBPDatabase<Schema>;

/** One IndexedDB database for each account on each phone. */
export function browserStorage(phoneName: string, network: Network): Storage {
  return {
    async open(accountId) {
      const name = `phone:${phoneName}:${accountId}`;
      const database: Database = await openDB<Schema>(name, 1, {
        upgrade(created) {
          created.createObjectStore('records');
          created.createObjectStore('photos');
        },
        // The same phone is signing out in another tab, and would wait for this one for ever.
        blocking: () => database.close(),
      });
      return {
        records: recordsIn(database),
        photos: photosIn(database, network),
        close: () => Promise.resolve(database.close()),
        destroy() {
          database.close();
          return deleteDB(name);
        },
      };
    },
  };
}

const ON_DISK = { durability: 'strict' } as const;

function recordsIn(database: Database): RecordStorage {
  return {
    async read(collection) {
      // An array sorts after every string, so this range holds all endings.
      const range = IDBKeyRange.bound([collection], [collection, []]);
      return (await database.getAll('records', range)).flatMap((bundle) => [...bundle.values()]);
    },
    async commit(records) {
      const byBundle = new Map<string, StoredRecord[]>();
      for (const record of records) {
        const key = JSON.stringify([record.collection, record.id.slice(-2)]);
        byBundle.set(key, [...(byBundle.get(key) ?? []), record]);
      }
      const { store, done } = database.transaction('records', 'readwrite', ON_DISK);
      const stored = [...byBundle].map(async ([name, changes]) => {
        const key = JSON.parse(name) as Schema['records']['key'];
        const bundle = (await store.get(key)) ?? new Map<string, string>();
        for (const { id, json } of changes) {
          if (json === null) bundle.delete(id);
          else bundle.set(id, json);
        }
        await (bundle.size ? store.put(bundle, key) : store.delete(key));
      });
      await Promise.all([...stored, done]);
    },
  };
}

function photosIn(database: Database, network: Network): PhotoFolder {
  // A file keeps its address, so that an image on screen is not decoded again.
  const addresses = new Map<string, string>();

  async function replace(name: string, file: Blob | null): Promise<void> {
    const { store, done } = database.transaction('photos', 'readwrite', ON_DISK);
    await Promise.all([file ? store.put(file, name) : store.delete(name), done]);
    if (!file) URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
  }

  return {
    keep: async (name, uri) => replace(name, await fileAt(uri)),
    download: async (name, url, headers) =>
      replace(name, await download(network, { url, headers, type: 'image/' })),
    async locate(name) {
      const file = addresses.has(name) ? undefined : await database.get('photos', name);
      if (file && !addresses.has(name)) addresses.set(name, URL.createObjectURL(file));
      return addresses.get(name) ?? null;
    },
    async asForm(name) {
      const file = await database.get('photos', name);
      if (!file) throw new Error(`There is no photo named ${name}`);
      const form = new FormData();
      form.append('photo', file, name);
      return form;
    },
    list: () => database.getAllKeys('photos'),
    remove: (name) => replace(name, null),
  };
}
