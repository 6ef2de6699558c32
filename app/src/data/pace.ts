/** How long the data layer waits. */
export interface Pace {
  /** Before the first retry. Each further one waits twice as long. */
  retryMs: number;
  /** Between syncs when nothing happens, in case an event was lost. */
  idleMs: number;
}

export const USUAL_PACE: Pace = { retryMs: 1000, idleMs: 60_000 };

/** Spread out, so that phones do not all return at once to a server that was down. */
export function backoff(pace: Pace, failures: number): number {
  return pace.retryMs * 2 ** Math.min(failures - 1, 4) * (0.75 + Math.random() / 2);
}
