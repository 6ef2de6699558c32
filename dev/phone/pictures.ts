import type { Photo } from '@sqo/app/platform';
import { STORED_PHOTO } from '@sqo/domain/photos';

interface Size {
  width: number;
  height: number;
}
type Draw = (context: OffscreenCanvasRenderingContext2D, image: ImageBitmap) => void;

/** High, since a photo may be turned and cropped several times before it is stored. */
const WORKING_QUALITY = 0.95;
const STORED_QUALITY = 0.85;

export async function fileAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: width * scale, height: height * scale };
}

/** Draws on white, over the whole canvas unless told how, and frees the image. */
export function paint(image: ImageBitmap, size: Size, draw?: Draw): OffscreenCanvas {
  const pixels = (length: number): number => Math.max(1, Math.round(length));
  const canvas = new OffscreenCanvas(pixels(size.width), pixels(size.height));
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser has no room for this picture');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  if (draw) draw(context, image);
  else context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas;
}

function encode(canvas: OffscreenCanvas, quality: number): Promise<Blob> {
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** An object URL is this platform's temporary storage: a reload purges it. */
function temporary(file: Blob, { width, height }: Size): Photo {
  return { uri: URL.createObjectURL(file), width, height };
}

export async function photoOf(canvas: OffscreenCanvas): Promise<Photo> {
  return temporary(await encode(canvas, WORKING_QUALITY), canvas);
}

async function repaint(photo: Photo, size: Size, draw?: Draw): Promise<OffscreenCanvas> {
  return paint(await createImageBitmap(await fileAt(photo.uri)), size, draw);
}

export async function rotate(photo: Photo): Promise<Photo> {
  const turned = { width: photo.height, height: photo.width };
  return photoOf(
    await repaint(photo, turned, (context, image) => {
      context.setTransform(0, 1, -1, 0, turned.width, 0);
      context.drawImage(image, 0, 0);
    }),
  );
}

/** The part is in per cent of the photo. */
export async function cut(photo: Photo, part: Size & { x: number; y: number }): Promise<Photo> {
  const across = (percent: number): number => Math.round((percent * photo.width) / 100);
  const down = (percent: number): number => Math.round((percent * photo.height) / 100);
  const size = {
    width: across(part.x + part.width) - across(part.x),
    height: down(part.y + part.height) - down(part.y),
  };
  return photoOf(
    await repaint(photo, size, (context, image) =>
      context.drawImage(image, -across(part.x), -down(part.y)),
    ),
  );
}

export async function shrink(photo: Photo): Promise<Photo> {
  const canvas = await repaint(photo, fitWithin(photo, STORED_PHOTO.longestSide));
  for (let quality = STORED_QUALITY; ; quality *= 0.8) {
    const file = await encode(canvas, quality);
    if (file.size <= STORED_PHOTO.bytes) return temporary(file, canvas);
  }
}
