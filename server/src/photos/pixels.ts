import sharp, { type Channels, type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** A decoded picture, row by row, with one byte a channel. */
export interface Pixels extends Size {
  data: Uint8Array;
  channels: Channels;
}

export async function pixelsOf(image: Sharp): Promise<Pixels> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return {
    // Loops over pixels are much quicker when they meet only one kind of array.
    data: new Uint8Array(data.buffer, data.byteOffset, data.length),
    width: info.width,
    height: info.height,
    channels: info.channels,
  };
}

export function imageOf({ data, width, height, channels }: Pixels): Sharp {
  const image = sharp(data, { raw: { width, height, channels }, limitInputPixels: false });
  return channels === 1 ? image.toColourspace('b-w') : image;
}

export function scaled({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
