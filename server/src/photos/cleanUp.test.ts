import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import {
  colourAt,
  drawnJpeg,
  landscape,
  paragraph,
  photographedPage,
  plainJpeg,
} from '../../../test/support/pictures';
import { calculatorCopy } from './calculatorCopy';
import { modelImage } from './modelImage';
import { createRecogniser } from './recognition';
import { startTesseract } from './tesseract';

const recogniser = createRecogniser();
const tesseract = await startTesseract();
afterAll(() => Promise.all([recogniser.close(), tesseract.terminate()]));

const QUESTION =
  'The train leaves the station at noon and travels sixty miles every hour. How far has it gone by three?';
const page = await photographedPage(QUESTION, { width: 1200, height: 900, tilt: 7 });
const picture = await landscape();
const darkScreenshot = await drawnJpeg(
  `<rect width="800" height="600" fill="#141414"/>${paragraph(QUESTION, { colour: '#ddd' })}`,
);

function oneLine(text) {
  return text.trim().replace(/\s+/g, ' ');
}

async function plainlyRead(image) {
  return oneLine((await tesseract.recognize(image)).data.text);
}

async function countPixels(image, matches) {
  const data = await sharp(image).raw().toBuffer();
  let count = 0;
  for (let i = 0; i < data.length; i += 3) if (matches(data[i], data[i + 1], data[i + 2])) count++;
  return count;
}

describe('recognition', () => {
  test.each([0, 90, 180, 270])('reads a tilted page in a shadow, turned by %i°', async (turn) => {
    expect(oneLine(await recogniser.read(await sharp(page).rotate(turn).toBuffer()))).toBe(
      QUESTION,
    );
  });

  test('reads a dark screenshot', async () => {
    expect(oneLine(await recogniser.read(darkScreenshot))).toBe(QUESTION);
  });

  test('finds no words in a picture or on blank paper', async () => {
    expect(await recogniser.read(picture)).toBe('');
    expect(await recogniser.read(await photographedPage(''))).toBe('');
  });

  test('goes on after a photo that took too long, and stops once closed', async () => {
    const own = createRecogniser(1);
    await expect(own.read(page)).rejects.toThrow('too long');
    expect(await own.read(await plainJpeg())).toBe('');
    await own.close();
    await expect(own.read(page)).rejects.toThrow('Shutting down');
  });
});

describe('the calculator copy', () => {
  test('of a page is a legible one-channel PNG, white where the shadow was', async () => {
    const copy = await calculatorCopy(page);
    expect(await sharp(copy).metadata()).toMatchObject({
      format: 'png',
      channels: 1,
      width: 320,
      height: 240,
    });
    expect(await plainlyRead(await sharp(copy).resize(960).toBuffer())).toBe(QUESTION);
    expect(await countPixels(copy, (grey) => grey > 245)).toBeGreaterThan(0.85 * 320 * 240);
  });

  test('of a dark screenshot stays dark, and legible', async () => {
    const copy = await calculatorCopy(darkScreenshot);
    expect(await countPixels(copy, (grey) => grey < 30)).toBeGreaterThan(0.85 * 320 * 240);
    expect(await plainlyRead(await sharp(copy).resize(960).toBuffer())).toBe(QUESTION);
  });

  test('of an ordinary picture is the whole picture in its own tones', async () => {
    const copy = await sharp(await calculatorCopy(picture))
      .greyscale()
      .raw()
      .toBuffer();
    const plain = await sharp(picture).resize(320).greyscale().raw().toBuffer();
    const difference = copy.reduce((sum, grey, i) => sum + Math.abs(grey - plain[i]), 0);
    expect(difference / copy.length).toBeLessThan(2);
  });

  test('is letterboxed, not stretched', async () => {
    const copy = await calculatorCopy(await plainJpeg({ width: 100, height: 200, colour: '#ccc' }));
    expect(await countPixels(copy, (grey) => grey > 100)).toBe(120 * 240);
    expect(await colourAt(copy, 0.1, 0.5)).toEqual([0, 0, 0]);
  });

  test('leaves out the desk and the empty ruled lines', async () => {
    const rules = [60, 120, 420, 480].map(
      (y) => `<path d="M-50 ${y}H850" stroke="#abd" stroke-width="2"/>`,
    );
    const desk = '<rect x="-50" y="540" width="900" height="200" fill="#543"/>';
    const copy = await calculatorCopy(
      await photographedPage(QUESTION, { beside: rules.join('') + desk }),
    );
    const { info } = await sharp(copy)
      .trim({ background: 'white', threshold: 40 })
      .toBuffer({ resolveWithObject: true });
    expect(info.width).toBeGreaterThan(300);
    expect(info.height).toBeLessThan(100);
  });
});

