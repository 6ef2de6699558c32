import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { withPlainSymbols } from '@sqo/domain/answers/symbols';
import { typedToTex } from '@sqo/domain/answers/typed';
import { splitMath } from '@sqo/domain/reading/math';
import { exerciseIn, nestingOf } from './exercise';

type Piece = { words: string } | { tex: string };

const ENVIRONMENT =
  /(?:\\left\s*\\\{\s*)?\\begin\{(?:array\}\{[lcr ]*|(?:cases|aligned|align|gathered|gather|equation|eqnarray|dcases|split|matrix)\*?)\}|\\end\{[a-z]+\*?\}(?:\s*\\right\s*\.)?/g;
const SPACING = /\\(?:displaystyle|textstyle|[bB]igg?[lr]?)(?![a-z])|\\[,;:! ]|[~&]/g;
const THOUSANDS = /(?<![\d.,(^])[1-9]\d{0,2}(?:,\d{3})+(?![\d)])/g;
const WORDS_IN_MATH = /\\(?:text|textrm|textbf|textit|mbox)\s*\{([^{}]*)\}/;

const LONE_NUMBER = String.raw`(?:(?<![\w)])-)?(?<![\w.])(?:\d+(?:[, ]\d{3})*(?:\.\d+)?|\.\d+)(?: ?%|[a-z]\b)?(?!\w)`;
const NOT_A_WORD = String.raw`(?! +(?!(?:and|if|when|where|in|given|the|such|that|by|using|for|from|to|is)\b)[a-zA-Z])`;
const LONE_LETTER = String.raw`(?<![\w'’\\-])(?:[b-zB-HJ-Z]|[aAI]${NOT_A_WORD})(?![\w'’-])`;
/** A number or a lone letter among words is math too: "20% of 80", "for y". */
const ATOM = new RegExp(`(${LONE_NUMBER}|${LONE_LETTER})`);

/** A question as its words and its separate formulas, in order. */
export function piecesOf(question: string): Piece[] {
  return joined(
    splitMath(withTypesetMath(exerciseIn(question))).flatMap((segment) =>
      segment.kind === 'math' ? formulasIn(segment.tex) : wordsIn(segment.text),
    ),
  );
}

function wordsIn(prose: string): Piece[] {
  return withPlainSymbols(prose)
    .replace(/(\d) ?per ?cent\b/gi, '$1%')
    .replace(/\b([xy]) (?=(?:and y[- ])?intercept)/gi, '$1-')
    .split(ATOM)
    .map((part, at) => (at % 2 ? { tex: part } : { words: part }));
}

function formulasIn(source: string): Piece[] {
  return source
    .replace(ENVIRONMENT, ';')
    .replace(/\\\\(?:\[[\d.]+ ?[a-z]{2}\])?|\\q?quad/g, ';')
    .replace(SPACING, ' ')
    .replace(/\\(?:mathrm|mathit|mathbf|operatorname)\s*\{\s*([a-z]+)\}/gi, ' $1')
    .split(WORDS_IN_MATH)
    .flatMap((part, at) => (at % 2 ? wordsIn(part) : listedIn(part)));
}

/** Parts a formula at the commas, colons and semicolons that stand outside all brackets. */
function listedIn(source: string): Piece[] {
  const parts = [''];
  let depth = 0;
  for (const char of source.replace(THOUSANDS, (digits) => digits.replaceAll(',', ''))) {
    depth += nestingOf(char);
    if (depth === 0 && ',;:'.includes(char)) parts.push('');
    else parts[parts.length - 1] += char;
  }
  return parts
    .map((part) => part.replace(/[.?\s]+$/, '').trim())
    .filter(Boolean)
    .flatMap((tex, at) =>
      tex.startsWith('=')
        ? [{ words: '=' }, { tex: tex.slice(1) }]
        : [{ words: at ? ',' : '' }, { tex }],
    );
}

/** Formulas with only a sign between them are one, as in `\frac{x}{2} + 3 = 5` without delimiters. */
function joined(pieces: Piece[]): Piece[] {
  const result: Piece[] = [];
  for (const piece of pieces.filter((each) => !('words' in each) || each.words)) {
    const [before, between] = [result.at(-2), result.at(-1)];
    if (
      'tex' in piece &&
      before &&
      'tex' in before &&
      between &&
      'words' in between &&
      /^ *[-+*/=<>]=? *$/.test(between.words)
    ) {
      result.splice(-2, 2, { tex: before.tex + between.words + piece.tex });
    } else result.push(piece);
  }
  return result.map((piece) =>
    'tex' in piece ? { tex: typedToTex(piece.tex.replace(/=\s*$/, '')) } : piece,
  );
}
