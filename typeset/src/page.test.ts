import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { chromiumOptions } from '../../test/browser/support/chromium';
import { createTypesetter } from './typesetter';

test('the built page typesets as the server does, and makes no request', async () => {
  await import('../build');
  const { page: html } = await import(new URL('../dist/page.js', import.meta.url).href);
  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  const faults: unknown[] = [];
  page.on('request', (request) => faults.push(request.url()));
  page.on('console', (message) => faults.push(message.text()));
  page.on('pageerror', (error) => faults.push(error));

  await page.setContent(html);
  const formulas = String.raw`\frac{1}{2} \ce{A<=>B} \mathbb{R}\mathscr{F} \text{площадь} \oops`
    .split(' ')
    .map((tex) => ({ tex, display: true }));
  const results = await page.evaluate(`typeset(${JSON.stringify(formulas)})`);

  expect(results).toEqual(await createTypesetter().typeset(formulas));
  expect(results).toMatchObject([{ spoken: '1 over 2' }, {}, {}, { spoken: 'площадь' }, null]);
  expect(faults).toEqual([]);
});
