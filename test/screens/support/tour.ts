import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import { expect, test, type OpenPhone } from '../../browser/support/fixtures';
import type { PhoneOptions } from '../../browser/support/phone';
import type { TestServer } from '../../support/server';
import { inspect, settle } from '../checks/inspect';
import { scriptedTutor } from './tutor';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };
const LOOKS = [
  { viewport: SMALL, colorScheme: 'light' },
  { viewport: SMALL, colorScheme: 'dark' },
  { viewport: USUAL, colorScheme: 'dark' },
  { viewport: USUAL, colorScheme: 'light' },
] as const;

/** Another text size rebuilds parts of a screen, so each has a run of its own. */
const RUNS = [
  { textScale: 3.57, looks: LOOKS.slice(0, 1), tag: ['@smallest'] },
  { textScale: 3.57, looks: LOOKS.slice(1), tag: [] },
  { textScale: 2, looks: LOOKS, tag: [] },
  { textScale: 1, looks: LOOKS, tag: [] },
];

/** Notifications are the system's on a phone, and a turning spinner only costs time. */
const STILL_PAGE = '.banners { display: none } * { animation-duration: 0s !important }';
/** A fault counts if it outlasts these pauses, in which a late formula or row finds its place. */
const PAUSES_MS = [200, 1500];

export interface Visit {
  page: Page;
  /** Inspects the navigator's `route` in every look, once it shows the text or element. */
  see(route: string, state: string, shows: string | RegExp | Locator): Promise<void>;
  /** Presses, one after another, the controls whose names start with these words. */
  press(...names: (string | RegExp)[]): Promise<void>;
  type(field: string, text: string): Promise<void>;
}

interface Tour {
  server: TestServer;
  open(options: PhoneOptions): Promise<Visit>;
}

/** A walk through some screens, which becomes one test for each run. */
export function tour(title: string, walk: (tour: Tour) => Promise<void>): void {
  test.describe(title, () => {
    test.use({ serverOptions: { provider: scriptedTutor } });
    test.describe.configure({ timeout: 600_000 });
    for (const run of RUNS) {
      const name = `text at ${run.textScale}×${run.looks.length === 1 ? ', 320 points, light' : ''}`;
      test(name, { tag: run.tag }, ({ server, openPhone }) =>
        walk({ server, open: (options) => visit(openPhone, run, options) }),
      );
    }
  });
}

async function visit(
  openPhone: OpenPhone,
  run: (typeof RUNS)[number],
  options: PhoneOptions,
): Promise<Visit> {
  const { textScale } = run;
  const looks = [...run.looks];
  const { page } = await openPhone({ ...looks[0], textScale, ...(options as { account: null }) });
  await page.addStyleTag({ content: STILL_PAGE });
  const front = page.locator('#root, [aria-modal="true"]').last();

  return {
    page,
    async see(route, state, shows) {
      const sign = typeof shows === 'string' || shows instanceof RegExp;
      await (sign ? front.getByText(shows) : shows).filter({ visible: true }).first().waitFor();
      await expect(page).toHaveTitle(route);
      for (const [index, { viewport, colorScheme }] of looks.entries()) {
        if (index > 0) {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
        }
        const name = `${viewport.width}-${textScale}x-${colorScheme}/${route}-${state}`;
        await photograph(page, name);
        expect.soft(await lastingFaults(page, index ? 'contrast' : 'all'), name).toEqual([]);
      }
      // The next stop starts in the look that this one ended in.
      looks.reverse();
    },
    async press(...names) {
      for (const words of names) {
        const name = typeof words === 'string' ? new RegExp(`^${words}\\b`) : words;
        await (['button', 'tab', 'radio', 'checkbox'] as const)
          .map((role) => front.getByRole(role, { name }))
          .reduce((any, next) => any.or(next))
          .first()
          .click();
      }
    },
    type: (name, text) =>
      front
        .getByLabel(name, { exact: true })
        .and(page.locator('input:visible, textarea:visible'))
        .fill(text),
  };
}

async function lastingFaults(page: Page, axeRules: 'all' | 'contrast'): Promise<string[]> {
  let faults = await inspect(page, axeRules);
  for (const pause of PAUSES_MS) {
    if (faults.length === 0) break;
    await page.waitForTimeout(pause);
    faults = await inspect(page, axeRules);
  }
  return faults;
}

async function photograph(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await settle(page);
  await page.screenshot({ path: join(folder, `${name.replaceAll(' ', '-')}.png`) });
}
