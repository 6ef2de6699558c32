/** Longer or deeper math is not read at all, which keeps every later pass quick. */
const MAX_MATH_LENGTH = 2000;
const MAX_DEPTH = 24;

function depthChange(character: string): number {
  if ('([{'.includes(character)) return 1;
  return ')]}'.includes(character) ? -1 : 0;
}

/** How many brackets are open just before each character, and at the end. */
function depthsOf(text: string): number[] {
  let depth = 0;
  return [0, ...text.split('').map((character) => (depth += depthChange(character)))];
}

export function isWithinLimits(math: string): boolean {
  return math.length <= MAX_MATH_LENGTH && Math.max(...depthsOf(math)) <= MAX_DEPTH;
}

/** Splits at each match of a global pattern that stands outside all brackets. */
export function splitOutside(text: string, at: RegExp): { parts: string[]; separators: string[] } {
  const depths = depthsOf(text);
  const parts: string[] = [];
  const separators: string[] = [];
  let start = 0;
  for (const match of text.matchAll(at)) {
    if (depths[match.index] !== 0) continue;
    parts.push(text.slice(start, match.index).trim());
    separators.push(match[0].trim());
    start = match.index + match[0].length;
  }
  return { parts: [...parts, text.slice(start).trim()], separators };
}

/** Replaces each `\command{content}` by its content. The pattern ends with the opening brace. */
export function unwrap(tex: string, command: RegExp): string {
  const depths = depthsOf(tex);
  const characters = tex.split('');
  for (const match of tex.matchAll(command)) {
    const inside = match.index + match[0].length;
    const end = depths.indexOf(depths[match.index] ?? 0, inside);
    if (end < 0) continue;
    characters.fill('', match.index, inside);
    // Without a gap, `\cdot\mathrm{x}` would turn into the unknown command `\cdotx`.
    if (/[a-z]/i.test(tex.charAt(match.index - 1))) characters[match.index] = ' ';
    characters[end - 1] = '';
  }
  return characters.join('');
}
