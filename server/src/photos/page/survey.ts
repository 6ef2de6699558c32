import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { imageOf, type Pixels, pixelsOf, scaled } from '../pixels';
import { areaOf, type Box, liesOn, longSide } from './blobs';
import { contentOf } from './content';
import { quantile } from './filters';
import { frameAround, turnedBox } from './frame';
import { A_SENTENCE, glyphsAmong, type Lettering, letteringOf } from './glyphs';
import { groundOf, isLightOnDark } from './ground';
import { inkOf, type Tones } from './ink';
import { lightOn } from './light';
import { linesOf } from './lines';
import { findSheet } from './sheet';

/** What a photo shows and where. Lengths are in the photo's pixels. */
export interface Survey {
  photo: Pixels;
  hasWriting: boolean;
  /** Writing on paper, a board or a screen, as opposed to an ordinary picture. */
  isPage: boolean;
  /** If so, `ground`, `light` and `tones` are those of the photo's negative. */
  lightOnDark: boolean;
  sideways: boolean;
  tilt: number;
  lettering: Lettering;
  /** Around all the content, and around its main part, once the photo is turned back by `tilt`. */
  frame: Box;
  mainFrame: Box;
  ground: Pixels;
  light: Pixels;
  tones: Tones;
  usualColour: string;
}

/** The long sides of the copies on which ink and lighting are looked at. */
const FINE = 1000;
const COARSE = 400;

function shrunk(picture: Pixels, side: number): Promise<Pixels> {
  const size = scaled(picture, Math.min(1, side / longSide(picture)));
  return pixelsOf(imageOf(picture).resize({ ...size, fit: 'fill', kernel: 'linear' }));
}

function negative(picture: Pixels): Promise<Pixels> {
  return pixelsOf(imageOf(picture).negate());
}

async function usualColourOf(picture: Pixels): Promise<string> {
  const { data } = await shrunk(picture, 32);
  return `rgb(${[0, 1, 2]
    .map((c) =>
      quantile(
        data.filter((_, i) => i % 3 === c),
        0.5,
      ),
    )
    .join()})`;
}

export async function surveyOf(jpeg: Buffer): Promise<Survey> {
  const photo = await pixelsOf(sharp(jpeg).flatten({ background: 'white' }));
  let fine = await shrunk(photo, FINE);
  let coarse = await shrunk(fine, COARSE);
  const usualColour = await usualColourOf(coarse);
  const lightOnDark = await isLightOnDark(coarse);
  if (lightOnDark) [fine, coarse] = await Promise.all([negative(fine), negative(coarse)]);

  const ground = await groundOf(coarse);
  const ink = await inkOf(fine, ground);
  const anywhere = glyphsAmong(ink.strokes, fine);
  const allGlyphs = anywhere.filter(ink.standsClear);
  const sheet = await findSheet(ground, allGlyphs, fine);
  // Where there is text on the paper, the grain of a desk or an illustration has no say.
  const onPaper = anywhere.filter(liesOn(sheet.paper, fine));
  const candidates =
    onPaper.length >= A_SENTENCE || areaOf(onPaper) > 0.8 * areaOf(anywhere) ? onPaper : anywhere;
  const glyphs = candidates.filter(ink.standsClear);
  const { inLines, sideways, tilt } = linesOf(glyphs, fine);
  await setImmediate();
  const lettering = letteringOf(glyphs, fine, longSide(photo) / longSide(fine), sideways);

  const clearShare = areaOf(glyphs) / areaOf(candidates);
  // Bricks and stars are plain dashes and specks, and a small part of all the marks.
  const areLetters = lettering.letterShare > 0.4 || areaOf(allGlyphs) > 0.2 * areaOf(ink.marks);
  const hasWriting = areLetters && glyphs.length >= 3 && clearShare > 0.7;
  // Many glyphs make a page if they run in lines, and a few if they are alone on the paper.
  const isPage =
    hasWriting &&
    ((inLines && glyphs.length >= A_SENTENCE) || (sheet.share > 0.8 && clearShare > 0.9));

  const whole = { left: 0, top: 0, width: photo.width, height: photo.height };
  const tones = ink.tonesOf(glyphs);
  const survey = {
    photo,
    hasWriting,
    isPage,
    lightOnDark,
    sideways,
    lettering,
    ground,
    tones,
    usualColour,
  };
  if (!isPage) return { ...survey, tilt: 0, frame: whole, mainFrame: whole, light: ground };

  // A drawing that touches ruled lines is one mark with them, but its strokes stand apart.
  const found = { sheet, marks: [...ink.marks, ...ink.strokes], glyphs: allGlyphs, copy: fine };
  const content = await contentOf(found, photo, tilt);
  const frame = frameAround(content.all, lettering.glyph) ?? turnedBox(whole, tilt);
  const mainFrame = frameAround(content.main, lettering.glyph) ?? frame;
  return { ...survey, tilt, frame, mainFrame, light: await lightOn(ground, sheet.paper) };
}
