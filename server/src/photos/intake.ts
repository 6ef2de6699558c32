import { createRequire } from 'node:module';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { badPhoto, INCOMING_PHOTO, STORED_PHOTO } from '@sqo/domain/photos';
import sharp from 'sharp';
import workerpool from 'workerpool';
import type { DecodeHeic } from './heicWorker';
import { imageOf, type Pixels, pixelsOf } from './pixels';
import { storedForm } from './storedForm';

export interface TakenPhoto {
  jpeg: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

export interface Intake {
  /** Rejects with `badPhoto` if the bytes are no photo that we can store. */
  take(bytes: Buffer): Promise<TakenPhoto>;
  close(): Promise<void>;
}

async function compress(pixels: Pixels, quality = 85): Promise<Buffer> {
  const jpeg = await imageOf(pixels).jpeg({ quality }).toBuffer();
  return jpeg.length <= STORED_PHOTO.bytes ? jpeg : compress(pixels, quality - 15);
}

export function createIntake(): Intake {
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
  const pool = workerpool.pool(fileURLToPath(new URL('heicWorker.ts', import.meta.url)), {
    maxWorkers: 1,
    workerType: 'process',
    forkOpts: { execArgv: ['--import', tsx], serialization: 'advanced' },
  });
  return {
    async take(bytes) {
      if (!bytes.length) throw badPhoto('empty');
      if (bytes.length > INCOMING_PHOTO.bytes) throw badPhoto('bytes');
      if (bytes.subarray(0, 5).includes('%PDF-')) throw badPhoto('pdf');
      const image = sharp(bytes, { limitInputPixels: false });
      const header = await image.metadata().catch(() => Promise.reject(badPhoto('format')));
      if (header.format === 'svg') throw badPhoto('svg');
      if (header.width * header.height > INCOMING_PHOTO.pixels) throw badPhoto('pixels');
      const pixels = await Promise.resolve(
        header.compression === 'hevc'
          ? pool.exec<DecodeHeic>('decodeHeic', [bytes])
          : pixelsOf(storedForm(image)),
      ).catch(() => Promise.reject(badPhoto('damaged')));
      const [jpeg, thumbnail] = await Promise.all([
        compress(pixels),
        imageOf(pixels)
          .resize(320, 320, { fit: 'inside', withoutEnlargement: true })
          .jpeg()
          .toBuffer(),
      ]);
      return { jpeg, thumbnail, width: pixels.width, height: pixels.height };
    },
    async close() {
      await pool.terminate(true);
    },
  };
}
