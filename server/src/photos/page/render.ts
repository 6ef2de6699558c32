import type { Sharp } from 'sharp';
import { imageOf, type Pixels, pixelsOf, scaled } from '../pixels';
import type { Box } from './blobs';
import { greyOf } from './filters';
import { regionOf, turned, turnedBox, withMargin } from './frame';
import { relit } from './light';
import type { Survey } from './survey';

export interface Rendering {
  frame: Box;
  scale: number;
  grey: boolean;
  /** Black strokes on white and nothing else, whatever the photo shows. */
  strokesOnly?: boolean;
}

function isPaper({ isPage, lightOnDark }: Survey): boolean {
  return isPage && !lightOnDark;
}

/** The colour that continues a rendering beyond its edges. */
export function backdropOf(survey: Survey): string {
  return isPaper(survey) ? 'white' : survey.usualColour;
}

/** A frame of the photo, straightened. Paper is evenly lit; anything else keeps its tones. */
export async function render(
  survey: Survey,
  { frame, scale, grey, strokesOnly = false }: Rendering,
): Promise<Pixels> {
  const { photo, tilt } = survey;
  const light = strokesOnly ? survey.ground : survey.light;
  // Cutting along the light's coarser pixels keeps the two in register.
  const cell = photo.width / light.width;
  const lightRegion = regionOf(withMargin(turnedBox(frame, -tilt), cell), photo, light);
  const region = regionOf(lightRegion, light, photo);
  // Turning blurs, so it is done at up to twice the final size.
  const zoom = Math.min(1, 2 * scale);
  const size = scaled(region, zoom);

  async function cut(picture: Pixels, box: Box): Promise<Sharp> {
    const part = await pixelsOf(imageOf(picture).extract(box));
    return imageOf(grey ? await greyOf(part) : part).resize({ ...size, fit: 'fill' });
  }

  let part = await pixelsOf((await cut(photo, region)).negate(strokesOnly && survey.lightOnDark));
  if (strokesOnly || isPaper(survey))
    part = await relit(part, await pixelsOf(await cut(light, lightRegion)), survey.tones);
  if (tilt) {
    const background = strokesOnly ? 'white' : backdropOf(survey);
    part = await pixelsOf(imageOf(part).rotate((-tilt * 180) / Math.PI, { background }));
  }

  const centre = turned(region.left + region.width / 2, region.top + region.height / 2, tilt);
  const inPart = regionOf(
    {
      left: (frame.left - centre.x) * zoom + part.width / 2,
      top: (frame.top - centre.y) * zoom + part.height / 2,
      ...scaled(frame, zoom),
    },
    part,
    part,
  );
  return pixelsOf(
    imageOf(part)
      .extract(inPart)
      .resize({ ...scaled(inPart, scale / zoom), fit: 'fill' }),
  );
}
