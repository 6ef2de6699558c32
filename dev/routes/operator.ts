import { dateOn, DAY } from '@sqo/server/clock';
import { issueCoupon } from '@sqo/server/features/cards/coupons';
import { provisionCalculator } from '@sqo/server/features/devices/stock';
import type { Services } from '@sqo/server/services';
import type { FastifyInstance } from 'fastify';

/** What an operator would do with `npm run admin`. */
export function operatorRoutes(api: FastifyInstance, services: Services): void {
  api.post('/calculators', () => provisionCalculator(services));
  api.post('/coupons', async () => {
    const terms = { title: 'Sample coupon', units: 5, usesLeft: 1 };
    const expiresAt = dateOn(services.clock, 30 * DAY);
    return { code: await issueCoupon(services.db, { ...terms, expiresAt }), units: terms.units };
  });
}
