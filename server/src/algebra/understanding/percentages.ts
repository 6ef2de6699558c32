import { add, div, has, isNumber, minus, mul, type Expr } from '../math/expr';
import { say } from '../math/text';
import type { Wishes } from '../task';
import { isPercent } from './expressions';
import { withOperands, wording, type Request, type Wording } from './wording';

type Reading = Omit<Request, 'goal'> | null;

function because(reason: string): Request['setUp'] {
  return {
    say: say`${reason}`,
    gist: 'write the words as a calculation',
    hint: 'Turn the words into a calculation first. What is the whole here, and what part of it is meant?',
  };
}

function ofTwoNumbers(
  source: string,
  read: (a: Expr, b: Expr, wishes: Wishes) => Reading,
): Wording {
  return wording(`(?:solve (?:problem )?)?${withOperands(source)}`, ({ one, wishes }) => {
    const found = read(one('a'), one('b'), wishes);
    return found && { goal: 'simplify', ...found, wishes: { ...wishes, ...found.wishes } };
  });
}

function share(a: Expr, b: Expr): Reading {
  const isShare = isPercent(a) || (a.op === 'frac' && a.args.every(isNumber));
  if (!isShare || has(b, 'add', 'letter')) return null;
  return {
    start: mul(a, b),
    reading: say`Find ${a} of ${b}`,
    setUp: because('"Of" means multiply.'),
  };
}

function whatPercent(a: Expr, b: Expr): Reading {
  if (!isNumber(a) || !isNumber(b)) return null;
  return {
    start: div(a, b),
    reading: say`Write ${a} out of ${b}`,
    setUp: because('The share is the part divided by the whole.'),
    wishes: { form: 'percent' },
  };
}

function ofWhat(a: Expr, b: Expr): Reading {
  if (!isNumber(a) || !isPercent(b)) return null;
  return {
    start: div(a, b),
    reading: say`Find the number of which ${a} is ${b}`,
    setUp: because(
      'The part is the percent times the whole, so the whole is the part divided by the percent.',
    ),
  };
}

function changed(verb: string, change: (a: Expr, b: Expr) => Expr): (a: Expr, b: Expr) => Reading {
  return (a, b) =>
    isNumber(a) && isPercent(b)
      ? {
          start: change(a, mul(b, a)),
          reading: say`${verb} ${a} by ${b}`,
          setUp: because(
            `The change is that percent of the starting amount, and it is ${change === add ? 'added on' : 'taken off'}.`,
          ),
        }
      : null;
}

export const PERCENT_WORDINGS = [
  ofTwoNumbers(
    '(?:find (?:value of )?|evaluate |what number is )?a of b (?:is what (?:number )?)?',
    share,
  ),
  ofTwoNumbers('a is what percent of b ', whatPercent),
  ofTwoNumbers('what percent of b is a ', whatPercent),
  ofTwoNumbers('what percent is a (?:out )?of b ', whatPercent),
  ofTwoNumbers('(?:write |find )?a as percent of b ', whatPercent),
  ofTwoNumbers('(?:write |find )?a out of b ', (a, b, { form }) =>
    form === 'percent' ? whatPercent(a, b) : null,
  ),
  ofTwoNumbers('a is b of (?:what|what number|which number) ', ofWhat),
  ofTwoNumbers('b of (?:what|what number|which number) is a ', ofWhat),
  ofTwoNumbers('increase a by b ', changed('Increase', add)),
  ofTwoNumbers('(?:decrease|reduce) a by b ', changed('Decrease', minus)),
];
