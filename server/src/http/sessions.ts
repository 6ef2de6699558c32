import { setImmediate } from 'node:timers/promises';
import { Refusal } from '@sqo/domain/refusals';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import { dateOn, DAY, type Clock } from '../clock';
import type { Connection, Db } from '../db/connection';
import { announce, type Topic } from '../sync/bus';
import { newSecret, sha256 } from './secrets';

/** A session ends once it has gone unused for this long. */
const LIFETIME = 90 * DAY;
/** One more ends the session that has gone unused the longest. */
export const SESSIONS_PER_ACCOUNT = 50;

export const SESSIONS_ENDED: Topic<{ userId: string }> = { name: 'sessions_ended' };

export interface Sessions {
  /** Returns the new session's token, of which only a hash is stored. */
  start(tx: Db, userId: string): Promise<string>;
  userOf(token: string): Promise<string | null>;
}

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Your session has ended. Please sign in again.');
}

/** A browser's WebSocket can set no header, so there the token comes as a subprotocol. */
export function bearerToken({ headers }: FastifyRequest): string {
  const offered = headers.authorization ?? headers['sec-websocket-protocol'] ?? '';
  return /^bearer[, ]+(\S+)$/i.exec(offered)?.[1] ?? '';
}

interface StoredSession {
  tokenHash: Buffer;
  userId: string;
  expires: number;
}

/** Requests that arrive together share one query. Nothing is kept, so an ended session ends at once. */
function createFinder(pool: pg.Pool): (tokenHash: Buffer) => Promise<StoredSession | undefined> {
  const wanted: Buffer[] = [];
  let found: Promise<StoredSession[]>;

  async function findWanted(): Promise<StoredSession[]> {
    await setImmediate();
    const { rows } = await pool.query<StoredSession>({
      name: 'sessions',
      // The subquery hides the array's length from the planner, which then keeps one plan.
      text: `select token_hash as "tokenHash", user_id as "userId", ms(expires_at) as expires
        from sessions where token_hash = any((select $1::bytea[])::bytea[])`,
      values: [wanted.splice(0)],
    });
    return rows;
  }

  return async (tokenHash) => {
    if (wanted.push(tokenHash) === 1) found = findWanted();
    return (await found).find((session) => session.tokenHash.equals(tokenHash));
  };
}

export function createSessions({ db, pool }: Connection, clock: Clock): Sessions {
  const find = createFinder(pool);
  return {
    async start(tx, userId) {
      const leastUsed = tx
        .selectFrom('sessions')
        .select('tokenHash')
        .where('userId', '=', userId)
        .orderBy('expiresAt', 'desc')
        .offset(SESSIONS_PER_ACCOUNT - 1);
      const ended = await tx
        .deleteFrom('sessions')
        .where('tokenHash', 'in', leastUsed)
        .executeTakeFirst();
      if (ended.numDeletedRows) await announce(tx, SESSIONS_ENDED, { userId });
      const token = newSecret();
      await tx
        .insertInto('sessions')
        .values({ tokenHash: sha256(token), userId, expiresAt: dateOn(clock, LIFETIME) })
        .execute();
      return token;
    },

    async userOf(token) {
      const tokenHash = sha256(token);
      const session = await find(tokenHash);
      if (!session || session.expires <= clock.now()) return null;
      if (session.expires < clock.now() + LIFETIME - DAY) {
        await db
          .updateTable('sessions')
          .set({ expiresAt: dateOn(clock, LIFETIME) })
          .where('tokenHash', '=', tokenHash)
          .execute();
      }
      return session.userId;
    },
  };
}
