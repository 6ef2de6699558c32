import { randomBytes } from 'node:crypto';
import { databaseUrl, onServer } from '../../dev/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own, for a test, an eval or a benchmark. The server migrates it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `study_test_${randomBytes(6).toString('hex')}`;
  await onServer((client) => client.query(`create database ${name}`));
  return {
    url: databaseUrl(name),
    drop: async () =>
      void (await onServer((client) =>
        client.query(`drop database if exists ${name} with (force)`),
      )),
  };
}
