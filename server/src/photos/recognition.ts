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

async function readTurned(worker: Worker, page: Pixels, turn: number): Promise<Reading> {
  const border = { top: GLYPH, bottom: GLYPH, left: GLYPH, right: GLYPH, background: 'white' };
  const png = await imageOf(page)
    .rotate(turn)
    .extend(border)
    .png({ compressionLevel: 1 })
    .toBuffer();
  const { data } = await worker.recognize(png, {}, { text: false, blocks: true });
  const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
  return readingOf(paragraphs.flatMap(({ lines }) => lines.map(({ words }) => words)));
}

/** Only reading tells which way up the lines are, so each likely turn is tried until one reads well. */
async function bestText(worker: Worker, survey: Survey): Promise<string> {
  const page = await strokesOf(survey);
  let best: Reading | undefined;
  for (const turn of survey.sideways ? [270, 90, 0] : survey.isPage ? [0, 180] : [0]) {
    const reading = await readTurned(worker, page, turn);
    if (reading.isFluent) return reading.text;
    if (!best || reading.text.length > best.text.length) best = reading;
  }
  return best?.text ?? '';
}

export function createRecogniser(): Recogniser {
  const turns = oneAtATime();
  let worker: Worker | undefined;

  async function stop(): Promise<void> {
    await worker?.terminate();
    worker = undefined;
  }

  async function read(jpeg: Buffer): Promise<string> {
    const survey = await surveyOf(jpeg);
    if (!survey.hasWriting) return '';
    try {
      return await bestText((worker ??= await startTesseract()), survey);
    } catch (error) {
      // Tesseract may now be in any state, so the next photo gets a fresh one.
      await stop();
      throw error;
    }
  }

  return {
    read: (jpeg) => turns.run(() => read(jpeg)),
    close: () => turns.close().then(stop),
  };
}
