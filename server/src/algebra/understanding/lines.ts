import type Fraction from 'fraction.js';
import { decline } from '../declined';
import { isEquation, lettersIn, num, valueOf, type Expr } from '../math/expr';
import { ZERO } from '../math/terms';
import { tex } from '../math/tex';
import { listed, say } from '../math/text';
import { tidy } from '../math/tidy';
import { pointText } from '../rules/lines';
import type { LineQuestion, Point, Wishes } from '../task';
import type { Outline } from './outline';
import { clause, phrase, wording, type Request } from './wording';

// The facts about a line come in any order. What is named without being given is what is wanted.

const FACT = clause(
  '(?:(slope|[xy] intercept) (?:of |is |at |= |equal to )?)?(<EQPL>) |(horizontal) |vertical |undefined slope |slope (?:is |= )?undefined ',
);
const PART = clause('slope |[xy] (?:and y )?intercept |intercept |equation ');
/** All else that may be said. "Find" must lead to a part of the line, and never to a point on it. */
const LINKS = phrase(
  '^(?:(?:(?:find|write|rearrange)(?! point| two| pair| coordinate)|of|for|and|that|is|has|having|with|whose|if|to|at|from|line|linear|graph of|through|between|point|two|pair|coordinate|parallel|perpendicular) )*$',
);
const CUSTOMARY: Record<string, string> = { m: 'slope', b: 'y intercept', c: 'y intercept' };
const WANTED: Record<string, LineQuestion['wanted']> = {
  equation: 'equation',
  slope: 'slope',
  'slope,y intercept': 'slope and intercept',
  'intercept,slope': 'slope and intercept',
  'x intercept': 'x-intercept',
  'y intercept': 'y-intercept',
  intercept: 'intercepts',
  'x and y intercept': 'intercepts',
  'x intercept,y intercept': 'intercepts',
};

interface Facts {
  points: Point[];
  slopes: (Fraction | null)[];
  lines: Expr[];
  /** The parts that are given, and what the question calls the line. */
  given: Set<string>;
  names: Set<string>;
  /** The words that are not facts. */
  rest: string;
}

function factsIn(text: string, { formulas, points: known }: Outline): Facts {
  const facts: Facts = {
    points: [],
    slopes: [],
    lines: [],
    given: new Set(),
    names: new Set(),
    rest: '',
  };

  function noteNumber(part: string | undefined, math: Expr): boolean {
    const value = valueOf(tidy(math));
    if (!part || !value) return false;
    if (part === 'slope') facts.slopes.push(value);
    else facts.points.push({ x: ZERO, y: ZERO, [part.charAt(0)]: value });
    facts.given.add(part);
    return true;
  }

  facts.rest = text.replace(FACT, (words, part?: string, mark?: string, horizontal?: string) => {
    const [point, math] = [known.get(mark ?? ''), formulas.get(mark ?? '')];
    if (point) {
      if (part?.endsWith('intercept') && !point[part.startsWith('x') ? 'y' : 'x'].equals(0))
        decline('an intercept that is off its axis');
      facts.points.push(point);
      // "Find the y-intercept of (0, 1) and (2, 3)" names what is wanted.
      return part && (part === 'slope' || text.startsWith(words) || text.includes(`find ${words}`))
        ? `${part} `
        : '';
    }
    if (!math) facts.slopes.push(horizontal ? ZERO : null);
    else if (/^(?:l|\\ell)$/i.test(tex(math))) facts.names.add(tex(math));
    else if (!isEquation(math)) return noteNumber(part, math) ? '' : words;
    else if (lettersIn(math).every((name) => name === 'x' || name === 'y')) {
      facts.lines.push(math);
      return part ? `${part} ` : '';
    } else {
      const meant = CUSTOMARY[tex(math.args[0])];
      return (part ?? meant) === meant && noteNumber(meant, math.args[1]) ? '' : words;
    }
    return '';
  });
  return facts;
}

function described(
  wanted: LineQuestion['wanted'],
  facts: Facts,
  kinship?: 'parallel' | 'perpendicular',
): Request | null {
  const { points, slopes, lines } = facts;
  const directions = slopes.length + lines.length;
  const isDetermined =
    wanted === 'slope'
      ? !slopes.length && points.length === (kinship ? 0 : 2)
      : wanted === 'equation' && points.length + directions === 2;
  const [[slope], [other]] = [slopes, lines];
  if (!isDetermined || directions > 1 || !other !== !kinship) return null;
  const through = points.length ? say` through ${listed(points.map(pointText))}` : '';
  const steepness =
    slope === null ? ' with an undefined slope' : slope ? say` with slope ${slope}` : '';
  const direction = other && kinship ? say` ${kinship} to ${other}` : steepness;
  return {
    goal: 'line',
    start: other ?? num(0),
    line: { wanted, points, slope, kinship },
    reading: say`Find the ${wanted} of the line${through}${direction}`,
  };
}

function ofEquation(
  wanted: LineQuestion['wanted'],
  start: Expr,
  { lineForm }: Wishes,
): Request | null {
  if (wanted === 'equation' ? !lineForm || lineForm === 'point-slope' : lineForm) return null;
  const reading =
    wanted === 'equation' ? say`Rewrite ${start}` : say`Find the ${wanted} of ${start}`;
  return { goal: 'line', start, line: { wanted, points: [], kinship: 'same' }, reading };
}

export const LINE_WORDINGS = [
  wording('(?<text>.*)', ({ words: { text = '' }, outline, wishes }) => {
    if (!wishes.lineForm && !/line|slope|intercept|equation/.test(text)) return null;
    const facts = factsIn(text, outline);
    const { points, slopes, lines, given, rest } = facts;
    const kinships = (['parallel', 'perpendicular'] as const).filter((word) => rest.includes(word));
    if (!LINKS.test(rest.replace(PART, 'line ')) || kinships.length > 1 || facts.names.size > 1)
      return null;

    const own =
      !kinships.length && !points.length && !slopes.length && lines.length === 1 && lines[0];
    if (own) given.add('equation');
    const parts = (rest.match(PART) ?? [])
      .map((part) => part.trim())
      .filter((part) => !given.has(part));
    const wanted = WANTED[[...new Set(parts)].sort().join() || 'equation'];
    if (!wanted || (!parts.length && !wishes.lineForm && !/^(?:find )?line /.test(rest)))
      return null;
    return own ? ofEquation(wanted, own, wishes) : described(wanted, facts, kinships[0]);
  }),
];
