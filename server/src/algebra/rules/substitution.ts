import { letter, mentions, substitute } from '../math/expr';
import { listed, say } from '../math/text';
import type { Rule, Step } from '../rule';

export const substituteValues: Rule = {
  gist: 'substitute',
  hint: 'Replace each letter by its value, in brackets, and then follow the order of operations.',
  apply(line, { task, parent }) {
    const values = parent ? [] : [...task.given].filter(([name]) => mentions(line, name));
    if (!values.length) return null;
    const swaps = values.map(([name, value]) => say`${letter(name)} by ${value}`);
    return { say: say`Replace ${listed(swaps)}.`, to: substitute(line, task.given) };
  },
};

export const wordsAsMath: Rule = {
  gist: 'write the question as math',
  apply: (line, { task, steps }) =>
    task.setUp && !steps.length ? { ...task.setUp, to: line } : 'leave',
};

/** Whether there has been a step beyond writing the question down. */
export const hasBegun = (steps: readonly Step[]): boolean =>
  steps.some(({ rule }) => rule !== wordsAsMath);
