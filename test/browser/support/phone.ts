import type { Browser, Page, ViewportSize } from '@playwright/test';
import { keychainSecret } from '@sqo/app/data/remembered';
import type { Session } from '@sqo/domain/accounts';
import { keychainKey } from '../../../dev/phone/keychain';
import { watchForProblems } from './problems';

export interface WindowOptions {
  /** 390 by 844 unless given. */
  viewport?: ViewportSize;
  colorScheme?: 'light' | 'dark';
  /** The webcam is Chromium's test pattern, and allowed unless this says otherwise. */
  camera?: 'denied' | 'missing';
  /** Further servers that the page may call. */
  otherServers?: string[];
  desktop?: boolean;
  /** Takes page errors and stray requests, which are otherwise thrown. */
  onProblem?: (problem: string) => void;
}

export interface PhoneOptions extends WindowOptions {
  /** Signed out without one. */
  account?: Session | null;
  name?: string;
  /** 3.571 is the largest on iOS, and 2 on Android. */
  textScale?: number;
}

function fail(problem: string): never {
  throw new Error(problem);
}

/** A blank page with storage of its own. */
export async function openWindow(
  browser: Browser,
  serverUrl: string,
  options: WindowOptions = {},
): Promise<Page> {
  const { camera, otherServers = [], onProblem = fail } = options;
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: options.viewport ?? { width: 390, height: 844 },
    colorScheme: options.colorScheme,
    isMobile: !options.desktop,
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write', ...(camera === 'denied' ? [] : ['camera'])],
  });
  await watchForProblems(context, [serverUrl, ...otherServers], onProblem);
  if (camera === 'missing') {
    await context.addInitScript(`if (navigator.mediaDevices) navigator.mediaDevices.getUserMedia =
      () => Promise.reject(new DOMException('', 'NotFoundError'))`);
  }
  return context.newPage();
}

/** The app alone in a page. Close it with `page.context().close()`. */
export async function openPhonePage(
  browser: Browser,
  serverUrl: string,
  { account, name = 'a', textScale = 1, ...options }: PhoneOptions = {},
): Promise<Page> {
  const page = await openWindow(browser, serverUrl, options);
  if (account) {
    const { token, userId, email } = account;
    // Only into an empty keychain, so that signing out lasts through a reload.
    await page.addInitScript(({ key, secret }) => void (localStorage[key] ??= secret), {
      key: keychainKey(name),
      secret: keychainSecret({ serverUrl, session: { token, userId, email } }),
    });
  }
  await page.goto(`/dev/phone/?${new URLSearchParams({ name, textScale: String(textScale) })}`);
  return page;
}
