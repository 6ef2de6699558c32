import type { Pixels, Size } from '../pixels';
import { areaOf, type Blob, type Box, liesOn, maskOf, runsAcross } from './blobs';
import { A_SENTENCE } from './glyphs';
import { type Surface, surfacesOf } from './ground';

export interface Sheet {
  /** A mask of the paper, and the share of the photo that it covers. */
  paper: Pixels;
  share: number;
  /** The plain surfaces around the paper. */
  desk: Blob[];
  /** A screenshot or a scan, which has neither shadows nor a desk. */
  isFlat: boolean;
}

function touchesEdge({ left, top, width, height }: Box, picture: Size): boolean {
  return !left || !top || left + width === picture.width || top + height === picture.height;
}

/**
 * Paper will be made white, so it is the brightest surface and not the largest, which may be the
 * shaded part of a figure. The glyphs are from a finer `copy`.
 */
export async function findSheet(ground: Pixels, glyphs: Blob[], copy: Size): Promise<Sheet> {
  const area = ground.width * ground.height;
  const surfaces = await surfacesOf(ground);
  const large = surfaces.filter(({ points }) => points.length > 0.04 * area);
  const brightest = Math.max(...large.map(({ level }) => level));
  const lit = large.filter(({ level }) => level > 0.97 * brightest);
  const isFlat = lit.every(({ isEven }) => isEven);

  function isPaperInShadow(surface: Surface): boolean {
    if (isFlat || !touchesEdge(surface, ground)) return false;
    return glyphs.filter(liesOn(maskOf([surface], ground), copy)).length >= A_SENTENCE;
  }
  const paper = large.filter((surface) => lit.includes(surface) || isPaperInShadow(surface));
  const desk = surfaces.filter(
    (surface) => !isFlat && !paper.includes(surface) && runsAcross(surface, ground),
  );
  return { paper: maskOf(paper, ground), share: areaOf(paper) / area, desk, isFlat };
}
