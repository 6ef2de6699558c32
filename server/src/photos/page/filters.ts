import { setImmediate } from 'node:timers/promises';
import type { Pixels } from '../pixels';

/** Works through `length` values a few milliseconds at a time, so that requests get their turn. */
export async function inSlices(
  length: number,
  work: (from: number, to: number) => void,
  slice = 300_000,
): Promise<void> {
  for (let from = 0; from < length; from += slice) {
    work(from, Math.min(length, from + slice));
    await setImmediate();
  }
}

export function forEachInSlices<T>(items: T[], work: (item: T) => void): Promise<void> {
  return inSlices(items.length, (from, to) => items.slice(from, to).forEach(work), 1000);
}

/** The channels count alike: by brightness, a yellow line would vanish into white paper. */
export async function greyOf(picture: Pixels): Promise<Pixels> {
  if (picture.channels === 1) return picture;
  const rgb = picture.data;
  const data = new Uint8Array(rgb.length / 3);
  await inSlices(data.length, (from, to) => {
    for (let i = from; i < to; i++) {
      data[i] = ((rgb[3 * i] ?? 0) + (rgb[3 * i + 1] ?? 0) + (rgb[3 * i + 2] ?? 0)) / 3;
    }
  });
  return { ...picture, data, channels: 1 };
}

/** Each value becomes the highest of itself and those `step` before and after it in its run. */
function spread(from: Uint8Array, run: number, step: number, flip: number): Uint8Array {
  const to = new Uint8Array(from.length);
  for (let start = 0; start < from.length; start += run) {
    for (let i = start, end = start + run; i < end; i++) {
      const before = (from[i - step < start ? i : i - step] ?? 0) ^ flip;
      const after = (from[i + step < end ? i + step : i] ?? 0) ^ flip;
      to[i] = higher(higher(before, after), (from[i] ?? 0) ^ flip) ^ flip;
    }
  }
  return to;
}

/** `Math.max` without a branch, which a photo's noise makes the processor mispredict. */
function higher(a: number, b: number): number {
  return a - ((a - b) & ((a - b) >> 31));
}

async function extreme(picture: Pixels, radius: number, flip: number): Promise<Pixels> {
  const row = picture.width * picture.channels;
  let { data } = picture;
  for (let reached = 0; reached < radius;) {
    const step = Math.min(2 * reached + 1, radius - reached);
    data = spread(spread(data, row, step * picture.channels, flip), data.length, step * row, flip);
    reached += step;
    await setImmediate();
  }
  return { ...picture, data };
}

export function brightestWithin(picture: Pixels, radius: number): Promise<Pixels> {
  return extreme(picture, radius, 0);
}

export function darkestWithin(picture: Pixels, radius: number): Promise<Pixels> {
  return extreme(picture, radius, 255);
}

export function quantile(values: ArrayLike<number>, fraction: number): number {
  return Float32Array.from(values).sort()[Math.floor(fraction * (values.length - 1))] ?? 0;
}

/** Up to `count` of the values, from all over. */
export function sample<T>(values: ArrayLike<T>, count = 4000): T[] {
  const picked: T[] = [];
  for (let i = 0; i < Math.min(count, values.length); i++) {
    // Steps of the golden ratio never fall in with rows or ruled lines.
    const value =
      values[count < values.length ? Math.floor(((i * 0.6180339887) % 1) * values.length) : i];
    if (value !== undefined) picked.push(value);
  }
  return picked;
}
