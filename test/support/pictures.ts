import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

/** A picture of one colour, with nothing on it. */
export function plainJpeg({ width = 64, height = 48, colour = '#3a7bd5' } = {}): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}

/** A JPEG of some SVG shapes. */
export function drawnJpeg(shapes: string, { width = 800, height = 600 } = {}): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer();
}

/** SVG for a paragraph, wrapped at about 36 letters a line. */
export function paragraph(
  text: string,
  { x = 120, y = 220, size = 26, colour = '#222' } = {},
): string {
  const lines = text.match(/\S.{0,35}(?=\s|$)|\S+/g) ?? [];
  return lines
    .map((line, row) => {
      const escaped = line.replace(/[<&]/g, (mark) => `&#${mark.charCodeAt(0)};`);
      return `<text x="${x}" y="${y + row * size * 1.5}" font-family="sans-serif" font-size="${size}" fill="${colour}">${escaped}</text>`;
    })
    .join('');
}

/** Text on paper as a phone sees it: tilted, and in a shadow. `beside` is SVG for more on the page. */
export function photographedPage(
  text: string,
  { width = 800, height = 600, tilt = 3, beside = '' } = {},
): Promise<Buffer> {
  const words = paragraph(text, { x: width * 0.15, y: height * 0.35, size: width / 32 });
  return drawnJpeg(
    `<linearGradient id="shadow" x2="1" y2="0.6">
       <stop offset="0.2" stop-opacity="0"/><stop offset="1" stop-opacity="0.55"/>
     </linearGradient>
     <rect width="100%" height="100%" fill="#ece6d8"/>
     <g transform="rotate(${tilt} ${width / 2} ${height / 2})">${words}${beside}</g>
     <rect width="100%" height="100%" fill="url(#shadow)"/>`,
    { width, height },
  );
}

/**
 * A HEIC as an iPhone saves one: on its side, with both `irot` and an EXIF orientation, in Display P3.
 * Upright it is 64×96 and white, with a top left quarter of #dc2828. sharp cannot write one.
 */
export function turnedHeic(): Promise<Buffer> {
  return readFile(new URL('turned.heic', import.meta.url));
}

/** The colour at a place given in shares of the width and height. */
export async function colourAt(image: Buffer, x: number, y: number): Promise<number[]> {
  const { width, height } = await sharp(image).metadata();
  const place = { left: Math.round(x * (width - 1)), top: Math.round(y * (height - 1)) };
  return [
    ...(await sharp(image)
      .extract({ ...place, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ];
}

/** Clouds over a field of twigs: fine detail, and no writing. */
export function landscape(): Promise<Buffer> {
  return drawnJpeg(
    `<filter id="clouds"><feTurbulence type="fractalNoise" baseFrequency="0.008" numOctaves="3"/></filter>
     <filter id="twigs"><feTurbulence baseFrequency="0.09" numOctaves="2"/></filter>
     <rect width="800" height="600" fill="#58a"/><rect width="800" height="360" filter="url(#clouds)"/>
     <rect y="360" width="800" height="240" fill="#130"/>
     <rect y="380" width="800" height="220" filter="url(#twigs)"/>`,
  );
}
