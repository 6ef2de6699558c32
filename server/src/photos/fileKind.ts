import type { PhotoProblem } from '@sqo/domain/photos';

/** How JPEG, PNG, GIF, WebP, TIFF, and HEIC or AVIF files begin. */
const PHOTO = /^(\xff\xd8|\x89PNG|GIF8|RIFF.{4}WEBP|II\*\0|MM\0\*|.{4}ftyp(hei|hev|mif|msf|avi))/s;

/** Goes by the first bytes, so that no decoder, least of all sharp's for SVG, sees anything else. */
export function whyNoPhoto(bytes: Buffer): PhotoProblem | undefined {
  const start = bytes.toString('latin1', 0, 4096);
  if (PHOTO.test(start)) return undefined;
  if (!start) return 'empty';
  if (start.includes('%PDF-')) return 'pdf';
  return start.includes('<svg') ? 'svg' : 'format';
}
