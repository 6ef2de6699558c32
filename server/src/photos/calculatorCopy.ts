import { CALCULATOR_SCREEN } from '@sqo/domain/photos';
import { withMargin } from './page/frame';
import { backdropOf, render } from './page/render';
import { surveyOf } from './page/survey';
import { imageOf } from './pixels';

/** A stored photo as a one-channel PNG of the calculator's screen size. Writing fills the screen. */
export async function calculatorCopy(jpeg: Buffer): Promise<Buffer> {
  const survey = await surveyOf(jpeg);
  const frame = withMargin(survey.mainFrame, survey.lettering.glyph / 3);
  const { width, height } = CALCULATOR_SCREEN;
  const scale = Math.min(1, 2 * Math.min(width / frame.width, height / frame.height));
  return imageOf(await render(survey, { frame, scale, grey: true }))
    .resize({
      width,
      height,
      fit: 'contain',
      background: survey.isPage ? backdropOf(survey) : 'black',
    })
    .png()
    .toBuffer();
}
