import { expect, test } from 'vitest';
import { notesForExplanation } from './courses';

const note = (id, length, updatedAt, useForExplanations = true) => ({
  id,
  courseId: 'c',
  text: 'x'.repeat(length),
  updatedAt,
  useForExplanations,
});

test('notes in use go newest first, each whole, within 4,000 characters', () => {
  const notes = [
    note('oldest', 500, 1),
    note('too long', 501, 2),
    note('older', 1500, 3),
    note('newest', 2000, 4),
    note('off', 1, 5, false),
  ];
  expect(notesForExplanation(notes).map(({ id }) => id)).toEqual(['newest', 'older', 'oldest']);
});
