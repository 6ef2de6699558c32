import type { OutboxEntry } from '../../data/outbox';
import { useAccountState } from '../../session/contexts';

/** The next write of a lane, which is mostly a record's id. If any has failed, it is this one. */
export function useUnsent(lane: string): OutboxEntry | undefined {
  return useAccountState(({ outbox }) => outbox.find((entry) => entry.lane === lane));
}
