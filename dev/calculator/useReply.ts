import { messageOf, Refusal } from '@sqo/domain/refusals';
import { useEffect, useEffectEvent, useState } from 'react';
import { protocol, sync } from './firmware';
import { tell, useRam } from './memory';
import type { Protocol } from './protocol';

/** Asks the server now, after each sync and whenever `key` changes. Gives the latest reply. */
export function useReply<Reply>(
  ask: (protocol: Protocol) => Promise<Reply>,
  key?: string | number,
): Reply | undefined {
  const syncs = useRam((ram) => ram.syncs);
  const [reply, setReply] = useState<Reply>();
  const load = useEffectEvent(() => ask(protocol()));
  useEffect(() => {
    let wanted = true;
    load().then(
      (latest) => wanted && setReply(latest),
      (failure: unknown) => {
        if (wanted) tell(messageOf(failure));
        if (failure instanceof Refusal && failure.body.reason === 'unlinked') void sync();
      },
    );
    return () => {
      wanted = false;
    };
  }, [key, syncs]);
  return reply;
}
