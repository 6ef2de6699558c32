import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { withPlainSymbols } from '@sqo/domain/answers/symbols';
import { typedToTex } from '@sqo/domain/answers/typed';
import { splitMath } from '@sqo/domain/reading/math';
import { decline } from '../declined';

export type Piece = { words: string } | { tex: string };

/** An exercise is far shorter and flatter than this. */
const LONGEST_QUESTION = 700;
const DEEPEST_BRACKETS = 12;

const LABEL =
  /^(?:(?:question|problem|exercise|example|q|no)\.? ?#?\d+(?:\.\d+)*[a-z]?[.):]?\s|#\d+[.):]?\s|\d{1,3}[a-z]?(?:\)|\.\s)|\(?[a-h]\)\s|[a-h]\.\s|\(\d{1,3}\)\s(?=[a-z]{4}))\s*(?![-+*/=^<>]\s|[*/=^<>])/i;
const ENVIRONMENT =
  /(?:\\left\s*\\\{\s*)?\\begin\{(?:array\}\{[lcr ]*|(?:cases|aligned|align|gathered|gather|equation|eqnarray)\*?)\}|\\end\{[a-z]+\*?\}(?:\s*\\right\s*\.)?/g;
const SPACING = /\\(?:displaystyle|textstyle|[bB]igg?[lr]?)(?![a-z])|\\[,;:! ]|[~&]/g;
const WORDS_IN_MATH = /\\(?:text|textrm|textbf|textit|mbox)\s*\{([^{}]*)\}/;
const UNIT =
  /\\mathrm\s*\{\s*~|(?:\\[,; ]|~)\s*\\mathrm|\d\s*\\mathrm\s*\{(?:[kcm]?[mgl]|s|ft|in|lb|oz|min|hr?)\}/i;

/** A question as its words and its separate formulas, in order. */
export function piecesOf(question: string): Piece[] {
  if (question.length > LONGEST_QUESTION || depthOf(question) > DEEPEST_BRACKETS)
    decline('too large');
  if (/^\s*[-*] .*\n\s*[-*] /m.test(question)) decline('bullets that could be minus signs');
  const text = question
    .replace(/(?<![\w)])\*\*(?=\S)([^*\n]+)\*\*(?![\w(])|^#+ /gm, '$1')
    .trim()
    .replace(LABEL, '');
  return joined(
    splitMath(withTypesetMath(text)).flatMap((segment) =>
      segment.kind === 'math' ? formulasIn(segment.tex) : wordsIn(segment.text),
    ),
  );
}

function depthOf(text: string): number {
  let depth = 0;
  const depths = [...text].map(
    (char) => (depth += Number('([{'.includes(char)) - Number(')]}'.includes(char))),
  );
  return Math.max(0, ...depths);
}

/** A number or a lone letter among words is math too: "20% of 80", "for y". */
function wordsIn(prose: string): Piece[] {
  const ATOM =
    /((?:(?<![\w)])-)?(?<![\w.])(?:\d+(?:,\d{3})*(?:\.\d+)?|\.\d+)(?: ?%|[a-z]\b)?(?!\w)|(?<![\w'’\\-])(?:[b-zB-HJ-Z]|[aAI](?! +(?!(?:and|if|when|in|given|the|such|that|by|using)\b)[a-zA-Z]))(?![\w'’-]))/;
  return withPlainSymbols(prose)
    .replace(/(\d) ?per ?cent\b/gi, '$1%')
    .replace(/\b([xy]) (?=(?:and y[- ])?intercept)/gi, '$1-')
    .split(ATOM)
    .map((part, at) => (at % 2 ? { tex: part } : { words: part }));
}

function formulasIn(source: string): Piece[] {
  if (UNIT.test(source)) decline('a unit');
  return source
    .replace(ENVIRONMENT, ';')
    .replace(/\\\\|\\q?quad/g, ';')
    .replace(SPACING, ' ')
    .replace(/\\(?:mathrm|mathit|mathbf|operatorname)\s*\{([a-z]+)\}/gi, ' $1')
    .split(WORDS_IN_MATH)
    .flatMap((part, at) => (at % 2 ? wordsIn(part) : listedIn(part)));
}

/** Parts a formula at the commas, colons and semicolons that stand outside all brackets. */
function listedIn(source: string): Piece[] {
  const parts = [''];
  let depth = 0;
  for (const char of source.replace(
    /(?<![\d.,(]|\d\^)([1-9]\d{0,2})((?:, ?\d{3})+)(?![\d)])/g,
    (all: string) => (all.includes(' ') ? all : all.replaceAll(',', '')),
  )) {
    depth += Number('([{'.includes(char)) - Number(')]}'.includes(char));
    if (depth === 0 && ',;:'.includes(char)) parts.push('');
    else parts[parts.length - 1] += char;
  }
  return parts
    .map((part) => part.replace(/[.?\s]+$/, '').trim())
    .filter(Boolean)
    .flatMap((tex, at) => (at ? [{ words: ',' }, { tex }] : [{ tex }]));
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
