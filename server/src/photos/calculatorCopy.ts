import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import { withMargin } from './page/frame';
import { render } from './page/render';
import { surveyOf } from './page/survey';
import { imageOf, type Pixels } from './pixels';

function letterboxed(picture: Pixels, background: string): Promise<Buffer> {
  return imageOf(picture)
    .resize({ ...CALCULATOR_SCREEN, fit: 'contain', background })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}

/** A stored photo as a one-channel PNG of the calculator's screen size. Writing fills the screen. */
export async function calculatorCopy(jpeg: Buffer): Promise<Buffer> {
  const survey = await surveyOf(jpeg);
  if (!survey.isPage) return letterboxed(survey.photo, 'black');
  const frame = withMargin(survey.mainFrame, survey.lettering.glyph / 2);
  const scale = Math.min(
    CALCULATOR_SCREEN.width / frame.width,
    CALCULATOR_SCREEN.height / frame.height,
  );
  const page = await render(survey, { frame, scale: Math.min(1, 2 * scale), style: 'grey' });
  return letterboxed(page, page.backdrop);
}
