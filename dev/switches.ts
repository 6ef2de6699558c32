import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { SampleName } from './samples/questions';

export interface Switches {
  /** By phone name. */
  offline: Record<string, boolean>;
  textScale: number;
  /** Given in place of the next photo taken or picked. */
  nextSample: SampleName | null;
  secondPhone: boolean;
}

const KEY = 'switches';

/** What the dev page sets and its phones obey. Each is its own document, so they meet in storage. */
export const switches = createStore<Switches>()(
  persist((): Switches => ({ offline: {}, textScale: 1, nextSample: null, secondPhone: false }), {
    name: KEY,
  }),
);

window.addEventListener('storage', ({ key }) => {
  if (key === KEY) void switches.persist.rehydrate();
});

export function setOffline(phoneName: string, offline: boolean): void {
  switches.setState((state) => ({ offline: { ...state.offline, [phoneName]: offline } }));
}
