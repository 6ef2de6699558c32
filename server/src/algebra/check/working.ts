import { splitOutside } from '@sqo/domain/answers/brackets';
import type { Expr } from '@sqo/domain/answers/parse';
import { Derivation, isIdentity } from './derivation';
import { equalitiesIn, type Equality } from './equalities';
import { loneExpression, withRootsUnnumbered, type Exercise } from './exercise';
import type { Claim } from './facts';
import { DOUBTFUL, type Finding } from './findings';
import { Functions } from './functions';
import { Inequalities } from './inequalities';
import { isPlainNumber } from './rounding';
import { readSide, type Side } from './sides';
import { findingOfArithmetic, mayWorkOut } from './sums';
import { concludes, isDenied, roleOf, type Role } from './wording';

/** Work past this many steps and equals signs stays unchecked, which bounds the time taken. */
const MAX_ITEMS = 200;

/** Reads the steps of one solution in order. */
export class Working {
  private readonly derivation = new Derivation();
  private readonly functions = new Functions();
  private readonly inequalities: Inequalities;
  private itemsLeft = MAX_ITEMS;
  /** What a step that starts with its equals sign continues. */
  private lastSide: Side | null;
  /** What the latest chain of equalities started with. */
  private subject = '';
  private role: Role = 'stated';
  /** Whether the equation before was read and is still open, so that the next one can be held to it. */
  private isOnTrack = true;

  constructor(
    private readonly question: string,
    private readonly exercise: Exercise | null,
  ) {
    for (const equality of this.within(equalitiesIn(question))) {
      const { left, right, isApproximate } = this.functions.read(equality);
      this.functions.learnValue(equality);
      if (left) this.derivation.judge({ left, right, role: 'given', isApproximate, context: '' });
    }
    this.inequalities = new Inequalities(exercise);
    this.lastSide = exercise?.kind === 'rewrite' ? exercise.expression : null;
  }

  findingsOf(step: string, isLast: boolean): Finding[] {
    if (this.itemsLeft-- <= 0) return [];
    const { exercise } = this;
    const equalities = [...this.within(equalitiesIn(withRootsUnnumbered(step, exercise)))].map(
      (equality) => this.functions.read(equality),
    );
    const findings = equalities.flatMap((equality, at) => {
      if (!equality.isChained)
        this.role = roleOf(equality, { role: this.role, subject: this.subject }, this.question);
      const goesOn = equalities[at + 1]?.isChained ?? false;
      const found = [
        this.judgeRestatement(equality, step),
        ...byCoordinate(equality).map((one) => this.judgeEquality(one, goesOn, step)),
      ];
      this.lastSide = equality.right;
      if (concludes(equality.tail)) this.isOnTrack = false;
      const end = equalities.find((_, index) => index >= at && !equalities[index + 1]?.isChained);
      const isWithdrawn = isDenied(equality.lead, `${end?.right.text}${end?.tail}`);
      return found.map((finding) =>
        isWithdrawn && finding?.kind === 'wrong' ? DOUBTFUL : finding,
      );
    });
    findings.push(...this.inequalities.findingsOf(step));
    if (exercise?.kind === 'rewrite' && equalities.length === 0) {
      findings.push(this.judgeNewForm(exercise.expression, step, isLast));
    }
    return findings.filter((finding) => finding !== null);
  }

  private *within(equalities: Iterable<Equality>): Generator<Equality> {
    for (const equality of equalities) {
      if (this.itemsLeft-- <= 0) return;
      yield equality;
    }
  }

  /** "Total = 3 × 4" and then "Total = 14" claim that 3 × 4 is 14. */
  private judgeRestatement(equality: Equality, step: string): Finding | null {
    const { left, right, isChained, isApproximate } = equality;
    if (!left || isChained) return null;
    const isSameSubject = left.text === this.subject && left.text !== '' && this.role === 'derived';
    this.subject = left.text;
    if (!isSameSubject || !this.lastSide || !mayWorkOut(this.lastSide, right)) return null;
    const context = `${this.question}\n${step}`;
    return findingOfArithmetic(
      { left: this.lastSide, right, role: this.role, isApproximate, context },
      false,
    );
  }

