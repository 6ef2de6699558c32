import { sql } from 'kysely';
import type { Db, Tx } from '../db/connection';
import type { Tables } from '../db/tables';

/** A phone repeats only the writes whose reply it missed, and those are never this far back. */
const RECEIPTS_PER_ACCOUNT = 100_000;

/** False for a repeat. It can take the user's lock on the way, which saves each write a round trip. */
export async function addReceipt(
  tx: Tx,
  { userId, writeId }: Tables['receipts'],
  { locksUser }: { locksUser: boolean },
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into receipts (user_id, write_id)
    select id, ${writeId} from users where id = ${userId} ${sql.raw(locksUser ? 'for no key update' : '')}
    on conflict do nothing
  `.execute(tx);
  return Boolean(numAffectedRows);
}

export async function forgetOldReceipts(db: Db, keep = RECEIPTS_PER_ACCOUNT): Promise<void> {
  await sql`
    with crowded as materialized (
      select user_id, (
        select number from receipts where user_id = own.user_id
        order by number desc offset ${keep} limit 1
      ) as newest_to_go
      from receipts own group by user_id having count(*) > ${keep}
    )
    delete from receipts using crowded
    where receipts.user_id = crowded.user_id and number <= newest_to_go
  `.execute(db);
}
