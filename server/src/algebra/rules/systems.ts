import { decline } from '../declined';
import {
  and,
  equation,
  has,
  isEquation,
  letter,
  lettersIn,
  mentions,
  substitute,
  verdict,
  type Expr,
  type Relation,
} from '../math/expr';
import { isSolved } from '../math/relations';
import { fromTerms } from '../math/terms';
import { alike, tex } from '../math/tex';
import { formula, listed, say } from '../math/text';
import { tidy } from '../math/tidy';
import type { Move, Rule, Scene } from '../rule';
import { inOneStep, solvedAside } from './cases';
import { CHECK, sidesAt } from './checking';
import { arranged, byElimination, bySubstitution, linearTermsOf, type Part } from './systemMethods';

interface Outcome {
  parts: Part[];
  values: Map<string, Expr>;
  /** Where there is no single solution: the equations that say something, or null if they clash. */
  open?: Relation[] | null;
}

function finish(
  start: Expr,
  unknown: string,
  opening: Move['say'],
  scene: Scene,
): { parts: Part[]; end: Expr } {
  const working = solvedAside(start, unknown, scene);
  const step = inOneStep(opening, working);
  const via = [tidy(start), ...(step.via ?? [])].filter(({ op }) => op !== 'verdict');
  return {
    parts: working.steps.length ? [{ ...step, via, gist: say`find ${letter(unknown)}` }] : [],
    end: working.end,
  };
}

function solveAll(equations: Relation[], reduce: typeof byElimination, scene: Scene): Outcome {
  const values = new Map<string, Expr>();
  const isVoid = (each: Relation): boolean => !has(fromTerms(linearTermsOf(each, scene)), 'letter');
  const empty = equations.find(isVoid);
  if (empty) {
    const claim = arranged(linearTermsOf(empty, scene));
    const clashes = !alike(...claim.args);
    const part = {
      say: say`Every unknown drops out, which leaves ${claim}. That is ${clashes ? 'false, so the equations contradict each other' : 'always true, so one equation only repeats what is already known'}.`,
      gist: 'see what is left',
    };
    if (clashes) return { parts: [part], values, open: null };
    const others = equations.filter((each) => each !== empty);
    const further = others.some(isVoid)
      ? solveAll(others, reduce, scene)
      : { parts: [], open: others };
    return { parts: [part, ...further.parts], values, open: further.open };
  }
  const [only, second] = equations;
  if (only && !second) {
    const [unknown, another] = lettersIn(fromTerms(linearTermsOf(only, scene)));
    if (!unknown || another) return decline('more unknowns than equations');
    const { parts, end } = finish(only, unknown, say`Solve for ${letter(unknown)}`, scene);
    return {
      parts: parts.map((part) => ({ ...part, via: part.via?.slice(1) })),
      values: values.set(unknown, end.args[1] ?? end),
    };
  }
  const { parts, unknown, source, rest } = reduce(equations, scene);
  const inner = solveAll(rest, reduce, scene);
  if (inner.open !== undefined)
    return {
      parts: [...parts, ...inner.parts],
      values,
      open: inner.open && [source, ...inner.open],
    };
  const known = [...inner.values]
    .filter(([name]) => mentions(source, name))
    .map(([name, value]) => equation(letter(name), value));
  const opening = known.length
    ? say`Put ${listed(known)} into ${source}, and find ${letter(unknown)}`
    : say`Solve ${source}`;
  const back = finish(substitute(source, inner.values), unknown, opening, scene);
  return {
    parts: [...parts, ...inner.parts, ...back.parts],
    values: inner.values.set(unknown, back.end.args[1] ?? back.end),
  };
}

export const solveSystem: Rule = {
  gist: 'solve the system',
  apply(line, scene) {
    const { task, steps } = scene;
    if (steps.length || line.op !== 'and') return 'leave';
    const equations = line.args.filter(isEquation);
    const isReady = equations.some((each) =>
      task.unknowns.some((unknown) => isSolved(each, unknown)),
    );
    const method =
      task.wishes.method === 'substitution' || (isReady && !task.wishes.method)
        ? 'substitution'
        : 'elimination';
    const hint =
      method === 'substitution'
        ? 'Get a letter by itself in an equation. What it equals can then take its place in the rest of the system.'
        : 'Look for a way to add or subtract the equations so that a letter cancels. You may have to multiply them first.';
    const { parts, values, open } = solveAll(
      equations,
      method === 'substitution' ? bySubstitution : byElimination,
      scene,
    );
    const moves = parts.map((part): Move => ({ ...part, to: line, quiet: true, method, hint }));
    if (open === null)
      return [
        ...moves,
        {
          say: say`No values can satisfy all of the equations at once.`,
          gist: 'see what is left',
          to: verdict('no solution'),
        },
      ];
    if (open) {
      const answer = '\\text{infinitely many solutions}';
      return [
        ...moves,
        {
          say: say`So there are infinitely many solutions: all the values that satisfy what remains.`,
          gist: 'see what is left',
          to: and(...open),
          answer,
        },
      ];
    }
    const solution = task.unknowns.map((name) =>
      equation(letter(name), values.get(name) ?? decline('an unknown left open')),
    );
    const check: Move = {
      say: say`Check by putting ${listed(solution)} into the original equations. Each one holds.`,
      gist: CHECK,
      aside: equations.flatMap((each) => sidesAt(each, values, scene)),
      to: and(...solution),
      quiet: true,
    };
    if (!moves.length) return 'leave';
    if (task.wishes.form !== 'ordered pair') return [...moves, check];
    const answer = `\\left(${solution.map(({ args }) => tex(args[1], task.notation)).join(', ')}\\right)`;
    const order = say`List the values in the order ${formula`(${task.unknowns.join(', ')})`}: ${formula`${answer}`}.`;
    return [...moves, check, { ...check, say: order, aside: [], answer }];
  },
};
