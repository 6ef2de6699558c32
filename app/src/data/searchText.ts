import { loosely } from '@sqo/domain/words';

const SAME: Record<string, string> = {
  '}{': '/',
  '⁄': '/',
  '÷': '/',
  '\\div': '/',
  '×': '*',
  '·': '*',
  '\\times': '*',
  '\\cdot': '*',
  '−': '-',
  '–': '-',
  '≤': '<=',
  '\\le': '<=',
  '\\leq': '<=',
  '≥': '>=',
  '\\ge': '>=',
  '\\geq': '>=',
  '√': 'sqrt',
  π: 'pi',
  '’': "'",
};

const POWER = /[⁻⁰¹²³⁴-⁹]+/g;
const SYMBOL = /\\[a-z]+|\}\{|[⁄÷×·−–≤≥√π’]/g;
const MARKUP =
  /\\(?:[dt]?frac|left|right|text[a-z]*|math[a-z]+|(?:begin|end)\{\w+\}|[()[\],;!])?|\*\*|[{}$]/g;
const SIGN = /([-+*/=<>^])/;

/**
 * One spelling for what people write in many ways: `x² − 1`, `$x^{2} - 1$` and `X^2-1` agree.
 * It does not parse, which would take seconds over a term's answers.
 */
export function searchText(text: string): string {
  return loosely(text.replace(POWER, '^$&'))
    .replace(SYMBOL, (symbol) => SAME[symbol] ?? symbol)
    .replace(MARKUP, '')
    .split(SIGN)
    .map((part) => part.trim())
    .join('');
}

/** The words of a query, longest first, since that one rules out the most. */
export function searchTerms(query: string): string[] {
  const terms = new Set(query.split(/\s+/).map(searchText));
  return [...terms].filter(Boolean).sort((a, b) => b.length - a.length);
}
