import { sentWrite, SOCKET_WRITES } from '@sqo/domain/sync';
import { LRUCache } from 'lru-cache';
import { MINUTE } from '../clock';
import { createTurns } from '../http/turns';
import type { Push } from './push';

/**
 * Applies the writes that come over sockets, with no reply. One that is refused, malformed or over
 * the limit does nothing: the phone sees no effect, sends it by a sync, and is told why there.
 */
export function socketWrites(push: Push): (userId: string, json: string) => void {
  const counts = new LRUCache<string, number>({ max: 100_000, ttl: MINUTE, noUpdateTTL: true });
  const inTurn = createTurns(1);
  return (userId, json) => {
    const count = (counts.get(userId) ?? 0) + 1;
    counts.set(userId, count);
    if (count > SOCKET_WRITES.perMinute) return;
    inTurn(userId, () => push(userId, [sentWrite.parse(JSON.parse(json))])).catch(() => {});
  };
}
