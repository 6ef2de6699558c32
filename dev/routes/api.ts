import type { Services } from '@sqo/server/services';
import type { FastifyInstance } from 'fastify';
import type { WatchedBundle } from '../bundle';
import type { Mailbox } from '../mailbox';
import { allowanceRoutes } from './allowance';
import { operatorRoutes } from './operator';
import { sampleAccountRoutes } from './sampleAccounts';
import { tutorRoutes, type TutorState } from './tutor';

interface DevParts {
  services: Services;
  bundle: WatchedBundle;
  mailbox: Mailbox;
  tutor: TutorState;
}

/** What the dev page's panels call, under `/dev/api`. None of it needs a session. */
export async function devRoutes(
  api: FastifyInstance,
  { services, bundle, mailbox, tutor }: DevParts,
): Promise<void> {
  // Any site open in the same browser could otherwise post here.
  api.addHook('onRequest', async ({ headers, host }, reply) => {
    if (headers.origin && URL.parse(headers.origin)?.host !== host) {
      await reply.status(403).send({ message: 'Only the dev page may call this.' });
    }
  });

  api.get('/version', () => bundle.version());
  api.get('/mailbox', () => mailbox.mails());
  tutorRoutes(api, tutor);
  allowanceRoutes(api, services);
  operatorRoutes(api, services);
  await sampleAccountRoutes(api, services);
}
