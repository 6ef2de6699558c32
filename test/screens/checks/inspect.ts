import type { JSHandle, Page } from '@playwright/test';
import { axeFindings } from './axe';
import { unreachableControls } from './controls';
import { survey, type Survey } from './survey';
import { clippedText, overlappingText, squeezedWords, unspokenMath } from './text';

const CHECKS = [clippedText, overlappingText, squeezedWords, unspokenMath, unreachableControls];

/** Waits until the page has drawn three frames in a row with nothing changed. */
export function settle(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let still = 0;
    const observer = new MutationObserver(() => (still = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (still++ < 3) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

async function layoutFaults(seen: JSHandle<Survey>): Promise<string[]> {
  return (await Promise.all(CHECKS.map((check) => seen.evaluate(check)))).flat();
}

/** A long list draws only the rows near the screen, so it is read a stretch at a time. */
async function faultsDownTheList(page: Page, seen: JSHandle<Survey>): Promise<string[]> {
  const found = await seen.evaluateHandle(({ scrollers }) =>
    scrollers.find((scroller) => scroller.querySelector('[style*="contain:"]')),
  );
  const list = found.asElement();
  if (!list) return [];
  const scrollTo = (top: number) => list.evaluate((list, top) => void (list.scrollTop = top), top);
  const [start, screenful] = await list.evaluate((list) => [list.scrollTop, list.clientHeight]);
  const faults: string[] = [];
  for (let top = 0; top < (await list.evaluate((list) => list.scrollHeight)); top += screenful!) {
    if (top === start) continue;
    await scrollTo(top);
    await settle(page);
    faults.push(...(await layoutFaults(await page.evaluateHandle(survey))));
  }
  await scrollTo(start!);
  return faults;
}

/** Everything that is wrong with what the page shows, in words. */
export async function inspect(page: Page, axeRules: 'all' | 'contrast' = 'all'): Promise<string[]> {
  await settle(page);
  const seen = await page.evaluateHandle(survey);
  const faults = [
    ...(await axeFindings(page, seen, axeRules)),
    ...(await layoutFaults(seen)),
    ...(await faultsDownTheList(page, seen)),
  ];
  return [...new Set(faults)];
}
