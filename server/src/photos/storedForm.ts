import { STORED_PHOTO } from '@sqo/domain/photos';
import type { Sharp } from 'sharp';

/** Upright, on white, in sRGB and no larger than a stored photo. */
export function storedForm(image: Sharp): Sharp {
  const side = STORED_PHOTO.longestSide;
  return image
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb');
}
