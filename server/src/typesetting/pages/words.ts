import { createCanvas } from '@napi-rs/canvas';
import type { Span, TextSpan } from '@sqo/domain/reading/blocks';
import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import type { Box, Frame } from './boxes';
import { fontOf } from './fonts';
import { type FormulaPart, formulaParts } from './formulas';

/** A word, or so much of one as has a single style and direction, or a part of a formula. */
export interface Word {
  box: Box;
  gapAfter: number;
  /** Its Unicode embedding level: an odd one runs from right to left. */
  level: number;
  lineBreak: 'never' | 'allowed' | 'required';
}

/** In em. */
const ASCENT = 1;
const DESCENT = 0.3;
const SPACE = 0.3;

const OBJECT = '\ufffc';
/** Thai, Lao, Myanmar and Khmer put no spaces between words. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]+/g;

const bidi = bidiFactory();
const dictionary = new Intl.Segmenter('th', { granularity: 'word' });
const letters = new Intl.Segmenter('en', { granularity: 'grapheme' });
const ruler = createCanvas(1, 1).getContext('2d');

/** A paragraph's words in reading order, none wider than the frame. */
export function wordsOf(spans: readonly Span[], frame: Frame, rightToLeft: boolean): Word[] {
  const runs = spans.flatMap((span): (TextSpan | FormulaPart)[] =>
    span.kind === 'text'
      ? [span]
      : (formulaParts(span, frame) ?? [{ kind: 'text', text: span.source }]),
  );
  const text = runs
    .map((run) => ('box' in run ? OBJECT : run.text))
    .join('')
    .replace(/(?!\n)\p{Cc}/gu, ' ');
  // For direction a formula counts as a Latin letter, so that its parts stay in order.
  const { levels } = bidi.getEmbeddingLevels(
    text.replaceAll(OBJECT, 'x'),
    rightToLeft ? 'rtl' : 'ltr',
  );
  const breaks = breaksOf(text);

  const words: Word[] = [];
  let start = 0;
  for (const run of runs) {
    const runEnd = start + ('box' in run ? 1 : run.text.length);
    for (let end = start + 1; end <= runEnd; end++) {
      if (end < runEnd && !breaks.has(end) && levels[end] === levels[start]) continue;
      const place = { level: levels[start] ?? 0, lineBreak: breaks.get(end) ?? 'never' };
      if ('box' in run) words.push({ ...run, ...place });
      else
        for (const word of textWords({ ...run, text: text.slice(start, end) }, place, frame))
          words.push(word);
      start = end;
    }
  }
  return words;
}

function breaksOf(text: string): Map<number, Word['lineBreak']> {
  const breaks = new Map<number, Word['lineBreak']>();
  for (const run of text.matchAll(UNSPACED)) {
    for (const { index } of dictionary.segment(run[0]))
      if (index) breaks.set(run.index + index, 'allowed');
  }
  const breaker = new LineBreaker(text);
  for (let found; (found = breaker.nextBreak());) {
    breaks.set(found.position, found.required ? 'required' : 'allowed');
  }
  return breaks;
}

function textWords(span: TextSpan, place: Pick<Word, 'level' | 'lineBreak'>, frame: Frame): Word[] {
  const boxOf = (text: string): Box =>
    textBox({ ...span, text }, frame.fontSize, place.level % 2 === 1);
  const text = span.text.trimEnd();
  const gapAfter = (span.text.length - text.length) * SPACE * frame.fontSize;
  const whole = boxOf(text);
  if (whole.width <= frame.width) return [{ box: whole, gapAfter, ...place }];

  const boxes = Array.from(letters.segment(text), ({ segment }) => boxOf(segment));
  return boxes.map((box, index) =>
    index === boxes.length - 1
      ? { box, gapAfter, ...place }
      : { box, gapAfter: 0, ...place, lineBreak: 'allowed' },
  );
}

function textBox(span: TextSpan, fontSize: number, rightToLeft: boolean): Box {
  const font = fontOf(span, fontSize);
  ruler.font = font;
  const { width, actualBoundingBoxAscent, actualBoundingBoxDescent } = ruler.measureText(span.text);
  const baseline = Math.max(ASCENT * fontSize, actualBoundingBoxAscent);
  return {
    width,
    height: baseline + Math.max(DESCENT * fontSize, actualBoundingBoxDescent),
    baseline,
    draw(canvas, x, y) {
      canvas.font = font;
      canvas.direction = rightToLeft ? 'rtl' : 'ltr';
      canvas.textAlign = 'left';
      canvas.fillText(span.text, x, y + baseline);
      if (span.struck) canvas.fillRect(x, Math.round(y + baseline - fontSize / 3), width, 1);
    },
  };
}
