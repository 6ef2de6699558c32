import { decline } from '../declined';
import {
  add,
  addendsOf,
  bare,
  frac,
  has,
  is,
  mapArgs,
  mul,
  num,
  over,
  type Expr,
  type Relation,
} from '../math/expr';
import { factorize, nonZero } from '../math/factors';
import { sizeOf } from '../math/numeric';
import { hasBar } from '../math/ratios';
import { reversed, swapped, unknownPartOf } from '../math/relations';
import {
  collected,
  divided,
  fromTerm,
  fromTerms,
  isOne,
  likeGroups,
  negated,
  ordered,
  scaled,
  termOf,
  termsOf,
  unsigned,
  type Term,
} from '../math/terms';
import { alike } from '../math/tex';
import { capitalised, listed, say, type Text } from '../math/text';
import type { Move, Rule, Scene } from '../rule';

/** Offers a rule each equation or inequality, with the letter that is being solved for. */
export function onRelations(
  apply: (line: Relation, unknown: string, scene: Scene) => Move | Move[] | null,
): Rule['apply'] {
  return (node, scene) => {
    const [unknown] = scene.task.unknowns;
    return (node.op === 'relation' && unknown && apply(node, unknown, scene)) || 'leave';
  };
}

export const onEquations: typeof onRelations = (apply) =>
  onRelations((line, ...rest) => (line.sign === '=' ? apply(line, ...rest) : null));

export const sidesOf = (line: Expr): string =>
  line.op === 'between' ? 'all three parts' : 'both sides';

/** A sum reads better with a positive term in front: `7 - 3x`. */
function positiveFirst(terms: Term[]): Term[] {
  const lead = terms.find(({ coefficient }) => coefficient.gt(0));
  return lead ? [lead, ...terms.filter((each) => each !== lead)] : terms;
}

/** A side with terms added to it. Those that nothing changes stay as they were written. */
function withTerms(side: Expr, added: Term[]): Expr {
  const own = termsOf(side);
  const terms = likeGroups([...own, ...added]).flatMap(collected);
  const written = (each: Term): Expr => addendsOf(side)[own.indexOf(each)] ?? fromTerm(each);
  return add(
    ...(has(fromTerms(terms), 'letter', 'log') ? positiveFirst(terms) : ordered(terms)).map(
      written,
    ),
  );
}

/** Takes the same terms away from every side. */
export function takeAway(line: Expr, terms: Term[], why: Text): Move {
  const opposites = negated(terms);
  const [added, taken] = [opposites, terms].map((all) => {
    const positive = all.filter(({ coefficient }) => coefficient.gt(0));
    return positive.length ? fromTerms(positive) : null;
  });
  const gist = listed([
    ...(added ? [say`add ${added}`] : []),
    ...(taken ? [say`subtract ${taken}`] : []),
  ]);
  const preposition = added && taken ? 'on' : added ? 'to' : 'from';
  return {
    say: say`${capitalised(gist)} ${preposition} ${sidesOf(line)}, ${why}.`,
    gist,
    via: [mapArgs(line, (side) => add(...addendsOf(side), ...opposites.map(fromTerm)))],
    to: mapArgs(line, (side) => withTerms(side, opposites)),
  };
}

function withSignsReversed(line: Expr): Expr {
  if (line.op === 'relation') return { ...line, sign: reversed(line.sign) };
  return line.op === 'between'
    ? { ...line, signs: [reversed(line.signs[0]), reversed(line.signs[1])] }
    : line;
}

