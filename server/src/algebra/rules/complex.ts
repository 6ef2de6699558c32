import {
  add,
  bracketed,
  constant,
  contains,
  factorsOf,
  frac,
  has,
  integerOf,
  isImaginary,
  isNumber,
  isSum,
  mul,
  num,
  pow,
  raised,
  root,
  splitSign,
  valueOf,
} from '../math/expr';
import { productOf } from '../math/ratios';
import { rootOf } from '../math/roots';
import {
  divided,
  flatTermsOf,
  fromTerm,
  fromTerms,
  isMonomial,
  ordered,
  scaled,
  term,
  termOf,
} from '../math/terms';
import { formula, say } from '../math/text';
import type { Rule } from '../rule';
import { doubleSigns, multiplyNumbers } from './arithmetic';
import { multiplyMonomials } from './monomials';
import { rootOfNumber } from './radicals';

const i = constant('i');

export const rootOfNegative: Rule = {
  gist: 'write the root with \\(i\\)',
  hint: 'No real number has a negative square. Bring in the imaginary unit before you do anything else.',
  then: [rootOfNumber, multiplyMonomials],
  apply(node) {
    const found = rootOf(node);
    const value = found?.index === 2 && valueOf(found.under);
    if (!value || value.gte(0)) return null;
    return {
      say: say`The square root of a negative number is not real. Write it with ${formula`i=\sqrt{-1}`} before going on.`,
      to: value.equals(-1) ? i : mul(i, root(num(value.neg()))),
    };
  },
};

export const powerOfI: Rule = {
  gist: 'use \\(i^2=-1\\)',
  hint: 'The powers of the imaginary unit repeat in a short cycle. Where in the cycle does this exponent fall?',
  then: [multiplyNumbers, multiplyMonomials, doubleSigns],
  apply(node) {
    const exponent = node.op === 'pow' && isImaginary(node.args[0]) && integerOf(node.args[1]);
    if (!exponent || !Number.isSafeInteger(exponent)) return null;
    if (exponent === 2) return { say: say`Replace ${node} by ${-1}.`, to: num(-1) };
    const cycles = Math.floor(exponent / 4);
    const left = exponent - 4 * cycles;
    return {
      say: say`Since ${formula`i^2=-1`} and ${formula`i^4=1`}, only the remainder of the exponent after dividing by ${4} matters.`,
      gist: 'use the cycle of the powers of \\(i\\)',
      via: [
        cycles
          ? productOf(raised(pow(i, num(4)), cycles), left ? raised(i, left) : num(1))
          : mul(pow(i, num(2)), i),
      ],
      to: fromTerm(scaled(left % 2 ? termOf(i) : term(1), left > 1 ? -1 : 1)),
    };
  },
};

export const divideByI: Rule = {
  gist: 'make the denominator real',
  hint: 'What could you multiply the numerator and the denominator by, so that the denominator becomes real?',
  apply(node, { settle }) {
    if (node.op !== 'frac' || !isMonomial(node.args[1])) return null;
    const [top, bottom] = node.args;
    if (!factorsOf(splitSign(bottom).size).some(isImaginary)) return null;
    return {
      say: say`Multiply the numerator and the denominator by ${i}. Since ${formula`i^2=-1`}, the denominator becomes real.`,
      via: [frac(mul(top, i), mul(bottom, bracketed(i)))],
      to: frac(productOf(top, i), settle(mul(bottom, i))),
    };
  },
};

export const modulus: Rule = {
  gist: 'use the distance from the origin',
  hint: 'Picture the number as a point in the complex plane, and use Pythagoras.',
  apply(node) {
    const terms = node.op === 'abs' && !has(node, 'letter', 'pow') && flatTermsOf(node.args[0]);
    if (!terms) return null;
    const imaginary = terms.filter(({ powers }) => powers.some(({ base }) => isImaginary(base)));
    if (!imaginary.length) return null;
    const parts = [
      terms.filter((each) => !imaginary.includes(each)),
      imaginary.map((each) => divided(each, termOf(i))),
    ];
    return {
      say: say`The absolute value of a complex number is its distance from the origin: ${formula`|a+bi|=\sqrt{a^2+b^2}`}.`,
      to: root(add(...parts.map((part) => pow(fromTerms(part), num(2))))),
    };
  },
};

export const standardForm: Rule = {
  gist: 'write it as \\(a+bi\\)',
  hint: 'A complex number is written with its real part first and its imaginary part after it.',
  apply(line, { parent }) {
    if (parent || has(line, 'letter') || !contains(line, isImaginary)) return null;
    const { negative, size } = splitSign(line);
    const [top, bottom] = size.op === 'frac' ? size.args : [size, num(1)];
    const terms = isSum(top) && isNumber(bottom) && flatTermsOf(top);
    if (!terms || (size === top && ordered(terms).every((each, at) => each === terms[at])))
      return null;
    return {
      say: say`Write the result in the form ${formula`a+bi`}, with the real part first.`,
      to: fromTerms(
        ordered(terms).map((each) => divided(scaled(each, negative ? -1 : 1), termOf(bottom))),
      ),
    };
  },
};
