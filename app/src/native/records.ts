import { open, type SQLBatchTuple } from '@op-engineering/op-sqlite';
import type { RecordStorage, StoredRecord } from '../data/host';

/** Append only: a database's `user_version` counts those that it has had. */
const MIGRATIONS = [
  `CREATE TABLE records (
    collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
  ) STRICT`,
];

interface RecordDatabase extends RecordStorage {
  close(): Promise<void>;
}

export async function openRecords(folder: string): Promise<RecordDatabase> {
  const db = open({ name: 'records.sqlite', location: folder });
  try {
    await db.execute('PRAGMA journal_mode = WAL');
    // A commit outlasts a flat battery only with both; on iOS a plain fsync stops at the drive's cache.
    await db.execute('PRAGMA synchronous = FULL');
    await db.execute('PRAGMA fullfsync = ON');

    const version = Number((await db.execute('PRAGMA user_version')).rows[0]?.user_version);
    if (version > MIGRATIONS.length) throw new Error('A newer app wrote this database.');
    if (version < MIGRATIONS.length) {
      const due = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
      await db.executeBatch(due.map((sql) => [sql]));
    }
  } catch (error) {
    db.close();
    throw error;
  }

  // The library runs each batch as a transaction, in order, but lets other calls overtake them.
  let commitsSettled: Promise<unknown> = Promise.resolve();
  return {
    async read(collection) {
      await commitsSettled;
      const found = await db.execute('SELECT json FROM records WHERE collection = ?', [collection]);
      return found.rows.map((row) => row.json as string);
    },
    async commit(records) {
      if (records.length === 0) return;
      const batch = db.executeBatch(records.map(statementFor));
      commitsSettled = Promise.allSettled([batch]);
      await batch;
    },
    async close() {
      await commitsSettled;
      db.close();
    },
  };
}

function statementFor({ collection, id, json }: StoredRecord): SQLBatchTuple {
  return json === null
    ? ['DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]]
    : ['REPLACE INTO records (collection, id, json) VALUES (?, ?, ?)', [collection, id, json]];
}
