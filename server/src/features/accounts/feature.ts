import { accountEndpoints } from '@sqo/domain/accounts';
import { dateOn } from '../../clock';
import type { Feature } from '../../feature';
import { bearerToken } from '../../http/sessions';
import type { Mailer } from '../../mailer';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { allowanceFields } from '../allowance/allowance';
import { endSessions } from './access';
import { deleteAccount } from './deletion';
import { MAIL_CODE, mailCode } from './mailedCodes';
import { confirmPassword } from './passwords';
import { serveReset } from './reset';
import { serveSignIn } from './signIn';

export function accounts(services: Services, mailer: Mailer): Feature {
  const { db, clock, jobs, settings } = services;
  return {
    routes(router) {
      serveSignIn(router, services);
      serveReset(router, services);
      router.add(accountEndpoints.signOut, async ({ userId, request }) => {
        await asUser(db, userId, (tx) => endSessions({ tx, userId }, bearerToken(request)));
        return {};
      });
      router.add(accountEndpoints.deleteAccount, async ({ userId, body }) => {
        await confirmPassword(services, userId, body.password);
        await deleteAccount(services, userId);
        return {};
      });
    },

    writes: {
      'profile.edit': {
        run: ({ tx, userId }, changes) =>
          tx
            .updateTable('users')
            .set({ ...changes, id: userId })
            .where('id', '=', userId)
            .execute(),
      },
    },

    feeds: {
      users: {
        from: 'users where id = change.id',
        fields: {
          id: 'id',
          email: 'email',
          displayName: 'display_name',
          defaultStyle: 'default_style',
          createdAt: 'ms(created_at)',
          ...allowanceFields(settings),
        },
      },
    },

    async start() {
      await jobs.work(MAIL_CODE, (order) => mailCode(services, mailer, order), {
        localConcurrency: 2,
      });
      await jobs.repeat('forget-expired', '17 * * * *', async () => {
        for (const table of ['sessions', 'mailedCodes', 'tallies'] as const) {
          await db.deleteFrom(table).where('expiresAt', '<', dateOn(clock)).execute();
        }
      });
    },
  };
}
