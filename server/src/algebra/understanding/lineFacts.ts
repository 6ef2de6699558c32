import type Fraction from 'fraction.js';
import { decline } from '../declined';
import { factorsOf, isEquation, lettersIn, valueOf, type Expr } from '../math/expr';
import { ZERO } from '../math/terms';
import { tex } from '../math/tex';
import { tidy } from '../math/tidy';
import type { Point } from '../task';
import type { Outline } from './outline';
import { clause } from './wording';

const FACT = clause('(?:(slope|[xy] intercept) (?:of |is |at |= |equal to )?)?(<EQPL>|origin) ');
const ALONG_AN_AXIS = clause(
  '(?:(horizontal)|vertical) (?=line )|undefined slope |(?<!find that )slope (?:is |= )?undefined ',
);
const POINT_NAME = clause('<L>(?= (?:(?:is|point|has|coordinate|at) )*<P>)');
const ORIGIN = { x: ZERO, y: ZERO };
const CUSTOMARY: Record<string, string> = { m: 'slope', b: 'y intercept', c: 'y intercept' };

export interface Facts {
  points: Point[];
  /** Null is the slope of a vertical line. */
  slopes: (Fraction | null)[];
  lines: Expr[];
  /** The parts of the line that are given as numbers. */
  given: Set<string>;
  /** The words that are not facts. */
  rest: string;
}

/** What a question tells about a straight line, in whatever order it comes. */
export function factsIn(text: string, outline: Outline): Facts {
  const facts: Facts = { points: [], slopes: [], lines: [], given: new Set(), rest: '' };
  const pointNames = (text.match(POINT_NAME) ?? [])
    .flatMap((mark) => outline.formulas.get(mark) ?? [])
    .flatMap(lettersIn)
    .filter((name) => /^[A-Z]/.test(name));

  /** `L` for the line, `AB` for the line through A and B, or the `m` of "the slope m". */
  const isName = (math: Expr, part: string): boolean =>
    /^(?:l|\\ell)$/i.test(tex(math)) ||
    CUSTOMARY[tex(math)] === part ||
    factorsOf(math).every((each) => pointNames.includes(tex(each)));

  function takeNumber(math: Expr, part: string): boolean {
    const meant = isEquation(math) ? CUSTOMARY[tex(math.args[0])] : part;
    const value = valueOf(tidy(isEquation(math) ? math.args[1] : math));
    if (!meant || !value) return false;
    if (meant === 'slope') facts.slopes.push(value);
    else facts.points.push(meant === 'x intercept' ? { x: value, y: ZERO } : { x: ZERO, y: value });
    facts.given.add(meant);
    return true;
  }

  /** Gives back the words that are left: in "the slope of y = 2x" the slope is still wanted. */
  function take(words: string, part: string | undefined = '', mark: string): string {
    const wanted = part && `${part} `;
    const point = mark === 'origin' ? ORIGIN : outline.points.get(mark);
    if (point) {
      facts.points.push(point);
      if (!part.endsWith('intercept') || `find ${text}`.includes(`find ${words}`)) return wanted;
      const across = part === 'x intercept' ? point.y : point.x;
      return across.equals(0) ? '' : decline('an intercept that is off its axis');
    }
    const math = outline.formulas.get(mark);
    if (!math || isName(math, part)) return wanted;
    if (!isEquation(math) || lettersIn(math).some((name) => name !== 'x' && name !== 'y'))
      return takeNumber(math, part) ? wanted : words;
    facts.lines.push(math);
    return wanted;
  }

  facts.rest = text.replace(FACT, take).replace(ALONG_AN_AXIS, (_, horizontal?: string) => {
    facts.slopes.push(horizontal ? ZERO : null);
    return '';
  });
  return facts;
}
