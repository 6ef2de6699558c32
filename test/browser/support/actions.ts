import { expect, type Locator, type Page } from '@playwright/test';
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

/** Taps a control, and then the same spot as soon as `result` shows. No timer runs in between. */
export async function doubleTap(control: Locator, result: Locator): Promise<void> {
  const { clock, mouse } = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await clock.pauseAt((await control.page().evaluate(() => Date.now())) + 5000);
  await mouse.click(x + width / 2, y + height / 2);
  await result.waitFor();
  await mouse.click(x + width / 2, y + height / 2);
  await clock.resume();
}

/** Restarts the app once a draft holding this text has reached the disk. */
export async function restartAfterTyping(page: Page, userId: string, text: string): Promise<void> {
  const storage = await page.evaluateHandle((id) => window.phone.platform.storage.open(id), userId);
  await expect
    .poll(async () => String(await storage.evaluate(({ records }) => records.read('drafts'))))
    .toContain(text);
  await page.reload();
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
