import { type FormulaPiece, type Typesetter, UNITS_PER_EM } from '@sqo/domain/formulas';
import { createEngine, type OutlinedPiece } from './engine';
import { type Label, STROKE_WIDTH } from './outline';

/** Typesets on this thread, with nothing fetched: the same in Node, a browser and a WebView. */
export function createTypesetter(): Typesetter {
  const engine = createEngine();
  return {
    typeset: (formulas) =>
      Promise.resolve(
        formulas.map((formula) => {
          const outlined = engine(formula);
          return outlined && { spoken: outlined.spoken, pieces: outlined.pieces.map(toSvg) };
        }),
      ),
  };
}

function toSvg({ outline, ...box }: OutlinedPiece): FormulaPiece {
  const { glyphs, bars, strokes, labels } = outline;
  const viewBox = [0, box.depth - box.height, box.width, box.height]
    .map((length) => Math.round(length * UNITS_PER_EM))
    .join(' ');
  const shapes = [
    ...[glyphs, bars].map((path) => path && `<path fill="currentColor" d="${path}"/>`),
    strokes &&
      `<path fill="none" stroke="currentColor" stroke-width="${STROKE_WIDTH}" d="${strokes}"/>`,
    ...labels.map(toText),
  ].join('');
  return {
    ...box,
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`,
  };
}

/** react-native-svg decodes no entities, so what XML reserves takes its full-width form. */
function toText({ text, x, y, size, width }: Label): string {
  const inert = text.replace(/[<>&]/g, (mark) => String.fromCharCode(mark.charCodeAt(0) + 0xfee0));
  return `<text fill="currentColor" font-family="sans-serif" font-size="${size}" text-anchor="middle" x="${x + width / 2}" y="${y}">${inert}</text>`;
}
