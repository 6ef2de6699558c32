import {
  COLLECTION_NAMES,
  ruleOf,
  type AnyRow,
  type CollectionName,
  type RowOf,
  type Tables,
} from '@sqo/domain/sync';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { OutboxEntry } from './outbox';
import { Table } from './table';

export type ShownTables = { readonly [Name in CollectionName]: ReadonlyMap<string, RowOf<Name>> };

/** What screens read. A table or row keeps its identity for as long as nothing touches it. */
export interface AccountState {
  /** The confirmed rows, with the outbox replayed on top. */
  tables: ShownTables;
  outbox: readonly OutboxEntry[];
  /** False with no network, and while the server does not answer. */
  online: boolean;
  /** Whether the socket is open. */
  live: boolean;
  /** False until this phone has once fetched everything. */
  fetched: boolean;
  /** How many records this phone has that a server restored from a backup lacks. */
  lacking: number;
  /** Add it to this phone's time for the server's. */
  clockOffset: number;
}

export type AccountStore = StoreApi<AccountState>;

export type AnyTables = Record<CollectionName, Map<string, AnyRow>>;

function tablesOf(table: (name: CollectionName) => Map<string, AnyRow>): AnyTables {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, table(name)])) as AnyTables;
}

export function emptyTables(): AnyTables {
  return tablesOf(() => new Map());
}

export function createAccountStore(): AccountStore {
  return createStore<AccountState>(() => ({
    tables: emptyTables() as Tables,
    outbox: [],
    online: true,
    live: false,
    fetched: false,
    lacking: 0,
    clockOffset: 0,
  }));
}

/** Leaves `confirmed` as it is: a table is copied when a write first reaches for it. */
export function replay(
  confirmed: AnyTables,
  outbox: readonly OutboxEntry[],
  userId: string,
): ShownTables {
  const copies: Partial<AnyTables> = {};
  const draft = new Proxy(confirmed, {
    get: (_, name: CollectionName) => (copies[name] ??= new Table(confirmed[name])),
  });
  for (const { type, args } of outbox) ruleOf(type).apply(args, draft as Tables, userId);
  return tablesOf((name) => copies[name] ?? confirmed[name]) as Tables;
}
