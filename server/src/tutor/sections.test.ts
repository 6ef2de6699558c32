import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sectionsOf } from './sections';

const expected = { steps: '1. Halve it.', answer: '$4$', hint: 'Undo the doubling.' };

test.each([
  'STEPS:\n1. Halve it.\nANSWER: $4$\nHINT: Undo the doubling.',
  '**Steps:**\n\n1. Halve it.\n\n**Final answer**: $4$\n\n---\n\n**Hint**\nUndo the doubling.',
  '## Steps\n1. Halve it.\n### 2. Answer\n$4$\n## Hint:\nUndo the doubling.',
  '```text\nHINT: Undo the doubling.\nSTEPS: 1. Halve it.\nANSWER: $4$\nANSWER: $4$\n```',
  'ÉTAPES :\n1. Halve it.\nRÉPONSE : $4$\nINDICE : Undo the doubling.',
  '步骤：\n1. Halve it.\n答案：$4$\n提示：Undo the doubling.',
])('labels are found however they are dressed: %j', (reply) => {
  expect(sectionsOf(reply)).toEqual(expected);
});

test('a sentence that starts with a label is no heading', () => {
  const reply = 'Answer the first part.\nWhy is it even?';
  expect(sectionsOf(reply)).toEqual({ unlabelled: reply });
});

test("a step's own result stays in the step", () => {
  expect(sectionsOf('STEPS:\n1. Add.\nAnswer: 3\n2. Double.\nANSWER: 6')).toEqual({
    steps: '1. Add.\nAnswer: 3\n2. Double.',
    answer: '6',
  });
});

test('labels that come again for each part add up', () => {
  expect(sectionsOf('STEPS:\n1. Add.\nANSWER: (a) 3\nSTEPS:\n1. Double.\nANSWER: (b) 6')).toEqual({
    steps: '1. Add.\n\n1. Double.',
    answer: '(a) 3\n\n(b) 6',
  });
});

test("steps that go on after one part's answer are still steps", () => {
  expect(sectionsOf('STEPS:\n1. Add.\nANSWER: (a) 3\n(b)\n2. Double.\nANSWER: (b) 6')).toEqual({
    steps: '1. Add.\n\n(b)\n2. Double.',
    answer: '(a) 3\n\n(b) 6',
  });
});

test('bold that spans a label and its text stays balanced', () => {
  expect(sectionsOf('**Answer: 12 cm**').answer).toBe('**12 cm**');
});

test('any text under a label comes back unchanged', () => {
  const text = fc.string().map((middle) => `\\frac${middle}\\\\`);
  const property = fc.property(text, text, text, (steps, answer, hint) => {
    const reply = `STEPS:\n${steps}\nANSWER: ${answer}\nHINT: ${hint}`;
    expect(sectionsOf(reply)).toEqual({ steps, answer, hint });
  });
  fc.assert(property, { seed: 1 });
});
