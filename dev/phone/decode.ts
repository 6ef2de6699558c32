import type { Photo } from '@sqo/app/platform';
import { badPhoto, INCOMING_PHOTO } from '@sqo/domain/photos';
import { imageSize } from 'image-size';
import { fitWithin, paint, photoOf } from './pictures';

/** Leaves a crop of half the picture at full stored size, and keeps turning it quick. */
const WORKING_SIDE = 4096;
const HEIF_TYPES = ['heic', 'heif'];
const PHOTO_TYPES = ['jpg', 'png', 'webp', 'avif', 'gif', 'bmp', ...HEIF_TYPES];

/** Goes by the file's bytes, never its name. The browser applies the EXIF orientation. */
export async function decodePhoto(file: Blob): Promise<Photo> {
  if (file.size === 0) throw badPhoto('empty');
  if (file.size > INCOMING_PHOTO.bytes) throw badPhoto('bytes');
  if ((await file.slice(0, 5).text()) === '%PDF-') throw badPhoto('pdf');

  const bytes = new Uint8Array(await file.arrayBuffer());
  const { type = '', width, height } = readHeader(bytes);
  if (type === 'svg') throw badPhoto('svg');
  if (!PHOTO_TYPES.includes(type)) throw badPhoto('format');
  if (width * height > INCOMING_PHOTO.pixels) throw badPhoto('pixels');

  const untyped = new Blob([bytes]);
  const image = await createImageBitmap(untyped).catch(() => {
    if (HEIF_TYPES.includes(type) && !isCutShort(bytes)) return decodeHeic(untyped);
    throw badPhoto('damaged');
  });
  return photoOf(paint(image, fitWithin(image, WORKING_SIDE)));
}

function readHeader(bytes: Uint8Array): ReturnType<typeof imageSize> {
  try {
    return imageSize(bytes);
  } catch (error) {
    // Its errors differ only in their words. An SVG need not state a size.
    if (/unsupported file type/.test(String(error))) throw badPhoto('format');
    throw badPhoto(/SVG/.test(String(error)) ? 'svg' : 'damaged');
  }
}

/** The HEIC decoder leaves missing tiles black, so see whether the box of pixel data is all there. */
function isCutShort(heic: Uint8Array): boolean {
  const view = new DataView(heic.buffer);
  for (let start = 0; start + 16 <= heic.length;) {
    const stated = view.getUint32(start);
    const size = stated === 1 ? Number(view.getBigUint64(start + 8)) : stated;
    const kind = String.fromCharCode(...heic.subarray(start + 4, start + 8));
    if (kind === 'mdat') return start + size > heic.length;
    start += size || heic.length;
  }
  return true;
}

async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to');
  return heicTo({ blob, type: 'bitmap' }).catch(() => Promise.reject(badPhoto('damaged')));
}
