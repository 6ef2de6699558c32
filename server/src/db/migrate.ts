import { readdirSync, readFileSync } from 'node:fs';
import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './connection';

const FOLDER = new URL('migrations/', import.meta.url);

/** Each migration's name and SQL. A released one is never edited. */
function readMigrations(): [name: string, text: string][] {
  return readdirSync(FOLDER).map((name) => [name, readFileSync(new URL(name, FOLDER), 'utf8')]);
}

/** Safe to run from several processes at once. */
export async function migrate(db: Db): Promise<void> {
  const migrations = readMigrations().map(([name, text]): [string, Migration] => [
    name,
    { up: async (tx) => void (await sql.raw(text).execute(tx)) },
  ]);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
  }).migrateToLatest();
  if (error instanceof Error) throw error;
}
