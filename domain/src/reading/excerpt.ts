import type { Segment } from './math';
import { plainSpans } from './plainText';

/** The first words of a text on one line, about `length` characters as shown. No formula is cut. */
export function excerpt(segments: readonly Segment[], length: number): Segment[] {
  const kept: Segment[] = [];
  let left = length;
  for (const segment of segments) {
    const shown = plainSpans([segment]).replace(/\s+/g, ' ');
    // A formula may run over, or a question that is one formula would show none of it.
    if (shown.length > (segment.kind === 'math' ? 2 * left : left)) {
      const start = [...shown].slice(0, Math.max(0, left)).join('');
      const words = segment.kind === 'math' && kept.length ? '' : start.replace(/ \S{0,15}$/, '');
      return [...kept, { kind: 'text', text: `${words}…` }];
    }
    kept.push(
      segment.kind === 'math' ? { ...segment, display: false } : { kind: 'text', text: shown },
    );
    left -= shown.length;
  }
  return kept;
}
