import { badPhoto, INCOMING_PHOTO, STORED_PHOTO } from '@sqo/domain/photos';
import sharp, { type Sharp } from 'sharp';
import { whyNoPhoto } from './fileKind';
import { heicAsJpeg } from './heic';
import { oneAtATime } from './oneAtATime';
import { storedForm } from './storedForm';

export interface TakenPhoto {
  jpeg: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

export interface Intake {
  /** Rejects with `badPhoto` if the file is at fault. Any other failure is worth a retry. */
  take(bytes: Buffer): Promise<TakenPhoto>;
  close(): Promise<void>;
}

const THUMBNAIL_SIDE = 320;
const QUALITY = 85;
/** Decoding more pixels than this can take so much memory that such photos wait their turn. */
const HEAVY_PIXELS = 50_000_000;

function open(bytes: Buffer): Sharp {
  // Many phones write JPEGs that draw a warning and decode perfectly well.
  return sharp(bytes, { failOn: 'error', limitInputPixels: false });
}

function damaged(): never {
  throw badPhoto('damaged');
}

async function compress(bytes: Buffer, quality = QUALITY): Promise<TakenPhoto> {
  const { data: jpeg, info } = await storedForm(open(bytes))
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  if (jpeg.length > STORED_PHOTO.bytes) return compress(bytes, quality - 15);
  const thumbnail = await sharp(jpeg)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { jpeg, thumbnail, width: info.width, height: info.height };
}

export function createIntake(): Intake {
  const heavy = oneAtATime();
  return {
    async take(bytes) {
      const problem = bytes.length > INCOMING_PHOTO.bytes ? 'bytes' : whyNoPhoto(bytes);
      if (problem) throw badPhoto(problem);
      const header = await open(bytes).metadata().catch(damaged);
      const pixels = header.width * header.height;
      if (pixels > INCOMING_PHOTO.pixels) throw badPhoto('pixels');
      if (header.compression === 'hevc')
        return compress(await heavy.run(() => heicAsJpeg(bytes, header)));
      return pixels > HEAVY_PIXELS ? heavy.run(() => compress(bytes)) : compress(bytes);
    },
    close: () => heavy.close(),
  };
}
