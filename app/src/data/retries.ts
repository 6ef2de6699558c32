import type { OutboxEntry } from './outbox';
import { backoff, type Pace } from './pace';
import type { Replica } from './replica';

const RETRIES = 3;

/** Counts the passing faults of single entries, met while the server was otherwise answering. */
export interface Retries {
  /** Rests the entry before another try or, past the last one, fails it with this message. */
  stumble(entry: OutboxEntry, failure: string): Promise<void>;
  /** Rests the entry for one usual wait, which counts as no fault. */
  rest(entry: OutboxEntry): void;
  isResting(entry: OutboxEntry): boolean;
  stop(): void;
}

export function createRetries(replica: Replica, pace: Pace, onRested: () => void): Retries {
  const stumbles = new Map<string, number>();
  const resting = new Map<string, ReturnType<typeof setTimeout>>();

  function rest(id: string, ms: number): void {
    const wake = (): void => {
      resting.delete(id);
      onRested();
    };
    resting.set(id, setTimeout(wake, ms));
  }

  return {
    async stumble({ id }, failure) {
      const count = (stumbles.get(id) ?? 0) + 1;
      if (count > RETRIES) {
        stumbles.delete(id);
        return replica.fail(id, failure);
      }
      stumbles.set(id, count);
      rest(id, backoff(pace, count));
    },
    rest: ({ id }) => rest(id, pace.retryMs),
    isResting: ({ id }) => resting.has(id),
    stop: () => resting.forEach((timer) => clearTimeout(timer)),
  };
}
