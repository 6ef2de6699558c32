import { decline } from './declined';
import { bare, equation, replace, type Expr, type Relation } from './math/expr';
import { alike, distinct, tex } from './math/tex';
import { listed, type Text } from './math/text';
import { flattened, tidy } from './math/tidy';
import type { Move, Rule, Scene, Step, Working } from './rule';

/** Working that runs longer or wider than this teaches nothing. */
const MOST_STEPS = 28;
const LONGEST_LINE = 900;
const MOST_ITEMS = 3;

type Setting = Omit<Scene, 'parent' | 'steps'>;

/** Applies the first rule that fits, again and again, until none does or the line is `done`. */
export function follow(
  rules: readonly Rule[],
  start: Expr,
  setting: Setting,
  done?: (line: Expr) => boolean,
): Working {
  const steps: Step[] = [];
  let line = tidy(start);
  while (!steps.at(-1)?.last && !done?.(line)) {
    const next = firstFit(rules, line, { ...setting, steps, parent: undefined });
    if (!next.length) break;
    steps.push(...next);
    line = next.at(-1)?.to ?? line;
    if (steps.length > MOST_STEPS || tex(line).length > LONGEST_LINE) decline('too much working');
  }
  return { steps, end: line };
}

function firstFit(rules: readonly Rule[], line: Expr, scene: Scene): Step[] {
  for (const rule of rules) {
    const steps = stepsBy(rule, line, scene);
    const last = steps.pop();
    if (last) return [...steps, withTidying(last, rule.then ?? [], scene)];
  }
  return [];
}

function withTidying(step: Step, rules: readonly Rule[], scene: Scene): Step {
  const { steps, end } = follow(rules, step.to, scene);
  return steps.length ? { ...step, via: [...(step.via ?? []), step.to], to: end } : step;
}

/** Every node that a rule has moves for, from the outside in. */
function placesFor(rule: Rule, node: Expr, scene: Scene): [Expr, Move[]][] {
  const outcome = rule.apply(node, scene);
  if (outcome === 'leave') return [];
  if (outcome) return [[node, [outcome].flat()]];
  // The cases of a line are taken one at a time, by rules of their own.
  if (!node.args.length || node.op === 'or' || node.op === 'and') return [];
  const within = { ...scene, parent: node };
  return node.args.flatMap((arg) => placesFor(rule, arg, within));
}

const wordingOf = (moves: Move[]): string => moves.map(({ say }) => say('fractions')).join();

/** A rule acts at once in every place where it has the same thing to say. */
function stepsBy(rule: Rule, line: Expr, scene: Scene): Step[] {
  const found = placesFor(rule, line, scene);
  const lead = found[0]?.[1] ?? [];
  const places = new Map(found.filter(([, moves]) => wordingOf(moves) === wordingOf(lead)));
  return lead.map((move, index) => {
    const written = (pick: (move: Move) => Expr): Expr =>
      replace(line, (node) => {
        const own = places.get(node)?.[index];
        return own && inPlaceOf(node, pick(own));
      });
    const items = [...places].map(([node, [own]]) => equation(bare(node), tidy(own?.to ?? node)));
    return {
      gist: rule.gist,
      hint: rule.hint,
      ...move,
      rule,
      say:
        rule.itemised && !places.has(line) && !move.via?.length
          ? itemised(move.say, items)
          : move.say,
      via: move.via?.map((_, at) => flattened(written((own) => own.via?.[at] ?? own.to))),
      to: tidy(written((own) => own.to)),
      conditions: [...places.values()].flatMap((moves) => moves[index]?.conditions ?? []),
    };
  });
}

/** A sum keeps its brackets until a step removes them. */
function inPlaceOf(node: Expr, result: Expr): Expr {
  return { ...result, bracketed: node.bracketed && result.op === 'add' };
}

function itemised(sentence: Text, calculations: Relation[]): Text {
  const items = distinct(calculations.filter(({ args }) => !alike(...args)));
  if (!items.length || items.length > MOST_ITEMS) return sentence;
  return (notation) =>
    sentence(notation).replace(/\.(?= |$)/, () => `: ${listed(items)(notation)}.`);
}
