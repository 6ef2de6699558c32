import { existsSync } from 'node:fs';
import { explainFailure } from '@sqo/server/db/connection';
import { SetupError } from '@sqo/server/settings';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL or else, as psql would, the local server's socket. With `name`, that database on it. */
export function databaseUrl(name?: string): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432' } = process.env;
  const host =
    PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const url = URL.parse(
    DATABASE_URL?.trim() || `postgres:///study_dev?host=${host ?? 'localhost'}`,
  );
  if (!url?.protocol.startsWith('postgres')) {
    throw new SetupError('DATABASE_URL must look like postgres://user:password@localhost/study');
  }
  if (name) url.pathname = `/${name}`;
  return url.href;
}

export async function withClient<T>(
  url: string,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Runs work on the server's maintenance database. A failure says how to fix it. */
export async function onServer<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  try {
    return await withClient(databaseUrl('postgres'), work);
  } catch (error) {
    throw explainFailure(error, databaseUrl());
  }
}

/** The address of the database for `npm run dev`, which is created if it is missing. */
export async function prepareDatabase(): Promise<string> {
  const url = databaseUrl();
  try {
    await withClient(url, (client) => client.query('select'));
  } catch (error) {
    if ((error as pg.DatabaseError).code !== NO_SUCH_DATABASE) throw explainFailure(error, url);
    const { database = '' } = new pg.Client({ connectionString: url });
    await onServer((client) => client.query(`create database ${pg.escapeIdentifier(database)}`));
  }
  return url;
}
