import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { chromiumOptions } from '../../../test/browser/support/chromium';
import { onWhite } from './onWhite';
import { PageRunner } from './pageRunner';

const runner = new PageRunner();
let browser: Browser;

beforeAll(async () => {
  browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  // Like the typeset page, it may load nothing.
  await page.setContent(`<meta http-equiv="Content-Security-Policy" content="default-src 'none'">`);
  await page.exposeFunction('reply', (message: string) => runner.pageReplied(message));
  await page.evaluate('void (window.ReactNativeWebView = { postMessage: reply })');
  runner.pageLoaded((script) => void page.evaluate(script));
});
afterAll(() => browser.close());

test('black writing on a transparent ground comes back on white, at its size', async () => {
  const png = await sharp({ create: { width: 16, height: 8, channels: 4, background: '#000' } })
    .extend({ right: 16, background: '#0000' })
    .png()
    .toBuffer();

  const jpeg = sharp(Buffer.from(await onWhite(runner, png.toString('base64')), 'base64'));

  expect(await jpeg.metadata()).toMatchObject({ format: 'jpeg', width: 32, height: 8 });
  const pixels = await jpeg.toColourspace('b-w').raw().toBuffer();
  expect([pixels[0], pixels[31]]).toEqual([0, 255]);
});

test('a picture that cannot be decoded rejects', async () => {
  await expect(onWhite(runner, btoa('no picture'))).rejects.toThrow('decoded');
});
