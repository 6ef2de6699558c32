import type { Claim } from '@sqo/domain/calculator';
import type { Readings } from '@sqo/domain/devices';
import type { SuggestionWord } from '@sqo/domain/words';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Identity, Queued } from './protocol';

export type View =
  | { name: 'home' | 'camera' | 'typing' | 'questions' | 'rooms' }
  | { name: 'question' | 'room'; id: string; title: string }
  | { name: 'answer'; id: string }
  | { name: 'photo'; id: string; roomId: string };

interface Flash {
  identity: Identity | null;
  readings: Readings;
  offline: boolean;
  code: { code: string; expiresAt: number } | null;
  claim: Claim | null;
  queue: Queued[];
  words: SuggestionWord[];
  /** From the home screen to the one on show. */
  trail: View[];
}

const KEY = 'calculator';
const NO_OWNER = { code: null, claim: null, queue: [], words: [], trail: [] };

/** What the calculator keeps through a reload. */
export const useFlash = create<Flash>()(
  persist(
    (): Flash => ({
      ...NO_OWNER,
      identity: null,
      readings: { batteryPct: 72, wifiRssi: -58, temperatureC: 31.5 },
      offline: false,
    }),
    { name: KEY },
  ),
);

// Two tabs show one calculator.
window.addEventListener('storage', ({ key }) => {
  if (key === KEY) void useFlash.persist.rehydrate();
});

interface Ram {
  /** For the line below the screen. */
  notice?: string;
  /** Counts the times that the queue was sent, so that a view can load again after each. */
  syncs: number;
}

export const useRam = create<Ram>(() => ({ syncs: 0 }));

export function eraseOwner(): void {
  useFlash.setState(NO_OWNER);
  tell(undefined);
}

export function tell(notice: string | undefined): void {
  useRam.setState({ notice });
}

/** Leaves `back` views, and then opens `view` if there is one. */
export function go({ back = 0, view }: { back?: number; view?: View }): void {
  tell(undefined);
  useFlash.setState(({ trail }) => ({
    trail: [...trail.slice(0, Math.max(0, trail.length - back)), ...(view ? [view] : [])],
  }));
}
