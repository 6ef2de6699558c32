import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { layOutPages, type Pages } from './pages';

const tex = String.raw;
const SIZES = ['S', 'M', 'L'] as const;

const countOf = (pages: Pages): number => pages.addPage() ?? countOf(pages);

async function firstPage(...section: Parameters<typeof layOutPages>) {
  return (await layOutPages(...section).draw(0))!.png;
}

/** How much ink the pages hold, in black pixels, and how far it reaches. */
async function inkOf(...section: Parameters<typeof layOutPages>) {
  const pages = layOutPages(...section);
  const ink = { amount: 0, left: 320, right: 0, top: 240, bottom: 0 };
  for (let index = 0; index < countOf(pages); index++) {
    const pixels = await sharp((await pages.draw(index))!.png)
      .extractChannel(0)
      .raw()
      .toBuffer();
    pixels.forEach((grey, at) => {
      if (grey === 255) return;
      const [x, y] = [at % 320, Math.floor(at / 320)];
      ink.amount += 1 - grey / 255;
      [ink.left, ink.right] = [Math.min(ink.left, x), Math.max(ink.right, x)];
      [ink.top, ink.bottom] = [Math.min(ink.top, y), Math.max(ink.bottom, y)];
    });
  }
  return { ...ink, margin: Math.min(ink.left, ink.top, 319 - ink.right, 239 - ink.bottom) };
}

const AWKWARD = {
  'a long sum': `$$${'36a^7b^2+'.repeat(12)}1$$`,
  'a wide fraction': tex`$\frac{${'123+'.repeat(20)}1}{2}$`,
  'a wide matrix': tex`\begin{bmatrix}${'1000&'.repeat(14)}1\end{bmatrix}`,
  'tall working': tex`\begin{align}${tex`x&=\frac{1}{2}\\`.repeat(10)}\end{align}`,
  'a long word': 'Donaudampfschiff'.repeat(5),
  'a wide table': `${'|Heading'.repeat(8)}|\n${'|-'.repeat(8)}|\n${'|$x^2$'.repeat(8)}|`,
  'deep lists': '- 1. - 1. - 1. - deeply nested words',
  Chinese: '求二次函数的顶点坐标。'.repeat(4),
  Thai: 'จงหาพื้นที่ของรูปสามเหลี่ยม'.repeat(3),
  Arabic: 'اطرح 3 من الطرفين لنحصل على $2x=8$ ثم اقسم على 2.',
};

describe('calculator pages', () => {
  test('a page is a 320×240 grayscale PNG', async () => {
    const metadata = await sharp(await firstPage('Try $x=2$.', 'M')).metadata();
    expect(metadata).toMatchObject({ format: 'png', width: 320, height: 240, channels: 1 });
  });

  test('larger text takes more pages', () => {
    const steps = Array<string>(30).fill('Subtract 3 from both sides: $2x=8$.');
    const [small, medium, large] = SIZES.map((size) => countOf(layOutPages(steps, size)));
    expect(medium).toBeGreaterThan(small!);
    expect(large).toBeGreaterThan(medium!);
  });

  test('an empty section has one page, and no second', async () => {
    const pages = layOutPages([], 'M');
    expect(countOf(pages)).toBe(1);
    expect(await pages.draw(1)).toBeUndefined();
  });

  test('a formula that nearly fits stays on one line, and a longer one breaks at its equals sign', async () => {
    expect((await inkOf('$$x^2-5x+6=(x-2)(x-3)$$', 'L')).bottom).toBeLessThan(45);
    const right = '=(x-200)(x-300)';
    const [whole, lower] = [
      await inkOf(`$$x^2-500x+600${right}$$`, 'L'),
      await inkOf(`$$${right}$$`, 'L'),
    ];
    expect(whole.bottom).toBeGreaterThan(45);
    expect(Math.abs(whole.right - whole.left - (lower.right - lower.left))).toBeLessThan(3);
  });

  test.each(Object.entries(AWKWARD))('%s stays clear of every edge', async (_, text) => {
    expect((await inkOf([text], 'L')).margin).toBeGreaterThan(2);
  });

  test('any mixture stays clear of every edge, at every size', async () => {
    const steps = fc.shuffledSubarray(Object.values(AWKWARD), { minLength: 2, maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(steps, fc.constantFrom(...SIZES), async (section, size) => {
        expect((await inkOf(section, size)).margin).toBeGreaterThan(2);
      }),
      { seed: 3, numRuns: 8 },
    );
  });

  test.each([
    ['wide', (count: number) => `$${'8'.repeat(6 * count)}$`],
    ['tall', (count: number) => tex`\begin{matrix}${tex`888\\`.repeat(count)}\end{matrix}`],
  ])('a formula too %s for a page loses no ink', async (_, formula) => {
    const [once, twice] = [await inkOf(formula(10), 'L'), await inkOf(formula(20), 'L')];
    expect(twice.amount / once.amount).toBeCloseTo(2, 1);
  });

  // Two letters that no font has would both come out as the same empty box.
  test.each(['函数', '這図', 'あア', '삼각', 'жщ', 'λξ', 'عب', 'אב', 'कम', 'কম', 'కమ', 'กม', '✓∠'])(
    'the letters of %s have shapes of their own, in prose and in math',
    async ([first, second]) => {
      for (const write of [
        (letter?: string) => `${letter}`,
        (letter?: string) => tex`$\text{${letter}}$`,
      ]) {
        const [one, other] = [first, second].map((letter) => firstPage(write(letter), 'L'));
        expect((await one!).equals(await other!)).toBe(false);
      }
    },
  );

  test('Arabic starts at the right edge', async () => {
    const { left, right } = await inkOf(['اقسم'], 'M');
    expect(left).toBeGreaterThan(200);
    expect(right).toBeGreaterThan(305);
  });

  test('invalid TeX shows its source', async () => {
    const [invalid, source] = ['$x^$', '`$x^$`'].map((text) => firstPage(text, 'M'));
    expect((await invalid!).equals(await source!)).toBe(true);
  });
});
