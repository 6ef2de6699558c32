import type { Size } from '../pixels';
import { type Blob, blobsOf, type Box, liesOn, maskOf, runsAcross } from './blobs';
import { brightestWithin } from './filters';
import { straightBox } from './frame';
import { isLetterShaped } from './glyphs';
import type { Sheet } from './sheet';

export interface Content {
  /** Everything but a plain desk. */
  all: Box[];
  /** Leaves out, too, what runs across the whole photo: ruled lines, a patterned desk, a fold. */
  main: Box[];
}

interface Found {
  sheet: Sheet;
  marks: Blob[];
  glyphs: Blob[];
  /** What the marks and glyphs were found in. */
  copy: Size;
}

/** Anything smaller is a flaw in the ground: a figure that small is found as a mark. */
const SMALLEST_FIGURE = 24;

/** Where the things on a page are, in the pixels of the straightened photo. */
export async function contentOf(
  { sheet, marks, glyphs, copy }: Found,
  photo: Size,
  tilt: number,
): Promise<Content> {
  const { paper, desk, isFlat } = sheet;
  const patches = await blobsOf(
    paper,
    (point) => !paper.data[point] && !desk.data[point],
    SMALLEST_FIGURE,
  );
  const clutter = patches.filter((patch) => runsAcross(patch, paper));
  const isOnDesk = liesOn(desk, copy);
  const isInClutter = liesOn(await brightestWithin(maskOf(clutter, paper), 3), copy);
  // What looks like a desk may be a hard shadow with a few words in it.
  const rescued = glyphs.filter((glyph) => isOnDesk(glyph) && isLetterShaped(glyph, copy));

  const things = [
    ...patches.map((patch) => ({
      box: straightBox(patch, paper, photo, tilt),
      aside: clutter.includes(patch),
    })),
    ...[...marks.filter((mark) => !isOnDesk(mark)), ...rescued].map((mark) => ({
      box: straightBox(mark, copy, photo, tilt),
      aside: runsAcross(mark, copy) || isInClutter(mark),
    })),
  ];
  return {
    all: things.map(({ box }) => box),
    main: things.filter(({ aside }) => isFlat || !aside).map(({ box }) => box),
  };
}
