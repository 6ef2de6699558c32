import type { Locator, Page } from '@playwright/test';

type Finder = (within: Page | Locator, name: string | RegExp) => Locator;

function finderOf(role: Parameters<Page['getByRole']>[0]): Finder {
  return (within, name) => within.getByRole(role, { name, exact: true });
}

export const button = finderOf('button');
export const field = finderOf('textbox');
export const radio = finderOf('radio');
export const tab = finderOf('tab');

/** Screens below the open one stay in the page, hidden. */
export const shown: Finder = (within, text) => within.getByText(text).filter({ visible: true });
