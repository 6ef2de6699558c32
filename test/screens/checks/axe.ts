import type { JSHandle, Page } from '@playwright/test';
import axe from 'axe-core';
import type { Survey } from './survey';

/** Serious and critical findings. Only contrast depends on the colours, so it can run alone. */
export async function axeFindings(page: Page, seen: JSHandle<Survey>, rules: 'all' | 'contrast') {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return seen.evaluate(async ({ root }, rules) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run(root, {
      ...(rules === 'contrast' && { runOnly: ['color-contrast'] }),
      resultTypes: ['violations'],
      elementRef: true,
      selectors: false,
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ element, html }) => `axe ${id}: ${(element?.textContent || html).slice(0, 80)}`),
    );
  }, rules);
}
