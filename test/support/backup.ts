import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** The commands of the operations manual. */
export async function backUp(databaseUrl: string, file: string): Promise<void> {
  await run('pg_dump', ['--format=custom', `--file=${file}`, databaseUrl]);
}

export async function restore(emptyDatabaseUrl: string, file: string): Promise<void> {
  await run('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${emptyDatabaseUrl}`,
    file,
  ]);
}
