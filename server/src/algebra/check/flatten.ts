import { withoutStyling } from '@sqo/domain/answers/parse';
import { withPlainSymbols } from '@sqo/domain/answers/symbols';
import { MATH_NAMES } from '@sqo/domain/answers/typed';
import { unitOf } from '@sqo/domain/answers/units';
import { splitMath } from '@sqo/domain/reading/math';

/** Stands where a sentence, a line or a formula ends. */
export const STOP = '¶';

const COMMAND_OR_WORD =
  /\\[a-zA-Z]+|(?:[A-Z][a-z]?\d*){2,}|[A-Z][a-z]?\d+|(?:(?<=\d)-(?=\p{L}{3}))?\p{L}+(?:['’]\p{L}+|-\p{L}{3,})*/gu;
const MATH_NAME = new RegExp(`^(?:${MATH_NAMES})$`);
const TEXT = /(\\(?:text(?:bf|it|rm|normal)?|mbox|ce)\s*\{[^{}]*\})/;
const LAYOUT =
  /\\(?:begin|end)\{(?:align|gather|eqnarray|equation|split|cases|array|multline)\w*\*?\}(?:\{[^{}]*\}(?=\s))?/g;
const IMPLIES =
  /\\(?:(?:Long)?(?:[Rr]ight|[Ll]eftright)arrow(?<!\\rightarrow)|implies|iff|therefore)|[⇒⟹⇔∴]|=>/g;
const WITH_REMAINDER =
  /((?:\/|\\div|:) *(\d+) *= *)(\d+)[ ,]*(?:(?:«with» )?(?:«a» )?«(?:remainder|[Rr]este?|[Rr])»(?: «of»)?|«?[Rr]) *(\d+)»?/g;
const ENDS_OPEN = /(?:[-+*/=(]|\\(?:times|div|cdot))\s*$|\d ?$/;
const STARTS_OPEN = /^\s*(?:[=+^_]|\\(?:times|div|cdot|approx))/;
const BREAK_WITHIN_FORMULA = /¶(?=[=≈+]|\\times|\\cdot\b)|(?<=[=≈+])¶/g;
const X_FOR_TIMES = /(?<=[\d%)»]) [xX] (?=\(?-?\.?\d|\\frac)|(?<=[\d%)»] ?)[xX](?= ?\.?\d)/g;
/** The unit of "$5$ m", or the Spanish "and" of "$x=2$ y $x=3$". */
const LETTER_AFTER_FORMULA = /^ ([a-wyzA-Z])(?![\w(]| ?[-=+*])/;
const PART_LABEL = /(?<=^|\s)\((?:[a-e]|i{1,3})\)(?= (?![-+*/=])| ?$)|(?<=^|\n)[a-e]\)(?= )/g;
const WORD = '«[^«»]*»';

/**
 * Puts a step's prose and TeX into one notation: math as it stands, each word between « and »,
 * and a stop wherever one piece of math cannot run on into the next.
 */
export function flatten(step: string): string {
  let flat = '';
  for (const segment of splitMath(step.replace(/[«»¶]|```[^]*?```/g, '"'))) {
    if (segment.kind === 'text' || (segment.source === segment.tex && !segment.display)) {
      flat += segment.kind === 'text' ? fromProse(segment.text, flat === '') : fromTex(segment.tex);
      continue;
    }
    const math = fromTex(segment.tex);
    // A dash between the start of a line and a formula is a bullet.
    flat = flat.replace(/(?<=^|¶) *- $/, '');
    const runsOn = ENDS_OPEN.test(flat.slice(-12)) || STARTS_OPEN.test(math);
    flat += `${runsOn ? '' : STOP}${math}${segment.display ? STOP : ''}`;
  }
  return withUnitsJoined(flat)
    .replace(WITH_REMAINDER, '$1($3+$4/$2)')
    .replace(/\\approx|~=?(?= ?\d)/g, '≈')
    .replace(/(?:«is» )?«equal» «to»|«equals»/g, '«is»')
    .replace(/«(divided|multiplied)» «by»/g, '«$1 by»')
    .replace(/[\s¶]+/g, (gap) => (gap.includes(STOP) ? STOP : ' '))
    .replace(BREAK_WITHIN_FORMULA, ' ')
    .replace(X_FOR_TIMES, ' \\times ');
}

function fromProse(prose: string, startsLine: boolean): string {
  const bullets = startsLine
    ? /(^|\n)[ \t]*(?:[*•>#]+|\d+[.)]) /g
    : /(\n)[ \t]*(?:[*•>#]+|\d+[.)]) /g;
  const plain = withPlainSymbols(prose)
    .replace(bullets, '$1')
    .replace(PART_LABEL, `${STOP}part${STOP}`)
    .replace(/(?<![\w)])\*\*|\*\*(?![\d(])|\\?[$€£¥₹`]/g, '')
    .replace(IMPLIES, `${STOP}implies${STOP}`)
    .replace(/[<>!]=|-+>|==/g, '<')
    .replace(/\.{3}/g, '…')
    .replace(/(?<=\b(?:oz|lbs?|ft|sq|in|mins?|hrs?|mi|gal))\.(?= ?[-+*/=x)\\]| [a-z])/g, '');
  const marked = withWordsMarked(plain, false);
  return (startsLine ? marked : marked.replace(LETTER_AFTER_FORMULA, ' «$1»')).replace(
    /\n|;|(?<=»)[.!]|\.(?!\d)|(?<![\d)] ?):|(?<! ):(?!\d)/g,
    STOP,
  );
}

function fromTex(tex: string): string {
  const plain = withoutStyling(
    withPlainSymbols(tex).replace(
      /(?<=[\d}](?:\s|\\[,; ]|~){1,3})\\mathrm|\\mathrm(?=\{(?:~|[msg]\}|[^{}]{3}))/g,
      '\\text',
    ),
  );
  return plain
    .replace(/\\[$]|[€£¥₹]|\\(?:pounds|euro|nonumber|notag)|\\tag\{[^{}]*\}/g, '')
    .replace(LAYOUT, STOP)
    .replace(/\\\\(?:\[\w+\])?\s*&\s*(?:\\q?quad\s*)+(?=-[^=]*(?:\\\\|$))/g, ' ')
    .replace(/,? ?\\\\(?:\[\w+\])?/g, STOP)
    .replace(/(?:&|\\q?quad)\s*(?=[-+=])|(?<==\s?)&/g, ' ')
    .replace(/\.{3}/g, '…')
    .split(TEXT)
    .map((part, at) =>
      at % 2 === 0
        ? part.replace(/&|\\q?quad|;|\.(?!\d|\\overline)/g, STOP)
        : withWordsMarked(
            part.replace(/^[^{]*\{|\}$|(?<=[a-z])\.|(?<=[a-z] )\d[-\d%]* (?=[a-z])/g, ' '),
            true,
          ),
    )
    .join('')
    .replace(IMPLIES, `${STOP}«implies»${STOP}`);
}

function withWordsMarked(text: string, areAllWords: boolean): string {
  return text.replace(COMMAND_OR_WORD, (word, at: number) => {
    if (word.startsWith('\\')) return word;
    const before = text.slice(Math.max(0, at - 2), at);
    const after = text.slice(at + word.length, at + word.length + 3);
    return !areAllWords && isMath(word, before, after) ? word : `«${word}»`;
  });
}

function isMath(word: string, before: string, after: string): boolean {
  if (MATH_NAME.test(word)) return true;
  if (!/^[a-z]{1,3}$/i.test(word)) return false;
  if (word.length === 1) {
    const isArticle =
      /[aAI]/.test(word) && /^ (?:[a-z]{2}|\d)/i.test(after) && !/\d$|[-+*/=] ?$/.test(before);
    return !isArticle && !(/[\d}] $/.test(before) && /[gmshLNJWVKM]/.test(word));
  }
  const touchesMath = /[\d}]$/.test(before) || /^[_^]/.test(after);
  return touchesMath && unitOf(word).size === null && !/^(?:of|per|for|in|and)$/.test(word);
}

/** Makes one word of `m/s^2`, `°C`, `/day` and a remark in brackets. */
function withUnitsJoined(flat: string): string {
  const joined = (unit: string): string => `«${unit.replace(/[«»{}]/g, '').trim()}»`;
  const powered = String.raw`${WORD}(?: ?[_^](?:\{-?\d\}|-?\d))?`;
  return flat
    .replace(/\^\{?\\circ\}? *«?[CF]\b»?|\\mu *«[^«»]*»|\\Omega/g, joined)
    .replace(
      new RegExp(
        String.raw`(?:/ *(?=«(?:day|hour|hr|min|week|month|year))|/(?=«))?${powered}(?: *(?:/|\\cdot) *${powered}|/[a-zA-Z]\b(?:\^\{?\d\}?)?){0,4}`,
        'g',
      ),
      joined,
    )
    .replace(
      new RegExp(
        String.raw`\\frac\{ *${WORD} *\}\{ *${WORD} *\}|(?<![^ ¶])\((?: *${WORD},?){1,8} *\)(?![(^])|(?<=» )\([A-Z]\)`,
        'g',
      ),
      joined,
    );
}
