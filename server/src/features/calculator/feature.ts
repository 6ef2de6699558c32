import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { Explain } from '../explanations/explain';
import { asItself, guardedBy, underClaim } from './access';
import { serveAnswers } from './answers';
import { serveLists } from './lists';
import { serveStatus } from './status';
import { serveWrites } from './writes';

/** The protocol that a calculator speaks, as docs/calculator-protocol.md describes it. */
export function calculator(services: Services, explain: Explain): Feature {
  return {
    routes(router) {
      serveStatus(guardedBy(asItself, router, services.pool), services);
      const add = guardedBy(underClaim, router, services.pool);
      serveLists(add, services);
      serveWrites(add, services);
      serveAnswers(add, services, explain);
    },
  };
}
