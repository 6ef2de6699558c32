import type { AnswerStyle } from '@sqo/domain/explanations';

export const STYLE_OPTIONS: readonly { value: AnswerStyle; label: string }[] = [
  { value: 'hint', label: 'Hint' },
  { value: 'steps', label: 'Steps' },
  { value: 'concise', label: 'Concise' },
];
