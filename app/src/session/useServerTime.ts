import { useEffect, useState } from 'react';
import { useAccountState } from './contexts';

const TICK_MS = 15_000;

/** The server's time, to a few seconds, whatever this phone's clock says. */
export function useServerTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now + useAccountState((state) => state.clockOffset);
}
