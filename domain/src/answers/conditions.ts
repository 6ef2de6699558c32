import { isWithinLimits, splitOutside } from './brackets';
import { attempt, type Numbers, type Point } from './evaluate';
import { lettersOf, parseMath, withoutStyling, type Expr } from './parse';
import { isReal, sameValue } from './values';

export interface Relation {
  left: Expr;
  sign: '=' | '≠' | '<' | '≤' | '>' | '≥';
  right: Expr;
}

/**
 * Alternatives, each a list of relations that hold together. So `[]` has no solution, and every
 * number solves `[[]]`.
 */
export type Condition = Relation[][];

const SIGN = /=|<|>|\\(?:[lg]eq?(?:slant)?|neq?|[lg]t)(?![a-z])/g;
const SIGNS: Record<string, Relation['sign']> = {
  '<': '<',
  '>': '>',
  '\\lt': '<',
  '\\gt': '>',
  '\\le': '≤',
  '\\ge': '≥',
  '\\ne': '≠',
};
const OR = /,?\s*(?:\\text\{\s*,?\s*(?:or|ou|oder|o|或)\s*\}|\\(?:lor|vee)(?![a-z]))/g;
const AND = /,?\s*\\text\{\s*,?\s*(?:and|et|und|y|for|if|where|with|,)\s*\}|[,;]|\\\\|\\land/g;
const LAYOUT =
  /\\\{\s*(?=\\begin)|\\(?:begin\{array\}\{\w+\}|(?:begin|end)\{(?:cases|array|align|gather)\w*\*?\}|q?quad)|&/g;
const NO_SOLUTION =
  /^(?:there (?:is|are) )?no (?:real )?(?:solution|root)s?$|^(?:none|emptyset|varnothing)$/;
const EVERY_NUMBER = /^(?:all|every|any) (?:reals?|(?:real )?numbers?)$|^(?:\w in )?mathbb r$/;
const MAX_RELATIONS = 24;

/** Reads "no solution" and "all real numbers", in words or in TeX. */
export function conditionInWords(text: string): Condition | null {
  const words = text
    .toLowerCase()
    .replace(/(?:\\text|[\\{}.\s])+/g, ' ')
    .trim();
  if (NO_SOLUTION.test(words)) return [];
  return EVERY_NUMBER.test(words) ? [[]] : null;
}

/** The alternatives that a line lists with "or" or `±`, each split at its commas and "and"s. */
export function listedParts(tex: string): string[][] {
  const line = withoutStyling(tex)
    .replace(LAYOUT, ' ')
    .replace(/\.\s*$/, '');
  return splitOutside(line, OR)
    .parts.flatMap(withEachSign)
    .map((alternative) => splitOutside(alternative, AND).parts.filter(Boolean));
}

function withEachSign(tex: string): string[] {
  const signed = (pm: string, mp: string): string =>
    tex.replace(/\\pm(?![a-z])/g, pm).replace(/\\mp(?![a-z])/g, mp);
  return [...new Set([signed('+', '-'), signed('-', '+')])];
}

/** Reads an equation, an inequality, a system or a list of solutions. */
export function parseCondition(tex: string): Condition | null {
  if (!isWithinLimits(tex)) return null;
  const inWords = conditionInWords(tex);
  if (inWords) return inWords;
  const condition: Condition = [];
  let last: Relation | undefined;
  for (const parts of listedParts(tex)) {
    const chains: Relation[][] = [];
    for (const part of parts) {
      const chain = parseChain(part, last);
      if (!chain) return null;
      chains.push(chain);
      last = chain[0];
    }
    if (chains.length === 0) return null;
    condition.push(...(listsRoots(chains) ? chains : [chains.flat()]));
  }
  return condition.flat().length <= MAX_RELATIONS ? condition : null;
}

function parseChain(tex: string, last: Relation | undefined): Relation[] | null {
  const { parts, separators } = splitOutside(tex, SIGN);
  const [names, values] = parts.map(parseTuple);
  if (separators.join() === '=' && names && names.length === values?.length) {
    return values.map((right, index) => ({ left: names[index] ?? right, sign: '=', right }));
  }
  const [first, ...others] = parts.map(parseMath);
  if (first === null || first === undefined) return null;
  // The second value of `x = 1, 2`.
  if (others.length === 0) return last?.sign === '=' ? [{ ...last, right: first }] : null;
  const chain: Relation[] = [];
  for (const [index, right] of others.entries()) {
    if (right === null) return null;
    const sign = SIGNS[separators[index]?.slice(0, 3) ?? ''] ?? '=';
    chain.push({ left: chain[index - 1]?.right ?? first, sign, right });
  }
  return chain;
}

/** The members of `(1, 2)`. */
export function parseTuple(tex: string): Expr[] | null {
  const inside = /^\((.*)\)$/.exec(tex)?.[1] ?? '';
  const { parts } = splitOutside(inside, /[,;]/g);
  const members = parts.length > 1 ? parts.map(parseMath) : [null];
  return members.every((member) => member !== null) ? members : null;
}

/** `x = 1, x = 2` offers two roots, where `x = 1, y = 2` is one solution. */
function listsRoots(chains: Relation[][]): boolean {
  return chains.flat().every(({ sign }) => sign === '=') && lettersIn(chains).length === 1;
}

export function lettersIn(...conditions: Condition[]): string[] {
  return lettersOf(...conditions.flat(2).map(gapOf));
}

/** Left side minus right side: zero where the two are equal. */
export function gapOf({ left, right }: Relation): Expr {
  return ['Subtract', left, right];
}

/** False also where a side is undefined. Null where it can't be told. */
export function holds(condition: Condition, point: Point, among: Numbers): boolean | null {
  const alternatives = condition.map((relations) => {
    const results = relations.map((relation) => relationHolds(relation, point, among));
    return !results.includes(false) && (results.includes(null) ? null : true);
  });
  return alternatives.includes(true) || (alternatives.includes(null) ? null : false);
}

function relationHolds(relation: Relation, point: Point, among: Numbers): boolean | null {
  const { sign } = relation;
  const left = attempt(relation.left, point, among);
  const right = attempt(relation.right, point, among);
  if (!left || !right) return false;
  const same = sameValue(left, right);
  if (same === null) return null;
  if (same) return '=≤≥'.includes(sign);
  if (sign === '=' || sign === '≠') return sign === '≠';
  return isReal(left) && isReal(right) && left.re < right.re === '<≤'.includes(sign);
}