  private judgeEquality(equality: Equality, goesOn: boolean, step: string): Finding | null {
    const { right, isApproximate, isChained } = equality;
    const left = equality.left ?? this.lastSide;
    if (!left) return null;
    if (!isChained && !this.isOnTrack) this.role = 'supposed';
    const unread = [left, right].filter(({ readings }) => readings.length === 0);
    if (unread.length > 0 || left.letters.length + right.letters.length > 0)
      this.isOnTrack = unread.length === 0;
    // A name in words claims nothing, but math that code cannot read is work left unchecked.
    if (unread.length > 0)
      return unread.some(({ math }) => /^[^«]*\d[^«]*$/.test(math)) ? DOUBTFUL : null;

    const asked =
      this.exercise?.kind === 'rewrite' && this.role !== 'supposed'
        ? this.exercise.expression
        : null;
    const role =
      asked && hasNoNewLetter(right, asked) && isIdentity({ left, right: asked })
        ? 'rewritten'
        : this.role;
    // A finished result is seldom what a further equals sign continues.
    const isFinished = isChained && isPlainNumber(left) && !/cdot|times/.test(right.math);
    const isFragment = left.isFragment || isFinished;
    const context = `${this.question}\n${step}`;
    return this.judge(
      { left: { ...left, isFragment }, right, role, isApproximate, isChained, context },
      goesOn,
    );
  }

  /** A step without an equals sign that ends in the question's expression, in another form. */
  private judgeNewForm(asked: Side, step: string, isLast: boolean): Finding | null {
    const whole = loneExpression(step);
    const right = whole ?? loneExpression(step.slice(step.lastIndexOf(':') + 1));
    if (!right || !hasNoNewLetter(right, asked)) return null;
    const claim: Claim = {
      left: asked,
      right,
      role: 'rewritten',
      isApproximate: false,
      context: this.question,
    };
    const finding = this.judge(claim, false);
    if (finding?.kind !== 'wrong') {
      this.lastSide = right;
      return finding;
    }
    const parts = [asked, this.lastSide ?? asked].flatMap(({ readings }) =>
      readings.slice(0, 1).flatMap(partsOf),
    );
    const isAside =
      isIdentity({ left: { ...asked, readings: parts }, right }) || (!whole && !isLast);
    return isAside ? DOUBTFUL : finding;
  }

  private judge(claim: Claim, goesOn: boolean): Finding | null {
    const { left, right } = claim;
    if (left.letters.length + right.letters.length === 0) return findingOfArithmetic(claim, goesOn);
    const finding = this.derivation.judge(claim);
    if (!(left.text + right.text).includes('\\pm')) return finding;
    const negative = ({ text }: Side): Side => readSide([text.replace(/\\pm/g, '-')]);
    this.derivation.judge({
      ...claim,
      left: negative(left),
      right: negative(right),
      role: 'given',
    });
    return finding;
  }
}

/** `(x + a)(x + b)` is a form to aim for, and no rewriting. */
function hasNoNewLetter(side: Side, asked: Side): boolean {
  return side.letters.every((letter) => asked.letters.includes(letter));
}

/** Two equal points have equal coordinates. */
function byCoordinate(equality: Equality): Equality[] {
  const [lefts = [], rights = []] = [equality.left, equality.right].map((side) => {
    const inside = /^\((.+,.+)\)$/.exec(side?.math ?? '')?.[1];
    return inside ? splitOutside(inside, /,(?!\d{3})/g).parts.slice(0, 3) : [];
  });
  if (lefts.length < 2 || lefts.length !== rights.length) return [equality];
  return lefts.map((left, at) => ({
    ...equality,
    left: readSide([left]),
    right: readSide(rights.slice(at, at + 1)),
  }));
}

function partsOf(expr: Expr): Expr[] {
  return [expr, ...(typeof expr === 'object' ? expr.slice(1).flatMap(partsOf) : [])].slice(0, 40);
}