describe("the model's image", () => {
  test('of a page is legible on a fifth of the pixels, in whole tokens', async () => {
    const { jpeg, width, height } = await modelImage(page);
    expect(await sharp(jpeg).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(width * height).toBeLessThan((1200 * 900) / 5);
    expect([width % 32, height % 32]).toEqual([0, 0]);
    expect(await plainlyRead(jpeg)).toBe(QUESTION);
  });

  test('keeps a line at the very edge', async () => {
    const beside = paragraph('Answer in miles', { x: 0, y: 599, colour: '#777' });
    const { jpeg } = await modelImage(await photographedPage(QUESTION, { tilt: 0, beside }));
    expect(await plainlyRead(jpeg)).toContain('Answer in miles');
  });

  test.each([
    ['a thin line', '<path d="M600 560L780 420" stroke="#e88" stroke-width="1.5"/>', 120],
    ['pale shading with no outline', '<circle cx="200" cy="480" r="80" fill="#ecccc4"/>', 14_000],
    [
      'a bar that the edge cuts off',
      '<rect x="640" y="380" width="300" height="300" fill="#d33"/>',
      25_000,
    ],
  ])('keeps %s, in its colour', async (_, beside, pixels) => {
    const { jpeg } = await modelImage(await photographedPage(QUESTION, { beside }));
    expect(await countPixels(jpeg, (red, green) => red > green + 15)).toBeGreaterThan(pixels);
  });

  test('keeps a faint exponent, and makes it no fainter', async () => {
    const beside = `<g opacity="0.15">${paragraph('23', { x: 720, y: 150, size: 20, colour: '#000' })}</g>`;
    const { jpeg, width } = await modelImage(await photographedPage(QUESTION, { beside }));
    const corner = sharp(jpeg).extract({ left: width - 64, top: 0, width: 64, height: 48 });
    expect(Math.min(...(await corner.greyscale().raw().toBuffer()))).toBeLessThan(0.85 * 255);
  });

  test('keeps a drawing that lies in a hard shadow', async () => {
    const beside = `<circle cx="690" cy="450" r="50" fill="none" stroke="#d33" stroke-width="3"/>
      <rect x="600" y="-50" width="300" height="700" opacity="0.4"/>`;
    const { jpeg } = await modelImage(await photographedPage(QUESTION, { beside }));
    expect(await countPixels(jpeg, (red, green) => red > green + 15)).toBeGreaterThan(500);
  });

  test('keeps shading that covers more than the paper does', async () => {
    const figure =
      '<rect x="30" y="30" width="740" height="540" fill="#bbb"/><circle cx="640" cy="460" r="80" fill="#fff"/>';
    const { jpeg, width, height } = await modelImage(await drawnJpeg(figure + paragraph(QUESTION)));
    expect(await countPixels(jpeg, (grey) => grey > 140 && grey < 210)).toBeGreaterThan(
      0.7 * width * height,
    );
  });

  test('is shrunk less when small print stands beside large', async () => {
    const large = [120, 500]
      .map((y) => paragraph('Find the area', { x: 40, y, size: 100 }))
      .join('');
    const alone = await modelImage(await drawnJpeg(large));
    const withSmall = await modelImage(
      await drawnJpeg(large + paragraph('base 23 cm', { y: 300, size: 18 })),
    );
    expect(withSmall.width).toBeGreaterThan(1.5 * alone.width);
  });

  test('of an ordinary picture is the whole picture', async () => {
    expect(await modelImage(picture)).toMatchObject({ width: 800, height: 608 });
  });
});

test.each([
  [1, 1],
  [2000, 1],
  [3, 2000],
])('a photo of %i×%i pixels gets all its copies', async (width, height) => {
  const jpeg = await plainJpeg({ width, height });
  expect(await sharp(await calculatorCopy(jpeg)).metadata()).toMatchObject({
    width: 320,
    height: 240,
    channels: 1,
  });
  const sent = await modelImage(jpeg);
  expect(Math.min(sent.width, sent.height)).toBe(32);
  expect(await recogniser.read(jpeg)).toBe('');
});
