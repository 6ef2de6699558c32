import { useEffect, useState } from 'react';

const TICK_MS = 15_000;

/** The time, kept fresh enough for "3 min ago" and for things that expire on screen. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
