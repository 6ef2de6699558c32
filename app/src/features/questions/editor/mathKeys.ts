export interface MathKey {
  label: string;
  /** Holds the label too where that reads as letters, so that voice control finds the key by it. */
  spoken: string;
  /** What it types, if not its label. */
  types?: string;
  /** What it puts before and after selected text. Other keys replace a selection. */
  around?: readonly [string, string];
}

/** First come those that a phone's keyboard lacks or hides deepest. */
export const MATH_KEYS: readonly MathKey[] = [
  { label: 'x²', spoken: 'Squared, x²', types: '²', around: ['(', ')²'] },
  { label: 'xⁿ', spoken: 'Power, xⁿ', types: '^', around: ['(', ')^'] },
  { label: '√', spoken: 'Square root', types: '√(', around: ['√(', ')'] },
  { label: 'a/b', spoken: 'Fraction, a/b', types: '/', around: ['(', ')/'] },
  { label: '(', spoken: 'Open bracket', around: ['(', ')'] },
  { label: ')', spoken: 'Close bracket', around: ['(', ')'] },
  { label: '=', spoken: 'Equals' },
  { label: '+', spoken: 'Plus' },
  { label: '−', spoken: 'Minus', types: '-' },
  { label: '×', spoken: 'Times' },
  { label: '÷', spoken: 'Divided by' },
  { label: '<', spoken: 'Less than' },
  { label: '>', spoken: 'Greater than' },
  { label: '≤', spoken: 'At most' },
  { label: '≥', spoken: 'At least' },
  { label: '|x|', spoken: 'Absolute value bar', types: '|', around: ['|', '|'] },
  { label: 'π', spoken: 'Pi' },
];

export interface Selection {
  start: number;
  end: number;
}

export function pressKey(
  key: MathKey,
  text: string,
  { start, end }: Selection,
): { text: string; caret: number } {
  const selected = text.slice(start, end);
  const typed = selected && key.around ? key.around.join(selected) : (key.types ?? key.label);
  const upToCaret = text.slice(0, start) + typed;
  return { text: upToCaret + text.slice(end), caret: upToCaret.length };
}
