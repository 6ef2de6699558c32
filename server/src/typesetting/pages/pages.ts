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

/** A section of an answer: a text, or steps, which get numbers. */
export type SizedSection = [section: string | readonly string[], size: TextSize];

export interface DrawnPage {
  /** Grayscale, and the size of the screen. */
  png: Buffer;
  isLast: boolean;
}

/** Laid out only as far as they are asked for, so a long answer's first page comes as soon as any. */
export interface Pages {
  /** Lays out one more. Gives their number, at least 1, once there is no more to add. */
  addPage(): number | undefined;
  /** The first is 0. Undefined past the last. */
  draw(index: number): Promise<DrawnPage | undefined>;
}

interface Page {
  lines: { line: Box; top: number }[];
  isLast: boolean;
}

export function layOutPages(...[section, size]: SizedSection): Pages {
  const frame = { width: WIDTH - 2 * MARGIN, fontSize: FONT_SIZES[size] };
  const coming = paginate(layOutBlocks(blocksOf(section), frame), HEIGHT - 2 * MARGIN);
  const pages: Page[] = [];

  function addPage(): number | undefined {
    if (!pages.at(-1)?.isLast) {
      const next = coming.next();
      if (next.done) throw new Error('Laying out these pages failed earlier');
      pages.push(next.value);
    }
    return pages.at(-1)?.isLast ? pages.length : undefined;
  }

  return {
    addPage,
    async draw(index) {
      while (index >= pages.length && !addPage());
      const page = pages[index];
      return page && { png: await drawPage(page), isLast: page.isLast };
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

function* paginate(strips: Iterable<Strip>, height: number): Generator<Page> {
  let lines: Page['lines'] = [];
  let top = 0;
  for (const strip of strips) {
    if (typeof strip === 'number') {
      top += strip;
      continue;
    }
    for (const line of slices(strip, 'height', height)) {
      if (top && top + line.height > height) {
        yield { lines, isLast: false };
        lines = [];
        top = 0;
      }
      lines.push({ line, top });
      top += line.height;
    }
  }
  yield { lines, isLast: true };
}

function drawPage(page: Page): Promise<Buffer> {
  const canvas = createCanvas(WIDTH, HEIGHT).getContext('2d');
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, WIDTH, HEIGHT);
  canvas.fillStyle = 'black';
  for (const { line, top } of page.lines) line.draw(canvas, MARGIN, MARGIN + top);
  const { data } = canvas.getImageData(0, 0, WIDTH, HEIGHT);
  return sharp(data, { raw: { width: WIDTH, height: HEIGHT, channels: 4 } })
    .removeAlpha()
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
