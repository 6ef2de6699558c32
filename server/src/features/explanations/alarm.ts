/** Lets a loop sleep between looks, and be woken early. A ring while it is awake is not lost. */
export interface Alarm {
  ring: () => void;
  sleep(ms: number): Promise<void>;
}

export function createAlarm(): Alarm {
  let ring = (): void => {};
  const nextRing = (): Promise<void> => new Promise((resolve) => (ring = resolve));
  let rung = nextRing();
  return {
    ring: () => ring(),
    async sleep(ms) {
      const timer = setTimeout(ring, ms);
      await rung;
      clearTimeout(timer);
      rung = nextRing();
    },
  };
}
