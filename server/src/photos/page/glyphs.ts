import type { Size } from '../pixels';
import { type Blob, gapBetween, longSide } from './blobs';
import { inSlices, quantile, sample } from './filters';

export interface Lettering {
  /** The height of the usual glyph. */
  glyph: number;
  /** The size of the small ones: exponents, a figure's labels. */
  smallGlyph: number;
  /** From one stroke to the next in the most intricate ones, such as Chinese characters. */
  strokePitch: number;
  /** The share of the glyphs that are shaped like letters. */
  letterShare: number;
}

/** More glyphs than a short formula or a figure's labels have. */
export const A_SENTENCE = 24;

function areNeighbours(a: Blob, b: Blob): boolean {
  const smaller = Math.min(longSide(a), longSide(b));
  return (
    a !== b && 3 * smaller > Math.max(longSide(a), longSide(b)) && gapBetween(a, b) < 1.5 * smaller
  );
}

/** The blobs that are shaped like letters or words, and stand beside another of their size. */
export async function glyphsAmong(blobs: Blob[], picture: Size): Promise<Blob[]> {
  const shaped = blobs.filter((blob) => {
    const long = longSide(blob);
    const short = Math.min(blob.width, blob.height);
    const isDot = long < 2 * short && blob.points.length > 0.72 * long * short;
    return long >= 4 && long < 10 * short && long < longSide(picture) / 2 && !isDot;
  });
  const glyphs: Blob[] = [];
  function pick(from: number, to: number): void {
    // Blobs come in order from the top, so a neighbour is never far away in the list.
    const near = shaped.slice(Math.max(0, from - 150), to + 150);
    glyphs.push(...shaped.slice(from, to).filter((a) => near.some((b) => areNeighbours(a, b))));
  }
  await inSlices(shaped.length, pick, 200);
  return glyphs;
}

/** The most strokes that a plumb line through a glyph crosses. */
function strokesCrossed(glyph: Blob, picture: Size): number {
  const inked = new Set(glyph.points);
  const crossings = new Int32Array(glyph.width);
  for (const point of glyph.points) {
    const column = (point % picture.width) - glyph.left;
    if (!inked.has(point - picture.width)) crossings[column] = (crossings[column] ?? 0) + 1;
  }
  return Math.max(...crossings);
}

/** More than a dash, a speck or a piece of some long edge. */
export function isLetterShaped(glyph: Blob, picture: Size): boolean {
  return (
    longSide(glyph) < 2.5 * Math.min(glyph.width, glyph.height) &&
    strokesCrossed(glyph, picture) > 1
  );
}

/** Measures glyphs found in a `copy` that is `zoom` times smaller than the photo. */
export function letteringOf(
  glyphs: Blob[],
  copy: Size,
  zoom: number,
  sideways: boolean,
): Lettering {
  const some = sample(glyphs, 150);
  const letters = some.filter((glyph) => isLetterShaped(glyph, copy));
  const measured = letters.length > some.length / 4 ? letters : some;
  const heights = measured.map(({ width, height }) => (sideways ? width : height));
  const pitches = measured.map((glyph) => glyph.height / strokesCrossed(glyph, copy));
  return {
    glyph: zoom * quantile(heights, 0.5),
    smallGlyph: zoom * quantile(measured.map(longSide), 0.1),
    strokePitch: zoom * quantile(pitches, 0.2),
    letterShare: letters.length / Math.max(1, some.length),
  };
}
