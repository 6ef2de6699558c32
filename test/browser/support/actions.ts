import type { Locator, Page } from '@playwright/test';
import type { Notice } from '@sqo/app/platform';
import { photographedPage } from '../../support/pictures';

/** Presses what opens the file chooser, and chooses a file there: by default an equation. */
export async function choosePhoto(
  button: Locator,
  file?: Buffer,
  name = 'photo.jpg',
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles({
    name,
    mimeType: '',
    buffer: file ?? (await photographedPage('Solve 2x + 3 = 11')),
  });
}

/** Lasts through `page.reload()`, which is how a test restarts the app. */
export function goOffline(page: Page): Promise<void> {
  return page.evaluate(() => window.phone.setOffline(true));
}

export function goOnline(page: Page): Promise<void> {
  return page.evaluate(() => window.phone.setOffline(false));
}

/** Every notification since the app started, oldest first, still on screen or not. */
export function notifications(page: Page): Promise<Notice[]> {
  return page.evaluate(() => window.phone.notices);
}

/** The notification's banner, to look at or press. */
export function banner(page: Page, text: string | RegExp): Locator {
  return page.getByRole('region', { name: 'Notifications' }).getByRole('button', { name: text });
}
