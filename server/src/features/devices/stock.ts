import { dateOn } from '../../clock';
import type { Db } from '../../db/connection';
import { newSecret, sha256 } from '../../http/secrets';
import type { Services } from '../../services';
import { ownerOf, unlink } from './linking';

interface StockedCalculator {
  id: string;
  owner: string | null;
  lastSeenAt: Date | null;
  provisionedAt: Date;
}

/** Returns what goes into a new calculator. Of the secret, only a hash is stored. */
export async function provisionCalculator({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Promise<{ id: string; secret: string }> {
  const secret = newSecret();
  const { id } = await db
    .insertInto('calculators')
    .values({ secretHash: sha256(secret), provisionedAt: dateOn(clock) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, secret };
}

export function listCalculators(db: Db): Promise<StockedCalculator[]> {
  return db
    .selectFrom('calculators')
    .leftJoin('devices', 'devices.id', 'calculators.id')
    .leftJoin('users', 'users.id', 'devices.userId')
    .select(['calculators.id', 'email as owner', 'lastSeenAt', 'provisionedAt'])
    .orderBy('provisionedAt')
    .execute();
}

/** Unlinks a calculator on its owner's behalf. False if it has none. */
export async function releaseCalculator(db: Db, id: string): Promise<boolean> {
  const userId = await ownerOf(db, id);
  if (userId) await unlink(db, userId, id);
  return userId !== undefined;
}
