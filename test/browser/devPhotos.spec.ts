import type { Page } from '@playwright/test';
import type { Photo } from '@sqo/app/platform';
import { INCOMING_PHOTO, STORED_PHOTO } from '@sqo/domain/photos';
import { open } from 'node:fs/promises';
import sharp from 'sharp';
import { turnedHeic } from '../support/pictures';
import { expect, test } from './support/fixtures';

/** Clear, but for a red top left quarter. */
const marked = (width = 200, height = 100) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="50%" height="50%" fill="red"/></svg>`,
    ),
  );

/** The photo, or the reason for refusing it. Every file is named as a PNG. */
async function pick(page: Page, file: Buffer | string) {
  const opened = page.waitForEvent('filechooser');
  const picked = page.evaluate(() =>
    window.phone.platform.photos.pickFile().catch((refusal) => refusal.body.reason),
  );
  const chooser = await opened;
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'a.png', mimeType: 'image/png', buffer: file },
  );
  return picked;
}

/** Its size, and the colour of each quarter in reading order. */
function look(page: Page, photo: Photo) {
  return page.evaluate(async (uri) => {
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const context = new OffscreenCanvas(2, 2).getContext('2d')!;
    context.imageSmoothingEnabled = false;
    context.drawImage(image, 0, 0, 2, 2);
    const { data } = context.getImageData(0, 0, 2, 2);
    const quarters = [0, 4, 8, 12].map((at) =>
      data[at]! < 180 ? 'dark' : data[at + 1]! < 100 ? 'red' : 'white',
    );
    return `${image.width}x${image.height} ${quarters.join(' ')}`;
  }, photo.uri);
}

const scan = (page: Page) =>
  page.evaluate(() => window.phone.platform.scanner.scan().catch(() => 'rejected'));

test('a chosen file comes out upright and on white, or is refused with its cause', async ({
  openPhone,
}, testInfo) => {
  const { page } = await openPhone({ account: null });

  for (const format of ['png', 'webp', 'avif'] as const) {
    const photo = await pick(page, await marked().toFormat(format).toBuffer());
    expect(await look(page, photo), format).toBe('200x100 red white white white');
  }
  const sideways = await marked()
    .flatten({ background: 'white' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(await look(page, await pick(page, sideways))).toBe('100x200 white red white white');
  const heic = await turnedHeic();
  expect(await look(page, await pick(page, heic))).toBe('64x96 red white white white');
  expect(await pick(page, heic.subarray(0, heic.indexOf('mdat') + 20))).toBe('damaged');

  const vast = await marked().png().toBuffer();
  vast.writeUInt32BE(INCOMING_PHOTO.pixels / 100 + 1, 16);
  const heavy = await open(testInfo.outputPath('heavy.jpg'), 'w');
  await heavy.truncate(INCOMING_PHOTO.bytes + 1);
  await heavy.close();
  const refused = {
    empty: Buffer.alloc(0),
    pdf: Buffer.from('%PDF-1.7\n'),
    svg: Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"></svg>'),
    format: Buffer.from('Solve 2x + 3 = 11, and show your working.'),
    damaged: sideways.subarray(0, -100),
    pixels: vast,
    bytes: testInfo.outputPath('heavy.jpg'),
  };
  for (const [reason, file] of Object.entries(refused)) expect(await pick(page, file)).toBe(reason);
});

test('a photo can be turned, shrunk, and cropped by pointer or keyboard', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const apply = (tool: 'rotate' | 'shrink' | 'crop', photo: Photo): Promise<any> =>
    page.evaluate(({ tool, photo }) => window.phone.platform.photos[tool](photo), { tool, photo });
  const photo = await pick(page, await marked().png().toBuffer());
  const wide = await pick(
    page,
    await marked(2 * STORED_PHOTO.longestSide, 100)
      .png()
      .toBuffer(),
  );

  expect(await look(page, await apply('rotate', photo))).toBe('100x200 white red white white');
  expect(await look(page, await apply('shrink', photo))).toBe('200x100 red white white white');
  expect(await look(page, await apply('shrink', wide))).toBe('2000x50 red white white white');

  const corner = page.getByRole('button', { name: /south east/ });
  const done = page.getByRole('button', { name: 'Done' });
  const dragged = apply('crop', photo);
  await corner.dragTo(page.getByAltText('The photo to crop'), { force: true });
  await done.click();
  expect(await look(page, await dragged)).toMatch(/^(89|9[01])x4[456] red red red red$/);

  const nudged = apply('crop', photo);
  await corner.press('Shift+ArrowLeft');
  await done.press('Enter');
  expect(await nudged).toMatchObject({ width: 174, height: 84 });

  const abandoned = apply('crop', photo);
  await corner.press('Escape');
  expect(await abandoned).toBe('cancelled');
});

test('the webcam takes a photo and is then let go, unless it is denied', async ({ openPhone }) => {
  const { page } = await openPhone({ account: null });
  const scanned = scan(page);
  const shutter = page.getByRole('button', { name: 'Take photo' });
  await expect(shutter).toBeEnabled();
  const stream = await page.locator('video').evaluateHandle((video: any) => video.srcObject);
  await shutter.click();
  expect(await scanned).toMatchObject({ width: 1920, height: 1440 });
  expect(await stream.evaluate(({ active }) => active)).toBe(false);

  await page.context().clearPermissions();
  expect(await scan(page)).toBe('denied');
});

test('with no webcam the camera offers the samples, and otherwise rejects', async ({
  openPhone,
}) => {
  const { page } = await openPhone({ account: null, camera: 'missing' });
  const abandoned = scan(page);
  await expect(page.getByText('No webcam available')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect(await abandoned).toBe('rejected');

  const sample = scan(page);
  await page.getByRole('button', { name: 'Geometry' }).click();
  expect(await sample).toMatchObject({ width: 1600, height: 1200 });
});
