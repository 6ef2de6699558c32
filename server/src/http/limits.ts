import { Refusal } from '@sqo/domain/refusals';
import { sql } from 'kysely';
import { dateOn, MINUTE, type Clock } from '../clock';
import type { Db } from '../db/connection';
import { sha256 } from './secrets';

export interface Limit {
  /** What is counted, in the plural, as the refusal words it: "wrong passwords". */
  of: string;
  max: number;
  minutes: number;
}

/** Limits that hold across server processes. */
export interface Limits {
  /**
   * Counts one use by `who`, and refuses past the limit. Inside a transaction, pass it: waiting
   * for a second connection while holding one can drain the pool.
   */
  count(limit: Limit, who: string, tx?: Db): Promise<void>;
  /**
   * Runs a guess, which counts only if it throws. It is counted first, so that guesses made at
   * once cannot all slip in under the limit. Call it outside any transaction.
   */
  guess<T>(limit: Limit, who: string, attempt: () => Promise<T>): Promise<T>;
  forget(limit: Limit, who: string, tx?: Db): Promise<void>;
}

const PERIODS: Record<number, string> = { 1: 'a minute', [24 * 60]: 'a day' };

export function createLimits(db: Db, clock: Clock): Limits {
  const keyOf = (limit: Limit, who: string): Buffer => sha256(`${limit.of}\n${who}`);

  const count: Limits['count'] = async (limit, who, tx = db) => {
    const lapsed = sql`tallies.expires_at <= ${dateOn(clock)}`;
    const counted = await tx
      .insertInto('tallies')
      .values({
        key: keyOf(limit, who),
        count: 1,
        expiresAt: dateOn(clock, limit.minutes * MINUTE),
      })
      .onConflict((conflict) =>
        conflict
          .column('key')
          .doUpdateSet({
            count: sql`case when ${lapsed} then 1 else tallies.count + 1 end`,
            expiresAt: sql`case when ${lapsed} then excluded.expires_at else tallies.expires_at end`,
          })
          .where(sql<boolean>`${lapsed} or tallies.count < ${limit.max}`),
      )
      .returning('count')
      .executeTakeFirst();
    if (counted) return;
    const wait = PERIODS[limit.minutes] ?? `${limit.minutes} minutes`;
    throw new Refusal('too_many', `Too many ${limit.of}. Try again in ${wait}.`);
  };

  return {
    count,
    async guess(limit, who, attempt) {
      await count(limit, who);
      const result = await attempt();
      await db
        .updateTable('tallies')
        .set({ count: sql`greatest(count - 1, 0)` })
        .where('key', '=', keyOf(limit, who))
        .execute();
      return result;
    },
    async forget(limit, who, tx = db) {
      await tx.deleteFrom('tallies').where('key', '=', keyOf(limit, who)).execute();
    },
  };
}
