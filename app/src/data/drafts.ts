import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from './host';

const COLLECTION = 'drafts';

/** A form's values, by field. */
export type Draft = Readonly<Record<string, unknown>>;
type DraftsById = Readonly<Record<string, Draft | undefined>>;

/** What has been typed and neither saved nor given up. It never leaves this phone. */
export interface Drafts {
  store: StoreApi<DraftsById>;
  /** Shows at once, and reaches the disk soon after. Undefined removes the draft. */
  set(id: string, draft: Draft | undefined): void;
  /** Waits for the disk. Later changes are ignored, so screens that close with the account keep theirs. */
  close(): Promise<void>;
}

export async function openDrafts(records: RecordStorage): Promise<Drafts> {
  const stored = (await records.read(COLLECTION)).map(
    (json) => JSON.parse(json) as { id: string; draft: Draft },
  );
  const store = createStore<DraftsById>(() =>
    Object.fromEntries(stored.map(({ id, draft }) => [id, draft])),
  );
  const unwritten = new Set<string>();
  let writing = Promise.resolve();
  let closed = false;

  /** Keystrokes that come during one write share the next. */
  async function write(id: string): Promise<void> {
    if (!unwritten.delete(id)) return;
    const draft = store.getState()[id];
    const json = draft ? JSON.stringify({ id, draft }) : null;
    // On a full disk the text is still in its field, and saving it says what is wrong.
    await records.commit([{ collection: COLLECTION, id, json }]).catch(() => {});
  }

  return {
    store,
    set(id, draft) {
      if (closed || draft === store.getState()[id]) return;
      store.setState({ [id]: draft });
      unwritten.add(id);
      writing = writing.then(() => write(id));
    },
    close() {
      closed = true;
      return writing;
    },
  };
}
