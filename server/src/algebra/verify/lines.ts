import { holds, listedParts, parseCondition } from '@sqo/domain/answers/conditions';
import { evaluate } from '@sqo/domain/answers/evaluate';
import { parseMath, type Expr } from '@sqo/domain/answers/parse';
import { sameExpression } from '@sqo/domain/answers/sampling';
import { isReal, type Value } from '@sqo/domain/answers/values';
import { compareConditions, type Change, type Search } from './solutions';

/** TeX for each letter. */
type Substitution = Readonly<Record<string, string>>;

interface Assumptions extends Omit<Search, 'given'> {
  given?: Substitution;
}

/**
 * Compares two lines of TeX. Expressions are the same when equal wherever both are defined;
 * equations, inequalities and systems when they have the same solutions.
 */
export function compareLines(before: string, after: string, assume: Assumptions = {}): Change {
  const given = valuesOf(assume.given ?? {});
  if (!given) return 'unknown';
  const search = { ...assume, given };
  const [a, b] = [parseExpression(before), parseExpression(after)];
  if (a !== null && b !== null) {
    const same = sameExpression(a, b, search);
    if (same === null) return 'unknown';
    return same ? 'same' : 'different';
  }
  const [was, is] = [parseCondition(before), parseCondition(after)];
  return was && is ? compareConditions(was, is, search) : 'unknown';
}

/** False also where the line is undefined for these values. Null where it can't be read. */
export function satisfies(line: string, values: Substitution): boolean | null {
  const condition = parseCondition(line);
  const point = valuesOf(values);
  if (!condition || !point) return null;
  return holds(condition, point, Object.values(point).every(isReal) ? 'real' : 'complex');
}

/** An expression may be followed by its conditions, as in `x + 1, x \ne 1`. */
function parseExpression(line: string): Expr | null {
  const [[first, ...conditions] = [], ...alternatives] = listedParts(line);
  const isAlone = alternatives.length === 0 && conditions.every(parseCondition);
  return first && isAlone ? parseMath(first) : null;
}

function valuesOf(substitution: Substitution): Record<string, Value> | null {
  const point: Record<string, Value> = {};
  for (const [letter, tex] of Object.entries(substitution)) {
    const expr = parseMath(tex);
    const found = expr === null ? null : evaluate(expr);
    if (!found) return null;
    point[letter] = found;
  }
  return point;
}
