import { decline } from '../declined';

/** The symbol that stands between two factors for ÷, which the parser would make a fraction. */
export const DIVIDED_BY = 'Q';

const GREEK = 'pi|alpha|beta|gamma|theta|lambda|mu|rho|sigma|omega|ell';
const NUMBER = String.raw`\d*\.\d*\\overline\{\d+\}|\d*\.\d+|\d+`;
const LETTER = String.raw`(?:\\(?:${GREEK})(?![a-zA-Z])|[a-zA-Z])(?:_\{[a-zA-Z\d]{1,2}\}|_[a-zA-Z\d])?`;
const TOKEN = new RegExp(String.raw`(${NUMBER})|(${LETTER})|\\[a-zA-Z]+|\\.|\S`, 'g');

const KEPT = String.raw`+ - = < > ( ) { } ^ _ | \le \ge \cdot \frac \sqrt \log \ln \left \right`;
const SPELLINGS = new Map([
  ...KEPT.split(' ').map((token) => [token, token] as const),
  ...Object.entries({
    '[': '(',
    ']': ')',
    '\\{': '(',
    '\\}': ')',
    '*': '\\cdot',
    '\\times': '\\cdot',
    '\\div': `\\cdot ${DIVIDED_BY}\\cdot`,
    '\\leq': '\\le',
    '\\leqslant': '\\le',
    '\\geq': '\\ge',
    '\\geqslant': '\\ge',
    '\\lt': '<',
    '\\gt': '>',
    '\\lvert': '|',
    '\\rvert': '|',
    '\\vert': '|',
    '\\mid': '|',
    // The parser would fold a percent sign into its number; a factorial stays an operator.
    '\\%': '!',
  }),
]);

/**
 * The parser knows far more than school algebra: to it `A^T` is a transpose, `2e3` is 2000 and
 * `0.5(3)` repeats. So each token is checked against a list, and each letter and number is set
 * apart under a neutral name.
 */
export function plainTex(source: string): { text: string; letters: Map<string, string> } {
  const letters = new Map<string, string>();
  let inIndex = false;
  let last = '';
  const text = spelledOut(source).replace(TOKEN, (token, number?: string, name?: string) => {
    const opensIndex = token === '[' && last === '\\sqrt';
    last = token;
    if (opensIndex || (inIndex && token === ']')) {
      inIndex = opensIndex;
      return token;
    }
    if (number) return `{${number.replace(/^\./, '0.')}}`;
    if (!name) return SPELLINGS.get(token) ?? decline(`the symbol ${token}`);
    const index = letters.size + 1;
    letters.set(`z_${index}`, name.replace(/_(\w)$/, '_{$1}'));
    return `{z_{${index}}}`;
  });
  return { text, letters };
}

/** Gives braces to the arguments that TeX lets go without, and joins groups of thousands. */
function spelledOut(source: string): string {
  return source
    .replace(/\\[dtc]frac/g, '\\frac')
    .replace(/\\frac\s*(\d)/g, '\\frac{$1}')
    .replace(/(\\frac\{\w+\})\s*(\d)/g, '$1{$2}')
    .replace(/(?<![\d.])[1-9]\d{0,2}(\{,\}\d{3})+(?!\d)/g, (digits) =>
      digits.replaceAll('{,}', ''),
    );
}
