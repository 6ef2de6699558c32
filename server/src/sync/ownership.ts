import { withCommas } from '@sqo/domain/fields';
import { notAllowed, Refusal } from '@sqo/domain/refusals';
import type { CollectionName } from '@sqo/domain/sync';
import { sql } from 'kysely';
import type { Db, Tx } from '../db/connection';
import type { Tables } from '../db/tables';
import { signedOut } from '../http/sessions';

/**
 * Comes before any change to the user's records, and after any room's lock, so that locks are
 * always taken in one order. False if the account is gone.
 */
export async function lockUser(tx: Tx, userId: string): Promise<boolean> {
  const user = tx.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate();
  return (await user.executeTakeFirst()) !== undefined;
}

/** A transaction that holds the user's lock. */
export function asUser<T>(db: Db, userId: string, work: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction().execute(async (tx) => {
    if (!(await lockUser(tx, userId))) throw signedOut();
    return work(tx);
  });
}

/** Whether the user has this record, or had it and deleted it. */
export async function everOwned(
  tx: Db,
  userId: string,
  collection: CollectionName,
  id: string,
): Promise<boolean> {
  const change = tx
    .selectFrom('changes')
    .select('id')
    .where((where) => where.and({ userId, collection, id }));
  return (await change.executeTakeFirst()) !== undefined;
}

/** Lets a write to a record deleted on another phone pass, but not one to a stranger's record. */
export async function requireEverOwned(...record: Parameters<typeof everOwned>): Promise<void> {
  if (!(await everOwned(...record))) throw notAllowed();
}

export interface Quota {
  table: keyof Tables;
  /** In the plural, as the refusal words it. */
  of: string;
  max: number;
}

/** For a table in the user's feed. An account with fewer changes than `max` needs no count. */
export async function requireRoom(
  tx: Tx,
  userId: string,
  { table, of, max }: Quota,
): Promise<void> {
  const { rows } = await sql<{ full: boolean }>`
    select case when latest_version(${userId}) >= ${max}
      then (select count(*) >= ${max} from ${sql.table(table)} where user_id = ${userId}) end as full
  `.execute(tx);
  if (rows[0]?.full) {
    throw new Refusal(
      'over_limit',
      `An account holds ${withCommas(max)} ${of}. Delete some first.`,
    );
  }
}
