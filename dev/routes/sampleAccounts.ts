import { hash } from '@node-rs/argon2';
import { dateOn } from '@sqo/server/clock';
import { admit, type UserRow } from '@sqo/server/features/accounts/access';
import { firstAllowance } from '@sqo/server/features/allowance/allowance';
import type { Services } from '@sqo/server/services';
import type { FastifyInstance } from 'fastify';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../samples/accounts';

export async function sampleAccountRoutes(api: FastifyInstance, services: Services): Promise<void> {
  const passwordHash = await hash(SAMPLE_PASSWORD);

  /** Also undoes a deletion or a password reset, so that what the page shows works again. */
  function provide(email: string): Promise<UserRow> {
    return services.db
      .insertInto('users')
      .values({
        email,
        passwordHash,
        createdAt: dateOn(services.clock),
        ...firstAllowance(services),
      })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  for (const [name, email] of Object.entries(SAMPLE_ACCOUNTS)) {
    await provide(email);
    api.post(`/sign-in/${name}`, async () => admit(services, services.db, await provide(email)));
  }
}
