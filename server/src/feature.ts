import type { Reading } from './http/metrics';
import type { Router } from './http/router';
import type { Feeds, Pull } from './sync/pull';
import type { WriteHandlers } from './sync/push';

/** What one folder of `features/` adds to the server. */
export interface Feature {
  /** `pull` reads an account's records as its phones get them. */
  routes?(router: Router, pull: Pull): void;
  writes?: WriteHandlers;
  feeds?: Feeds;
  metrics?: Reading[];
  /** Starts its background work. */
  start?(): Promise<void>;
  /** Runs first at shutdown, to let go of requests that would keep the server open. */
  stop?(): Promise<void>;
}
