import { messageOf } from '@sqo/domain/refusals';
import { useRef, useState } from 'react';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  error: string | undefined;
}

/** Runs `perform` one call at a time: taps that come while it runs do nothing. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => unknown,
): Action<Args> {
  // State alone would let through the taps that arrive before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function runOnce(args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await perform(...args);
    } catch (failure) {
      setError(messageOf(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run: (...args) => void runOnce(args), busy, error };
}
