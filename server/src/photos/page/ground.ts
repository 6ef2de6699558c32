import { imageOf, type Pixels, pixelsOf, type Size } from '../pixels';
import { type Blob, blobsOf, longSide } from './blobs';
import { brightestWithin, darkestWithin, greyOf, quantile, sample } from './filters';

/** A stretch of ground that no sharp edge crosses: the sheet, a shaded figure, the desk. */
export interface Surface extends Blob {
  /** Its brightness where it is best lit. */
  level: number;
  /** Of one brightness throughout, as in a screenshot or a scan but never through a lens. */
  isEven: boolean;
}

/** How far a blank ground wavers, summed over its three channels. */
const NOISE = 6;

/** Half the width of the broadest pen stroke. */
function strokeRadius(picture: Size): number {
  return Math.max(3, Math.round(longSide(picture) / 100));
}

function brightness({ data }: Pixels): number {
  return sample(data, 20_000).reduce((sum, value) => sum + value, 0);
}

/** Thickening the strokes changes a picture more than thinning them away does. */
export async function isLightOnDark(picture: Pixels): Promise<boolean> {
  const grey = await greyOf(picture);
  const gained = brightness(await brightestWithin(grey, strokeRadius(grey))) - brightness(grey);
  const lost = brightness(grey) - brightness(await darkestWithin(grey, strokeRadius(grey)));
  return gained > 1.1 * lost;
}

/** The picture with its dark strokes wiped off. Shaded figures, shadows and the desk remain. */
export async function groundOf(picture: Pixels): Promise<Pixels> {
  const { width, height } = picture;
  const radius = strokeRadius(picture);
  // Without a border, a shadow that deepens towards the edge would pass for a stroke.
  const border = { left: radius, top: radius, right: radius, bottom: radius };
  const bordered = await pixelsOf(imageOf(picture).extend({ ...border, extendWith: 'copy' }));
  const wiped = await darkestWithin(await brightestWithin(bordered, radius), radius);
  return pixelsOf(imageOf(wiped).extract({ left: radius, top: radius, width, height }));
}

/** A shadow falls off gradually, while a shaded figure, however pale, makes its step at once. */
export async function surfacesOf(ground: Pixels): Promise<Surface[]> {
  const nearHigh = await brightestWithin(ground, 1);
  const nearLow = await darkestWithin(ground, 1);
  const farHigh = await brightestWithin(nearHigh, 3);
  const farLow = await darkestWithin(nearLow, 3);
  function isSmooth(point: number): boolean {
    let [level, near, far] = [0, 0, 0];
    for (let i = 3 * point; i < 3 * point + 3; i++) {
      level += nearHigh.data[i] ?? 0;
      near += (nearHigh.data[i] ?? 0) - (nearLow.data[i] ?? 0);
      far += (farHigh.data[i] ?? 0) - (farLow.data[i] ?? 0);
    }
    return near < NOISE + 0.02 * level || (near < 0.4 * far && near < 0.12 * level);
  }

  const { data: grey } = await greyOf(ground);
  return (await blobsOf(ground, isSmooth, grey.length / 200)).map((blob) => {
    const levels = sample(blob.points, 200).map((point) => grey[point] ?? 0);
    const level = quantile(levels, 0.9);
    return { ...blob, level, isEven: quantile(levels, 0.1) === level };
  });
}
