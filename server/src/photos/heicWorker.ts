import decode from 'heic-decode';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { storedForm } from './storedForm';

/** One image of a HEIC file as a nearly lossless JPEG of the stored size, or null if it is damaged. */
async function convert(buffer: Uint8Array, index: number): Promise<Uint8Array | null> {
  // The decoder turns the pixels upright itself, so the EXIF orientation must not follow them.
  const image = await decode
    .all({ buffer })
    .then((images) => images[index]?.decode())
    .catch(() => null);
  if (!image) return null;
  const raw = { width: image.width, height: image.height, channels: 4 } as const;
  return storedForm(sharp(image.data, { raw, limitInputPixels: false }))
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
}

const jobs = { convert };
export type Jobs = typeof jobs;

workerpool.worker(jobs);
