import {
  casesOf,
  equation,
  every,
  has,
  letter,
  mapArgs,
  mentions,
  num,
  or,
  relation,
  substitute,
  verdict,
  type Expr,
  type Sign,
} from '../math/expr';
import { sizeOf } from '../math/numeric';
import { isBelow, isLinearIn, isSolved, isStrict, reversed } from '../math/relations';
import { alike, tex, type Notation } from '../math/tex';
import { formula, listed, say, type Text } from '../math/text';
import type { Move, Rule } from '../rule';
import { isolate } from './balance';
import { CHECK } from './checking';

interface End {
  at: Expr;
  size: number;
  open: boolean;
}

/** A stretch of the number line. It runs on for ever where an end is missing. */
interface Interval {
  from?: End;
  to?: End;
}

function endAt(at: Expr, sign: Sign): End | undefined {
  const size = sizeOf(at);
  return size === null ? undefined : { at, size, open: isStrict(sign) };
}

function intervalOf(solved: Expr): Interval | null {
  if (solved.op === 'between') {
    const [from, to] = [
      endAt(solved.args[0], solved.signs[0]),
      endAt(solved.args[2], solved.signs[1]),
    ];
    return from && to && solved.signs.every(isBelow) ? { from, to } : null;
  }
  const end = solved.op === 'relation' && solved.sign !== '=' && endAt(solved.args[1], solved.sign);
  if (!end) return null;
  return isBelow(solved.sign) ? { to: end } : { from: end };
}

function lineOf({ from, to }: Interval, x: Expr): Expr {
  const below = ({ open }: End): Sign => (open ? '<' : '\\le');
  if (from && to) {
    if (from.size < to.size)
      return { op: 'between', signs: [below(from), below(to)], args: [from.at, x, to.at] };
    return from.size === to.size && !from.open && !to.open
      ? equation(x, from.at)
      : verdict('no solution');
  }
  if (from) return relation(x, reversed(below(from)), from.at);
  return to ? relation(x, below(to), to.at) : verdict('all real numbers');
}

export const solveDoubleInequality: Rule = {
  gist: 'read it from the smaller end',
  apply(line, scene) {
    const [unknown] = scene.task.unknowns;
    if (line.op !== 'between' || !unknown || !isLinearIn(line, unknown)) return 'leave';
    const [low, middle, high] = line.args;
    if (mentions(low, unknown) || mentions(high, unknown)) {
      return {
        say: say`The unknown is not only in the middle, so split this into two inequalities that must both hold.`,
        gist: 'split it in two',
        hint: 'A double inequality is a pair of inequalities that must both hold. Solve them separately.',
        to: {
          op: 'and',
          args: [relation(low, line.signs[0], middle), relation(middle, line.signs[1], high)],
        },
      };
    }
    const next = isolate(line, letter(unknown), unknown, scene);
    if (next || line.signs.some(isBelow)) return next ?? 'leave';
    return {
      say: say`Write it from the smaller number to the larger.`,
      to: {
        op: 'between',
        signs: [reversed(line.signs[1]), reversed(line.signs[0])],
        args: [high, middle, low],
      },
    };
  },
};

export const joinInequalities: Rule = {
  gist: 'compare them on a number line',
  hint: 'Sketch both parts on the same number line.',
  apply(line, { task }) {
    const [unknown] = task.unknowns;
    const isPair = (line.op === 'and' || line.op === 'or') && line.args.length === 2;
    const [a, b] =
      (isPair && unknown && isSolved(line, unknown) && every(line.args.map(intervalOf))) || [];
    if (!a || !b || !unknown) return 'leave';
    const both = line.op === 'and';
    const pick = (ends: (End | undefined)[], inward: number): End | undefined =>
      ends
        .filter((end) => !!end)
        .sort((p, q) => inward * (p.size - q.size) || Number(p.open) - Number(q.open))
        .at(both ? -1 : 0);
    const [from, to] = [pick([a.from, b.from], 1), pick([a.to, b.to], -1)];
    if (both)
      return {
        say: say`Both must hold, so keep only the numbers that the two have in common.`,
        to: lineOf({ from, to }, letter(unknown)),
      };
    const leavesGap =
      from && to && (to.size < from.size || (to.size === from.size && to.open && from.open));
    const joined = leavesGap
      ? or(lineOf({ to }, letter(unknown)), lineOf({ from }, letter(unknown)))
      : lineOf(from && to ? {} : { from, to }, letter(unknown));
    return alike(joined, line)
      ? 'leave'
      : {
          say: say`Either may hold, so take every number that at least one of them covers.`,
          to: joined,
        };
  },
};

function intervalTex({ from, to }: Interval, notation: Notation): string {
  const left = from ? `${from.open ? '(' : '['}${tex(from.at, notation)}` : '(-\\infty';
  const right = to ? `${tex(to.at, notation)}\\right${to.open ? ')' : ']'}` : '\\infty\\right)';
  return `\\left${left}, ${right}`;
}

function drawing({ from, to }: Interval): Text {
  const dots = [from, to].flatMap((end) =>
    end ? say`${end.open ? 'an open' : 'a filled'} dot at ${end.at}` : [],
  );
  return say`${listed(dots)} with shading ${from && to ? 'between them' : from ? 'to its right' : 'to its left'}`;
}

/** A whole number well inside the interval, if there is one. */
function wholeNumberIn({ from, to }: Interval): number | undefined {
  const [low, high] = [from?.size ?? -Infinity, to?.size ?? Infinity];
  return [0, Math.floor(low) + 1, Math.ceil(high) - 1].find((each) => low < each && each < high);
}

export const describeSolutions: Rule = {
  gist: CHECK,
  apply(line, { task, steps, settle }) {
    const [unknown] = task.unknowns;
    const intervals = unknown && isSolved(line, unknown) && every(casesOf(line).map(intervalOf));
    if (!intervals || !steps.length) return 'leave';
    if (intervals.some(({ from, to }) => from && to && from.size >= to.size)) {
      return {
        say: say`The lower bound is not below the upper one, so there is no stretch of numbers between them.`,
        to: or(...intervals.map((each) => lineOf(each, letter(unknown)))),
      };
    }
    const written = intervals.map((each) => intervalTex(each, task.notation)).join(' \\cup ');
    const description: Move = {
      say: say`In interval notation this is ${formula`${written}`}. On a number line it is ${listed(intervals.map(drawing), ', and ')}.`,
      to: line,
      quiet: true,
      answer: task.wishes.form === 'interval' ? written : undefined,
      last: true,
    };
    const sample = intervals.map(wholeNumberIn).find((each) => each !== undefined);
    if (sample === undefined || has(task.start, 'or', 'and')) return description;
    const filled = substitute(task.start, new Map([...task.given, [unknown, num(sample)]]));
    const check: Move = {
      say: say`Check with one of the solutions. For ${equation(letter(unknown), num(sample))} the original inequality says ${filled}, that is ${mapArgs(filled, settle)}, which is true.`,
      to: line,
      quiet: true,
    };
    return [check, description];
  },
};
