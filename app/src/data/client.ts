import { accountEndpoints, type Session } from '@sqo/domain/accounts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openAccount, type Account } from './account';
import { createApi, type Api } from './api';
import type { Host } from './host';
import { USUAL_PACE } from './pace';
import { keychainSecret, recall, type Remembered } from './remembered';

export interface ClientState {
  serverUrl: string;
  account: Account | null;
  /** The account whose session ended by itself. Signing in to it again finds all its work. */
  expiredEmail: string | undefined;
}

/** Who is signed in on this phone, and to which server. */
export interface Client {
  store: StoreApi<ClientState>;
  /** For the endpoints that need no session. */
  publicApi(): Api;
  /** Only while signed out. */
  setServerUrl(serverUrl: string): Promise<void>;
  /** Takes the session that a sign-in or sign-up returned. */
  enter(session: Session): Promise<void>;
  /** Removes the account's records and photos from the phone, unsent ones too. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

/** Resolves without the network, signed in if the keychain holds a session. */
export async function startClient(
  host: Host,
  defaultServerUrl: string,
  pace = USUAL_PACE,
): Promise<Client> {
  const remembered = (await recall(host.keychain)) ?? { serverUrl: defaultServerUrl };
  const store = createStore<ClientState>(() => ({
    serverUrl: remembered.serverUrl,
    expiredEmail: remembered.expiredEmail,
    account: null,
  }));
  /** Deleting the account ends its session, which the phone may hear of before the reply. */
  let deleting: Promise<unknown> = Promise.resolve();

  function remember(facts: Partial<Remembered>): Promise<void> {
    return host.keychain.write(keychainSecret({ serverUrl: store.getState().serverUrl, ...facts }));
  }

  async function leave(account: Account | null, then: 'keep' | 'erase'): Promise<void> {
    if (!account || account !== store.getState().account) return;
    const expiredEmail = then === 'keep' ? account.email : undefined;
    store.setState({ account: null, expiredEmail });
    await Promise.all([remember({ expiredEmail }), account.close(then)]);
  }

  async function open(session: Session): Promise<void> {
    const onEnded = (): void => void deleting.then(() => leave(account, 'keep')).catch(() => {});
    const account = await openAccount({
      host,
      serverUrl: store.getState().serverUrl,
      session,
      pace,
      onEnded,
    });
    store.setState({ account, expiredEmail: undefined });
  }

  if (remembered.session) await open(remembered.session);
  return {
    store,
    publicApi: () => createApi(host.network, store.getState().serverUrl),
    async setServerUrl(serverUrl) {
      await remember({ serverUrl });
      store.setState({ serverUrl });
    },
    async enter(session) {
      await remember({ session });
      await open(session);
    },
    signOut() {
      const { account } = store.getState();
      account?.api.call(accountEndpoints.signOut, {}).catch(() => {});
      return leave(account, 'erase');
    },
    async deleteAccount(password) {
      const { account } = store.getState();
      const deletion = account?.api
        .call(accountEndpoints.deleteAccount, { body: { password } })
        .then(() => leave(account, 'erase'));
      deleting = Promise.allSettled([deletion]);
      await deletion;
    },
  };
}
