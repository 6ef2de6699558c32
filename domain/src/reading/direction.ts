import type { Span } from './blocks';

const LETTER = /[a-zA-Z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u1fff\u3040-\ud7ff]/;
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

/** The first letter of the prose decides. Math runs from left to right in any language. */
export function runsRightToLeft(spans: readonly Span[]): boolean {
  const prose = spans.map((span) => (span.kind === 'text' ? span.text : '')).join('');
  return RIGHT_TO_LEFT_LETTER.test(LETTER.exec(prose)?.[0] ?? '');
}
