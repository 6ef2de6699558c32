import {
  COLLECTION_NAMES,
  collectionNamed,
  type AnyRow,
  type CollectionName,
  type Write,
} from '@sqo/domain/sync';
import type { AnyTables } from './state';

/** A row as this phone had it before the server was restored from a backup. */
export interface FormerRow {
  id: string;
  collection: CollectionName;
  row: AnyRow;
}

export function formerId(collection: string, id: string): string {
  return `${collection} ${id}`;
}

/** The rows to set aside before fetching everything again. */
export function rowsWorthKeeping(confirmed: AnyTables): FormerRow[] {
  return COLLECTION_NAMES.filter((name) => 'resend' in collectionNamed(name)).flatMap(
    (collection) =>
      [...confirmed[collection].values()].map((row) => ({
        id: formerId(collection, row.id),
        collection,
        row,
      })),
  );
}

export function writesToResend(former: Iterable<FormerRow>, confirmed: AnyTables): Write[] {
  return [...former]
    .sort((a, b) => COLLECTION_NAMES.indexOf(a.collection) - COLLECTION_NAMES.indexOf(b.collection))
    .flatMap(
      ({ collection, row }) =>
        collectionNamed(collection).resend?.(row, confirmed[collection].get(row.id)) ?? [],
    );
}
