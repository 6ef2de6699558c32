import { dateOn } from '@sqo/server/clock';
import { currentAllowance } from '@sqo/server/features/allowance/allowance';
import type { Services } from '@sqo/server/services';
import { asUser } from '@sqo/server/sync/ownership';
import type { FastifyInstance } from 'fastify';

export function allowanceRoutes(api: FastifyInstance, services: Services): void {
  const { db, clock } = services;

  // Ends the period early. Zeroing the count instead would let an open attempt refund below zero.
  api.post('/allowance/refill', async () => {
    for (const { id: userId } of await db.selectFrom('users').select('id').execute()) {
      await asUser(db, userId, async (tx) => {
        await tx
          .updateTable('users')
          .set({ allowanceResetAt: dateOn(clock) })
          .where('id', '=', userId)
          .execute();
        await currentAllowance({ tx, userId }, services);
      });
    }
    return {};
  });
}
