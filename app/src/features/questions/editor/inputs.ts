import { QUESTION_TEXT_LENGTH } from '@sqo/domain/questions';
import type { FieldProps } from '../../../ui/Field';

const text = { multiline: true, limit: QUESTION_TEXT_LENGTH };

export const wholeQuestion = {
  ...text,
  label: 'Question',
  placeholder: 'Solve x^2 - 5x + 6 = 0',
  lines: [2, 6],
} satisfies FieldProps;

export const textBesidePhoto = {
  ...text,
  label: 'Typed text (optional)',
  placeholder: 'Which exercise, or what to ask',
  lines: [1, 4],
} satisfies FieldProps;
