import { Refusal } from '@sqo/domain/refusals';
import { unreachable } from './api';
import { createExchange, type ExchangeParts } from './exchange';
import { sendable } from './outbox';
import { backoff, type Pace } from './pace';
import { createRetries } from './retries';

/** Decides when to talk to the server. Uploads run beside the rest, so a slow photo delays only its lane. */
export interface Sync {
  /** Resolves after an exchange that began after this call. Rejects with a `Refusal`. */
  now(): Promise<void>;
  /** Like `now`, for a caller that does not wait. */
  soon(): void;
  /**
   * Resolves once the server has every write of this lane, and all others that need no upload.
   * With no lane, it waits for every write that has not failed.
   */
  deliver(lane?: string): Promise<void>;
  /** Syncs only if the outbox has something to send. */
  sendWhatIsReady(): void;
  setConnected(connected: boolean): void;
  stop(): void;
}

export function createSync(parts: ExchangeParts, pace: Pace, onSynced: () => void): Sync {
  const { store } = parts;
  const retries = createRetries(parts.replica, pace, sendWhatIsReady);
  const exchange = createExchange(parts, retries);
  let connected = true;
  let failures = 0;
  let uploading = false;
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function wakeIn(ms: number): void {
    clearTimeout(timer);
    if (connected) timer = setTimeout(soon, ms);
  }

  async function run(): Promise<void> {
    next = undefined;
    try {
      if (!connected) throw unreachable();
      await exchange.pushAndPull();
    } catch (error) {
      if (error instanceof Refusal) store.setState({ online: false });
      wakeIn(backoff(pace, ++failures));
      throw error;
    }
    failures = 0;
    store.setState({ online: connected });
    wakeIn(pace.idleMs);
    void upload();
    onSynced();
  }

  function now(): Promise<void> {
    next ??= running.then(run);
    running = next.catch(() => {});
    return next;
  }

  async function upload(): Promise<void> {
    if (uploading) return;
    uploading = true;
    try {
      while (connected && (await exchange.uploadNext())) soon();
    } catch {
      wakeIn(backoff(pace, failures + 1));
    }
    uploading = false;
  }

  function soon(): void {
    void now();
    if (!failures) void upload();
  }

  function sendWhatIsReady(): void {
    exchange.hurryMessages();
    if (exchange.hasWritesReady()) soon();
    else if (!failures) void upload();
  }

  return {
    now,
    soon,
    async deliver(lane) {
      await now();
      await new Promise<void>((resolve, reject) => {
        const look = (): void => {
          const { outbox, online } = store.getState();
          const [waiting] = lane
            ? outbox.filter((entry) => entry.lane === lane)
            : sendable(outbox, () => true);
          if (waiting && !waiting.failure && online) return;
          unsubscribe();
          if (!waiting) resolve();
          else reject(waiting.failure ? new Refusal('conflict', waiting.failure) : unreachable());
        };
        const unsubscribe = store.subscribe(look);
        look();
      });
    },
    sendWhatIsReady,
    setConnected(value) {
      connected = value;
      if (connected) soon();
      else store.setState({ online: false });
    },
    stop() {
      connected = false;
      store.setState({ online: false });
      clearTimeout(timer);
      retries.stop();
    },
  };
}
