import { ruleOf, type ArgsOf, type WriteType } from '@sqo/domain/sync';

/** A write that the server has yet to confirm. Stored as it is, so later releases must read it. */
export interface OutboxEntry {
  id: string;
  order: number;
  type: WriteType;
  args: unknown;
  /** For most writes, the id of their record. */
  lane: string;
  /** Why it was given up on. It stays until the user retries or discards it. */
  failure: string | null;
}

export function photoOf(entry: OutboxEntry, userId: string): { id: string; path: string } | null {
  return ruleOf(entry.type).photo?.(entry.args, userId) ?? null;
}

export function describeEntry(entry: OutboxEntry): { title: string; text?: string | null } {
  return ruleOf(entry.type).describe(entry.args);
}

/** The entry of a message that the server has yet to confirm. */
export function entryOf(
  outbox: readonly OutboxEntry[],
  messageId: string,
): OutboxEntry | undefined {
  return outbox.find(
    ({ type, args }) => type === 'message.send' && (args as ArgsOf<typeof type>).id === messageId,
  );
}

/** The entries that can go now: in each lane, those before the first that has failed or must wait. */
export function sendable(
  outbox: readonly OutboxEntry[],
  isReady: (entry: OutboxEntry) => boolean,
): OutboxEntry[] {
  const blocked = new Set<string>();
  return outbox.filter((entry) => {
    if (entry.failure || !isReady(entry)) blocked.add(entry.lane);
    return !blocked.has(entry.lane);
  });
}
