import type { Session } from '@sqo/domain/accounts';
import { createApi, type Api } from './api';
import { createChat, type Chat } from './chat';
import { openDrafts, type Drafts } from './drafts';
import { createEvents, type Events } from './events';
import type { Host } from './host';
import { openLedger } from './ledger';
import type { Pace } from './pace';
import { createPhotoCache, type PhotoCache } from './photoCache';
import { createPhotoUpkeep } from './photoUpkeep';
import { createReplica, shownState, type Writing } from './replica';
import { createAccountStore, type AccountStore } from './state';
import { createSync, type Sync } from './sync';

/** The signed-in account on this phone. */
export interface Account extends Writing {
  userId: string;
  email: string;
  store: AccountStore;
  /** For what cannot be queued, such as Explain or joining a room. */
  api: Api;
  photos: PhotoCache;
  chat: Chat;
  drafts: Drafts;
  sync: Pick<Sync, 'now' | 'soon' | 'deliver'>;
  onEvent: Events['listen'];
  newId: () => string;
  close(then: 'keep' | 'erase'): Promise<void>;
}

interface AccountParts {
  host: Host;
  serverUrl: string;
  session: Session;
  pace: Pace;
  onEnded: () => void;
}

export async function openAccount({
  host,
  serverUrl,
  session,
  pace,
  onEnded,
}: AccountParts): Promise<Account> {
  const { network, newId } = host;
  const { userId, email, token } = session;
  const storage = await host.storage.open(userId);
  const drafts = await openDrafts(storage.records);
  const store = createAccountStore();
  const api = createApi(network, serverUrl, { token, onEnded });
  const photos = createPhotoCache(storage.photos, api);

  const ledger = await openLedger(storage.records, (edits, before) => {
    store.setState(shownState(ledger.contents(), userId));
    upkeep.follow(edits, before);
    const touched = new Set(edits.map((edit) => edit.collection));
    if (touched.has('outbox')) sync.sendWhatIsReady();
    if (touched.has('messages')) fetchThumbnails();
  });
  store.setState(shownState(ledger.contents(), userId));
  const replica = createReplica(ledger, newId);
  const upkeep = createPhotoUpkeep(photos, () => ledger.contents(), userId);
  const fetchThumbnails = (): void => void upkeep.fetchThumbnails(() => store.getState().online);

  const events = createEvents({
    network,
    serverUrl,
    token,
    pace,
    onLive(live) {
      if (live === store.getState().live) return;
      store.setState({ live });
      // On opening, to catch up. On closing, to learn whether the server or the session is gone.
      refresh();
    },
  });
  const chat = createChat({ api, ledger, events, pace });
  const sync = createSync(
    {
      userId,
      api,
      store,
      replica,
      photos,
      sendOverSocket: events.send,
      beforeSettling: chat.confirm,
    },
    pace,
    () => {
      chat.afterSync(store.getState().live);
      fetchThumbnails();
    },
  );
  function refresh(): void {
    chat.doubt();
    sync.soon();
  }
  events.listen((event) => event.type === 'changed' && sync.soon());
  const unwatch = network.watch(serverUrl, (connected) => {
    sync.setConnected(connected);
    events.setConnected(connected);
  });

  return {
    ...replica,
    userId,
    email,
    store,
    api,
    photos,
    chat,
    drafts,
    sync: { ...sync, soon: refresh },
    newId,
    onEvent: events.listen,
    async close(then) {
      unwatch();
      sync.stop();
      events.setConnected(false);
      await Promise.all([ledger.close(), drafts.close()]);
      await (then === 'erase' ? storage.destroy() : storage.close());
    },
  };
}
