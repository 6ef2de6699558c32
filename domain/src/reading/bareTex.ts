/** Only these start math that has no delimiters, so that `C:\new\folder` stays a path. */
const COMMANDS = new Set(
  `boxed fbox frac dfrac tfrac sqrt binom text textbf textit mathrm mathbf mathbb mathcal ce
  operatorname overline underline vec hat bar dot left sum prod int oint lim log ln exp sin cos tan
  cot sec csc arcsin arccos arctan times cdot div pm mp le leq ge geq ne neq approx equiv sim cong
  propto infty partial nabla circ degree angle triangle perp parallel in notin subset subseteq cup
  cap emptyset forall exists neg land lor oplus otimes to rightarrow leftarrow leftrightarrow
  Rightarrow Leftrightarrow rightleftharpoons implies iff therefore because ldots cdots dots quad
  pmod alpha beta gamma delta epsilon varepsilon zeta eta theta kappa lambda mu nu xi pi rho sigma
  tau phi varphi chi psi omega Gamma Delta Theta Lambda Pi Sigma Phi Psi Omega hbar`.split(/\s+/),
);

const REACH_BACK = 40;
const REACH_FORWARD = 400;

/** A command, a number, a script, a lone letter or a sign: anything but a word. */
const ATOM =
  / ?(?:\\(?:left|right)(?:\\[{}]|[|.])|\\[a-zA-Z]+|\\[%,;!]|\d+(?:[.,]\d+)*|[_^]-?[a-zA-Z\d]|[a-zA-Z](?![a-zA-Z']| [a-z]{3})|[-+=<>/_^()[\]{])/y;
const LEAD = /(?:^|[^\w.,\\])((?:(?:\d+(?:[.,]\d+)*[a-zA-Z]?|[a-zA-Z])(?: ?[-+=/^_] ?| ?$))+)$/;
const SCRIPT_BASE = /(?:[a-zA-Z\d]+(?:\.\d+)?|\([^()\n]*\)|[\u0370-\u03ff\u2200-\u22ff])$/;

/** The extent of undelimited TeX, such as `2 \times 10^{5}`, around a command or a braced script. */
export function bareTexAround(
  text: string,
  at: number,
  earliest: number,
): { start: number; end: number } | undefined {
  const ahead = text.slice(at, at + REACH_FORWARD);
  let behind = text.slice(Math.max(earliest, at - REACH_BACK), at);
  let base = '';

  if (ahead.startsWith('\\')) {
    const command = /^\\([a-zA-Z]+)/.exec(ahead)?.[1] ?? '';
    if (!COMMANDS.has(command) || /\b[A-Z]:(?:\\\S*)?$/.test(behind)) return undefined;
  } else {
    base = SCRIPT_BASE.exec(behind)?.[0] ?? '';
    behind = behind.slice(0, behind.length - base.length);
  }

  const length = lengthOfTex(ahead);
  const lead = LEAD.exec(behind)?.[1] ?? '';
  return length ? { start: at - base.length - lead.length, end: at + length } : undefined;
}

/** Up to the last place where every bracket is closed and no sign waits for its operand. */
function lengthOfTex(text: string): number {
  let complete = 0;
  let depth = 0;
  ATOM.lastIndex = 0;
  for (let match; depth >= 0 && (match = ATOM.exec(text));) {
    const atom = match[0].trim();
    if (atom === '{') {
      const end = groupEnd(text, ATOM.lastIndex);
      if (!end) return 0;
      ATOM.lastIndex = end;
    }
    if ('(['.includes(atom)) depth++;
    if (')]'.includes(atom)) depth--;
    if (depth === 0 && !/^(?:[-+=<>/_^]|\\left)$/.test(atom)) complete = ATOM.lastIndex;
  }
  return complete;
}

function groupEnd(text: string, inside: number): number | undefined {
  let depth = 1;
  for (let at = inside; at < text.length; at++) {
    if (text[at] === '\\') at++;
    else if (text[at] === '{') depth++;
    else if (text[at] === '}' && --depth === 0) return at + 1;
  }
  return undefined;
}
