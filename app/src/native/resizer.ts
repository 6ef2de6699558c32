import ImageResizer, {
  type ResizeFormat,
  type ResizeMode,
} from '@bam.tech/react-native-image-resizer';
import type { Photo } from '../platform';
import { asTemporary } from './temporary';

export const WORKING_QUALITY = 95;

interface Redrawing {
  /** Of a square that the copy fits within, or with `cover` just covers. */
  side: number;
  mode?: ResizeMode;
  format?: ResizeFormat;
  quality?: number;
  degrees?: number;
}

/** A copy in temporary storage: upright by its EXIF orientation, with no metadata, never enlarged. */
export async function redraw(
  source: string,
  { side, mode = 'contain', format = 'JPEG', quality = WORKING_QUALITY, degrees = 0 }: Redrawing,
): Promise<Photo> {
  const copy = await ImageResizer.createResizedImage(
    source,
    side,
    side,
    format,
    quality,
    degrees,
    null,
    false,
    { mode, onlyScaleDown: true },
  );
  return asTemporary(copy);
}
