import type { Size } from '../pixels';
import { type Blob, blobsOf, type Box, liesOn, maskOf, runsAcross } from './blobs';
import { brightestWithin, forEachInSlices } from './filters';
import { straightBox } from './frame';
import { glyphsAmong, isLetterShaped } from './glyphs';
import type { Ink } from './ink';
import type { Sheet } from './sheet';

interface Content {
  /** Everything but a bare desk. */
  all: Box[];
  /** Leaves out, too, what runs across the whole photo: ruled lines, a patterned desk, a fold. */
  main: Box[];
}

interface Found {
  sheet: Sheet;
  ink: Ink;
  glyphs: Blob[];
  /** What the ink and glyphs were found in. */
  copy: Size;
}

/** Anything smaller is a flaw in the ground: a figure that small is found as a mark. */
const SMALLEST_FIGURE = 24;
/** How far from a desk, in the ground's pixels, the paper's own edge can show as a mark. */
const EDGE = 6;

/** Where the things on a page are, in the pixels of the straightened photo. */
export async function contentOf(
  { sheet, ink, glyphs, copy }: Found,
  photo: Size,
  tilt: number,
): Promise<Content> {
  const { paper } = sheet;
  const desk = await brightestWithin(maskOf(sheet.desk, paper), sheet.desk.length && EDGE);
  const patches = await blobsOf(
    paper,
    (point) => !paper.data[point] && !desk.data[point],
    SMALLEST_FIGURE,
  );
  const offPaper = await blobsOf(paper, (point) => !paper.data[point]);
  const clutter = offPaper.filter((blob) => runsAcross(blob, paper));
  const cluttered = await brightestWithin(maskOf(clutter, paper), clutter.length && EDGE / 2);
  const isInClutter = liesOn(cluttered, copy);
  const isOnDesk = liesOn(maskOf(sheet.desk, paper), copy);
  const isNearDesk = liesOn(desk, copy);

  const content: Content = { all: [], main: [] };
  function add(blob: Blob, foundIn: Size, isAside: boolean): void {
    const box = straightBox(blob, foundIn, photo, tilt);
    content.all.push(box);
    if (sheet.isFlat || !(isAside || runsAcross(blob, foundIn))) content.main.push(box);
  }
  // What looks like a desk may be paper in a hard shadow, so marks on it count. Its edge does not.
  const isNoEdge = (mark: Blob): boolean => !isNearDesk(mark) || isOnDesk(mark);
  for (const patch of patches) add(patch, paper, liesOn(cluttered, paper)(patch));
  await forEachInSlices(ink.marks, (mark) => {
    if (isNoEdge(mark)) add(mark, copy, isInClutter(mark) || isOnDesk(mark));
  });
  // A drawing that touches ruled lines is one mark with them, but its strokes stand apart.
  await forEachInSlices(ink.strokes, (stroke) => {
    if (isNoEdge(stroke)) add(stroke, copy, isInClutter(stroke));
  });
  const letters: Blob[] = [];
  await forEachInSlices(glyphs, (glyph) => {
    if (isNearDesk(glyph) && isLetterShaped(glyph, copy)) letters.push(glyph);
  });
  // One such shape is a knot in the wood; two side by side are a word in a shadow.
  for (const letter of await glyphsAmong(letters, copy)) add(letter, copy, false);
  return content;
}
