import type { Session } from '@sqo/domain/accounts';
import { Refusal } from '@sqo/domain/refusals';
import type { Selectable } from 'kysely';
import { dateOn } from '../../clock';
import type { Db } from '../../db/connection';
import type { Tables } from '../../db/tables';
import { sha256 } from '../../http/secrets';
import { SESSIONS_ENDED } from '../../http/sessions';
import type { Services } from '../../services';
import { announce } from '../../sync/bus';
import { asUser } from '../../sync/ownership';
import type { Writer } from '../../sync/push';
import { WRONG_PASSWORDS } from './passwords';

export type UserRow = Selectable<Tables['users']>;

export function findUser(
  db: Db,
  by: { email: string } | { id: string },
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(by))
    .executeTakeFirst();
}

/** `user` has to be read under its lock, or a session could outlive a reset or a suspension. */
export async function admit(
  { sessions }: Pick<Services, 'sessions'>,
  tx: Db,
  user: UserRow,
): Promise<Session> {
  if (user.suspendedAt) {
    throw new Refusal('not_allowed', "This account is suspended. Ask the server's operator.");
  }
  return { token: await sessions.start(tx, user.id), userId: user.id, email: user.email };
}

/** Ends the user's sessions and their sockets: all of them, or the one with this token. */
export async function endSessions({ tx, userId }: Writer, token?: string): Promise<void> {
  const tokenHash = token === undefined ? undefined : sha256(token);
  await tx
    .deleteFrom('sessions')
    .where((where) => where.and({ userId, tokenHash }))
    .execute();
  await announce(tx, SESSIONS_ENDED, { userId });
}

/** Gives the account to whoever has just proved that they read its mail, and to nobody else. */
export async function handOver(
  { clock, limits }: Pick<Services, 'clock' | 'limits'>,
  writer: Writer,
  passwordHash: string,
): Promise<void> {
  const { tx, userId } = writer;
  const { email } = await tx
    .updateTable('users')
    .set({ passwordHash, emailConfirmedAt: dateOn(clock) })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await tx.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
  await limits.forget(WRONG_PASSWORDS, email, tx);
  await endSessions(writer);
}

/** A suspended account keeps its records, but has no session and can start none. */
export function setSuspended(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  suspended: boolean,
): Promise<void> {
  return asUser(db, userId, async (tx) => {
    const suspendedAt = suspended ? dateOn(clock) : null;
    await tx.updateTable('users').set({ suspendedAt }).where('id', '=', userId).execute();
    if (suspended) await endSessions({ tx, userId });
  });
}
