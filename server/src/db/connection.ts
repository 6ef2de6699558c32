import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import { SetupError } from '../settings';
import type { Tables } from './tables';

// pg's default is $USER, which may be unset. psql asks the operating system.
pg.defaults.user ??= userInfo().username;
pg.defaults.parseInt8 = true;

export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export interface Connection {
  db: Db;
  /** For the few statements that every request runs, which are prepared by name. */
  pool: pg.Pool;
}

export function connect(url: string, onError: (error: Error) => void = () => {}): Connection {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 20_000 });
  // A connection that breaks emits an error, whether idle or in use, and the pool replaces it.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', onError));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

/** A failure to use the database at `url`, as one line with the fix where we know it. */
export function explainFailure(error: unknown, url: string): unknown {
  const { host, port, user, database } = new pg.Client({ connectionString: url });
  const { code = '', message = '' } = error as { code?: string; message?: string };
  const example = 'DATABASE_URL=postgres://user:password@localhost:5432/study';
  const fixes: [boolean, string][] = [
    [
      /^E[A-Z_]+$/.test(code) || message.includes('timeout'),
      `PostgreSQL does not answer at ${host}:${port}. Start it, or set ${example}`,
    ],
    [
      code === '28P01' || message.includes('password'),
      `PostgreSQL wants the right password for "${user}". Set ${example}`,
    ],
    [
      code === '28000',
      `PostgreSQL does not let the role "${user}" in. Create it with: sudo -u postgres createuser --createdb ${user}, or set ${example}`,
    ],
    [
      code === '3D000',
      `The database "${database}" does not exist. Create it with: createdb ${database}`,
    ],
    [
      code === '42501',
      `The role "${user}" may not create the database or its tables. As a superuser, run: alter role "${user}" createdb; or make it the owner of "${database}"`,
    ],
  ];
  const fix = fixes.find(([applies]) => applies)?.[1];
  return fix ? new SetupError(fix, { cause: error }) : error;
}
