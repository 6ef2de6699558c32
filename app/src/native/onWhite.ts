import { z } from 'zod';
import type { PageRunner } from './pageRunner';

/**
 * Turns a PNG into a JPEG on white, both in base64. Android's own encoder, which the resizer and the
 * cropper use, makes transparent pixels black, and black writing on them is lost.
 */
export async function onWhite(page: Pick<PageRunner, 'run'>, png: string): Promise<string> {
  const jpeg = await page.run(`(async (text) => {
    const bytes = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
    const picture = await createImageBitmap(new Blob([bytes], { type: 'image/png' }));
    const { width, height } = picture;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(picture, 0, 0);
    picture.close();
    return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
  })(atob(${JSON.stringify(png)}))`);
  return z.string().min(1).parse(jpeg);
}
