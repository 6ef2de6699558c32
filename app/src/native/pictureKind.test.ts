import { badPhoto } from '@sqo/domain/photos';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { HEAD_BYTES, pictureKind } from './pictureKind';

test.each([
  ['jpeg', 'opaque'],
  ['png', 'maybeTransparent'],
  ['webp', 'maybeTransparent'],
  ['gif', 'maybeTransparent'],
  ['tiff', 'maybeTransparent'],
  ['avif', 'maybeTransparent'],
] as const)('a %s file is taken as %s', async (format, kind) => {
  const file = await sharp({ create: { width: 16, height: 16, channels: 4, background: '#0000' } })
    .toFormat(format)
    .toBuffer();
  expect(pictureKind(file.toString('latin1', 0, HEAD_BYTES))).toBe(kind);
});

test("a camera's HEIC is taken as opaque", () => {
  expect(pictureKind('\0\0\0\x18ftypheic\0\0\0\0mif1heic')).toBe('opaque');
});

test.each([
  ['a PDF', '%PDF-1.7\n', 'pdf'],
  ['an SVG', '<?xml version="1.0"?>\n<svg viewBox="0 0 1 1"/>', 'svg'],
  ['a video', '\0\0\0\x18ftypmp42', 'format'],
  ['text', 'Solve 2x = 6', 'format'],
] as const)('%s is refused with its cause', (_, head, problem) => {
  expect(() => pictureKind(head)).toThrow(badPhoto(problem));
});
