const SYMBOLS: Record<string, string> = {
  '−': '-',
  '–': '-',
  '‐': '-',
  '‑': '-',
  '⁄': '/',
  '∕': '/',
  '∗': '*',
  '×': '\\times ',
  '✕': '\\times ',
  '·': '\\cdot ',
  '⋅': '\\cdot ',
  '∙': '\\cdot ',
  '÷': '\\div ',
  '±': '\\pm ',
  '≤': '\\le ',
  '⩽': '\\le ',
  '≥': '\\ge ',
  '⩾': '\\ge ',
  '≠': '\\ne ',
  '≈': '\\approx ',
  '∞': '\\infty ',
  '∪': '\\cup ',
  '∈': '\\in ',
  '∅': '\\emptyset ',
  '°': '^{\\circ}',
  '√': '\\sqrt ',
  '∛': '\\sqrt[3]',
  '∜': '\\sqrt[4]',
  ℝ: '\\mathbb{R}',
  π: '\\pi ',
  θ: '\\theta ',
  α: '\\alpha ',
  β: '\\beta ',
};

/** Rewrites what keyboards offer (`x²`, `½`, `＋`, `≤`) in ASCII and TeX. */
export function withPlainSymbols(text: string): string {
  return text
    .replace(/[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g, (raised) => `^{${raised.normalize('NFKC')}}`)
    .replace(/[₀-₉]+/g, (lowered) => `_{${lowered.normalize('NFKC')}}`)
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .replace(/[¼-¾⅐-⅞！-～\u00a0\u2000-\u200a\u202f\u3000]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[^ -~]/g, (symbol) => SYMBOLS[symbol] ?? symbol);
}
