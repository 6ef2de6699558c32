// No pattern here looks behind, since the WebView of iOS 15 cannot.
const ESCAPED = /\\[^]/g;
const TEXT = /(\\text(?:bf|it|rm)?\{)((?:[^{}]|\{[^{}]*\})*)\}/g;
const MATH_IN_TEXT =
  /(\^(?:\{[^{}]*\}|\\circ|-?\w)|_(?:\{[^{}]*\}|\d)|\\(?:mu|Omega|Delta|pi|cdot|times)(?![a-zA-Z]))|\\[^]|[&_]/g;

const REWRITES: [slip: RegExp, right: string][] = [
  // Left over from HTML and markdown.
  [/&amp;/g, '&'],
  [/&([lg]t);/g, '\\$1 '],
  [/\\\*/g, '*'],
  [/\\{3} (?=\\hline)/g, '\\\\'],
  // A function run together with its letter.
  [/\\(sin|cos|tan|ln|log)([a-gi-zA-Z])(?![a-zA-Z])/g, '\\$1 $2'],
  // Environments that fill a page become their kin that are only as wide as their content.
  [/\\(?:begin|end)\{equation\*?\}/g, ''],
  [/\{(?:gather|multline)\*?\}/g, '{gathered}'],
  [/\{(?:fl)?align\*?\}|\{\s*x{0,2}align(?:ed)?at\*?\s*\}(?:\{\d+\})?/g, '{aligned}'],
  [/\\begin\{eqnarray\*?\}/g, '\\begin{darray}{rcl}'],
  [/\{(?:eqnarray\*?|tabular)\}/g, '{darray}'],
];

/** Mends the slips whose meaning is plain, such as `5%`, where TeX would start a comment. */
export function mend(tex: string): string {
  const mended = REWRITES.reduce((text, [slip, right]) => text.replace(slip, right), tex)
    .replace(dollarsIn(tex) % 2 ? /\\[^]|[%#$]/g : /\\[^]|[%#]/g, escape)
    .replace(TEXT, (whole, command: string, words: string) =>
      dollarsIn(words) || words.includes('\\(') ? whole : `${command}${mendWords(words)}}`,
    );
  const outside = mended.replace(/\\begin[^]*\\end|\\substack[^]*\}/, '');
  if (outside.replace(ESCAPED, '').includes('&'))
    return `\\begin{aligned}{}${mended}\\end{aligned}`;
  if (outside.includes('\\\\')) return `\\begin{gathered}{}${mended}\\end{gathered}`;
  return mended;
}

function mendWords(words: string): string {
  return words.replace(MATH_IN_TEXT, (mark, math?: string) => (math ? `$${math}$` : escape(mark)));
}

function dollarsIn(tex: string): number {
  return tex.replace(ESCAPED, '').split('$').length - 1;
}

function escape(mark: string): string {
  return mark.startsWith('\\') ? mark : `\\${mark}`;
}
