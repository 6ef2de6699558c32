import { badPhoto } from '@sqo/domain/photos';

export const HEAD_BYTES = 1024;

const JPEG = '\xff\xd8\xff';
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx])/s;
const OTHER_PICTURES = /^(\x89PNG|GIF8|BM|II\*\0|MM\0\*|RIFF.{4}WEBP|.{4}ftyp(avi[fs]|m[is]f1))/s;

/** Goes by a file's first bytes, one to a character, since names lie. Refuses what is no picture. */
export function pictureKind(head: string): 'opaque' | 'maybeTransparent' {
  if (head.startsWith(JPEG) || HEIC.test(head)) return 'opaque';
  if (OTHER_PICTURES.test(head)) return 'maybeTransparent';
  if (head.startsWith('%PDF-')) throw badPhoto('pdf');
  throw badPhoto(head.includes('<svg') ? 'svg' : 'format');
}
