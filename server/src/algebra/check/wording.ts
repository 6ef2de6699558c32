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
  /\b(?:if|let\w*|suppos\w+|assum\w+|cases?|or|when\w*|try\w*|test\w*|check\w*|set|setting|tak(?:e|ing)|consider|similarly|likewise|otherwise|example|say|denominators?|restrict\w+|exclu\w+|undefined|domain|intercepts?|vertex|axis|critical|asymptotes?|part|unless|at|where|want|need|si|ou|soit|oder|wenn|sei)\b|\bfor\W*$/i;
const DERIVES =
  /\b(?:implies|so|thus|hence|therefore|then|gives?|giving|get|yields?|becomes?|obtain|find|from|sides|means|(?:simplif|substitut|plug|solv|add|subtract|multipl|divid|expand|factor|rearrang|combin)\w*)\b/i;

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
  if (SUPPOSES.test(words)) return 'supposed';
  return DERIVES.test(words) || !/[«,]/.test(lead) ? 'derived' : 'stated';
}
