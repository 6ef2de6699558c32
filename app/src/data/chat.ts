import type { Api } from './api';
import type { Events } from './events';
import type { Ledger } from './ledger';
import type { OutboxEntry } from './outbox';
import type { AccountStore } from './state';

export interface ChatParts {
  userId: string;
  api: Api;
  store: AccountStore;
  ledger: Ledger;
  events: Events;
}

/** Keeps the messages of the account's rooms, which the feed does not carry. */
export interface Chat {
  /** Fetches the messages that these accepted writes made. */
  confirm: (accepted: OutboxEntry[]) => Promise<void>;
  /** Called after each sync. */
  afterSync(): void;
}

export const createChat: (parts: ChatParts) => Chat = () => ({
  confirm: () => Promise.resolve(),
  afterSync() {},
});
