import type { Check } from '@sqo/domain/explanations';

/** What became of one equality. A premise is an equation that brings something new. */
export type Finding =
  { kind: keyof typeof CONFIRMED | 'premise' | 'doubtful' } | { kind: 'wrong'; detail: string };

const CONFIRMED = {
  follows: 'follows from the line before',
  consequence: 'follows from the question and earlier lines',
  identity: 'both sides are equal',
  arithmetic: 'arithmetic recomputed',
};

export const DOUBTFUL: Finding = { kind: 'doubtful' };
export const UNCHECKED: Check = { verdict: 'unchecked', detail: null };

export function checkOf(findings: Finding[]): Check {
  const slip = findings.find((finding) => finding.kind === 'wrong');
  if (slip) return { verdict: 'mismatch', detail: slip.detail };
  const kinds = new Set<string>(findings.map(({ kind }) => kind));
  if (kinds.has('doubtful')) return UNCHECKED;
  if (kinds.has('consequence')) kinds.delete('follows');
  const phrases = Object.entries(CONFIRMED).flatMap(([kind, phrase]) => {
    // A step that sets up its own equation does not as a whole follow from anything.
    const isPartly = kinds.has('premise') && phrase.startsWith('follows');
    return kinds.has(kind) ? [isPartly ? 'algebra checked' : phrase] : [];
  });
  if (phrases.length > 0 && kinds.has('premise')) phrases.push('set-up not checked');
  const detail = phrases.join('; ').replace(/^./, (first) => first.toUpperCase());
  return detail ? { verdict: 'checked', detail } : UNCHECKED;
}
