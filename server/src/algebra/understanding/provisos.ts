import { decline } from '../declined';
import { has, is, letter, lettersIn, num, pow, relation, type Expr } from '../math/expr';
import { alike } from '../math/tex';
import { tidy } from '../math/tidy';
import { excludedIn } from '../rules/excludedValues';
import type { Wishes } from '../task';
import type { Outline } from './outline';
import { AS, clause, LETTERS, type Request } from './wording';

// Clauses that hold math of their own, and so cannot be told by their words alone.

const TEMPLATE = clause(
  `${AS}form (<E>) (?:(?:if|for) (?:${LETTERS}(?:is|are) (?:positive )?(?:integer|whole number|constant|rational(?: number)?) (?:to be found )?|integer ${LETTERS}))?`,
);
const POWER_OF = clause(`${AS}(?:single )?power of (<EL>) `);
const IN_TERMS_OF_I = clause(
  '(?<=^(?:write|simplify) .*)(?:in term of|using imaginary unit) (<L>) ',
);
const UNEQUAL = clause('(?:(?:if|for|and|with|assume) )?(<N>(?: <E>)*) ');
const POSITIVE = clause('(?<=<E> .*)(?:(?:if|for|and|with|assume) )?(<Q>) ');
const CALLED_POSITIVE = clause(`(?:assume|if) (${LETTERS})(?:is|are) (?:positive|non ?negative) `);

export interface Provisos {
  rest: string;
  wishes: Wishes;
  /** Such as `x ≠ 2` and `x > 0`. */
  conditions: Expr[];
}

export function takeProvisos(text: string, { formulas }: Outline): Provisos {
  const provisos: Provisos = { rest: text, wishes: {}, conditions: [] };
  function take(
    pattern: RegExp,
    read: (first: Expr, more: Expr[]) => Partial<Provisos> | null,
  ): void {
    provisos.rest = provisos.rest.replace(pattern, (words, marks: string) => {
      const [first, ...more] = marks.split(' ').flatMap((mark) => formulas.get(mark) ?? []);
      const found = first && read(first, more);
      if (!found) return words;
      Object.assign(provisos.wishes, found.wishes);
      provisos.conditions.push(...(found.conditions ?? []));
      return '';
    });
  }
  take(TEMPLATE, (template) => ({
    wishes: template.op === 'pow' ? { template, form: 'power' } : { template },
  }));
  take(POWER_OF, (base) => ({ wishes: { template: pow(base, letter('n')), form: 'power' } }));
  take(IN_TERMS_OF_I, (name) => (lettersIn(name).join() === 'i' ? {} : null));
  take(UNEQUAL, (first, more) => ({
    conditions: [first, ...more.map((value) => relation(first.args[0] ?? first, '\\ne', value))],
  }));
  take(POSITIVE, (claim) =>
    isPositive(claim) ? { wishes: { positiveLetters: true }, conditions: [claim] } : null,
  );
  take(CALLED_POSITIVE, (first, more) => ({
    wishes: { positiveLetters: true },
    conditions: [first, ...more].map((name) => relation(name, '>', num(0))),
  }));
  return provisos;
}

function isPositive(claim: Expr): boolean {
  const isAbove = claim.op === 'relation' && (claim.sign === '>' || claim.sign === '\\ge');
  return isAbove && claim.args[0].op === 'letter' && is(claim.args[1], 0);
}

/** Declines unless the conditions only say what the working takes for granted anyway. */
export function expectNothingNew(conditions: Expr[], { start }: Request): void {
  const positive = conditions.filter(isPositive).flatMap(lettersIn);
  const isGranted = (condition: Expr): boolean =>
    isPositive(condition)
      ? !has(start, 'abs') && lettersIn(start).every((name) => positive.includes(name))
      : excludedIn(tidy(start)).some((each) => alike(each, tidy(condition)));
  if (!conditions.every(isGranted)) decline('a condition that could change the answer');
}
