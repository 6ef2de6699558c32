import { num, type Expr } from '../math/expr';
import { listed, say } from '../math/text';
import { pointText } from '../rules/lines';
import type { LineQuestion, Wishes } from '../task';
import { factsIn, type Facts } from './lineFacts';
import { clause, phrase, wording, type Match, type Request } from './wording';

const PART = clause('slope |[xy] (?:and y )?intercept |intercept |equation ');
/** All else that may be said. "Find" must lead to a part of the line, and never to a point on it. */
const LINKS = phrase(
  '^(?:(?:(?:find|write|rearrange)(?! point| two| pair| coordinate)|of|for|and|that|is|has|having|with|whose|if|to|at|from|line|linear|graph of|through|between|point|two|pair|coordinate|satisfy condition|or find that line is undefined|parallel|perpendicular) )*$',
);
/** With two lines about, the wanted slope must be plainly that of the second. */
const SLOPE_OF_KIN =
  /^(?:find )?slope (?:(?:of|for|line|that|is) )*(?:parallel|perpendicular) (?!.*(?:slope|and))/;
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

function described(
  wanted: LineQuestion['wanted'],
  facts: Facts,
  kinship?: 'parallel' | 'perpendicular',
): Request | null {
  const { points, slopes, lines, rest } = facts;
  const directions = slopes.length + lines.length;
  const isDetermined =
    wanted === 'slope'
      ? !slopes.length &&
        (kinship ? !points.length && SLOPE_OF_KIN.test(rest) : points.length === 2)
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
  const isOnTheWay = !lineForm || (lineForm === 'slope-intercept' && wanted.startsWith('slope'));
  if (wanted === 'equation' ? !lineForm || lineForm === 'point-slope' : !isOnTheWay) return null;
  const reading =
    wanted === 'equation' ? say`Rewrite ${start}` : say`Find the ${wanted} of ${start}`;
  return { goal: 'line', start, line: { wanted, points: [], kinship: 'same' }, reading };
}

/** A part of the line that is named without being given is what is wanted. */
function aboutLine({ words: { text = '' }, outline, wishes }: Match): Request | null {
  if (!wishes.lineForm && !/line|slope|intercept/.test(text)) return null;
  const facts = factsIn(text, outline);
  const { points, slopes, lines, given, rest } = facts;
  const [kinship, other] = (['parallel', 'perpendicular'] as const).filter((word) =>
    rest.includes(word),
  );
  if (other || !LINKS.test(rest.replace(PART, 'line '))) return null;

  const own = !kinship && !points.length && !slopes.length && lines.length === 1 && lines[0];
  const parts = (rest.match(PART) ?? [])
    .map((part) => part.trim())
    .filter((part) =>
      own ? part !== 'equation' : !given.has(part) || rest.includes(`find ${part}`),
    );
  const wanted = WANTED[[...new Set(parts)].sort().join() || 'equation'];
  if (!wanted || (!parts.length && !wishes.lineForm && !/^(?:find )?line /.test(rest))) return null;
  return own ? ofEquation(wanted, own, wishes) : described(wanted, facts, kinship);
}

export const LINE_WORDINGS = [wording('(?<text>.*)', aboutLine)];
