import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

/** Anything that a page is made of: a word, a formula, a line. Lengths are in pixels. */
export interface Box {
  width: number;
  height: number;
  /** From its top. */
  baseline: number;
  /** Draws it with its top left corner there. */
  draw(canvas: SKRSContext2D, x: number, y: number): void;
}

/** The room for a text, and the size of its type. */
export interface Frame {
  width: number;
  fontSize: number;
}

export function blank(width: number): Box {
  return { width, height: 0, baseline: 0, draw: () => undefined };
}

function widthOf(boxes: readonly Box[]): number {
  return boxes.reduce((sum, box) => sum + box.width, 0);
}

/** Side by side, on one baseline. */
export function row(boxes: readonly Box[]): Box {
  const baseline = boxes.reduce((most, box) => Math.max(most, Math.ceil(box.baseline)), 0);
  const depth = boxes.reduce((most, box) => Math.max(most, box.height - box.baseline), 0);
  return {
    width: widthOf(boxes),
    height: baseline + Math.ceil(depth),
    baseline,
    draw(canvas, x, y) {
      for (const box of boxes) {
        box.draw(canvas, x, y + baseline - box.baseline);
        x += box.width;
      }
    },
  };
}

/** One below the other, on the baseline of the first. */
export function stacked(boxes: readonly Box[]): Box {
  return {
    width: Math.max(0, ...boxes.map((box) => box.width)),
    height: boxes.reduce((sum, box) => sum + box.height, 0),
    baseline: boxes[0]?.baseline ?? 0,
    draw(canvas, x, y) {
      for (const box of boxes) {
        box.draw(canvas, x, y);
        y += box.height;
      }
    },
  };
}

/** Cuts a box into parts of at most this width or height, each time where there is least ink. */
export function slices(box: Box, side: 'width' | 'height', limit: number): Box[] {
  if (box[side] <= limit + 0.5) return [box];
  const [width, height] = [Math.ceil(box.width), Math.ceil(box.height)];
  const picture = createCanvas(width, height);
  const pen = picture.getContext('2d');
  box.draw(pen, 0, 0);

  const { data } = pen.getImageData(0, 0, width, height);
  const ink = new Array<number>(side === 'width' ? width : height).fill(0);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const at = side === 'width' ? pixel % width : Math.floor(pixel / width);
    ink[at] = (ink[at] ?? 0) + (data[4 * pixel + 3] ?? 0);
  }

  return partsOf(ink, Math.floor(limit)).map(([from, length]) => {
    const [left, top] = side === 'width' ? [from, 0] : [0, from];
    const part = { width, height, baseline: box.baseline, [side]: length };
    return {
      ...part,
      draw: (canvas, x, y) =>
        canvas.drawImage(
          picture,
          left,
          top,
          part.width,
          part.height,
          Math.round(x),
          Math.round(y),
          part.width,
          part.height,
        ),
    };
  });
}

function partsOf(ink: number[], limit: number): [from: number, length: number][] {
  const parts: [number, number][] = [];
  let from = 0;
  while (ink.length - from > limit) {
    const shortest = Math.ceil(limit / 2);
    const choices = ink.slice(from + shortest, from + limit + 1);
    const length = shortest + choices.lastIndexOf(Math.min(...choices));
    parts.push([from, length]);
    from += length;
  }
  return [...parts, [from, ink.length - from]];
}
