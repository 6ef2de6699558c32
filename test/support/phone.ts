import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Account } from '@sqo/app/data/account';
import { startClient, type Client } from '@sqo/app/data/client';
import type { Host, Network } from '@sqo/app/data/host';
import { sendable } from '@sqo/app/data/outbox';
import type { Pace } from '@sqo/app/data/pace';
import type { AccountState } from '@sqo/app/data/state';
import { accountEndpoints, type Session } from '@sqo/domain/accounts';
import { questionImagePath } from '@sqo/domain/questions';
import type { Tables } from '@sqo/domain/sync';
import WebSocket from 'ws';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { PASSWORD } from './user';

/** Stands between the phone and the server. `fetch(request)` passes a request on. */
export type Wire = (request: Request) => Promise<Response>;

/** A phone's machine: real HTTP and sockets with a switch, and a keychain and a disk in memory. */
export interface TestHost extends Host {
  storage: MemoryStorage;
  wire: Wire;
  /** Likewise for what the phone sends over its socket, which `pass` passes on. */
  socketWire: (pass: () => void) => void;
  setOnline(online: boolean): void;
  dropSockets(): void;
}

export function createTestHost(): TestHost {
  const sockets = new Set<WebSocket>();
  const watchers = new Set<(online: boolean) => void>();
  let online = true;
  let secret: string | null = null;

  const network: Network = {
    fetch: (input, init) =>
      online ? host.wire(new Request(input, init)) : Promise.reject(new TypeError('Offline')),
    openSocket(url, protocols, listener) {
      const socket = new WebSocket(url, protocols)
        .on('open', () => listener.onOpen())
        .on('message', (text: Buffer) => listener.onMessage(text.toString()))
        .on('error', () => {})
        .on('close', () => sockets.delete(socket) && listener.onClose());
      sockets.add(socket);
      return {
        send: (text) => host.socketWire(() => socket.send(text)),
        close: () => socket.terminate(),
      };
    },
    watch(_serverUrl, onChange) {
      watchers.add(onChange);
      onChange(online);
      return () => void watchers.delete(onChange);
    },
  };

  const host: TestHost = {
    network,
    storage: createMemoryStorage(network),
    keychain: { read: async () => secret, write: async (value) => void (secret = value) },
    newId: randomUUID,
    wire: fetch,
    socketWire: (pass) => pass(),
    setOnline(value) {
      online = value;
      watchers.forEach((watcher) => watcher(online));
    },
    dropSockets: () => sockets.forEach((socket) => socket.terminate()),
  };
  return host;
}

/** The app's real data layer, with no screens. */
export class TestPhone {
  client!: Client;
  readonly host = createTestHost();

  constructor(
    private readonly serverUrl: string,
    private readonly pace: Pace = { retryMs: 10, idleMs: 60_000 },
  ) {}

  get account(): Account {
    return this.client.store.getState().account!;
  }

  get state(): AccountState {
    return this.account.store.getState();
  }

  /** What it shows, as plain maps to compare with a fresh fetch. */
  get tables(): Tables {
    const tables = Object.entries<Iterable<[string, unknown]>>(this.state.tables);
    return Object.fromEntries(tables.map(([name, rows]) => [name, new Map(rows)])) as Tables;
  }

  /** Starts the app afresh, from what the keychain and the disk hold. */
  async restart(): Promise<void> {
    await this.close();
    this.client = await startClient(this.host, this.serverUrl, this.pace);
  }

  async signIn(email: string): Promise<void> {
    const body = { email, password: PASSWORD };
    await this.client.enter(await this.client.publicApi().call(accountEndpoints.signIn, { body }));
  }

  /** Saves a question as Review does, and returns its id. */
  async capture({
    photo,
    typedText = null,
    courseId = null,
  }: {
    photo?: Buffer;
    typedText?: string | null;
    courseId?: string | null;
  }): Promise<string> {
    const { account } = this;
    const id = randomUUID();
    if (photo) {
      this.host.storage.temporary.set(id, photo);
      await account.photos.keep(questionImagePath(account.userId, id), id);
    }
    const args = { id, courseId, typedText, hasPhoto: Boolean(photo), createdAt: Date.now() };
    await account.write({ type: 'question.create', args });
    return id;
  }

  /** Waits until all that can be sent is, and the phone has caught up. */
  async settle(): Promise<void> {
    while (sendable(this.state.outbox, () => true).length) await sleep(5);
    await this.account.sync.now();
  }

  async close(): Promise<void> {
    await this.client?.store.getState().account?.close('keep');
  }
}

/** A phone that is signed in with this session and has fetched everything. */
export async function startTestPhone(
  serverUrl: string,
  { token, userId, email }: Session,
  pace?: Pace,
): Promise<TestPhone> {
  const phone = new TestPhone(serverUrl, pace);
  await phone.restart();
  await phone.client.enter({ token, userId, email });
  await phone.settle();
  return phone;
}