/** Divides every side by the factor that stands beside `target`. */
function divideOut(
  line: Expr,
  place: number,
  target: Expr,
  factor: Term,
  { task, settle }: Scene,
): Move {
  const by = fromTerm(factor);
  const isInequality = line.op !== 'relation' || line.sign !== '=';
  const turns = isInequality && (sizeOf(by) ?? decline('a divisor of unknown sign')) < 0;
  const shape = turns ? withSignsReversed(line) : line;
  const quotient = (side: Expr): Expr => {
    const top = fromTerms(
      positiveFirst(termsOf(side).map((each) => scaled(each, factor.coefficient.s))),
    );
    return settle(over(top, fromTerm(unsigned(factor))));
  };
  const move = {
    to: mapArgs(shape, (side, at) => (at === place ? target : quotient(side))),
    conditions: nonZero(factorize(by)),
  };
  const turning = turns ? ' That number is negative, so the inequality turns round.' : '';
  if (is(by, -1)) {
    return {
      say: say`Multiply ${sidesOf(line)} by ${by}, which changes every sign.${turning}`,
      gist: say`multiply by ${by}`,
      ...move,
    };
  }
  if (!factor.powers.length && hasBar(by, task.notation)) {
    const reciprocal = num(factor.coefficient.inverse());
    const why = factor.coefficient.n === 1n ? 'to undo the division' : say`the reciprocal of ${by}`;
    return {
      say: say`Multiply ${sidesOf(line)} by ${reciprocal}, ${why}.${turning}`,
      gist: say`multiply by ${reciprocal}`,
      via: [mapArgs(shape, (side) => mul(reciprocal, bare(side)))],
      ...move,
    };
  }
  return {
    say: say`Divide ${sidesOf(line)} by ${by}, to undo the multiplication.${turning}`,
    gist: say`divide by ${by}`,
    via: [mapArgs(shape, (side) => frac(side, by))],
    ...move,
  };
}

/**
 * The next move towards having `target` alone on one side, or null once it is. Every kind of
 * equation starts this way, whether the target is a letter, a root, a power or a logarithm.
 */
export function isolate(line: Expr, target: Expr, unknown: string, scene: Scene): Move | null {
  const isTarget = (each: Term): boolean => alike(unknownPartOf(each, unknown) ?? num(1), target);
  const sides = line.args.map(termsOf);
  const [left = [], right = []] = sides.map((terms) => terms.filter(isTarget));
  if (line.op === 'relation' && left[0] && right[0]) {
    const weight = (each: Term): number =>
      sizeOf(fromTerm(divided(each, termOf(target)))) ?? each.coefficient.valueOf();
    const keepsPositive = line.sign === '=' && weight(right[0]) > weight(left[0]);
    return {
      ...takeAway(
        line,
        keepsPositive ? left : right,
        say`to gather the terms with ${target} on one side`,
      ),
      hint: say`The unknown is on both sides. What could you add or subtract to gather it on a single side?`,
    };
  }
  const place = sides.findIndex((terms) => terms.some(isTarget));
  const terms = sides[place] ?? [];
  const others = terms.filter((each) => !isTarget(each));
  const factors = terms.filter(isTarget).map((each) => divided(each, termOf(target)));
  const [factor] = factors;
  if (!factor) return null;
  if (others.length) {
    const alone =
      factors.length > 1
        ? say`the terms with ${target}`
        : isOne(factor)
          ? target
          : say`the term with ${target}`;
    return {
      ...takeAway(line, others, say`to leave ${alone} alone`),
      hint: say`Aim to get ${target} by itself. What is added to it or taken from it, and how could you undo that on ${sidesOf(line)}?`,
    };
  }
  if (factors.length > 1) {
    if (likeGroups(factors).length === 1) {
      return {
        say: say`Combine like terms.`,
        gist: 'combine like terms',
        to: mapArgs(line, (side) => fromTerms(collected(termsOf(side)))),
      };
    }
    return {
      say: say`Factor out ${target}, so that it appears only once.`,
      gist: say`factor out ${target}`,
      hint: say`${target} is in several terms. Factor it out.`,
      to: mapArgs(line, (side, at) =>
        at === place ? mul(fromTerms(positiveFirst(factors)), target) : side,
      ),
    };
  }
  if (is(fromTerm(factor), 1)) return null;
  return {
    ...divideOut(line, place, target, factor, scene),
    hint: say`Aim to get ${target} by itself. What is it multiplied or divided by, and which operation undoes that?`,
  };
}

/** The same relation, with `target` on the left. */
export function facing(line: Relation, target: Expr): Relation {
  return alike(fromTerms(termsOf(line.args[0])), target) ? line : swapped(line);
}
