import { createCanvas } from '@napi-rs/canvas';
import type { TextSize } from '@sqo/domain/devices';
import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import type { Block } from '@sqo/domain/reading/blocks';
import { parseReading } from '@sqo/domain/reading/parse';
import sharp from 'sharp';
import { type Box, slices } from './boxes';
import { layOutBlocks, type Strip } from './layout';

const FONT_SIZES: Record<TextSize, number> = { S: 13, M: 17, L: 22 };
const MARGIN = 6;
const { width: WIDTH, height: HEIGHT } = CALCULATOR_SCREEN;

export interface Pages {
  /** At least 1. */
  count: number;
  /** The page as a grayscale PNG the size of the screen. The first is 0. */
  draw(index: number): Promise<Buffer>;
}

type Page = { line: Box; top: number }[];

/** Lays out a section of an answer for the calculator: a text, or steps, which it numbers. */
export function layOutPages(section: string | readonly string[], size: TextSize): Pages {
  const frame = { width: WIDTH - 2 * MARGIN, fontSize: FONT_SIZES[size] };
  const pages = paginate(layOutBlocks(blocksOf(section), frame), HEIGHT - 2 * MARGIN);
  const drawn: Buffer[] = [];
  return {
    count: pages.length,
    async draw(index) {
      const page = pages[index];
      if (!page) throw new RangeError(`There is no page ${index} among ${pages.length}`);
      return (drawn[index] ??= await drawPage(page));
    },
  };
}

function blocksOf(section: string | readonly string[]): Block[] {
  if (typeof section === 'string') return parseReading(section);
  const items = section.map((step, index) => ({
    marker: `${index + 1}.`,
    blocks: parseReading(step),
  }));
  return [{ kind: 'list', items }];
}

function paginate(strips: Strip[], height: number): Page[] {
  const pages: Page[] = [[]];
  let top = 0;
  for (const strip of strips) {
    if (typeof strip === 'number') {
      top += strip;
      continue;
    }
    for (const line of slices(strip, 'height', height)) {
      if (top && top + line.height > height) {
        pages.push([]);
        top = 0;
      }
      pages.at(-1)?.push({ line, top });
      top += line.height;
    }
  }
  return pages;
}

function drawPage(page: Page): Promise<Buffer> {
  const canvas = createCanvas(WIDTH, HEIGHT).getContext('2d');
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, WIDTH, HEIGHT);
  canvas.fillStyle = 'black';
  for (const { line, top } of page) line.draw(canvas, MARGIN, MARGIN + top);
  const { data } = canvas.getImageData(0, 0, WIDTH, HEIGHT);
  return sharp(data, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } })
    .removeAlpha()
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
