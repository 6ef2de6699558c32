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
  /\\(?:begin|end)\{[a-zA-Z*]+\}|\\(?:left|right|text[a-z]*|math[a-z]+|operatorname|boxed|ce|displaystyle)(?![a-zA-Z])|\^(?=\{?\\circ)|(?<!\\)&/g;

/** A tutor's text without its marks, for search and for places that cannot typeset. */
export function plainText(text: string): string {
  return linesOf(parseReading(text)).map(plainSpans).join('\n');
}

/** Math comes out as a student would type it: `\frac{x^{2}}{3}` is `x^2/3`. */
export function plainSpans(spans: readonly Span[]): string {
  return spans.map((span) => (span.kind === 'math' ? plainMath(span.tex) : span.text)).join('');
}

function plainMath(tex: string): string {
  return tex
    .replace(/\\[\\,;:! ]|\\q?quad/g, ' ')
    .replace(LAYOUT, '')
    .replace(/([_^]|\\sqrt)\{([^{}]*)\}/g, (_, sign: string, part: string) => sign + grouped(part))
    .replace(
      /(\d?)\\[dt]?frac\{((?:[^{}]|\{[^{}]*\})*)\}\{((?:[^{}]|\{[^{}]*\})*)\}/g,
      (_, whole: string, top: string, bottom: string) =>
        `${whole && `${whole} `}${grouped(top)}/${grouped(bottom)}`,
    )
    .replace(/\\([a-zA-Z]+|.)|[{}]/g, (_, name: string = '') => SIGNS.get(name) ?? name)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Braces keep it apart from a command before it, and are dropped last. */
function grouped(part: string): string {
  return /^-?[\w.^\\{}]*$/.test(part) ? `{${part}}` : `(${part})`;
}
