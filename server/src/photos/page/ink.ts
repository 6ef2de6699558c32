import { imageOf, type Pixels, pixelsOf } from '../pixels';
import { type Blob, blobsOf } from './blobs';
import { greyOf, inSlices, quantile, sample } from './filters';

/** The share of the light that blank paper reflects, and that the writing does. */
export interface Tones {
  white: number;
  black: number;
}

export interface Ink {
  /** All that stands out from the paper's grain, however faintly. */
  marks: Blob[];
  /** The cores of the plain marks, where touching letters come apart. */
  strokes: Blob[];
  /** Whether blank ground lies around a stroke, as it does around writing but not twigs or gravel. */
  standsClear: (stroke: Blob) => boolean;
  tonesOf: (writing: Blob[]) => Tones;
}

/** How much darker than blank paper, out of 255, the faintest mark and a plain one are. */
const FAINT = 12;
const PLAIN = 45;

async function darknessOf(picture: Pixels, ground: Pixels): Promise<Uint8Array> {
  const { data: grey, width, height } = await greyOf(picture);
  const { data: behind } = await pixelsOf(
    imageOf(await greyOf(ground)).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  const darkness = new Uint8Array(grey.length);
  await inSlices(grey.length, (from, to) => {
    for (let i = from; i < to; i++) {
      const level = behind[i] ?? 0;
      // On a ground that is nearly black, noise alone would be a large share of the light.
      darkness[i] = Math.max(0, (255 * (level - (grey[i] ?? 0))) / Math.max(level, 48));
    }
  });
  return darkness;
}

export async function inkOf(picture: Pixels, ground: Pixels): Promise<Ink> {
  const darkness = await darknessOf(picture, ground);
  const some = sample(darkness);
  const blank = quantile(some, 0.4);
  const grain = blank - quantile(some, 0.1);
  const faint = blank + Math.min(PLAIN, Math.max(FAINT, 6 * grain));

  function peakOf({ points }: Blob): number {
    let peak = 0;
    for (const point of points) peak = Math.max(peak, darkness[point] ?? 0);
    return peak;
  }

  const marks = await blobsOf(picture, (point) => (darkness[point] ?? 0) > faint);
  const cores = new Uint8Array(darkness.length);
  for (const mark of marks) {
    const peak = peakOf(mark);
    if (peak < blank + PLAIN) continue;
    for (const point of mark.points)
      if (2 * (darkness[point] ?? 0) > blank + peak) cores[point] = 1;
  }

  return {
    marks,
    strokes: await blobsOf(picture, (point) => cores[point] === 1, 6),
    standsClear(stroke) {
      const gap = 2 + Math.round(Math.min(stroke.width, stroke.height) / 8);
      const [left, top] = [stroke.left - gap, stroke.top - gap];
      const [width, height] = [stroke.width + 2 * gap - 1, stroke.height + 2 * gap - 1];
      const limit = 0.12 * peakOf(stroke);
      const around = [0, 1, 2, 3, 5, 6, 7, 8].map((place) => {
        const x = left + Math.round(((place % 3) * width) / 2);
        const y = top + Math.round((Math.floor(place / 3) * height) / 2);
        return darkness[y * picture.width + x] ?? 0;
      });
      return around.filter((value) => value < limit).length >= 4;
    },
    tonesOf: (writing) => ({
      white: 1 - (blank + grain) / 255,
      black: 1 - quantile(writing.map(peakOf), 0.75) / 255,
    }),
  };
}
