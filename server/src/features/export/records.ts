import type { CollectionName, RowOf } from '@sqo/domain/sync';
import type { Pull } from '../../sync/pull';

const PAGE = 200;

/** One collection of an account, as its phones get it, read a page at a time. */
export type ReadRecords = <Name extends CollectionName>(name: Name) => AsyncGenerator<RowOf<Name>>;

export function recordsOf(pull: Pull, userId: string): ReadRecords {
  return async function* <Name extends CollectionName>(name: Name) {
    // A record that changes meanwhile comes again on a later page.
    const seen = new Set<string>();
    for (
      let page = await pull(userId, null, PAGE, name);
      ;
      page = await pull(userId, page.cursor, PAGE, name)
    ) {
      for (const { id, row } of JSON.parse(page.changesJson) as {
        id: string;
        row: RowOf<Name> | null;
      }[]) {
        if (row && !seen.has(id)) yield row;
        seen.add(id);
      }
      if (!page.more) return;
    }
  };
}
