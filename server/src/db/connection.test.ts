import { expect, test } from 'vitest';
import { databaseUrl, withClient } from '../../../dev/database';
import { explainFailure } from './connection';

const adviceFor = (url) =>
  withClient(url, async () => '').catch((error) => explainFailure(error, url).message);

test('a server that is not there gets one line with the fix', async () => {
  expect(await adviceFor('postgres:///study?host=/no/such/folder')).toMatch(
    /^PostgreSQL does not answer .* Start it, or set DATABASE_URL=\S+$/,
  );
});

test('a missing role or database gets one line with the fix', async () => {
  const url = new URL(databaseUrl('postgres'));
  url.searchParams.set('user', 'no_such_role');
  expect(await adviceFor(url.href)).toMatch(/^PostgreSQL .*"no_such_role".*DATABASE_URL=\S+$/);
  expect(await adviceFor(databaseUrl('no_such_database'))).toMatch(/createdb no_such_database$/);
});

test.each([
  ['28P01', /right password for "pupil"/],
  ['42501', /alter role "pupil" createdb/],
])("PostgreSQL's error %s gets its fix, without the password", (code, fix) => {
  const { message } = explainFailure({ code }, 'postgres://pupil:hunter2@localhost/study');
  expect(message).toMatch(fix);
  expect(message).not.toContain('hunter2');
});
