import { linesOf, type Span } from './blocks';
import { parseReading } from './parse';

const SIGNS = new Map(
  `times× cdot· div÷ pm± mp∓ le≤ leq≤ ge≥ geq≥ ne≠ neq≠ approx≈ infty∞ sqrt√ int∫ sum∑ to→
  rightarrow→ Rightarrow⇒ implies⇒ in∈ cup∪ cap∩ angle∠ triangle△ circ° degree° ldots… cdots… dots…
  alphaα betaβ gammaγ deltaδ thetaθ lambdaλ muμ piπ rhoρ sigmaσ phiφ omegaω DeltaΔ SigmaΣ OmegaΩ`
    .split(/\s+/)
    .map((entry) => [entry.slice(0, -1), entry.slice(-1)]),
);
const LAYOUT =
  /\\begin\{array\}\{[^{}]*\}|\\(?:begin|end)\{[a-zA-Z*]+\}|\\(?:left|right|text[a-z]*|math[a-z]+|operatorname|boxed|ce|displaystyle|hline)(?![a-zA-Z])|\^(?=\{?\\circ)|(?<!\\)&/g;
const DEEPEST = 8;

/** A tutor's text without its marks, for search and for places that cannot typeset. */
export function plainText(text: string): string {
  return linesOf(parseReading(text)).map(plainSpans).join('\n');
}

/** Math comes out as a student would type it: `\frac{x^{2}}{3}` is `x^2/3`. */
export function plainSpans(spans: readonly Span[]): string {
  return spans.map((span) => (span.kind === 'math' ? plainMath(span.tex) : span.text)).join('');
}

function plainMath(tex: string): string {
  let text = tex
    .replace(/\\[\\,;:! ]|\\q?quad/g, ' ')
    .replace(LAYOUT, '')
    .replace(/\\([a-zA-Z]+)/g, (command, name: string) => SIGNS.get(name) ?? command);
  for (let depth = 0; depth < DEEPEST && text.includes('{'); depth++) text = unwrapInnermost(text);
  return text
    .replace(/\\(.)|[{}]/g, '$1')
    .replace(/\s+/g, ' ')
    .trim();
}

function unwrapInnermost(text: string): string {
  return text
    .replace(/([_^√])\{([^{}]*)\}/g, (_, sign: string, part: string) => sign + grouped(part))
    .replace(/(?<!frac|[}\\_^√])\{([^{}]*)\}/g, '$1')
    .replace(
      /(\d?)\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g,
      (_, whole: string, top: string, bottom: string) =>
        `${whole && `${whole} `}${grouped(top)}/${grouped(bottom)}`,
    );
}

function grouped(part: string): string {
  return /^-?√?[\wα-ω.^°]*$/.test(part) ? part : `(${part})`;
}
