import { setTimeout } from 'node:timers/promises';
import type { Worker } from 'tesseract.js';
import { oneAtATime } from './oneAtATime';
import { withMargin } from './page/frame';
import { render } from './page/render';
import { type Survey, surveyOf } from './page/survey';
import { imageOf, type Pixels } from './pixels';
import { type Reading, readingOf } from './sureWords';
import { startTesseract } from './tesseract';

export interface Recogniser {
  /** The words in a stored photo, line by line, or nothing if none can be made out. */
  read(jpeg: Buffer): Promise<string>;
  /** Waits for the photo in hand, and rejects those behind it. */
  close(): Promise<void>;
}

/** The glyph height, in pixels, at which tesseract reads best. */
const GLYPH = 22;
const MOST_PIXELS = 5e6;

function strokesOf(survey: Survey): Promise<Pixels> {
  const frame = withMargin(survey.mainFrame, survey.lettering.glyph / 2);
  const largest = survey.isPage ? Math.sqrt(MOST_PIXELS / (frame.width * frame.height)) : 1;
  const scale = Math.min(GLYPH / survey.lettering.glyph, largest);
  return render(survey, { frame, scale, style: 'strokes' });
}

function turnedPng(page: Pixels, turn: number): Promise<Buffer> {
  const border = { top: GLYPH, bottom: GLYPH, left: GLYPH, right: GLYPH, background: 'white' };
  return imageOf(page).rotate(turn).extend(border).png({ compressionLevel: 1 }).toBuffer();
}

/** Only reading tells which way up the lines are, so each likely turn is tried until one reads well. */
async function bestText(
  survey: Survey,
  recognise: (png: Buffer) => Promise<Reading>,
): Promise<string> {
  if (!survey.hasWriting) return '';
  const page = await strokesOf(survey);
  let best = '';
  for (const turn of survey.sideways ? [270, 90, 0] : survey.isPage ? [0, 180] : [0]) {
    const { text, isFluent } = await recognise(await turnedPng(page, turn));
    if (isFluent) return text;
    if (text.length > best.length) best = text;
  }
  return best;
}

/** A full page takes seconds, but a fine pattern could keep tesseract for minutes: hence the limit. */
export function createRecogniser(timeLimitMs = 60_000): Recogniser {
  const turns = oneAtATime();
  let worker: Worker | undefined;

  async function stop(): Promise<void> {
    await worker?.terminate();
    worker = undefined;
  }

  async function recognise(png: Buffer): Promise<Reading> {
    worker ??= await startTesseract();
    const overdue = setTimeout(timeLimitMs, null, { ref: false });
    try {
      const result = await Promise.race([
        worker.recognize(png, {}, { text: false, blocks: true }),
        overdue,
      ]);
      if (!result) throw new Error('Text recognition took too long');
      const paragraphs = (result.data.blocks ?? []).flatMap((block) => block.paragraphs);
      return readingOf(paragraphs.flatMap(({ lines }) => lines.map(({ words }) => words)));
    } catch (error) {
      // Tesseract may now be in any state, so the next photo gets a fresh one.
      await stop();
      throw error;
    }
  }

  return {
    read: (jpeg) => turns.run(async () => bestText(await surveyOf(jpeg), recognise)),
    close: () => turns.close().then(stop),
  };
}
