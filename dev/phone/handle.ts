import type { Notice, Platform } from '@sqo/app/platform';

declare global {
  interface Window {
    /** For tests, benchmarks and the browser's console. */
    phone: { platform: Platform; notices: Notice[]; setOffline(offline: boolean): void };
  }
}
