import { sync, SYNC_PAGE } from '@sqo/domain/sync';
import type { Clock } from '../clock';
import type { Router } from '../http/router';
import type { Pull } from './pull';
import type { Push } from './push';

export function serveSync(router: Router, push: Push, pull: Pull, clock: Clock): void {
  router.add(
    sync,
    async ({ userId, body, reply }) => {
      const results = await push(userId, body.writes);
      const { changesJson, ...page } = await pull(userId, body.cursor, body.limit);
      // The changes are JSON already, so they go out without being parsed and written again.
      const rest = JSON.stringify({ results, ...page, serverTime: clock.now() });
      return reply
        .type('application/json')
        .send(`{"changes":${changesJson},${rest.slice(1)}`) as never;
    },
    { bodyLimit: SYNC_PAGE.bytes },
  );
}
