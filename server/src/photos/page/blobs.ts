import type { Pixels, Size } from '../pixels';
import { inSlices, sample } from './filters';

export interface Box extends Size {
  left: number;
  top: number;
}

/** Pixels that touch each other, and the box around them. */
export interface Blob extends Box {
  /** Each is `y * width + x` in the picture that the blob is from. */
  points: Int32Array;
}

/** The connected groups, of at least `smallest` pixels, among those that `belongs` picks. */
export async function blobsOf(
  { width, height }: Size,
  belongs: (point: number) => boolean,
  smallest = 3,
): Promise<Blob[]> {
  const waiting = new Uint8Array(width * height);
  await inSlices(waiting.length, (from, to) => {
    for (let point = from; point < to; point++) waiting[point] = belongs(point) ? 1 : 0;
  });

  const queue = new Int32Array(waiting.length);
  let end = 0;
  function flood(seed: number): Blob {
    const start = end;
    let [left, top, right, bottom] = [width, height, 0, 0];
    queue[end++] = seed;
    waiting[seed] = 0;
    for (let next = start; next < end; next++) {
      const point = queue[next] ?? 0;
      const y = Math.floor(point / width);
      const x = point - y * width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y);
      for (let row = Math.max(0, y - 1); row <= y + 1 && row < height; row++) {
        for (let column = Math.max(0, x - 1); column <= x + 1 && column < width; column++) {
          const neighbour = row * width + column;
          if (!waiting[neighbour]) continue;
          waiting[neighbour] = 0;
          queue[end++] = neighbour;
        }
      }
    }
    const points = queue.subarray(start, end);
    return { left, top, width: right - left + 1, height: bottom - top + 1, points };
  }

  const blobs: Blob[] = [];
  await inSlices(waiting.length, (from, to) => {
    for (
      let seed = waiting.indexOf(1, from);
      seed >= 0 && seed < to;
      seed = waiting.indexOf(1, seed)
    ) {
      const blob = flood(seed);
      if (blob.points.length >= smallest) blobs.push(blob);
    }
  });
  return blobs;
}

export function longSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** The clear space between two boxes: negative if they overlap. */
export function gapBetween(a: Box, b: Box): number {
  return Math.max(
    a.left - b.left - b.width,
    b.left - a.left - a.width,
    a.top - b.top - b.height,
    b.top - a.top - a.height,
  );
}

export function areaOf(blobs: Blob[]): number {
  return blobs.reduce((sum, { points }) => sum + points.length, 0);
}

/** Whether a box reaches from one edge of the picture to the opposite one, or nearly. */
export function runsAcross(box: Box, picture: Size): boolean {
  return box.width > 0.97 * picture.width || box.height > 0.97 * picture.height;
}

/** A picture that is 1 on the blobs and 0 elsewhere. */
export function maskOf(blobs: Blob[], { width, height }: Size): Pixels {
  const data = new Uint8Array(width * height);
  for (const { points } of blobs) for (const point of points) data[point] = 1;
  return { data, width, height, channels: 1 };
}

/** Whether a blob, found in a `copy` of any size, lies mostly inside a mask. */
export function liesOn(mask: Pixels, copy: Size): (blob: Blob) => boolean {
  return (blob) => {
    const points = sample(blob.points, 12);
    const inside = points.filter((point) => {
      const x = Math.floor(((point % copy.width) * mask.width) / copy.width);
      const y = Math.floor((Math.floor(point / copy.width) * mask.height) / copy.height);
      return mask.data[y * mask.width + x];
    });
    return inside.length > 0.75 * points.length;
  };
}
