import type { Rule } from './rule';
import * as absoluteValues from './rules/absoluteValues';
import * as arithmetic from './rules/arithmetic';
import * as cases from './rules/cases';
import * as checking from './rules/checking';
import * as complex from './rules/complex';
import * as decimals from './rules/decimals';
import * as division from './rules/division';
import * as excludedValues from './rules/excludedValues';
import * as expanding from './rules/expanding';
import * as exponentialEquations from './rules/exponentialEquations';
import * as factoring from './rules/factoring';
import * as factoringBrackets from './rules/factoringBrackets';
import * as fractions from './rules/fractions';
import * as inequalities from './rules/inequalities';
import * as linear from './rules/linear';
import * as lines from './rules/lines';
import * as logarithms from './rules/logarithms';
import * as logEquations from './rules/logEquations';
import * as monomials from './rules/monomials';
import * as percentages from './rules/percentages';
import * as polynomials from './rules/polynomials';
import * as powerEquations from './rules/powerEquations';
import * as powerForms from './rules/powerForms';
import * as powers from './rules/powers';
import * as quadratics from './rules/quadratics';
import * as quadraticsInForm from './rules/quadraticsInForm';
import * as radicalEquations from './rules/radicalEquations';
import * as radicals from './rules/radicals';
import * as rationalEquations from './rules/rationalEquations';
import * as rationals from './rules/rationalExpressions';
import * as rationalizing from './rules/rationalizing';
import * as scientific from './rules/scientific';
import * as substitution from './rules/substitution';
import { syntheticDivision } from './rules/syntheticDivision';
import * as systems from './rules/systems';
import type { Task } from './task';

// The loop takes the first rule that fits, so each list is in the order that a teacher works in.

const routine = (rules: Rule[]): Rule[] => rules.map((rule) => ({ ...rule, routine: true }));

const NOTATION = [
  substitution.substituteValues,
  arithmetic.divisionByZero,
  fractions.mixedNumbers,
  percentages.percentAsNumber,
  decimals.decimalAsFraction,
];

const NUMBERS = [
  arithmetic.doubleSigns,
  arithmetic.addNumbers,
  fractions.addFractions,
  ...[arithmetic.divideNumbers, arithmetic.multiplyNumbers].map(arithmetic.withinBrackets),
  arithmetic.absoluteValueOfNumber,
  complex.rootOfNegative,
  logarithms.powerOfLog,
  logarithms.logOfNumber,
  powers.plainExponents,
  powers.powerOfPower,
  powers.sameBase,
  arithmetic.powerOfNumber,
  radicals.fractionalExponent,
  radicals.rootOfNumber,
  arithmetic.divideNumbers,
  arithmetic.multiplyNumbers,
  fractions.multiplyFractions,
  fractions.reduceFraction,
];

const TERMS = [
  complex.powerOfI,
  radicals.multiplyRoots,
  monomials.multiplyMonomials,
  polynomials.combineWithinBrackets,
];

const POWERS_AND_ROOTS = [
  powers.powerOfProduct,
  monomials.divideMonomials,
  powers.powerOfQuotient,
  radicals.powerOfRoot,
  radicals.divideRoots,
  radicals.takeOutOfRoot,
  powers.negativeExponents,
  fractions.multiplyByReciprocal,
  rationals.clearSmallFractions,
  rationals.multiplyRationals,
  rationals.cancelBesideRoots,
];

const BRACKETS = [
  expanding.powerOfSum,
  expanding.multiplyBrackets,
  expanding.distribute,
  polynomials.removeBrackets,
  polynomials.combineLikeTerms,
];

const QUOTIENTS = [
  rationals.addRationals,
  rationals.reduceEveryTerm,
  rationals.cancelFactors,
  fractions.divisionAsFraction,
  radicals.rootOfFraction,
  radicals.rootOfRoot,
  radicals.lowerIndex,
  rationalizing.rationalize,
  rationalizing.multiplyByConjugate,
  complex.divideByI,
  complex.modulus,
  arithmetic.absoluteValue,
];

export const SIMPLIFYING: Rule[] = [
  ...NOTATION,
  ...routine([...NUMBERS, ...TERMS]),
  ...POWERS_AND_ROOTS,
  ...BRACKETS,
  ...QUOTIENTS,
  complex.standardForm,
  logarithms.combineLogs,
];

const FACTORING = [
  factoring.commonFactor,
  factoring.differenceOfSquares,
  factoring.cubes,
  factoring.perfectSquare,
  factoring.trinomial,
  factoring.grouping,
  factoring.squareWithin,
  factoring.factorTheorem,
];

export const SOLVING: Rule[] = [
  cases.solveEachCase,
  cases.splitPlusMinus,
  ...NOTATION,
  exponentialEquations.commonBase,
  ...routine([...NUMBERS, ...TERMS]),
  // The shape of an equation is used before brackets are opened, which would hide it.
  quadratics.zeroProduct,
  quadraticsInForm.quadraticInForm,
  powerEquations.takeRoots,
  exponentialEquations.takeLogarithms,
  logEquations.equalLogs,
  logarithms.combineLogs,
  logEquations.gatherLogs,
  logEquations.undoLogarithm,
  absoluteValues.splitAbsoluteValue,
  rationalEquations.crossMultiply,
  linear.clearDenominators,
  linear.divideByBracket,
  ...routine([...POWERS_AND_ROOTS, ...BRACKETS]),
  radicalEquations.undoRoot,
  inequalities.solveDoubleInequality,
  ...routine(QUOTIENTS),
  linear.unknownHasGone,
  linear.isolateUnknown,
  linear.swapSides,
  quadratics.completeTheSquare,
  quadratics.standardForm,
  ...FACTORING.map(quadratics.factoringTheLeft),
  quadratics.quadraticFormula,
  inequalities.joinInequalities,
];

const FORMS = [decimals.round, decimals.asDecimal, fractions.asMixedNumber, percentages.asPercent];

const SIMPLIFY = [
  substitution.wordsAsMath,
  powerForms.rootAsPower,
  powerForms.reciprocalAsPower,
  powerForms.powerAsRoot,
  scientific.multiplyScientific,
  scientific.addScientific,
  scientific.asScientific,
  scientific.fromScientific,
  ...SIMPLIFYING,
  radicals.factorUnderRoot,
  polynomials.orderTerms,
  ...FORMS,
];

export function planFor({ goal, wishes }: Task): Rule[] {
  switch (goal) {
    case 'simplify':
      return [excludedValues.findExcludedValues, ...SIMPLIFY];
    case 'divide':
      return [
        excludedValues.findExcludedValues,
        syntheticDivision,
        division.divideByMonomial,
        division.longDivision,
        ...SIMPLIFY,
      ];
    case 'factor':
      return wishes.commonFactorOnly
        ? [factoring.commonFactor]
        : [
            polynomials.combineLikeTerms,
            factoringBrackets.oppositeBrackets,
            ...FACTORING,
            factoringBrackets.joinBrackets,
            ...factoringBrackets.OPENING_BRACKETS,
            factoring.prime,
          ];
    case 'solve':
      return [
        substitution.wordsAsMath,
        excludedValues.noteExcludedValues,
        logEquations.logConditions,
        ...SOLVING,
        checking.checkSolutions,
        inequalities.describeSolutions,
        ...FORMS,
      ];
    case 'system':
      return [systems.solveSystem];
    case 'line':
      return [lines.straightLine];
  }
}
