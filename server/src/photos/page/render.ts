import type { Sharp } from 'sharp';
import { imageOf, type Pixels, pixelsOf, scaled, type Size } from '../pixels';
import type { Box } from './blobs';
import { greyOf } from './filters';
import { regionOf, turned, turnedBox, withMargin } from './frame';
import { relit } from './light';
import type { Survey } from './survey';

interface Wanted {
  frame: Box;
  scale: number;
  /** `strokes` is black on white and nothing else, whatever the photo shows. */
  style: 'colour' | 'grey' | 'strokes';
}

export interface Rendering extends Pixels {
  /** The colour that continues it beyond its edges. */
  backdrop: string;
}

/** The light to divide by, if any. Pictures, dark pages and a screenshot's colours stay as they are. */
function lightFor(survey: Survey, style: Wanted['style']): Pixels | undefined {
  if (style === 'strokes') return survey.ground;
  return survey.lightOnDark || (survey.isFlat && style === 'colour') ? undefined : survey.light;
}

async function cut(picture: Pixels, box: Box, size: Size, style: Wanted['style']): Promise<Sharp> {
  const part = imageOf(picture).extract(box);
  const toned = style === 'colour' ? part : imageOf(await greyOf(await pixelsOf(part)));
  return toned.resize({ ...size, fit: 'fill' });
}

/** A frame of the photo, straightened and evenly lit. */
export async function render(survey: Survey, { frame, scale, style }: Wanted): Promise<Rendering> {
  const { photo, ground, tilt } = survey;
  const light = lightFor(survey, style);
  const backdrop = light ? 'white' : survey.edgeColour;

  // Cutting along the light's coarser pixels keeps the two in register.
  const needed = withMargin(turnedBox(frame, -tilt), photo.width / ground.width);
  const lightRegion = regionOf(needed, photo, ground);
  const region = regionOf(lightRegion, ground, photo);
  // Turning blurs, so it is done at up to twice the final size.
  const zoom = Math.min(1, tilt ? 2 * scale : scale);
  const size = scaled(region, zoom);

  const seen = await cut(photo, region, size, style);
  let part = await pixelsOf(light && survey.lightOnDark ? seen.negate() : seen);
  if (light) {
    const lit = await pixelsOf(await cut(light, lightRegion, size, style));
    part = await relit(part, lit, survey.tones);
  }
  if (tilt) {
    const degrees = (-tilt * 180) / Math.PI;
    part = await pixelsOf(imageOf(part).rotate(degrees, { background: backdrop }));
  }

  const centre = turned(region.left + region.width / 2, region.top + region.height / 2, tilt);
  const left = (frame.left - centre.x) * zoom + part.width / 2;
  const top = (frame.top - centre.y) * zoom + part.height / 2;
  const inPart = regionOf({ left, top, ...scaled(frame, zoom) }, part, part);
  const framed = imageOf(part).extract(inPart);
  const pixels = await pixelsOf(framed.resize({ ...scaled(inPart, scale / zoom), fit: 'fill' }));
  return { ...pixels, backdrop };
}
