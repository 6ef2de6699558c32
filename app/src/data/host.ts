/** What the data layer needs from the machine it runs on. */
export interface Host {
  keychain: Keychain;
  storage: Storage;
  network: Network;
  /** A random UUID. */
  newId: () => string;
}

/** One secret string that outlives the app. */
export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
}

export interface Storage {
  /** Opens the account's own database and photo folder, creating them on first use. */
  open(accountId: string): Promise<AccountStorage>;
}

export interface AccountStorage {
  records: RecordStorage;
  photos: PhotoFolder;
  close(): Promise<void>;
  /** Closes and removes both the database and the folder. */
  destroy(): Promise<void>;
}

export interface StoredRecord {
  collection: string;
  id: string;
  /** Null removes the record. */
  json: string | null;
}

export interface RecordStorage {
  /** The JSON of each record in a collection, in any order. */
  read(collection: string): Promise<string[]>;
  /** Stores all or none, in the order of the calls, and resolves once they are on disk. */
  commit(records: readonly StoredRecord[]): Promise<void>;
}

/** A flat folder. A file appears in it whole or not at all. */
export interface PhotoFolder {
  /** Takes a picked photo out of temporary storage, leaving `uri` usable until the system purges it. */
  keep(name: string, uri: string): Promise<void>;
  /** Rejects unless the reply is a 200 with an image, which a Wi-Fi login page is not. */
  download(name: string, url: string, headers: Record<string, string>): Promise<void>;
  /** An address that an `Image` can show, or null if there is no such file. */
  locate(name: string): Promise<string | null>;
  /** A multipart body with the file as its `photo` field. */
  asForm(name: string): Promise<FormData>;
  list(): Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
}

export interface Network {
  fetch: typeof fetch;
  openSocket(url: string, protocols: string[], listener: SocketListener): Socket;
  /** Reports now, and on each change, whether the phone is online. Returns a way to stop. */
  watch(serverUrl: string, onChange: (online: boolean) => void): () => void;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the socket never opened. */
  onClose(): void;
}

export interface Socket {
  /** Only once it is open. */
  send(text: string): void;
  close(): void;
}
