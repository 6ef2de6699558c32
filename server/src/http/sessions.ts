import { Refusal } from '@sqo/domain/refusals';
import type { FastifyRequest } from 'fastify';
import { dateOn, DAY, type Clock } from '../clock';
import type { Connection, Db } from '../db/connection';
import { newSecret, sha256 } from './secrets';

/** A session ends once it has gone unused for this long. */
const LIFETIME = 90 * DAY;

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

export function createSessions({ db, pool }: Connection, clock: Clock): Sessions {
  return {
    async start(tx, userId) {
      const token = newSecret();
      await tx
        .insertInto('sessions')
        .values({ tokenHash: sha256(token), userId, expiresAt: dateOn(clock, LIFETIME) })
        .execute();
      return token;
    },

    async userOf(token) {
      const tokenHash = sha256(token);
      const { rows } = await pool.query<{ user_id: string; expires: number }>({
        name: 'session',
        text: 'select user_id, ms(expires_at) as expires from sessions where token_hash = $1',
        values: [tokenHash],
      });
      const [session] = rows;
      if (!session || session.expires <= clock.now()) return null;
      if (session.expires < clock.now() + LIFETIME - DAY) {
        await db
          .updateTable('sessions')
          .set({ expiresAt: dateOn(clock, LIFETIME) })
          .where('tokenHash', '=', tokenHash)
          .execute();
      }
      return session.user_id;
    },
  };
}
