import { sql } from 'kysely';
import type { Db } from '../db/connection';

/** A phone repeats only the writes whose reply it missed, and those are never this far back. */
const RECEIPTS_PER_ACCOUNT = 100_000;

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
