import { calculatorEndpoints, type Claim } from '@sqo/domain/calculator';
import { dateOn } from '../../clock';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { issueClaimCode } from '../devices/linking';
import { acknowledgePin } from '../devices/pin';
import { identify, type AddRoute, type Link } from './access';

/** The subquery runs first, and so takes the user's lock before the row's, in one round trip. */
const STORE_READINGS = `
  update devices set battery_pct = $3, wifi_rssi = $4, temperature_c = $5, last_seen_at = $6
  where id = $1 and user_id = (select id from users where id = $2 for no key update)`;

function claimOf({ claimId, name, pinHash, pinNumber, offeredChange }: Link): Claim {
  return {
    id: claimId,
    name,
    pinRequired: pinHash !== null,
    pinOffer: offeredChange && { change: offeredChange, number: pinNumber + 1 },
  };
}

export function serveStatus(add: AddRoute<Link | null>, services: Services): void {
  const { db, pool, clock } = services;

  add(calculatorEndpoints.status, async (link, { body, request }) => {
    if (link) {
      const { deviceId, userId } = link;
      if ('pinAck' in body) {
        await asUser(db, userId, (tx) => acknowledgePin(services, { tx, userId }, deviceId, body));
        ({ link } = await identify(pool, request));
      } else {
        const { batteryPct, wifiRssi, temperatureC } = body;
        const values = [deviceId, userId, batteryPct, wifiRssi, temperatureC, dateOn(clock)];
        await pool.query({ name: 'readings', text: STORE_READINGS, values });
      }
    }
    return { serverTime: clock.now(), claim: link && claimOf(link) };
  });

  add(calculatorEndpoints.claimCode, (_link, { params, body }) =>
    issueClaimCode(services, params.id, body),
  );
}
