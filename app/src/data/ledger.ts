import { COLLECTION_NAMES, type AnyRow } from '@sqo/domain/sync';
import type { FormerRow } from './formerRows';
import type { RecordStorage } from './host';
import type { OutboxEntry } from './outbox';
import { inSlices } from './slices';
import { emptyTables, type AnyTables } from './state';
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

/** Most of an account's bytes, and none of what the first screen shows. */
const READ_LATER = ['explanations'];
const READ_FIRST = [...COLLECTION_NAMES, 'outbox', 'former', 'sync'].filter(
  (name) => !READ_LATER.includes(name),
);

export function put(collection: keyof Contents, row: AnyRow): Edit {
  return { collection, id: row.id, row };
}

export function drop(collection: keyof Contents, id: string): Edit {
  return { collection, id, row: null };
}

/** Rows are parsed at their table's first use or in spare time, so a start waits only for what it shows. */
async function readTables(
  records: RecordStorage,
  names: string[],
): Promise<Record<string, Map<string, unknown>>> {
  const parsers: (() => boolean)[] = [];
  async function readTable(name: string): Promise<[string, Map<string, unknown>]> {
    const unparsed = (await records.read(name)).reverse();
    const rows = new Map<string, unknown>();
    function parseNext(): boolean {
      const json = unparsed.pop();
      if (!json) return false;
      const row = JSON.parse(json) as AnyRow;
      rows.set(row.id, row);
      return true;
    }
    parsers.push(parseNext);
    return [name, Table.filling(rows, unparsed.length, parseNext)];
  }
  const tables = Object.fromEntries(await Promise.all(names.map(readTable)));
  void inSlices(() => parsers.some((parseNext) => parseNext()));
  return tables;
}

/**
 * The local database, mirrored in memory. A table that changes is replaced, never altered. It opens
 * before the answers have been read, and no change is planned until they have.
 */
export async function openLedger(
  records: RecordStorage,
  onChange: (edits: Edit[], before: Contents) => void,
): Promise<Ledger> {
  let tables: Record<string, Map<string, unknown>> = {
    ...emptyTables(),
    ...(await readTables(records, READ_FIRST)),
  };
  let closed = false;
  const contents = (): Contents => tables as unknown as Contents;
  const whole = readTables(records, READ_LATER).then((rest) => {
    tables = { ...tables, ...rest };
    onChange([], contents());
  });
  let queue: Promise<unknown> = whole.catch(() => {});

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
      const turn = queue.then(() => whole).then(() => commit(plan(contents())));
      queue = turn.catch(() => {});
      return turn;
    },
    async close() {
      closed = true;
      await queue;
    },
  };
}
