import {
  casesOf,
  contains,
  has,
  isEquation,
  isImaginary,
  letter,
  num,
  relation,
  type Expr,
} from './math/expr';
import { alike, distinct, tex } from './math/tex';
import { formula, inTurn, listed, say, type Text } from './math/text';
import type { Step, Working } from './rule';
import { CHECK } from './rules/checking';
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

const MOST_GISTS = 5;
/** About what fits across a phone, in characters. */
const LINE_WIDTH = 26;

export function writeUp(task: Task, working: Working): WorkedSolution {
  const { steps, end } = working;
  const restated = steps.findLast(({ answer }) => answer)?.answer;
  const assumed = task.positive.map((name) =>
    relation(
      letter(name),
      has(task.start, 'frac', 'div') || has(end, 'frac') ? '>' : '\\ge',
      num(0),
    ),
  );
  const opening = assumed.length ? say`As is usual with roots, assume ${listed(assumed)}. ` : '';
  return {
    readAs: task.reading(task.notation),
    hint: say`${steps.find(({ hint }) => hint)?.hint ?? ''}`(task.notation),
    steps: steps.map((step, at) =>
      say`${at ? '' : opening}${stepText(step, steps[at - 1]?.to ?? task.start)}`(task.notation),
    ),
    concise: concise(task, working, assumed, restated)(task.notation),
    finalAnswer: restated?.replaceAll(' \\approx ', '=') ?? answerTex(end, task),
  };
}

function answerTex(end: Expr, { notation }: Task): string {
  const isList = (end.op === 'or' || end.op === 'and') && end.args.every(isEquation);
  return (isList ? end.args : [end]).map((each) => tex(each, notation)).join(', ');
}

function stepText(
  { say: sentence, via = [], aside = [], to, quiet, conditions = [] }: Step,
  before: Expr,
): Text {
  return (notation) => {
    const lines = [...new Set([...via, ...(quiet ? [] : [to])].map((line) => tex(line, notation)))];
    const fresh = lines.filter(
      (line, at) => at === lines.length - 1 || line !== tex(before, notation),
    );
    const isExpression = !has(to, 'relation', 'between', 'verdict');
    const displays = [
      ...aside.map((each) => tex(each, notation)),
      ...(isExpression ? chained(fresh) : fresh),
    ];
    const needs = conditions.length ? say` This needs ${listed(distinct(conditions))}.` : '';
    return [say`${sentence}${needs}`(notation), ...displays.map((line) => `\\[${line}\\]`)].join(
      '\n',
    );
  };
}

/** Equal expressions, joined by equals signs and broken into lines that fit. */
function chained(expressions: string[]): string[] {
  const width = (line: string): number =>
    line.replace(/\\(left|right|frac)|[{}^\s]/g, '').replace(/\\[a-z]+/g, '.').length;
  return expressions.reduce<string[]>((lines, next) => {
    const last = lines.at(-1);
    if (last === undefined) return [next];
    return width(last + next) <= LINE_WIDTH
      ? lines.with(-1, `${last}=${next}`)
      : [...lines, `=${next}`];
  }, []);
}

function concise(task: Task, { steps, end }: Working, assumed: Expr[], restated?: string): Text {
  return (notation) => {
    const told = steps.filter(({ gist, hint, effect }) => (gist === CHECK ? effect : hint));
    const gists = [
      ...new Set(
        told.map(({ gist }) =>
          gist === CHECK ? 'reject what fails the check' : say`${gist}`(notation),
        ),
      ),
    ];
    const kept =
      gists.length > MOST_GISTS
        ? [
            ...gists.slice(0, MOST_GISTS - 1),
            task.unknowns.length ? 'solve what is left' : 'simplify',
          ]
        : gists;
    const method = inTurn(kept)(notation).replace(/^./, (first) => first.toUpperCase());
    const conditions = distinct([
      ...assumed,
      ...steps.flatMap((step) => step.conditions ?? []),
    ]).filter(
      (each) =>
        assumed.includes(each) ||
        !assumed.some(({ args }) => alike(args[0] ?? each, each.args[0] ?? each)),
    );
    const proviso = conditions.length ? say`, where ${listed(conditions)}` : '';
    return `${method}.\n\n${say`${result(task, end, restated)}${proviso}.`(notation)}`;
  };
}

function result(task: Task, end: Expr, restated?: string): Text {
  if (restated) return say`Answer: ${formula`${restated}`}`;
  const isRealOnly = task.wishes.numbers === 'real';
  if (end.op === 'verdict') {
    const none = `There is no ${isRealOnly ? 'real ' : ''}solution`;
    return say`${{ 'no solution': none, 'all real numbers': 'Every real number is a solution', undefined: 'The result is undefined' }[end.name]}`;
  }
  if (end.op === 'and') return say`Answer: ${listed(end.args)}`;
  const cases = casesOf(end);
  const isComplex = task.goal === 'solve' && cases.every((each) => contains(each, isImaginary));
  const opening = isComplex
    ? 'There is no real solution. The complex solutions are'
    : isRealOnly
      ? 'Among the real numbers:'
      : 'Answer:';
  return say`${opening} ${listed(cases, ' or ')}`;
}
