import type { Equality } from './equalities';
import { isPlainNumber } from './rounding';

/** How the words before an equation present it. */
export type Role =
  /** The question states it. */
  | 'given'
  /** A case, a trial or a definition, which need not agree with what came before. */
  | 'supposed'
  /** After a comma or "and". */
  | 'listed'
  /** After "or". */
  | 'alternative'
  /** One expression in another form. */
  | 'rewritten'
  /** Drawn from the lines before. */
  | 'derived'
  | 'stated';

/** Matches any of the patterns as whole words. Chinese has no spaces, so there it matches anywhere. */
function anyOf(...patterns: RegExp[]): RegExp {
  const words = patterns.map(({ source }) => source).join('|');
  return new RegExp(`(?<![a-zà-ÿа-я])(?:${words})(?![a-zà-ÿа-я])`, 'i');
}

const DENIES = anyOf(
  /false|untrue|contradict\w*|impossible|absurd|incorrect\w*|wrong\w*|mistake\w*/,
  /extraneous|invalid|reject\w*|fails?|no solutions?|faux|falsch|falso|[✗❌]/,
  /(?:not|\w+n['’]t|never|cannot) (?:be |a )?(?:true|valid|correct|right|possible|allowed|equal|solution|work|hold|satisf|check|the case)\w*/,
);
const SUPPOSES = anyOf(
  /(?<!only )if(?! (?:we|you|and only)\b)|let(?!['’]s| us)|letting|suppos\w+|assum\w+|cases?|or/,
  /when(?! (?:we|you)\b)|whenever|try\w*|test\w*|check\w*|set(?:ting)?(?! the exponents)|consider/,
  /similarly|likewise|otherwise|example|say|unless|part|option|choice|candidates?/,
  /(?:for|at|where|take|taking|want|need|\w*(?:not|n['’]t) have|pour|para|für)(?=[ ¶,]*$)/,
  /si|ou|soit|cas|posons|oder|wenn|sei|falls?|sea|caso|если|пусть|或|若|设|当/,
);
/** These bring in an equation about another feature of the same problem. */
const DIGRESSES = anyOf(
  /restrict\w+|exclu\w+|undefined|domain|intercepts?|vertex|axis|critical|asymptotes?/,
  /derivative|convert\w*|denominators?\b.*\bzero/,
);
const DERIVES = anyOf(
  /implies|so|thus|hence|therefore|then|gives?|giving|get|yields?|becomes?|obtain|find|from|sides/,
  /means|follows|equivalent(?:ly)?|leav(?:es|ing)|only if/,
  /(?:simplif|substitut|plug|solv|add(?!ition)|subtract|multipl|divi[ds]|expand|factor)[a-zé]*/,
  /(?:re-?arrang|rewrit|distribut|isolat|squar|mov|combin|reduc)\w*/,
  /donc|ainsi|alors|d['’]où|obtient|donne|daher|somit|folgt|ergibt|erhalten/,
  /entonces|luego|tanto|obtenemos|sumamos|restamos|sustituimos|значит|получаем|所以|得/,
);
/** "For chromium:" heads a problem of its own. */
const HEADING = /(?:For|In(?= [A-Z]))(?: [^ ¶]+){1,3}¶$/;
const SUBSTITUTES = /\b(?:substitut|plug|put|insert|replac|with|using|use)\w*(?: in)?[ ¶]*$/i;
const AND = /^[ ¶,]*(?:,|and|et|und|y|e|и|和)[ ¶]*$/;
const OR = /^[ ¶,]*(?:or|ou|oder|o|или|或)[ ¶]*$/;
const VARIES =
  /parall?[eè]l|perpendic|shift|transl|transform|reflect|stretch|tangent|doubl|tripl|halve|replace|\d (?:units? )?(?:up|down|left|right)|verschieb|spiegel|traslad|平[行移]|параллел/i;

/** After this many words, an equation may well be about something else. */
const FAR_APART = 50;

function wordsOf(flat: string): string {
  return flat.replace(/[«»]/g, '');
}

/** Whether the words around an equality say that it is false, as in a proof by contradiction. */
export function isDenied(lead: string, tail: string): boolean {
  return DENIES.test(wordsOf(`${lead.slice(-60)} ${tail}`)) || /^[^«¶]*\?/.test(tail);
}

/** Whether a text may set a formula beside one much like it, as a line beside its parallel. */
export function variesFormula(text: string): boolean {
  return VARIES.test(text);
}

export function speaksOfRounding(text: string): boolean {
  return /\bround|nearest|about|approx|estimat|significant|whole|arrondi|runde|redonde/i.test(text);
}

/** Whether plain prose says in so many words that what comes next is drawn from the line before. */
export function saysItFollows(prose: string): boolean {
  return DERIVES.test(prose) && roleAfter(prose, 'stated') === 'derived';
}

/** "x - 6 = 0, so it is 6" settles an equation in words, which frees its letter. */
export function concludes(tail: string): boolean {
  return /^[^=]*«(?:is|are)»[ ¶]*[-+]?[\d.]+(?:[¶,%]| «)/.test(tail);
}

export function roleAfter(lead: string, before: Role): Role {
  const words = wordsOf(lead.slice(-200));
  if (AND.test(words)) return 'listed';
  if (OR.test(words)) return before === 'listed' ? 'listed' : 'alternative';
  const isFar = lead.split('«').length > FAR_APART;
  if (isFar || [SUPPOSES, DIGRESSES, HEADING].some((cue) => cue.test(words))) return 'supposed';
  return DERIVES.test(words) || !/[«,]/.test(lead) ? 'derived' : 'stated';
}

/** As `roleAfter`, but a bare value such as `x = 1` also takes its role from the list it stands in. */
export function roleOf(
  { left, right, lead }: Equality,
  before: { role: Role; subject: string },
  question: string,
): Role {
  if (/^(?:at|when|if)$/.test(right.units.join())) return 'supposed';
  const role = roleAfter(lead, before.role);
  if (!left || !/^[a-z]$/i.test(left.math) || !isPlainNumber(right)) return role;
  // A value that the question offers need not be a solution.
  if (SUBSTITUTES.test(wordsOf(lead.slice(-30))) && question.includes(right.math))
    return 'supposed';
  const isNextValue = left.text === before.subject && (role === 'listed' || role === 'alternative');
  return isNextValue && before.role === 'supposed' ? 'supposed' : role;
}
