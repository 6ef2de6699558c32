import { badPhoto } from '@sqo/domain/photos';
import type { Metadata } from 'sharp';
import { childProcess } from '../childProcess';
import type { Jobs } from './heicWorker';

const TIME_LIMIT_MS = 120_000;

/**
 * Phones shoot in Display P3, and the decoder drops the profile that says so. sharp can convert
 * from a profile only if it finds it in a file, so it goes into the JPEG as an APP2 segment.
 */
function withProfile(jpeg: Uint8Array, profile: Buffer | undefined): Buffer {
  const header = Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1');
  if (!profile || header.length + profile.length > 0xffff) return Buffer.from(jpeg);
  header.writeUInt16BE(header.length - 2 + profile.length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}

/** Decoding takes seconds and up to 2 GB, which only the end of its process gives back. */
export async function heicAsJpeg(
  bytes: Buffer,
  { icc, pagePrimary = 0 }: Metadata,
): Promise<Buffer> {
  // Silent, to keep the decoder's complaints out of the server's own output.
  const child = childProcess<Jobs>(new URL('heicWorker.ts', import.meta.url), { silent: true });
  const jpeg = await child.run('convert', [bytes, pagePrimary], TIME_LIMIT_MS).finally(child.close);
  if (!jpeg) throw badPhoto('damaged');
  return withProfile(jpeg, icc);
}
