import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import sharp from 'sharp';

/** A stored photo as a one-channel PNG of the calculator's screen size. */
export async function calculatorCopy(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize({ ...CALCULATOR_SCREEN, fit: 'contain' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
