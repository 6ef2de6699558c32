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

const DENIES =
  /\b(?:false|untrue|contradict\w*|impossible|absurd|incorrect\w*|wrong\w*|mistake\w*|extraneous|invalid|reject\w*|fails?|no solutions?|faux|falsch|falso)\b|(?:\bnot|n['’]t|never|cannot) (?:be |a )?(?:true|valid|correct|right|possible|equal|solution|work|hold|satisf|check|the case)|[✗❌]/i;
const SUPPOSES =
  /\b(?:if(?! (?:we|you)\b)|let(?!['’]s| us)|letting|suppos\w+|assum\w+|cases?|or|when(?! (?:we|you)\b)|whenever|try\w*|test\w*|check\w*|set|setting|consider|similarly|likewise|otherwise|example|say|unless|part|si|ou|soit|oder|wenn|sei)\b|\b(?:for|at|where|take|taking|want|need)\W*$/i;
/** These bring in an equation about another feature of the same problem. */
const DIGRESSES =
  /\b(?:restrict\w+|exclu\w+|undefined|domain|intercepts?|vertex|axis|critical|asymptotes?|derivative|convert\w*|denominators?\b.*\bzero)\b/i;
const DERIVES =
  /\b(?:implies|so|thus|hence|therefore|then|gives?|giving|get|yields?|becomes?|obtain|find|from|sides|means|(?:simplif|substitut|plug|solv|add|subtract|multipl|divid|expand|factor|re-?arrang|rewrit|distribut|isolat|squar|mov|combin)\w*)\b/i;

/** After this much prose, an equation may well be about something else. */
const FAR_APART = 400;

function wordsOf(flat: string): string {
  return flat.replace(/[«»]/g, '');
}

/** Whether the words around an equality say that it is false, as in a proof by contradiction. */
export function isDenied(lead: string, tail: string): boolean {
  return DENIES.test(wordsOf(`${lead.slice(-60)} ${tail}`)) || /^[^«¶]*\?/.test(tail);
}

export function roleAfter(lead: string, before: Role): Role {
  const words = wordsOf(lead.slice(-200));
  if (/^[ ¶]*(?:,|[ ¶,]*and)[ ¶]*$/.test(words)) return 'listed';
  if (/^[ ¶,]*or[ ¶]*$/.test(words)) return before === 'listed' ? 'listed' : 'alternative';
  if (lead.length > FAR_APART || SUPPOSES.test(words) || DIGRESSES.test(words)) return 'supposed';
  return DERIVES.test(words) || !/[«,]/.test(lead) ? 'derived' : 'stated';
}
