import { health } from '@sqo/domain/endpoints';
import { Refusal, type RefusalBody, type RefusalCode } from '@sqo/domain/refusals';
import { ruleOf, sync, SYNC_PAGE, type SentWrite } from '@sqo/domain/sync';
import type { Api } from './api';
import type { Events } from './events';
import { photoOf, sendable, type OutboxEntry } from './outbox';
import type { PhotoCache } from './photoCache';
import type { Replica } from './replica';
import type { Retries } from './retries';
import type { AccountStore } from './state';

export interface ExchangeParts {
  userId: string;
  api: Api;
  store: AccountStore;
  replica: Replica;
  photos: PhotoCache;
  sendOverSocket: Events['send'];
  /** Fetches the effects that the feed does not carry, before these writes leave the outbox. */
  beforeSettling: (accepted: OutboxEntry[]) => Promise<void>;
}

/** The ways of emptying the outbox. A request rejects if the server is out of reach. */
export interface Exchange {
  /** Pushes and pulls until there is no more of either. */
  pushAndPull(): Promise<void>;
  /** Deals with one photo that a write waits for. False if there was none. */
  uploadNext(): Promise<boolean>;
  /**
   * Gives each new text message that is first in its room one try over the socket, which is quicker.
   * Its delivery to this phone confirms it. If that does not come soon, a sync takes it like any write.
   */
  hurryMessages(): void;
  hasWritesReady(): boolean;
}

const PASSING: RefusalCode[] = ['server_error', 'photo_missing'];
const ABOUT_THE_PHOTO: RefusalCode[] = ['bad_photo', 'too_large', 'over_limit'];

function asSent({ id, type, args }: OutboxEntry): SentWrite {
  return { id, type, args };
}

export function createExchange(parts: ExchangeParts, retries: Retries): Exchange {
  const { userId, api, store, replica, photos } = parts;
  const tried = new WeakSet<OutboxEntry>();

  function needsUpload(entry: OutboxEntry): boolean {
    const photo = photoOf(entry, userId);
    return photo !== null && !photos.uploaded.has(photo.id);
  }

  function nextBatch(): OutboxEntry[] {
    const isReady = (entry: OutboxEntry): boolean =>
      !retries.isResting(entry) && !needsUpload(entry);
    return sendable(store.getState().outbox, isReady).slice(0, SYNC_PAGE.writes);
  }

  function refuse(entry: OutboxEntry, { error, message }: RefusalBody): Promise<void> {
    photos.uploaded.delete(photoOf(entry, userId)?.id ?? '');
    return PASSING.includes(error)
      ? retries.stumble(entry, message)
      : replica.fail(entry.id, message);
  }

  /** Returns whether the server has more changes. */
  async function syncOnce(batch: OutboxEntry[]): Promise<boolean> {
    for (const entry of batch) tried.add(entry);
    const writes = batch.map(asSent);
    const page = await api.call(
      sync,
      { body: { cursor: replica.cursor(), writes } },
      { timeoutMs: 60_000 },
    );
    const clockOffset = Math.round((page.serverTime - Date.now()) / 1000) * 1000;
    store.setState({ clockOffset });

    const accepted: OutboxEntry[] = [];
    for (const { id, refusal } of page.results) {
      const entry = batch.find((sent) => sent.id === id);
      if (!entry) continue;
      const neverArrived = ruleOf(entry.type).deletes && refusal?.error === 'not_allowed';
      if (!refusal || neverArrived) accepted.push(entry);
      else await refuse(entry, refusal);
    }
    // Their effect may be on a later page. Until then they are sent again, which does nothing.
    const settled = page.more ? [] : accepted;
    if (settled.length) await parts.beforeSettling(settled);
    await replica.receive(page, settled);
    return page.more;
  }

  return {
    hasWritesReady: () => nextBatch().length > 0,

    hurryMessages() {
      const lanes = new Set<string>();
      for (const entry of nextBatch()) {
        const isText = entry.type === 'message.send' && !photoOf(entry, userId);
        const isNext = isText && !tried.has(entry) && !lanes.has(entry.lane);
        lanes.add(entry.lane);
        if (!isNext || !parts.sendOverSocket(asSent(entry))) continue;
        tried.add(entry);
        retries.rest(entry);
      }
    },

    async pushAndPull() {
      while ((await syncOnce(nextBatch())) || nextBatch().length);
    },

    async uploadNext() {
      const entry = sendable(store.getState().outbox, (next) => !retries.isResting(next)).find(
        needsUpload,
      );
      const photo = entry && photoOf(entry, userId);
      if (!entry || !photo) return false;
      try {
        await photos.upload(photo.id, photo.path);
      } catch (error) {
        if (error instanceof Refusal && ABOUT_THE_PHOTO.includes(error.body.error)) {
          await replica.fail(entry.id, error.message);
        } else {
          // Time offline uses no retries: the fault counts only if the server answers otherwise.
          await api.call(health, {});
          await retries.stumble(entry, 'Upload failed');
        }
      }
      return true;
    },
  };
}
