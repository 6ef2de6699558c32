import { health } from '@sqo/domain/endpoints';
import type pg from 'pg';
import type { Router } from './router';

/**
 * Every phone of a school asks from one address, and takes a refusal for being offline. So there
 * is no rate limit, and those who ask at the same time share one query.
 */
export function serveHealth(router: Router, pool: pg.Pool): void {
  let asking: Promise<unknown> | undefined;
  router.add(
    health,
    async () => {
      await (asking ??= pool.query('select').finally(() => (asking = undefined)));
      return { status: 'ok' as const };
    },
    { logLevel: 'warn', config: { rateLimit: false } },
  );
}
