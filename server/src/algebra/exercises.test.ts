import { compareAnswers } from '@sqo/domain/answers/compare';
import fc from 'fast-check';
import Fraction from 'fraction.js';
import { describe, expect, test } from 'vitest';
import { hintSpoils } from './check/hint';
import { solve } from './solve';

const RUNS = 5;

/** TeX as a book would print it: no `+-`, and no coefficient of 1. */
function tex(source: TemplateStringsArray, ...parts) {
  return String.raw(source, ...parts)
    .replace(/\+-|-\+/g, '-')
    .replace(/--/g, '+')
    .replace(/(?<![\d.^])1(?=[a-z(]|\\sqrt)/g, '');
}
const fraction = (top, bottom) => new Fraction(top, bottom).toLatex();

const signedDigit = fc.integer({ min: -9, max: 9 }).filter(Boolean);
const small = fc.integer({ min: 2, max: 6 });
/** a to e are any digits but 0; m and n are small and above 1; p is a prime. */
const numbers = fc.record({
  a: signedDigit,
  b: signedDigit,
  c: signedDigit,
  d: signedDigit,
  e: signedDigit,
  m: small,
  n: small,
  p: fc.constantFrom(2, 3, 5, 7),
});
type Numbers = typeof numbers extends fc.Arbitrary<infer T> ? T : never;

/** Each builds a question from its answer, or gives false for numbers that don't suit it. */
const KINDS: Record<string, (numbers: Numbers) => string[] | false> = {
  'the order of operations': ({ a, b, c, d, m }) => [
    tex`Evaluate $${a}+${m}(${b}-${c})^2-${m * d}\div(${d})$`,
    `${a + m * (b - c) ** 2 - m}`,
  ],
  'sums of fractions': ({ a, b, m, n }) => [
    tex`$\frac{${a}}{${m}}-\frac{${b}}{${n}}$`,
    fraction(a * n - b * m, m * n),
  ],
  'quotients of mixed numbers': ({ a, m, n, p }) => [
    `${m} 1/${n} ÷ (${a}/${p})`,
    fraction((m * n + 1) * p, n * a),
  ],
  decimals: ({ a, b, m }) => [
    tex`${(a * 11) / 100} * ${m / 10}+${b / 10}`,
    `${(a * 11 * m + b * 100) / 1000}`,
  ],
  'scientific notation': ({ a, b, m, n }) => [
    tex`$(${m}.5\times10^{${a}})(${n}\times10^{${b}})$`,
    tex`${(m + 0.5) * n}\times10^{${a + b}}`,
  ],
  percentages: ({ m, n }) => [`What is ${m * 7}% of ${n * 15}?`, `${(m * 7 * n * 15) / 100}`],
  substitution: ({ a, b, c, d }) => [
    tex`Evaluate $${a}x^2+${b}xy-y$ when $x=${c}$ and $y=${d}$`,
    `${a * c * c + b * c * d - d}`,
  ],
  expanding: ({ a, b, c, d, e }) => [
    tex`Expand and simplify (${a}x+${b})(${c}x+${d})-(x+${e})^2`,
    tex`${a * c - 1}x^2+${a * d + b * c - 2 * e}x+${b * d - e * e}`,
  ],
  'factoring trinomials': ({ a, b, c, d }) =>
    a * d + b * c !== 0 && [
      tex`Factor $${a * c}x^2+${a * d + b * c}xy+${b * d}y^2$`,
      tex`(${a}x+${b}y)(${c}x+${d}y)`,
    ],
  'factoring cubics': ({ a, m, n }) => [
    tex`Factor completely: $${m}t^3+${a}t^2-${m * n * n}t-${a * n * n}$`,
    tex`(${m}t+${a})(t-${n})(t+${n})`,
  ],
  'long division': ({ a, b, c, d, m }) => [
    tex`Divide $${m * a}x^2+${m * b + a * c}x+${b * c + d}$ by $${m}x+${c}$`,
    tex`${a}x+${b}+\frac{${d}}{${m}x+${c}}`,
  ],
  powers: ({ a, b, c, d, m, p }) => [
    tex`Simplify $\frac{(${p}u^{${a}}v^{${b}})^{-2}}{${m}u^{${c}}v^{${d}}}$`,
    tex`\frac{u^{${-2 * a - c}}v^{${-2 * b - d}}}{${p * p * m}}`,
  ],
  'sums of radicals': ({ a, b, m, n, p }) => [
    tex`Simplify $${a}\sqrt{${m * m * p}}+${b}\sqrt{${n * n * p}}$`,
    tex`${a * m + b * n}\sqrt{${p}}`,
  ],
  'radicals in a denominator': ({ a, b, c, p }) => [
    tex`Rationalize the denominator: $\frac{${a * c + b * p}+${a + b * c}\sqrt{${p}}}{${c}+\sqrt{${p}}}$`,
    tex`${a}+${b}\sqrt{${p}}`,
  ],
  'complex numbers': ({ a, b, c, d }) => [
    tex`Simplify $\frac{${a * c - b * d}+${a * d + b * c}i}{${c}+${d}i}$`,
    tex`${a}+${b}i`,
  ],
  'quotients of rational expressions': ({ a, b, c, m }) => [
    tex`Simplify $\frac{x^2+${a + b}x+${a * b}}{${m}x+${m * c}}\div\frac{x+${a}}{${m}}$`,
    tex`\frac{x+${b}}{x+${c}}`,
  ],
  'sums of rational expressions': ({ a, b, c, d }) => [
    tex`Simplify $\frac{${c + d}x+${c * b + d * a}}{x^2+${a + b}x+${a * b}}-\frac{${d}}{x+${b}}$`,
    tex`\frac{${c}}{x+${a}}`,
  ],
  'linear equations': ({ a, b, c, d }) =>
    a !== c && [tex`${a}(x+${b}) = ${c}x+${a * (d + b) - c * d}`, `x=${d}`],
  'linear equations with fractions': ({ a, b, m, n }) =>
    m !== n && [
      tex`Solve $\frac{y+${b}}{${m}}-\frac{y}{${n}}=${fraction((a + b) * n - a * m, m * n)}$`,
      `y=${a}`,
    ],
  'quadratic equations by each method': ({ a, b, m, p }) =>
    a + m * b !== 0 && [
      tex`Solve ${{ 2: 'by factoring', 3: 'by completing the square', 5: 'using the quadratic formula' }[p] ?? ''}: $${m}x^2-${a + m * b}x=${-a * b}$`,
      [...new Set([`x=${fraction(a, m)}`, `x=${b}`])].join(', '),
    ],
  'quadratic equations with irrational roots': ({ a, p }) => [
    tex`x^2-${2 * a}x+${a * a - p}=0`,
    tex`x=${a}\pm\sqrt{${p}}`,
  ],
  'quadratic equations with complex roots': ({ a, m }) => [
    tex`x^2-${2 * a}x+${a * a + m * m}=0`,
    tex`x=${a}\pm ${m}i`,
  ],
  'rational equations': ({ a, b, c }) =>
    a !== b && [
      tex`Solve $\frac{x^2+${c}}{x-${a}}=${a + b}+\frac{${a * a + c}}{x-${a}}$`,
      `x=${b}`,
    ],
  'radical equations': ({ a, m, n }) =>
    m !== n && [tex`Solve $\sqrt{${m - n}x+${(m - n) * a + m * n}}=x+${a}$`, `x=${m - a}`],
  'absolute-value equations': ({ a, b, c, d, m }) => [
    tex`${c}|${a}x+${b}|+${d}=${c * m + d}`,
    `x=${fraction(m - b, a)}, x=${fraction(-m - b, a)}`,
  ],
  'exponential equations': ({ a, b, c, p }) => [
    tex`Solve $${p * p}^{${a}x+${b}}=\left(\frac{1}{${p}}\right)^{x+${-2 * (a * c + b) - c}}$`,
    `x=${c}`,
  ],
  'logarithmic equations': ({ a, p }) => [
    tex`Solve $\log_{${p}}(x+${p - a})+\log_{${p}}(x+${1 - a})=1$`,
    `x=${a}`,
  ],
  formulas: ({ a, b, m }) => [
    tex`Solve $s=\frac{${a}t+${b}u}{${m}-t}$ for $t$.`,
    tex`t=\frac{${m}s-${b}u}{s+${a}}`,
  ],
  lines: ({ a, b, c, m }) => [
    `Find the equation of the line through (${c}, ${a * c + b}) and (${c + m}, ${a * (c + m) + b})`,
    tex`y=${a}x+${b}`,
  ],
  inequalities: ({ a, b, c, d }) =>
    a !== c && [tex`${a}x+${b} <= ${c}x+${(a - c) * d + b}`, `x ${a > c ? '\\le' : '\\ge'} ${d}`],
  'double inequalities': ({ a, b, c, m }) => {
    const [low, high] = [a * c + b, a * (c + m) + b].sort((p, q) => p - q);
    return [tex`${low} < ${a}x+${b} < ${high}`, `${c}<x<${c + m}`];
  },
  'double inequalities around a fraction': ({ a, b, m, n }) => [
    tex`$${a} < \frac{x+${b}}{${n}} < ${a + m}$`,
    `${a * n - b}<x<${(a + m) * n - b}`,
  ],
  'factoring with a bracket for a letter': ({ a, b, c }) =>
    [a + b, a + c, b + c].every(Boolean) && [
      tex`Factor (x+${c})^2+${a + b}(x+${c})+${a * b}`,
      tex`(x+${a + c})(x+${b + c})`,
    ],
  'a function of an expression': ({ a, b, c }) => [
    tex`If f(x) = ${a}x^2+${b}, find f(t+${c})`,
    tex`${a}t^2+${2 * a * c}t+${a * c * c + b}`,
  ],
  'systems of two unknowns': ({ a, b, c, d, e, m, p }) =>
    a * d !== b * c && [
      tex`Solve by ${p > 3 ? 'substitution' : 'elimination'}: ${a}x+${b}y=${a * e + b * m}, ${c}x+${d}y=${c * e + d * m}`,
      `x=${e}, y=${m}`,
    ],
  'systems of three unknowns': ({ a, b, c, d, e, m, n }) => {
    const row = (p, q, r) => tex`${p}x+${q}y+${r}z=${p * d + q * e + r * m}`;
    const determinant = a * (b * c - 1) - (c - n) + (1 - b * n);
    return (
      determinant !== 0 && [
        [row(a, 1, 1), row(1, b, 1), row(n, 1, c)].join('\n'),
        `x=${d}, y=${e}, z=${m}`,
      ]
    );
  },
};

describe('an exercise that is built from its answer comes back to it, with a hint that keeps it back', () => {
  test.each(Object.entries(KINDS))('%s', (_, build) => {
    const exercises = numbers.map(build).filter((exercise) => exercise !== false);
    fc.assert(
      fc.property(exercises, ([question, answer]) => {
        const outcome = solve(question);
        expect(outcome).not.toHaveProperty('reason');
        const { finalAnswer, hint } = outcome.solution!;
        expect(compareAnswers(finalAnswer, answer), finalAnswer).toBe('same');
        expect(hintSpoils({ question, answer: finalAnswer, hint }), hint).toBe(false);
      }),
      { seed: Number(process.env.SEED ?? 1), numRuns: RUNS },
    );
  });
});
