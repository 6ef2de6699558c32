import { decline } from '../declined';
import {
  contains,
  has,
  integerOf,
  is,
  isNumber,
  letter,
  lettersIn,
  mentions,
  nodesOf,
  replace,
  splitSign,
  valueOf,
  withConstant,
  type Expr,
} from '../math/expr';
import { factorize } from '../math/factors';
import { rootOf } from '../math/roots';
import { polynomialOf } from '../math/terms';
import type { Notation } from '../math/tex';
import { say } from '../math/text';
import { tidy } from '../math/tidy';
import { isScientific, scientificOf } from '../rules/scientific';
import type { Task, Wishes } from '../task';
import { EQUATION_WORDINGS } from './equations';
import { EXPRESSION_WORDINGS } from './expressions';
import { FACTORING_WORDINGS } from './factoring';
import { FUNCTION_WORDINGS } from './functions';
import { LINE_WORDINGS } from './lines';
import { outlineOf, type Outline } from './outline';
import { PERCENT_WORDINGS } from './percentages';
import { expectNothingNew, takeProvisos } from './provisos';
import { readingsOf } from './rubric';
import { SUBSTITUTION_WORDINGS } from './substitutions';
import { inBasicWords } from './vocabulary';
import { takeWishes, wishesInWords } from './wishes';
import { requestIn, type Request } from './wording';

const WORDINGS = [
  ...EXPRESSION_WORDINGS,
  ...FACTORING_WORDINGS,
  ...SUBSTITUTION_WORDINGS,
  ...FUNCTION_WORDINGS,
  ...PERCENT_WORDINGS,
  ...EQUATION_WORDINGS,
  ...LINE_WORDINGS,
];
/** Also bounds the time that the patterns can take. */
const MOST_WORDS = 32;

/** Declines unless every word and symbol of the question has been accounted for. */
export function understand(question: string): Task {
  const outline = withSmallLetters(outlineOf(question));
  const { request, stated } = requestOf(outline);
  const { unknowns = [], given = new Map<string, Expr>(), line } = request;
  const start = withImaginaryUnit(request);
  const wishes = fitted(request.wishes ?? stated, request);
  const goal =
    wishes.method?.endsWith('division') && request.goal === 'simplify' ? 'divide' : request.goal;
  const isExpression = goal === 'simplify' || goal === 'divide';
  return {
    goal,
    reading: say`${request.reading}${wishesInWords(wishes)}.`,
    start,
    setUp: request.setUp,
    unknowns,
    given,
    line,
    wishes,
    notation: notationOf([start, ...given.values()], wishes),
    positive: isExpression && !given.size ? positiveLetters(tidy(start), wishes) : [],
    complex:
      goal === 'solve' && wishes.numbers !== 'real' && isPolynomialEquation(tidy(start), given),
  };
}

function requestOf(outline: Outline): { request: Request; stated: Wishes } {
  const counted = `${outline.text} `.replace(
    /E\d+(?= (?:decimal|significant))/,
    (mark) => `${integerOf(outline.formulas.get(mark) ?? letter(mark))}`,
  );
  const provisos = takeProvisos(inBasicWords(counted), outline);
  const { rest, wishes: stated } = takeWishes(provisos.rest, provisos.wishes);
  for (const words of readingsOf(rest).filter((each) => each.split(' ').length <= MOST_WORDS)) {
    const request = requestIn(words, WORDINGS, outline, stated);
    if (!request) continue;
    expectNothingNew(provisos.conditions, request);
    return { request, stated };
  }
  return decline(`the wording "${rest.trim()}"`);
}

/** A phone's keyboard capitalises at will, so X, Y and Z by themselves are x, y and z. */
function withSmallLetters(outline: Outline): Outline {
  if (![...outline.formulas.values()].flatMap(lettersIn).every((name) => /^[xyz]$/i.test(name)))
    return outline;
  const small = (expr: Expr): Expr =>
    replace(expr, (node) =>
      node.op === 'letter' ? { ...node, name: node.name.toLowerCase() } : null,
    );
  return {
    ...outline,
    formulas: new Map([...outline.formulas].map(([mark, expr]) => [mark, small(expr)])),
  };
}

/** `i` is the imaginary unit in an expression, and a letter like any other in a formula. */
function withImaginaryUnit({ start, goal, unknowns = [], given }: Request): Expr {
  if (given?.has('i') || unknowns.includes('i') || !mentions(start, 'i')) return start;
  if (goal === 'simplify' || goal === 'divide') return withConstant(start, 'i');
  return lettersIn(start).length > 2 ? start : decline('complex coefficients');
}

