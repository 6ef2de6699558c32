import { COLLECTION_NAMES, type AnyRow } from '@sqo/domain/sync';
import type { FormerRow } from './formerRows';
import type { RecordStorage } from './host';
import type { OutboxEntry } from './outbox';
import type { AnyTables } from './state';
import { Table } from './table';

export interface Position {
  id: 'position';
  cursor: string;
  fetched: boolean;
}

/** All that an account's local database holds. */
export interface Contents extends AnyTables {
  outbox: Map<string, OutboxEntry>;
  former: Map<string, FormerRow>;
  sync: Map<string, Position>;
}

export interface Edit {
  collection: string;
  id: string;
  /** Null removes the record. */
  row: unknown;
}

export interface Ledger {
  contents(): Contents;
  /**
   * Stores the edits that `plan` returns, all or none, and only then lets them be seen. Plans run
   * one after another, so each sees the result of the last.
   */
  change(plan: (contents: Contents) => Edit[]): Promise<void>;
  /** Waits for the changes under way. Later ones, such as a late reply's, are rejected. */
  close(): Promise<void>;
}

const NAMES = [...COLLECTION_NAMES, 'outbox', 'former', 'sync'];

export function put(collection: keyof Contents, row: AnyRow): Edit {
  return { collection, id: row.id, row };
}

export function drop(collection: keyof Contents, id: string): Edit {
  return { collection, id, row: null };
}

async function readTable(
  records: RecordStorage,
  name: string,
): Promise<[string, Map<string, unknown>]> {
  const table = new Map<string, unknown>();
  for (const json of await records.read(name)) {
    const row = JSON.parse(json) as AnyRow;
    table.set(row.id, row);
  }
  return [name, new Table(table)];
}

/** The local database, mirrored in memory. A table that changes is replaced, never altered. */
export async function openLedger(
  records: RecordStorage,
  onChange: (edits: Edit[], before: Contents) => void,
): Promise<Ledger> {
  let tables = Object.fromEntries(await Promise.all(NAMES.map((name) => readTable(records, name))));
  let queue: Promise<unknown> = Promise.resolve();
  let closed = false;
  const contents = (): Contents => tables as unknown as Contents;

  async function commit(edits: Edit[]): Promise<void> {
    if (!edits.length) return;
    await records.commit(
      edits.map(({ collection, id, row }) => ({
        collection,
        id,
        json: row ? JSON.stringify(row) : null,
      })),
    );
    const before = contents();
    const changed: typeof tables = {};
    for (const { collection, id, row } of edits) {
      const table = (changed[collection] ??= new Table(tables[collection]));
      if (row) table.set(id, row);
      else table.delete(id);
    }
    tables = { ...tables, ...changed };
    onChange(edits, before);
  }

  return {
    contents,
    change(plan) {
      if (closed) return Promise.reject(new Error('The account is closed'));
      const turn = queue.then(() => commit(plan(contents())));
      queue = turn.catch(() => {});
      return turn;
    },
    async close() {
      closed = true;
      await queue;
    },
  };
}
