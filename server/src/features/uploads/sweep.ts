import { sql } from 'kysely';
import { HOUR } from '../../clock';
import type { Db } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { Services } from '../../services';

/** Files at `/{folder}/{owner's id}/{record's id}…`, and the tables that those ids belong to. */
export interface Shelf {
  folder: string;
  owners: keyof Tables;
  records: keyof Tables;
  ownerColumn: string;
  /** How long a file that no record names is left alone. */
  graceHours: number;
}

const SHELVED = /^\/\w+\/([\da-f-]{36})\/(?:([\da-f-]{36})\w*\.(?:jpg|png)$)?/;

/**
 * Removes the files that no record names. It keeps those of an owner that the database does not
 * know, so that a server pointed at the wrong database destroys nothing.
 */
export async function sweep(
  { db, media, clock }: Pick<Services, 'db' | 'media' | 'clock'>,
  shelf: Shelf,
): Promise<void> {
  async function namedBy(tx: Db, ownerId: string): Promise<Set<string | undefined>> {
    const { rows } = await sql<{ id: string }>`
      select id from ${sql.table(shelf.records)} where ${sql.ref(shelf.ownerColumn)} = ${ownerId}
    `.execute(tx);
    return new Set(rows.map((row) => row.id));
  }

  const filesByOwner = new Map<string, Map<string, string | undefined>>();
  for await (const { path, modifiedAt } of media.list(`/${shelf.folder}`)) {
    const [, ownerId, recordId] = SHELVED.exec(path) ?? [];
    const isOld = modifiedAt.getTime() < clock.now() - shelf.graceHours * HOUR;
    if (!ownerId || !isOld) continue;
    const files = filesByOwner.get(ownerId) ?? new Map<string, string | undefined>();
    filesByOwner.set(ownerId, files.set(path, recordId));
  }

  for (const [ownerId, files] of filesByOwner) {
    // Records claim their files under the owner's lock, so none does between the look and the removal.
    await db.transaction().execute(async (tx) => {
      const owner =
        await sql`select from ${sql.table(shelf.owners)} where id = ${ownerId} for no key update`.execute(
          tx,
        );
      if (!owner.rows.length) return;
      const named = await namedBy(tx, ownerId);
      for (const [path, recordId] of files) if (!named.has(recordId)) await media.remove(path);
    });
  }
}
