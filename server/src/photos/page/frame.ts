import type { Size } from '../pixels';
import { type Blob, type Box, gapBetween, longSide } from './blobs';

/** Where a point is after the photo is turned anticlockwise about its top left corner. */
export function turned(x: number, y: number, angle: number): { x: number; y: number } {
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { x: x * cos + y * sin, y: y * cos - x * sin };
}

/** The upright box around a box that is turned likewise. */
export function turnedBox(box: Box, angle: number): Box {
  const [sin, cos] = [Math.abs(Math.sin(angle)), Math.cos(angle)];
  const centre = turned(box.left + box.width / 2, box.top + box.height / 2, angle);
  const width = box.width * cos + box.height * sin;
  const height = box.height * cos + box.width * sin;
  return { left: centre.x - width / 2, top: centre.y - height / 2, width, height };
}

/** The box around a blob of a smaller `copy`, in the pixels of the straightened photo. */
export function straightBox({ points }: Blob, copy: Size, photo: Size, tilt: number): Box {
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  const [across, down] = [photo.width / copy.width, photo.height / copy.height];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const x = (point % copy.width) * across;
    const y = Math.floor(point / copy.width) * down;
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  return { left, top, width: right - left + across, height: bottom - top + down };
}

function union(a: Box, b: Box): Box {
  const [left, top] = [Math.min(a.left, b.left), Math.min(a.top, b.top)];
  const width = Math.max(a.left + a.width, b.left + b.width) - left;
  return { left, top, width, height: Math.max(a.top + a.height, b.top + b.height) - top };
}

export function withMargin({ left, top, width, height }: Box, margin: number): Box {
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** The box around all the content. A speck counts only near the rest, where it may be a full stop. */
export function frameAround(content: Box[], glyph: number): Box | undefined {
  const speck = Math.min(0.5 * glyph, 14);
  const [first, ...others] = content.filter((box) => longSide(box) >= speck);
  if (!first) return undefined;
  const frame = others.reduce(union, first);
  return content.filter((box) => gapBetween(box, frame) < glyph).reduce(union, frame);
}

/** A box's whole pixels, at another scale, as far as they are inside a picture. */
export function regionOf(box: Box, from: Size, to: Size): Box {
  const [across, down] = [to.width / from.width, to.height / from.height];
  const left = Math.min(to.width - 1, Math.max(0, Math.round(box.left * across)));
  const top = Math.min(to.height - 1, Math.max(0, Math.round(box.top * down)));
  const right = Math.min(to.width, Math.round((box.left + box.width) * across));
  const bottom = Math.min(to.height, Math.round((box.top + box.height) * down));
  return { left, top, width: Math.max(1, right - left), height: Math.max(1, bottom - top) };
}
