import { parseOrRefuse, Refusal } from '@sqo/domain/refusals';
import { COLLECTION_NAMES, ruleOf, type Write } from '@sqo/domain/sync';
import { formerId, rowsWorthKeeping, writesToResend } from './formerRows';
import { drop, put, type Contents, type Edit, type Ledger, type Position } from './ledger';
import type { OutboxEntry } from './outbox';
import { replay, type AccountState } from './state';

interface Page {
  changes: Edit[];
  cursor: string;
  more: boolean;
  restarted: boolean;
}

/** What the user can do to the outbox. */
export interface Writing {
  /** Resolves once the writes are on disk and shown. Rejects with a `Refusal`, having kept none. */
  write: (...writes: Write[]) => Promise<void>;
  /** Clears a failed entry's failure, so that it is sent again. */
  retry: (entryId: string) => Promise<void>;
  discard: (entryId: string) => Promise<void>;
  /** Queues what a restored server lacks. */
  resendLacking: () => Promise<void>;
  forgetLacking: () => Promise<void>;
}

/** The phone's copy of the account: how writes and the server's replies change the ledger. */
export interface Replica extends Writing {
  cursor(): string | null;
  /** Stores a page of changes, and removes the accepted entries whose effect it shows. */
  receive(page: Page, accepted: OutboxEntry[]): Promise<void>;
  fail(entryId: string, failure: string): Promise<void>;
}

export function notStored(): Refusal {
  return new Refusal('over_limit', "Couldn't save on this phone. Free some space and try again.");
}

export function shownState(contents: Contents, userId: string): Partial<AccountState> {
  const outbox = [...contents.outbox.values()].sort((a, b) => a.order - b.order);
  const fetched = contents.sync.get('position')?.fetched ?? false;
  const lacking = fetched
    ? [...contents.former.values()].filter((row) => writesToResend([row], contents).length).length
    : 0;
  return { tables: replay(contents, outbox, userId), outbox, fetched, lacking };
}

function pageEdits(contents: Contents, { changes, cursor, more, restarted }: Page): Edit[] {
  const known = contents.sync.get('position');
  const fetched = !more || (!restarted && Boolean(known?.fetched));
  if (!restarted && known?.cursor === cursor && known.fetched === fetched) return [];
  const position: Position = { id: 'position', cursor, fetched };
  const restart = restarted
    ? [
        ...rowsWorthKeeping(contents).map((row) => put('former', row)),
        ...COLLECTION_NAMES.flatMap((name) =>
          [...contents[name].keys()].map((id) => drop(name, id)),
        ),
      ]
    : [];
  // A record that the restored server knows as deleted is not one that it lacks.
  const deleted = restarted || contents.former.size ? changes.filter(({ row }) => !row) : [];
  return [
    ...restart,
    ...deleted.map(({ collection, id }) => drop('former', formerId(collection, id))),
    ...changes,
    put('sync', position),
  ];
}

export function createReplica(ledger: Ledger, newId: () => string): Replica {
  function queue({ outbox }: Contents, writes: Write[]): Edit[] {
    const queued = [...outbox.values()];
    const failedLanes = new Set(queued.filter((entry) => entry.failure).map((entry) => entry.lane));
    let order = queued.reduce((last, entry) => Math.max(last, entry.order), 0);
    return writes.flatMap(({ type, args: given }) => {
      const rule = ruleOf(type);
      const args = parseOrRefuse(rule.args, given);
      const lane = rule.lane(args);
      const entry: OutboxEntry = { id: newId(), order: ++order, type, args, lane, failure: null };
      const moot =
        rule.deletes && failedLanes.has(lane) ? queued.filter((other) => other.lane === lane) : [];
      return [...moot.map(({ id }) => drop('outbox', id)), put('outbox', entry)];
    });
  }

  function setFailure(entryId: string, failure: string | null): Promise<void> {
    return ledger.change(({ outbox }) => {
      const entry = outbox.get(entryId);
      return entry ? [{ collection: 'outbox', id: entryId, row: { ...entry, failure } }] : [];
    });
  }

  const forgetFormer = ({ former }: Contents): Edit[] =>
    [...former.keys()].map((id) => drop('former', id));

  return {
    cursor: () => ledger.contents().sync.get('position')?.cursor ?? null,

    async receive(page, accepted) {
      await ledger.change((contents) => [
        ...pageEdits(contents, page),
        ...accepted.map(({ id }) => drop('outbox', id)),
      ]);
      if (page.more) return;
      await ledger.change((contents) =>
        [...contents.former.values()]
          .filter((row) => !writesToResend([row], contents).length)
          .map(({ id }) => drop('former', id)),
      );
    },

    write: (...writes) =>
      ledger
        .change((contents) => queue(contents, writes))
        .catch((error: unknown) => {
          throw error instanceof Refusal ? error : notStored();
        }),
    fail: setFailure,
    retry: (entryId) => setFailure(entryId, null),
    discard: (entryId) => ledger.change(() => [drop('outbox', entryId)]),
    resendLacking: () =>
      ledger.change((contents) => [
        ...queue(contents, writesToResend(contents.former.values(), contents)),
        ...forgetFormer(contents),
      ]),
    forgetLacking: () => ledger.change(forgetFormer),
  };
}
