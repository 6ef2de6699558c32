const TEX_SIGN = /\\[a-zA-Z]|[\^_]/;
const NOT_WORDS = /\\[a-zA-Z]+|\{[^{}]*\}|\b(?:sin|cos|tan|log|exp|mod|gcd|lcm|max|min)\b/g;
/** A Latin word after a space, or a letter of a script that is not used for variables. */
const WORD =
  /\s(?:[a-zA-Z]{3,}|[a-z]{2}(?= \d)|or|to|is|in|of|so)\b|[\u0400-\u1cff\u3000-\ud7ff\uff0c]|\*\*(?:\s|$)/;

/** Whether what stands between two dollar signs is math, rather than the words between prices. */
export function isDollarMath(before: string, body: string, after: string): boolean {
  const hasTex = TEX_SIGN.test(body);
  if (/\n[ \t\r]*\n/.test(body)) return false;

  const hasWords = WORD.test(body.replace(NOT_WORDS, ''));
  if (body.includes('\n') && (hasWords || !hasTex)) return false;

  const opensTight = /^\S/.test(body);
  const closesTight = /\S/.test(body.slice(-1));
  const closerOpensPrice = /\d/.test(after);

  if (/^-?\.?\d/.test(body)) {
    if (closerOpensPrice) return hasTex && closesTight && !hasWords;
    if (closesTight) return hasTex || !(hasWords || /[(/,]$/.test(body));
    return !hasWords && !/[a-zA-Z\\]/.test(after) && (hasTex || /[=<>]/.test(body));
  }
  if (/\d/.test(before) && !hasTex && /^[\s,.;/)+=-]/.test(body)) return false;
  if (opensTight && closesTight) return hasTex || !(closerOpensPrice || body.startsWith(')'));
  if (hasWords) return hasTex && !opensTight && !closesTight && !closerOpensPrice;
  if (/\w/.test(after)) return hasTex && !closerOpensPrice;
  return hasTex || /[a-zA-Z]|[\d)!] ?$/.test(body);
}
