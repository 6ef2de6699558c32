import { decline } from '../declined';
import {
  bare,
  contains,
  equation,
  has,
  integerOf,
  lettersIn,
  mentions,
  nodesOf,
  type Expr,
  type Relation,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { fromTerm } from '../math/terms';
import { alike, distinct, tex } from '../math/tex';
import { listed, say } from '../math/text';
import type { Rule } from '../rule';
import { onEquations } from './balance';
import { hasBegun } from './substitution';

/** Everything that is divided by. Of a fraction that divides, it is the numerator that counts. */
function divisorsIn(line: Expr): Expr[] {
  return nodesOf(line)
    .flatMap((node) => (node.op === 'frac' || node.op === 'div' ? [node.args[1]] : []))
    .map((divisor) => bare(divisor.op === 'frac' ? divisor.args[0] : divisor));
}

const exclusionsOf = (divisors: Expr[]): Expr[] =>
  distinct(divisors.flatMap((each) => nonZero(factorize(each))));

export const excludedIn = (line: Expr): Expr[] => exclusionsOf(divisorsIn(line));

/** The divisors whose zeros only show once they are factored. */
function factorings(divisors: Expr[]): Relation[] {
  return distinct(divisors)
    .filter((each) => each.op === 'add' && has(each, 'pow') && !has(each, 'frac'))
    .map((each) => equation(each, fromTerm(factorize(each))))
    .filter(({ args }) => args[1].op !== 'add' && !alike(...args));
}

export const noteExcludedValues: Rule = {
  gist: 'note the excluded values',
  apply: onEquations((line, unknown, { steps, task }) => {
    const divisors = hasBegun(steps)
      ? []
      : divisorsIn(line).filter((each) => mentions(each, unknown));
    const excluded = exclusionsOf(divisors);
    if (!excluded.length) return null;
    return {
      say: say`A denominator cannot be ${0}${task.wishes.excluded ? '' : say`, so note first that ${listed(excluded)}`}.`,
      aside: factorings(divisors),
      conditions: task.wishes.excluded && excluded,
      to: line,
      quiet: true,
    };
  }),
};

export const findExcludedValues: Rule = {
  gist: 'find where a denominator is zero',
  hint: 'Division by zero is undefined. Before anything cancels, ask which values would cause it here.',
  apply(line, { task, steps }) {
    if (!task.wishes.excluded || steps.length) return 'leave';
    const divisors = divisorsIn(line);
    const hidesDivisor = (node: Expr): boolean =>
      node.op === 'pow' && (integerOf(node.args[1]) ?? 0) < 1;
    const isPlain =
      lettersIn(line).length === 1 &&
      !has(line, 'root', 'log', 'abs', 'constant') &&
      !contains(line, hidesDivisor) &&
      !divisors.some((each) => has(each, 'frac', 'div') || factorize(each).coefficient.equals(0));
    const excluded = isPlain ? exclusionsOf(divisors) : [];
    if (!excluded.length || excluded.some(({ args }) => args[0]?.op !== 'letter'))
      decline('excluded values that cannot be listed');
    const why = say`Division by ${0} is undefined, so find where each divisor is ${0}, and exclude those values`;
    const values = excluded.flatMap((each) =>
      each.op === 'relation' ? equation(...each.args) : [],
    );
    const move = { aside: factorings(divisors), to: line, quiet: true };
    return task.wishes.excluded === 'too'
      ? { ...move, say: say`${why}.`, conditions: excluded }
      : {
          ...move,
          say: say`${why}: ${listed(values)}.`,
          answer: values.map((each) => tex(each)).join(', '),
          last: true,
        };
  },
};
