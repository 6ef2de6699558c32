import { concise } from './concise';
import { casesOf, has, isEquation, letter, num, relation, type Expr } from './math/expr';
import { alike, distinct, tex, type Notation } from './math/tex';
import { displayed, listed, say } from './math/text';
import type { Step, Working } from './rule';
import type { Task } from './task';

/** Markdown with `\(..\)` and `\[..\]` math, but for `finalAnswer`. */
export interface WorkedSolution {
  /** The reading that was taken of the question. */
  readAs: string;
  hint: string;
  steps: string[];
  concise: string;
  /** The exact result alone, in plain TeX: `x=-2, x=10` or `\text{no solution}`. */
  finalAnswer: string;
}

/** About what fits across a phone, in digits. A sign with its spaces is as wide as two. */
const LINE_WIDTH = 26;

export function writeUp(task: Task, working: Working): WorkedSolution {
  const { steps, end } = working;
  const { notation } = task;
  const restated = steps.findLast(({ answer }) => answer)?.answer;
  const needed = steps.flatMap((step) => step.conditions ?? []);
  const assumed = task.positive.map(letter).map((x) => {
    const divides = has(end, 'frac') || needed.some(({ args }) => alike(args[0] ?? end, x));
    return relation(x, divides ? '>' : '\\ge', num(0));
  });
  const implied = assumed.map(({ args }) => relation(args[0], '\\ne', args[1]));
  const conditions = distinct([...implied, ...needed]).slice(implied.length);

  const told = steps.map((step, at) => {
    const isFirstToNeed = (condition: Expr): boolean =>
      steps.find((each) => each.conditions?.some((own) => alike(own, condition))) === step;
    const needs = conditions.filter(isFirstToNeed);
    const opening =
      !at && assumed.length ? say`As is usual with roots, assume ${listed(assumed)}. ` : '';
    const sentence = say`${opening}${step.say}${needs.length ? say` This needs ${listed(needs)}.` : ''}`;
    const displays = displaysOf(step, steps[at - 1], task);
    // The working ends on its answer, and not on the sums of a check.
    const closing =
      at === steps.length - 1 &&
      step.quiet &&
      step.aside?.length &&
      !step.answer &&
      end.op !== 'verdict';
    const answer = end.op === 'and' ? listed(end.args) : listed(casesOf(end), ' or ');
    return [
      sentence(notation),
      ...displays.map(displayed),
      ...(closing ? [say`So ${answer}.`(notation)] : []),
    ].join('\n');
  });
  return {
    readAs: task.reading(notation),
    hint: say`${steps.find(({ hint }) => hint)?.hint ?? ''}`(notation),
    steps: told,
    concise: concise(task, working, [...assumed, ...conditions], restated),
    finalAnswer: restated?.replaceAll(' \\approx ', '=') ?? answerTex(end, notation),
  };
}

function answerTex(end: Expr, notation: Notation): string {
  const isList = (end.op === 'or' || end.op === 'and') && end.args.every(isEquation);
  return (isList ? end.args : [end]).map((each) => tex(each, notation)).join(', ');
}

function displaysOf(
  { via = [], aside = [], to, quiet }: Step,
  previous: Step | undefined,
  { start, notation }: Task,
): string[] {
  const written = (lines: Expr[]): string[] => [
    ...new Set(lines.map((line) => tex(line, notation))),
  ];
  const lines = quiet ? via : [...via, to];
  const isCalculation = !quiet && !has(to, 'relation', 'between', 'verdict');
  if (!isCalculation) return written([...aside, ...lines]);
  const before = previous?.to ?? start;
  const chain = chained(written([before, ...lines]));
  // The line before is repeated only where it shares a line, or does not stand just above.
  const standsAbove = previous && !previous.quiet && !aside.length && chain.length > 1;
  return [
    ...written(aside),
    ...chain.slice(standsAbove && chain[0] === tex(before, notation) ? 1 : 0),
  ];
}

/** Equal expressions, joined by equals signs into lines that fit. */
function chained([first = '', ...rest]: string[]): string[] {
  const width = (line: string): number =>
    line.replace(/\\(left|right|frac)|[{}^\s]/g, '').replace(/\\[a-z]+|[-+=]/g, '..').length;
  const lines = [first];
  for (const next of rest) {
    if (width(`${lines.at(-1)}=${next}`) > LINE_WIDTH) lines.push('');
    lines[lines.length - 1] += `=${next}`;
  }
  return lines;
}