/** "Standard form" and scientific notation take their meaning from the math. */
function fitted({ lineForm, ...wishes }: Wishes, { goal, start }: Request): Wishes {
  if (goal === 'line') return { ...wishes, lineForm };
  const isExpression = goal === 'simplify' || goal === 'divide';
  if (lineForm && (lineForm !== 'standard' || !isExpression)) decline('the form of a line');
  if (goal === 'solve' && isAboutRoots(tidy(start))) return { numbers: 'real', ...wishes };
  if (!isExpression || wishes.form || has(start, 'letter')) return wishes;
  if (start.op === 'add' && start.args.every((each) => splitSign(each).size.op === 'percent')) {
    return { ...wishes, form: 'percent' };
  }
  if (scientificOf(start))
    return lineForm && !isScientific(start)
      ? decline('standard form, which has two meanings')
      : { ...wishes, form: 'decimal' };
  const usesPowersOfTen = nodesOf(start).some(
    (node) =>
      isScientific(node) &&
      (node.bracketed || start.op !== 'add' || start.args.every(scientificOf)),
  );
  if (usesPowersOfTen || (lineForm && isNumber(start))) return { ...wishes, form: 'scientific' };
  return lineForm && !has(start, 'root')
    ? decline('standard form, which has two meanings')
    : wishes;
}

/** Books answer `(x + 2)^5 = 32` by taking the real root, but factor `x^3 - 8 = 0` completely. */
function isAboutRoots(start: Expr): boolean {
  const [left, right] = start.args;
  const isHighPower = (node: Expr): boolean =>
    node.op === 'pow' && has(node.args[0], 'letter') && (integerOf(node.args[1]) ?? 0) > 2;
  const appearsOnce = nodesOf(start).filter(({ op }) => op === 'letter').length === 1;
  if (!left || !right || !appearsOnce || !contains(start, isHighPower)) return false;
  return !is(right, 0) || !polynomialOf(left) || factorize(left).powers.length === 1;
}

function notationOf(math: Expr[], { form }: Wishes): Notation {
  if (form === 'scientific') return 'decimals';
  if (form === 'fraction' || form === 'mixed number') return 'fractions';
  const nodes = math.flatMap(nodesOf);
  const isFraction = (node: Expr): boolean =>
    node.op === 'number'
      ? node.value.d > 1n !== !!node.written || !!node.written?.includes('overline')
      : node.op === 'frac' && node.args.every((arg) => integerOf(arg) !== null);
  const isDecimal = (node: Expr): boolean =>
    node.op === 'percent' || (node.op === 'number' && !!node.written);
  const wantsDecimals = form === 'decimal' || form === 'percent' || nodes.some(isDecimal);
  return wantsDecimals && !nodes.some(isFraction) ? 'decimals' : 'fractions';
}

/** Books take a letter under an even root to be positive. A lone `√x²` is about the opposite. */
function positiveLetters(start: Expr, { positiveLetters: isStated }: Wishes): string[] {
  const factorsIn = (expr: Expr): string[] =>
    expr.op === 'letter'
      ? [expr.name]
      : expr.op === 'add' || expr.op === 'abs'
        ? []
        : expr.args.flatMap(factorsIn);
  if (isStated === false) return [];
  const whole = rootOf(start);
  if (!isStated && whole?.under.op === 'pow' && integerOf(whole.under.args[1]) === whole.index)
    return [];
  const names = nodesOf(start).flatMap((node) => {
    const isEven =
      node.op === 'pow'
        ? (valueOf(node.args[1])?.d ?? 1n) > 1n
        : (rootOf(node)?.index ?? 1) % 2 === 0;
    return isEven && node.args[0] ? factorsIn(node.args[0]) : [];
  });
  return [...new Set(names)].sort();
}

function isPolynomialEquation(start: Expr, given: ReadonlyMap<string, Expr>): boolean {
  const [unknown, another] = lettersIn(start).filter((name) => !given.has(name));
  const leavesPolynomials = (node: Expr): boolean =>
    !!unknown &&
    mentions(node, unknown) &&
    (['root', 'abs', 'log'].includes(node.op) ||
      (node.op === 'pow' && integerOf(node.args[1]) === null));
  return (
    start.op === 'relation' && start.sign === '=' && !another && !contains(start, leavesPolynomials)
  );
}
