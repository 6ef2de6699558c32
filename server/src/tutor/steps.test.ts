import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openingOf, stepsOf } from './steps';

test.each([
  ['1. Add.\n   $$1+2=3$$\n\n2) Double.', ['Add.\n$$1+2=3$$', 'Double.']],
  ['**Step 1:** Add.\n### Step 2: Double.', ['Add.', 'Double.']],
  ['**1. Add** both.\n2. **Double** it.', ['**Add** both.', '**Double** it.']],
  [
    '1. It is\n2.5 times as much, or\n25. That is all.',
    ['It is\n2.5 times as much, or\n25. That is all.'],
  ],
  ['(a)\n1. Add.\n**(b)**\n1. Double.', ['(a)\n\nAdd.', '**(b)**\n\nDouble.']],
  ['Add.\n\n$$1+2=3$$\n\nDouble.', ['Add.\n\n$$1+2=3$$', 'Double.']],
  ['- Add.\n- Double:\n$$x\n- y$$', ['Add.', 'Double:\n$$x\n- y$$']],
  ['1.\n2.', []],
])('%j is split into its steps', (text, steps) => {
  expect(stepsOf(text).steps).toEqual(steps);
});

test('it tells where the numbering starts', () => {
  expect([stepsOf('3. Add.\n4. Double.').first, stepsOf('Add.').first]).toEqual([3, null]);
});

test('no word is lost or moved, however the lines are numbered', () => {
  const mark = fc.constantFrom('', '\n', '1. ', '2. ', '3) ', 'Step 2: ', '- ', '    ', '(b)\n');
  const property = fc.property(fc.array(mark, { minLength: 1 }), (marks) => {
    const text = marks.map((start, at) => `${start}word${at}`).join('\n');
    expect(
      stepsOf(text)
        .steps.join()
        .match(/word\d+/g),
    ).toEqual(text.match(/word\d+/g));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['Take $2.5$ from both sides: $x=4$. Done.', 'Take $2.5$ from both sides.'],
  ['**Factor:** $(x-1)(x-2)$', '**Factor.**'],
  ['Halve it\n$$x=4$$', 'Halve it'],
  ['$\\frac{8}{2}=4$', null],
])('the opening of %j leaves its result out', (step, opening) => {
  expect(openingOf(step)).toBe(opening);
});
