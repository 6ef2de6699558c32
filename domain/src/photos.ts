import { Refusal } from './refusals';

export const STORED_PHOTO = { longestSide: 2000, bytes: 3_000_000 } as const;
export const INCOMING_PHOTO = { bytes: 50_000_000, pixels: 250_000_000 } as const;
export const CALCULATOR_SCREEN = { width: 320, height: 240 } as const;

const PROBLEMS = {
  empty: 'This file is empty. Choose the photo again.',
  pdf: 'This is a PDF. Take a screenshot of the question and choose that instead.',
  svg: 'This is an SVG drawing. Take a screenshot of it and choose that instead.',
  format:
    'This file is not a photo that the app can open. Choose a JPEG, PNG, HEIC, WebP or AVIF image.',
  damaged: 'This photo is damaged or incomplete. Take it again or choose another.',
  bytes: `This file is over ${INCOMING_PHOTO.bytes / 1e6} MB. Choose a smaller photo.`,
  pixels: `This photo has over ${INCOMING_PHOTO.pixels / 1e6} megapixels. Choose a smaller one.`,
} as const;
export type PhotoProblem = keyof typeof PROBLEMS;

export function badPhoto(problem: PhotoProblem): Refusal {
  const tooLarge = problem === 'bytes' || problem === 'pixels';
  return new Refusal(tooLarge ? 'too_large' : 'bad_photo', PROBLEMS[problem], { reason: problem });
}

/** Where the small copy of a stored photo is, in the media folder and on the server alike. */
export function thumbnailPath(imagePath: string): string {
  return imagePath.replace(/\.jpg$/, '_thumb.jpg');
}

export function calculatorCopyPath(imagePath: string): string {
  return imagePath.replace(/\.jpg$/, '_dev.png');
}
