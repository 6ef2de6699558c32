import { withMargin } from './page/frame';
import { render } from './page/render';
import { type Survey, surveyOf } from './page/survey';
import { imageOf } from './pixels';

export interface ModelImage {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** The default model spends one token on each square of this many pixels. */
const TILE = 32;
/** The sizes, in pixels, to which writing may shrink. */
const LEGIBLE = { glyph: 14, smallGlyph: 9, strokePitch: 3.5 };
/** So few tokens save no time worth having, and a lone formula keeps its finest detail. */
const FEWEST_TILES = 64;
/** An ordinary picture has no writing to go by. */
const PICTURE_TILES = 1024;

function scaleFor({ isPage, frame, lettering }: Survey): number {
  const tiles = (frame.width * frame.height) / TILE ** 2;
  if (!isPage) return Math.sqrt(PICTURE_TILES / tiles);
  return Math.max(
    LEGIBLE.glyph / lettering.glyph,
    LEGIBLE.smallGlyph / lettering.smallGlyph,
    LEGIBLE.strokePitch / lettering.strokePitch,
    Math.sqrt(FEWEST_TILES / tiles),
  );
}

/** What the model is sent of a stored photo: all its content, in colour, on few tokens. */
export async function modelImage(jpeg: Buffer): Promise<ModelImage> {
  const survey = await surveyOf(jpeg);
  const frame = withMargin(survey.frame, survey.lettering.glyph / 2);
  const content = await render(survey, {
    frame,
    scale: Math.min(1, scaleFor(survey)),
    style: 'colour',
  });
  // A runner would stretch the image to whole tiles, so it is padded to them here.
  const width = Math.ceil(content.width / TILE) * TILE;
  const height = Math.ceil(content.height / TILE) * TILE;
  const left = Math.floor((width - content.width) / 2);
  const top = Math.floor((height - content.height) / 2);
  const padded = imageOf(content).extend({
    left,
    top,
    right: width - content.width - left,
    bottom: height - content.height - top,
    background: content.backdrop,
  });
  return {
    jpeg: await padded.jpeg({ quality: 92, chromaSubsampling: '4:4:4' }).toBuffer(),
    width,
    height,
  };
}
