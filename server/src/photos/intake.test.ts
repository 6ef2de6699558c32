import { randomBytes } from 'node:crypto';
import { INCOMING_PHOTO, STORED_PHOTO } from '@sqo/domain/photos';
import { Refusal } from '@sqo/domain/refusals';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { colourAt, drawnJpeg, plainJpeg, turnedHeic } from '../../../test/support/pictures';
import { createIntake } from './intake';

const intake = createIntake();
afterAll(() => intake.close());

const RED = [220, 40, 40];
const WHITE = [255, 255, 255];
const upright = await drawnJpeg('<rect width="32" height="48" fill="#dc2828"/>', {
  width: 64,
  height: 96,
});

async function expectColour(image, x, y, wanted, tolerance = 6) {
  const found = await colourAt(image, x, y);
  const error = Math.max(...found.map((value, channel) => Math.abs(value - wanted[channel])));
  expect(error, `${found} for ${wanted}`).toBeLessThan(tolerance);
}

async function expectUpright(bytes, tolerance?) {
  const { jpeg, width, height } = await intake.take(bytes);
  expect([width, height]).toEqual([64, 96]);
  expect(await sharp(jpeg).metadata()).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
    hasProfile: false,
  });
  await expectColour(jpeg, 0.2, 0.2, RED, tolerance);
  await expectColour(jpeg, 0.8, 0.8, WHITE, tolerance);
}

async function reasonFor(bytes) {
  const refusal = await intake.take(bytes).catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  return refusal.body.reason;
}

describe('a stored photo', () => {
  test.each(['png', 'webp', 'avif', 'gif', 'tiff'] as const)(
    'is a JPEG when given %s',
    async (format) => {
      await expectUpright(await sharp(upright).toFormat(format).toBuffer());
    },
  );

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'is upright when given EXIF orientation %i',
    async (orientation) => {
      const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
      const tagged = await sharp(upright).withMetadata({ orientation: inverse }).toBuffer();
      const asShot = await sharp(tagged).autoOrient().toBuffer();
      await expectUpright(await sharp(asShot).withMetadata({ orientation }).toBuffer());
    },
  );

  test('is turned once and converted from Display P3 when given a HEIC', async () => {
    await expectUpright(await turnedHeic());
  });

  test('is in sRGB when given Display P3, CMYK or 16 bits', async () => {
    await expectUpright(await sharp(upright).withIccProfile('p3').toBuffer());
    await expectUpright(await sharp(upright).toColourspace('cmyk').toBuffer(), 25);
    await expectUpright(await sharp(upright).toColourspace('rgb16').png().toBuffer());
  });

  test('is white where the file was transparent', async () => {
    const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });
    await expectColour((await intake.take(await clear.png().toBuffer())).jpeg, 0.5, 0.5, WHITE);
  });

  test('keeps no place, no other metadata and no appended video, and nor does its thumbnail', async () => {
    const tagged = await sharp(upright)
      .withExif({
        IFD0: { Artist: 'private' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
      })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">private</x:xmpmeta>')
      .toBuffer();
    const { jpeg, thumbnail } = await intake.take(Buffer.concat([tagged, Buffer.from('private')]));
    expect(tagged.toString('latin1')).toMatch(/Exif/);
    for (const copy of [jpeg, thumbnail])
      expect(copy.toString('latin1')).not.toMatch(/private|Exif/);
  });

  test('is shrunk to the longest side allowed, and has a small thumbnail', async () => {
    const taken = await intake.take(await plainJpeg({ width: 400, height: 4000 }));
    expect(taken).toMatchObject({ width: 200, height: 2000 });
    expect(await sharp(taken.thumbnail).metadata()).toMatchObject({ width: 32, height: 320 });
  });

  test('fits the limit of bytes even when it is pure noise', async () => {
    const noise = randomBytes(2000 * 2000).map((value) => (value & 1) * 255);
    const raw = { width: 2000, height: 2000, channels: 1 } as const;
    const large = await sharp(noise, { raw }).jpeg({ quality: 90 }).toBuffer();
    expect(large.length).toBeGreaterThan(STORED_PHOTO.bytes);
    expect((await intake.take(large)).jpeg.length).toBeLessThanOrEqual(STORED_PHOTO.bytes);
  });

  test('is made from a JPEG with the stray bytes that some cameras write', async () => {
    const scan = upright.indexOf('ffda', 'hex');
    await expectUpright(
      Buffer.concat([upright.subarray(0, scan), Buffer.of(1, 2), upright.subarray(scan)]),
    );
  });
});

describe('a refusal names its cause', () => {
  test.each([
    ['empty', ''],
    ['pdf', '%PDF-1.7\n1 0 obj'],
    [
      'svg',
      '\ufeff<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
    ['format', 'Solve for x.'],
    ['format', '\0\0\0\x18ftypmp42'],
  ])('as %s for %j', async (reason, content) => {
    expect(await reasonFor(Buffer.from(content))).toBe(reason);
  });

  test('for too many bytes', async () => {
    expect(await reasonFor(Buffer.concat([upright], INCOMING_PHOTO.bytes + 1))).toBe('bytes');
  });

  test('for too many pixels, from the header alone', async () => {
    const vast = Buffer.from(upright);
    vast.write('75307530', vast.indexOf('ffc0', 'hex') + 5, 'hex');
    expect(await reasonFor(vast)).toBe('pixels');
  });

  test.each(['jpeg', 'png', 'webp', 'avif'] as const)(
    'for a %s that is cut off anywhere',
    async (format) => {
      const whole = await sharp(upright).toFormat(format).toBuffer();
      await fc.assert(
        fc.asyncProperty(fc.integer({ min: 12, max: whole.length - 24 }), async (length) => {
          expect(await reasonFor(whole.subarray(0, length))).toBe('damaged');
        }),
        { seed: 1, numRuns: 25 },
      );
    },
  );

  test('for a HEIC that is cut off, and the one behind it is still taken', async () => {
    const whole = await turnedHeic();
    const cut = whole.subarray(0, whole.indexOf('mdat') + 20);
    const [reason, taken] = await Promise.all([reasonFor(cut), intake.take(whole)]);
    expect([reason, taken.width]).toEqual(['damaged', 64]);
  });
});
