import type { Network, PhotoFolder, RecordStorage, Storage } from '@sqo/app/data/host';
import { deleteDB, openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import { download } from './download';
import { fileAt } from './pictures';

interface Schema extends DBSchema {
  records: { key: [collection: string, id: string]; value: string };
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

/** Resolves once on disk. The bare store spares a promise and two listeners for each record. */
async function write(
  database: Database,
  storeName: 'records' | 'photos',
  change: (store: IDBObjectStore) => void,
): Promise<void> {
  const transaction = database.transaction(storeName, 'readwrite', { durability: 'strict' });
  change(unwrap(transaction).objectStore(storeName));
  transaction.commit();
  await transaction.done;
}

function recordsIn(database: Database): RecordStorage {
  return {
    // An array sorts after every string, so this range holds all ids.
    read: (collection) =>
      database.getAll('records', IDBKeyRange.bound([collection], [collection, []])),
    commit: (records) =>
      write(database, 'records', (store) => {
        for (const { collection, id, json } of records) {
          if (json === null) store.delete([collection, id]);
          else store.put(json, [collection, id]);
        }
      }),
  };
}

function photosIn(database: Database, network: Network): PhotoFolder {
  // A file keeps its address, so that an image on screen is not decoded again.
  const addresses = new Map<string, string>();

  async function replace(name: string, file: Blob | null): Promise<void> {
    await write(database, 'photos', (store) => (file ? store.put(file, name) : store.delete(name)));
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
