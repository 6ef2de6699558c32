import { sql } from 'kysely';
import { HOUR } from '../../clock';
import type { Db } from '../../db/connection';
import type { Tables } from '../../db/tables';
import type { MediaFile } from '../../photos/mediaFolder';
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

interface OwnersFiles {
  ownerId: string;
  /** Each path, with the id of its record. */
  files: Map<string, string | undefined>;
}

/** The files older than `before`, one owner at a time: a school's millions would not fit in memory. */
async function* byOwner(
  listed: AsyncIterable<MediaFile>,
  before: number,
): AsyncGenerator<OwnersFiles> {
  let group: OwnersFiles | undefined;
  for await (const { path, modifiedAt } of listed) {
    const [, ownerId, recordId] = SHELVED.exec(path) ?? [];
    if (!ownerId || modifiedAt.getTime() >= before) continue;
    if (group?.ownerId !== ownerId) {
      if (group) yield group;
      group = { ownerId, files: new Map() };
    }
    group.files.set(path, recordId);
  }
  if (group) yield group;
}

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

  const before = clock.now() - shelf.graceHours * HOUR;
  for await (const { ownerId, files } of byOwner(media.list(`/${shelf.folder}`), before)) {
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
