import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { imageOf, type Pixels, pixelsOf, scaled } from '../pixels';
import { areaOf, type Blob, type Box, liesOn, longSide } from './blobs';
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
  /** A screenshot or a scan. */
  isFlat: boolean;
  sideways: boolean;
  tilt: number;
  lettering: Lettering;
  /** Around all the content, and around its main part, once the photo is turned back by `tilt`. */
  frame: Box;
  mainFrame: Box;
  ground: Pixels;
  /** Only a page has paper by which to judge the light. */
  light?: Pixels;
  tones: Tones;
  edgeColour: string;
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

async function edgeColourOf(picture: Pixels): Promise<string> {
  const side = 32;
  const { data } = await pixelsOf(
    imageOf(picture).resize(side, side, { fit: 'fill', kernel: 'nearest' }),
  );
  const edges = data.filter((_, i) => (Math.floor(i / 3) + 1) % side < 2);
  const channels = [0, 1, 2].map((channel) => edges.filter((_, i) => i % 3 === channel));
  return `rgb(${channels.map((values) => quantile(values, 0.5)).join()})`;
}

/** Where the paper has text on it, the grain of a desk or an illustration has no say. */
function preferPaper(candidates: Blob[], isOnPaper: (blob: Blob) => boolean): Blob[] {
  const onPaper = candidates.filter(isOnPaper);
  const isEnough = onPaper.length >= A_SENTENCE || areaOf(onPaper) > 0.8 * areaOf(candidates);
  return isEnough ? onPaper : candidates;
}

/** Looks at a stored photo once, for all the copies that `render` makes of it. */
export async function surveyOf(jpeg: Buffer): Promise<Survey> {
  const photo = await pixelsOf(sharp(jpeg).flatten({ background: 'white' }));
  let fine = await shrunk(photo, FINE);
  let coarse = await shrunk(fine, COARSE);
  const edgeColour = await edgeColourOf(coarse);
  const lightOnDark = await isLightOnDark(coarse);
  if (lightOnDark) [fine, coarse] = await Promise.all([negative(fine), negative(coarse)]);

  const ground = await groundOf(coarse);
  const ink = await inkOf(fine, ground);
  const anywhere = await glyphsAmong(ink.strokes, fine);
  const allGlyphs = anywhere.filter(ink.standsClear);
  const sheet = await findSheet(ground, allGlyphs, fine);
  const candidates = preferPaper(anywhere, liesOn(sheet.paper, fine));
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
    isFlat: sheet.isFlat,
    lightOnDark,
    sideways,
    lettering,
    ground,
    tones,
    edgeColour,
  };
  if (!isPage) return { ...survey, tilt: 0, frame: whole, mainFrame: whole };

  const content = await contentOf({ sheet, ink, glyphs: allGlyphs, copy: fine }, photo, tilt);
  const frame = frameAround(content.all, lettering.glyph) ?? turnedBox(whole, tilt);
  const mainFrame = frameAround(content.main, lettering.glyph) ?? frame;
  return { ...survey, tilt, frame, mainFrame, light: await lightOn(ground, sheet.paper) };
}
