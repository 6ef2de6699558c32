import { setImmediate } from 'node:timers/promises';
import { imageOf, type Pixels, pixelsOf } from '../pixels';
import { inSlices } from './filters';
import type { Tones } from './ink';

/**
 * How blank paper would look at each place. Under anything darker, that is a blend of the nearest
 * paper in the four directions: the nearest alone would draw false diagonals in a shaded square.
 */
export async function lightOn(ground: Pixels, paper: Pixels): Promise<Pixels> {
  const { width, height } = ground;
  const sums = new Float32Array(ground.data.length);
  const weights = new Float32Array(paper.data.length);

  function sweep(start: number, step: number, count: number): void {
    for (let point = start, source = -1; count > 0; count--, point += step) {
      if (paper.data[point]) source = point;
      if (source < 0 || source === point) continue;
      const weight = step / (point - source);
      weights[point] = (weights[point] ?? 0) + weight;
      for (let c = 0; c < 3; c++) {
        sums[3 * point + c] =
          (sums[3 * point + c] ?? 0) + weight * (ground.data[3 * source + c] ?? 0);
      }
    }
  }
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep((y + 1) * width - 1, -1, width);
  }
  await setImmediate();
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep((height - 1) * width + x, -width, height);
  }

  const data = new Uint8Array(sums.length);
  await inSlices(data.length, (from, to) => {
    for (let i = from; i < to; i++) {
      const point = Math.floor(i / 3);
      const weight = weights[point] ?? 0;
      const blend = weight ? Math.round((sums[i] ?? 0) / weight) : 255;
      data[i] = Math.max(ground.data[i] ?? 0, paper.data[point] ? 0 : blend);
    }
  });
  return pixelsOf(imageOf({ ...ground, data }).blur(1));
}

/** The brightness for each share of the light reflected, in steps of 1/255. */
function toneCurve({ white, black }: Tones): Uint8ClampedArray {
  // A power darkens pale writing without ever merging two dark tones, as a cut-off would.
  const power = Math.min(2, Math.max(1.5, Math.log(0.15) / Math.log(black / white)));
  return Uint8ClampedArray.from({ length: 256 }, (_, step) => 262 * (step / 255 / white) ** power);
}

/** Divides a picture by the light that fell on it, so that paper is white throughout. */
export async function relit(picture: Pixels, light: Pixels, tones: Tones): Promise<Pixels> {
  const curve = toneCurve(tones);
  const [seen, lit] = [picture.data, light.data];
  const data = new Uint8Array(seen.length);
  await inSlices(data.length, (from, to) => {
    for (let i = from; i < to; i++) {
      const share = ((seen[i] ?? 0) + 4) / ((lit[i] ?? 0) + 4);
      data[i] = curve[Math.min(255, Math.floor(255 * share))] ?? 0;
    }
  });
  return { ...picture, data };
}
