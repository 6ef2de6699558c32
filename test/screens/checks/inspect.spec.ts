import { expect, test } from '../../browser/support/fixtures';
import { inspect } from './inspect';

const EXPLAIN = '[aria-label^="Explain,"]';

const SPOILING_STYLES = {
  'Clipped: Explain': `${EXPLAIN} > [dir] { width: 30px; overflow: hidden; white-space: nowrap }`,
  'Clipped: 10 of 10 left': `${EXPLAIN} > [dir] { top: -30px; position: relative }`,
  'Overlap: Explain / 10 of 10 left': `${EXPLAIN} > [dir] + [dir] { margin-left: -40px }`,
  'Squeezed: Explain': `${EXPLAIN} > [dir] { width: 30px }`,
  'Covered: Back': `#root::after { content: ''; position: fixed; width: 60px; height: 60px }`,
  'Out of reach: Explain, 10 of 10 left': `${EXPLAIN} { top: 200px }`,
  'Too small: Back': `[aria-label="Back"] { min-height: 0 !important }`,
};

test(
  'each kind of fault is found when it is put in',
  { tag: '@smallest' },
  async ({ openPhone }) => {
    const { page, account } = await openPhone();
    await account.saveQuestion({ typedText: 'Solve x^2 = 9' });
    await page.getByRole('img', { name: /squared/ }).click();
    await page.locator(EXPLAIN).waitFor();
    expect(await inspect(page)).toEqual([]);

    for (const [fault, content] of Object.entries(SPOILING_STYLES)) {
      const style = await page.addStyleTag({ content });
      expect(await inspect(page, 'contrast')).toContain(fault);
      await style.evaluate((element: Element) => element.remove());
    }

    await page.addStyleTag({ content: 'h2 { color: #ccc !important }' });
    for (const labelled of [
      page.getByRole('button', { name: 'Back' }),
      page.getByRole('img', { name: /squared/ }),
    ]) {
      await labelled.evaluate((element) => element.removeAttribute('aria-label'));
    }
    expect(await inspect(page)).toEqual(
      expect.arrayContaining([
        'axe color-contrast: Answer style',
        expect.stringContaining('axe button-name'),
        expect.stringContaining('Unspoken'),
      ]),
    );
  },
);
