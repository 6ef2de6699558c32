import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@sqo/domain/refusals';
import type { Limit } from '../../http/limits';
import type { Services } from '../../services';

export const WRONG_PASSWORDS: Limit = { of: 'wrong passwords', max: 10, minutes: 15 };

/** Takes as long with no hash as with one, so that timing does not tell which accounts exist. */
export async function matches(stored: string | null | undefined, secret: string): Promise<boolean> {
  return stored ? verify(stored, secret) : hash(secret).then(() => false);
}

/** Asks a signed-in user for their password again. Call it outside any transaction. */
export async function confirmPassword(
  { db, limits }: Pick<Services, 'db' | 'limits'>,
  userId: string,
  password: string,
): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  await limits.guess(WRONG_PASSWORDS, userId, async () => {
    if (await matches(user?.passwordHash, password)) return;
    throw new Refusal('invalid', 'Wrong password.', { field: 'password' });
  });
}
